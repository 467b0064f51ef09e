import { act, screen, waitFor } from '@testing-library/react-native';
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

const QUESTION = { type: 'question', text: 'Tea?' } as const;
const COUPON = { type: 'coupon', title: 'Breakfast in bed' } as const;

async function openDetails(...options: Parameters<typeof renderDraftEditor>) {
  const editor = await renderDraftEditor(...options);
  await chooseMenuItem('Title and look');
  return editor;
}

async function openSentDetails(now: string) {
  const device = await createTestDevice();
  const { calendarId } = await createSentCalendar(await device.startRuntime());
  await device.setTime(now);
  const runtime = await device.loadRuntime();
  await renderApp(device, runtime, `/calendars/${calendarId}/details`);
  return runtime;
}

test('saves the names and the look as they change', async () => {
  const { runtime } = await openDetails();

  await enterText('Title', 'Almost home');
  await enterText('Who is it for?', 'Mum');
  await pressControl('radio', 'Film');

  expect(getStoredSettings(runtime)).toMatchObject([
    { title: 'Almost home', recipientName: 'Mum', style: 'film' },
  ]);
});

test('an empty title shows an error and is not saved', async () => {
  const { runtime } = await openDetails();

  await enterText('Title', ' ');
  await pressControl('button', 'Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Give the calendar a title.');
  expect(getStoredSettings(runtime)).toMatchObject([{ title: 'Our December' }]);
});

test('a filled last door stays last when the calendar is lengthened', async () => {
  await openDetails({ doors: { 24: COUPON } });

  await pressControl('radio', '30 doors');
  await pressControl('button', 'Done');

  expect(
    await screen.findByRole('button', { name: 'Door 30, Thursday 24 December, coupon' }),
  ).toBeOnTheScreen();
});

test('declining to set doors aside preserves the length', async () => {
  const { runtime } = await openDetails({ length: 30, doors: { 27: QUESTION } });

  await pressControl('radio', '24 doors');
  await pressControl('button', 'Cancel');

  expect(getStoredSettings(runtime)).toMatchObject([{ length: 30 }]);
});

test('doors that were set aside return to their indexes on the server', async () => {
  const { runtime, calendarId } = await openDetails({
    length: 30,
    doors: { 24: QUESTION, 27: QUESTION, 30: COUPON },
  });
  await pressControl('radio', '24 doors');
  await pressControl('button', 'Use 24 doors');
  await act(() => runtime.sync.confirmCalendar(calendarId));

  await pressControl('radio', '30 doors');

  await act(() => runtime.sync.confirmCalendar(calendarId));
  const { doors } = await runtime.api.getCalendar(calendarId);
  const filledDoors = doors.flatMap(({ index, content }) => (content ? [`${index} ${content.type}`] : []));
  expect(filledDoors).toEqual(['24 question', '27 question', '30 coupon']);
});

test('lengthening a sent calendar into the past asks to start today', async () => {
  const runtime = await openSentDetails('2026-11-28T10:00:00Z');

  await pressControl('radio', '30 doors');
  await pressControl('button', 'Start today');

  expect(getStoredSettings(runtime)).toMatchObject([{ length: 30, lateStartDate: '2026-11-28' }]);
});

test('the length is disabled after the first unlock', async () => {
  await openSentDetails('2026-12-01T10:00:00Z');

  expect(await screen.findByRole('radio', { name: '30 doors' })).toBeDisabled();
});

test('uploads a cover photo', async () => {
  const { runtime, calendarId } = await openDetails();

  await pressControl('button', 'Choose a photo');
  await screen.findByLabelText('Your cover photo');

  await waitFor(async () => {
    expect((await runtime.api.getCalendar(calendarId)).coverMediaId).toEqual(expect.any(String));
  });
});
