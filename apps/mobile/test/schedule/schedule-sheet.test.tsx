import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { enterText, getStoredSettings, pressControl, renderDraftEditor } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

async function openSchedule(...options: Parameters<typeof renderDraftEditor>) {
  const editor = await renderDraftEditor(...options);
  await pressControl('button', 'Schedule');
  return editor;
}

test('acceptance 3: "start today" on 20 December ends on 31 December and unlocks doors 1 to 13 together', async () => {
  const { runtime, calendarId } = await openSchedule({}, { now: '2026-12-20T10:00:00Z' });

  await pressControl('radio', 'New Year’s Eve');
  expect(screen.getByText(/Doors 1–13 unlock together today, then one a day\./)).toBeOnTheScreen();
  await pressControl('button', 'Start today');

  expect(await screen.findByRole('button', { name: /^Door 1, Sunday 20 December/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Door 24, Thursday 31 December/ })).toBeOnTheScreen();
  await act(() => runtime.sync.confirmCalendar(calendarId));
  const { doors } = await runtime.api.getCalendar(calendarId);
  expect(doors.slice(0, 14).map((door) => door.unlockAt)).toEqual([
    ...Array<string>(13).fill('2026-12-20T00:00:00.000Z'),
    '2026-12-21T00:00:00.000Z',
  ]);
});

test('previews the first and last door of a custom end date', async () => {
  await openSchedule();

  await enterText('End date', '2027-02-14');

  expect(screen.getByLabelText('First door, Friday 22 January')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last door, Sunday 14 February')).toBeOnTheScreen();
});

test('switching to a start date does not move the doors', async () => {
  await openSchedule();

  await pressControl('radio', 'Start on');

  expect(screen.getByLabelText('Start date')).toHaveDisplayValue('2026-12-01');
});

test('closing the sheet discards its changes', async () => {
  const { runtime } = await openSchedule();

  await pressControl('radio', 'New Year’s Eve');
  await pressControl('button', 'Close');

  expect(getStoredSettings(runtime)).toMatchObject([{ anchorDate: '2026-12-24' }]);
});

test('a default scene follows the dates', async () => {
  const { runtime } = await openSchedule();

  await enterText('End date', '2027-06-20');
  await pressControl('button', 'Save');

  expect(getStoredSettings(runtime)).toMatchObject([{ scene: 'summer' }]);
});

test('a chosen scene does not follow the dates', async () => {
  const { runtime } = await openSchedule({ scene: 'celebration' });

  await enterText('End date', '2027-06-20');
  await pressControl('button', 'Save');

  expect(getStoredSettings(runtime)).toMatchObject([{ scene: 'celebration' }]);
});

test('a draft whose end date has passed offers to start today', async () => {
  const { runtime } = await renderDraftEditor({}, { now: '2027-01-05T10:00:00Z' });

  await pressControl('button', 'Choose dates');
  await pressControl('button', 'Start today');

  expect(getStoredSettings(runtime)).toMatchObject([{ mode: 'start', anchorDate: '2027-01-05' }]);
});

test('the zone search shows the unlock time in both zones', async () => {
  await openSchedule();

  await pressControl('button', 'Time zone, London');
  await enterText('City or country', 'osaka');

  expect(await screen.findByRole('button', { name: 'Osaka, Japan' })).toHaveTextContent(
    /00:00 there is 15:00 the day before for you/,
  );
});

test('picking a zone preserves the unsaved unlock time', async () => {
  const { runtime } = await openSchedule();

  await enterText('Doors unlock at', '07:30');
  await pressControl('button', 'Time zone, London');
  await pressControl('button', 'Tokyo, Japan');
  await pressControl('button', 'Save');

  expect(getStoredSettings(runtime)).toMatchObject([{ unlockTime: '07:30', timeZone: 'Asia/Tokyo' }]);
});

test('the schedule is read-only after the first unlock', async () => {
  const device = await createTestDevice();
  const { calendarId } = await createSentCalendar(await device.startRuntime());
  await device.setTime('2026-12-01T00:01:00Z');

  await renderApp(device, await device.loadRuntime(), `/calendars/${calendarId}/schedule`);

  expect(await screen.findByText(/the dates can’t change any more/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
