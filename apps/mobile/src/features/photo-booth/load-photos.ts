import { Skia } from '@shopify/react-native-skia';
import type { Runtime } from '../../runtime';
import type { BoothPhoto } from '../../store/composition';
import { createBoothPhoto } from './model/edits';
import type { PhotoSource } from './scene/booth-scene';

export interface LoadedPhotos {
  photos: BoothPhoto[];
  /** By photo id. */
  sources: Record<string, PhotoSource>;
  failedCount: number;
}

async function decodePhoto(
  { store, services }: Runtime,
  calendarId: string,
  mediaId: string,
): Promise<PhotoSource> {
  const fileName = store.getState().calendars[calendarId]?.media[mediaId]?.fileName;
  if (!fileName) throw new Error(`media ${mediaId} has no local file`);
  const uri = services.mediaFiles.getUri(fileName);
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Error(`Skia cannot decode the image at ${uri}`);
  return { uri, image };
}

/** Returns the sources by media id, without those that are unreadable. */
export async function decodePhotos(
  runtime: Runtime,
  calendarId: string,
  mediaIds: string[],
): Promise<Record<string, PhotoSource>> {
  const results = await Promise.allSettled(
    mediaIds.map(async (mediaId) => [mediaId, await decodePhoto(runtime, calendarId, mediaId)] as const),
  );
  return Object.fromEntries(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  );
}

/** Stores picked photos as the calendar's media. An unreadable photo is skipped and counted. */
export async function importPhotos(
  runtime: Runtime,
  calendarId: string,
  rawUris: string[],
): Promise<LoadedPhotos> {
  const result: LoadedPhotos = { photos: [], sources: {}, failedCount: 0 };
  // Sequential, because one decoded camera photo can take 200 MB.
  for (const uri of rawUris) {
    try {
      const mediaId = await runtime.actions.addMedia(calendarId, { kind: 'image', uri });
      const source = await decodePhoto(runtime, calendarId, mediaId);
      result.sources[mediaId] = source;
      result.photos.push(createBoothPhoto(mediaId, source.image.width() / source.image.height()));
    } catch {
      result.failedCount += 1;
    }
  }
  return result;
}
