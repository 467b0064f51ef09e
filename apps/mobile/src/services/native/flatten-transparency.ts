import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

/** Draws the PNG at `pngUri` on white and writes it as a JPEG beside it. Returns the JPEG's URI. */
export async function flattenTransparency(pngUri: string, qualityPercent: number): Promise<string> {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await new File(pngUri).bytes()));
  if (!image) throw new Error(`Skia cannot decode the image at ${pngUri}`);
  const surface = Skia.Surface.Make(image.width(), image.height());
  if (!surface) throw new Error(`Skia cannot allocate a ${image.width()}x${image.height()} surface`);

  surface.getCanvas().clear(Skia.Color('white'));
  surface.getCanvas().drawImage(image, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, qualityPercent);
  for (const nativeObject of [snapshot, surface, image]) nativeObject.dispose();

  const jpegFile = new File(`${pngUri}.jpg`);
  jpegFile.write(jpegBytes);
  return jpegFile.uri;
}
