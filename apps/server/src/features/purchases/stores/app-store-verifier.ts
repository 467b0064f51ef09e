import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import type { ApiError } from '../../../api-error';
import type { Platform, PurchaseClaim, PurchaseVerifier } from '../purchase-verifier';
import { createInvalidPurchaseError, createStoreUnavailableError, STORE_TIMEOUT_MS } from './store-errors';

export interface AppStoreConfig {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  checksCertificateRevocation: boolean;
}

interface EnvironmentClient {
  apiClient: AppStoreServerAPIClient;
  signatureVerifier: SignedDataVerifier;
}

const TRANSACTION_ID_PATTERN = /^\d{1,32}$/;

// Get Transaction Info allows 50 requests a second, which checkout shares with reconciliation.
const REFUND_LOOKUP_RATE = { concurrency: 4, interval: 1000, intervalCap: 20 };

function isUnknownTransactionError(error: unknown): boolean {
  if (!(error instanceof APIException)) return false;
  return (
    error.apiError === APIError.TRANSACTION_ID_NOT_FOUND || error.apiError === APIError.INVALID_TRANSACTION_ID
  );
}

/** App Review and TestFlight buy in the sandbox, and production answers 401 until the first release. */
function shouldRetryInSandbox(error: unknown): boolean {
  return isUnknownTransactionError(error) || (error instanceof APIException && error.httpStatusCode === 401);
}

function convertToApiError(error: unknown): ApiError {
  if (isUnknownTransactionError(error)) {
    return createInvalidPurchaseError('transactionId is unknown to the App Store');
  }
  if (error instanceof VerificationException) {
    const status = VerificationStatus[error.status];
    return error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      ? createStoreUnavailableError('App Store', status)
      : createInvalidPurchaseError(`the signed transaction failed verification with ${status}`);
  }
  const cause = error instanceof APIException ? `HTTP ${error.httpStatusCode}` : error;
  return createStoreUnavailableError('App Store', cause);
}

function findMismatch(transaction: JWSTransactionDecodedPayload, claim: PurchaseClaim): string | null {
  if (transaction.transactionId !== claim.transactionId) return 'transactionId differs from the signed one';
  if (transaction.productId !== claim.product) return `productId must be "${claim.product}"`;
  if (transaction.type !== Type.CONSUMABLE) return 'the product type must be Consumable';
  if (transaction.revocationDate !== undefined) return 'the transaction was revoked';
  if (transaction.appAccountToken?.toLowerCase() !== claim.calendarId) {
    return 'appAccountToken must equal calendarId';
  }
  return null;
}

async function fetchSignedTransaction(
  { apiClient, signatureVerifier }: EnvironmentClient,
  transactionId: string,
): Promise<JWSTransactionDecodedPayload> {
  const { signedTransactionInfo } = await apiClient.getTransactionInfo(transactionId);
  if (!signedTransactionInfo) throw new Error('the response has no signedTransactionInfo');
  return signatureVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
}

export class AppStoreVerifier implements PurchaseVerifier {
  private readonly production: EnvironmentClient;
  private readonly sandbox: EnvironmentClient;
  private readonly timeoutMs: number;

  constructor(
    config: AppStoreConfig,
    { ApiClient = AppStoreServerAPIClient, timeoutMs = STORE_TIMEOUT_MS } = {},
  ) {
    const createClient = (environment: Environment): EnvironmentClient => ({
      apiClient: new ApiClient(
        config.privateKey,
        config.keyId,
        config.issuerId,
        config.bundleId,
        environment,
      ),
      signatureVerifier: new SignedDataVerifier(
        [config.rootCertificate],
        config.checksCertificateRevocation,
        environment,
        config.bundleId,
        config.appAppleId,
      ),
    });
    this.production = createClient(Environment.PRODUCTION);
    this.sandbox = createClient(Environment.SANDBOX);
    this.timeoutMs = timeoutMs;
  }

  async verifyPurchase(claim: PurchaseClaim): Promise<void> {
    // The library puts the id in the request path without escaping it.
    if (!TRANSACTION_ID_PATTERN.test(claim.transactionId)) {
      throw createInvalidPurchaseError('an App Store transactionId must be 1 to 32 digits');
    }
    const transaction = await this.fetchTransaction(claim.transactionId).catch((error: unknown) => {
      throw convertToApiError(error);
    });
    const mismatch = findMismatch(transaction, claim);
    if (mismatch) throw createInvalidPurchaseError(mismatch);
  }

  /** The App Store has no server-side acknowledgement: the app finishes the transaction. */
  acknowledgePurchase(): Promise<void> {
    return Promise.resolve();
  }

  async findRefundedTransactionIds(_platform: Platform, transactionIds: string[]): Promise<string[]> {
    const queue = new PQueue(REFUND_LOOKUP_RATE);
    try {
      const refundFlags = await queue.addAll(transactionIds.map((id) => () => this.isRefunded(id)));
      return transactionIds.filter((_id, index) => refundFlags[index]);
    } finally {
      queue.clear();
    }
  }

  private async isRefunded(transactionId: string): Promise<boolean> {
    try {
      const { revocationDate } = await this.fetchTransaction(transactionId);
      return revocationDate !== undefined;
    } catch (error) {
      // A tester can clear the sandbox purchase history.
      if (isUnknownTransactionError(error)) return false;
      throw convertToApiError(error);
    }
  }

  private fetchTransaction(transactionId: string): Promise<JWSTransactionDecodedPayload> {
    const lookup = fetchSignedTransaction(this.production, transactionId).catch((error: unknown) => {
      if (!shouldRetryInSandbox(error)) throw error;
      return fetchSignedTransaction(this.sandbox, transactionId);
    });
    return pTimeout(lookup, { milliseconds: this.timeoutMs });
  }
}
