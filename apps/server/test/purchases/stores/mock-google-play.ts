import { generateKeyPairSync } from 'node:crypto';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { FastifyReply } from 'fastify';
import { GooglePlayVerifier } from '../../../src/features/purchases/stores/google-play-verifier';
import { startMockServer, waitForever } from './mock-server';

const PACKAGE_NAME = 'com.example.advent';
const ACCESS_TOKEN = 'access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';

const { privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

export const GOOGLE_PLAY_CLAIM = {
  platform: 'android',
  transactionId: 'kmbaojhdnpcfgeil.AO-J1Oz_example',
  product: 'send',
  calendarId: '7b1f6a52-3c0e-4d7a-9b58-0c2f4e6a8d10',
} as const;

interface MockOptions {
  /** Overrides fields of a purchase that matches GOOGLE_PLAY_CLAIM. */
  purchase?: androidpublisher_v3.Schema$ProductPurchase;
  purchasePackageName?: string;
  /** Served one to a page. */
  voidedTokens?: string[];
  failureStatusCode?: number;
  isKeyRevoked?: boolean;
  isUnresponsive?: boolean;
}

function sendApiError(reply: FastifyReply, code: number) {
  return reply.code(code).send({ error: { code, message: `Mock error ${code}` } });
}

/** Returns the real verifier, connected to a loopback mock of Google's OAuth and Play Developer APIs. */
export async function startMockGooglePlay(options: MockOptions = {}) {
  const { purchasePackageName = PACKAGE_NAME, voidedTokens = [], isUnresponsive = false } = options;
  const purchase = {
    purchaseState: 0,
    acknowledgementState: 0,
    obfuscatedExternalAccountId: GOOGLE_PLAY_CLAIM.calendarId,
    ...options.purchase,
  };

  const origin = await startMockServer((server) => {
    server.addContentTypeParser('*', (_request, _payload, done) => {
      done(null);
    });
    server.addHook('onRequest', async ({ url, headers }, reply) => {
      if (url === '/token') return;
      if (isUnresponsive) await waitForever();
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) await sendApiError(reply, 401);
      else if (options.failureStatusCode) await sendApiError(reply, options.failureStatusCode);
    });
    server.post('/token', async (_request, reply) => {
      if (options.isKeyRevoked) return reply.code(400).send({ error: 'invalid_grant' });
      return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 };
    });
    server.get<{ Params: { packageName: string; productId: string; token: string } }>(
      `${PURCHASES_PATH}/products/:productId/tokens/:token`,
      async ({ params }, reply) => {
        const isKnown =
          params.packageName === purchasePackageName &&
          params.productId === GOOGLE_PLAY_CLAIM.product &&
          params.token === GOOGLE_PLAY_CLAIM.transactionId;
        return isKnown ? purchase : sendApiError(reply, 400);
      },
    );
    server.post<{ Params: { action: string } }>(
      `${PURCHASES_PATH}/products/send/tokens/:action`,
      async ({ params }, reply) => {
        const isAcknowledgement = params.action === `${GOOGLE_PLAY_CLAIM.transactionId}:acknowledge`;
        const isAllowed = purchase.acknowledgementState === 0 && purchase.purchaseState === 0;
        if (!isAcknowledgement || !isAllowed) return sendApiError(reply, 400);
        purchase.acknowledgementState = 1;
        return reply.code(204).send();
      },
    );
    server.get<{ Querystring: { token?: string } }>(`${PURCHASES_PATH}/voidedpurchases`, ({ query }) => {
      const pageIndex = Number(query.token ?? 0);
      if (pageIndex >= voidedTokens.length) return {};
      return {
        voidedPurchases: [{ purchaseToken: voidedTokens[pageIndex] }],
        tokenPagination: { nextPageToken: String(pageIndex + 1) },
      };
    });
  });

  const fetchFromLoopback: typeof fetch = (input, init) => {
    const { pathname, search } = new URL(input instanceof Request ? input.url : input);
    return fetch(`${origin}${pathname}${search}`, init);
  };
  const verifier = new GooglePlayVerifier(
    { packageName: PACKAGE_NAME, clientEmail: 'server@example.iam.gserviceaccount.com', privateKey },
    { fetchImplementation: fetchFromLoopback, timeoutMs: isUnresponsive ? 50 : 20_000 },
  );
  return { verifier, purchase };
}
