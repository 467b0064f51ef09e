import type { VNode } from 'preact';
import styles from './envelope.module.css';

interface EnvelopeProps {
  label: string;
  /** The text on the card that rises when the envelope opens. */
  cardText?: string;
  isOpen?: boolean;
}

const LONG_LABEL_LENGTH = 20;

export function Envelope({ label, cardText, isOpen = false }: EnvelopeProps): VNode {
  return (
    <span class={styles.envelope} data-open={isOpen}>
      <span class={styles.lining} />
      <span class={styles.flap} />
      {isOpen && (
        <span class={styles.opening}>
          <span class={`display ${styles.card}`} dir="auto">
            {cardText}
          </span>
        </span>
      )}
      <span class={styles.seal} />
      <span class={styles.label} dir="auto" data-long={label.length > LONG_LABEL_LENGTH}>
        {label}
      </span>
    </span>
  );
}
