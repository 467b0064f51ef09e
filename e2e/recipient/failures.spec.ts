import { expect, test } from '../support/fixtures';
import { tapDoor, simulateOutage } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';

const { coupon, photo, question } = SAMPLE_DOORS;

test('a failed reply retains its text and succeeds on retry', async ({ page, createCalendar }) => {
  await page.goto(`${(await createCalendar({ doors: [question], openedDoorCount: 1 })).pageUrl}#door-1`);
  await page.route('**/reply', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Your answer').fill('The rainy Tuesday');
  await page.getByRole('button', { name: 'Send answer' }).tap();
  await expect(page.getByRole('alert')).toContainText('We couldn’t connect');
  await expect(page.getByLabel('Your answer')).toHaveValue('The rainy Tuesday');

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByRole('dialog').getByRole('status')).toContainText('The rainy Tuesday');
});

test('an unsent reply survives a reload', async ({ page, createCalendar }) => {
  await page.goto(`${(await createCalendar({ doors: [question], openedDoorCount: 1 })).pageUrl}#door-1`);
  await page.getByLabel('Your answer').fill('Half a thought');

  await page.reload();

  await expect(page.getByLabel('Your answer')).toHaveValue('Half a thought');
});

test('a reply of 1,001 characters gets an error beside the field', async ({ page, createCalendar }) => {
  await page.goto(`${(await createCalendar({ doors: [question], openedDoorCount: 1 })).pageUrl}#door-1`);
  await page.getByLabel('Your answer').fill('a'.repeat(1001));

  await page.getByRole('button', { name: 'Send answer' }).tap();

  await expect(page.getByLabel('Your answer')).toHaveAccessibleDescription(/1001 characters, and 1000 fit/);
});

test('offline, a door offers a retry that works after reconnecting', async ({
  page,
  context,
  createCalendar,
}) => {
  await page.goto((await createCalendar({ doors: [coupon, question], openedDoorCount: 1 })).pageUrl);
  await page.waitForLoadState('networkidle');
  await page.getByRole('contentinfo').waitFor();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline.')).toBeVisible();
  const dialog = await tapDoor(page, 2);
  await expect(dialog.getByRole('alert')).toContainText('We couldn’t connect');

  await context.setOffline(false);
  await dialog.getByRole('button', { name: 'Try again' }).tap();

  await expect(dialog.getByText('Which ordinary day')).toBeVisible();
});

test('after 8 seconds without a response, says so and sends the request again', async ({
  page,
  createCalendar,
}) => {
  await page.clock.install();
  await page.goto((await createCalendar({ doors: [coupon, question], openedDoorCount: 1 })).pageUrl);
  const heldRoutes = [];
  await page.route('**/open', (route) => void heldRoutes.push(route));
  const dialog = await tapDoor(page, 2);

  await page.clock.fastForward(8000);
  await expect(dialog.getByText('This is taking longer than usual')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[1].continue();

  await expect(dialog.getByText('Which ordinary day')).toBeVisible();
});

test('a photo that fails to load offers a retry', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar({ doors: [photo], openedDoorCount: 1 });
  await page.route(/size=medium/, (route) => route.abort(), { times: 1 });
  await page.goto(`${pageUrl}#door-1`);

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByRole('img', { name: 'A photo for you' })).toHaveJSProperty('naturalWidth', 900);
});

test('a door view whose script fails to load offers a retry', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar({ openedDoorCount: 1 });
  await page.route('**/door-overlay-*.js', (route) => route.abort());
  await page.goto(`${pageUrl}#door-1`);
  await page.getByRole('alert').waitFor();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByRole('dialog').getByText('Breakfast in bed')).toBeVisible();
});

test('an unknown link shows "not found"', async ({ page, server }) => {
  await page.goto(`${server.origin}/c/Unknown000000000000000`);

  await expect(page.getByRole('heading')).toHaveText('We can’t find this calendar');
});

test('an open page shows "ended" once the creator has deleted the calendar', async ({
  page,
  createCalendar,
}) => {
  const { pageUrl, creator } = await createCalendar({ openedDoorCount: 1 });
  await page.goto(`${pageUrl}#door-1`);
  await creator.requestPath('DELETE', '');

  await page.getByRole('button', { name: 'Redeem' }).tap();

  await expect(page.getByRole('heading', { name: 'This calendar has ended' })).toBeVisible();
});

test('the outage page loads the calendar on retry', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar({ openedDoorCount: 1 });
  await simulateOutage(page, pageUrl);
  await page.goto(pageUrl);

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByRole('heading', { name: '24 little things' })).toBeVisible();
});
