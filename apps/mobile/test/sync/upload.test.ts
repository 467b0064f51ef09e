import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import {
  addPhotoDoor,
  getServerContent,
  waitForDoorState,
  waitUntilSynced,
  writeQuestion,
} from './sync-helpers';

const UPLOAD_PATTERN = /PUT .*\/media\//;

async function startWithDraft() {
  const device = await createTestDevice();
  const runtime = await device.startRuntime();
  const listUploadedIds = () =>
    device.network.requests
      .filter((request) => UPLOAD_PATTERN.test(request))
      .map((request) => request.split(/\/media\/|\?/)[1]);
  return { device, runtime, calendarId: createDraft(runtime), listUploadedIds };
}

test('uploads in unlock order across calendars', async () => {
  const { device, runtime, calendarId, listUploadedIds } = await startWithDraft();
  const laterCalendarId = createDraft(runtime, { anchorDate: '2026-12-31' });
  await waitUntilSynced(runtime, laterCalendarId);
  device.network.online.setValue(false);
  const december20 = await addPhotoDoor(device, runtime, calendarId, 20);
  const december8 = await addPhotoDoor(device, runtime, laterCalendarId, 1);
  const december2 = await addPhotoDoor(device, runtime, calendarId, 2);

  device.network.online.setValue(true);
  await waitUntilSynced(runtime, calendarId);

  expect(listUploadedIds()).toEqual([december2, december8, december20]);
});

test('reports progress, and pushes text while an upload is running', async () => {
  const { device, runtime, calendarId } = await startWithDraft();
  const upload = device.network.hold(UPLOAD_PATTERN);
  await addPhotoDoor(device, runtime, calendarId, 1);
  await upload.reached;

  writeQuestion(runtime, calendarId, 2, 'Meanwhile');

  await waitForDoorState(runtime, calendarId, 2, { status: 'synced' });
  await waitForDoorState(runtime, calendarId, 1, { status: 'uploading', progress: 0.5 });
});

test.each(['request', 'response'] as const)(
  'delivers a photo after a kill during the upload’s %s',
  async (stage) => {
    const { device, runtime, calendarId } = await startWithDraft();
    const upload = device.network.hold(UPLOAD_PATTERN, stage);
    const mediaId = await addPhotoDoor(device, runtime, calendarId, 1);
    await upload.reached;

    const restarted = await device.startRuntime();
    await waitUntilSynced(restarted, calendarId);

    const server = await restarted.api.getCalendar(calendarId);
    expect(server.doors[0]?.content).toMatchObject({ mediaIds: [mediaId] });
    expect(server.media).toMatchObject([{ id: mediaId, width: 800, height: 600 }]);
  },
);

test('delivers the second photo when a photo is replaced during its upload', async () => {
  const { device, runtime, calendarId } = await startWithDraft();
  const upload = device.network.hold(UPLOAD_PATTERN);
  await addPhotoDoor(device, runtime, calendarId, 1);
  await upload.reached;

  const secondMediaId = await addPhotoDoor(device, runtime, calendarId, 1);
  upload.release();
  await waitUntilSynced(runtime, calendarId);

  expect(await getServerContent(runtime, calendarId, 1)).toMatchObject({ mediaIds: [secondMediaId] });
});

describe('after failed uploads', () => {
  async function startWithFailedUpload() {
    const draft = await startWithDraft();
    const restoreNetwork = draft.device.network.fail(UPLOAD_PATTERN);
    await addPhotoDoor(draft.device, draft.runtime, draft.calendarId, 1);
    await waitForDoorState(draft.runtime, draft.calendarId, 1, { status: 'needs-upload' });
    return { ...draft, restoreNetwork };
  }

  test('shows "needs upload" after 3 retries', async () => {
    const { listUploadedIds } = await startWithFailedUpload();

    expect(listUploadedIds()).toHaveLength(4);
  });

  test('uploads on a retry', async () => {
    const { runtime, calendarId, restoreNetwork } = await startWithFailedUpload();
    restoreNetwork();

    runtime.sync.retry();

    await waitForDoorState(runtime, calendarId, 1, { status: 'synced' });
  });

  test('uploads on reconnect', async () => {
    const { device, runtime, calendarId, restoreNetwork } = await startWithFailedUpload();
    restoreNetwork();

    device.network.online.setValue(false);
    device.network.online.setValue(true);

    await waitForDoorState(runtime, calendarId, 1, { status: 'synced' });
  });

  test('does not confirm the calendar', async () => {
    const { runtime, calendarId } = await startWithFailedUpload();

    await expect(runtime.sync.confirmCalendar(calendarId)).rejects.toMatchObject({ code: 'UNREACHABLE' });
  });
});

test('does not repeat an upload that the server refuses', async () => {
  const { runtime, calendarId, listUploadedIds } = await startWithDraft();
  const mediaId = await runtime.actions.addMedia(calendarId, {
    kind: 'audio',
    uri: `file://${__filename}`,
    durationSec: 1,
  });

  runtime.actions.editDoor(calendarId, 1, { type: 'voice', title: '', mediaIds: [mediaId] });
  await waitForDoorState(runtime, calendarId, 1, { status: 'needs-upload' });

  expect(listUploadedIds()).toHaveLength(1);
});

test('aborts a stalled upload and repeats it', async () => {
  const device = await createTestDevice();
  const runtime = await device.startRuntime({ debounceMs: 10, retryDelayMs: 10, stallTimeoutMs: 1500 });
  const calendarId = createDraft(runtime);
  device.network.hold(UPLOAD_PATTERN);

  await addPhotoDoor(device, runtime, calendarId, 1);

  await waitForDoorState(runtime, calendarId, 1, { status: 'synced' });
});

test('uploads again when the server has deleted the media', async () => {
  const { device, runtime, calendarId, listUploadedIds } = await startWithDraft();
  const restoreServer = device.network.refuse(/PUT .*doors\/1$/, 'MEDIA_UNKNOWN');
  const firstUpload = device.network.hold(UPLOAD_PATTERN);
  const secondUpload = device.network.hold(UPLOAD_PATTERN);
  const mediaId = await addPhotoDoor(device, runtime, calendarId, 1);
  await firstUpload.reached;
  firstUpload.release();

  await secondUpload.reached;
  restoreServer();
  secondUpload.release();
  await waitUntilSynced(runtime, calendarId);

  expect(listUploadedIds()).toEqual([mediaId, mediaId]);
});

test('stops uploading when the server rejects the media a second time', async () => {
  const { device, runtime, calendarId, listUploadedIds } = await startWithDraft();
  device.network.refuse(/PUT .*doors\/1$/, 'MEDIA_UNKNOWN');

  await addPhotoDoor(device, runtime, calendarId, 1);
  await waitForDoorState(runtime, calendarId, 1, { status: 'failed' });

  expect(listUploadedIds()).toHaveLength(2);
});

test('confirms a calendar only once the server has every photo and the cover', async () => {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime);
  const coverMediaId = await addPhotoDoor(device, runtime, calendarId, 1);
  await addPhotoDoor(device, runtime, calendarId, 24);
  runtime.actions.setCover(calendarId, coverMediaId);

  await runtime.sync.confirmCalendar(calendarId);

  const server = await runtime.api.getCalendar(calendarId);
  expect(server.doors.filter(({ content }) => content).map(({ index }) => index)).toEqual([1, 24]);
  expect(server.coverMediaId).toBe(coverMediaId);
});

test('refuses to confirm a calendar offline', async () => {
  const { device, runtime, calendarId } = await startWithDraft();
  device.network.online.setValue(false);

  await expect(runtime.sync.confirmCalendar(calendarId)).rejects.toMatchObject({ code: 'OFFLINE' });
});
