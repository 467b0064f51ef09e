import type { AlbumPage } from '@advent/domain/album';
import type { CardColor } from '@advent/domain/options';
import type { ComponentChildren, VNode } from 'preact';
import { useContext, useLayoutEffect, useRef, useState } from 'preact/hooks';
import { formatLongDate } from '../../format/dates';
import { AlbumContext } from './album-context';
import { fitTextForScreen } from './fit-text';
import styles from './page-frame.module.css';

interface PageFrameProps {
  page: AlbumPage;
  color: CardColor;
  /** Fills the whole page with `color`. */
  isTinted?: boolean;
  class?: string;
  children: ComponentChildren;
}

/** An A5 sheet with the running header. All sizes inside it are in `cqw`, so it scales as a whole. */
export function PageFrame({ page, color, isTinted, class: bodyClass = '', children }: PageFrameProps): VNode {
  const { album, isPrint } = useContext(AlbumContext);
  const bodyRef = useRef<HTMLDivElement>(null);
  const [isScrollable, setIsScrollable] = useState(false);

  useLayoutEffect(() => {
    const body = bodyRef.current;
    if (!body || isPrint) return;
    const fitBody = (): void => setIsScrollable(!fitTextForScreen(body));
    // An observer also calls back once when it starts.
    const observer = new ResizeObserver(fitBody);
    observer.observe(body);
    document.fonts.addEventListener('loadingdone', fitBody);
    return () => {
      observer.disconnect();
      document.fonts.removeEventListener('loadingdone', fitBody);
    };
  }, [page, isPrint]);

  return (
    <article
      class={styles.page}
      aria-label={`Door ${page.doorIndex}`}
      data-card-color={color}
      data-tinted={isTinted}
    >
      <p class={styles.header}>
        <span dir="auto">{album.title}</span>
        <span class={styles.folio}>
          {page.doorIndex} / {album.length}
        </span>
      </p>
      <div
        ref={bodyRef}
        class={`${styles.body} ${bodyClass}`}
        data-page-body
        data-scrollable={isScrollable}
        tabIndex={isScrollable ? 0 : undefined}
      >
        {children}
      </div>
    </article>
  );
}

/** The door's numeral, its date and the recipient's reaction. */
export function Dateline({ page, label }: { page: AlbumPage; label: string }): VNode {
  const { album } = useContext(AlbumContext);
  return (
    <div class={styles.dateline}>
      <span class={`display ${styles.numeral}`}>{page.doorIndex}</span>
      <p class={styles.date}>
        <b>{label}</b>
        {formatLongDate(page.unlockAt, album.timeZone)}
      </p>
      {page.reaction && <span class={styles.reaction}>{page.reaction}</span>}
    </div>
  );
}
