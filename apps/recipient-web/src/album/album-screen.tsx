import { createAlbum, type Album } from '@advent/domain/album';
import { BookOpen } from 'lucide-preact';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import { LinkButton } from '../components/button';
import { Message } from '../components/message';
import { formatLongDate, getDisplayTimeZone } from '../format/dates';
import { useCalendar } from '../state/page-context';
import { AlbumReader } from './album-reader';
import styles from './album-screen.module.css';
import { ExportControl } from './export-control';

const TITLE = <h1 class={`display ${styles.title}`}>Album</h1>;

function EmptyAlbum(): VNode {
  const { viewer, recipientName } = useCalendar();
  const explanations = {
    recipient: 'Every door you open becomes a page here, ready to leaf through and print.',
    album: `Every door that ${recipientName} opens becomes a page here, ready to leaf through and print.`,
    preview: 'Every door you fill becomes a page here, ready to leaf through and print.',
  };
  return (
    <main class={styles.screen}>
      {TITLE}
      <div class={styles.empty}>
        <div class={styles.emptyPages}>
          <span />
          <span />
          <span>
            <BookOpen size={44} strokeWidth={1.3} />
          </span>
        </div>
        <Message headingTag="h2" title="The first page is waiting">
          {explanations[viewer]}
        </Message>
        {viewer === 'recipient' && <LinkButton href="#calendar">Go to the calendar</LinkButton>}
      </div>
    </main>
  );
}

function FilledAlbum({ album }: { album: Album }): VNode {
  const calendar = useCalendar();
  return (
    <main class={`${styles.screen} ${styles.filled}`}>
      {TITLE}
      <ExportControl format="pdf" />
      <div class={styles.book}>
        <AlbumReader album={album} />
      </div>
      <ExportControl format="zip" />
      <p class={`muted ${styles.note}`}>
        <span>The PDF, photos and voice notes, in one ZIP.</span>
        {calendar.purgeAt && (
          <span>
            The album is here until {formatLongDate(calendar.purgeAt, getDisplayTimeZone(calendar))}.
          </span>
        )}
      </p>
    </main>
  );
}

export function AlbumScreen(): VNode {
  const calendar = useCalendar();
  const album = useMemo(() => createAlbum(calendar), [calendar]);
  return album.pages.length > 0 ? <FilledAlbum album={album} /> : <EmptyAlbum />;
}
