import { expect, test, vi } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import { ApiError } from '../../src/api-error';
import { createDraftCalendar, getSuccessBody } from '../support/test-calendars';
import { listPurchases, recordPurchase } from '../support/test-purchases';
import { createTestServer } from '../support/test-server';

type Draft = Awaited<ReturnType<typeof createDraftCalendar>>;

const TRANSACTION_ID = 'test-interrupted';

function failNextVerification({ server }: Draft, error: Error) {
  vi.spyOn(server.purchaseVerifier, 'verifyPurchase').mockRejectedValueOnce(error);
}

const INTERRUPTIONS: Record<string, (draft: Draft) => Promise<void>> = {
  'before the app reaches the server': () => Promise.resolve(),
  'by a store outage during verification': async (draft) => {
    failNextVerification(draft, new ApiError('STORE_UNAVAILABLE', 'injected outage'));
    expect((await draft.creatorClient.sendCalendar(TRANSACTION_ID)).statusCode).toBe(503);
  },
  'while the payment is pending': async (draft) => {
    failNextVerification(draft, new ApiError('PURCHASE_PENDING', 'injected pending state'));
    expect((await draft.creatorClient.sendCalendar(TRANSACTION_ID)).statusCode).toBe(409);
  },
  'between the ledger commit and delivery': async ({ server, creatorClient }) => {
    vi.spyOn(server.database, 'transaction').mockImplementationOnce(() => {
      throw new Error('injected crash');
    });
    expect((await creatorClient.sendCalendar(TRANSACTION_ID)).statusCode).toBe(500);
  },
  'after the commit, before the app finishes the transaction': async ({ creatorClient }) => {
    await getSuccessBody(creatorClient.sendCalendar(TRANSACTION_ID));
  },
  'after a replay, before the app finishes the transaction': async ({ creatorClient }) => {
    await getSuccessBody(recordPurchase(creatorClient, 'send', TRANSACTION_ID));
  },
};

test.each(Object.entries(INTERRUPTIONS))(
  'a purchase interrupted %s ends in one charge and one sent calendar',
  async (_description, interrupt) => {
    const draft = await createDraftCalendar();
    const { ownerKey, calendarId } = draft.creatorClient;
    await interrupt(draft);
    const restartedServer = await createTestServer({ storage: draft.server.storage });
    const creatorClient = new CreatorClient(restartedServer.app, ownerKey, calendarId);

    const replay = await recordPurchase(creatorClient, 'send', TRANSACTION_ID);

    expect(replay.body).toEqual({ outcome: 'applied' });
    expect((await creatorClient.getCalendar()).body).toMatchObject({ status: 'sent' });
    expect(await listPurchases(creatorClient)).toMatchObject({
      purchases: [{ product: 'send', calendarId }],
      creditCounts: { send: 0, keep: 0 },
    });
  },
);

test('a replay returns the same link while the store is unavailable', async () => {
  const draft = await createDraftCalendar();
  const { shareToken } = await getSuccessBody(draft.creatorClient.sendCalendar(TRANSACTION_ID));
  failNextVerification(draft, new ApiError('STORE_UNAVAILABLE', 'injected outage'));

  const replay = await draft.creatorClient.sendCalendar(TRANSACTION_ID);

  expect(replay.body).toMatchObject({ shareToken });
});
