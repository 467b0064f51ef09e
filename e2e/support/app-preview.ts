import type { Locator, Page } from '@playwright/test';
import type { CalendarSeed } from '../../apps/mobile-dev/src/browser/calendar-seed';
import { createPhoto } from './app-media';

/** The creator app's browser preview, connected to a test server. */
export class AppPreview {
  readonly page: Page;
  readonly previewOrigin: string;
  readonly serverOrigin: string;

  constructor(page: Page, previewOrigin: string, serverOrigin: string) {
    this.page = page;
    this.previewOrigin = previewOrigin;
    this.serverOrigin = serverOrigin;
  }

  /** Sets the server's clock at once, and the app's from the next `open`. */
  async setTime(now: string) {
    await this.page.request.put(`${this.serverOrigin}/dev/clock`, { data: { now } });
    const settings = { apiUrl: this.serverOrigin, clockOffsetMs: Date.parse(now) - Date.now() };
    await this.writeStorageItem('preview/settings', JSON.stringify(settings));
  }

  /** Takes effect at once. */
  denyPermissions(...names: ('photos' | 'camera' | 'microphone' | 'location')[]) {
    return this.writeStorageItem('denied-permissions', names.join(','));
  }

  /** Restarts the app at `path`, with the same storage. */
  async open(path = '/') {
    await this.page.goto(`${this.previewOrigin}${path}`);
    await this.page.getByRole('button').first().waitFor();
  }

  async seedCalendar(seed: CalendarSeed = {}) {
    if (!(await this.page.evaluate(() => 'seedCalendar' in window))) await this.open();
    const calendar = await this.page.evaluate((calendarSeed) => window.seedCalendar?.(calendarSeed), seed);
    if (!calendar) throw new Error('window.seedCalendar is not defined');
    return { ...calendar, path: `/calendars/${calendar.calendarId}` };
  }

  /** Clicks `control` and answers the photo picker with one sample photo per variant. */
  async pickPhotos(control: Locator, variants = [0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
    const files = variants.map(async (variant) => ({
      name: `photo-${variant}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await createPhoto(variant),
    }));
    await chooser.setFiles(await Promise.all(files));
  }

  /** Saves the current screen as `<name>-light.png` and `<name>-dark.png`. */
  async saveScreenshots(name: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate(async () => {
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
        await Promise.allSettled([
          document.fonts.ready,
          ...[...document.images].map((image) => image.decode()),
        ]);
      });
      await this.page.screenshot({
        path: `screenshots/app/${name}-${colorScheme}.png`,
        animations: 'disabled',
      });
    }
  }

  private async writeStorageItem(key: string, value: string) {
    // localStorage needs a document of the preview's origin; this one does not start the app.
    if (!this.page.url().startsWith(this.previewOrigin))
      await this.page.goto(`${this.previewOrigin}/metadata.json`);
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}
