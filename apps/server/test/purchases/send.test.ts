import { expect, test } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import {
  createDraftCalendar,
  createSentCalendar,
  getSuccessBody,
  setCurrentDay,
} from '../support/test-calendars';
import { keepCalendar, listPurchases } from '../support/test-purchases';

test('sending creates a link and a deletion date 30 days after the last door', async () => {
  const { creatorClient } = await createDraftCalendar();

  const calendar = await getSuccessBody(creatorClient.sendCalendar());

  expect(calendar).toMatchObject({
    status: 'sent',
    sentAt: '2026-11-20T12:00:00.000Z',
    purgeAt: '2027-01-23T00:00:00.000Z',
  });
  expect(calendar.shareToken).toMatch(/^[A-Za-z0-9]{22}$/);
});

test('a draft whose dates have passed is sent and retained for 30 days from sending', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  setCurrentDay(server, 31);

  const response = await creatorClient.sendCalendar();

  expect(response.body).toMatchObject({ status: 'finished', purgeAt: '2027-01-30T12:00:00.000Z' });
});

test('a transaction that the store rejects changes nothing', async () => {
  const { creatorClient } = await createDraftCalendar();

  const response = await creatorClient.sendCalendar('unknown');

  expect(response).toMatchObject({ statusCode: 402, body: { code: 'PURCHASE_INVALID' } });
  expect((await creatorClient.getCalendar()).body).toMatchObject({ status: 'draft', shareToken: null });
  expect((await listPurchases(creatorClient)).purchases).toEqual([]);
});

test('an unknown platform gets a message that names the fields', async () => {
  const { creatorClient } = await createDraftCalendar();

  const response = await creatorClient.requestPath('POST', '/send', {
    platform: 'web',
    transactionId: 'test-1',
  });

  expect(response).toMatchObject({ statusCode: 400, body: { message: expect.stringContaining('platform') } });
});

test('concurrent requests with one transaction give one link and one purchase', async () => {
  const { creatorClient } = await createDraftCalendar();

  const calendars = await Promise.all(
    Array.from({ length: 8 }, () => getSuccessBody(creatorClient.sendCalendar('test-1'))),
  );

  expect(new Set(calendars.map((calendar) => calendar.shareToken)).size).toBe(1);
  expect((await listPurchases(creatorClient)).purchases).toEqual([
    { product: 'send', calendarId: creatorClient.calendarId, purchasedAt: '2026-11-20T12:00:00.000Z' },
  ]);
});

test('one transaction does not pay for a second calendar', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const second = await createDraftCalendar({ server, ownerKey: creatorClient.ownerKey });
  await creatorClient.sendCalendar('test-1');

  const response = await second.creatorClient.sendCalendar('test-1');

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'PURCHASE_ALREADY_USED' } });
});

test('one transaction does not pay for a second product', async () => {
  const { creatorClient } = await createDraftCalendar();
  await creatorClient.sendCalendar('test-1');

  const response = await keepCalendar(creatorClient, 'test-1');

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'PURCHASE_ALREADY_USED' } });
});

test('a recorded transaction cannot be claimed by another owner', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  await creatorClient.sendCalendar('test-1');
  const otherOwnerClient = new CreatorClient(server.app, undefined, creatorClient.calendarId);

  const response = await otherOwnerClient.sendCalendar('test-1');

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'PURCHASE_ALREADY_USED' } });
});

test('keeping clears the deletion date', async () => {
  const { creatorClient } = await createSentCalendar();

  const response = await keepCalendar(creatorClient);

  expect(response.body).toMatchObject({ keptByCreator: true, purgeAt: null, recipientKeepAllowed: false });
});

test('keeping does not unlock a door early', async () => {
  const { creatorClient, recipientClient } = await createSentCalendar();
  await keepCalendar(creatorClient);

  expect((await recipientClient.openDoor(1)).body).toMatchObject({ code: 'DOOR_LOCKED' });
});
