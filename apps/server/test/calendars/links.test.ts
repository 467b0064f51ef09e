import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { RecipientClient } from '../../dev/api-clients';
import { HOUR_MS } from '../../src/clock';
import {
  COUPON,
  createDraftCalendar,
  createSentCalendar,
  createViewClient,
  QUESTION,
  setCurrentDay,
} from '../support/test-calendars';
import { createCalendarKeptByBoth } from '../support/test-retention';

describe('link replacement', () => {
  test('moves the calendar to a new link and ends the old one', async () => {
    const { server, creatorClient, recipientClient } = await createSentCalendar();

    const { body } = await creatorClient.requestPath('POST', '/share-token', { requestId: randomUUID() });

    expect(body.shareToken).toMatch(/^[A-Za-z0-9]{22}$/);
    expect((await new RecipientClient(server.app, body.shareToken).getCalendar()).statusCode).toBe(200);
    expect((await recipientClient.getCalendar()).statusCode).toBe(404);
  });

  test('returns the same link for a retried request', async () => {
    const { creatorClient } = await createSentCalendar();
    const request = { requestId: randomUUID() };
    const firstResponse = await creatorClient.requestPath('POST', '/share-token', request);

    const secondResponse = await creatorClient.requestPath('POST', '/share-token', request);

    expect(secondResponse.body.shareToken).toBe(firstResponse.body.shareToken);
  });

  test('gives a draft no link', async () => {
    const { creatorClient } = await createDraftCalendar();

    const response = await creatorClient.requestPath('POST', '/share-token', { requestId: randomUUID() });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'CALENDAR_NOT_SENT' } });
  });

  test('is refused once the recipient keeps a copy', async () => {
    const { creatorClient } = await createCalendarKeptByBoth();

    const response = await creatorClient.requestPath('POST', '/share-token', { requestId: randomUUID() });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'ALREADY_KEPT_BY_RECIPIENT' } });
  });
});

describe('view links', () => {
  test('a preview shows every door of a draft with its date, and skips the gate', async () => {
    const { server, creatorClient } = await createDraftCalendar({ doors: { 24: COUPON } });
    await creatorClient.setSecretQuestion('Where?', 'Paris');
    const previewClient = await createViewClient(server, creatorClient, 'preview');

    const { body } = await previewClient.getCalendar();

    expect(body.viewer).toBe('preview');
    expect(body.doors[23]).toMatchObject({ content: COUPON, unlockAt: '2026-12-24T00:00:00.000Z' });
  });

  test('a preview answers an action as if it were stored, and records nothing', async () => {
    const { server, creatorClient } = await createSentCalendar();
    const previewClient = await createViewClient(server, creatorClient, 'preview');

    const response = await previewClient.redeemCoupon(1);

    expect(response.body.redeemedAt).toBe('2026-11-20T12:00:00.000Z');
    expect((await creatorClient.requestPath('GET', '/activity')).body.entries).toEqual([]);
  });

  test('the album shows only opened doors while the calendar runs', async () => {
    const calendar = await createSentCalendar({ currentDay: 3, doors: { 1: COUPON, 2: QUESTION } });
    await calendar.recipientClient.openDoor(1);
    const albumClient = await createViewClient(calendar.server, calendar.creatorClient, 'album');

    const { doors } = (await albumClient.getCalendar()).body;

    expect(doors[0].content).toEqual(COUPON);
    expect(doors[1]).not.toHaveProperty('content');
  });

  test('the album includes unopened doors once the calendar is finished', async () => {
    const { server, creatorClient } = await createSentCalendar();
    setCurrentDay(server, 24);
    const albumClient = await createViewClient(server, creatorClient, 'album');

    expect((await albumClient.getCalendar()).body.doors[0]).toMatchObject({
      content: COUPON,
      openedAt: null,
    });
  });

  test('a view link expires after an hour', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    const previewClient = await createViewClient(server, creatorClient, 'preview');

    server.clock.advanceTime(HOUR_MS);

    expect(await previewClient.getCalendar()).toMatchObject({
      statusCode: 410,
      body: { code: 'LINK_EXPIRED' },
    });
  });

  test('a view link with the signature of another link is not found', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    const [previewBody] = (await createViewClient(server, creatorClient, 'preview')).shareToken.split('.');
    const [, albumSignature] = (await createViewClient(server, creatorClient, 'album')).shareToken.split('.');

    const response = await new RecipientClient(server.app, `${previewBody}.${albumSignature}`).getCalendar();

    expect(response).toMatchObject({ statusCode: 404, body: { code: 'CALENDAR_NOT_FOUND' } });
  });
});
