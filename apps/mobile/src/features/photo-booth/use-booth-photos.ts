import { MAX_IMAGE_SIDE_PIXELS } from '@advent/domain/limits';
import { Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/use-services';
import { type BoothPhoto, EMPTY_COMPOSITION, MAX_PHOTO_COUNT } from './model/composition';
import { addPhotos } from './model/edits';
import type { CompositionHistory } from './model/use-composition-history';
import type { PhotoSource } from './scene/booth-scene';
import type { PhotoOrigin } from './tools/photo-tool';

/** Faces are usually above the middle of a portrait photo. */
const INITIAL_FOCUS = { x: 0.5, y: 0.35 };

export type PhotoProblem = `${PhotoOrigin}-denied` | 'unreadable';

interface BoothPhotos {
  photoSources: Record<string, PhotoSource>;
  isLoading: boolean;
  pickPhotos: (origin: PhotoOrigin) => Promise<void>;
}

/** Loads `doorPhotoUri` as the first photo, and adds picked photos to the composition. */
export function useBoothPhotos(
  doorPhotoUri: string | null,
  history: CompositionHistory,
  onProblem: (problem: PhotoProblem | null) => void,
): BoothPhotos {
  const { createId, imageEncoder, photoPicker } = useServices();
  // Sources of removed photos stay, because undo restores those photos.
  const [photoSources, setPhotoSources] = useState<Record<string, PhotoSource>>({});
  const [isLoading, setIsLoading] = useState(doorPhotoUri !== null);

  async function loadPhoto(rawUri: string): Promise<BoothPhoto> {
    const { uri, width, height } = await imageEncoder.encodeImage(rawUri, MAX_IMAGE_SIDE_PIXELS, 'jpeg');
    const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
    if (!image) throw new Error(`Skia cannot decode the image at ${uri}`);
    const id = createId();
    setPhotoSources((sources) => ({ ...sources, [id]: { uri, image } }));
    return { id, aspectRatio: width / height, focus: INITIAL_FOCUS };
  }

  async function loadPhotos(rawUris: string[]): Promise<BoothPhoto[]> {
    const photos: BoothPhoto[] = [];
    // Sequential, because one decoded camera photo can take 200 MB.
    for (const rawUri of rawUris) {
      try {
        photos.push(await loadPhoto(rawUri));
      } catch {
        onProblem('unreadable');
      }
    }
    return photos;
  }

  const loadDoorPhoto = useEffectEvent(() => loadPhotos(doorPhotoUri === null ? [] : [doorPhotoUri]));
  const { resetComposition } = history;
  useEffect(() => {
    void loadDoorPhoto().then((photos) => {
      resetComposition(addPhotos(EMPTY_COMPOSITION, photos));
      setIsLoading(false);
    });
  }, [resetComposition]);

  async function pickPhotos(origin: PhotoOrigin): Promise<void> {
    const remainingCount = MAX_PHOTO_COUNT - history.composition.photos.length;
    onProblem(null);
    setIsLoading(true);
    try {
      const result = await (origin === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(remainingCount));
      if (result.status === 'denied') onProblem(`${origin}-denied`);
      if (result.status !== 'picked') return;
      const photos = await loadPhotos(result.rawUris.slice(0, remainingCount));
      if (photos.length > 0) history.editComposition((composition) => addPhotos(composition, photos));
    } catch {
      onProblem('unreadable');
    } finally {
      setIsLoading(false);
    }
  }

  return { photoSources, isLoading, pickPhotos };
}
