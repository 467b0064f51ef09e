import { expect, test } from 'vitest';
import { CreatorClient, sendRequest } from '../../dev/api-clients';
import { createDraftCalendar, createSentCalendar } from '../support/test-calendars';
import { accessKeptCopy, createCalendarKeptByBoth, KEEP_CODE } from '../support/test-retention';

async function openDoorWithBody(contentType: string, payload: string) {
  const { server, recipientClient } = await createSentCalendar({ currentDay: 1 });
  return sendRequest(server.app, {
    method: 'POST',
    url: `/api/shared/${recipientClient.shareToken}/doors/1/open`,
    headers: { 'content-type': contentType },
    payload,
  });
}

test.each([
  ['application/json', ''],
  ['application/json; charset=utf-8', '{}'],
  ['application/x-www-form-urlencoded', ''],
])('a route without a body accepts Content-Type %s with %j', async (contentType, payload) => {
  expect((await openDoorWithBody(contentType, payload)).statusCode).toBe(200);
});

test('a body of another type gets 415, naming the required one', async () => {
  expect(await openDoorWithBody('text/plain', '{}')).toMatchObject({
    statusCode: 415,
    body: { message: 'Content-Type must be application/json' },
  });
});

test('an owner key and a calendar id ignore case', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const { ownerKey, calendarId } = creatorClient;

  const upperCaseClient = new CreatorClient(server.app, ownerKey.toUpperCase(), calendarId.toUpperCase());

  expect((await upperCaseClient.getCalendar()).body.id).toBe(calendarId);
});

test('a keep code ignores case', async () => {
  const { recipientClient } = await createCalendarKeptByBoth();

  expect((await accessKeptCopy(recipientClient, KEEP_CODE.toLowerCase())).statusCode).toBe(200);
});

test('a request id need not be a UUID', async () => {
  const { recipientClient } = await createSentCalendar({ currentDay: 1 });
  await recipientClient.openDoor(1);

  expect((await recipientClient.redeemCoupon(1, 'first-tap')).statusCode).toBe(200);
});

test.each([
  ['👍🏽', 200],
  ['👨‍👩‍👧', 200],
  ['👍👍', 400],
  ['1', 400],
  ['<b>', 400],
])('the reaction %s gets %i', async (emoji, expectedStatusCode) => {
  const { recipientClient } = await createSentCalendar({ currentDay: 1 });
  await recipientClient.openDoor(1);

  expect((await recipientClient.setReaction(1, emoji)).statusCode).toBe(expectedStatusCode);
});
