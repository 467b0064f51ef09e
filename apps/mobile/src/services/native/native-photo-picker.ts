import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoPicker, PhotoPickResult } from '../media';

/** Android 9 and older ask for storage access when the camera opens, and reject with this code. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

async function toPickResult(picking: Promise<ImagePickerResult>): Promise<PhotoPickResult> {
  try {
    const { canceled, assets } = await picking;
    return canceled ? { status: 'cancelled' } : { status: 'picked', rawUris: assets.map(({ uri }) => uri) };
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  // The system picker runs outside the app and needs no library permission.
  pickPhotos: (selectionLimit) =>
    toPickResult(
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      }),
    ),
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickResult(launchCameraAsync({ mediaTypes: 'images' })) : { status: 'denied' };
  },
};
