import type { VNode } from 'preact';
import { isHandwritable } from '../../doors/objects/note';
import styles from './passage.module.css';

type Typeface = 'headline' | 'script' | 'book';

const MAX_DISPLAY_LENGTH = 220;
const MAX_DISPLAY_LINE_COUNT = 6;

function selectTypeface(text: string, lineCount: number, preferredTypeface: Typeface): Typeface | 'body' {
  if (text.length > MAX_DISPLAY_LENGTH || lineCount > MAX_DISPLAY_LINE_COUNT) return 'body';
  return preferredTypeface === 'script' && !isHandwritable(text) ? 'book' : preferredTypeface;
}

/** A user's text: in `typeface` when short, and set as body text when long. */
export function Passage({ text, typeface }: { text: string; typeface: Typeface }): VNode | null {
  if (!text) return null;
  const lines = text.split(/\r\n|[\n\r\u2028\u2029]/);
  return (
    <p
      class={styles.passage}
      data-typeface={selectTypeface(text, lines.length, typeface)}
      data-multiline={lines.length > MAX_DISPLAY_LINE_COUNT}
      dir="auto"
    >
      {lines.map((line, index) => (
        <span key={index}>{line.trim()}</span>
      ))}
    </p>
  );
}
