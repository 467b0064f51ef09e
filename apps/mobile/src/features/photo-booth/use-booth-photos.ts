import { useEffect, useEffectEvent, useState } from 'react';
import { useRuntime } from '../../runtime-context';
import { MAX_PHOTO_COUNT } from '../../store/composition';
import { decodePhotos, importPhotos } from './load-photos';
import { addPhotos, removePhoto } from './model/edits';
import type { CompositionHistory } from './model/use-composition-history';
import type { PhotoSource } from './scene/booth-scene';
import type { PhotoOrigin } from './tools/photo-tool';

export type PhotoProblem = `${PhotoOrigin}-denied` | 'unreadable';

interface BoothPhotos {
  photoSources: Record<string, PhotoSource>;
  isLoading: boolean;
  pickPhotos: (origin: PhotoOrigin) => Promise<void>;
}

/** Decodes the photos that the composition starts with, and adds picked photos to it. */
export function useBoothPhotos(
  calendarId: string,
  history: CompositionHistory,
  onProblem: (problem: PhotoProblem | null) => void,
): BoothPhotos {
  const runtime = useRuntime();
  const [initialPhotoIds] = useState(history.composition.photos.map(({ id }) => id));
  // Sources of removed photos stay, because undo restores those photos.
  const [photoSources, setPhotoSources] = useState<Record<string, PhotoSource>>({});
  const [isLoading, setIsLoading] = useState(initialPhotoIds.length > 0);

  const handleInitialSources = useEffectEvent((sources: Record<string, PhotoSource>) => {
    const unreadableIds = initialPhotoIds.filter((id) => !(id in sources));
    if (unreadableIds.length > 0) onProblem('unreadable');
    history.editComposition((composition) => unreadableIds.reduce(removePhoto, composition));
    setPhotoSources(sources);
    setIsLoading(false);
  });
  useEffect(() => {
    if (initialPhotoIds.length === 0) return;
    void decodePhotos(runtime, calendarId, initialPhotoIds).then((sources) => handleInitialSources(sources));
  }, [runtime, calendarId, initialPhotoIds]);

  async function pickPhotos(origin: PhotoOrigin): Promise<void> {
    const { photoPicker } = runtime.services;
    const remainingCount = MAX_PHOTO_COUNT - history.composition.photos.length;
    onProblem(null);
    setIsLoading(true);
    try {
      const result = await (origin === 'camera'
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(remainingCount));
      if (result.status === 'denied') onProblem(`${origin}-denied`);
      if (result.status !== 'picked') return;
      const rawUris = result.rawUris.slice(0, remainingCount);
      const { photos, sources, failedCount } = await importPhotos(runtime, calendarId, rawUris);
      setPhotoSources((previousSources) => ({ ...previousSources, ...sources }));
      if (failedCount > 0) onProblem('unreadable');
      if (photos.length > 0) history.editComposition((composition) => addPhotos(composition, photos));
    } catch {
      onProblem('unreadable');
    } finally {
      setIsLoading(false);
    }
  }

  return { photoSources, isLoading, pickPhotos };
}
