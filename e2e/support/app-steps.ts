import { expect, type Page } from '@playwright/test';
import type { AppPreview } from './app-preview';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Goes from the empty Home to the Editor of a new calendar for Sam. */
export async function createBlankCalendar(app: AppPreview) {
  const { page } = app;
  await app.open();
  await getButton(page, 'Create a calendar').click();
  await fillField(page, 'Who is it for?', 'Sam');
  await page.getByRole('radio', { name: 'Blank' }).click();
  await getButton(page, 'Create calendar').click();
}

/** Goes from the Editor through checkout, and returns the recipient's link. */
export async function payAndSend(page: Page) {
  await getButton(page, 'Send').click();
  await getButton(page, /^Pay .* and send$/).click();
  await getButton(page, 'Buy').click();
  await expect(page.getByRole('heading', { name: 'Wrapped and ready' })).toBeVisible();
  return page.getByTestId('share-link').innerText();
}
