import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];

export function getScreenshotPath(name: string): string {
  return `screenshots/recipient/${name}.png`;
}

/** Waits for the fonts, and for the images that CSS and the DOM have requested. */
export async function waitForAssets(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 200)));
    await document.fonts.ready;
    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
  });
}

/** Writes `<name>-<width>.png` for each viewport, and ends at 390 px. */
export async function captureScreen(page: Page, name: string, { fullPage = false } = {}): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForAssets(page);
    if (fullPage) await page.evaluate(() => scrollTo(0, 0));
    await page.screenshot({ path: getScreenshotPath(`${name}-${viewport.width}`), fullPage });
  }
}
