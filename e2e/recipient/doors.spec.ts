import type { DoorContentInput } from '@advent/domain/schemas/door';
import { test as base, expect } from '../support/fixtures';
import type { CreatorApi } from '../support/creator-api';
import { dragFinger, tapDoor, visitSealedCalendar } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';

const { clue, coupon, handwriting, invite, photo, question, scratch, song, voice } = SAMPLE_DOORS;

/** `showDoor` sends a calendar with `content` in door 1, and opens that door. */
const test = base.extend<{ showDoor: (content: DoorContentInput | null) => Promise<CreatorApi> }>({
  showDoor: ({ page, createCalendar }, use) =>
    use(async (content) => {
      const { pageUrl, creator } = await createCalendar({ doors: [content, coupon] });
      await visitSealedCalendar(page, pageUrl);
      await tapDoor(page, 1);
      return creator;
    }),
});

/** A stroke across the card at each of `rows`; one stroke clears about 12.6% of it. */
function createStrokes(rows: number[]) {
  return rows.map((y): [number, number][] => [
    [0.01, y],
    [0.5, y],
    [0.99, y],
  ]);
}

test('acceptance 9: scratching more than 60% clears the cover and reveals the content', async ({
  page,
  showDoor,
}) => {
  await showDoor(scratch);
  const foil = page.getByRole('img', { name: 'Scratch card foil' });
  const content = page.getByRole('paragraph').filter({ hasText: 'Lisbon' });

  for (const stroke of createStrokes([0.0625, 0.1875, 0.3125, 0.4375])) await dragFinger(foil, stroke);
  await expect(foil).toBeVisible();
  await expect(content).toHaveCount(0);
  for (const stroke of createStrokes([0.5625])) await dragFinger(foil, stroke);

  await expect(foil).toBeHidden();
  await expect(content).toHaveText('We’re going to Lisbon in March!');
});

test('a card revealed with the button stays revealed after a reload', async ({ page, showDoor }) => {
  await showDoor(scratch);
  await page.getByRole('button', { name: 'Reveal without scratching' }).tap();
  await page.getByRole('group', { name: 'Send a reaction' }).waitFor();

  await page.reload();

  await expect(page.getByRole('paragraph').filter({ hasText: 'Lisbon' })).toBeVisible();
});

test('a photo door shows the photo and its note', async ({ page, showDoor }) => {
  await showDoor(photo);

  await expect(page.getByRole('img', { name: 'A photo for you' })).toHaveJSProperty('naturalWidth', 900);
  await expect(page.getByText('We missed the last bus')).toBeVisible();
});

test('a handwriting door has its transcript as alternative text', async ({ page, showDoor }) => {
  await showDoor(handwriting);

  await expect(page.getByRole('img', { name: 'You make ordinary days feel like Fridays.' })).toBeVisible();
});

test('a voice note plays from the position that was tapped', async ({ page, showDoor }) => {
  await showDoor(voice);

  await page.getByRole('slider', { name: 'Position' }).tap();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[34] of 0:08$/);
  await page.getByRole('button', { name: 'Play' }).tap();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[567] of 0:08$/);
});

test('an invite links to its coordinates on a map', async ({ page, showDoor }) => {
  await showDoor(invite);

  await expect(page.getByRole('link', { name: 'Open map' })).toHaveAttribute(
    'href',
    /query=51\.5111%2C-0\.1172$/,
  );
});

test('an invite downloads as a calendar event', async ({ page, showDoor }) => {
  await showDoor(invite);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Add to calendar' }).tap();

  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});

test('a clue door shows the clue', async ({ page, showDoor }) => {
  await showDoor(clue);

  await expect(page.getByText('Look behind the peas')).toBeVisible();
});

test('a song door links to the song', async ({ page, showDoor }) => {
  await showDoor(song);

  await expect(page.getByRole('link', { name: 'Listen' })).toHaveAttribute(
    'href',
    'https://example.com/kitchen-waltz',
  );
});

test('an empty door shows "nothing here today"', async ({ page, showDoor }) => {
  await showDoor(null);

  await expect(page.getByRole('heading', { name: 'Nothing here today' })).toBeVisible();
});

test('a changed reply replaces the first one for the creator', async ({ page, showDoor }) => {
  const creator = await showDoor(question);
  await page.getByLabel('Your answer').fill('Monday');
  await page.getByRole('button', { name: 'Send answer' }).tap();

  await page.getByRole('button', { name: 'Change my answer' }).tap();
  await page.getByLabel('Your answer').fill('Tuesday');
  await page.getByRole('button', { name: 'Send answer' }).tap();

  await expect(page.getByRole('dialog').getByRole('status')).toContainText('Tuesday');
  expect(await creator.requestPath('GET', '/activity')).toMatchObject({
    entries: [{ kind: 'reply', detail: 'Tuesday' }, { kind: 'open' }],
  });
});

test('a second reaction replaces the first', async ({ page, showDoor }) => {
  const creator = await showDoor(clue);
  const firstResponse = page.waitForResponse('**/reaction');
  await page.getByRole('button', { name: 'Love it' }).tap();
  await firstResponse;

  await page.getByRole('button', { name: 'Made me laugh' }).tap();

  await expect(page.getByRole('button', { pressed: true })).toHaveAccessibleName('Made me laugh');
  await expect
    .poll(() => creator.requestPath('GET', '/activity'))
    .toMatchObject({ entries: [{ detail: '😂' }, { kind: 'open' }] });
});

test('a tap right after a fast scratch is not ignored', async ({ page, showDoor }) => {
  await showDoor(scratch);
  await dragFinger(page.getByRole('img', { name: 'Scratch card foil' }), [
    [0.1, 0.4],
    [0.3, 0.4],
    [0.5, 0.4],
    [0.7, 0.4],
    [0.9, 0.4],
  ]);

  await page.getByRole('button', { name: 'Reveal without scratching' }).tap();

  await expect(page.getByRole('group', { name: 'Send a reaction' })).toBeVisible();
});
