import { createFullAlbum } from '../support/album-doors';
import { getBook, turnPages, visitAlbum } from '../support/album-page';
import { test } from '../support/fixtures';
import { ALL_DOOR_TYPES, SAMPLE_DOORS } from '../support/sample-doors';
import { MEDIA_IDS } from '../support/sample-media';
import { captureScreen, getScreenshotPath, waitForAssets } from './recipient-capture';

const NINE_OPENED_DOORS = { doors: ALL_DOOR_TYPES, currentDay: 9, openedDoorCount: 9 };
const CAPTURED_PAGES = {
  1: 'photo',
  2: 'voice',
  3: 'coupon',
  4: 'clue',
  5: 'handwriting',
  6: 'song',
  7: 'scratch',
  8: 'invite',
  9: 'question',
  11: 'portrait',
  12: 'strip',
  13: 'panorama',
  15: 'no-caption',
  17: 'long-caption',
  26: 'long-question',
};

test('album: each layout', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createFullAlbum(createCalendar)).pageUrl);
  await captureScreen(page, 'album-cover');
  for (const [pageNumber, name] of Object.entries(CAPTURED_PAGES)) {
    await page.keyboard.press('Home');
    await turnPages(page, Number(pageNumber));
    await captureScreen(page, `album-${name}`);
  }
});

test('album: a page in mid-turn', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar(NINE_OPENED_DOORS)).pageUrl);
  await turnPages(page, 1);
  for (const viewport of [
    { width: 390, height: 844 },
    { width: 1280, height: 800 },
  ]) {
    await page.setViewportSize(viewport);
    await waitForAssets(page);
    const { x, y, width } = await getBook(page).boundingBox();
    await page.mouse.move(x + width * 0.95, y + 200);
    await page.mouse.down();
    await page.mouse.move(x + width * 0.6, y + 200, { steps: 4 });
    await waitForAssets(page);
    await page.screenshot({ path: getScreenshotPath(`album-turning-${viewport.width}`) });
    await page.mouse.up();
  }
});

test('album: a cover photo and a long title', async ({ page, createCalendar }) => {
  const settings = { title: 'Twenty-four small reasons why December is better with you in' };
  const calendar = await createCalendar({ ...NINE_OPENED_DOORS, settings, coverMediaId: MEDIA_IDS.portrait });
  await visitAlbum(page, calendar.pageUrl);
  await captureScreen(page, 'album-cover-photo');
});

test('album: as the creator sees it', async ({ page, createCalendar }) => {
  const { creator } = await createCalendar({ ...NINE_OPENED_DOORS, settings: { scene: 'celebration' } });
  await visitAlbum(page, await creator.createViewLink('album'));
  await captureScreen(page, 'album-creator');
});

test('album: an unscratched card, and a failed PDF', async ({ page, createCalendar }) => {
  await visitAlbum(
    page,
    (await createCalendar({ doors: [SAMPLE_DOORS.scratch], openedDoorCount: 1 })).pageUrl,
  );
  await turnPages(page, 1);
  await captureScreen(page, 'album-unscratched');
  await page.route('**/album-pdf', (route) =>
    route.fulfill({ status: 503, json: { code: 'PDF_UNAVAILABLE' } }),
  );
  await page.getByRole('button', { name: 'Save PDF' }).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'album-pdf-failed');
  await page.unroute('**/album-pdf');
  await page.getByRole('button', { name: 'Try again' }).tap();
  await page.getByText('Your PDF is ready.').waitFor();
  await captureScreen(page, 'album-pdf-ready');
});

test('album: empty', async ({ page, createCalendar }) => {
  await page.goto(
    `${(await createCalendar({ doors: [null, SAMPLE_DOORS.coupon], openedDoorCount: 1 })).pageUrl}#album`,
  );
  await page.getByText('The first page is waiting').waitFor();
  await captureScreen(page, 'album-empty');
});
