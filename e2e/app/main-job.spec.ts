import { createBlankCalendar, fillField, getButton, payAndSend } from '../support/app-steps';
import { expect, test } from '../support/app-test';
import { tapDoor, visitSealedCalendar } from '../support/recipient-page';

test('a photo added in the app is behind door 1 of the link', async ({ app, page, context }) => {
  await createBlankCalendar(app);
  await getButton(page, /^Door 1,/).click();
  await getButton(page, 'Photo').click();
  await app.pickPhotos(getButton(page, 'Choose photo'));
  await getButton(page, 'Change photo').waitFor();
  await fillField(page, 'Note', 'The night we missed the last bus');
  await getButton(page, 'Save').click();
  await getButton(page, 'Schedule').click();
  await page.getByRole('radio', { name: 'Start on' }).click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Save').click();
  const link = await payAndSend(page);

  const recipientPage = await context.newPage();
  await visitSealedCalendar(recipientPage, link);
  const door = await tapDoor(recipientPage, 1);

  await expect(door.getByRole('img', { name: 'A photo for you' })).toHaveJSProperty('naturalWidth', 900);
  await expect(door.getByText('The night we missed the last bus')).toBeVisible();
});
