import type { Page } from '@playwright/test';
import { createPhotoUri } from '../support/app-media';
import type { AppPreview } from '../support/app-preview';
import { LONG_NAMES, SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { saveState } from '../support/app-state-screenshots';
import { test } from '../support/app-test';

const PAY_LABEL = 'Pay £4.99 and send';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SETTINGS = { title: '24 little things', template: 'partner' } as const;

async function openSendScreen(app: AppPreview, seed: Parameters<AppPreview['seedCalendar']>[0] = {}) {
  const { path } = await app.seedCalendar({
    stage: 'synced',
    ...seed,
    settings: { ...SETTINGS, ...seed.settings },
  });
  await app.open(`${path}/send`);
  return path;
}

async function answerPurchaseSheet(page: Page, answer: string) {
  await page.getByRole('button', { name: PAY_LABEL }).click();
  await page.getByRole('button', { name: answer, exact: true }).click();
}

function createErrorResponse(status: number, code: string) {
  return {
    status,
    json: { code, message: 'simulated failure' },
    headers: CORS_HEADERS,
  };
}

function failVerification(page: Page, status: number, code: string) {
  return page.route('**/api/purchases', (route) =>
    route.request().method() === 'POST' ? route.fulfill(createErrorResponse(status, code)) : route.fallback(),
  );
}

test('payment states', async ({ app, page }) => {
  await openSendScreen(app);
  await saveState(app, 'send', PAY_LABEL);
  await answerPurchaseSheet(page, 'Cancel');
  await saveState(app, 'send-cancelled', 'Payment cancelled.');
  await answerPurchaseSheet(page, 'Fail with a store error');
  await saveState(app, 'send-store-unavailable', 'The store isn’t available.');
  await answerPurchaseSheet(page, 'Approve in 20 seconds');
  await saveState(app, 'send-pending', 'Waiting for approval.');
});

test('unverified payment', async ({ app, page }) => {
  await openSendScreen(app);
  await failVerification(page, 503, 'STORE_UNAVAILABLE');
  await answerPurchaseSheet(page, 'Buy');
  await saveState(app, 'send-unverified', 'Your payment is safe.');
});

test('rejected payment', async ({ app, page }) => {
  await openSendScreen(app);
  await failVerification(page, 402, 'PURCHASE_INVALID');
  await answerPurchaseSheet(page, 'Buy');
  await saveState(app, 'send-rejected', 'The store didn’t confirm that payment.');
});

test('blocked payment', async ({ app, context }) => {
  const path = await openSendScreen(app);
  await context.setOffline(true);
  await saveState(app, 'send-offline', 'Connect to the internet to continue.');
  await context.setOffline(false);

  await app.setTime('2026-12-09T10:00:00Z');
  await app.open(`${path}/send`);
  await saveState(app, 'send-past-dates', 'The first day has passed');
});

test('uploads', async ({ app, page }) => {
  await page.route('**/media/**', () => undefined);
  const path = await openSendScreen(app, { stage: 'local', photoUris: [await createPhotoUri(0)] });
  await saveState(app, 'send-uploading', /Uploading photos/);

  await page.route('**/media/**', (route) => route.fulfill(createErrorResponse(422, 'MEDIA_UNDECODABLE')));
  await app.open(`${path}/send`);
  await saveState(app, 'send-upload-failed', 'Door 2 isn’t saved yet.');
});

test('sent', async ({ app, page }) => {
  await openSendScreen(app);
  await answerPurchaseSheet(page, 'Buy');
  await saveState(app, 'sent', 'Wrapped and ready');
  await page.getByRole('button', { name: 'Save as a gift card' }).click();
  await saveState(app, 'sent-gift-card', 'Save to files');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Save to files' }).click(),
  ]);
  await download.saveAs('screenshots/app/gift-card.png');
});

for (const scene of ['celebration', 'summer'] as const) {
  test(`sent and kept in the ${scene} scene`, async ({ app }) => {
    await openSendScreen(app, { stage: 'kept', settings: { scene } });
    await saveState(app, `sent-${scene}`, 'Let Sam keep it');
  });
}

test('credit', async ({ app, page }) => {
  const json = { purchases: [], creditCounts: { send: 1, keep: 0 } };
  await page.route('**/api/purchases', (route) => route.fulfill({ json, headers: CORS_HEADERS }));
  await openSendScreen(app);
  await saveState(app, 'send-credit', 'Send with your credit');
});

test('keep', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ stage: 'sent', settings: SETTINGS });
  await app.open(`${path}/keep`);
  await saveState(app, 'keep', 'Pay £2.99 and keep it');
  await page.getByRole('button', { name: 'Pay £2.99 and keep it' }).click();
  await page.getByRole('button', { name: 'Buy' }).click();
  await saveState(app, 'keep-purchased', 'Yours to keep');
});

test('small phone with long names', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const path = await openSendScreen(app, { settings: LONG_NAMES });
  await saveState(app, 'send-320', PAY_LABEL);
  await answerPurchaseSheet(page, 'Buy');
  await saveState(app, 'sent-320', 'Wrapped and ready');
  await app.open(`${path}/keep`);
  await saveState(app, 'keep-320', 'Pay £2.99 and keep it');
});
