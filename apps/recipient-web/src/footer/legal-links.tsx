import type { ComponentChildren, VNode } from 'preact';
import styles from './legal-links.module.css';

export function LegalLinks({ children }: { children?: ComponentChildren }): VNode {
  return (
    <div class={styles.links}>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      {children}
    </div>
  );
}
