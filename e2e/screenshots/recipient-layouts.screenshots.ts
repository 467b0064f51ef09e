import { CALENDAR_LENGTHS, CALENDAR_STYLES } from '@advent/domain/options';
import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { visitSealedCalendar } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';
import { MEDIA_IDS } from '../support/sample-media';
import { captureScreen } from './recipient-capture';

const { photo, voice, coupon, song, question } = SAMPLE_DOORS;
const doors = [photo, voice, coupon, { ...photo, mediaIds: [MEDIA_IDS.landscape] }, question, song, photo];

async function captureCalendar(page: Page, pageUrl: string, name: string, fullPage = false) {
  await page.goto(pageUrl);
  await page.getByRole('contentinfo').waitFor();
  await page.evaluate(() => scrollTo(0, 0));
  await captureScreen(page, name, { fullPage });
}

for (const style of CALENDAR_STYLES) {
  for (const length of CALENDAR_LENGTHS) {
    test(`recipient layout: ${style} with ${length} doors`, async ({ page, createCalendar }) => {
      const settings = { style, length, title: `${length} little things` };
      const { pageUrl } = await createCalendar({ settings, doors, openedDoorCount: 6 });
      await captureCalendar(page, pageUrl, `layout-${style}-${length}`, length === 30);
    });
  }

  for (const scene of ['celebration', 'summer'] as const) {
    test(`recipient layout: ${style} in the ${scene} scene`, async ({ page, createCalendar }) => {
      const { pageUrl } = await createCalendar({ settings: { style, scene }, doors, openedDoorCount: 6 });
      await captureCalendar(page, pageUrl, `scene-${scene}-${style}`);
    });
  }

  test(`recipient layout: ${style} with a cover photo, a long title and one color`, async ({
    page,
    createCalendar,
  }) => {
    const title = 'Twenty-four reasons why I would pick you all over again, Zoë';
    const { pageUrl } = await createCalendar({
      settings: { style, title, recipientName: 'Zoë さくら', cardColor: 'cranberry' },
      doors: [photo, voice, coupon, { ...question, doorStyle: { color: 'pine', shape: 'gift' } }],
      coverMediaId: MEDIA_IDS.landscape,
      openedDoorCount: 3,
    });
    await captureCalendar(page, pageUrl, `cover-${style}`);
  });

  test(`recipient layout: ${style} before the first door`, async ({ page, createCalendar }) => {
    const { pageUrl } = await createCalendar({ settings: { style }, currentDay: -3 });
    await visitSealedCalendar(page, pageUrl);
    await captureScreen(page, `before-first-${style}`);
  });

  test(`recipient layout: ${style} preview`, async ({ page, createCalendar }) => {
    const { creator } = await createCalendar({ settings: { style }, currentDay: -3 });
    await captureCalendar(page, await creator.createViewLink('preview'), `preview-${style}`);
  });
}

test('recipient layout: after the last door', async ({ page, createCalendar }) => {
  const allDoors = Array.from({ length: 24 }, (_, index) => doors[index % doors.length]);
  const { pageUrl, creator } = await createCalendar({ doors: allDoors, currentDay: 25, openedDoorCount: 24 });
  await creator.allowRecipientKeep();
  await captureCalendar(page, pageUrl, 'after-last', true);
});
