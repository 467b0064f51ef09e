import type { DoorContentOf } from '@advent/domain/schemas/door';
import { Calendar } from 'lucide-preact';
import type { VNode } from 'preact';
import { formatDateAndTime } from '../../format/dates';
import styles from './invitation.module.css';
import { Headline, Note } from './note';

type Invite = DoorContentOf<'invite'>;

export function getMapUrl({ placeName, lat, lng }: Invite): string {
  const query = lat === undefined || lng === undefined ? placeName : `${lat},${lng}`;
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
}

function EventTime({ eventAt, timeZone }: { eventAt: string; timeZone: string }): VNode {
  const timeAtVenue = formatDateAndTime(eventAt, timeZone);
  const timeForViewer = formatDateAndTime(eventAt);
  return (
    <p class={styles.time}>
      <Calendar size={20} />
      <span>
        {timeAtVenue}
        {timeAtVenue !== timeForViewer && <small>{timeForViewer} where you are now</small>}
      </span>
    </p>
  );
}

export function Invitation({ invite, eventAt }: { invite: Invite; eventAt: string | null }): VNode {
  return (
    <div class={`paper ${styles.invitation}`}>
      <div class={styles.map} />
      <div class={styles.details}>
        <p class={`eyebrow ${styles.eyebrow}`}>You’re invited</p>
        <Headline text={invite.placeName} />
        {eventAt && <EventTime eventAt={eventAt} timeZone={invite.eventTimeZone} />}
        <Note text={invite.text} />
      </div>
    </div>
  );
}
