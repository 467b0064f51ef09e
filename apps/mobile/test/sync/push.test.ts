import { calendarSettingsSchema } from '@advent/domain/schemas/calendar';
import { SAMPLE_SETTINGS } from '../../../mobile-dev/src/sample-settings';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import {
  getLocalDoor,
  getServerContent,
  waitForDoorState,
  waitUntil,
  waitUntilSynced,
  writeQuestion,
} from './sync-helpers';

async function createSyncedDraft() {
  const device = await createTestDevice();
  const runtime = await device.startRuntime();
  const calendarId = createDraft(runtime, {
    length: 30,
    doors: { 1: { type: 'question', text: 'One' }, 2: { type: 'question', text: 'Two' } },
  });
  await waitUntilSynced(runtime, calendarId);
  return { device, runtime, calendarId };
}

test('pushes only the door that changed', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  device.network.requests.length = 0;

  writeQuestion(runtime, calendarId, 2, 'Changed');
  await waitUntilSynced(runtime, calendarId);

  expect(device.network.requests.filter((request) => !request.startsWith('GET'))).toEqual([
    `PUT /api/calendars/${calendarId}/doors/2`,
  ]);
});

test('pushes an edit made while its earlier version is syncing', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const response = device.network.hold(/PUT .*doors\/1/, 'response');
  writeQuestion(runtime, calendarId, 1, 'Earlier');
  await response.reached;

  writeQuestion(runtime, calendarId, 1, 'Later');
  response.release();
  await waitUntilSynced(runtime, calendarId);

  expect(await getServerContent(runtime, calendarId, 1)).toMatchObject({ text: 'Later' });
});

test('pushes a title changed while its earlier version is syncing', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const response = device.network.hold(/PUT/, 'response');
  runtime.actions.updateSettings(calendarId, { title: 'Earlier' });
  await response.reached;

  runtime.actions.updateSettings(calendarId, { title: 'Later' });
  response.release();
  await waitUntilSynced(runtime, calendarId);

  expect(await runtime.api.getCalendar(calendarId)).toMatchObject({ title: 'Later' });
});

test('pushes the undoing of an edit whose response was lost', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const response = device.network.hold(/PUT .*doors\/1/, 'response');
  writeQuestion(runtime, calendarId, 1, 'Mistake');
  await response.reached;
  writeQuestion(runtime, calendarId, 1, 'One');

  const restarted = await device.startRuntime();
  await waitUntilSynced(restarted, calendarId);

  expect(await getServerContent(restarted, calendarId, 1)).toMatchObject({ text: 'One' });
});

test('retains an incomplete door on the phone and empties it on the server', async () => {
  const { runtime, calendarId } = await createSyncedDraft();

  runtime.actions.editDoor(calendarId, 1, { type: 'coupon', title: '', text: 'Weekends only' });
  await waitUntilSynced(runtime, calendarId);
  await runtime.sync.refresh();

  expect(await getServerContent(runtime, calendarId, 1)).toBeNull();
  expect(getLocalDoor(runtime, calendarId, 1)?.draft).toMatchObject({ text: 'Weekends only' });
});

test('pushes offline edits on reconnect', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  device.network.online.setValue(false);
  writeQuestion(runtime, calendarId, 3, 'Offline');
  runtime.actions.setSecret(calendarId, { question: 'Where?', answer: 'Paris' });

  device.network.online.setValue(true);
  await waitUntilSynced(runtime, calendarId);

  const server = await runtime.api.getCalendar(calendarId);
  expect([server.secretQuestion, server.doors[2]?.content]).toMatchObject(['Where?', { text: 'Offline' }]);
});

test('reports an unreachable server and recovers without another edit', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const restoreNetwork = device.network.fail(/./);
  writeQuestion(runtime, calendarId, 3, 'Waiting');
  await waitUntil(() => expect(runtime.store.getState().serverStatus).toBe('unreachable'));

  restoreNetwork();
  await waitUntilSynced(runtime, calendarId);

  expect(runtime.store.getState().serverStatus).toBe('reachable');
});

test('applies a swap once when its response is lost', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const response = device.network.hold(/door-swaps/, 'response');
  runtime.actions.swapDoors(calendarId, 1, 2);
  await response.reached;

  const restarted = await device.startRuntime();
  await waitUntilSynced(restarted, calendarId);

  expect(await getServerContent(restarted, calendarId, 1)).toMatchObject({ text: 'Two' });
});

test('moves an edit that is syncing with its swapped door', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const request = device.network.hold(/PUT .*doors\/1/);
  writeQuestion(runtime, calendarId, 1, 'Edited');
  await request.reached;

  runtime.actions.swapDoors(calendarId, 1, 2);
  request.release();
  await waitUntilSynced(runtime, calendarId);

  const { doors } = await runtime.api.getCalendar(calendarId);
  expect(doors.slice(0, 2)).toMatchObject([{ content: { text: 'Two' } }, { content: { text: 'Edited' } }]);
});

test('restores door 30 on the server after shortening and lengthening', async () => {
  const { runtime, calendarId } = await createSyncedDraft();
  writeQuestion(runtime, calendarId, 30, 'Last');
  await waitUntilSynced(runtime, calendarId);
  runtime.actions.updateSettings(calendarId, { length: 24 });
  await waitUntilSynced(runtime, calendarId);

  runtime.actions.updateSettings(calendarId, { length: 30 });
  await waitUntilSynced(runtime, calendarId);

  expect(await getServerContent(runtime, calendarId, 30)).toMatchObject({ text: 'Last' });
});

test('deletes a draft on the server after an offline deletion and a restart', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  device.network.online.setValue(false);
  runtime.actions.deleteDraft(calendarId);
  await waitUntil(() => expect(device.storedItems.has(`calendar/${calendarId}`)).toBe(false));

  const restarted = await device.startRuntime();
  device.network.online.setValue(true);
  await waitUntil(() => expect(restarted.store.getState().pendingDeletionIds).toEqual([]));

  await expect(restarted.api.getCalendar(calendarId)).rejects.toMatchObject({ code: 'CALENDAR_ENDED' });
});

test('marks a refused door as failed and still pushes the later doors', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  device.network.refuse(/PUT .*doors\/1$/, 'INVALID_REQUEST');

  writeQuestion(runtime, calendarId, 1, 'Refused');
  writeQuestion(runtime, calendarId, 2, 'Accepted');

  await waitForDoorState(runtime, calendarId, 1, { status: 'failed', errorCode: 'INVALID_REQUEST' });
  await waitForDoorState(runtime, calendarId, 2, { status: 'synced' });
});

test('undoes a swap with a door that another phone has removed', async () => {
  const { runtime, calendarId } = await createSyncedDraft();
  await runtime.api.upsertCalendar(calendarId, calendarSettingsSchema.parse(SAMPLE_SETTINGS));

  runtime.actions.swapDoors(calendarId, 1, 30);
  await waitUntilSynced(runtime, calendarId);

  expect(getLocalDoor(runtime, calendarId, 1)?.draft).toMatchObject({ text: 'One' });
});
