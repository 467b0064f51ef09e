import { X } from 'lucide-preact';
import type { ComponentChildren, VNode } from 'preact';
import { useId, useLayoutEffect, useRef } from 'preact/hooks';
import { closeOverlay } from '../navigation/route';
import { IconButton } from './button';
import styles from './overlay.module.css';
import { Sky } from './sky';

interface OverlayProps {
  title: string;
  subtitle?: string;
  children: ComponentChildren;
  footer?: ComponentChildren;
  /** The element that the content grows out of. */
  originSelector?: string;
}

function moveTransformOrigin(content: HTMLElement, originSelector: string): void {
  const originRect = document.querySelector(originSelector)?.getBoundingClientRect();
  if (!originRect) return;
  const x = originRect.x + originRect.width / 2 - content.offsetLeft;
  const y = originRect.y + originRect.height / 2 - content.offsetTop;
  content.style.transformOrigin = `${x}px ${y}px`;
}

/** A modal dialog bound to the last route segment. The browser traps focus and restores it on close. */
export function useModalDialog(): { current: HTMLDialogElement | null } {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.addEventListener('close', closeOverlay);
    return () => {
      dialog?.removeEventListener('close', closeOverlay);
      dialog?.close();
    };
  }, []);
  return dialogRef;
}

export function CloseButton(): VNode {
  return (
    <IconButton label="Close" onClick={closeOverlay}>
      <X size={20} />
    </IconButton>
  );
}

export function Overlay({ title, subtitle, children, footer, originSelector }: OverlayProps): VNode {
  const dialogRef = useModalDialog();
  const contentRef = useRef<HTMLDivElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    if (contentRef.current && originSelector) moveTransformOrigin(contentRef.current, originSelector);
  }, [originSelector]);

  return (
    <dialog ref={dialogRef} class={styles.overlay} aria-labelledby={titleId}>
      <Sky />
      <div class={styles.header}>
        <CloseButton />
        <div>
          <h2 id={titleId} class={`display ${styles.title}`} tabIndex={-1} autofocus>
            {title}
          </h2>
          {subtitle && <p class={`muted ${styles.subtitle}`}>{subtitle}</p>}
        </div>
      </div>
      <div ref={contentRef} class={styles.content}>
        {children}
      </div>
      <div class={styles.footer}>{footer}</div>
    </dialog>
  );
}
