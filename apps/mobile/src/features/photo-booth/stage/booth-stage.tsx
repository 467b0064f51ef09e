import { STICKERS } from '@advent/design/stickers/catalog';
import { Canvas, Group, type SkSize } from '@shopify/react-native-skia';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Composition } from '../../../store/composition';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/use-theme';
import { computeCardLayout } from '../model/card-layout';
import type { EditComposition } from '../model/use-composition-history';
import { BoothScene, type SceneAssets } from '../scene/booth-scene';
import { SelectionControls } from './selection-controls';
import { DashedOutline, StickerOutline } from './selection-outline';
import { useStageGesture } from './use-stage-gesture';
import { computeViewport } from './viewport';

interface BoothStageProps {
  composition: Composition;
  assets: SceneAssets;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onEdit: EditComposition;
}

export function BoothStage({
  composition,
  assets,
  selectedId,
  onSelect,
  onEdit,
}: BoothStageProps): ReactElement {
  const { isDark } = useTheme();
  const [stageSize, setStageSize] = useState<SkSize>({ width: 0, height: 0 });
  const card = computeCardLayout(composition);
  const viewport = computeViewport(stageSize, card);
  const { x, y, scale } = viewport;
  const selectedSticker = composition.stickers.find(({ id }) => id === selectedId);
  const selectedCell = card.cells.find(({ photo }) => photo.id === selectedId);

  const liveComposition = useSharedValue(composition);
  useLayoutEffect(() => {
    liveComposition.set(composition);
  }, [composition, liveComposition]);

  function commitGesture({ photos, stickers }: Composition): void {
    onEdit((current) => ({ ...current, photos, stickers }));
  }
  const gesture = useStageGesture({
    liveComposition,
    viewport,
    selectedId,
    onSelect,
    onCommit: commitGesture,
  });

  return (
    <View
      testID="booth-stage"
      style={styles.stage}
      onLayout={(event) => {
        setStageSize(event.nativeEvent.layout);
      }}
    >
      <View
        accessible
        role="img"
        aria-label={composition.layout === 'strip' ? 'Your photo strip' : 'Your framed photo'}
        style={[
          isDark ? styles.darkShadow : styles.lightShadow,
          { left: x, top: y, width: card.width * scale, height: card.height * scale },
        ]}
      />
      {/* The canvas covers these buttons, so only screen readers, switches and keyboards reach them. */}
      {composition.stickers.map(({ id, center, artworkIndex }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Adjust sticker: ${STICKERS[artworkIndex]?.label ?? ''}`}
          onPress={() => {
            onSelect(id);
          }}
          onAccessibilityTap={() => {
            onSelect(id);
          }}
          style={[styles.stickerButton, { left: x + center.x * scale, top: y + center.y * scale }]}
        />
      ))}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} aria-hidden style={StyleSheet.absoluteFill}>
          <Canvas style={styles.stage}>
            <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
              <BoothScene composition={composition} liveComposition={liveComposition} assets={assets} />
              {selectedCell && <DashedOutline bounds={selectedCell.bounds} scale={scale} />}
              {selectedSticker && (
                <StickerOutline
                  key={selectedSticker.id}
                  sticker={selectedSticker}
                  liveComposition={liveComposition}
                  scale={scale}
                />
              )}
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
      {selectedId !== null && (
        <SelectionControls composition={composition} selectedId={selectedId} onEdit={onEdit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  lightShadow: { position: 'absolute', boxShadow: '0 6px 20px #2A211C40, 0 0 2px #2A211C40' },
  darkShadow: { position: 'absolute', boxShadow: '0 6px 24px #00000099, 0 0 0 1px #FFFFFF26' },
  stickerButton: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
  },
});
