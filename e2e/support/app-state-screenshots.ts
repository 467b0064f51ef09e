import type { AppPreview } from './app-preview';

/** Saves both themes once `expectedText` is visible. */
export async function saveState(app: AppPreview, name: string, expectedText: string | RegExp) {
  await app.page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await app.saveScreenshots(name);
}
