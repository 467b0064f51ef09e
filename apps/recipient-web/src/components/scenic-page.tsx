import type { ComponentChildren, VNode } from 'preact';
import styles from './scenic-page.module.css';
import { Particles, Sky } from './sky';

/** A single column under the night sky, with the scene's landscape along the bottom. */
export function ScenicPage({ children }: { children: ComponentChildren }): VNode {
  return (
    <main class={styles.page}>
      <Sky />
      <Particles />
      <div class={styles.content}>{children}</div>
      <div class={styles.landscape} />
    </main>
  );
}
