import { mkdir, readdir, utimes } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { getStagingRootDirectory } from '../../src/features/media/media-paths';
import { deleteAbandonedUploads } from '../../src/features/media/media-store';
import { createDraftCalendar } from '../support/test-calendars';
import { uploadPhoto } from '../support/test-media';
import { createTestServer, type TestServer } from '../support/test-server';

async function getUnreferencedSince({ database }: TestServer) {
  return (await database.selectFrom('media').select('unreferencedSince').executeTakeFirstOrThrow())
    .unreferencedSince;
}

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

  await deleteAbandonedUploads({ config });

  expect(await readdir(stagingRoot)).toEqual(['running']);
});
