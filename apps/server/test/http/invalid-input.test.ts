import { ERROR_STATUS_CODES } from '@advent/domain/error-codes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendRequest, type ApiResponse } from '../../dev/api-clients';
import {
  createValidFields,
  formatRequestUrl,
  listOperations,
  type RequestFields,
} from '../support/api-operations';
import { createSentCalendar } from '../support/test-calendars';
import { createTestServer, type TestServer } from '../support/test-server';

const SEED = 20_261_201;
const RANDOM_VALUE_COUNT = 4;
const BOUNDARY_VALUES = [
  undefined,
  null,
  '',
  '\0',
  '\ud800',
  '../..',
  'x'.repeat(3000),
  -1,
  1.5,
  2 ** 31,
  1e308,
  [],
  [null],
  { toJSON: 1 },
];
const MALFORMED_BODIES = [
  { contentType: 'application/json', payload: '{"title":' },
  { contentType: 'application/json', payload: '' },
  { contentType: 'application/json', payload: 'null' },
  { contentType: 'application/json', payload: '{"__proto__":{"a":1}}' },
  { contentType: 'application/json', payload: '['.repeat(20_000) + ']'.repeat(20_000) },
  { contentType: 'application/json', payload: `"${'x'.repeat(70_000)}"` },
  { contentType: 'application/xml', payload: '<a/>' },
  { contentType: 'text/plain', payload: 'text' },
  { contentType: ';', payload: 'text' },
];

/** Yields `fields` with one field at a time replaced by each boundary value and by seeded random values. */
function* generateMutations(fields: RequestFields) {
  let seed = SEED;
  for (const location of ['path', 'query', 'body'] as const) {
    for (const name of Object.keys(fields[location] ?? {})) {
      seed += 1;
      const arbitrary =
        location === 'body' ? fc.jsonValue({ stringUnit: 'binary' }) : fc.string({ unit: 'binary' });
      for (const value of [
        ...BOUNDARY_VALUES,
        ...fc.sample(arbitrary, { seed, numRuns: RANDOM_VALUE_COUNT }),
      ]) {
        yield { ...fields, [location]: { ...fields[location], [name]: value } };
      }
    }
  }
}

async function createCredentials(server: TestServer) {
  const { creatorClient, recipientClient } = await createSentCalendar({ server });
  return {
    values: { calendarId: creatorClient.calendarId, shareToken: recipientClient.shareToken },
    headers: { authorization: `Bearer ${creatorClient.ownerKey}` },
  };
}

function expectNoServerError({ statusCode, headers, body }: ApiResponse, description: string) {
  expect(statusCode, description).toBeLessThan(500);
  if (statusCode < 400 || String(headers['content-type']).startsWith('text/html')) return;
  expect(body, description).toEqual({ code: expect.any(String), message: expect.any(String) });
  expect(ERROR_STATUS_CODES[body.code], description).toBe(statusCode);
}

test('every route answers an invalid field without a server error', async () => {
  const server = await createTestServer({ environment: { RATE_LIMIT_PER_CLIENT: '100000' } });

  for (const operation of await listOperations(server)) {
    const { values, headers } = await createCredentials(server);
    const bodySchemas = operation.bodySchemas.length > 0 ? operation.bodySchemas : [undefined];
    for (const bodySchema of bodySchemas) {
      for (const fields of generateMutations(createValidFields(operation, values, bodySchema))) {
        const url = formatRequestUrl(operation, fields);
        const response = await sendRequest(server.app, {
          method: operation.method,
          url,
          headers,
          payload: fields.body,
        });

        expectNoServerError(response, `${operation.name} ${JSON.stringify(fields).slice(0, 500)}`);
      }
    }
  }
}, 120_000);

test('every route answers a malformed body without a server error', async () => {
  const server = await createTestServer();
  const writeOperations = (await listOperations(server)).filter(({ method }) => method !== 'GET');

  for (const operation of writeOperations) {
    const { values, headers } = await createCredentials(server);
    const url = formatRequestUrl(operation, createValidFields(operation, values));
    for (const { contentType, payload } of MALFORMED_BODIES) {
      const response = await sendRequest(server.app, {
        method: operation.method,
        url,
        headers: { ...headers, 'content-type': contentType },
        payload,
      });

      expectNoServerError(response, `${operation.name} ${contentType} ${payload.slice(0, 30)}`);
    }
  }
});

test.each(['/c/%E0%A4%A', '/assets/..%2F..%2Findex.html', '/assets/%00', '/assets/', '/unknown'])(
  'GET %s gets a 4xx with a code',
  async (url) => {
    const { app } = await createTestServer();

    const response = await sendRequest(app, { url });

    expect(response.statusCode).toBeGreaterThanOrEqual(400);
    expectNoServerError(response, url);
  },
);
