import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { submitGateAnswer, tapDoor } from '../support/recipient-page';
import type { SentCalendar } from '../support/sent-calendar';

/** Keeps the calendar for both sides, and returns the keep code as displayed. */
async function keepOnBothSides(page: Page, { creator, pageUrl }: SentCalendar) {
  await creator.allowRecipientKeep();
  await page.goto(pageUrl);
  await page.getByRole('button', { name: 'Keep it forever' }).tap();
  await page.getByRole('button', { name: 'Keep my copy' }).tap();
  return page.getByRole('code').innerText();
}

test('acceptance 11: an unkept calendar has ended 31 days after its last door', async ({
  page,
  server,
  createCalendar,
}) => {
  const { pageUrl } = await createCalendar();
  await server.setClock('2027-01-24T00:00:00Z');

  await page.goto(pageUrl);

  await expect(page.getByRole('heading', { name: 'This calendar has ended' })).toBeVisible();
});

test('acceptance 12: when both sides kept it, the link works after the creator deletes it', async ({
  page,
  server,
  createCalendar,
}) => {
  const calendar = await createCalendar({ openedDoorCount: 1 });
  await keepOnBothSides(page, calendar);

  await calendar.creator.requestPath('DELETE', '');
  await server.setClock('2028-01-01T00:00:00Z');
  await page.goto(calendar.pageUrl);

  await expect((await tapDoor(page, 1)).getByText('Breakfast in bed')).toBeVisible();
});

test('shows the deletion date, and no Keep without permission', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ openedDoorCount: 1 })).pageUrl);

  await expect(page.getByText('This calendar is here until Saturday 23 January.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Keep it forever' })).toBeHidden();
});

test('the keep code reopens a gated calendar at /keep in a new browser', async ({
  page,
  context,
  server,
  createCalendar,
}) => {
  const calendar = await createCalendar({ openedDoorCount: 1 });
  const keepCode = await keepOnBothSides(page, calendar);
  await calendar.creator.requestPath('PUT', '/secret-question', { question: 'Where?', answer: 'Paris' });
  await page.reload();
  await submitGateAnswer(page, 'Rome');
  await context.clearCookies();
  await page.evaluate(() => localStorage.clear());

  await page.goto(`${server.origin}/keep`);
  await page.getByLabel('Keep code').fill(keepCode.toLowerCase());
  await page.getByRole('button', { name: 'Open my calendar' }).tap();

  await expect(page.getByRole('heading', { name: '24 little things' })).toBeVisible();
});

test('an unknown keep code gets an error', async ({ page, server }) => {
  await page.goto(`${server.origin}/keep`);
  await page.getByLabel('Keep code').fill('AAAA-BBBB-CCCC-DDDD-EEEE');

  await page.getByRole('button', { name: 'Open my calendar' }).tap();

  await expect(page.getByLabel('Keep code')).toHaveAccessibleDescription(/doesn’t match/);
});

test('the keep code survives a lost response', async ({ page, createCalendar }) => {
  const { creator, pageUrl } = await createCalendar({ openedDoorCount: 1 });
  await creator.allowRecipientKeep();
  await page.goto(`${pageUrl}#keep`);
  await page.route('**/keep', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const keepRequest = page.waitForRequest('**/keep');
  await page.getByRole('button', { name: 'Keep my copy' }).tap();
  await page.getByRole('alert').waitFor();

  await page.reload();

  const displayedCode = await page.getByRole('code').innerText();
  expect((await keepRequest).postDataJSON()).toEqual({ keepCode: displayedCode.replaceAll('-', '') });
});

test('deleting the recipient’s copy ends their link and leaves the creator’s', async ({
  page,
  createCalendar,
}) => {
  const calendar = await createCalendar({ openedDoorCount: 1 });
  await keepOnBothSides(page, calendar);

  await page.getByRole('button', { name: 'Delete my copy…' }).tap();
  await page.getByRole('button', { name: 'Delete my copy', exact: true }).tap();

  await expect(page.getByRole('heading', { name: 'This calendar has ended' })).toBeVisible();
  expect(await calendar.creator.requestPath('GET', '')).toMatchObject({
    keptByCreator: true,
    keptByRecipient: false,
  });
});

test('sends a report', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ openedDoorCount: 1 })).pageUrl);
  await page.getByRole('button', { name: 'Report' }).tap();
  await page.getByLabel('What’s wrong?').fill('I do not know this person.');

  await page.getByRole('button', { name: 'Send report' }).tap();

  await expect(page.getByRole('heading', { name: 'Thank you for telling us' })).toBeVisible();
});

for (const name of ['Privacy', 'Terms']) {
  test(`links to the ${name} page`, async ({ page, createCalendar }) => {
    await page.goto((await createCalendar({ openedDoorCount: 1 })).pageUrl);

    await page.getByRole('link', { name }).tap();

    await expect(page.getByRole('heading', { level: 1 })).toContainText(name);
  });
}
