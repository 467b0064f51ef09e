import { Check, Download, FolderDown } from 'lucide-preact';
import type { VNode } from 'preact';
import { Button } from '../components/button';
import { RequestStatus } from '../components/request-status';
import styles from './export-control.module.css';
import { useAlbumExport, type ExportFormat } from './use-album-export';

const CONTROLS = {
  pdf: {
    Icon: Download,
    variant: 'primary',
    label: 'Save PDF',
    pendingLabel: 'Making PDF…',
    readyText: 'Your PDF is ready.',
  },
  zip: {
    Icon: FolderDown,
    variant: 'secondary',
    label: 'Download everything',
    pendingLabel: 'Packing it all up…',
    readyText: 'Everything is ready.',
  },
} as const;

/** Renders a button and its status into the parent's grid areas `<format>` and `<format>-status`. */
export function ExportControl({ format }: { format: ExportFormat }): VNode {
  const { Icon, variant, label, pendingLabel, readyText } = CONTROLS[format];
  const { request, link, startExport } = useAlbumExport(format);
  return (
    <>
      <div class={styles.action} data-format={format} style={{ gridArea: format }}>
        <Button variant={variant} isPending={request.isPending} onClick={startExport}>
          {!request.isPending && <Icon size={20} />}
          {request.isPending ? pendingLabel : label}
        </Button>
      </div>
      <div class={styles.status} style={{ gridArea: `${format}-status` }}>
        <RequestStatus request={request} />
        {/* Some in-app browsers block a download that no tap started, so the link stays. */}
        {link && (
          <p class={styles.ready} role="status">
            <Check size={18} />
            {readyText}
            <a href={link.url}>Download again</a>
          </p>
        )}
      </div>
    </>
  );
}
