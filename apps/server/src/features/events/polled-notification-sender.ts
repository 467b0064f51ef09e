import type { Database } from '../../database/tables';
import { insertEvent } from './event-queries';
import type { NotificationSender } from './notification-sender';

/** Stores each notification as an event that the creator's app polls. */
export function createPolledNotificationSender(database: Database): NotificationSender {
  return { sendNotification: (notification) => insertEvent(database, notification) };
}
