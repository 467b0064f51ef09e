import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { AppStoreConfig } from './stores/app-store-verifier';
import type { GooglePlayConfig } from './stores/google-play-verifier';

export interface StoreConfig {
  appStore: AppStoreConfig | null;
  googlePlay: GooglePlayConfig | null;
}

const appStoreVariablesSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY_PATH: z.string().min(1),
  APP_STORE_ROOT_CERTIFICATE_PATH: z.string().min(1),
});

const googlePlayVariablesSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: z.string().min(1),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** Returns null when no variable of `schema` is set, and throws when only some are. */
function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> | null {
  if (Object.keys(schema.shape).every((name) => !environment[name])) return null;
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Incomplete store configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

function readAppStoreConfig(environment: NodeJS.ProcessEnv): AppStoreConfig | null {
  const variables = parseVariables(appStoreVariablesSchema, environment);
  if (!variables) return null;
  return {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: readFileSync(variables.APP_STORE_PRIVATE_KEY_PATH, 'utf8'),
    rootCertificate: readFileSync(variables.APP_STORE_ROOT_CERTIFICATE_PATH),
    checksCertificateRevocation: true,
  };
}

function readGooglePlayConfig(environment: NodeJS.ProcessEnv): GooglePlayConfig | null {
  const variables = parseVariables(googlePlayVariablesSchema, environment);
  if (!variables) return null;
  const serviceAccount = serviceAccountSchema.parse(
    JSON.parse(readFileSync(variables.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH, 'utf8')),
  );
  return {
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: serviceAccount.client_email,
    privateKey: serviceAccount.private_key,
  };
}

export function readStoreConfig(environment: NodeJS.ProcessEnv): StoreConfig {
  return { appStore: readAppStoreConfig(environment), googlePlay: readGooglePlayConfig(environment) };
}
