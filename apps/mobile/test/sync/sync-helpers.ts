import { waitFor } from '@testing-library/react-native';
import { getOwnerKey } from '../../src/api/owner-key';
import type { Runtime } from '../../src/runtime';
import { createDoorDraft } from '../../src/store/door-draft';
import { getCalendarSyncState, getDoorSyncState } from '../../src/store/selectors';
import { createTestDevice, type TestDevice } from '../support/test-device';

export function writeQuestion({ actions }: Runtime, calendarId: string, doorIndex: number, text: string) {
  actions.editDoor(calendarId, doorIndex, createDoorDraft({ type: 'question', text }));
}

/** Returns the photo's media id. */
export async function addPhotoDoor(
  device: TestDevice,
  { actions }: Runtime,
  calendarId: string,
  doorIndex: number,
) {
  const mediaId = await actions.addMedia(calendarId, { kind: 'image', uri: await device.createPhoto() });
  actions.editDoor(calendarId, doorIndex, createDoorDraft({ type: 'photo', mediaIds: [mediaId] }));
  return mediaId;
}

export function getLocalCalendar({ store }: Runtime, calendarId: string) {
  return store.getState().calendars[calendarId];
}

export function getLocalDoor(runtime: Runtime, calendarId: string, doorIndex: number) {
  return getLocalCalendar(runtime, calendarId)?.doors[doorIndex - 1];
}

export async function getServerContent({ api }: Runtime, calendarId: string, doorIndex: number) {
  return (await api.getCalendar(calendarId)).doors[doorIndex - 1]?.content;
}

export function waitUntil(assertion: () => unknown) {
  return waitFor(assertion, { interval: 10 });
}

export function waitUntilSynced({ store }: Runtime, calendarId: string) {
  return waitUntil(() => expect(getCalendarSyncState(store.getState(), calendarId).status).toBe('synced'));
}

export function waitForDoorState(
  { store }: Runtime,
  calendarId: string,
  doorIndex: number,
  expected: object,
) {
  return waitUntil(() =>
    expect(getDoorSyncState(store.getState(), calendarId, doorIndex)).toMatchObject(expected),
  );
}

/** Installs the app on another phone, and enters the first phone's recovery code. */
export async function startSecondInstall(firstDevice: TestDevice) {
  const device = await createTestDevice();
  const runtime = await device.startRuntime();
  await runtime.sync.recoverOwner(await getOwnerKey(firstDevice.services));
  return { device, runtime };
}
