import { CALENDAR_STYLES } from '@advent/domain/options';
import { expectNoViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getDoor, getDoorDialog, simulateOutage, submitGateAnswer, tapDoor } from '../support/recipient-page';
import { ALL_DOOR_TYPES, SAMPLE_DOORS } from '../support/sample-doors';
import { getInstantOnDay } from '../support/sent-calendar';

const { coupon, invite, photo, question, scratch } = SAMPLE_DOORS;

for (const style of CALENDAR_STYLES) {
  test(`axe: the ${style} layout`, async ({ page, createCalendar }) => {
    await page.goto(
      (await createCalendar({ settings: { style }, doors: [photo, coupon], openedDoorCount: 2 })).pageUrl,
    );
    await page.getByRole('contentinfo').waitFor();
    await expectNoViolations(page);
  });
}

test('axe: every door type, an empty door and a locked door', async ({ page, createCalendar }) => {
  await page.goto(
    (await createCalendar({ doors: ALL_DOOR_TYPES, currentDay: 10, openedDoorCount: 10 })).pageUrl,
  );
  for (let doorIndex = 1; doorIndex <= 11; doorIndex += 1) {
    await tapDoor(page, doorIndex);
    await expectNoViolations(page);
    await page.goBack();
  }
});

test('axe: an enlarged photo and a failed door', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar({ doors: [photo], openedDoorCount: 1 });
  await page.goto(`${pageUrl}#door-1`);
  await page.getByRole('button', { name: 'Enlarge' }).tap();
  await expectNoViolations(page);

  await page.goto(pageUrl);
  await page.route('**/open', (route) => route.abort());
  await (await tapDoor(page, 2)).getByRole('alert').waitFor();
  await expectNoViolations(page);
});

test('axe: the gate, the envelope and the countdown to the first door', async ({ page, createCalendar }) => {
  await page.goto(
    (await createCalendar({ secretQuestion: { question: 'Where?', answer: 'Paris' }, currentDay: -2 }))
      .pageUrl,
  );
  await submitGateAnswer(page, 'Rome');
  await page.getByRole('alert').waitFor();
  await expectNoViolations(page);

  await submitGateAnswer(page, 'Paris');
  await page.getByRole('button', { name: 'Break the seal' }).waitFor();
  await expectNoViolations(page);

  await page.getByRole('button', { name: 'Break the seal' }).tap();
  await page.getByRole('timer').waitFor();
  await expectNoViolations(page);
});

test('axe: Your coupons', async ({ page, createCalendar }) => {
  const doors = [coupon, invite, { ...coupon, title: 'One hug' }];
  await page.goto(`${(await createCalendar({ doors, openedDoorCount: 3 })).pageUrl}#coupons`);
  await page.getByRole('button', { name: 'Redeem One hug' }).tap();
  await page.getByRole('heading', { name: 'Used' }).waitFor();
  await expectNoViolations(page);
});

test('axe: report, keep, keep code and deletion', async ({ page, createCalendar }) => {
  const { pageUrl, creator } = await createCalendar({ openedDoorCount: 1 });
  await creator.allowRecipientKeep();
  await page.goto(pageUrl);
  await page.getByRole('button', { name: 'Report' }).tap();
  await expectNoViolations(page);
  await page.goBack();

  const steps = [
    ['Keep it forever', 'Keep it forever'],
    ['Keep my copy', 'It’s yours to keep'],
    ['Delete my copy…', 'Delete your copy?'],
  ];
  for (const [buttonName, headingName] of steps) {
    await page.getByRole('button', { name: buttonName }).tap();
    await page.getByRole('heading', { name: headingName }).waitFor();
    await expectNoViolations(page);
  }
});

test('axe: ended, not found and keep entry', async ({ page, server, createCalendar }) => {
  const { pageUrl } = await createCalendar();
  await server.setClock(getInstantOnDay(60));
  for (const url of [pageUrl, `${server.origin}/c/unknown`, `${server.origin}/keep`]) {
    await page.goto(url);
    await page.getByRole('heading').waitFor();
    await expectNoViolations(page);
  }
});

test('axe: the paused gate', async ({ page, createCalendar }) => {
  await page.goto(
    (await createCalendar({ secretQuestion: { question: 'Where?', answer: 'Paris' } })).pageUrl,
  );
  for (const answer of ['Rome', 'Oslo', 'Bern', 'Riga', 'Lima']) await submitGateAnswer(page, answer);
  await page.getByRole('timer').waitFor();
  await expectNoViolations(page);
});

test('axe: an expired preview', async ({ page, server, createCalendar }) => {
  const previewUrl = await (await createCalendar()).creator.createViewLink('preview');
  await server.setClock(getInstantOnDay(8));
  await page.goto(previewUrl);
  await page.getByRole('heading', { name: 'This preview has expired' }).waitFor();
  await expectNoViolations(page);
});

test('axe: the outage page', async ({ page, createCalendar }) => {
  const { pageUrl } = await createCalendar();
  await simulateOutage(page, pageUrl);
  await page.goto(pageUrl);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await expectNoViolations(page);
});

test('keyboard: the envelope hands focus to the calendar, and Tab follows door order', async ({
  page,
  createCalendar,
}) => {
  await page.goto((await createCalendar()).pageUrl);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: '24 little things' })).toBeFocused();

  for (const doorIndex of [1, 2, 3]) {
    await page.keyboard.press('Tab');
    await expect(getDoor(page, doorIndex)).toBeFocused();
  }
});

test('keyboard: Escape closes a door and returns focus to it', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ doors: [coupon, question], openedDoorCount: 1 })).pageUrl);
  await getDoor(page, 2).press('Enter');
  await expect(getDoorDialog(page, 2).getByRole('heading', { name: 'Door 2' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getDoor(page, 2)).toBeFocused();
  await expect(page).not.toHaveURL(/#door/);
});

test('keyboard: a scratch card is revealed, and then takes a reaction', async ({ page, createCalendar }) => {
  await page.goto((await createCalendar({ doors: [scratch], openedDoorCount: 1 })).pageUrl);
  await getDoor(page, 1).press('Space');
  await getDoorDialog(page, 1).waitFor();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.getByRole('group', { name: 'Send a reaction' }).waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { pressed: true })).toHaveAccessibleName('Love it');
});
