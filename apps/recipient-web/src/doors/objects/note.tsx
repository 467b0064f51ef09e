import '@fontsource/fraunces/400.css';
import type { VNode } from 'preact';
import styles from './note.module.css';

const MAX_SCRIPT_LENGTH = 220;
/** A letter that Caveat has no glyph for. */
const UNSUPPORTED_LETTER_PATTERN = /(?![\p{Script=Latin}\p{Script=Cyrillic}])\p{Letter}/u;

export function isHandwritable(text: string): boolean {
  return text.length <= MAX_SCRIPT_LENGTH && !UNSUPPORTED_LETTER_PATTERN.test(text);
}

/** The creator's own words: handwritten when short, and set in a book face when long. */
export function Note({ text }: { text: string }): VNode | null {
  if (!text) return null;
  return (
    <p class={styles.note} data-typeface={isHandwritable(text) ? 'script' : 'book'} dir="auto">
      {text}
    </p>
  );
}

export function NoteCard({ text }: { text: string }): VNode | null {
  if (!text) return null;
  return (
    <div class={`paper ${styles.card}`}>
      <Note text={text} />
    </div>
  );
}

/** Display type whose size steps down as `text` gets longer. `--headline-size` sets the largest size. */
export function Headline({ text }: { text: string }): VNode {
  if (text.length > MAX_SCRIPT_LENGTH) return <Note text={text} />;
  const scale = Math.max(0.62, Math.min(1, (36 / text.length) ** 0.3));
  return (
    <p class={`display ${styles.headline}`} style={{ '--headline-scale': scale }} dir="auto">
      {text}
    </p>
  );
}
