import { rm } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { MAX_AUDIO_BYTES, MAX_IMAGE_BYTES } from '@advent/domain/limits';
import type { MediaKind } from '@advent/domain/options';
import PQueue from 'p-queue';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import type { Database, MediaRow } from '../../database/tables';
import { getOwnedCalendar, writeOwnedCalendar, type CalendarRequest } from '../calendars/owner-access';
import { insertMedia, listMedia } from './media-queries';
import { flushStagedFiles, publishStagedFiles, withStagingDirectory } from './media-store';
import { processAudio } from './process-audio';
import { processImage, type MediaProperties } from './process-image';
import { receiveBody } from './receive-body';

type UploadRequest = CalendarRequest & {
  raw: IncomingMessage;
  params: { mediaId: string };
  query: { kind: MediaKind };
};

const MAX_WAITING_UPLOAD_COUNT = 100;

// Decoded pixels dominate the process's memory, so all requests share one bounded queue.
const processingQueue = new PQueue({ concurrency: 2 });

/** Returns the stored media if the upload is a retry. Throws if new media would exceed `maxMediaCount`. */
async function findRetriedUpload(
  database: Database,
  { calendarId, mediaId }: UploadRequest['params'],
  maxMediaCount: number,
): Promise<MediaRow | undefined> {
  const calendarMedia = await listMedia(database, calendarId);
  const storedMedia = calendarMedia.find((media) => media.id === mediaId);
  if (!storedMedia && calendarMedia.length >= maxMediaCount) {
    throw new ApiError('MEDIA_LIMIT_REACHED', `a calendar can have at most ${maxMediaCount} media files`);
  }
  return storedMedia;
}

async function stageUpload(
  { raw, query }: UploadRequest,
  stagingDirectory: string,
): Promise<MediaProperties> {
  const { kind } = query;
  const uploadPath = path.join(stagingDirectory, 'upload');
  await receiveBody(raw, uploadPath, kind === 'audio' ? MAX_AUDIO_BYTES : MAX_IMAGE_BYTES);
  if (processingQueue.size >= MAX_WAITING_UPLOAD_COUNT) {
    throw new ApiError('SERVER_BUSY', `${MAX_WAITING_UPLOAD_COUNT} uploads are waiting; retry later`);
  }
  const properties = await processingQueue.add(() =>
    kind === 'audio'
      ? processAudio(uploadPath, stagingDirectory)
      : processImage(uploadPath, stagingDirectory, kind),
  );
  await rm(uploadPath);
  await flushStagedFiles(stagingDirectory);
  return properties;
}

/** A media id is immutable: a second upload returns the first one's result. */
export async function uploadMedia(context: AppContext, request: UploadRequest): Promise<MediaRow> {
  const { config, database } = context;
  const { params, query } = request;
  await getOwnedCalendar(context, request);
  const storedMedia = await findRetriedUpload(database, params, config.limits.mediaPerCalendar);
  if (storedMedia) return storedMedia;

  return withStagingDirectory(config, async (stagingDirectory) => {
    const properties = await stageUpload(request, stagingDirectory);
    // The calendar can be deleted or filled during the upload, so both checks repeat under its lock.
    return writeOwnedCalendar(context, request, async (transaction, calendar, now) => {
      const concurrentMedia = await findRetriedUpload(transaction, params, config.limits.mediaPerCalendar);
      if (concurrentMedia) return concurrentMedia;
      const media = {
        ...properties,
        calendarId: calendar.id,
        id: params.mediaId,
        kind: query.kind,
        unreferencedSince: now,
      };
      await insertMedia(transaction, media);
      await publishStagedFiles(config, stagingDirectory, media);
      return media;
    });
  });
}
