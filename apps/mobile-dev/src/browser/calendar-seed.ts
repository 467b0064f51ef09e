import type { CalendarSettings, SecretQuestionRequest } from '@advent/domain/schemas/calendar';
import type { createDoorDraft } from '@advent/mobile/src/store/door-draft';

/** A draft's fields, with a data URI in place of `mediaIds`. */
export type DoorSeed = Parameters<typeof createDoorDraft>[0] & { photoUri?: string; audioUri?: string };

export interface CalendarSeed {
  settings?: Partial<CalendarSettings>;
  doors?: Record<number, DoorSeed>;
  /** Fills the doors without input, like picking many photos. */
  photoUris?: string[];
  coverUri?: string;
  secret?: SecretQuestionRequest;
  /** `local` does not wait for the server. Defaults to `synced`. */
  stage?: 'local' | 'synced' | 'sent' | 'kept';
}

export interface SeededCalendar {
  calendarId: string;
  shareToken: string | null;
}

declare global {
  interface Window {
    /** Lets screenshots and end-to-end tests start from a filled calendar. */
    seedCalendar?: (seed: CalendarSeed) => Promise<SeededCalendar>;
  }
}
