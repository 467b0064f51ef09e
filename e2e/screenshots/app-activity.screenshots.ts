import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { AppPreview } from '../support/app-preview';
import { LONG_NAMES, SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { saveState } from '../support/app-state-screenshots';
import { test } from '../support/app-test';

const DOORS = {
  9: { type: 'coupon', title: 'Breakfast in bed' },
  10: { type: 'question', text: 'Which ordinary day would you live again?' },
  11: { type: 'clue', text: 'Look behind the tea.' },
  12: { type: 'question', text: 'Sea or mountains?' },
} as const;
const REPLY = 'The rainy Tuesday we built the bookshelf upside down.';

/** Seeds a calendar whose recipient has reached door 10, and opens its Activity that evening. */
async function openActivity(
  app: AppPreview,
  { stage = 'sent' as 'sent' | 'kept', names = {}, reply = REPLY } = {},
) {
  const { path, shareToken } = await app.seedCalendar({
    stage,
    doors: DOORS,
    settings: { title: '24 little things', ...names },
  });
  const callDoorRoute = (method: string, route: string, data?: object) =>
    app.page.request.fetch(`${app.serverOrigin}/api/shared/${shareToken}/doors/${route}`, {
      method,
      data,
      failOnStatusCode: true,
    });

  await app.setTime('2026-12-08T08:15:00Z');
  for (let doorIndex = 1; doorIndex <= 8; doorIndex += 1) await callDoorRoute('POST', `${doorIndex}/open`);
  await app.setTime('2026-12-09T21:03:00Z');
  await callDoorRoute('POST', '9/open');
  await callDoorRoute('POST', '9/redemption', { requestId: randomUUID() });
  await app.setTime('2026-12-10T07:41:00Z');
  await callDoorRoute('POST', '10/open');
  await callDoorRoute('PUT', '10/reaction', { emoji: '❤️' });
  await app.setTime('2026-12-10T07:44:00Z');
  await callDoorRoute('PUT', '10/reply', { text: reply });
  await app.setTime('2026-12-10T18:48:00Z');
  await app.open(`${path}/activity`);
  return path;
}

async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('timeline and confirmations', async ({ app, page }) => {
  await openActivity(app);
  await saveState(app, 'activity', REPLY);
  await page.getByRole('button', { name: /^Keep forever/ }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('activity-scrolled');
  await chooseMenuItem(page, 'Replace the link');
  await saveState(app, 'activity-replace-link', 'Replace the link?');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await chooseMenuItem(page, 'Delete calendar');
  await saveState(app, 'activity-delete', 'Delete for both of us');
});

test('kept', async ({ app, page }) => {
  await openActivity(app, { stage: 'kept' });
  await page.getByText(REPLY).waitFor();
  await page.getByRole('switch').last().click();
  await saveState(app, 'activity-kept', /They’ll see a Keep button/);
  await chooseMenuItem(page, 'Delete calendar');
  await saveState(app, 'activity-delete-choice', 'Delete only mine');
});

test('finished', async ({ app }) => {
  const path = await openActivity(app);
  await app.setTime('2026-12-27T10:00:00Z');
  await app.open(`${path}/activity`);
  await saveState(app, 'activity-finished', REPLY);
});

test('without entries', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ stage: 'sent', doors: DOORS });
  await app.setTime('2026-11-30T19:00:00Z');
  await app.open(`${path}/activity`);
  await saveState(app, 'activity-empty', 'All quiet so far');

  await page.route('**/api/**', () => undefined);
  await app.open(`${path}/activity`);
  await app.saveScreenshots('activity-loading');

  await page.route('**/api/**', (route) => route.abort());
  await app.open(`${path}/activity`);
  await saveState(app, 'activity-failed', 'We couldn’t load the activity');
});

test('small phone with long text', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openActivity(app, { names: LONG_NAMES, reply: `${REPLY} ありがとう. `.repeat(4) });
  await saveState(app, 'activity-320', 'Today');
});
