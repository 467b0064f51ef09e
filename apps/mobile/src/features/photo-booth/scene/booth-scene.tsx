import { getCyclicItem } from '@advent/design/cyclic-item';
import { Group, Path, Rect, type SkImage, type SkTypeface } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Composition } from '../../../store/composition';
import { computeCardLayout, FOOTER_HEIGHT } from '../model/card-layout';
import { FRAMES, traceFrameMotifs } from '../model/frames';
import { CaptionNode } from './caption-node';
import { DateStampNode } from './date-stamp-node';
import { PhotoNode } from './photo-node';
import { StickerNode } from './sticker-node';

export interface PhotoSource {
  uri: string;
  image: SkImage;
}

export interface SceneAssets {
  /** By photo id. */
  photoSources: Record<string, PhotoSource>;
  captionTypeface: SkTypeface | null;
}

interface BoothSceneProps {
  composition: Composition;
  /** `composition` with the gesture in progress applied. Skia redraws from it without a React render. */
  liveComposition: SharedValue<Composition>;
  assets: SceneAssets;
}

/** The card in scene units. The screen and the export both draw this component. */
export function BoothScene({ composition, liveComposition, assets }: BoothSceneProps): ReactElement {
  const { width, height, cells } = computeCardLayout(composition);
  const frame = getCyclicItem(FRAMES, composition.frameIndex);
  const cardBounds = { x: 0, y: 0, width, height };
  const footerTop = height - FOOTER_HEIGHT;

  return (
    <Group clip={cardBounds}>
      <Rect rect={cardBounds} color={frame.paperColor} />
      <Path path={traceFrameMotifs(frame, width, height)} color={frame.motifColor} />
      {cells.map((cell) => (
        <PhotoNode
          key={cell.photo.id}
          cell={cell}
          image={assets.photoSources[cell.photo.id]?.image ?? null}
          liveComposition={liveComposition}
        />
      ))}
      {composition.stampDate !== null && (
        <DateStampNode date={composition.stampDate} photoBottom={footerTop} />
      )}
      {assets.captionTypeface && composition.caption.trim() !== '' && (
        <CaptionNode
          text={composition.caption.trim()}
          color={frame.captionColor}
          typeface={assets.captionTypeface}
          centerY={footerTop + FOOTER_HEIGHT / 2}
        />
      )}
      {composition.stickers.map((sticker) => (
        <StickerNode key={sticker.id} sticker={sticker} liveComposition={liveComposition} />
      ))}
    </Group>
  );
}
