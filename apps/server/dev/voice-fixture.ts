import { readFile } from 'node:fs/promises';

/** Returns 8 seconds of synthesized chimes, as AAC in an MP4 container. */
export function readVoiceFixture(): Promise<Buffer> {
  return readFile(new URL('./fixtures/voice-note.m4a', import.meta.url));
}
