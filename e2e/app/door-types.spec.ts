import { expect, type Locator, type Page } from '@playwright/test';
import { drawStroke, SAMPLE_STROKES } from '../support/app-handwriting';
import type { AppPreview } from '../support/app-preview';
import { createBlankCalendar, fillField, getButton, payAndSend } from '../support/app-steps';
import { test } from '../support/app-test';
import { tapDoor, visitSealedCalendar } from '../support/recipient-page';

interface DoorCase {
  typeLabel: string;
  fillForm: (page: Page, app: AppPreview) => Promise<void>;
  expectContent: (door: Locator) => Promise<void>;
}

function expectText(text: string) {
  return (door: Locator) => expect(door).toContainText(text);
}

const DOOR_CASES: DoorCase[] = [
  {
    typeLabel: 'Photo',
    async fillForm(page, app) {
      await app.pickPhotos(getButton(page, 'Choose photo'));
      await getButton(page, 'Change photo').waitFor();
    },
    expectContent: (door) =>
      expect(door.getByRole('img', { name: 'A photo for you' })).toHaveJSProperty('naturalWidth', 900),
  },
  {
    typeLabel: 'Handwriting',
    fillForm: (page) => drawStroke(page, SAMPLE_STROKES.underline),
    expectContent: (door) =>
      expect(door.getByRole('img', { name: /handwritten/i })).not.toHaveJSProperty('naturalWidth', 0),
  },
  {
    typeLabel: 'Voice note',
    async fillForm(page) {
      await getButton(page, 'Start recording').click();
      await getButton(page, 'Stop recording').click();
      await getButton(page, /^Play, /).waitFor();
    },
    expectContent: (door) => expect(door.getByRole('slider')).toHaveAttribute('aria-valuetext', /of 0:08$/),
  },
  {
    typeLabel: 'Scratch card',
    fillForm: (page) => fillField(page, 'Hidden message', 'Lisbon in March'),
    async expectContent(door) {
      await door.getByRole('button', { name: /reveal/i }).tap();
      await expect(door.getByRole('paragraph').filter({ hasText: 'Lisbon in March' })).toBeVisible();
    },
  },
  {
    typeLabel: 'Coupon',
    fillForm: (page) => fillField(page, 'Good for', 'Breakfast in bed'),
    expectContent: expectText('Breakfast in bed'),
  },
  {
    typeLabel: 'Invite',
    fillForm: (page) => fillField(page, 'Place', 'The ice rink'),
    expectContent: expectText('The ice rink'),
  },
  {
    typeLabel: 'Clue',
    fillForm: (page) => fillField(page, 'Your clue', 'Behind the peas'),
    expectContent: expectText('Behind the peas'),
  },
  {
    typeLabel: 'Question',
    fillForm: (page) => fillField(page, 'Your question', 'Tea or coffee?'),
    expectContent: expectText('Tea or coffee?'),
  },
  {
    typeLabel: 'Song',
    fillForm: (page) => fillField(page, 'Song title', 'Kitchen Waltz'),
    expectContent: expectText('Kitchen Waltz'),
  },
];

test('all nine door types made in the app appear on the recipient page', async ({ app, page, context }) => {
  test.slow();
  await createBlankCalendar(app);
  for (const [offset, { typeLabel, fillForm }] of DOOR_CASES.entries()) {
    await test.step(`make a ${typeLabel} door`, async () => {
      await getButton(page, new RegExp(`^Door ${offset + 1},`)).click();
      await getButton(page, typeLabel).click();
      await fillForm(page, app);
      await getButton(page, 'Save').click();
    });
  }
  const link = await payAndSend(page);

  await app.setTime('2026-12-09T10:00:00Z');
  const recipientPage = await context.newPage();
  await visitSealedCalendar(recipientPage, link);

  for (const [offset, { typeLabel, expectContent }] of DOOR_CASES.entries()) {
    await test.step(`open the ${typeLabel} door`, async () => {
      const door = await tapDoor(recipientPage, offset + 1);
      await expectContent(door);
      await recipientPage.keyboard.press('Escape');
      await door.waitFor({ state: 'hidden' });
    });
  }
});
