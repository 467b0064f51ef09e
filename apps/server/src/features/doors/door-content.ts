import type { DoorContent } from '@advent/domain/schemas/door';
import { resolveLocalDateTime } from '@advent/domain/unlock-instants';
import type { DoorRow, MediaRow } from '../../database/tables';
import type { DescribedMediaRow } from '../media/describe-media';

export type DoorContentColumns = Pick<DoorRow, 'content' | 'doorStyle' | 'mediaId' | 'eventAt'>;

/** The content was validated on write. */
export function parseDoorContent(door: Pick<DoorRow, 'content'>): DoorContent | null {
  return door.content === null ? null : (JSON.parse(door.content) as DoorContent);
}

export function parseDoorMedia(door: Pick<DoorRow, 'media'>): DescribedMediaRow | null {
  return door.media === null ? null : (JSON.parse(door.media) as DescribedMediaRow);
}

export function serializeDoorMedia({ calendarId, unreferencedSince, ...describedColumns }: MediaRow): string {
  return JSON.stringify(describedColumns);
}

export function serializeDoorContent(content: DoorContent | null): DoorContentColumns {
  if (content === null) return { content: null, doorStyle: null, mediaId: null, eventAt: null };
  return {
    content: JSON.stringify(content),
    doorStyle: content.doorStyle ? JSON.stringify(content.doorStyle) : null,
    mediaId: 'mediaIds' in content ? (content.mediaIds[0] ?? null) : null,
    eventAt:
      content.type === 'invite' ? resolveLocalDateTime(content.eventDateTime, content.eventTimeZone) : null,
  };
}
