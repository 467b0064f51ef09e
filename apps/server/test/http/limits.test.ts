import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { CreatorClient, sendRequest } from '../../dev/api-clients';
import { countStatusCodes } from '../support/status-codes';
import { createDraftCalendar, DEFAULT_SETTINGS } from '../support/test-calendars';
import { createImage, listMediaFiles } from '../support/test-media';
import { createTestServer, type TestServer } from '../support/test-server';

const PROXY_ADDRESS = '127.0.0.1';

function requestLink(
  { app }: TestServer,
  token: string,
  forwardedFor: string,
  remoteAddress = PROXY_ADDRESS,
) {
  return sendRequest(app, {
    url: `/api/shared/${token}`,
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

describe('size limits', () => {
  test('refuses a JSON body of more than 64 kB', async () => {
    const { creatorClient } = await createDraftCalendar();

    const response = await creatorClient.upsertDoor(1, { type: 'question', text: 'x'.repeat(70_000) });

    expect(response.body).toEqual({ code: 'BODY_TOO_LARGE', message: 'body must be at most 65536 bytes' });
  });

  test('refuses an oversized upload that has no Content-Length', async () => {
    const { server, creatorClient } = await createDraftCalendar();
    const chunks = Readable.from(Array(40).fill(Buffer.alloc(65_536)));

    const response = await creatorClient.uploadMedia('audio', chunks);

    expect(response.body.code).toBe('BODY_TOO_LARGE');
    expect(await listMediaFiles(server)).toEqual([]);
  });

  test('limits the calendars of an owner under concurrent requests', async () => {
    const { app } = await createTestServer({ environment: { MAX_CALENDARS_PER_OWNER: '3' } });
    const clients = Array.from({ length: 10 }, () => new CreatorClient(app, 'a'.repeat(32)));

    const responses = await Promise.all(clients.map((client) => client.upsertCalendar(DEFAULT_SETTINGS)));

    expect(countStatusCodes(responses)).toEqual({ 200: 3, 409: 7 });
  });

  test('limits the media of a calendar under concurrent uploads', async () => {
    const { creatorClient } = await createDraftCalendar({ environment: { MAX_MEDIA_PER_CALENDAR: '3' } });
    const bytes = await createImage().jpeg().toBuffer();

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => creatorClient.uploadMedia('image', bytes)),
    );

    expect(countStatusCodes(responses)).toEqual({ 200: 3, 409: 7 });
  });
});

describe('rate limits', () => {
  const environment = { RATE_LIMIT_PER_CLIENT: '1', RATE_LIMIT_PER_ADDRESS: '3' };

  test('refuses a client over its limit, with Retry-After', async () => {
    const server = await createTestServer({ environment });
    await requestLink(server, 'first', '203.0.113.1');

    expect(await requestLink(server, 'first', '203.0.113.1')).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { code: 'RATE_LIMITED' },
    });
  });

  test('a refused client does not affect another user of its address', async () => {
    const server = await createTestServer({ environment });
    await Promise.all(Array.from({ length: 10 }, () => requestLink(server, 'first', '203.0.113.1')));

    expect((await requestLink(server, 'second', '203.0.113.1')).body.code).toBe('CALENDAR_NOT_FOUND');
  });

  test('counts each address behind the proxy separately', async () => {
    const server = await createTestServer({ environment });

    const responses = await Promise.all(
      [1, 2, 3, 4, 5].map((host) => requestLink(server, 'first', `203.0.113.${host}`)),
    );

    expect(countStatusCodes(responses)).toEqual({ 404: 5 });
  });

  test('limits an address that varies its credential', async () => {
    const server = await createTestServer({ environment });

    const responses = await Promise.all(
      ['a', 'b', 'c', 'd'].map((token) => requestLink(server, token, '203.0.113.1')),
    );

    expect(countStatusCodes(responses)).toEqual({ 404: 3, 429: 1 });
  });

  test('ignores X-Forwarded-For from an untrusted peer', async () => {
    const server = await createTestServer({ environment });
    await requestLink(server, 'first', '203.0.113.1', '198.51.100.7');

    expect((await requestLink(server, 'first', '203.0.113.2', '198.51.100.7')).body.code).toBe(
      'RATE_LIMITED',
    );
  });
});
