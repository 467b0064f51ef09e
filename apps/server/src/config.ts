import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

// The path is the same from src/ and from the bundle in dist/.
const BUILT_PAGE_DIRECTORY = fileURLToPath(new URL('../../recipient-web/dist', import.meta.url));

const positiveIntegerSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_ORIGIN: z.url({ protocol: /^https?$/, error: 'must be an http: or https: URL' }).optional(),
  TRUST_PROXY: z.string().default('loopback'),
  DATA_DIRECTORY: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres: URL' }).optional(),
  PAGE_DIRECTORY: z.string().default(BUILT_PAGE_DIRECTORY),
  CHROMIUM_PATH: z.string().optional(),
  PDF_MAX_JOBS: positiveIntegerSchema.default(8),
  PDF_TIMEOUT_MS: positiveIntegerSchema.default(45_000),
  PDF_IDLE_TIMEOUT_MS: positiveIntegerSchema.default(60_000),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RATE_LIMIT_PER_ADDRESS: positiveIntegerSchema.default(60_000),
  RATE_LIMIT_PER_CLIENT: positiveIntegerSchema.default(1200),
  MAX_CALENDARS_PER_OWNER: positiveIntegerSchema.default(200),
  MAX_MEDIA_PER_CALENDAR: positiveIntegerSchema.default(300),
});

export interface Config {
  host: string;
  port: number;
  publicOrigin: string | undefined;
  trustedProxies: string;
  dataDirectory: string;
  databaseUrl: string | undefined;
  pageDirectory: string;
  chromiumPath: string | undefined;
  pdf: { maxJobCount: number; timeoutMs: number; idleTimeoutMs: number };
  operatorContact: { name: string | undefined; email: string | undefined };
  logLevel: string;
  limits: {
    requestsPerAddress: number;
    requestsPerClient: number;
    calendarsPerOwner: number;
    mediaPerCalendar: number;
  };
}

/** Treats an empty variable as unset. Throws an error that names each invalid variable. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  const variables = result.data;
  return {
    host: variables.HOST,
    port: variables.PORT,
    publicOrigin: variables.PUBLIC_ORIGIN && new URL(variables.PUBLIC_ORIGIN).origin,
    trustedProxies: variables.TRUST_PROXY,
    dataDirectory: path.resolve(variables.DATA_DIRECTORY),
    databaseUrl: variables.DATABASE_URL,
    pageDirectory: path.resolve(variables.PAGE_DIRECTORY),
    chromiumPath: variables.CHROMIUM_PATH,
    pdf: {
      maxJobCount: variables.PDF_MAX_JOBS,
      timeoutMs: variables.PDF_TIMEOUT_MS,
      idleTimeoutMs: variables.PDF_IDLE_TIMEOUT_MS,
    },
    operatorContact: { name: variables.OPERATOR_NAME, email: variables.OPERATOR_EMAIL },
    logLevel: variables.LOG_LEVEL,
    limits: {
      requestsPerAddress: variables.RATE_LIMIT_PER_ADDRESS,
      requestsPerClient: variables.RATE_LIMIT_PER_CLIENT,
      calendarsPerOwner: variables.MAX_CALENDARS_PER_OWNER,
      mediaPerCalendar: variables.MAX_MEDIA_PER_CALENDAR,
    },
  };
}
