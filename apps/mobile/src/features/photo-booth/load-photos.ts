import { MAX_IMAGE_SIDE_PIXELS } from '@advent/domain/limits';
import { Skia } from '@shopify/react-native-skia';
import type { Services } from '../../services/services';
import type { BoothPhoto } from './model/composition';
import type { PhotoSource } from './scene/booth-scene';

/** Faces are usually above the middle of a portrait photo. */
const INITIAL_FOCUS = { x: 0.5, y: 0.35 };

export interface LoadedPhotos {
  photos: BoothPhoto[];
  /** By photo id. */
  sources: Record<string, PhotoSource>;
  failedCount: number;
}

async function loadSource({ imageEncoder }: Services, rawUri: string): Promise<PhotoSource> {
  const { uri } = await imageEncoder.encodeImage(rawUri, MAX_IMAGE_SIDE_PIXELS, 'jpeg');
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Error(`Skia cannot decode the image at ${uri}`);
  return { uri, image };
}

/** An unreadable photo is skipped and counted. */
export async function loadPhotos(services: Services, rawUris: string[]): Promise<LoadedPhotos> {
  const result: LoadedPhotos = { photos: [], sources: {}, failedCount: 0 };
  // Sequential, because one decoded camera photo can take 200 MB.
  for (const rawUri of rawUris) {
    try {
      const source = await loadSource(services, rawUri);
      const id = services.createId();
      result.sources[id] = source;
      result.photos.push({
        id,
        aspectRatio: source.image.width() / source.image.height(),
        focus: INITIAL_FOCUS,
      });
    } catch {
      result.failedCount += 1;
    }
  }
  return result;
}
