import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import {
  chooseMenuItem,
  enterText,
  getStoredSettings,
  pressControl,
  renderDraftEditor,
} from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

const COUPON = { type: 'coupon', title: 'Breakfast in bed' } as const;

function findDoor(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

test('labels filled, unfinished and empty doors with their dates', async () => {
  await renderDraftEditor({ doors: { 1: COUPON, 2: { type: 'song', artist: 'Nina Simone' } } });

  expect(await findDoor('Door 1, Tuesday 1 December, coupon')).toBeOnTheScreen();
  expect(await findDoor('Door 2, Wednesday 2 December, unfinished song')).toBeOnTheScreen();
  expect(await findDoor('Door 3, Thursday 3 December, empty')).toBeOnTheScreen();
});

test('a template prompt counts as empty', async () => {
  await renderDraftEditor({ template: 'partner' });

  expect(await findDoor('Door 2, Wednesday 2 December, empty, suggested: photo')).toBeOnTheScreen();
});

test('Send is disabled, with the reason, until a door is filled', async () => {
  await renderDraftEditor();

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Fill at least one door to send.')).toBeOnTheScreen();
});

test('Preview and Send are disabled, with the reason, while offline', async () => {
  const { device } = await renderDraftEditor({ doors: { 1: COUPON } });

  act(() => device.network.online.setValue(false));

  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Preview and Send need a connection.')).toBeOnTheScreen();
});

test('a long press and a tap move a door', async () => {
  await renderDraftEditor({ doors: { 1: COUPON } });

  fireEvent(await findDoor(/^Door 1,/), 'longPress');
  await pressControl('button', /^Door 5,/);

  expect(await findDoor('Door 5, Saturday 5 December, coupon')).toBeOnTheScreen();
  expect(await findDoor('Door 1, Tuesday 1 December, empty')).toBeOnTheScreen();
});

test('an opened door cannot be moved', async () => {
  const device = await createTestDevice();
  const { calendarId, sharedPath } = await createSentCalendar(await device.startRuntime());
  await device.setTime('2026-12-01T09:00:00Z');
  await device.callServer('POST', `${sharedPath}/doors/1/open`);
  await renderApp(device, await device.loadRuntime(), `/calendars/${calendarId}`);

  await chooseMenuItem('Move doors');

  expect(await findDoor('Door 1, Tuesday 1 December, question, opened')).toBeDisabled();
});

test('a sent calendar marks the doors that are waiting to sync', async () => {
  const device = await createTestDevice();
  const { calendarId } = await createSentCalendar(await device.startRuntime());
  device.network.online.setValue(false);
  await renderApp(device, await device.loadRuntime(), `/calendars/${calendarId}`);

  await chooseMenuItem('Move doors');
  await pressControl('button', /^Door 1,/);
  await pressControl('button', /^Door 2,/);

  expect(await findDoor('Door 2, Wednesday 2 December, question, waiting to sync')).toBeOnTheScreen();
});

test('makes a copy for someone else', async () => {
  await renderDraftEditor({ doors: { 1: COUPON } });

  await chooseMenuItem('Make a copy');
  await enterText('Who is it for?', 'Alex');
  await pressControl('button', 'Create the copy');

  expect(await screen.findByText(/^For Alex ·/)).toBeOnTheScreen();
  expect(await findDoor('Door 1, Tuesday 1 December, coupon')).toBeOnTheScreen();
});

test('deletes a draft from the phone and the server after a confirmation', async () => {
  const { runtime } = await renderDraftEditor();
  await screen.findByText('For Sam · Saved');

  await chooseMenuItem('Delete draft');
  await pressControl('button', 'Delete');

  expect(await screen.findByRole('button', { name: 'Create a calendar' })).toBeOnTheScreen();
  await waitFor(async () => expect((await runtime.api.listCalendars()).calendars).toEqual([]));
});

test('cancelling the confirmation preserves the draft', async () => {
  const { runtime } = await renderDraftEditor();

  await chooseMenuItem('Delete draft');
  await pressControl('button', 'Cancel');

  expect(getStoredSettings(runtime)).toHaveLength(1);
});
