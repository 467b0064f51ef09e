import { ChevronLeft, ChevronRight } from 'lucide-preact';
import type { VNode } from 'preact';
import { IconButton } from '../../components/button';
import styles from './book.module.css';

interface BookControlsProps {
  status: string;
  isAtStart: boolean;
  isAtEnd: boolean;
  onTurn: (leafOffset: number) => void;
}

export function BookControls({ status, isAtStart, isAtEnd, onTurn }: BookControlsProps): VNode {
  return (
    <div class={styles.controls}>
      <IconButton label="Previous page" isDisabled={isAtStart} onClick={() => onTurn(-1)}>
        <ChevronLeft size={20} />
      </IconButton>
      <p class="muted" role="status">
        {status}
      </p>
      <IconButton label="Next page" isDisabled={isAtEnd} onClick={() => onTurn(1)}>
        <ChevronRight size={20} />
      </IconButton>
    </div>
  );
}
