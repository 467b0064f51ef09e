import { createAlbum, type Album } from '@advent/domain/album';
import { BookOpen, Download, FolderDown } from 'lucide-preact';
import type { VNode } from 'preact';
import { useMemo } from 'preact/hooks';
import { Button, LinkButton } from '../components/button';
import { Message } from '../components/message';
import { formatLongDate, getDisplayTimeZone } from '../format/dates';
import { useCalendar } from '../state/page-context';
import { AlbumReader } from './album-reader';
import styles from './album-screen.module.css';
import { ExportStatus } from './export-status';
import { useAlbumExport } from './use-album-export';

const TITLE = <h1 class={`display ${styles.title}`}>Album</h1>;

function EmptyAlbum(): VNode {
  const { viewer, recipientName } = useCalendar();
  const explanations = {
    recipient: 'Every door you open becomes a page here, ready to leaf through and print.',
    album: `Every door that ${recipientName} opens becomes a page here, ready to leaf through and print.`,
    preview: 'Every door you fill becomes a page here, ready to leaf through and print.',
  };
  return (
    <>
      <div class={styles.header}>{TITLE}</div>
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
    </>
  );
}

function FilledAlbum({ album }: { album: Album }): VNode {
  const calendar = useCalendar();
  const pdfExport = useAlbumExport('pdf');
  const zipExport = useAlbumExport('zip');
  return (
    <>
      <div class={styles.header}>
        {TITLE}
        <Button isPending={pdfExport.request.isPending} onClick={pdfExport.startExport}>
          {!pdfExport.request.isPending && <Download size={20} />}
          {pdfExport.request.isPending ? 'Making PDF…' : 'Save PDF'}
        </Button>
      </div>
      <ExportStatus albumExport={pdfExport} readyText="Your PDF is ready." />
      <AlbumReader album={album} />
      <div class={styles.archive}>
        <Button variant="secondary" isPending={zipExport.request.isPending} onClick={zipExport.startExport}>
          {!zipExport.request.isPending && <FolderDown size={20} />}
          {zipExport.request.isPending ? 'Packing it all up…' : 'Download everything'}
        </Button>
        <ExportStatus albumExport={zipExport} readyText="Everything is ready." />
        <p class="muted">
          The PDF, photos, handwriting and voice notes in one ZIP file.
          {calendar.purgeAt &&
            ` Save it before ${formatLongDate(calendar.purgeAt, getDisplayTimeZone(calendar))}, when the album is deleted.`}
        </p>
      </div>
    </>
  );
}

export function AlbumScreen(): VNode {
  const calendar = useCalendar();
  const album = useMemo(() => createAlbum(calendar), [calendar]);
  return (
    <main class={styles.screen}>
      {album.pages.length > 0 ? <FilledAlbum album={album} /> : <EmptyAlbum />}
    </main>
  );
}
