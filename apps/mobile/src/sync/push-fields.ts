import type { Schedule } from '@advent/domain/schedule';
import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import isEqual from 'fast-deep-equal';
import { getErrorCode } from '../api/api-error';
import { updateCalendar } from '../store/app-store';
import { applySettings } from '../store/calendar-edits';
import type { LocalCalendar } from '../store/local-calendar';
import { storeServerAnswer } from './merge-calendar';
import { areMediaUploaded, requeueUnknownMedia } from './media-readiness';
import { getCalendar, type SyncContext } from './sync-context';

/** The field stays dirty when it was edited again during the request. */
async function pushField(
  context: SyncContext,
  calendarId: string,
  field: keyof LocalCalendar['dirty'],
  send: (calendar: LocalCalendar) => Promise<CreatorCalendar>,
): Promise<void> {
  const snapshot = getCalendar(context, calendarId);
  if (!snapshot?.dirty[field]) return;
  const server = await send(snapshot);
  updateCalendar(context.store, calendarId, (calendar) =>
    storeServerAnswer(
      { ...calendar, dirty: { ...calendar.dirty, [field]: calendar[field] !== snapshot[field] } },
      server,
    ),
  );
}

function pickSchedule(source: Required<Schedule>): Required<Schedule> {
  const { length, mode, anchorDate, unlockTime, timeZone, lateStartDate } = source;
  return { length, mode, anchorDate, unlockTime, timeZone, lateStartDate };
}

/** A refused schedule is reverted, and the other settings are pushed by the next pass. */
export async function pushSettings(context: SyncContext, calendarId: string): Promise<void> {
  const { api, store, services } = context;
  try {
    await pushField(context, calendarId, 'settings', ({ settings }) =>
      api.upsertCalendar(calendarId, settings),
    );
  } catch (error) {
    const code = getErrorCode(error);
    if (code !== 'SCHEDULE_LOCKED' && code !== 'DATE_IN_PAST') throw error;
    if (!getCalendar(context, calendarId)?.server) throw error;
    const server = await api.getCalendar(calendarId);
    updateCalendar(store, calendarId, (calendar) => {
      const schedule = pickSchedule(server);
      if (isEqual(schedule, pickSchedule(calendar.settings))) throw error;
      const reverted = applySettings(calendar, { ...calendar.settings, ...schedule }, services.createId);
      return { ...storeServerAnswer(reverted, server), revertReason: code };
    });
  }
}

export function pushSecret(context: SyncContext, calendarId: string): Promise<void> {
  return pushField(context, calendarId, 'secret', ({ secret }) =>
    secret?.answer
      ? context.api.setSecretQuestion(calendarId, { question: secret.question, answer: secret.answer })
      : context.api.clearSecretQuestion(calendarId),
  );
}

export async function pushCover(context: SyncContext, calendarId: string): Promise<void> {
  const calendar = getCalendar(context, calendarId);
  const mediaIds = calendar?.coverMediaId ? [calendar.coverMediaId] : [];
  if (!calendar || !areMediaUploaded(calendar, mediaIds)) return;
  try {
    await pushField(context, calendarId, 'coverMediaId', ({ coverMediaId }) =>
      context.api.setCover(calendarId, coverMediaId),
    );
  } catch (error) {
    if (!requeueUnknownMedia(context, calendarId, mediaIds, error)) throw error;
  }
}
