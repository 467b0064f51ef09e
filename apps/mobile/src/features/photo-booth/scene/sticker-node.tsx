import { STICKERS } from '@advent/design/stickers/catalog';
import { STICKER_SIZE } from '@advent/design/stickers/sticker';
import { Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import type { Composition, PlacedSticker } from '../../../store/composition';

interface StickerNodeProps {
  sticker: PlacedSticker;
  liveComposition: SharedValue<Composition>;
}

export function StickerNode({ sticker, liveComposition }: StickerNodeProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { center, size, rotation } =
      liveComposition.get().stickers.find(({ id }) => id === sticker.id) ?? sticker;
    return [
      { translateX: center.x },
      { translateY: center.y },
      { rotate: rotation },
      { scale: size / STICKER_SIZE },
      { translateX: -STICKER_SIZE / 2 },
      { translateY: -STICKER_SIZE / 2 },
    ];
  });
  return (
    <Group transform={transform}>
      {STICKERS[sticker.artworkIndex]?.layers.map(({ path, color, strokeWidth, offsetY = 0 }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          style={strokeWidth ? 'stroke' : 'fill'}
          strokeWidth={strokeWidth ?? 0}
          strokeCap="round"
          strokeJoin="round"
          transform={[{ translateY: offsetY }]}
        />
      ))}
    </Group>
  );
}
