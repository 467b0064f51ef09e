import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { pressControl } from '../support/screen-actions';
import { createDraft, createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

test('acceptance 1: a fresh install shows an empty Home with one create button', async () => {
  const device = await createTestDevice();

  await renderApp(device, await device.loadRuntime());

  expect(await screen.findByRole('heading', { name: /A little surprise/ })).toBeOnTheScreen();
  const buttonLabels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(buttonLabels).toEqual(['Settings', 'Create a calendar', 'I have a recovery code']);
});

test('a draft card shows its progress and opens the editor', async () => {
  const device = await createTestDevice({ now: '2026-11-30T10:00:00Z' });
  const runtime = await device.loadRuntime();
  createDraft(runtime, { doors: { 3: { type: 'question', text: 'Tea?' } } });
  await renderApp(device, runtime);

  await pressControl('button', 'Our December, for Sam, Draft, 1 of 24 filled, 24 days left');

  expect(await screen.findByText('1 of 24 doors filled')).toBeOnTheScreen();
});

test('a sent card opens Activity', async () => {
  const device = await createTestDevice();
  const runtime = await device.startRuntime();
  await createSentCalendar(runtime);
  await renderApp(device, runtime);

  await pressControl('button', 'Our December, for Sam, Sent, 0 of 24 opened, 34 days left');

  expect(await screen.findByRole('button', { name: 'Edit doors' })).toBeOnTheScreen();
});

test('a card shows the unread count and the latest event', async () => {
  const device = await createTestDevice();
  const { sharedPath } = await createSentCalendar(await device.startRuntime());
  await renderApp(device, await device.loadRuntime());
  await device.setTime('2026-12-01T09:00:00Z');
  await device.callServer('POST', `${sharedPath}/doors/1/open`);

  await renderApp(device, await device.loadRuntime());

  expect(
    await screen.findByRole('button', { name: /opened door 1 today, 23 days left, 1 new$/ }),
  ).toBeOnTheScreen();
});

test('a finished card shows its deletion date', async () => {
  const device = await createTestDevice();
  await createSentCalendar(await device.startRuntime());
  await device.setTime('2026-12-26T09:00:00Z');

  await renderApp(device, await device.loadRuntime());

  expect(
    await screen.findByRole('button', { name: /Finished, 0 of 24 opened, Here until 23 Jan$/ }),
  ).toBeOnTheScreen();
});

test('an unknown calendar id leads back to Home', async () => {
  const device = await createTestDevice();
  await renderApp(device, await device.loadRuntime(), '/calendars/unknown');

  await pressControl('button', 'Go to your calendars');

  expect(await screen.findByRole('button', { name: 'Create a calendar' })).toBeOnTheScreen();
});
