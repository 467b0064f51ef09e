import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { tapDoor, visitSealedCalendar } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';

const { coupon, invite } = SAMPLE_DOORS;

test('acceptance 8: the first tap redeems and notifies the creator, the second shows "already used"', async ({
  page,
  createCalendar,
}) => {
  const { pageUrl, creator } = await createCalendar({ doors: [coupon] });
  await visitSealedCalendar(page, pageUrl);
  const dialog = await tapDoor(page, 1);

  await dialog.getByRole('button', { name: 'Redeem' }).tap();
  await expect(dialog.getByText('Enjoy! We’ve let them know.')).toBeVisible();
  await dialog.getByRole('button', { name: 'Redeem' }).tap();

  await expect(dialog.getByText('Already used on Monday 7 December.')).toBeVisible();
  const redemption = { kind: 'redeem', doorIndex: 1, detail: 'Breakfast in bed' };
  expect(await creator.requestPath('GET', '/activity')).toMatchObject({
    entries: [redemption, { kind: 'open' }],
  });
  await expect
    .poll(() => creator.requestUrl('GET', '/api/events?afterCursor=0'))
    .toMatchObject({ events: [{ kind: 'open' }, redemption] });
});

test('shows "already used" for a coupon that another browser redeemed', async ({
  page,
  request,
  createCalendar,
}) => {
  const { pageUrl, apiUrl } = await createCalendar({ openedDoorCount: 1 });
  await page.goto(`${pageUrl}#door-1`);
  await request.post(`${apiUrl}/doors/1/redemption`, { data: { requestId: randomUUID() } });

  await page.getByRole('button', { name: 'Redeem' }).tap();

  await expect(page.getByText('Already used on Monday 7 December.')).toBeVisible();
});

test('a retry after a lost response repeats the success', async ({ page, createCalendar }) => {
  await page.goto(`${(await createCalendar({ openedDoorCount: 1 })).pageUrl}#door-1`);
  await page.route(
    '**/redemption',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Redeem' }).tap();

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect(page.getByText('Enjoy! We’ve let them know.')).toBeVisible();
});

test('Your coupons lists only opened coupons and invites', async ({ page, createCalendar }) => {
  const doors = [coupon, invite, { ...coupon, title: 'Unopened' }];
  await page.goto((await createCalendar({ doors, openedDoorCount: 2 })).pageUrl);

  await page.getByRole('link', { name: 'Your coupons' }).tap();

  await expect(page.getByRole('listitem')).toHaveText([
    /Breakfast in bed/,
    /ice rink.*Saturday 12 December, 18:30/,
  ]);
});

test('redeeming from the list moves the coupon to Used', async ({ page, createCalendar }) => {
  await page.goto(`${(await createCalendar({ openedDoorCount: 1 })).pageUrl}#coupons`);

  await page.getByRole('button', { name: 'Redeem Breakfast in bed' }).tap();

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Used']);
  await expect(page.getByText('Door 1 · Used on 7 December')).toBeVisible();
});
