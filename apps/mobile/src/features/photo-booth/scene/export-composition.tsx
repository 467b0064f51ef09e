import { MAX_IMAGE_SIDE_PIXELS } from '@advent/domain/limits';
import { makeMutable } from 'react-native-reanimated';
import { type ImageFile, renderOffscreen } from '../../../components/render-offscreen';
import type { Composition } from '../../../store/composition';
import { computeCardLayout } from '../model/card-layout';
import { BoothScene, type SceneAssets } from './booth-scene';

export function exportComposition(composition: Composition, assets: SceneAssets): Promise<ImageFile> {
  const scene = (
    <BoothScene composition={composition} liveComposition={makeMutable(composition)} assets={assets} />
  );
  return renderOffscreen(scene, computeCardLayout(composition), MAX_IMAGE_SIDE_PIXELS, 'JPEG');
}
