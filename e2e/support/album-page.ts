import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { extractText } from 'unpdf';

export function getBook(page: Page): Locator {
  return page.getByRole('region', { name: 'Pages' });
}

export function getAlbumPage(page: Page, doorIndex: number): Locator {
  return page.getByRole('article', { name: `Door ${doorIndex}`, exact: true });
}

export async function visitAlbum(page: Page, pageUrl: string): Promise<void> {
  await page.goto(`${pageUrl}#album`);
  await getBook(page).waitFor();
}

export async function turnPages(page: Page, turnCount: number): Promise<void> {
  for (let turn = 0; turn < turnCount; turn += 1) await page.keyboard.press('ArrowRight');
}

export async function downloadFile(
  page: Page,
  buttonName: string,
): Promise<{ fileName: string; bytes: Buffer }> {
  const downloadPromise = page.waitForEvent('download', { timeout: 50_000 });
  await page.getByRole('button', { name: buttonName }).tap();
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Returns the text of each page, with every run of white space as one space. */
export async function readPdfPages(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
