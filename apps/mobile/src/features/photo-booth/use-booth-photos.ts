import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/use-services';
import { type LoadedPhotos, loadPhotos } from './load-photos';
import { EMPTY_COMPOSITION, MAX_PHOTO_COUNT } from './model/composition';
import { addPhotos } from './model/edits';
import type { CompositionHistory } from './model/use-composition-history';
import type { PhotoSource } from './scene/booth-scene';
import type { PhotoOrigin } from './tools/photo-tool';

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
  const services = useServices();
  // The export replaces the door's photo, which must not restart the booth.
  const [initialPhotoUri] = useState(doorPhotoUri);
  // Sources of removed photos stay, because undo restores those photos.
  const [photoSources, setPhotoSources] = useState<Record<string, PhotoSource>>({});
  const [isLoading, setIsLoading] = useState(initialPhotoUri !== null);

  function storeSources({ sources, failedCount }: LoadedPhotos): void {
    setPhotoSources((previousSources) => ({ ...previousSources, ...sources }));
    if (failedCount > 0) onProblem('unreadable');
  }

  const handleInitialLoad = useEffectEvent((loaded: LoadedPhotos) => {
    storeSources(loaded);
    history.resetComposition(addPhotos(EMPTY_COMPOSITION, loaded.photos));
    setIsLoading(false);
  });
  useEffect(() => {
    if (initialPhotoUri === null) return;
    void loadPhotos(services, [initialPhotoUri]).then((loaded) => handleInitialLoad(loaded));
  }, [services, initialPhotoUri]);

  async function pickPhotos(origin: PhotoOrigin): Promise<void> {
    const { photoPicker } = services;
    const remainingCount = MAX_PHOTO_COUNT - history.composition.photos.length;
    onProblem(null);
    setIsLoading(true);
    try {
      const result = await (origin === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(remainingCount));
      if (result.status === 'denied') onProblem(`${origin}-denied`);
      if (result.status !== 'picked') return;
      const loaded = await loadPhotos(services, result.rawUris.slice(0, remainingCount));
      storeSources(loaded);
      if (loaded.photos.length > 0)
        history.editComposition((composition) => addPhotos(composition, loaded.photos));
    } catch {
      onProblem('unreadable');
    } finally {
      setIsLoading(false);
    }
  }

  return { photoSources, isLoading, pickPhotos };
}
