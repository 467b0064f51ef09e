import { ImageManipulator } from 'expo-image-manipulator';
import { nativeImageEncoder } from '../../src/services/native/native-image-encoder';
import { host } from '../support/test-host';
import { decodeImage, matchColor } from '../support/test-pixels';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const mockFileBytes = new Map();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    uri,
    bytes: async () => mockFileBytes.get(uri),
    write: (bytes) => mockFileBytes.set(uri, bytes),
  })),
}));

function mockImage(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])(
  'limits the longer side of a %i × %i photo and never enlarges it',
  async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);

    await nativeImageEncoder.encodeImage('file:///photo.heic', 2048, 'jpeg');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

test('releases the native bitmap when saving fails', async () => {
  const { image } = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(nativeImageEncoder.encodeImage('file:///photo.heic', 2048, 'jpeg')).rejects.toThrow(
    'disk full',
  );

  expect(image.release).toHaveBeenCalled();
});

test('turns the transparent pixels of a PNG white in the JPEG', async () => {
  const transparentPng = await host
    .sharp({ create: { width: 8, height: 8, channels: 4, background: 'transparent' } })
    .png()
    .toBuffer();
  mockFileBytes.set('file:///resized.png', new Uint8Array(transparentPng));
  mockImage(8, 8).image.saveAsync.mockResolvedValue({ uri: 'file:///resized.png', width: 8, height: 8 });

  const { uri } = await nativeImageEncoder.encodeImage('file:///sticker.PNG', 2048, 'jpeg');

  const { format, getPixel } = await decodeImage(mockFileBytes.get(uri));
  expect({ format, pixel: getPixel(4, 4) }).toEqual({ format: 'jpeg', pixel: matchColor(255, 255, 255) });
});
