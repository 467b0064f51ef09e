import { MATERIAL_COLORS } from '@advent/design/tokens';
import { Circle, DashPathEffect, Group, Path, Rect, type SkRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Composition, PlacedSticker } from '../../../store/composition';
import { getHandleCenter } from '../model/hit-test';

const HANDLE_RADIUS = 12;
const HANDLE_ARROW_PATH = 'M-4 -4L4 4M-4 0V-4H0M4 0V4H0';

interface DashedOutlineProps {
  bounds: SkRect | SharedValue<SkRect>;
  /** Points per scene unit. Lines keep the same width on screen at any scale. */
  scale: number;
}

/** Light dashes on a dark line, so that the outline shows on any photo. */
export function DashedOutline({ bounds, scale }: DashedOutlineProps): ReactElement {
  return (
    <>
      <Rect rect={bounds} style="stroke" strokeWidth={2.5 / scale} color={`${MATERIAL_COLORS.ink}80`} />
      <Rect rect={bounds} style="stroke" strokeWidth={1.5 / scale} color={MATERIAL_COLORS.paper}>
        <DashPathEffect intervals={[5 / scale, 4 / scale]} />
      </Rect>
    </>
  );
}

interface StickerOutlineProps {
  sticker: PlacedSticker;
  liveComposition: SharedValue<Composition>;
  scale: number;
}

export function StickerOutline({ sticker, liveComposition, scale }: StickerOutlineProps): ReactElement {
  const liveSticker = useDerivedValue(
    () => liveComposition.get().stickers.find(({ id }) => id === sticker.id) ?? sticker,
  );
  const outlineTransform = useDerivedValue(() => {
    const { center, rotation } = liveSticker.get();
    return [{ translateX: center.x }, { translateY: center.y }, { rotate: rotation }];
  });
  const bounds = useDerivedValue(() => {
    const { size } = liveSticker.get();
    return { x: -size / 2, y: -size / 2, width: size, height: size };
  });
  const handleTransform = useDerivedValue(() => {
    const { x, y } = getHandleCenter(liveSticker.get());
    return [
      { translateX: x },
      { translateY: y },
      { rotate: liveSticker.get().rotation },
      { scale: 1 / scale },
    ];
  });

  return (
    <>
      <Group transform={outlineTransform}>
        <DashedOutline bounds={bounds} scale={scale} />
      </Group>
      <Group transform={handleTransform}>
        <Circle cx={0} cy={0} r={HANDLE_RADIUS + 1} color={`${MATERIAL_COLORS.ink}80`} />
        <Circle cx={0} cy={0} r={HANDLE_RADIUS} color={MATERIAL_COLORS.paper} />
        <Path
          path={HANDLE_ARROW_PATH}
          style="stroke"
          strokeWidth={1.6}
          strokeCap="round"
          strokeJoin="round"
          color={MATERIAL_COLORS.ink}
        />
      </Group>
    </>
  );
}
