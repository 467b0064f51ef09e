import type { Media } from '@advent/domain/schemas/media';
import type { ComponentChildren, VNode } from 'preact';
import { Headline } from './note';
import { Photo } from './photo';
import styles from './scratch-card.module.css';

interface ScratchCardProps {
  text: string;
  media?: Media;
  /** Hides the content from screen readers and the keyboard too. */
  isCovered?: boolean;
  /** The foil. */
  children?: ComponentChildren;
}

export function ScratchCard({ text, media, isCovered = false, children }: ScratchCardProps): VNode {
  return (
    <div class={`paper ${styles.card}`}>
      <div aria-live="polite">
        <div class={styles.content} inert={isCovered} aria-hidden={isCovered}>
          {media && <Photo media={media} alt="The hidden photo" />}
          {text && <Headline text={text} />}
        </div>
      </div>
      {children}
    </div>
  );
}
