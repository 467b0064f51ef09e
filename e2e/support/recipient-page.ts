import type { Locator, Page } from '@playwright/test';

export function getDoor(page: Page, doorIndex: number): Locator {
  return page.getByRole('button', { name: `Door ${doorIndex},` });
}

export function getDoorDialog(page: Page, doorIndex: number): Locator {
  return page.getByRole('dialog', { name: `Door ${doorIndex}`, exact: true });
}

/** Loads a calendar that has no opened door, and passes its envelope. */
export async function visitSealedCalendar(page: Page, pageUrl: string): Promise<void> {
  await page.goto(pageUrl);
  await page.getByRole('button', { name: 'Break the seal' }).tap();
  await getDoor(page, 1).waitFor();
}

/** Taps a door and returns its dialog. */
export async function tapDoor(page: Page, doorIndex: number): Promise<Locator> {
  await getDoor(page, doorIndex).tap();
  const dialog = getDoorDialog(page, doorIndex);
  await dialog.waitFor();
  return dialog;
}

export async function submitGateAnswer(page: Page, answer: string): Promise<void> {
  await page.getByLabel('Your answer').fill(answer);
  const response = page.waitForResponse('**/gate');
  await page.getByRole('button', { name: 'Open my calendar' }).tap();
  await response;
}

/** Drags one finger through `points`, given as fractions of the element's width and height. */
export async function dragFinger(target: Locator, points: [number, number][]): Promise<void> {
  const bounds = await target.boundingBox();
  if (!bounds) throw new Error('target must be visible');
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: bounds.x + x * bounds.width, y: bounds.y + y * bounds.height }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Answers the next load of `pageUrl` with the page that the server sends during a database outage. */
export async function simulateOutage(page: Page, pageUrl: string): Promise<void> {
  const response = await page.request.get(new URL('/keep', pageUrl).href);
  const body = (await response.text()).replace('{"access":"keep-entry"}', '{"access":"unavailable"}');
  await page.route(pageUrl, (route) => route.fulfill({ status: 503, contentType: 'text/html', body }), {
    times: 1,
  });
}
