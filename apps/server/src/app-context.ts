import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/tables';
import type { NotificationSender } from './features/events/notification-sender';
import type { PurchaseVerifier } from './features/purchases/purchase-verifier';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface AppDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  purchaseVerifier: PurchaseVerifier;
  notificationSender: NotificationSender;
  /** Receives JSON log lines. Defaults to standard output. */
  logStream?: { write(line: string): void };
}

export interface AppContext extends AppDependencies {
  /** HMAC key, shared by all hosts through the database. */
  signingSecret: string;
  logger: FastifyBaseLogger;
}
