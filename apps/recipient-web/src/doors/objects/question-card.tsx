import type { VNode } from 'preact';
import { Headline } from './note';
import styles from './question-card.module.css';

export function QuestionCard({ text }: { text: string }): VNode {
  return (
    <div class={styles.deck}>
      <div class={`patterned ${styles.backCard}`} data-card-color="blush" data-pattern="dots" />
      <div class={`paper ${styles.card}`}>
        <span class={`display ${styles.mark}`} aria-hidden="true">
          ?
        </span>
        <Headline text={text} />
      </div>
    </div>
  );
}
