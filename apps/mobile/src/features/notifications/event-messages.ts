import type { CreatorEvent } from '@advent/domain/schemas/activity';
import type { NotificationMessage } from '../../services/notifications';
import { describeEntry } from '../activity/entry-text';

const MAX_SEPARATE_MESSAGES = 3;

function createEventMessage(event: CreatorEvent): NotificationMessage {
  const { calendarId, recipientName, doorIndex, detail } = event;
  const sentence = `${recipientName} ${describeEntry(event)}`;
  switch (event.kind) {
    case 'open':
      return { calendarId, title: `Door ${doorIndex} opened`, body: sentence };
    case 'react':
      return { calendarId, title: `Door ${doorIndex}`, body: `${recipientName} reacted ${detail}` };
    case 'reply':
      return { calendarId, title: sentence, body: detail ?? '' };
    case 'redeem':
      return { calendarId, title: 'A coupon was used', body: sentence };
  }
}

function createSummaryMessage(events: CreatorEvent[], latestEvent: CreatorEvent): NotificationMessage {
  const { calendarId, recipientName } = latestEvent;
  const isOneCalendar = events.every((event) => event.calendarId === calendarId);
  return {
    calendarId: isOneCalendar ? calendarId : null,
    title: `${events.length} updates from ${isOneCalendar ? recipientName : 'your calendars'}`,
    body: `Latest: ${recipientName} ${describeEntry(latestEvent)}`,
  };
}

/** Returns one message per event, or one summary for a backlog. `events` is ordered oldest first. */
export function createEventMessages(events: CreatorEvent[]): NotificationMessage[] {
  const latestEvent = events.at(-1);
  if (latestEvent && events.length > MAX_SEPARATE_MESSAGES)
    return [createSummaryMessage(events, latestEvent)];
  return events.map(createEventMessage);
}
