import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { nativePhotoPicker } from '../../src/services/native/native-photo-picker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function setCameraPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

test('returns the picked photos in the order of selection', async () => {
  const assets = ['file:///b.heic', 'file:///a.jpg'].map((uri) => ({ uri, width: 1, height: 1 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativePhotoPicker.pickPhotos(4)).toEqual({
    status: 'picked',
    rawUris: ['file:///b.heic', 'file:///a.jpg'],
  });
});

test('reports a denied camera permission', async () => {
  setCameraPermission(false);

  expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('reports a permission that is refused while the camera opens', async () => {
  setCameraPermission(true);
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  jest.mocked(launchCameraAsync).mockRejectedValue(error);

  expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});
