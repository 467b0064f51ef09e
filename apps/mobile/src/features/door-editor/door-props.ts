import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { DoorType } from '@advent/domain/schemas/door';
import type { DoorDraftOf } from '../../store/door-draft';

export interface DoorContext {
  calendarId: string;
  doorIndex: number;
  settings: CalendarSettings;
}

export interface PreviewProps<T extends DoorType> {
  door: DoorContext;
  draft: DoorDraftOf<T>;
}

export interface FormProps<T extends DoorType> extends PreviewProps<T> {
  /** Merges `fields` into the stored draft, so it is safe to call after an asynchronous step. */
  onChange: (fields: Partial<Omit<DoorDraftOf<T>, 'type'>>) => void;
}
