import type { BackgroundTask } from '../../src/services/background-task';
import type {
  NotificationMessage,
  NotificationPermission,
  Notifications,
  Reminder,
} from '../../src/services/notifications';

export class TestNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  readonly messages: NotificationMessage[] = [];
  reminders: Reminder[] = [];
  private readonly tapListeners = new Set<(calendarId: string | null) => void>();

  tapMessage({ calendarId }: Pick<NotificationMessage, 'calendarId'>): void {
    this.tapListeners.forEach((listener) => listener(calendarId));
  }

  getPermission = async () => this.permission;

  async requestPermission(): Promise<NotificationPermission> {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async showMessage(message: NotificationMessage): Promise<void> {
    this.messages.push(message);
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = reminders;
  }

  subscribeToTaps(listener: (calendarId: string | null) => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }
}

export class TestBackgroundTask implements BackgroundTask {
  isEnabled = false;
  runHandler: () => Promise<void> = () => Promise.reject(new Error('defineHandler has not been called'));

  defineHandler(handler: () => Promise<void>): void {
    this.runHandler = handler;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }
}
