import type { VNode } from 'preact';
import styles from './moon.module.css';

export function Moon(): VNode {
  return <div class={styles.moon} />;
}
