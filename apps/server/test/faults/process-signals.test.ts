import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import { startServerProcess, type ServerProcess } from '../support/server-process';
import { createDraftCalendar, DEFAULT_SETTINGS } from '../support/test-calendars';
import { createImage } from '../support/test-media';
import { createTestServer } from '../support/test-server';
import { createTestStorage } from '../support/test-storage';

// The number of acknowledged doors at which each round kills the server.
const KILL_AT_COUNTS = [1, 6, 11];
const OWNER_KEY = 'a'.repeat(32);

/** Uploads and fills doors concurrently, and kills the server at the `killAtCount`th acknowledgement. */
async function writeUntilKilled(host: ServerProcess, killAtCount: number) {
  const calendarId = randomUUID();
  const photo = await createImage(800, 600).jpeg().toBuffer();
  const acknowledged = { calendarId, mediaIds: [], doorIndexes: [] };

  async function writePath(path: string, body: object) {
    const response = await host.sendRequest('PUT', `/api/calendars/${calendarId}${path}`, {
      body,
      ownerKey: OWNER_KEY,
    });
    expect(response.statusCode).toBe(200);
  }

  async function fillDoor(doorIndex: number) {
    const mediaId = randomUUID();
    await writePath(`/media/${mediaId}?kind=image`, photo);
    acknowledged.mediaIds.push(mediaId);
    await writePath(`/doors/${doorIndex}`, { type: 'photo', mediaIds: [mediaId] });
    acknowledged.doorIndexes.push(doorIndex);
    if (acknowledged.doorIndexes.length === killAtCount) await host.stopProcess('SIGKILL');
  }

  await writePath('', DEFAULT_SETTINGS);
  await Promise.allSettled(Array.from({ length: 24 }, (_, offset) => fillDoor(offset + 1)));
  expect(acknowledged.doorIndexes.length).toBeGreaterThanOrEqual(killAtCount);
  return acknowledged;
}

test('SIGTERM lets a running upload finish, then exits with 0', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const host = await startServerProcess(server.storage);
  const upload = http.request(
    `${host.address}/api/calendars/${creatorClient.calendarId}/media/${randomUUID()}?kind=image`,
    {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${creatorClient.ownerKey}`,
        'content-type': 'image/jpeg',
        expect: '100-continue',
      },
    },
  );
  await once(upload, 'continue');

  const exitCodePromise = host.stopProcess('SIGTERM');
  await vi.waitFor(() => expect(host.sendRequest('GET', '/health')).rejects.toThrow(), { timeout: 10_000 });
  const [response] = await once(upload.end(await createImage().jpeg().toBuffer()), 'response');

  expect(await json(response)).toMatchObject({ width: 60, height: 40 });
  expect(await exitCodePromise).toBe(0);
});

test('SIGKILL loses no acknowledged write and leaves no partial file visible', async () => {
  const storage = await createTestStorage();
  const rounds = [];
  for (const killAtCount of KILL_AT_COUNTS) {
    rounds.push(await writeUntilKilled(await startServerProcess(storage), killAtCount));
  }

  const { app } = await createTestServer({ storage });
  for (const { calendarId, mediaIds, doorIndexes } of rounds) {
    const creatorClient = new CreatorClient(app, OWNER_KEY, calendarId);
    const { media, doors } = (await creatorClient.getCalendar()).body;
    expect(media.map(({ id }) => id)).toEqual(expect.arrayContaining(mediaIds));
    expect(doors.filter((door) => door.content).map((door) => door.index)).toEqual(
      expect.arrayContaining(doorIndexes),
    );
    for (const url of media.flatMap(({ url }) => [url, `${url}?size=medium`, `${url}?size=thumbnail`])) {
      const { bytes } = await creatorClient.requestUrl('GET', url);
      await expect(sharp(bytes).raw().toBuffer()).resolves.toBeInstanceOf(Buffer);
    }
  }
}, 90_000);
