import { test } from '../support/fixtures';
import { submitGateAnswer, tapDoor, simulateOutage } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';
import { getInstantOnDay } from '../support/sent-calendar';
import { captureScreen, getScreenshotPath, waitForAssets } from './recipient-capture';

const { coupon, invite, photo, question } = SAMPLE_DOORS;

test('recipient state: gate', async ({ page, createCalendar }) => {
  const secretQuestion = { question: 'Where did we get lost on our first trip?', answer: 'Lisbon' };
  await page.goto((await createCalendar({ secretQuestion })).pageUrl);
  await page.getByLabel('Your answer').waitFor();
  await captureScreen(page, 'gate');
  await submitGateAnswer(page, 'Porto');
  await captureScreen(page, 'gate-wrong');
  for (const answer of ['Faro', 'Braga', 'Sintra', 'Évora']) await submitGateAnswer(page, answer);
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'gate-paused');
});

test('recipient state: envelope', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar()).pageUrl);
  await captureScreen(page, 'envelope');
  const settings = { recipientName: 'My dearest Alexandria-Josephine Müller', scene: 'celebration' } as const;
  await page.goto((await createCalendar({ settings })).pageUrl);
  await captureScreen(page, 'envelope-long');
});

test('recipient state: locked, loading, slow, failed and offline', async ({
  page,
  context,
  createCalendar,
}) => {
  await page.goto((await createCalendar({ openedDoorCount: 1 })).pageUrl);
  await tapDoor(page, 14);
  await captureScreen(page, 'state-locked');
  await page.goBack();

  await page.route('**/doors/2/open', () => undefined);
  await tapDoor(page, 2);
  await captureScreen(page, 'state-loading');
  await page.getByText('taking longer').waitFor();
  await captureScreen(page, 'state-slow');
  await page.goBack();

  await context.setOffline(true);
  await captureScreen(page, 'state-offline');
  await tapDoor(page, 3);
  await captureScreen(page, 'state-failed');
});

test('recipient state: coupons', async ({ page, request, createCalendar }) => {
  const doors = [
    photo,
    { ...coupon, title: 'You pick the film', text: 'No complaints' },
    coupon,
    invite,
    { ...coupon, title: 'One long hug' },
  ];
  const { pageUrl, apiUrl } = await createCalendar({ doors, openedDoorCount: 1 });
  await page.goto(`${pageUrl}#coupons`);
  await page.getByText('None just yet').waitFor();
  await captureScreen(page, 'coupons-empty');
  for (const doorIndex of [2, 3, 4, 5]) await request.post(`${apiUrl}/doors/${doorIndex}/open`);
  await page.reload();
  await page.getByRole('button', { name: 'Redeem One long hug' }).tap();
  await page.getByRole('heading', { name: 'Used' }).waitFor();
  await captureScreen(page, 'coupons');
});

test('recipient state: keep and report', async ({ page, server, createCalendar }) => {
  const { pageUrl, creator } = await createCalendar({ openedDoorCount: 1 });
  await page.goto(pageUrl);
  await page.getByRole('button', { name: 'Report' }).tap();
  await captureScreen(page, 'report');
  await page.goBack();
  await captureScreen(page, 'footer');

  await creator.allowRecipientKeep();
  await page.reload();
  await page.getByRole('button', { name: 'Keep it forever' }).tap();
  await captureScreen(page, 'keep-offer');
  await page.getByRole('button', { name: 'Keep my copy' }).tap();
  await page.getByRole('code').waitFor();
  await captureScreen(page, 'keep-code');
  await page.getByRole('button', { name: 'Delete my copy…' }).tap();
  await captureScreen(page, 'keep-deletion');
  await page.goto(`${server.origin}/keep`);
  await page.getByLabel('Keep code').waitFor();
  await captureScreen(page, 'keep-entry');
});

test('recipient state: expired preview, ended and not found', async ({ page, server, createCalendar }) => {
  const { pageUrl, creator } = await createCalendar();
  const previewUrl = await creator.createViewLink('preview');
  await server.setClock(getInstantOnDay(55));
  const urls = { 'preview-expired': previewUrl, ended: pageUrl, 'not-found': `${server.origin}/c/unknown` };
  for (const [name, url] of Object.entries(urls)) {
    await page.goto(url);
    await page.getByRole('heading').waitFor();
    await captureScreen(page, `notice-${name}`);
  }
});

test('recipient state: outage', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar();
  await simulateOutage(page, pageUrl);
  await page.goto(pageUrl);
  await page.getByRole('heading').waitFor();
  await captureScreen(page, 'notice-unavailable');
});

test('recipient state: 200% text size', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar({ doors: [coupon, invite, question], openedDoorCount: 3 });
  await page.goto(pageUrl);
  await page.addStyleTag({ content: ':root { font-size: 200% }' });
  for (const segment of ['calendar', 'door-1', 'door-2', 'door-3', 'door-14', 'coupons']) {
    await page.goto(`${pageUrl}#${segment}`);
    await page.getByRole('status', { name: 'Loading' }).waitFor({ state: 'detached' });
    await waitForAssets(page);
    await page.screenshot({ path: getScreenshotPath(`large-text-${segment}-390`) });
  }
});
