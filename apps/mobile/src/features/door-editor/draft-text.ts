import type { DoorDraft } from '../../store/door-draft';

const TEXT_FIELDS = [
  { field: 'title', label: 'Title' },
  { field: 'artist', label: 'Artist' },
  { field: 'placeName', label: 'Place' },
  { field: 'songUrl', label: 'Link' },
  { field: 'text', label: 'Message' },
] as const;

type TextFieldName = (typeof TEXT_FIELDS)[number]['field'];

interface TextEntry {
  field: TextFieldName;
  label: string;
  value: string;
}

/** Returns the text fields of `draft` that are not blank. */
export function getTextEntries(draft: DoorDraft): TextEntry[] {
  const values: Partial<Record<TextFieldName | 'type', string>> = draft;
  const entries = TEXT_FIELDS.map(({ field, label }) => ({ field, label, value: values[field] ?? '' }));
  return entries.filter(({ value }) => value.trim() !== '');
}
