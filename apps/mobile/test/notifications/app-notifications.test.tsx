import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDoorDraft } from '../../src/store/door-draft';
import { createRunningCalendar } from '../activity/activity-setup';
import { createCheckout, PAY_LABEL } from '../checkout/checkout-setup';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';

test('requests permission only after the first send', async () => {
  const { device, openSendScreen } = await createCheckout();
  const { notifications } = device.services;
  await openSendScreen();
  await screen.findByRole('button', { name: PAY_LABEL });
  expect(notifications.promptCount).toBe(0);

  await pressButton(PAY_LABEL);

  await waitFor(() => expect(notifications.promptCount).toBe(1));
});

test('enables the background task once permission is granted', async () => {
  const { device, runtime } = await createRunningCalendar();

  await renderApp(device, runtime);

  await waitFor(() => expect(device.services.backgroundTask.isEnabled).toBe(true));
});

test("a tap opens the calendar's Activity", async () => {
  const { device, runtime, calendarId } = await createRunningCalendar();
  await renderApp(device, runtime, '/settings');
  await screen.findByRole('heading', { name: 'Settings' });

  act(() => device.services.notifications.tapMessage({ calendarId }));

  expect(await screen.findByText('All quiet so far')).toBeOnTheScreen();
});

test("the tap that launches the app opens the calendar's Activity", async () => {
  const { device, runtime, calendarId } = await createRunningCalendar();
  jest.spyOn(device.services.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(calendarId);
    return () => {};
  });

  await renderApp(device, runtime);

  expect(await screen.findByText('All quiet so far')).toBeOnTheScreen();
});

test('cancels the reminder of a door that gets filled', async () => {
  const { device, runtime, calendarId } = await createRunningCalendar();
  const getTitles = () => device.services.notifications.reminders.map(({ title }) => title);
  await renderApp(device, runtime);
  await waitFor(() => expect(getTitles()).toContain('Door 9 is still empty'));

  act(() =>
    runtime.actions.editDoor(calendarId, 9, createDoorDraft({ type: 'clue', text: 'Under the stairs' })),
  );

  await waitFor(() => expect(getTitles()).not.toContain('Door 9 is still empty'));
});

test('turning notifications off cancels the reminders and the background task', async () => {
  const { device, runtime } = await createRunningCalendar();
  const { backgroundTask, notifications } = device.services;
  await renderApp(device, runtime, '/settings');
  await waitFor(() => expect(notifications.reminders).not.toEqual([]));

  fireEvent(screen.getByLabelText('Allow notifications'), 'valueChange', false);

  await waitFor(() => expect(notifications.reminders).toEqual([]));
  expect(backgroundTask.isEnabled).toBe(false);
});
