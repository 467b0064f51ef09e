import type { Locator } from '@playwright/test';
import { test } from '../support/fixtures';
import { getDoor } from '../support/recipient-page';
import { SAMPLE_DOORS } from '../support/sample-doors';
import { getScreenshotPath, waitForAssets } from './recipient-capture';

const { photo, coupon } = SAMPLE_DOORS;
const DOOR_FRAME_TIMES_MS = [0, 150, 300, 450, 600, 690];
const ANIMATIONS = [
  { name: 'card', style: 'grid' },
  { name: 'film', style: 'film' },
  { name: 'bauble', style: 'tree', shape: 'bauble' },
  { name: 'pouch', style: 'tree', shape: 'pouch' },
  { name: 'gift', style: 'tree', shape: 'gift' },
] as const;

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(({ page }) => page.clock.install());

/** Stops timers and CSS animations, taps `target`, then seeks the animations to each frame time. */
async function captureFrames(target: Locator, name: string, frameTimesMs: number[]) {
  const page = target.page();
  await waitForAssets(page);
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.clock.pauseAt(Date.now() + 60_000);
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await target.dispatchEvent('click');
  await page.waitForTimeout(500);

  for (const timeMs of frameTimesMs) {
    await page.evaluate((currentTime) => {
      for (const animation of document.getAnimations()) animation.currentTime = currentTime;
    }, timeMs);
    await page.screenshot({
      path: getScreenshotPath(`animation-${name}-${String(timeMs).padStart(4, '0')}ms`),
    });
  }
}

for (const { name, style, ...doorStyle } of ANIMATIONS) {
  test(`recipient animation: ${name}`, async ({ page, createCalendar }) => {
    const doors = [coupon, { ...photo, doorStyle }];
    const { pageUrl } = await createCalendar({
      settings: { style },
      doors,
      currentDay: 2,
      openedDoorCount: 1,
    });
    await page.goto(pageUrl);
    await captureFrames(getDoor(page, 2), name, DOOR_FRAME_TIMES_MS);
  });
}

test('recipient animation: envelope', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar()).pageUrl);
  await captureFrames(
    page.getByRole('button', { name: 'Break the seal' }),
    'envelope',
    [0, 150, 380, 560, 700, 1200],
  );
});
