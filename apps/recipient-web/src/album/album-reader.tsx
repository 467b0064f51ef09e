import type { Album } from '@advent/domain/album';
import type { VNode } from 'preact';
import { useMemo, useState } from 'preact/hooks';
import { useCalendar } from '../state/page-context';
import { useWindowValue } from '../state/use-window-value';
import { Book } from './book/book';
import type { PagesPerView } from './book/book-position';
import { Cover, Endpaper } from './book/cover';
import { AlbumContext } from './pages/album-context';
import { DoorPage } from './pages/door-page';

const RESIZE_EVENT_NAMES = ['resize'];

function readPagesPerView(): PagesPerView {
  return matchMedia('(min-width: 720px) and (orientation: landscape)').matches ? 2 : 1;
}

export function AlbumReader({ album }: { album: Album }): VNode {
  const calendar = useCalendar();
  const pagesPerView = useWindowValue(RESIZE_EVENT_NAMES, readPagesPerView);
  const [pageNumber, setPageNumber] = useState(0);
  const albumContext = useMemo(() => ({ album, isPrint: false }), [album]);
  // The same nodes on every frame of a turn, so that Preact skips rendering the pages again.
  const pages = useMemo(
    () => [
      <Cover key="cover" calendar={calendar} />,
      ...album.pages.map((page) => <DoorPage key={page.doorIndex} page={page} />),
    ],
    [album, calendar],
  );

  return (
    <AlbumContext.Provider value={albumContext}>
      <Book
        key={pagesPerView}
        pages={pages}
        endpaper={<Endpaper isComplete={calendar.doors.every((door) => 'content' in door)} />}
        pagesPerView={pagesPerView}
        pageNumber={pageNumber}
        onPageChange={setPageNumber}
      />
    </AlbumContext.Provider>
  );
}
