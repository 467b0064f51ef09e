import type { VNode } from 'preact';
import { getLeadingParts, pluralizeNoun } from '../format/duration';
import { useRemainingMs } from '../state/server-clock';
import styles from './countdown.module.css';

interface CountdownProps {
  endsAt: string;
  partCount?: number;
}

export function Countdown({ endsAt, partCount = 3 }: CountdownProps): VNode {
  const parts = getLeadingParts(useRemainingMs(endsAt), partCount);
  return (
    <div class={styles.countdown} role="timer">
      {parts.map(({ value, unit }) => (
        <span key={unit} class={styles.part}>
          <span class={`display ${styles.value}`}>{value}</span> {pluralizeNoun(unit, value)}{' '}
        </span>
      ))}
    </div>
  );
}
