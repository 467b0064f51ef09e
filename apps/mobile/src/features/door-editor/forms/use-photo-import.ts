import { useState } from 'react';
import { useRuntime } from '../../../runtime-context';

type PhotoSource = 'library' | 'camera';

export interface PhotoImport {
  /** The source that is being picked from or imported. */
  busySource: PhotoSource | null;
  deniedSource: PhotoSource | null;
  hasFailed: boolean;
  importPhoto: (source: PhotoSource) => Promise<void>;
  clearDenial: () => void;
}

export function usePhotoImport(
  calendarId: string,
  onImported: (fields: { mediaIds: string[] }) => void,
): PhotoImport {
  const { services, actions } = useRuntime();
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function importPhoto(source: PhotoSource): Promise<void> {
    setBusySource(source);
    setHasFailed(false);
    try {
      const { photoPicker } = services;
      const result = await (source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickPhotos(1));
      setDeniedSource(result.status === 'denied' ? source : null);
      const uri = result.status === 'picked' ? result.rawUris[0] : undefined;
      if (uri) onImported({ mediaIds: [await actions.addMedia(calendarId, { kind: 'image', uri })] });
    } catch {
      setHasFailed(true);
    }
    setBusySource(null);
  }

  return { busySource, deniedSource, hasFailed, importPhoto, clearDenial: () => setDeniedSource(null) };
}
