import type { MediaKind } from '@advent/domain/options';
import { ApiError } from '../../api-error';
import type { Database, MediaRow } from '../../database/tables';
import { findMedia } from './media-queries';

interface MediaReference {
  calendarId: string;
  mediaId: string;
  /** The request field that error messages name. */
  field: string;
  allowedKinds: MediaKind[];
}

/** Throws unless the media is uploaded and has one of `allowedKinds`. */
export async function getReferencedMedia(
  database: Database,
  { calendarId, mediaId, field, allowedKinds }: MediaReference,
): Promise<MediaRow> {
  const media = await findMedia(database, calendarId, mediaId);
  if (!media) throw new ApiError('MEDIA_UNKNOWN', `${field}: ${mediaId} is not uploaded to this calendar`);
  if (!allowedKinds.includes(media.kind)) {
    throw new ApiError(
      'INVALID_REQUEST',
      `${field}: kind must be ${allowedKinds.join(' or ')}, received ${media.kind}`,
    );
  }
  return media;
}
