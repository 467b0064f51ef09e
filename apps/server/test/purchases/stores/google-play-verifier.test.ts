import { describe, expect, test } from 'vitest';
import { GOOGLE_PLAY_CLAIM, startMockGooglePlay } from './mock-google-play';

describe('verifyPurchase', () => {
  test('accepts a completed purchase', async () => {
    const { verifier } = await startMockGooglePlay();

    await expect(verifier.verifyPurchase(GOOGLE_PLAY_CLAIM)).resolves.toBeUndefined();
  });

  test('reports a pending purchase', async () => {
    const { verifier } = await startMockGooglePlay({ purchase: { purchaseState: 2 } });

    await expect(verifier.verifyPurchase(GOOGLE_PLAY_CLAIM)).rejects.toMatchObject({
      code: 'PURCHASE_PENDING',
    });
  });

  test.each([
    ['that was cancelled', { purchase: { purchaseState: 1 } }],
    ['of another product', { purchase: { productId: 'keep' } }],
    ['in another app', { purchasePackageName: 'com.example.other' }],
    ['for another calendar', { purchase: { obfuscatedExternalAccountId: 'another-calendar' } }],
    ['for no calendar', { purchase: { obfuscatedExternalAccountId: undefined } }],
  ])('rejects a purchase %s', async (_description, options) => {
    const { verifier } = await startMockGooglePlay(options);

    await expect(verifier.verifyPurchase(GOOGLE_PLAY_CLAIM)).rejects.toMatchObject({
      code: 'PURCHASE_INVALID',
    });
  });

  test.each([
    ['an unknown token', { transactionId: 'test-1' }],
    ['a malformed token', { transactionId: '..' }],
    ['a product that the token did not buy', { product: 'keep' as const }],
  ])('rejects a claim with %s', async (_description, overrides) => {
    const { verifier } = await startMockGooglePlay();

    const verification = verifier.verifyPurchase({ ...GOOGLE_PLAY_CLAIM, ...overrides });

    await expect(verification).rejects.toMatchObject({ code: 'PURCHASE_INVALID' });
  });

  test.each([
    ['a server error', { failureStatusCode: 500 }],
    ['a missing permission', { failureStatusCode: 403 }],
    ['a revoked service account key', { isKeyRevoked: true }],
    ['a timeout', { isUnresponsive: true }],
  ])('reports %s as STORE_UNAVAILABLE', async (_description, options) => {
    const { verifier } = await startMockGooglePlay(options);

    await expect(verifier.verifyPurchase(GOOGLE_PLAY_CLAIM)).rejects.toMatchObject({
      code: 'STORE_UNAVAILABLE',
    });
  });
});

describe('acknowledgePurchase', () => {
  test('acknowledges an unacknowledged purchase', async () => {
    const { verifier, purchase } = await startMockGooglePlay();

    await verifier.acknowledgePurchase(GOOGLE_PLAY_CLAIM);

    expect(purchase.acknowledgementState).toBe(1);
  });

  test.each([
    ['is already acknowledged', { acknowledgementState: 1 }],
    ['was cancelled since', { purchaseState: 1 }],
  ])('succeeds when the purchase %s', async (_description, purchase) => {
    const { verifier } = await startMockGooglePlay({ purchase });

    await expect(verifier.acknowledgePurchase(GOOGLE_PLAY_CLAIM)).resolves.toBeUndefined();
  });
});

test('findRefundedTransactionIds reads every page of voided purchases', async () => {
  const { verifier } = await startMockGooglePlay({ voidedTokens: ['first', 'unrecorded', 'third'] });

  const refundedIds = await verifier.findRefundedTransactionIds('android', ['first', 'second', 'third']);

  expect(refundedIds).toEqual(['first', 'third']);
});
