import { drawSamplePhoto } from '@advent/design/artwork/sample-photo';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

export function createPhoto(variant: number, width = 900, height = 900) {
  return sharp(Buffer.from(drawSamplePhoto(variant, width, height)))
    .resize(width, height)
    .jpeg()
    .toBuffer();
}

export async function createPhotoUri(variant: number, width?: number, height?: number) {
  return `data:image/jpeg;base64,${(await createPhoto(variant, width, height)).toString('base64')}`;
}

export async function readVoiceNoteUri() {
  const path = new URL('../../apps/server/dev/fixtures/voice-note.m4a', import.meta.url);
  return `data:audio/mp4;base64,${await readFile(path, 'base64')}`;
}
