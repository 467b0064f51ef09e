import { getDateInZone } from '@advent/domain/plain-date';
import type { ActivityEntry } from '@advent/domain/schemas/activity';

interface TimelineDay {
  date: string;
  entries: ActivityEntry[];
}

/** Preserves the order of `entries`, which must be sorted by `createdAt`. */
export function groupEntriesByDay(entries: ActivityEntry[], timeZone: string): TimelineDay[] {
  const days: TimelineDay[] = [];
  for (const entry of entries) {
    const date = getDateInZone(Date.parse(entry.createdAt), timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.entries.push(entry);
    else days.push({ date, entries: [entry] });
  }
  return days;
}
