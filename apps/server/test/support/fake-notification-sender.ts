import type { CreatorNotification, NotificationSender } from '../../src/features/events/notification-sender';

export class FakeNotificationSender implements NotificationSender {
  readonly notifications: CreatorNotification[] = [];

  sendNotification(notification: CreatorNotification) {
    this.notifications.push(notification);
    return Promise.resolve();
  }
}
