import { summarizeDoors } from '../../src/store/selectors';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { host } from '../support/test-host';
import { toFilePath } from '../support/test-media';
import {
  addPhotoDoor,
  getLocalCalendar,
  getLocalDoor,
  getServerContent,
  writeQuestion,
} from '../sync/sync-helpers';

async function startWithDraft(options?: Parameters<typeof createDraft>[1]) {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime, options);
  const getDoorSummaries = () => {
    const calendar = getLocalCalendar(runtime, calendarId);
    return calendar ? summarizeDoors(calendar) : [];
  };
  return { device, runtime, calendarId, getDoorSummaries };
}

test('a template’s prompts never reach the server', async () => {
  const { runtime, calendarId, getDoorSummaries } = await startWithDraft({ template: 'partner' });

  await runtime.sync.confirmCalendar(calendarId);

  const { doors } = await runtime.api.getCalendar(calendarId);
  const promptIndexes = getDoorSummaries()
    .filter(({ status }) => status === 'prompt')
    .map(({ index }) => index);
  expect(promptIndexes).not.toEqual([]);
  expect(doors.filter(({ content }) => !content).map(({ index }) => index)).toEqual(promptIndexes);
});

test('a template’s last door stays last when the calendar is lengthened', async () => {
  const { runtime, calendarId } = await startWithDraft({ template: 'partner' });
  const lastDraft = getLocalDoor(runtime, calendarId, 24)?.draft;

  runtime.actions.updateSettings(calendarId, { length: 30 });

  expect(getLocalDoor(runtime, calendarId, 30)?.draft).toEqual(lastDraft);
  expect(getLocalDoor(runtime, calendarId, 24)?.draft).not.toEqual(lastDraft);
});

test('a length change leaves an edited door as it is', async () => {
  const { runtime, calendarId } = await startWithDraft({ template: 'partner', length: 30 });
  writeQuestion(runtime, calendarId, 24, 'Mine');

  runtime.actions.updateSettings(calendarId, { length: 24 });

  expect(getLocalDoor(runtime, calendarId, 24)?.draft).toMatchObject({ text: 'Mine' });
});

test('stores a photo at 2048 px with a 480 px thumbnail', async () => {
  const { device, runtime, calendarId } = await startWithDraft();
  const uri = await device.createPhoto({ width: 3000, height: 4000 });

  const mediaId = await runtime.actions.addMedia(calendarId, { kind: 'image', uri });

  const readMetadata = (fileName: string) =>
    host.sharp(toFilePath(device.services.mediaFiles.getUri(fileName))).metadata();
  expect(await readMetadata(`${mediaId}.jpg`)).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect(await readMetadata(`thumbnail-${mediaId}.jpg`)).toMatchObject({ width: 360, height: 480 });
});

test('fills photo prompts first, and skips doors with input and unreadable photos', async () => {
  const { device, runtime, calendarId, getDoorSummaries } = await startWithDraft({
    doors: { 1: { type: 'coupon', text: 'No title yet' } },
  });
  runtime.actions.setDoorPrompt(calendarId, 2, { type: 'voice', prompt: 'Say hello' });
  runtime.actions.setDoorPrompt(calendarId, 9, { type: 'photo', prompt: 'A favourite' });
  const rawUris = [await device.createPhoto(), `file://${__filename}`, await device.createPhoto()];

  const result = await runtime.actions.fillWithPhotos(calendarId, rawUris);

  expect(result).toEqual({ filledCount: 2, failedCount: 1 });
  expect(
    getDoorSummaries()
      .filter(({ mediaId }) => mediaId)
      .map(({ index }) => index),
  ).toEqual([3, 9]);
});

test('a duplicate uploads its photo after the original is deleted', async () => {
  const { device, runtime, calendarId } = await startWithDraft();
  await addPhotoDoor(device, runtime, calendarId, 1);
  const copyId = runtime.actions.duplicateCalendar(calendarId, { recipientName: 'Alex' });

  runtime.actions.deleteDraft(calendarId);
  await runtime.sync.confirmCalendar(copyId);

  expect(await getServerContent(runtime, copyId, 1)).toMatchObject({ type: 'photo' });
});

test('a duplicate of a past calendar gets new dates and no secret question', async () => {
  const { runtime, calendarId } = await startWithDraft({ anchorDate: '2025-12-24' });
  runtime.actions.setSecret(calendarId, { question: 'Where?', answer: 'Paris' });

  const copyId = runtime.actions.duplicateCalendar(calendarId);

  expect(getLocalCalendar(runtime, copyId)).toMatchObject({
    secret: null,
    settings: { anchorDate: '2026-12-24' },
  });
});

test('rejects a 61-character title and changes nothing', async () => {
  const { runtime, calendarId } = await startWithDraft();

  expect(() => runtime.actions.updateSettings(calendarId, { title: 'x'.repeat(61) })).toThrow('at most 60');

  expect(getLocalCalendar(runtime, calendarId)?.settings.title).toBe('Our December');
});
