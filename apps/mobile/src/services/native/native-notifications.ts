import * as ExpoNotifications from 'expo-notifications';
import type { NotificationMessage, NotificationPermission, Notifications } from '../notifications';

// Android lists channels by name in the system settings, where each can be muted separately.
const CHANNEL_NAMES = { activity: 'Doors and reactions', reminders: 'Reminders' };

ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Idempotent, and a no-op on iOS. Android shows its permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

function convertPermission(status: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function createContent(message: NotificationMessage): ExpoNotifications.NotificationContentInput {
  return { title: message.title, body: message.body, sound: true, data: { calendarId: message.calendarId } };
}

export const nativeNotifications: Notifications = {
  async getPermission() {
    return convertPermission(await ExpoNotifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createChannels();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async showMessage(message) {
    await createChannels();
    await ExpoNotifications.scheduleNotificationAsync({
      content: createContent(message),
      trigger: { channelId: 'activity' },
    });
  },

  async replaceReminders(reminders) {
    await createChannels();
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    for (const reminder of reminders) {
      await ExpoNotifications.scheduleNotificationAsync({
        content: createContent(reminder),
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(reminder.localDateTime),
          channelId: 'reminders',
        },
      });
    }
  },

  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse): void {
      // Clearing it stops the next subscriber from handling the same tap.
      ExpoNotifications.clearLastNotificationResponse();
      const calendarId = response.notification.request.content.data?.calendarId;
      listener(typeof calendarId === 'string' ? calendarId : null);
    }

    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
