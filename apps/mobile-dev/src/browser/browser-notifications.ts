import type { BackgroundTask } from '@advent/mobile/src/services/background-task';
import type { NotificationPermission, Notifications } from '@advent/mobile/src/services/notifications';

const tapListeners = new Set<(calendarId: string | null) => void>();

function convertPermission(permission: typeof Notification.permission): NotificationPermission {
  return permission === 'default' ? 'undetermined' : permission;
}

export const browserNotifications: Notifications = {
  getPermission: () => Promise.resolve(convertPermission(Notification.permission)),

  requestPermission: async () => convertPermission(await Notification.requestPermission()),

  showMessage({ title, body, calendarId }) {
    new Notification(title, { body }).onclick = () =>
      tapListeners.forEach((listener) => listener(calendarId));
    return Promise.resolve();
  },

  // A page cannot schedule a notification.
  replaceReminders: () => Promise.resolve(),

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** A closed page runs no code, so the preview polls only in the foreground. */
export const browserBackgroundTask: BackgroundTask = {
  defineHandler: () => undefined,
  setEnabled: () => Promise.resolve(),
};
