interface DurationPart {
  value: number;
  unit: 'day' | 'hour' | 'minute' | 'second';
}

/** Days, hours, minutes and seconds. Rounds up, so zero appears only once the time has elapsed. */
function splitDuration(durationMs: number): DurationPart[] {
  const totalSeconds = Math.ceil(durationMs / 1000);
  return [
    { value: Math.floor(totalSeconds / 86_400), unit: 'day' },
    { value: Math.floor(totalSeconds / 3600) % 24, unit: 'hour' },
    { value: Math.floor(totalSeconds / 60) % 60, unit: 'minute' },
    { value: totalSeconds % 60, unit: 'second' },
  ];
}

/** The `partCount` most significant parts, starting at the first that is not zero where possible. */
export function getLeadingParts(durationMs: number, partCount: number): DurationPart[] {
  const parts = splitDuration(durationMs);
  const lastStartIndex = parts.length - partCount;
  const startIndex = parts.findIndex((part, index) => part.value > 0 || index === lastStartIndex);
  return parts.slice(startIndex, startIndex + partCount);
}

/** "5h 12m" */
export function formatCompactDuration(durationMs: number): string {
  return getLeadingParts(durationMs, 2)
    .map(({ value, unit }) => `${value}${unit.charAt(0)}`)
    .join(' ');
}

/** "0:42" */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}
