import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { BookControls } from './book-controls';
import {
  formatPageStatus,
  getLeafAngleDeg,
  getPositionOfPage,
  listVisiblePages,
  type PagesPerView,
} from './book-position';
import styles from './book.module.css';
import { useAnimatedPosition } from './use-animated-position';
import { usePageDrag } from './use-page-drag';
import { usePageKeys } from './use-page-keys';

/** Leaves further from the open position are not rendered, so their photos are not downloaded. */
const RENDERED_LEAF_DISTANCE = 2;

interface BookProps {
  /** The cover, then the doors' pages. */
  pages: VNode[];
  /** Fills the right side of the last spread when the page count is odd. */
  endpaper: VNode;
  pagesPerView: PagesPerView;
  pageNumber: number;
  onPageChange: (pageNumber: number) => void;
}

export function Book({ pages, endpaper, pagesPerView, pageNumber, onPageChange }: BookProps): VNode {
  const bookRef = useRef<HTMLDivElement>(null);
  const [dragFraction, setDragFraction] = useState<number>();
  const pageCount = pages.length - 1;
  const lastPosition = getPositionOfPage(pageCount, pagesPerView);
  const clampPosition = (value: number): number => Math.max(0, Math.min(lastPosition, value));
  const restingPosition = clampPosition(getPositionOfPage(pageNumber, pagesPerView));
  const visiblePages = listVisiblePages(restingPosition, pagesPerView, pageCount);
  const targetPosition = clampPosition(restingPosition + (dragFraction ?? 0));
  const position = useAnimatedPosition(targetPosition, dragFraction !== undefined);

  function turnLeaves(leafOffset: number): void {
    const nextPosition = clampPosition(restingPosition + leafOffset);
    setDragFraction(undefined);
    onPageChange(listVisiblePages(nextPosition, pagesPerView, pageCount)[0] ?? 0);
  }

  const dragHandlers = usePageDrag({ onDrag: setDragFraction, onRelease: turnLeaves });
  usePageKeys(turnLeaves);
  useEffect(() => {
    bookRef.current?.querySelectorAll('audio').forEach((audio) => audio.pause());
  }, [restingPosition]);

  function renderSide(sidePageNumber: number, sideClass: string | undefined): VNode {
    const isHidden = !visiblePages.includes(sidePageNumber);
    return (
      <div class={sideClass} inert={isHidden} aria-hidden={isHidden}>
        {pages[sidePageNumber] ?? endpaper}
      </div>
    );
  }

  function renderLeaf(leafIndex: number): VNode {
    const angleDeg = getLeafAngleDeg(leafIndex, position, pagesPerView);
    const leafStyle = {
      transform: `rotateY(${angleDeg}deg)`,
      zIndex: pages.length - Math.abs(leafIndex - Math.floor(position)),
      visibility: pagesPerView === 1 && leafIndex + 1 <= position ? 'hidden' : undefined,
      '--lift': Math.sin((-angleDeg * Math.PI) / 180).toFixed(3),
    };
    return (
      <div key={leafIndex} class={styles.leaf} style={leafStyle}>
        {renderSide(leafIndex * pagesPerView, styles.front)}
        {pagesPerView === 2 && renderSide(leafIndex * 2 + 1, styles.back)}
      </div>
    );
  }

  const leafIndexes = Array.from({ length: lastPosition + 1 }, (_, leafIndex) => leafIndex);
  return (
    <section class={styles.reader} aria-label="Pages" style={{ '--pages-per-view': pagesPerView }}>
      <div
        ref={bookRef}
        class={styles.book}
        data-spread={pagesPerView === 2}
        data-open={position >= 1}
        style={{ '--closed-fraction': Math.max(0, 1 - position) }}
        {...dragHandlers}
      >
        {leafIndexes.filter((index) => Math.abs(index - position) <= RENDERED_LEAF_DISTANCE).map(renderLeaf)}
      </div>
      <BookControls
        status={formatPageStatus(visiblePages, pageCount)}
        isAtStart={restingPosition === 0}
        isAtEnd={restingPosition === lastPosition}
        onTurn={turnLeaves}
      />
    </section>
  );
}
