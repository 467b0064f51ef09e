import type { Media } from '@advent/domain/schemas/media';
import { Compass } from 'lucide-preact';
import type { VNode } from 'preact';
import styles from './clue-tag.module.css';
import { Note } from './note';
import { Photo } from './photo';

const TWINE_PATH = 'M50 112C30 70 90 60 70 20M50 112C65 80 20 50 32 14';

export function Twine({ class: twineClass, holeColor }: { class?: string; holeColor: string }): VNode {
  return (
    <svg class={twineClass} viewBox="0 0 100 130" aria-hidden="true">
      <circle cx="50" cy="112" r="11" fill={holeColor} stroke="#F7ECD6" stroke-width="8" />
      <g fill="none" stroke-width="4">
        <path d={TWINE_PATH} stroke="#F7ECD6" stroke-linecap="round" />
        <path d={TWINE_PATH} stroke="#A62639" stroke-dasharray="5 5" />
      </g>
    </svg>
  );
}

export function ClueTag({ text, media }: { text: string; media?: Media }): VNode {
  return (
    <div class={styles.swing}>
      <div class={styles.tag}>
        <Compass size={44} strokeWidth={1.3} />
        <p class="eyebrow">Something is hidden</p>
        <Note text={text} />
        {media && (
          <div class={styles.photo}>
            <Photo media={media} alt="A hint" />
          </div>
        )}
      </div>
      <Twine class={styles.twine} holeColor="#16335A" />
    </div>
  );
}
