import { APIError, AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import fetch from 'node-fetch';
import { AppStoreVerifier } from '../../../src/features/purchases/stores/app-store-verifier';
import { createCertificateChain, generateEcKeyPair } from './certificate-chain';
import { startMockServer, waitForever } from './mock-server';

const BUNDLE_ID = 'com.example.advent';
const trustedChain = createCertificateChain();

export const APP_STORE_CLAIM = {
  platform: 'ios',
  transactionId: '2000000123456789',
  product: 'send',
  calendarId: '7b1f6a52-3c0e-4d7a-9b58-0c2f4e6a8d10',
} as const;

interface MockOptions {
  /** Each entry overrides fields of a transaction that matches APP_STORE_CLAIM. */
  transactions?: Record<string, unknown>[];
  signingChain?: typeof trustedChain;
  failureStatusCodes?: Partial<Record<Environment, number>>;
  isUnresponsive?: boolean;
}

function createTransaction(overrides: Record<string, unknown>) {
  return {
    transactionId: APP_STORE_CLAIM.transactionId as string,
    productId: APP_STORE_CLAIM.product,
    appAccountToken: APP_STORE_CLAIM.calendarId,
    bundleId: BUNDLE_ID,
    type: 'Consumable',
    environment: Environment.PRODUCTION,
    signedDate: Date.UTC(2026, 11, 1),
    ...overrides,
  };
}

function createLoopbackClientClass(origin: string) {
  return class extends AppStoreServerAPIClient {
    private readonly environment: Environment;

    constructor(...parameters: ConstructorParameters<typeof AppStoreServerAPIClient>) {
      super(...parameters);
      [, , , , this.environment] = parameters;
    }

    protected override makeFetchRequest(path: string) {
      return fetch(`${origin}/${this.environment}${path}`);
    }
  };
}

/** Returns the real verifier, connected to a loopback mock of the App Store Server API. */
export async function startMockAppStore(options: MockOptions = {}) {
  const { signingChain = trustedChain, failureStatusCodes = {}, isUnresponsive = false } = options;
  const transactions = (options.transactions ?? [{}]).map(createTransaction);
  const requestedEnvironments: Environment[] = [];

  const origin = await startMockServer((server) => {
    server.get<{ Params: { environment: Environment; transactionId: string } }>(
      '/:environment/inApps/v1/transactions/:transactionId',
      async ({ params }, reply) => {
        requestedEnvironments.push(params.environment);
        if (isUnresponsive) return waitForever();
        const failureStatusCode = failureStatusCodes[params.environment];
        if (failureStatusCode) return reply.code(failureStatusCode).send();
        const transaction = transactions.find(
          ({ transactionId, environment }) =>
            BigInt(transactionId) === BigInt(params.transactionId) && environment === params.environment,
        );
        if (!transaction) return reply.code(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
        return { signedTransactionInfo: signingChain.signPayload(transaction) };
      },
    );
  });

  const verifier = new AppStoreVerifier(
    {
      bundleId: BUNDLE_ID,
      appAppleId: 1234567890,
      issuerId: 'issuer-id',
      keyId: 'key-id',
      privateKey: generateEcKeyPair().privateKey,
      rootCertificate: trustedChain.rootCertificate,
      checksCertificateRevocation: false,
    },
    { ApiClient: createLoopbackClientClass(origin), timeoutMs: isUnresponsive ? 50 : 20_000 },
  );
  return { verifier, requestedEnvironments };
}
