import { Check } from 'lucide-preact';
import type { VNode } from 'preact';
import { RequestStatus } from '../components/request-status';
import styles from './album-screen.module.css';
import type { AlbumExport } from './use-album-export';

/** The slow, failed and finished states of an export. The link serves browsers that block the download. */
export function ExportStatus({
  albumExport,
  readyText,
}: {
  albumExport: AlbumExport;
  readyText: string;
}): VNode {
  if (!albumExport.link) return <RequestStatus request={albumExport.request} />;
  return (
    <p class={styles.ready} role="status">
      <Check size={18} />
      {readyText}
      <a href={albumExport.link.url}>Download again</a>
    </p>
  );
}
