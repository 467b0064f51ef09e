import type { DoorContent } from '@advent/domain/schemas/door';
import { resolveLocalDateTime } from '@advent/domain/unlock-instants';
import type { DoorRow } from '../../database/tables';

export type DoorContentColumns = Pick<DoorRow, 'content' | 'doorStyle' | 'mediaId' | 'eventAt'>;

/** The content was validated on write. */
export function parseDoorContent(door: Pick<DoorRow, 'content'>): DoorContent | null {
  return door.content === null ? null : (JSON.parse(door.content) as DoorContent);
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
