import { calendarSettingsSchema, type CalendarSettings } from '@advent/domain/schemas/calendar';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

type CalendarNames = Pick<CalendarSettings, 'recipientName' | 'title'>;
type NameField = keyof CalendarNames;

export interface NameForm {
  names: CalendarNames;
  hasTypedInput: boolean;
  inputRefs: Record<NameField, RefObject<TextInput | null>>;
  hasError: (field: NameField) => boolean;
  changeName: (field: NameField, value: string) => void;
  /** On failure, shows the errors and focuses the first invalid field, which scrolls it into view. */
  validateNames: () => boolean;
}

const NAME_FIELDS: NameField[] = ['recipientName', 'title'];

function isNameValid(field: NameField, value: string): boolean {
  return calendarSettingsSchema.shape[field].safeParse(value).success;
}

/** A field follows `defaultNames` until the creator types in it. */
export function useNameForm(
  defaultNames: CalendarNames,
  onValidChange?: (change: Partial<CalendarNames>) => void,
): NameForm {
  const [typedNames, setTypedNames] = useState<Partial<CalendarNames>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRefs = { recipientName: useRef<TextInput>(null), title: useRef<TextInput>(null) };
  const names = { recipientName: defaultNames.recipientName, title: defaultNames.title, ...typedNames };

  return {
    names,
    inputRefs,
    hasTypedInput: Object.values(typedNames).some(Boolean),
    hasError: (field) => isSubmitted && !isNameValid(field, names[field]),
    changeName(field, value) {
      setTypedNames({ ...typedNames, [field]: value });
      if (isNameValid(field, value)) onValidChange?.({ [field]: value });
    },
    validateNames() {
      setIsSubmitted(true);
      const invalidField = NAME_FIELDS.find((field) => !isNameValid(field, names[field]));
      if (invalidField) inputRefs[invalidField].current?.focus();
      return !invalidField;
    },
  };
}
