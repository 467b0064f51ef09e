import type { ComponentChildren, VNode } from 'preact';
import styles from './message.module.css';

interface MessageProps {
  title: string;
  headingTag: 'h1' | 'h2' | 'h3';
  eyebrow?: string;
  children?: ComponentChildren;
}

const LONG_TITLE_LENGTH = 60;

/** A centered heading with an explanation. */
export function Message({ title, headingTag: Heading, eyebrow, children }: MessageProps): VNode {
  return (
    <div class={styles.message}>
      {eyebrow && <p class={`eyebrow ${styles.eyebrow}`}>{eyebrow}</p>}
      <Heading class={`display ${styles.title}`} dir="auto" data-long={title.length > LONG_TITLE_LENGTH}>
        {title}
      </Heading>
      {children && <p class={`muted ${styles.explanation}`}>{children}</p>}
    </div>
  );
}
