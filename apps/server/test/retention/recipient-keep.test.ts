import { describe, expect, test } from 'vitest';
import { RecipientClient } from '../../dev/api-clients';
import { findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import { createSentCalendar, createViewClient, getSuccessBody } from '../support/test-calendars';
import { keepCalendar } from '../support/test-purchases';
import {
  accessKeptCopy,
  createCalendarKeptByBoth,
  createKeepableCalendar,
  deleteCalendar,
  deleteRecipientCopy,
  KEEP_CODE,
  keepRecipientCopy,
  OTHER_KEEP_CODE,
  setRecipientKeepAllowed,
} from '../support/test-retention';

describe('permission', () => {
  test('requires the keep purchase', async () => {
    const { creatorClient } = await createSentCalendar();

    const response = await setRecipientKeepAllowed(creatorClient, true);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'KEEP_PURCHASE_REQUIRED' } });
  });

  test('can be withdrawn until it is used', async () => {
    const { creatorClient, recipientClient } = await createKeepableCalendar();
    await setRecipientKeepAllowed(creatorClient, false);

    const response = await keepRecipientCopy(recipientClient);

    expect(response).toMatchObject({ statusCode: 403, body: { code: 'KEEP_NOT_ALLOWED' } });
  });

  test('cannot be withdrawn after it is used', async () => {
    const { creatorClient } = await createCalendarKeptByBoth();

    const response = await setRecipientKeepAllowed(creatorClient, false);

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'ALREADY_KEPT_BY_RECIPIENT' } });
  });
});

describe('keeping', () => {
  test('repeats the success for the same code', async () => {
    const { recipientClient } = await createCalendarKeptByBoth();

    const response = await keepRecipientCopy(recipientClient);

    expect(response).toMatchObject({ statusCode: 200, body: { keepStatus: 'kept', purgeAt: null } });
  });

  test('accepts one of two concurrent codes', async () => {
    const { recipientClient } = await createKeepableCalendar();

    const responses = await Promise.all(
      [KEEP_CODE, OTHER_KEEP_CODE].map((keepCode) => keepRecipientCopy(recipientClient, keepCode)),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  test('does not store the code', async () => {
    const { server } = await createCalendarKeptByBoth();

    expect(await findTablesContaining(server, KEEP_CODE)).toEqual([]);
  });

  test("rejects another calendar's code", async () => {
    const { server } = await createCalendarKeptByBoth();
    const { creatorClient, recipientClient } = await createSentCalendar({ server });
    await keepCalendar(creatorClient);
    await setRecipientKeepAllowed(creatorClient, true);

    expect((await keepRecipientCopy(recipientClient)).body).toMatchObject({ code: 'INVALID_REQUEST' });
  });

  test('requires passing the gate', async () => {
    const { creatorClient, recipientClient } = await createKeepableCalendar();
    await creatorClient.setSecretQuestion('Where did we meet?', 'Paris');

    expect((await keepRecipientCopy(recipientClient)).body).toMatchObject({ code: 'GATE_REQUIRED' });
  });

  test('is refused in the preview', async () => {
    const { server, creatorClient } = await createKeepableCalendar();
    const previewClient = await createViewClient(server, creatorClient, 'preview');

    expect((await keepRecipientCopy(previewClient)).body).toMatchObject({ code: 'KEEP_NOT_ALLOWED' });
  });
});

describe('access by keep code', () => {
  test('returns the link and passes the gate', async () => {
    const { creatorClient, recipientClient } = await createCalendarKeptByBoth();
    await creatorClient.setSecretQuestion('Where did we meet?', 'Paris');

    const response = await accessKeptCopy(recipientClient);

    expect(response.body).toEqual({ url: `/c/${recipientClient.shareToken}` });
    expect((await recipientClient.getCalendar()).body).toMatchObject({ access: 'granted' });
  });

  test('rejects an unknown code', async () => {
    const { recipientClient } = await createCalendarKeptByBoth();

    const response = await accessKeptCopy(recipientClient, OTHER_KEEP_CODE);

    expect(response).toMatchObject({ statusCode: 403, body: { code: 'KEEP_CODE_WRONG' } });
  });
});

describe('deleting the copy', () => {
  test('requires its keep code', async () => {
    const { recipientClient } = await createCalendarKeptByBoth();

    const response = await deleteRecipientCopy(recipientClient, OTHER_KEEP_CODE);

    expect(response).toMatchObject({ statusCode: 403, body: { code: 'KEEP_CODE_WRONG' } });
  });

  test("ends the recipient's link and code", async () => {
    const { recipientClient } = await createCalendarKeptByBoth();

    await deleteRecipientCopy(recipientClient);

    expect((await recipientClient.getCalendar()).statusCode).toBe(410);
    expect((await accessKeptCopy(recipientClient)).statusCode).toBe(403);
  });

  test("leaves the creator's copy with a new link", async () => {
    const { server, creatorClient, recipientClient } = await createCalendarKeptByBoth();

    await deleteRecipientCopy(recipientClient);

    const calendar = await getSuccessBody(creatorClient.getCalendar());
    expect(calendar).toMatchObject({ keptByCreator: true, keptByRecipient: false, purgeAt: null });
    expect((await new RecipientClient(server.app, calendar.shareToken).getCalendar()).statusCode).toBe(200);
  });

  test('purges a calendar that the creator has deleted', async () => {
    const { server, creatorClient, recipientClient } = await createCalendarKeptByBoth();
    await deleteCalendar(creatorClient);

    await deleteRecipientCopy(recipientClient);

    expect(await findTablesContaining(server, 'Our December')).toEqual([]);
    expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
  });

  test('succeeds on a retry', async () => {
    const { recipientClient } = await createCalendarKeptByBoth();
    await deleteRecipientCopy(recipientClient);

    expect((await deleteRecipientCopy(recipientClient)).statusCode).toBe(204);
  });
});
