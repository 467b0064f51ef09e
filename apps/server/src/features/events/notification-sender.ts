import type { ActivityEntry } from '@advent/domain/schemas/activity';

export interface CreatorNotification extends Omit<ActivityEntry, 'createdAt'> {
  calendarId: string;
  createdAt: number;
}

/** Called after a recipient's action is committed. */
export interface NotificationSender {
  sendNotification(notification: CreatorNotification): Promise<void>;
}
