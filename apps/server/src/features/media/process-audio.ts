import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import { parseBuffer } from 'music-metadata';
import { ApiError } from '../../api-error';
import { getMediaFileName } from './media-paths';
import type { MediaProperties } from './process-image';

// A recorder that stops at the limit overshoots by a few frames.
const DURATION_TOLERANCE_SECONDS = 1;

function throwUndecodable(): never {
  throw new ApiError('MEDIA_UNDECODABLE', 'body is not a complete AAC recording in an MP4 container');
}

/** Validates the recording and copies it to `outputDirectory` unchanged. */
export async function processAudio(uploadPath: string, outputDirectory: string): Promise<MediaProperties> {
  const recording = await readFile(uploadPath);
  const { format } = await parseBuffer(recording, undefined, { skipCovers: true }).catch(throwUndecodable);
  const { codec, duration } = format;
  if (!codec && !duration) throwUndecodable();
  if (codec !== 'MPEG-4/AAC' || format.hasVideo) {
    throw new ApiError(
      'MEDIA_TYPE_UNSUPPORTED',
      `body must be AAC audio in an MP4 container, received ${format.hasVideo ? 'video' : (codec ?? 'another codec')}`,
    );
  }
  if (!duration) throwUndecodable();
  if (duration > MAX_VOICE_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new ApiError(
      'AUDIO_TOO_LONG',
      `body must be at most ${MAX_VOICE_SECONDS} s long, received ${duration.toFixed(1)} s`,
    );
  }
  await copyFile(uploadPath, path.join(outputDirectory, getMediaFileName('audio')));
  const durationSec = Math.min(MAX_VOICE_SECONDS, Math.max(1, Math.round(duration)));
  return { width: null, height: null, bytes: recording.length, durationSec, placeholderColor: null };
}
