export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationMessage {
  title: string;
  body: string;
  /** The calendar whose Activity a tap opens; null opens Home. */
  calendarId: string | null;
}

export interface Reminder extends NotificationMessage {
  /** `YYYY-MM-DDTHH:mm` in the phone's time zone. */
  localDateTime: string;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  showMessage: (message: NotificationMessage) => Promise<void>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (calendarId: string | null) => void) => () => void;
}
