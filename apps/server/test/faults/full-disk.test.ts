import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createDraftCalendar } from '../support/test-calendars';
import { createImage, listMediaFiles } from '../support/test-media';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const STORAGE_FULL_RESPONSE = { statusCode: 507, body: { code: 'STORAGE_FULL' } };

test('an upload that fills the disk gets 507, leaves no file and succeeds on retry', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const bytes = await createImage().jpeg().toBuffer();
  const writeFileMock = vi.mocked(writeFile);
  const originalWriteFile = writeFileMock.getMockImplementation();
  writeFileMock
    .mockImplementationOnce(originalWriteFile)
    .mockImplementationOnce(originalWriteFile)
    .mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));

  const response = await creatorClient.uploadMedia('image', bytes);

  expect(response).toMatchObject(STORAGE_FULL_RESPONSE);
  expect(await listMediaFiles(server)).toEqual([]);
  expect((await creatorClient.uploadMedia('image', bytes)).statusCode).toBe(200);
});

test('a write to a full SQLite file gets 507 and succeeds once there is space', async () => {
  const { server, creatorClient } = await createDraftCalendar({ environment: { DATABASE_URL: '' } });
  const longQuestion = { type: 'question', text: '🎄'.repeat(1000) };
  // SQLite raises the limit to the file's current size.
  await sql`PRAGMA max_page_count = 1`.execute(server.database);

  const response = await creatorClient.upsertDoor(1, longQuestion);
  await sql`PRAGMA max_page_count = 100000`.execute(server.database);

  expect(response).toMatchObject(STORAGE_FULL_RESPONSE);
  expect((await creatorClient.upsertDoor(1, longQuestion)).statusCode).toBe(200);
});
