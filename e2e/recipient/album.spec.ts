import type { Page } from '@playwright/test';
import { expectNoViolations } from '../support/accessibility';
import { getAlbumPage, getBook, turnPages, visitAlbum } from '../support/album-page';
import { expect, test } from '../support/fixtures';
import { dragFinger, tapDoor } from '../support/recipient-page';
import { ALL_DOOR_TYPES, SAMPLE_DOORS } from '../support/sample-doors';

const { coupon, photo, question, scratch, voice } = SAMPLE_DOORS;
const THREE_PAGES = { doors: [photo, coupon, question], openedDoorCount: 3 };

function getPageStatus(page: Page) {
  return getBook(page).getByRole('status');
}

test('the album gains a page when a door is opened', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ ...THREE_PAGES, openedDoorCount: 1 })).pageUrl);
  await (await tapDoor(page, 2)).getByText('Breakfast in bed').waitFor();
  await page.goBack();

  await page.getByRole('link', { name: 'Album' }).tap();
  await getBook(page).waitFor();
  await page.keyboard.press('End');

  await expect(getPageStatus(page)).toHaveText('2 of 2');
  await expect(getAlbumPage(page, 2)).toContainText('Breakfast in bed');
});

test('the buttons turn the pages and stop at the cover', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar(THREE_PAGES)).pageUrl);

  await page.getByRole('button', { name: 'Next page' }).tap();
  await expect(getPageStatus(page)).toHaveText('1 of 3');
  await page.getByRole('button', { name: 'Previous page' }).tap();

  await expect(getBook(page).getByRole('heading', { name: '24 little things' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Previous page' })).toBeDisabled();
});

test('the keyboard turns the pages', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar(THREE_PAGES)).pageUrl);

  for (const [key, expectedStatus] of [
    ['ArrowRight', '1 of 3'],
    ['End', '3 of 3'],
    ['ArrowRight', '3 of 3'],
    ['ArrowLeft', '2 of 3'],
    ['Home', 'Cover'],
  ]) {
    await page.keyboard.press(key);
    await expect(getPageStatus(page)).toHaveText(expectedStatus);
  }
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a swipe turns a page, and a short drag does not', async ({ page, createCalendar }) => {
    await visitAlbum(page, (await createCalendar(THREE_PAGES)).pageUrl);
    const dragThrough = (xFractions: number[]) =>
      dragFinger(
        getBook(page),
        xFractions.map((x) => [x, 0.4]),
      );

    await dragThrough([0.9, 0.7, 0.5, 0.3]);
    await expect(getPageStatus(page)).toHaveText('1 of 3');
    await dragThrough([0.9, 0.84, 0.82]);
    await expect(getPageStatus(page)).toHaveText('1 of 3');
    await dragThrough([0.2, 0.4, 0.6, 0.8]);
    await expect(getPageStatus(page)).toHaveText('Cover');
  });
});

test("the page's edge follows the pointer", async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar(THREE_PAGES)).pageUrl);
  await turnPages(page, 1);

  await page.mouse.move(365, 300);
  await page.mouse.down();
  await page.mouse.move(190, 300, { steps: 3 });

  const getEdgeDistancePx = async () => {
    const { x, width } = await getAlbumPage(page, 1).boundingBox();
    return Math.abs(x + width - 190);
  };
  await expect.poll(getEdgeDistancePx).toBeLessThan(44);
});

test('a wide screen shows two pages', async ({ page, createCalendar }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await visitAlbum(page, (await createCalendar(THREE_PAGES)).pageUrl);

  await turnPages(page, 1);

  await expect(getPageStatus(page)).toHaveText('1–2 of 3');
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a page shows its date, reaction and reply', async ({ page, createCalendar }) => {
  const { pageUrl, apiUrl } = await createCalendar({ doors: [question], openedDoorCount: 1 });
  await page.request.put(`${apiUrl}/doors/1/reaction`, { data: { emoji: '😍' } });
  await page.request.put(`${apiUrl}/doors/1/reply`, { data: { text: '<b>The bakery day</b>' } });
  await visitAlbum(page, pageUrl);

  await turnPages(page, 1);

  await expect(getAlbumPage(page, 1)).toContainText(/Tuesday 1 December.*😍.*<b>The bakery day<\/b>/);
});

test('a coupon page shows when it was used', async ({ page, createCalendar }) => {
  const { pageUrl, apiUrl } = await createCalendar({ doors: [coupon], openedDoorCount: 1 });
  await page.request.post(`${apiUrl}/doors/1/redemption`, { data: { requestId: crypto.randomUUID() } });
  await visitAlbum(page, pageUrl);

  await turnPages(page, 1);

  await expect(getAlbumPage(page, 1)).toContainText('7 DecemberUsed');
});

test('a voice note plays until its page is turned', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar({ doors: [voice, coupon], openedDoorCount: 2 })).pageUrl);
  await turnPages(page, 1);

  await page.getByRole('button', { name: 'Play' }).tap();
  await expect(page.locator('audio')).toHaveJSProperty('paused', false);
  await turnPages(page, 1);

  await expect(page.locator('audio')).toHaveJSProperty('paused', true, { timeout: 4000 });
});

test('the album hides unopened doors and an unscratched card', async ({ page, createCalendar }) => {
  await visitAlbum(page, (await createCalendar({ doors: [scratch, coupon], openedDoorCount: 1 })).pageUrl);

  await page.keyboard.press('End');

  await expect(getPageStatus(page)).toHaveText('1 of 1');
  await expect(getAlbumPage(page, 1)).toContainText('Still a secret');
  await expect(getBook(page)).not.toContainText(/Lisbon|Breakfast/);
});

test("the creator's finished album has the unopened doors and no tabs", async ({ page, createCalendar }) => {
  const { creator } = await createCalendar({ ...THREE_PAGES, currentDay: 24, openedDoorCount: 1 });
  await page.goto(await creator.createViewLink('album'));
  await getBook(page).waitFor();

  await page.keyboard.press('End');

  await expect(getAlbumPage(page, 3)).toContainText('Which ordinary day');
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test('after the last door, the calendar says when the album is deleted', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ currentDay: 24, openedDoorCount: 24 })).pageUrl);

  await expect(page.getByText('Save it before Saturday 23 January, when it’s deleted.')).toBeVisible();
});

test('axe: the empty album', async ({ page, createCalendar }) => {
  await page.goto(`${(await createCalendar({ doors: [null, coupon], openedDoorCount: 1 })).pageUrl}#album`);
  await page.getByRole('heading', { name: 'The first page is waiting' }).waitFor();

  await expectNoViolations(page);
});

test('axe: the cover, every layout and a page that scrolls', async ({ page, createCalendar }) => {
  const doors = [...ALL_DOOR_TYPES, { ...question, text: 'A long question. '.repeat(58) }];
  await visitAlbum(page, (await createCalendar({ doors, currentDay: 10, openedDoorCount: 10 })).pageUrl);

  for (let pageNumber = 0; pageNumber <= 10; pageNumber += 1) {
    await expectNoViolations(page);
    await turnPages(page, 1);
  }
});
