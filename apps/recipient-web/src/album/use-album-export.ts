import type { ExpiringLink } from '@advent/domain/schemas/calendar';
import { useEffect, useState } from 'preact/hooks';
import { getApiPath } from '../api/calendar-api';
import { sendRequest } from '../api/http-client';
import { useRequest, type TrackedRequest } from '../api/use-request';
import { getRemainingMs } from '../state/server-clock';

export type ExportFormat = 'pdf' | 'zip';

interface AlbumExport {
  request: TrackedRequest;
  /** The finished download, until its URL expires. */
  link: ExpiringLink | undefined;
  startExport: () => void;
}

export function useAlbumExport(format: ExportFormat): AlbumExport {
  const request = useRequest();
  const [link, setLink] = useState<ExpiringLink>();

  useEffect(() => {
    if (!link) return;
    const timer = setTimeout(() => setLink(undefined), getRemainingMs(link.expiresAt));
    return () => clearTimeout(timer);
  }, [link]);

  async function downloadAlbum(): Promise<void> {
    setLink(undefined);
    const newLink = await sendRequest<ExpiringLink>('POST', getApiPath(`/album-${format}`));
    setLink(newLink);
    // A navigation, because in-app browsers drop blob downloads. The response is an attachment.
    location.assign(newLink.url);
  }

  return { request, link, startExport: () => request.run(downloadAlbum) };
}
