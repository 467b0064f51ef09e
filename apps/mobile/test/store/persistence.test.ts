import { createDoorDraft } from '../../src/store/door-draft';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { addPhotoDoor, getLocalCalendar, getLocalDoor, waitUntil, writeQuestion } from '../sync/sync-helpers';

async function createStoredDraft() {
  const device = await createTestDevice();
  const calendarId = createDraft(await device.loadRuntime());
  return { device, calendarId, runtime: await device.loadRuntime() };
}

test('an incomplete edit survives a kill directly after the keystroke', async () => {
  const { device, runtime, calendarId } = await createStoredDraft();
  runtime.actions.beginDoorEditing(calendarId, 4);

  runtime.actions.editDoor(calendarId, 4, createDoorDraft({ type: 'song', artist: 'Wha' }));
  const restarted = await device.loadRuntime();

  expect(getLocalDoor(restarted, calendarId, 4)).toMatchObject({ draft: { artist: 'Wha' }, isDirty: true });
});

test('a keystroke writes only its own door', async () => {
  const { device, runtime, calendarId } = await createStoredDraft();
  const multiSet = jest.spyOn(device.services.storage, 'multiSet');

  writeQuestion(runtime, calendarId, 4, 'T');

  expect(multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key))).toEqual([
    `door/${getLocalDoor(runtime, calendarId, 4)?.id}`,
  ]);
});

test('reports a failed write, and saves its edit with the next one', async () => {
  const { device, runtime, calendarId } = await createStoredDraft();
  jest.spyOn(device.services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
  writeQuestion(runtime, calendarId, 1, 'First');
  await waitUntil(() => expect(runtime.store.getState().hasStorageError).toBe(true));

  writeQuestion(runtime, calendarId, 2, 'Second');
  await waitUntil(() => expect(runtime.store.getState().hasStorageError).toBe(false));

  expect(getLocalDoor(await device.loadRuntime(), calendarId, 1)?.draft).toMatchObject({ text: 'First' });
});

test.each([
  ['truncated JSON', '{"version":1,"value":{"dra'],
  ['a later version', '{"version":2,"value":{}}'],
  ['an invalid value', '{"version":1,"value":{"draft":7}}'],
])('sets aside a door record with %s and loads the other doors', async (_description, text) => {
  const { device, runtime, calendarId } = await createStoredDraft();
  writeQuestion(runtime, calendarId, 2, 'Intact');
  const key = `door/${getLocalDoor(runtime, calendarId, 1)?.id}`;
  device.storedItems.set(key, text);

  const restarted = await device.loadRuntime();

  expect(device.storedItems.get(`unreadable/${key}`)).toBe(text);
  expect(getLocalDoor(restarted, calendarId, 2)?.draft).toMatchObject({ text: 'Intact' });
});

test('deletes no media file while a record is unreadable', async () => {
  const { device, runtime, calendarId } = await createStoredDraft();
  await addPhotoDoor(device, runtime, calendarId, 1);
  device.kill();
  device.storedItems.set(`calendar/${calendarId}`, 'damaged');

  await device.loadRuntime();

  expect(await device.services.mediaFiles.listFileNames()).toHaveLength(2);
});

test('deletes a replaced photo at the next launch', async () => {
  const { device, runtime, calendarId } = await createStoredDraft();
  await addPhotoDoor(device, runtime, calendarId, 1);
  const mediaId = await addPhotoDoor(device, runtime, calendarId, 1);
  await new Promise(setImmediate);

  const restarted = await device.loadRuntime();

  expect(Object.keys(getLocalCalendar(restarted, calendarId)?.media ?? {})).toEqual([mediaId]);
  expect((await device.services.mediaFiles.listFileNames()).sort()).toEqual([
    `${mediaId}.jpg`,
    `thumbnail-${mediaId}.jpg`,
  ]);
});
