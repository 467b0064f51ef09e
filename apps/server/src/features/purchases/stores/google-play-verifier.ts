import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import type { Platform, PurchaseClaim, PurchaseVerifier } from '../purchase-verifier';
import { createInvalidPurchaseError, createStoreUnavailableError, STORE_TIMEOUT_MS } from './store-errors';

export interface GooglePlayConfig {
  packageName: string;
  clientEmail: string;
  privateKey: string;
}

type ProductPurchase = androidpublisher_v3.Schema$ProductPurchase;
type ProductToken = Pick<PurchaseClaim, 'product' | 'transactionId'>;

const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const PURCHASE_STATES = { purchased: 0, pending: 2 };
const ACKNOWLEDGED_STATE = 1;

// The OAuth endpoint also answers 400, for a revoked key; only the Play API nests an error object.
const unknownTokenErrorSchema = z.object({
  response: z.object({ data: z.object({ error: z.object({ code: z.literal([400, 404, 410]) }) }) }),
});

function findMismatch(purchase: ProductPurchase, claim: PurchaseClaim): string | null {
  if (purchase.purchaseState !== PURCHASE_STATES.purchased) return 'the purchase was cancelled';
  // The response may omit productId; the request path has already named it.
  if (purchase.productId && purchase.productId !== claim.product)
    return `productId must be "${claim.product}"`;
  if (purchase.obfuscatedExternalAccountId !== claim.calendarId) {
    return 'obfuscatedExternalAccountId must equal calendarId';
  }
  return null;
}

export class GooglePlayVerifier implements PurchaseVerifier {
  private readonly purchases: androidpublisher_v3.Resource$Purchases;
  private readonly packageName: string;
  private readonly timeoutMs: number;

  constructor(config: GooglePlayConfig, { fetchImplementation = fetch, timeoutMs = STORE_TIMEOUT_MS } = {}) {
    const authClient = new auth.JWT({
      email: config.clientEmail,
      key: config.privateKey,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      transporterOptions: { fetchImplementation, timeout: timeoutMs },
    });
    // The app and the scheduled jobs retry, so the client does not.
    this.purchases = androidpublisher({ version: 'v3', auth: authClient, retry: false }).purchases;
    this.packageName = config.packageName;
    this.timeoutMs = timeoutMs;
  }

  async verifyPurchase(claim: PurchaseClaim): Promise<void> {
    if (!PURCHASE_TOKEN_PATTERN.test(claim.transactionId)) {
      throw createInvalidPurchaseError('transactionId is not a Google Play purchase token');
    }
    const purchase = await this.fetchPurchase(claim);
    if (purchase.purchaseState === PURCHASE_STATES.pending) {
      throw new ApiError('PURCHASE_PENDING', 'Google Play has not received the payment yet');
    }
    const mismatch = findMismatch(purchase, claim);
    if (mismatch) throw createInvalidPurchaseError(mismatch);
  }

  async acknowledgePurchase(productToken: ProductToken): Promise<void> {
    // The app's own consumption also acknowledges, and Google Play rejects a repetition.
    const { acknowledgementState, purchaseState } = await this.fetchPurchase(productToken);
    if (acknowledgementState === ACKNOWLEDGED_STATE || purchaseState !== PURCHASE_STATES.purchased) return;
    await this.awaitResponse(this.purchases.products.acknowledge(this.createParameters(productToken)));
  }

  /** Google Play lists the purchases voided in the last 30 days. */
  async findRefundedTransactionIds(_platform: Platform, transactionIds: string[]): Promise<string[]> {
    const voidedTokens = new Set<unknown>();
    let pageToken: string | undefined;
    do {
      const page = await this.awaitResponse(
        this.purchases.voidedpurchases.list({ packageName: this.packageName, token: pageToken }),
      );
      for (const { purchaseToken } of page.voidedPurchases ?? []) voidedTokens.add(purchaseToken);
      pageToken = page.tokenPagination?.nextPageToken ?? undefined;
    } while (pageToken);
    return transactionIds.filter((id) => voidedTokens.has(id));
  }

  private fetchPurchase(productToken: ProductToken): Promise<ProductPurchase> {
    return this.awaitResponse(this.purchases.products.get(this.createParameters(productToken)));
  }

  private createParameters({
    product,
    transactionId,
  }: ProductToken): androidpublisher_v3.Params$Resource$Purchases$Products$Get {
    return { packageName: this.packageName, productId: product, token: transactionId };
  }

  private async awaitResponse<Data>(request: Promise<{ data: Data }>): Promise<Data> {
    try {
      return (await pTimeout(request, { milliseconds: this.timeoutMs })).data;
    } catch (error) {
      if (unknownTokenErrorSchema.safeParse(error).success) {
        throw createInvalidPurchaseError('Google Play does not know this token for this app and product');
      }
      throw createStoreUnavailableError('Google Play', error);
    }
  }
}
