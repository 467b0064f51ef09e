import { expect, test } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import { hashSecret } from '../../src/security/hash';
import { findFilesContaining, findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import { createDraftCalendar, createSentCalendar } from '../support/test-calendars';
import { keepCalendar, listPurchases } from '../support/test-purchases';
import { createCalendarKeptByBoth, createKeepableCalendar, deleteCalendar } from '../support/test-retention';

async function deleteOwnerData(creatorClient: CreatorClient) {
  expect((await creatorClient.requestUrl('DELETE', '/api/owner')).statusCode).toBe(204);
}

test('deletes drafts and kept calendars, and leaves the owner only in the ledger', async () => {
  const { server, creatorClient, recipientClient } = await createKeepableCalendar({ currentDay: 1 });
  await createDraftCalendar({ server, ownerKey: creatorClient.ownerKey });
  await recipientClient.openDoor(1);

  await deleteOwnerData(creatorClient);

  expect(await findTablesContaining(server, hashSecret(creatorClient.ownerKey))).toEqual(['purchases']);
  expect(await findFilesContaining(server, 'Our December')).toEqual([]);
  expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
});

test('leaves a copy that the recipient has kept', async () => {
  const { creatorClient, recipientClient } = await createCalendarKeptByBoth({ currentDay: 1 });

  await deleteOwnerData(creatorClient);

  expect((await creatorClient.getCalendar()).statusCode).toBe(410);
  expect((await recipientClient.openDoor(1)).statusCode).toBe(200);
});

test('ends the time that was left to a recipient', async () => {
  const { creatorClient, recipientClient } = await createKeepableCalendar();
  await deleteCalendar(creatorClient, { leaveRecipientTime: true });

  await deleteOwnerData(creatorClient);

  expect((await recipientClient.getCalendar()).statusCode).toBe(410);
});

test("leaves another owner's calendar", async () => {
  const { server, creatorClient } = await createSentCalendar();
  const otherOwner = await createSentCalendar({ server });

  await deleteOwnerData(creatorClient);

  expect((await otherOwner.creatorClient.getCalendar()).statusCode).toBe(200);
});

test('leaves an unspent credit recoverable with the recovery code', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  await keepCalendar(creatorClient);
  await deleteOwnerData(creatorClient);

  const adoption = await new CreatorClient(server.app).requestUrl('POST', '/api/owner/adoption', {
    recoveredOwnerKey: creatorClient.ownerKey,
  });

  expect(adoption.statusCode).toBe(204);
  expect((await listPurchases(creatorClient)).creditCounts.keep).toBe(1);
});
