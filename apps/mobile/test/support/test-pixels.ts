import { waitFor } from '@testing-library/react-native';
import type { Runtime } from '../../src/runtime';
import { getMediaIds } from '../../src/store/door-draft';
import { host } from './test-host';
import { toFilePath } from './test-media';

/** Decodes with sharp, so that the check does not depend on Skia. */
export async function decodeImage(input: Uint8Array | string) {
  const image = host.sharp(typeof input === 'string' ? input : Buffer.from(input));
  const { format } = await image.metadata();
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });

  function getPixel(x: number, y: number) {
    const offset = (Math.round(y) * info.width + Math.round(x)) * 4;
    return Array.from(data.subarray(offset, offset + 4));
  }
  return { format, width: info.width, height: info.height, getPixel };
}

export function getFirstDraft(runtime: Runtime, calendarId: string) {
  return runtime.store.getState().calendars[calendarId]?.doors[0]?.draft ?? null;
}

/** Waits until door 1 has media other than `previousMediaId`, and decodes its file. */
export async function waitForDoorImage(runtime: Runtime, calendarId: string, previousMediaId?: string) {
  const media = await waitFor(() => {
    const mediaId =
      getMediaIds(getFirstDraft(runtime, calendarId)).find((id) => id !== previousMediaId) ?? '';
    const doorMedia = runtime.store.getState().calendars[calendarId]?.media[mediaId];
    if (!doorMedia) throw new Error('door 1 has no new media');
    return doorMedia;
  });
  const filePath = toFilePath(runtime.services.mediaFiles.getUri(media.fileName ?? ''));
  return { kind: media.kind, ...(await decodeImage(filePath)) };
}

/** Matches an opaque pixel within 5 levels a channel, which allows for JPEG compression. */
export function matchColor(red: number, green: number, blue: number) {
  return [expect.closeTo(red, -1), expect.closeTo(green, -1), expect.closeTo(blue, -1), 255];
}
