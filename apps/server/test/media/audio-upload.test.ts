import { expect, test } from 'vitest';
import { readVoiceFixture } from '../../dev/voice-fixture';
import { createDraftCalendar } from '../support/test-calendars';
import { createImage } from '../support/test-media';

// Offsets from the type field of a version 0 `mdhd` box.
const TIME_SCALE_OFFSET = 16;
const DURATION_OFFSET = 20;

async function createRecording(durationSeconds: number) {
  const recording = await readVoiceFixture();
  const headerIndex = recording.indexOf('mdhd');
  const timeScale = recording.readUInt32BE(headerIndex + TIME_SCALE_OFFSET);
  recording.writeUInt32BE(Math.round(durationSeconds * timeScale), headerIndex + DURATION_OFFSET);
  return recording;
}

async function uploadRecording(bytes: Buffer) {
  const { creatorClient } = await createDraftCalendar();
  return creatorClient.uploadMedia('audio', bytes);
}

test('reports the duration of a recording', async () => {
  expect((await uploadRecording(await readVoiceFixture())).body).toMatchObject({
    kind: 'audio',
    durationSec: 8,
  });
});

test('reports a recording of 60.9 s as 60', async () => {
  expect((await uploadRecording(await createRecording(60.9))).body.durationSec).toBe(60);
});

test('refuses a recording of 70 s and names the limit', async () => {
  expect(await uploadRecording(await createRecording(70))).toMatchObject({
    statusCode: 422,
    body: { code: 'AUDIO_TOO_LONG', message: expect.stringContaining('60 s') },
  });
});

test('refuses another codec and names AAC', async () => {
  const recording = await readVoiceFixture();
  recording.write('alac', recording.indexOf('mp4a'));

  expect(await uploadRecording(recording)).toMatchObject({
    statusCode: 415,
    body: { code: 'MEDIA_TYPE_UNSUPPORTED', message: expect.stringContaining('AAC') },
  });
});

test('refuses a truncated recording', async () => {
  const recording = (await readVoiceFixture()).subarray(0, 10_000);

  expect((await uploadRecording(recording)).body.code).toBe('MEDIA_UNDECODABLE');
});

test('refuses an image as a recording', async () => {
  expect((await uploadRecording(await createImage().jpeg().toBuffer())).body.code).toBe('MEDIA_UNDECODABLE');
});

test('refuses a recording of more than 2 MB', async () => {
  expect((await uploadRecording(Buffer.alloc(2_097_153))).body).toEqual({
    code: 'BODY_TOO_LARGE',
    message: 'body must be at most 2097152 bytes',
  });
});
