import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { getMediaDirectory } from '../../src/features/media/media-paths';
import { downloadExport } from '../support/test-album';
import { createSentCalendar } from '../support/test-calendars';
import { fillAllDoorTypes } from '../support/test-media';

test('a missing media file aborts the download instead of ending an incomplete ZIP', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar({ currentDay: 1 });
  const { mediaIds } = await fillAllDoorTypes(creatorClient);
  await recipientClient.openDoor(1);
  const media = { calendarId: creatorClient.calendarId, id: mediaIds[0] };
  await rm(getMediaDirectory(server.config, media), { recursive: true });

  await expect(downloadExport(server, recipientClient, 'zip')).rejects.toThrow('destroyed');
});
