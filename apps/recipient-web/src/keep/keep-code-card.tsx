import { Check, Copy } from 'lucide-preact';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../components/button';
import { formatKeepCode } from './keep-code';
import styles from './keep-code-card.module.css';

const COPY_LABELS = { idle: 'Copy code', copied: 'Copied', failed: 'Press and hold the code to copy it' };

export function KeepCodeCard({ keepCode }: { keepCode: string }): VNode {
  const [copyState, setCopyState] = useState<keyof typeof COPY_LABELS>('idle');

  async function copyCode(): Promise<void> {
    try {
      await navigator.clipboard.writeText(formatKeepCode(keepCode));
      setCopyState('copied');
    } catch {
      setCopyState('failed');
    }
  }

  return (
    <>
      <div class={`paper ${styles.card}`}>
        <p class={`eyebrow ${styles.eyebrow}`}>Your keep code</p>
        <code class={styles.code}>{formatKeepCode(keepCode)}</code>
        <p class={styles.address}>
          Enter it at <b>{location.host}/keep</b>
        </p>
      </div>
      <Button onClick={() => void copyCode()}>
        {copyState === 'copied' ? <Check size={20} /> : <Copy size={20} />}
        <span aria-live="polite">{COPY_LABELS[copyState]}</span>
      </Button>
    </>
  );
}
