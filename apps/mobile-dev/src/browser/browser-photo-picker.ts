import type { PhotoPicker, PhotoPickResult } from '@advent/mobile/src/services/media';
import { isPermissionDenied } from './browser-permissions';

function chooseFiles(permission: 'photos' | 'camera', selectionLimit: number): Promise<PhotoPickResult> {
  if (isPermissionDenied(permission)) return Promise.resolve({ status: 'denied' });
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: selectionLimit > 1,
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const files = [...(input.files ?? [])].slice(0, selectionLimit);
      resolve({ status: 'picked', rawUris: files.map((file) => URL.createObjectURL(file)) });
    };
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhotos: (selectionLimit) => chooseFiles('photos', selectionLimit),
  takePhoto: () => chooseFiles('camera', 1),
};
