import * as ExpoNotifications from 'expo-notifications';
import { nativeNotifications } from '../../src/services/native/native-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

test("schedules a reminder at its date-time in the phone's time zone", async () => {
  const reminder = {
    title: 'Door 1 is still empty',
    body: '',
    calendarId: 'calendar-1',
    localDateTime: '2026-11-30T19:00',
  };

  await nativeNotifications.replaceReminders([reminder]);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining({ title: 'Door 1 is still empty', data: { calendarId: 'calendar-1' } }),
    trigger: { type: 'date', date: new Date(2026, 10, 30, 19), channelId: 'reminders' },
  });
});

test('reports and clears the tap that launched the app', () => {
  const response = { notification: { request: { content: { data: { calendarId: 'calendar-1' } } } } };
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue(response as never);
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['calendar-1']]);
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});
