import type { VNode } from 'preact';
import styles from './cassette.module.css';

const LONG_LABEL_LENGTH = 26;

export function Cassette({ label, isPlaying }: { label: string; isPlaying: boolean }): VNode {
  return (
    <div class={styles.cassette} data-playing={isPlaying}>
      <p class={styles.label} dir="auto" data-long={label.length > LONG_LABEL_LENGTH}>
        {label}
      </p>
    </div>
  );
}
