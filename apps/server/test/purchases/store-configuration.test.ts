import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readStoreConfig } from '../../src/features/purchases/store-config';
import { createStorePurchaseVerifier } from '../../src/features/purchases/store-purchase-verifier';
import { createDraftCalendar } from '../support/test-calendars';
import { listPurchases, recordPurchase } from '../support/test-purchases';
import { createTemporaryDirectory } from '../support/test-storage';

async function writeTemporaryFile(content: string) {
  const filePath = path.join(await createTemporaryDirectory(), 'credentials');
  await writeFile(filePath, content);
  return filePath;
}

test.each(['ios', 'android'])('a server without %s credentials accepts no purchase', async (platform) => {
  const purchaseVerifier = createStorePurchaseVerifier(readStoreConfig({}));
  const { creatorClient } = await createDraftCalendar({ purchaseVerifier });

  const response = await recordPurchase(creatorClient, 'send', 'test-1', platform);

  expect(response).toMatchObject({ statusCode: 503, body: { code: 'STORE_NOT_CONFIGURED' } });
  expect((await listPurchases(creatorClient)).purchases).toEqual([]);
});

test('a partial configuration names the missing variable', () => {
  expect(() => readStoreConfig({ GOOGLE_PLAY_PACKAGE_NAME: 'com.example.advent' })).toThrow(
    'GOOGLE_PLAY_SERVICE_ACCOUNT_PATH',
  );
});

test('reads the Google Play service account file', async () => {
  const serviceAccountPath = await writeTemporaryFile(
    '{"client_email":"server@example.com","private_key":"key"}',
  );

  const config = readStoreConfig({
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.advent',
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: serviceAccountPath,
  });

  expect(config).toEqual({
    appStore: null,
    googlePlay: { packageName: 'com.example.advent', clientEmail: 'server@example.com', privateKey: 'key' },
  });
});

test('reads the App Store files and checks certificate revocation', async () => {
  const config = readStoreConfig({
    APP_STORE_BUNDLE_ID: 'com.example.advent',
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_PRIVATE_KEY_PATH: await writeTemporaryFile('key'),
    APP_STORE_ROOT_CERTIFICATE_PATH: await writeTemporaryFile('certificate'),
  });

  expect(config.appStore).toMatchObject({
    appAppleId: 1234567890,
    privateKey: 'key',
    rootCertificate: Buffer.from('certificate'),
    checksCertificateRevocation: true,
  });
});
