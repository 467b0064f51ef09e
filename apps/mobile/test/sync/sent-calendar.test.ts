import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import {
  addPhotoDoor,
  getLocalCalendar,
  getLocalDoor,
  getServerContent,
  waitUntil,
  waitUntilSynced,
  writeQuestion,
} from './sync-helpers';

/** Returns a sent calendar on 2 December, whose door 1 was opened after the phone's last pull. */
async function createCalendarWithOpenedDoor() {
  const device = await createTestDevice();
  const runtime = await device.startRuntime();
  const { calendarId, sharedPath } = await createSentCalendar(runtime, {
    doors: { 1: { type: 'question', text: 'One' }, 5: { type: 'question', text: 'Five' } },
  });
  await runtime.sync.refresh();
  await device.setTime('2026-12-02T10:00:00Z');
  await device.callServer('POST', `${sharedPath}/doors/1/open`);
  return { device, runtime, calendarId };
}

test('defers a door until its form is closed', async () => {
  const { runtime, calendarId } = await createCalendarWithOpenedDoor();
  const endEditing = runtime.actions.beginDoorEditing(calendarId, 5);
  writeQuestion(runtime, calendarId, 5, 'Half-writ');
  await runtime.sync.confirmCalendar(calendarId);
  expect(await getServerContent(runtime, calendarId, 5)).toMatchObject({ text: 'Five' });

  writeQuestion(runtime, calendarId, 5, 'Finished');
  endEditing();
  await waitUntilSynced(runtime, calendarId);

  expect(await getServerContent(runtime, calendarId, 5)).toMatchObject({ text: 'Finished' });
});

test('retains an edit of an opened door and shows what the recipient saw', async () => {
  const { runtime, calendarId } = await createCalendarWithOpenedDoor();

  writeQuestion(runtime, calendarId, 1, 'Too late');
  await waitUntilSynced(runtime, calendarId);

  expect(getLocalDoor(runtime, calendarId, 1)).toMatchObject({
    draft: { text: 'One' },
    retainedDraft: { text: 'Too late' },
  });
});

test('delivers a retained photo through another door after a restart', async () => {
  const { device, runtime, calendarId } = await createCalendarWithOpenedDoor();
  const mediaId = await addPhotoDoor(device, runtime, calendarId, 1);
  await waitUntilSynced(runtime, calendarId);
  const restarted = await device.startRuntime();

  restarted.actions.moveRetainedDraft(calendarId, 1, 9);
  await waitUntilSynced(restarted, calendarId);

  expect(await getServerContent(restarted, calendarId, 9)).toMatchObject({ mediaIds: [mediaId] });
});

test('undoes a swap with an opened door, and the swaps after it', async () => {
  const { runtime, calendarId } = await createCalendarWithOpenedDoor();

  runtime.actions.swapDoors(calendarId, 1, 5);
  runtime.actions.swapDoors(calendarId, 5, 6);
  await waitUntilSynced(runtime, calendarId);

  const calendar = getLocalCalendar(runtime, calendarId);
  expect(calendar?.revertReason).toBe('DOOR_ALREADY_OPENED');
  expect([1, 5, 6].map((index) => calendar?.doors[index - 1]?.draft)).toMatchObject([
    { text: 'One' },
    { text: 'Five' },
    null,
  ]);
});

test('undoes a locked schedule change and saves the title changed with it', async () => {
  const { runtime, calendarId } = await createCalendarWithOpenedDoor();

  runtime.actions.updateSettings(calendarId, { title: 'New title', length: 30 });
  await waitUntilSynced(runtime, calendarId);

  expect(getLocalCalendar(runtime, calendarId)).toMatchObject({
    revertReason: 'SCHEDULE_LOCKED',
    settings: { length: 24 },
    server: { title: 'New title' },
  });
});

test('removes a calendar whose queued edit is answered with 410', async () => {
  const { runtime, calendarId } = await createCalendarWithOpenedDoor();
  await runtime.api.deleteCalendar(calendarId);

  runtime.actions.updateSettings(calendarId, { title: 'Queued' });

  await waitUntil(() => expect(getLocalCalendar(runtime, calendarId)).toBeUndefined());
});

test('does not turn a sent calendar into a draft when the server answers 404', async () => {
  const { device, runtime, calendarId } = await createCalendarWithOpenedDoor();
  device.network.refuse(/calendars\//, 'CALENDAR_NOT_FOUND');

  await expect(runtime.sync.confirmCalendar(calendarId)).rejects.toMatchObject({
    code: 'CALENDAR_NOT_FOUND',
  });

  expect(getLocalCalendar(runtime, calendarId)?.server?.status).toBe('sent');
});
