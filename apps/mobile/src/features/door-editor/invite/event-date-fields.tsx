import { formatPlainDate } from '@advent/domain/plain-date';
import { computeDoorDate } from '@advent/domain/schedule';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/banner';
import { FieldGroup } from '../../../components/field-group';
import { List, ListRow } from '../../../components/list';
import { useServices } from '../../../services/use-services';
import { useCalendar } from '../../../store/hooks';
import { getZoneCity } from '../../schedule/zone-search';
import type { FormProps } from '../door-props';
import { getDeletionDate } from './event-date';

export function EventDateFields({ door, draft, onChange }: FormProps<'invite'>): ReactElement {
  const { DateTimePicker } = useServices();
  const calendar = useCalendar(door.calendarId);
  const [eventDate = '', eventTime = ''] = draft.eventDateTime.split('T');
  const doorDate = computeDoorDate(door.settings, door.doorIndex);
  const deletionDate = calendar && getDeletionDate(calendar);
  const isBeforeUnlock = draft.eventDateTime < `${doorDate}T${door.settings.unlockTime}`;

  // The calendar's zone can have changed since the invite was created.
  function setEventDateTime(date: string, time: string): void {
    onChange({ eventDateTime: `${date}T${time}`, eventTimeZone: door.settings.timeZone });
  }

  return (
    <FieldGroup label="When">
      <List>
        <ListRow
          label="Date"
          trailing={
            <DateTimePicker
              mode="date"
              accessibilityLabel="Invite date"
              value={eventDate}
              onChange={(date) => setEventDateTime(date, eventTime)}
            />
          }
        />
        <ListRow
          label="Time"
          detail={`${getZoneCity(draft.eventTimeZone)} time`}
          trailing={
            <DateTimePicker
              mode="time"
              accessibilityLabel="Invite time"
              value={eventTime}
              onChange={(time) => setEventDateTime(eventDate, time)}
            />
          }
        />
      </List>
      {isBeforeUnlock && (
        <Banner
          icon={CalendarClock}
          title="That’s before this door opens."
          message={`${door.settings.recipientName} won’t see the invite until ${formatPlainDate(doorDate, 'dddd D MMMM')}.`}
        />
      )}
      {deletionDate && eventDate >= deletionDate ? (
        <Banner
          icon={CalendarClock}
          title="The calendar will be gone by then."
          message={`It’s deleted on ${formatPlainDate(deletionDate, 'dddd D MMMM')} unless you keep it. ${door.settings.recipientName} can still add the invite to their own calendar before that.`}
        />
      ) : null}
    </FieldGroup>
  );
}
