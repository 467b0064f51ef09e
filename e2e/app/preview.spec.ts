import { expect, test } from '../support/app-test';

test('acceptance 2: the preview dates door 1 on 1 December and door 24 on 24 December', async ({
  app,
  page,
}) => {
  await app.setTime('2026-09-15T10:00:00Z');
  await app.open();
  await page.getByRole('button', { name: 'Create a calendar' }).click();
  await page.getByLabel('Who is it for?').fill('Sam');
  await page.getByRole('button', { name: 'Create calendar' }).click();
  await page.getByRole('button', { name: 'Schedule' }).click();
  await page.getByRole('radio', { name: 'End on' }).click();
  await page.getByRole('radio', { name: 'Christmas Eve' }).click();
  await expect(page.getByLabel('Doors unlock at')).toHaveValue('00:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Preview' }).click();

  const recipientPage = page.frameLocator('iframe');
  await expect(
    recipientPage.locator('[data-door-index="1"]').getByText('1 Dec', { exact: true }),
  ).toBeVisible();
  await expect(
    recipientPage.locator('[data-door-index="24"]').getByText('24 Dec', { exact: true }),
  ).toBeVisible();
});
