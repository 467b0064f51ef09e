import { mkdir, readdir, utimes } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { sendRequest } from '../../dev/api-clients';
import { readVoiceFixture } from '../../dev/voice-fixture';
import { getStagingRootDirectory } from '../../src/features/media/media-paths';
import { deleteAbandonedUploads } from '../../src/features/media/media-store';
import { createDraftCalendar, createSentCalendar } from '../support/test-calendars';
import { fillAllDoorTypes, uploadPhoto } from '../support/test-media';
import { createTestServer, type TestServer } from '../support/test-server';

async function requestVoiceRange(range: string) {
  const { server, creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });
  await fillAllDoorTypes(creatorClient);
  const [recording] = (await recipientClient.openDoor(3)).body.media;
  return sendRequest(server.app, { url: recording.url, headers: { range } });
}

async function getUnreferencedSince({ database }: TestServer) {
  return (await database.selectFrom('media').select('unreferencedSince').executeTakeFirstOrThrow())
    .unreferencedSince;
}

describe('download', () => {
  test('serves a byte range of a recording with private caching', async () => {
    const response = await requestVoiceRange('bytes=100-199');

    expect(response).toMatchObject({
      statusCode: 206,
      headers: { 'content-type': 'audio/mp4', 'cache-control': 'private, max-age=604800, immutable' },
    });
    expect(response.bytes).toEqual((await readVoiceFixture()).subarray(100, 200));
  });

  test('answers 416 for a range past the end', async () => {
    expect((await requestVoiceRange('bytes=9999999-')).statusCode).toBe(416);
  });
});

describe('cover', () => {
  test('is visible to the recipient before any door is opened', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar();
    const photo = await uploadPhoto(creatorClient);

    await creatorClient.requestPath('PUT', '/cover', { mediaId: photo.id });

    const { cover } = (await recipientClient.getCalendar()).body;
    expect((await recipientClient.requestUrl('GET', cover.url)).headers['content-type']).toBe('image/jpeg');
  });

  test('is hidden again after its removal', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar();
    const photo = await uploadPhoto(creatorClient);
    await creatorClient.requestPath('PUT', '/cover', { mediaId: photo.id });

    await creatorClient.requestPath('PUT', '/cover', { mediaId: null });

    expect((await recipientClient.requestPath('GET', `/media/${photo.id}`)).body.code).toBe(
      'MEDIA_NOT_FOUND',
    );
  });
});

describe('cleanup', () => {
  test('media counts as referenced while the cover uses it', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    const photo = await uploadPhoto(creatorClient);
    await creatorClient.requestPath('PUT', '/cover', { mediaId: photo.id });

    await creatorClient.requestPath('DELETE', '/doors/1');

    expect(await getUnreferencedSince(server)).toBeNull();
  });

  test('media counts as unreferenced from when its last door is cleared', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    const photo = await uploadPhoto(creatorClient);
    await creatorClient.upsertDoor(1, { type: 'photo', mediaIds: [photo.id] });
    server.clock.setTime('2026-11-25T00:00:00Z');

    await creatorClient.requestPath('DELETE', '/doors/1');

    expect(await getUnreferencedSince(server)).toBe(Date.parse('2026-11-25T00:00:00Z'));
  });

  test('deletes an abandoned upload and leaves a running one', async () => {
    const { config } = await createTestServer();
    const stagingRoot = getStagingRootDirectory(config);
    await mkdir(path.join(stagingRoot, 'running'), { recursive: true });
    await mkdir(path.join(stagingRoot, 'abandoned'));
    await utimes(path.join(stagingRoot, 'abandoned'), 0, 0);

    await deleteAbandonedUploads(config);

    expect(await readdir(stagingRoot)).toEqual(['running']);
  });
});
