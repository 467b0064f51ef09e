import { describe, expect, test } from 'vitest';
import { createCertificateChain } from './certificate-chain';
import { APP_STORE_CLAIM, startMockAppStore } from './mock-app-store';

describe('verifyPurchase', () => {
  test('accepts a production transaction without asking the sandbox', async () => {
    const { verifier, requestedEnvironments } = await startMockAppStore();

    await verifier.verifyPurchase(APP_STORE_CLAIM);

    expect(requestedEnvironments).toEqual(['Production']);
  });

  test('accepts an upper-case appAccountToken', async () => {
    const appAccountToken = APP_STORE_CLAIM.calendarId.toUpperCase();
    const { verifier } = await startMockAppStore({ transactions: [{ appAccountToken }] });

    await expect(verifier.verifyPurchase(APP_STORE_CLAIM)).resolves.toBeUndefined();
  });

  test.each([
    ['does not know the transaction', {}],
    ['answers 401', { Production: 401 }],
  ])('falls back to the sandbox when production %s', async (_description, failureStatusCodes) => {
    const { verifier, requestedEnvironments } = await startMockAppStore({
      transactions: [{ environment: 'Sandbox' }],
      failureStatusCodes,
    });

    await verifier.verifyPurchase(APP_STORE_CLAIM);

    expect(requestedEnvironments).toEqual(['Production', 'Sandbox']);
  });

  test.each([
    ['another product', { productId: 'keep' }, 'productId'],
    ['another app', { bundleId: 'com.example.other' }, 'INVALID_APP_IDENTIFIER'],
    ['another calendar', { appAccountToken: '00000000-0000-4000-8000-000000000000' }, 'appAccountToken'],
    ['no calendar', { appAccountToken: undefined }, 'appAccountToken'],
    ['a subscription', { type: 'Auto-Renewable Subscription' }, 'Consumable'],
    ['a revocation date', { revocationDate: Date.UTC(2026, 11, 2) }, 'revoked'],
  ])('rejects a transaction with %s', async (_description, overrides, expectedReason) => {
    const { verifier } = await startMockAppStore({ transactions: [overrides] });

    const verification = verifier.verifyPurchase(APP_STORE_CLAIM);

    await expect(verification).rejects.toMatchObject({ code: 'PURCHASE_INVALID' });
    await expect(verification).rejects.toThrow(expectedReason);
  });

  test('rejects a transaction that neither environment knows', async () => {
    const { verifier } = await startMockAppStore({ transactions: [] });

    await expect(verifier.verifyPurchase(APP_STORE_CLAIM)).rejects.toMatchObject({
      code: 'PURCHASE_INVALID',
    });
  });

  test('rejects a transaction signed under another root certificate', async () => {
    const { verifier } = await startMockAppStore({ signingChain: createCertificateChain() });

    await expect(verifier.verifyPurchase(APP_STORE_CLAIM)).rejects.toMatchObject({
      code: 'PURCHASE_INVALID',
    });
  });

  test('rejects a second spelling of a transaction id', async () => {
    const { verifier } = await startMockAppStore();

    const verification = verifier.verifyPurchase({ ...APP_STORE_CLAIM, transactionId: '02000000123456789' });

    await expect(verification).rejects.toMatchObject({ code: 'PURCHASE_INVALID' });
  });

  test('rejects a non-numeric transaction id without a request', async () => {
    const { verifier, requestedEnvironments } = await startMockAppStore();

    const verification = verifier.verifyPurchase({ ...APP_STORE_CLAIM, transactionId: 'test-1' });

    await expect(verification).rejects.toMatchObject({ code: 'PURCHASE_INVALID' });
    expect(requestedEnvironments).toEqual([]);
  });

  test.each([
    ['a server error', { failureStatusCodes: { Production: 500 } }],
    ['a rate limit', { failureStatusCodes: { Production: 429 } }],
    ['rejected credentials', { failureStatusCodes: { Production: 401, Sandbox: 401 } }],
    ['a timeout', { isUnresponsive: true }],
  ])('reports %s as STORE_UNAVAILABLE', async (_description, options) => {
    const { verifier } = await startMockAppStore(options);

    await expect(verifier.verifyPurchase(APP_STORE_CLAIM)).rejects.toMatchObject({
      code: 'STORE_UNAVAILABLE',
    });
  });
});

describe('findRefundedTransactionIds', () => {
  test('returns the revoked transactions and skips unknown ones', async () => {
    const { verifier } = await startMockAppStore({
      transactions: [{ transactionId: '1' }, { transactionId: '2', revocationDate: Date.UTC(2026, 11, 2) }],
    });

    expect(await verifier.findRefundedTransactionIds('ios', ['1', '2', '3'])).toEqual(['2']);
  });

  test('fails when the store does', async () => {
    const { verifier } = await startMockAppStore({ failureStatusCodes: { Production: 500 } });

    const lookup = verifier.findRefundedTransactionIds('ios', ['1']);

    await expect(lookup).rejects.toMatchObject({ code: 'STORE_UNAVAILABLE' });
  });
});
