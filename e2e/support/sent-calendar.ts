import { addDays } from '@advent/domain/plain-date';
import type { CalendarSettings, SecretQuestionRequest } from '@advent/domain/schemas/calendar';
import type { DoorContentInput } from '@advent/domain/schemas/door';
import { CreatorApi } from './creator-api';
import type { DevServer } from './dev-server';
import { getSampleMedia } from './sample-media';

/** Door N unlocks at 00:00 UTC on N December 2026. */
const DEFAULT_SETTINGS = {
  title: '24 little things',
  recipientName: 'Sam',
  length: 24,
  template: 'blank',
  style: 'grid',
  mode: 'start',
  anchorDate: '2026-12-01',
  unlockTime: '00:00',
  timeZone: 'Europe/London',
};

export interface CalendarOptions {
  settings?: Partial<CalendarSettings>;
  /** Door 1 first; null leaves a door empty. Media ids come from `MEDIA_IDS` and are uploaded as needed. */
  doors?: (DoorContentInput | null)[];
  secretQuestion?: SecretQuestionRequest;
  coverMediaId?: string;
  /** The clock is set to 18:48 UTC on this day; day 1 is 1 December. Defaults to 7. */
  currentDay?: number;
  /** Doors 1 to this index are already opened. Requires a calendar without `secretQuestion`. */
  openedDoorCount?: number;
}

export interface SentCalendar {
  creator: CreatorApi;
  pageUrl: string;
  apiUrl: string;
}

export function getInstantOnDay(day: number): string {
  return `${addDays('2026-11-30', day)}T18:48:00Z`;
}

async function fillCalendar(creator: CreatorApi, options: CalendarOptions): Promise<void> {
  const { doors = [{ type: 'coupon', title: 'Breakfast in bed' }], coverMediaId, secretQuestion } = options;
  const doorMediaIds = doors.flatMap((door) => (door && 'mediaIds' in door ? (door.mediaIds ?? []) : []));
  for (const mediaId of new Set(coverMediaId ? [coverMediaId, ...doorMediaIds] : doorMediaIds)) {
    const { kind, bytes } = await getSampleMedia(mediaId);
    await creator.uploadMedia(kind, bytes, mediaId);
  }
  for (const [offset, content] of doors.entries()) {
    if (content) await creator.requestPath('PUT', `/doors/${offset + 1}`, content);
  }
  if (coverMediaId) await creator.requestPath('PUT', '/cover', { mediaId: coverMediaId });
  if (secretQuestion) await creator.requestPath('PUT', '/secret-question', secretQuestion);
}

export async function createSentCalendar(
  server: DevServer,
  options: CalendarOptions = {},
): Promise<SentCalendar> {
  const creator = new CreatorApi(server.origin);
  await server.setClock(getInstantOnDay(-10));
  await creator.requestPath('PUT', '', { ...DEFAULT_SETTINGS, ...options.settings });
  await fillCalendar(creator, options);
  const { shareToken } = await creator.purchaseProduct('send');
  const apiPath = `/api/shared/${String(shareToken)}`;

  await server.setClock(getInstantOnDay(options.currentDay ?? 7));
  for (let doorIndex = 1; doorIndex <= (options.openedDoorCount ?? 0); doorIndex += 1) {
    await creator.requestUrl('POST', `${apiPath}/doors/${doorIndex}/open`);
  }
  return { creator, pageUrl: `${server.origin}/c/${String(shareToken)}`, apiUrl: server.origin + apiPath };
}
