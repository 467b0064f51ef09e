import type { VNode } from 'preact';
import styles from './spinner.module.css';

export function Spinner(): VNode {
  return <span class={styles.spinner} />;
}
