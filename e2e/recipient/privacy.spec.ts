import { expect, test } from '../support/fixtures';
import { submitGateAnswer, tapDoor } from '../support/recipient-page';
import { ALL_DOOR_TYPES } from '../support/sample-doors';

const MARKUP = '</script><u id=x>$&</u>';
const TEXT_FIELD_NAMES = ['text', 'title', 'artist', 'placeName'];

function fillTextFields(door: object, text: string) {
  const entries = Object.entries(door).map(([name, value]) => [
    name,
    TEXT_FIELD_NAMES.includes(name) ? text : value,
  ]);
  return Object.fromEntries(entries);
}

test('shows markup in every door field as text', async ({ page, createCalendar }) => {
  const doors = ALL_DOOR_TYPES.map((door) => fillTextFields(door, MARKUP));
  await page.goto((await createCalendar({ doors, currentDay: 9, openedDoorCount: 9 })).pageUrl);

  for (const [offset, { type }] of doors.entries()) {
    const dialog = await tapDoor(page, offset + 1);
    const text = type === 'handwriting' ? dialog.getByAltText(MARKUP) : dialog.getByText(MARKUP).first();
    await expect(text).toBeVisible();
    await expect(page.locator('u')).toHaveCount(0);
    await page.goBack();
  }
});

test('shows markup in the question, name and title as text', async ({ page, createCalendar }) => {
  const settings = { title: MARKUP, recipientName: MARKUP };
  await page.goto(
    (await createCalendar({ settings, secretQuestion: { question: MARKUP, answer: 'a' } })).pageUrl,
  );
  await expect(page.getByRole('heading')).toHaveText(MARKUP);
  await submitGateAnswer(page, 'a');

  await page.getByText(MARKUP).first().waitFor();
  await page.getByRole('button', { name: 'Break the seal' }).tap();

  await expect(page.getByText(MARKUP)).toHaveText([MARKUP, MARKUP]);
  await expect(page.locator('u')).toHaveCount(0);
});

test('makes no third-party request and logs no error on any door', async ({
  page,
  server,
  createCalendar,
}) => {
  const requestOrigins = new Set<string>();
  const errors: string[] = [];
  page.on(
    'request',
    (request) => request.url().startsWith('data:') || requestOrigins.add(new URL(request.url()).origin),
  );
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto(
    (await createCalendar({ doors: ALL_DOOR_TYPES, currentDay: 9, openedDoorCount: 9 })).pageUrl,
  );

  for (let doorIndex = 1; doorIndex <= 9; doorIndex += 1) {
    await tapDoor(page, doorIndex);
    await page.goBack();
  }

  expect([...requestOrigins]).toEqual([server.origin]);
  expect(errors).toEqual([]);
});

test('the link preview is generic and has an image', async ({ page, request, createCalendar }) => {
  await page.goto((await createCalendar()).pageUrl);

  const image = await request.get(await page.locator('[property="og:image"]').getAttribute('content'));

  await expect(page.locator('[property="og:title"]')).toHaveAttribute('content', 'A calendar, just for you');
  expect(image.headers()['content-type']).toBe('image/jpeg');
});
