import { CALENDAR_LENGTHS, CALENDAR_STYLES } from '@advent/domain/options';
import { expect, test } from '../support/fixtures';
import { getDoor, getDoorDialog, tapDoor, visitSealedCalendar } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';
import { MEDIA_IDS } from '../support/sample-media';
import { getInstantOnDay } from '../support/sent-calendar';

const { coupon, photo, question } = SAMPLE_DOORS;

test('acceptance 7: on day 3, door 5 stays locked with a countdown and the server refuses it', async ({
  page,
  request,
  createCalendar,
}) => {
  const { pageUrl, apiUrl } = await createCalendar({
    doors: [null, null, null, null, coupon],
    currentDay: 3,
  });
  await visitSealedCalendar(page, pageUrl);

  const dialog = await tapDoor(page, 5);
  const response = await request.post(`${apiUrl}/doors/5/open`);

  await expect(dialog.getByText('This one opens on Saturday 5 December.')).toBeVisible();
  await expect(dialog.getByRole('timer')).toHaveText(/^1 day 5 hours 1[012] minutes/);
  expect(await page.content()).not.toContain('Breakfast in bed');
  expect(response.status()).toBe(403);
  expect(await response.json()).toMatchObject({ code: 'DOOR_LOCKED' });
});

test('shows the envelope with the name on the first visit only', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar()).pageUrl);
  await page.getByText('Sam', { exact: true }).tap();
  await expect(getDoor(page, 1)).toBeVisible();

  await page.reload();

  await expect(page.getByRole('heading', { name: '24 little things' })).toBeVisible();
});

test('unlocks a door at its time without a reload', async ({ page, server, createCalendar }) => {
  await page.clock.install();
  await page.goto((await createCalendar({ currentDay: 1, openedDoorCount: 1 })).pageUrl);
  await page.getByRole('contentinfo').waitFor();
  await expect(getDoor(page, 2)).toHaveAccessibleName('Door 2, locked');

  await server.setClock('2026-12-02T00:00:00Z');
  await page.clock.fastForward('05:12:00');

  await expect(getDoor(page, 2)).toHaveAccessibleName('Door 2, ready to open');
});

test('refetches on return to the tab', async ({ page, server, createCalendar }) => {
  await page.goto((await createCalendar({ currentDay: 1, openedDoorCount: 1 })).pageUrl);
  await page.getByRole('contentinfo').waitFor();
  await server.setClock(getInstantOnDay(2));

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByText('Door 2 is ready · 22 days to go')).toBeVisible();
});

test('ignores a device clock that is set ahead', async ({ page, createCalendar }) => {
  await page.clock.setFixedTime('2027-06-01T00:00:00Z');

  await page.goto((await createCalendar({ currentDay: 1, openedDoorCount: 1 })).pageUrl);

  await expect(getDoor(page, 2)).toHaveAccessibleName('Door 2, locked');
});

test('counts down to the first door and links the reminders file', async ({ page, createCalendar }) => {
  await visitSealedCalendar(page, (await createCalendar({ currentDay: -2 })).pageUrl);
  await expect(page.getByText('The first one opens on Tuesday 1 December.')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Remind me each day' }).first().tap();

  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});

test('browser back closes the enlarged photo, then the door', async ({ page, createCalendar }) => {
  await visitSealedCalendar(page, (await createCalendar({ doors: [photo] })).pageUrl);
  const dialog = await tapDoor(page, 1);
  await dialog.getByRole('button', { name: 'Enlarge' }).tap();
  await expect(page.getByRole('dialog', { name: 'Enlarged picture' })).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.goBack();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getDoor(page, 1)).toHaveAccessibleName('Door 1, opened');
});

test('a URL with a door fragment does not open that door', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar({ doors: [coupon, question], openedDoorCount: 1 });
  await page.goto(`${pageUrl}#door-2`);
  await expect(page.getByRole('button', { name: 'Open door 2' })).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).tap();

  await expect(getDoor(page, 2)).toHaveAccessibleName('Door 2, ready to open');
});

test('shows the cover photo', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ coverMediaId: MEDIA_IDS.square, openedDoorCount: 1 })).pageUrl);

  await expect(page.locator('header img')).toHaveJSProperty('naturalWidth', 900);
});

test('a preview dates and opens a future door, and records nothing', async ({ page, createCalendar }) => {
  const { creator } = await createCalendar({ currentDay: -5 });
  await page.goto(await creator.createViewLink('preview'));
  await expect(getDoor(page, 24)).toHaveAccessibleName('Door 24, 24 December');

  const dialog = await tapDoor(page, 1);
  await dialog.getByRole('button', { name: 'Redeem' }).tap();

  await expect(dialog.getByText('Used', { exact: true })).toBeVisible();
  expect(await creator.requestPath('GET', '/activity')).toMatchObject({ entries: [] });
});

for (const style of CALENDAR_STYLES) {
  for (const length of CALENDAR_LENGTHS) {
    test(`${style} with ${length} doors fits 320 px, with every door a 44 px target`, async ({
      page,
      createCalendar,
    }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      await page.goto((await createCalendar({ settings: { style, length }, openedDoorCount: 1 })).pageUrl);
      const doors = page.locator('[data-door-index]');
      await expect(doors).toHaveCount(length);

      const rectangles = await doors.evaluateAll((elements) =>
        elements.map((element) => element.getBoundingClientRect().toJSON()),
      );

      expect(
        rectangles.filter(
          ({ width, height, left, right }) => Math.min(width, height) < 44 || left < 0 || right > 320,
        ),
      ).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    });
  }
}

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('starts the opening animation before the server responds', async ({ page, createCalendar }) => {
    await page.goto((await createCalendar({ currentDay: 2, openedDoorCount: 1 })).pageUrl);
    await page.route('**/open', () => undefined);

    const runningAnimationNames = await getDoor(page, 2).evaluate(async (door: HTMLElement) => {
      door.click();
      await new Promise(requestAnimationFrame);
      return door
        .getAnimations({ subtree: true })
        .map((animation) => (animation as CSSTransition).transitionProperty);
    });

    expect(runningAnimationNames).toContain('transform');
    await expect(getDoorDialog(page, 2).getByRole('status', { name: 'Opening the door' })).toBeVisible();
  });
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('shows the unlock time in the recipient’s zone', async ({ page, createCalendar }) => {
    await page.goto((await createCalendar({ openedDoorCount: 1 })).pageUrl);

    const dialog = await tapDoor(page, 14);

    await expect(dialog.getByText('This one opens on Sunday 13 December at 19:00.')).toBeVisible();
  });
});
