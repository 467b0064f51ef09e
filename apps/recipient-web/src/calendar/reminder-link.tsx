import { BellRing } from 'lucide-preact';
import type { VNode } from 'preact';
import { getApiPath } from '../api/calendar-api';
import { LinkButton } from '../components/button';

/** Downloads an .ics file with an alarm for each remaining door. */
export function ReminderLink(): VNode {
  return (
    <LinkButton href={getApiPath('/reminders.ics')} variant="text">
      <BellRing size={18} />
      Remind me each day
    </LinkButton>
  );
}
