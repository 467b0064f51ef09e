import type { VNode } from 'preact';
import styles from './sky.module.css';

/** The scene's night sky, fixed behind its siblings. */
export function Sky(): VNode {
  return <div class={styles.sky} />;
}

/** The scene's snow, confetti or fireflies, in two layers that move at different speeds. */
export function Particles(): VNode {
  return <div class={styles.particles} />;
}
