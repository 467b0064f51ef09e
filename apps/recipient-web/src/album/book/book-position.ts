// The book is a stack of leaves. Its position is the number of turned leaves, fractional during a turn.
// Page 0 is the cover. In a spread, a leaf has one page on each side.

export type PagesPerView = 1 | 2;

export function getPositionOfPage(pageNumber: number, pagesPerView: PagesPerView): number {
  return Math.ceil(pageNumber / pagesPerView);
}

/** Returns the numbers of the pages that lie open at a whole `position`. */
export function listVisiblePages(position: number, pagesPerView: PagesPerView, pageCount: number): number[] {
  const pageNumbers = pagesPerView === 1 ? [position] : [position * 2 - 1, position * 2];
  return pageNumbers.filter((pageNumber) => pageNumber >= 0 && pageNumber <= pageCount);
}

export function formatPageStatus(visiblePages: number[], pageCount: number): string {
  return visiblePages[0] === 0 ? 'Cover' : `${visiblePages.join('–')} of ${pageCount}`;
}

/** Returns the angle at which the leaf's free edge has crossed the turned fraction of the book's width. */
export function getLeafAngleDeg(leafIndex: number, position: number, pagesPerView: PagesPerView): number {
  const turnedFraction = Math.min(1, Math.max(0, position - leafIndex));
  return (Math.acos(1 - turnedFraction * pagesPerView) * -180) / Math.PI;
}
