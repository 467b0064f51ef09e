import { expect, test } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import {
  COUPON,
  createDraftCalendar,
  createSentCalendar,
  getSuccessBody,
  setCurrentDay,
} from '../support/test-calendars';
import { keepCalendar, listPurchases } from '../support/test-purchases';
import { createPhotoCalendar } from '../support/test-retention';

function adoptOwner(newInstallClient: CreatorClient, recoveredOwnerKey: string) {
  return newInstallClient.requestUrl('POST', '/api/owner/adoption', { recoveredOwnerKey });
}

async function listCalendarIds(creatorClient: CreatorClient) {
  const { calendars } = await getSuccessBody(creatorClient.requestUrl('GET', '/api/calendars'));
  return new Set(calendars.map((calendar: { id: string }) => calendar.id));
}

test('a second install with the recovery code reads and edits the same calendar', async () => {
  const { server, creatorClient, photo } = await createPhotoCalendar();

  const response = await adoptOwner(new CreatorClient(server.app), creatorClient.ownerKey);

  const recoveredClient = new CreatorClient(server.app, creatorClient.ownerKey, creatorClient.calendarId);
  expect(response.statusCode).toBe(204);
  expect((await recoveredClient.requestUrl('GET', photo.url)).statusCode).toBe(200);
  expect((await listPurchases(recoveredClient)).purchases).toMatchObject([{ product: 'send' }]);
  expect((await recoveredClient.upsertDoor(3, COUPON)).statusCode).toBe(200);
});

test("the new install's calendars move to the recovered owner", async () => {
  const { server, creatorClient } = await createSentCalendar();
  const { creatorClient: newInstallClient } = await createDraftCalendar({ server });

  await adoptOwner(newInstallClient, creatorClient.ownerKey);

  expect(await listCalendarIds(creatorClient)).toEqual(
    new Set([creatorClient.calendarId, newInstallClient.calendarId]),
  );
  expect(await listCalendarIds(newInstallClient)).toEqual(new Set());
});

test("the new install's credits move to the recovered owner", async () => {
  const { server, creatorClient } = await createSentCalendar();
  const { creatorClient: newInstallClient } = await createDraftCalendar({ server });
  await keepCalendar(newInstallClient);

  await adoptOwner(newInstallClient, creatorClient.ownerKey);

  expect((await listPurchases(creatorClient)).creditCounts.keep).toBe(1);
  expect((await listPurchases(newInstallClient)).creditCounts.keep).toBe(0);
});

test("a moved calendar's later events reach the recovered owner", async () => {
  const { server, creatorClient } = await createSentCalendar();
  const newInstall = await createSentCalendar({ server });
  setCurrentDay(server, 2);
  await newInstall.recipientClient.openDoor(1);
  await adoptOwner(newInstall.creatorClient, creatorClient.ownerKey);

  await newInstall.recipientClient.openDoor(2);

  const response = await creatorClient.requestUrl('GET', '/api/events?afterCursor=0');
  expect(response.body).toMatchObject({ events: [{ kind: 'open', doorIndex: 2 }] });
});

test('an unknown recovery code moves nothing', async () => {
  const { creatorClient } = await createDraftCalendar();

  const response = await adoptOwner(creatorClient, '0'.repeat(32));

  expect(response).toMatchObject({ statusCode: 404, body: { code: 'RECOVERY_CODE_UNKNOWN' } });
  expect((await creatorClient.getCalendar()).statusCode).toBe(200);
});

test("entering the phone's own code changes nothing", async () => {
  const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 1 });
  await recipientClient.openDoor(1);

  await adoptOwner(creatorClient, creatorClient.ownerKey);

  const response = await creatorClient.requestUrl('GET', '/api/events?afterCursor=0');
  expect(response.body).toMatchObject({ events: [{ kind: 'open' }] });
});

test('a retry succeeds', async () => {
  const { server, creatorClient } = await createSentCalendar();
  const { creatorClient: newInstallClient } = await createDraftCalendar({ server });
  await adoptOwner(newInstallClient, creatorClient.ownerKey);

  expect((await adoptOwner(newInstallClient, creatorClient.ownerKey)).statusCode).toBe(204);
});
