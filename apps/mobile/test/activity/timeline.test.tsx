import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createRunningCalendar } from './activity-setup';

test('acceptance 8: redeeming a coupon twice gives one notification and one Activity entry', async () => {
  const { device, recipient, openActivity } = await createRunningCalendar();
  const { foreground, notifications } = device.services;
  await recipient.openDoor(2);
  notifications.permission = 'granted';
  await openActivity();
  await waitFor(() => expect(notifications.messages).toHaveLength(1));
  act(() => foreground.setValue(false));

  const firstResponse = await recipient.redeemCoupon(2);
  const secondResponse = await recipient.redeemCoupon(2);
  act(() => foreground.setValue(true));

  expect(firstResponse.status).toBe(200);
  expect(secondResponse.body.code).toBe('COUPON_ALREADY_REDEEMED');
  expect(await screen.findAllByText('Sam used “Breakfast in bed”')).toHaveLength(1);
  await waitFor(() =>
    expect(notifications.messages.map(({ body }) => body)).toEqual([
      'Sam opened door 2',
      'Sam used “Breakfast in bed”',
    ]),
  );
});

test('groups the entries by day, newest first', async () => {
  const { device, recipient, openActivity } = await createRunningCalendar();
  await recipient.openDoor(1);
  await device.setTime('2026-12-04T08:00:00Z');
  await recipient.setReply(1, 'Tea, always');

  await openActivity();

  await screen.findByText('Tea, always');
  const texts = screen
    .getAllByText(/^(today|yesterday|Sam .* door 1)$/)
    .map((element) => [element.props.children].flat().join(''));
  expect(texts).toEqual(['today', 'Sam answered door 1', 'yesterday', 'Sam opened door 1']);
});

test('shows the days before the latest two on request', async () => {
  const { device, recipient, openActivity } = await createRunningCalendar();
  for (const doorIndex of [3, 4, 5]) {
    await device.setTime(`2026-12-0${doorIndex}T08:00:00Z`);
    await recipient.openDoor(doorIndex);
  }
  await openActivity();

  await pressButton('Show earlier days');

  expect(screen.getByRole('heading', { name: 'Thursday 3 December' })).toBeOnTheScreen();
});

test('shows the progress and the time until the next door', async () => {
  const { recipient, openActivity } = await createRunningCalendar();
  await recipient.openDoor(1);

  await openActivity();

  expect(await screen.findByRole('progressbar', { name: '1 of 24 doors opened' })).toBeOnTheScreen();
  expect(screen.getByText('Next in 16h 19m')).toBeOnTheScreen();
});

test('loads the timeline on retry after a failure', async () => {
  const { device, openActivity } = await createRunningCalendar();
  const restoreNetwork = device.network.fail(/activity/);
  await openActivity();
  await screen.findByText('We couldn’t load the activity');

  restoreNetwork();
  await pressButton('Try again');

  expect(await screen.findByText('All quiet so far')).toBeOnTheScreen();
});

test('shows the latest event on Home', async () => {
  const { device, runtime, recipient } = await createRunningCalendar();
  await recipient.openDoor(2);

  await renderApp(device, runtime);

  expect(await screen.findByRole('button', { name: /opened door 2 today/ })).toBeOnTheScreen();
});

test('counts events as unread until Activity is opened', async () => {
  const { device, runtime, recipient } = await createRunningCalendar();
  await recipient.openDoor(1);
  await recipient.setReaction(1, '❤️');
  await renderApp(device, runtime);

  await pressButton(/^Our December.*2 new$/);
  await screen.findByText('Sam opened door 1');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Our December.* left$/ })).toBeOnTheScreen();
});
