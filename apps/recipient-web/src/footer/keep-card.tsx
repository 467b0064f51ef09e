import { ChevronRight } from 'lucide-preact';
import type { VNode } from 'preact';
import { useCalendar } from '../state/page-context';
import styles from './keep-card.module.css';

export function KeepCard({ onClick }: { onClick: () => void }): VNode {
  const { keepStatus } = useCalendar();
  const isKept = keepStatus === 'kept';
  return (
    <button class={styles.card} onClick={onClick}>
      <span class={styles.text}>
        <span class={`display ${styles.title}`}>{isKept ? 'Yours to keep' : 'Keep it forever'}</span>{' '}
        {isKept ? 'See your keep code, or delete your copy.' : 'A copy of your own, as a gift.'}
      </span>
      <ChevronRight size={20} />
    </button>
  );
}
