import { createApiClient } from '../../src/api/api-client';
import { getErrorText } from '../../src/api/error-text';
import { createTestStorage } from '../support/test-storage';

const EMPTY_LIST = JSON.stringify({ serverNow: '2026-12-01T00:00:00.000Z', calendars: [] });

function createResponder(status: number, body: string) {
  return async () => ({ status, text: async () => body }) as Response;
}

function waitForAbort(_url: string, { signal }: RequestInit) {
  return new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject));
}

function createClient() {
  const fetch = jest.fn<Promise<Response>, [string, RequestInit]>();
  const statuses: string[] = [];
  const services = {
    apiUrl: 'http://127.0.0.1',
    fetch,
    secureStorage: createTestStorage(new Map()),
    getRandomBytes: (byteCount: number) => new Uint8Array(byteCount).fill(10),
  };
  return { api: createApiClient(services, (status) => statuses.push(status)), fetch, statuses };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the owner key as 32 hexadecimal characters', async () => {
  const { api, fetch } = createClient();
  fetch.mockImplementation(createResponder(200, EMPTY_LIST));

  await api.listCalendars();

  expect(fetch.mock.calls[0]?.[1].headers).toEqual({
    Authorization: 'Bearer 0a0a0a0a0a0a0a0a0a0a0a0a0a0a0a0a',
  });
});

test('reports a slow server after 8 seconds and repeats the request', async () => {
  const { api, fetch, statuses } = createClient();
  fetch.mockImplementationOnce(waitForAbort).mockImplementationOnce(createResponder(200, EMPTY_LIST));

  const request = api.listCalendars();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await request).toMatchObject({ calendars: [] });
  expect(statuses).toEqual(['slow', 'reachable']);
});

test('fails after the second timeout', async () => {
  const { api, fetch, statuses } = createClient();
  fetch.mockImplementation(waitForAbort);

  const failure = api.listCalendars().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(16_000);

  expect(await failure).toMatchObject({ code: 'TIMEOUT' });
  expect(statuses).toEqual(['slow', 'unreachable']);
});

test.each([200, 404, 502])('treats an HTML page with status %i as an unreachable server', async (status) => {
  const { api, fetch, statuses } = createClient();
  fetch.mockImplementation(createResponder(status, '<html>Sign in to the Wi-Fi</html>'));

  await expect(api.listCalendars()).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });

  expect(statuses).toEqual(['unreachable']);
});

test('shows a refusal in the user’s words', async () => {
  const { api, fetch } = createClient();
  fetch.mockImplementation(
    createResponder(409, JSON.stringify({ code: 'CALENDAR_EMPTY', message: 'doors is empty' })),
  );

  expect(await api.listCalendars().catch(getErrorText)).toBe('Fill at least one door first.');
});
