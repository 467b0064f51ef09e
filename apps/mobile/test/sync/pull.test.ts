import { getOwnerKey } from '../../src/api/owner-key';
import type { Runtime } from '../../src/runtime';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import {
  addPhotoDoor,
  getLocalCalendar,
  getLocalDoor,
  getServerContent,
  startSecondInstall,
  waitUntil,
  waitUntilSynced,
  writeQuestion,
} from './sync-helpers';

async function createSyncedDraft() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime, { doors: { 2: { type: 'question', text: 'Original' } } });
  const mediaId = await addPhotoDoor(device, runtime, calendarId, 1);
  runtime.actions.setSecret(calendarId, { question: 'Where?', answer: 'Paris' });
  await runtime.sync.confirmCalendar(calendarId);
  return { device, runtime, calendarId, mediaId };
}

test('adopts a door that was edited on another phone', async () => {
  const { runtime, calendarId } = await createSyncedDraft();
  await runtime.api.upsertDoor(calendarId, 2, { type: 'question', text: 'Remote' });

  await runtime.sync.refresh();

  expect(getLocalDoor(runtime, calendarId, 2)).toMatchObject({
    draft: { text: 'Remote' },
    retainedDraft: null,
  });
});

test('pulls again when the app resumes during a pull', async () => {
  const { device, calendarId } = await createSyncedDraft();
  const pull = device.network.hold(/GET \/api\/calendars$/, 'response');
  const runtime = await device.startRuntime();
  await pull.reached;
  await runtime.api.upsertDoor(calendarId, 2, { type: 'question', text: 'Remote' });

  device.services.foreground.setValue(true);
  pull.release();

  await waitUntil(() =>
    expect(getLocalDoor(runtime, calendarId, 2)?.draft).toMatchObject({ text: 'Remote' }),
  );
});

test('does not overwrite edits made during a pull', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  await runtime.api.upsertDoor(calendarId, 2, { type: 'question', text: 'Remote' });
  const response = device.network.hold(/GET/, 'response');
  const refresh = runtime.sync.refresh();
  await response.reached;

  writeQuestion(runtime, calendarId, 2, 'Local');
  runtime.actions.updateSettings(calendarId, { title: 'Local title' });
  response.release();
  await refresh;

  expect(getLocalDoor(runtime, calendarId, 2)?.draft).toMatchObject({ text: 'Local' });
  expect(getLocalCalendar(runtime, calendarId)?.settings.title).toBe('Local title');
});

test('retains an incomplete draft when another phone fills its door', async () => {
  const { runtime, calendarId } = await createSyncedDraft();
  runtime.actions.editDoor(calendarId, 3, { type: 'coupon', title: '', text: 'Unfinished' });
  await runtime.sync.confirmCalendar(calendarId);
  await runtime.api.upsertDoor(calendarId, 3, { type: 'question', text: 'Remote' });

  await runtime.sync.refresh();

  expect(getLocalDoor(runtime, calendarId, 3)?.retainedDraft).toMatchObject({ text: 'Unfinished' });
});

test('preserves the fields that exist only on the phone', async () => {
  const { runtime, calendarId } = await createSyncedDraft();
  const invite = {
    placeName: 'Rink ',
    placeAddress: 'The Strand',
    eventDateTime: '2026-12-12T18:00',
    eventTimeZone: 'Europe/London',
  };
  runtime.actions.editDoor(calendarId, 3, { type: 'invite', text: '', lat: undefined, ...invite });
  await runtime.sync.confirmCalendar(calendarId);

  await runtime.sync.refresh();

  expect(getLocalDoor(runtime, calendarId, 3)?.draft).toMatchObject(invite);
});

test('does not turn a calendar that was sent during a pull back into a draft', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  const response = device.network.hold(/GET/, 'response');
  const refresh = runtime.sync.refresh();
  await response.reached;

  const payment = { platform: 'ios', transactionId: `test-${calendarId}` } as const;
  runtime.actions.applyServerCalendar(await runtime.api.sendCalendar(calendarId, payment));
  response.release();
  await refresh;

  expect(getLocalCalendar(runtime, calendarId)?.server?.status).toBe('sent');
});

test('does not restore a draft whose deletion is queued', async () => {
  const { runtime, calendarId } = await createSyncedDraft();
  runtime.actions.deleteDraft(calendarId);

  await runtime.sync.refresh();

  expect(getLocalCalendar(runtime, calendarId)).toBeUndefined();
});

test('removes a calendar that another phone deleted, with its files', async () => {
  const { device, runtime, calendarId } = await createSyncedDraft();
  await runtime.api.deleteCalendar(calendarId);

  await runtime.sync.refresh();

  expect(getLocalCalendar(runtime, calendarId)).toBeUndefined();
  await waitUntil(async () => expect(await device.services.mediaFiles.listFileNames()).toEqual([]));
});

describe('after the server has dropped an idle draft', () => {
  async function createDroppedDraft() {
    const draft = await createSyncedDraft();
    await draft.device.setTime('2027-07-01T10:00:00Z');
    await draft.device.callServer('POST', '/dev/purge');
    await expect(draft.runtime.api.getCalendar(draft.calendarId)).rejects.toMatchObject({
      code: 'CALENDAR_NOT_FOUND',
    });
    return draft;
  }

  function waitUntilRestored({ api }: Runtime, calendarId: string, mediaId: string) {
    return waitUntil(async () => {
      const { secretQuestion, doors } = await api.getCalendar(calendarId);
      expect([secretQuestion, doors[0]?.content, doors[1]?.content]).toMatchObject([
        'Where?',
        { mediaIds: [mediaId] },
        { text: 'Original' },
      ]);
    });
  }

  test('uploads it again at launch', async () => {
    const { device, calendarId, mediaId } = await createDroppedDraft();

    const restarted = await device.startRuntime();

    await waitUntilRestored(restarted, calendarId, mediaId);
  });

  test('uploads its doors again when a title change recreates it empty', async () => {
    const { device, runtime, calendarId, mediaId } = await createDroppedDraft();
    runtime.actions.updateSettings(calendarId, { title: 'Edited' });

    const restarted = await device.startRuntime();

    await waitUntilRestored(restarted, calendarId, mediaId);
  });
});

describe('on a second install', () => {
  test('shows the doors and downloads their media', async () => {
    const first = await createSyncedDraft();

    const { device, runtime } = await startSecondInstall(first.device);

    expect(getLocalDoor(runtime, first.calendarId, 2)?.draft).toMatchObject({ text: 'Original' });
    await waitUntil(async () =>
      expect((await device.services.mediaFiles.listFileNames()).sort()).toEqual([
        `${first.mediaId}.jpg`,
        `thumbnail-${first.mediaId}.jpg`,
      ]),
    );
  });

  test('repeats a failed download', async () => {
    const { device, calendarId, mediaId } = await createSyncedDraft();
    const secondDevice = await createTestDevice();
    const removeFailure = secondDevice.network.intercept(/GET .*\/media\//, async () => {
      removeFailure();
      throw new TypeError('Network request failed');
    });
    const runtime = await secondDevice.startRuntime();

    await runtime.sync.recoverOwner(await getOwnerKey(device.services));

    await waitUntil(() =>
      expect(getLocalCalendar(runtime, calendarId)?.media[mediaId]?.fileName).toBe(`${mediaId}.jpg`),
    );
  });

  test('pushes edits that the first install then pulls', async () => {
    const first = await createSyncedDraft();
    const { runtime } = await startSecondInstall(first.device);

    writeQuestion(runtime, first.calendarId, 2, 'From the new phone');
    await waitUntilSynced(runtime, first.calendarId);
    await first.runtime.sync.refresh();

    expect(getLocalDoor(first.runtime, first.calendarId, 2)?.draft).toMatchObject({
      text: 'From the new phone',
    });
  });

  test('moves its own drafts to the recovered owner', async () => {
    const first = await createSyncedDraft();
    const second = await createSyncedDraft();

    await second.runtime.sync.recoverOwner(await getOwnerKey(first.device.services));

    expect(await getServerContent(first.runtime, second.calendarId, 2)).toMatchObject({ text: 'Original' });
    expect(Object.keys(second.runtime.store.getState().calendars)).toHaveLength(2);
  });
});

test('deleting all data leaves no record or file, and replaces the owner key', async () => {
  const { device, runtime } = await createSyncedDraft();
  const previousOwnerKey = await getOwnerKey(device.services);

  await runtime.sync.deleteAllData();

  expect([...device.storedItems.keys()].filter((key) => /^(calendar|door)\//.test(key))).toEqual([]);
  expect(await device.services.mediaFiles.listFileNames()).toEqual([]);
  expect(await getOwnerKey(device.services)).not.toBe(previousOwnerKey);
});
