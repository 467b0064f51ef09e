import { getShareToken } from '../api/calendar-api';

type StorageName = 'envelope-opened' | 'keep-code' | `reply-draft-${number}`;

// localStorage throws when the browser blocks site data. The page works without stored values.

export function readStoredValue(name: StorageName): string | null {
  try {
    return localStorage.getItem(`${getShareToken()}:${name}`);
  } catch {
    return null;
  }
}

/** A null `value` removes the entry. */
export function writeStoredValue(
  name: StorageName,
  value: string | null,
  shareToken = getShareToken(),
): void {
  const key = `${shareToken}:${name}`;
  try {
    if (value === null) localStorage.removeItem(key);
    else localStorage.setItem(key, value);
  } catch (error) {
    console.warn(`localStorage rejected "${name}"`, error);
  }
}
