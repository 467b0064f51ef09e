import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import {
  getLocalDoor,
  getServerContent,
  waitForDoorState,
  waitUntil,
  waitUntilSynced,
  writeQuestion,
} from './sync-helpers';

/** Edits door 1 of a sent calendar, and kills the app while the form is open. */
async function killDuringEdit() {
  const device = await createTestDevice();
  const runtime = await device.startRuntime();
  const { calendarId, sharedPath } = await createSentCalendar(runtime);
  runtime.actions.beginDoorEditing(calendarId, 1);
  writeQuestion(runtime, calendarId, 1, 'Half-writ');
  await waitUntil(() => expect([...device.storedItems.values()].join()).toContain('Half-writ'));
  device.kill();
  return { device, calendarId, sharedPath };
}

test('does not push the edit at the next launch', async () => {
  const { device, calendarId } = await killDuringEdit();

  const runtime = await device.startRuntime();
  await runtime.sync.confirmCalendar(calendarId);

  expect(await getServerContent(runtime, calendarId, 1)).toMatchObject({ text: 'Tea or coffee?' });
});

test('preserves the edit as unfinished through a pull', async () => {
  const { device, calendarId } = await killDuringEdit();

  const runtime = await device.startRuntime();
  await runtime.sync.refresh();

  expect(getLocalDoor(runtime, calendarId, 1)?.draft).toMatchObject({ text: 'Half-writ' });
  await waitForDoorState(runtime, calendarId, 1, { status: 'unfinished' });
});

test('does not push the edit with a swap of its door', async () => {
  const { device, calendarId } = await killDuringEdit();
  const runtime = await device.startRuntime();

  runtime.actions.swapDoors(calendarId, 1, 2);
  await runtime.sync.confirmCalendar(calendarId);

  expect(await getServerContent(runtime, calendarId, 2)).toMatchObject({ text: 'Tea or coffee?' });
});

test('pushes the edit once its form has been opened and left', async () => {
  const { device, calendarId } = await killDuringEdit();
  const runtime = await device.startRuntime();

  const endDoorEditing = runtime.actions.beginDoorEditing(calendarId, 1);
  endDoorEditing();
  await waitUntilSynced(runtime, calendarId);

  expect(await getServerContent(runtime, calendarId, 1)).toMatchObject({ text: 'Half-writ' });
});

test('retains the edit for another door when the recipient opens its door first', async () => {
  const { device, calendarId, sharedPath } = await killDuringEdit();
  await device.setTime('2026-12-01T10:00:00Z');
  await device.callServer('POST', `${sharedPath}/doors/1/open`);

  const runtime = await device.startRuntime();
  await waitUntilSynced(runtime, calendarId);

  expect(getLocalDoor(runtime, calendarId, 1)).toMatchObject({
    draft: { text: 'Tea or coffee?' },
    retainedDraft: { text: 'Half-writ' },
  });
});
