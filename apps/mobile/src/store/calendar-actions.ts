import { getDateInZone } from '@advent/domain/plain-date';
import { getDefaultAnchor, hasPastDates } from '@advent/domain/schedule';
import {
  type CalendarSettings,
  calendarSettingsSchema,
  type CreatorCalendar,
  type SecretQuestionRequest,
  secretQuestionRequestSchema,
} from '@advent/domain/schemas/calendar';
import type { z } from 'zod';
import type { Services } from '../services/services';
import { type AppStore, clearFailures, putCalendar, removeCalendar, updateCalendar } from './app-store';
import { applySettings } from './calendar-edits';
import { copyCalendarContent } from './copy-calendar';
import { createLocalCalendar, refitTemplate } from './create-local-calendar';
import { isSent, type LocalCalendar } from './local-calendar';
import type { Preferences } from './preferences';

export interface CalendarActions {
  /** Returns the new calendar's id. Like `updateSettings` and `setSecret`, it throws on invalid input. */
  createCalendar: (settings: z.input<typeof calendarSettingsSchema>) => string;
  updateSettings: (calendarId: string, changes: Partial<CalendarSettings>) => void;
  setSecret: (calendarId: string, secret: SecretQuestionRequest | null) => void;
  setCover: (calendarId: string, mediaId: string | null) => void;
  /** Returns the id of a new draft without the secret question. Throws `MEDIA_NOT_DOWNLOADED`. */
  duplicateCalendar: (
    calendarId: string,
    names?: Partial<Pick<CalendarSettings, 'title' | 'recipientName'>>,
  ) => string;
  /** Works offline: the server's copy is deleted by the sync. */
  deleteDraft: (calendarId: string) => void;
  /** Removes a calendar that the server has already deleted. */
  removeCalendar: (calendarId: string) => void;
  /** Stores the answer of a request made outside the sync, such as `sendCalendar`. */
  applyServerCalendar: (server: CreatorCalendar) => void;
  dismissRevertReason: (calendarId: string) => void;
  setPreferences: (changes: Partial<Preferences>) => void;
}

export function createCalendarActions(store: AppStore, { clock, createId }: Services): CalendarActions {
  function buildCalendar(settings: z.input<typeof calendarSettingsSchema>): LocalCalendar {
    const createdAt = new Date(clock.now()).toISOString();
    return createLocalCalendar(calendarSettingsSchema.parse(settings), createdAt, createId);
  }

  function editField(
    calendarId: string,
    field: keyof LocalCalendar['dirty'],
    edit: (calendar: LocalCalendar) => LocalCalendar,
  ): void {
    updateCalendar(store, calendarId, (calendar) => ({
      ...edit(calendar),
      dirty: { ...calendar.dirty, [field]: true },
    }));
    clearFailures(store, [calendarId]);
  }

  return {
    createCalendar(settings) {
      const calendar = buildCalendar(settings);
      putCalendar(store, calendar);
      return calendar.id;
    },
    updateSettings(calendarId, changes) {
      editField(calendarId, 'settings', (calendar) => {
        const settings = calendarSettingsSchema.parse({ ...calendar.settings, ...changes });
        const updated = applySettings(calendar, settings, createId);
        return isSent(calendar) ? updated : refitTemplate(calendar, updated);
      });
    },
    setSecret(calendarId, input) {
      const secret = input && secretQuestionRequestSchema.parse(input);
      editField(calendarId, 'secret', (calendar) => ({ ...calendar, secret }));
    },
    setCover(calendarId, coverMediaId) {
      editField(calendarId, 'coverMediaId', (calendar) => ({ ...calendar, coverMediaId }));
    },
    duplicateCalendar(calendarId, names) {
      const source = store.getState().calendars[calendarId];
      if (!source) throw new Error(`calendarId ${calendarId} is not in the store`);
      const today = getDateInZone(clock.now(), source.settings.timeZone);
      const dates = hasPastDates(source.settings, today) && {
        ...getDefaultAnchor(today),
        lateStartDate: null,
      };
      const copy = copyCalendarContent(
        source,
        buildCalendar({ ...source.settings, ...dates, ...names }),
        createId,
      );
      putCalendar(store, copy);
      return copy.id;
    },
    deleteDraft(calendarId) {
      store.setState((state) => ({ pendingDeletionIds: [...state.pendingDeletionIds, calendarId] }));
      removeCalendar(store, calendarId);
    },
    removeCalendar: (calendarId) => removeCalendar(store, calendarId),
    applyServerCalendar(server) {
      updateCalendar(store, server.id, (calendar) => ({ ...calendar, server }));
    },
    dismissRevertReason(calendarId) {
      updateCalendar(store, calendarId, (calendar) => ({ ...calendar, revertReason: null }));
    },
    setPreferences(changes) {
      store.setState(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
    },
  };
}
