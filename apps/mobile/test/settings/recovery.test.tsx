import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { formatRecoveryCode } from '../../src/features/settings/recovery-code';
import { createDoorDraft } from '../../src/store/door-draft';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createDraft, createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { host } from '../support/test-host';

/** Sends a calendar with a photo behind door 2, and copies the recovery code from Settings. */
async function createFirstInstall() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const { calendarId, sharedPath } = await createSentCalendar(runtime);
  await runtime.actions.fillWithPhotos(calendarId, [await device.createPhoto({ width: 640, height: 480 })]);
  await runtime.sync.confirmCalendar(calendarId);
  await renderApp(device, runtime, '/settings/recovery');
  await pressButton('Show my code');
  await pressButton('Copy');
  await screen.findByRole('button', { name: 'Copied' });
  device.kill();
  return { device, calendarId, sharedPath, code: device.services.sharing.copyText.mock.lastCall?.[0] ?? '' };
}

async function createSecondInstall() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();

  async function enterCode(code: string) {
    await renderApp(device, runtime, '/settings/enter-code');
    fireEvent.changeText(await screen.findByLabelText('Recovery code'), code);
    await pressButton('Bring back my calendars');
  }

  return { device, runtime, enterCode };
}

test('a second install shows the same calendars and purchases', async () => {
  const { code } = await createFirstInstall();
  const { enterCode } = await createSecondInstall();

  await enterCode(code.toLowerCase().replaceAll('-', ' '));

  expect(await screen.findByRole('button', { name: /^Our December/ })).toBeOnTheScreen();
  await pressButton('Settings');
  expect(await screen.findByText('1 purchase')).toBeOnTheScreen();
});

test('the welcome screen leads to the code entry', async () => {
  const { device, runtime } = await createSecondInstall();
  await renderApp(device, runtime);

  await pressButton('I have a recovery code');

  expect(await screen.findByLabelText('Recovery code')).toBeOnTheScreen();
});

test('a second attempt completes a recovery whose pull failed', async () => {
  const { code } = await createFirstInstall();
  const { device, enterCode } = await createSecondInstall();
  const removeFailure = device.network.refuse(/GET \/api\/calendars$/, 'SERVER_BUSY');
  await enterCode(code);
  await screen.findByText(/We’re having trouble on our side/);
  removeFailure();

  await pressButton('Bring back my calendars');

  expect(await screen.findByRole('button', { name: /^Our December/ })).toBeOnTheScreen();
});

test('a second install downloads the media', async () => {
  const { code, calendarId } = await createFirstInstall();
  const { device, runtime, enterCode } = await createSecondInstall();
  const getFileName = () =>
    Object.values(runtime.store.getState().calendars[calendarId]?.media ?? {})[0]?.fileName;

  await enterCode(code);

  await waitFor(() => expect(getFileName()).toBeTruthy());
  const photo = readFileSync(new URL(device.services.mediaFiles.getUri(getFileName() ?? '')).pathname);
  expect(await host.sharp(photo).metadata()).toMatchObject({ width: 640, height: 480 });
});

test("a second install's edit reaches the recipient", async () => {
  const { code, calendarId, sharedPath } = await createFirstInstall();
  const { device, runtime, enterCode } = await createSecondInstall();
  await enterCode(code);
  await screen.findByRole('button', { name: /^Our December/ });

  await act(async () => {
    runtime.actions.editDoor(calendarId, 1, createDoorDraft({ type: 'question', text: 'Sea or mountains?' }));
    await runtime.sync.confirmCalendar(calendarId);
  });

  await device.setTime('2026-12-01T08:00:00Z');
  const { body } = await device.callServer('POST', `${sharedPath}/doors/1/open`);
  expect(body.content.text).toBe('Sea or mountains?');
});

test("retains the second install's own draft", async () => {
  const { code } = await createFirstInstall();
  const { runtime, enterCode } = await createSecondInstall();
  await runtime.sync.confirmCalendar(createDraft(runtime, { title: 'For Mum' }));

  await enterCode(code);

  await screen.findByRole('button', { name: /^Our December/ });
  const { calendars } = await runtime.api.listCalendars();
  expect(calendars.map(({ title }) => title).sort()).toEqual(['For Mum', 'Our December']);
});

test('does not alert for events from before the recovery', async () => {
  const firstInstall = await createFirstInstall();
  const { device, enterCode } = await createSecondInstall();
  device.services.notifications.permission = 'granted';
  await device.setTime('2026-12-01T08:00:00Z');
  await device.callServer('POST', `${firstInstall.sharedPath}/doors/1/open`);

  await enterCode(firstInstall.code);

  await screen.findByRole('button', { name: /opened door 1 today/ });
  expect(device.services.notifications.messages).toEqual([]);
});

test.each([
  ['too short', 'ABCD', /has 28 letters and numbers/],
  ['mistyped', '1'.repeat(28), /isn’t quite right/],
  ['unknown to the server', formatRecoveryCode('f'.repeat(32)), /don’t know that recovery code/],
])('explains a code that is %s', async (_problem, code, expectedText) => {
  const { enterCode } = await createSecondInstall();

  await enterCode(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});
