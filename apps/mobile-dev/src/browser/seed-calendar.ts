import type { Product } from '@advent/domain/options';
import type { Payment } from '@advent/domain/schemas/purchase';
import type { Runtime } from '@advent/mobile/src/runtime';
import { createDoorDraft } from '@advent/mobile/src/store/door-draft';
import { SAMPLE_SETTINGS } from '../sample-settings';
import type { CalendarSeed, SeededCalendar } from './calendar-seed';

const AUDIO_SECONDS = 8;

async function fillCalendar({ actions }: Runtime, calendarId: string, seed: CalendarSeed): Promise<void> {
  const addPhoto = (uri: string): Promise<string> => actions.addMedia(calendarId, { kind: 'image', uri });
  for (const [doorIndex, { photoUri, audioUri, ...fields }] of Object.entries(seed.doors ?? {})) {
    const mediaIds = [];
    if (photoUri) mediaIds.push(await addPhoto(photoUri));
    if (audioUri)
      mediaIds.push(
        await actions.addMedia(calendarId, { kind: 'audio', uri: audioUri, durationSec: AUDIO_SECONDS }),
      );
    actions.editDoor(
      calendarId,
      Number(doorIndex),
      createDoorDraft({ ...fields, ...(mediaIds.length > 0 && { mediaIds }) }),
    );
  }
  await actions.fillWithPhotos(calendarId, seed.photoUris ?? []);
  if (seed.coverUri) actions.setCover(calendarId, await addPhoto(seed.coverUri));
  if (seed.secret) actions.setSecret(calendarId, seed.secret);
}

export async function seedCalendar(runtime: Runtime, seed: CalendarSeed): Promise<SeededCalendar> {
  const { actions, api, store, sync } = runtime;
  const { stage = 'synced' } = seed;
  await runtime.load();
  const calendarId = actions.createCalendar({ ...SAMPLE_SETTINGS, ...seed.settings });
  await fillCalendar(runtime, calendarId, seed);

  const createPayment = (product: Product): Payment => ({
    platform: 'ios',
    transactionId: `test-${product}-${calendarId}`,
  });
  if (stage !== 'local') await sync.confirmCalendar(calendarId);
  if (stage === 'sent' || stage === 'kept')
    actions.applyServerCalendar(await api.sendCalendar(calendarId, createPayment('send')));
  if (stage === 'kept')
    actions.applyServerCalendar(await api.keepCalendar(calendarId, createPayment('keep')));
  return { calendarId, shareToken: store.getState().calendars[calendarId]?.server?.shareToken ?? null };
}
