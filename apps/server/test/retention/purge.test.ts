import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock';
import { getCalendarDirectory } from '../../src/features/media/media-paths';
import { requestFileCleanup } from '../../src/features/retention/file-cleanup-queries';
import { purgeExpiredData } from '../../src/features/retention/purge-expired-data';
import { findFilesContaining, findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import { COUPON, createDraftCalendar, DEFAULT_SETTINGS } from '../support/test-calendars';
import { runJob } from '../support/test-jobs';
import { uploadPhoto } from '../support/test-media';
import { createKeepableCalendar, createPhotoCalendar } from '../support/test-retention';
import type { TestServer } from '../support/test-server';

function runPurgeAt(server: TestServer, instant: string) {
  server.clock.setTime(instant);
  return runJob(server, purgeExpiredData);
}

function runPurgeAfter(server: TestServer, durationMs: number) {
  server.clock.advanceTime(durationMs);
  return runJob(server, purgeExpiredData);
}

async function writeCachedPdf(server: TestServer, calendarId: string) {
  const cacheDirectory = path.join(getCalendarDirectory(server.config, calendarId), 'album');
  await mkdir(cacheDirectory, { recursive: true });
  await writeFile(path.join(cacheDirectory, 'cached.pdf'), 'Our December');
}

describe('sent calendars', () => {
  test('acceptance 11: the link has ended 31 days after the last door, before any purge', async () => {
    const { server, recipientClient } = await createPhotoCalendar();
    server.clock.setTime('2027-01-24T00:00:00Z');

    const page = await recipientClient.getPage();

    expect(page.statusCode).toBe(410);
    expect(page.body).toContain('"access":"ended"');
  });

  test('a calendar remains until its purge time', async () => {
    const { server, recipientClient } = await createPhotoCalendar();

    await runPurgeAt(server, '2027-01-22T23:59:59.999Z');

    expect((await recipientClient.getCalendar()).statusCode).toBe(200);
  });

  test('a purge deletes the content, the media and cached PDFs', async () => {
    const { server, creatorClient } = await createPhotoCalendar();
    await writeCachedPdf(server, creatorClient.calendarId);

    await runPurgeAt(server, '2027-01-23T00:00:00Z');

    expect(await findTablesContaining(server, 'Our December')).toEqual([]);
    expect(await findFilesContaining(server, 'Our December')).toEqual([]);
    expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
  });

  test('only the ledger and a tombstone remain', async () => {
    const { server, creatorClient } = await createPhotoCalendar();

    await runPurgeAt(server, '2027-01-23T00:00:00Z');

    expect(await findTablesContaining(server, creatorClient.calendarId)).toEqual(['purchases', 'tombstones']);
  });

  test('a kept calendar and its media are never purged', async () => {
    const { server, creatorClient, photo } = await createKeepableCalendar();

    await runPurgeAt(server, '2046-12-01T00:00:00Z');

    expect((await creatorClient.requestUrl('GET', photo.url)).statusCode).toBe(200);
  });
});

describe('idle drafts', () => {
  test('a draft and its media are deleted after 180 idle days', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    await uploadPhoto(creatorClient);

    await runPurgeAfter(server, 180 * DAY_MS);

    expect((await creatorClient.getCalendar()).statusCode).toBe(404);
    expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
  });

  test('an edit restarts the idle period', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    server.clock.advanceTime(DAY_MS);
    await creatorClient.upsertDoor(2, COUPON);

    await runPurgeAfter(server, 179 * DAY_MS);

    expect((await creatorClient.getCalendar()).statusCode).toBe(200);
  });

  test('a pending cleanup leaves the new media of a draft that is uploaded again', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    await runPurgeAfter(server, 180 * DAY_MS);
    await requestFileCleanup(server.database, creatorClient.calendarId);
    await creatorClient.upsertCalendar(DEFAULT_SETTINGS);
    const photo = await uploadPhoto(creatorClient);

    await runPurgeAfter(server, HOUR_MS);

    expect((await creatorClient.requestUrl('GET', photo.url)).statusCode).toBe(200);
  });
});

describe('unreferenced media', () => {
  test('is deleted after 7 days, with the cached PDFs that can contain it', async () => {
    const { server, creatorClient, photo } = await createPhotoCalendar();
    const unusedPhoto = await uploadPhoto(creatorClient);
    await writeCachedPdf(server, creatorClient.calendarId);

    await runPurgeAfter(server, 7 * DAY_MS);

    expect((await creatorClient.requestUrl('GET', unusedPhoto.url)).statusCode).toBe(404);
    const remainingNames = await readdir(getCalendarDirectory(server.config, creatorClient.calendarId));
    expect(remainingNames).toEqual([photo.id]);
  });

  test('counts its 7 days from the last use', async () => {
    const { server, creatorClient, photo } = await createPhotoCalendar();
    server.clock.advanceTime(5 * DAY_MS);
    await creatorClient.upsertDoor(2, COUPON);

    await runPurgeAfter(server, 6 * DAY_MS);

    expect((await creatorClient.requestUrl('GET', photo.url)).statusCode).toBe(200);
  });
});
