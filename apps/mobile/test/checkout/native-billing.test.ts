import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { nativeBilling } from '../../src/services/native/native-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const CALENDAR_ID = '7d1c3f0e-5b52-4c53-9f0a-2f6f1f0c9a11';
const INTENT = { product: 'send', calendarId: CALENDAR_ID } as const;
const TRANSACTION = { ...INTENT, platform: Platform.OS as 'ios' | 'android', transactionId: '2000000123' };
const isIos = Platform.OS === 'ios';
const listPurchases = jest.mocked(isIos ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases);

function createPurchase(purchaseState: iap.PurchaseState = 'purchased') {
  // StoreKit returns the account token in upper case, and Google Play's transactionId is an order id.
  const storeFields = isIos
    ? { transactionId: '2000000123', purchaseToken: 'signed-jws', appAccountToken: CALENDAR_ID.toUpperCase() }
    : { transactionId: 'GPA.1234', purchaseToken: '2000000123', obfuscatedAccountIdAndroid: CALENDAR_ID };
  return { productId: 'send', purchaseState, ...storeFields } as iap.PurchaseIOS;
}

function emitPurchase(purchase: iap.Purchase) {
  jest.mocked(iap.purchaseUpdatedListener).mock.lastCall?.[0](purchase);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(iap.requestPurchase).mockResolvedValue(null);
});

test('passes the calendar id to the store as the account token', async () => {
  const result = nativeBilling.requestPurchase(INTENT);
  emitPurchase(createPurchase());
  await result;

  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: {
      apple: { sku: 'send', appAccountToken: CALENDAR_ID },
      google: { skus: ['send'], obfuscatedAccountId: CALENDAR_ID },
    },
  });
});

test('resolves with the transaction that the listener delivers', async () => {
  const result = nativeBilling.requestPurchase(INTENT);

  emitPurchase(createPurchase());

  expect(await result).toEqual({ status: 'purchased', transaction: TRANSACTION });
});

test('resolves with a transaction that only the request returns', async () => {
  jest.mocked(iap.requestPurchase).mockResolvedValue(createPurchase());

  expect(await nativeBilling.requestPurchase(INTENT)).toEqual({
    status: 'purchased',
    transaction: TRANSACTION,
  });
});

test('reports an unpaid purchase as pending', async () => {
  const result = nativeBilling.requestPurchase(INTENT);

  emitPurchase(createPurchase('pending'));

  expect(await result).toEqual({ status: 'pending' });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['billing-unavailable', 'unavailable'],
])('maps the error code %s to %s', async (code, expectedStatus) => {
  jest.mocked(iap.requestPurchase).mockRejectedValue({ code });

  expect(await nativeBilling.requestPurchase(INTENT)).toEqual({ status: expectedStatus });
});

test('lists only paid transactions as unfinished', async () => {
  listPurchases.mockResolvedValue([createPurchase(), createPurchase('pending')]);

  expect(await nativeBilling.listUnfinishedTransactions()).toEqual([TRANSACTION]);
});

test('finishes a transaction as a consumable', async () => {
  listPurchases.mockResolvedValue([createPurchase()]);

  await nativeBilling.finishTransaction(TRANSACTION);

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: createPurchase(), isConsumable: true });
});

test('rejects when the store does not sell the product', async () => {
  jest.mocked(iap.fetchProducts).mockResolvedValue([]);

  await expect(nativeBilling.getPrice('keep')).rejects.toThrow('The store has no product with id "keep"');
});
