import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { renderApp } from '../support/render-app';
import { chooseMenuItem, pressButton } from '../support/screen-actions';
import { createRunningCalendar } from './activity-setup';

const KEEP_SWITCH_LABEL = 'Let Sam keep it';

function waitForEmptyHome() {
  return screen.findByRole('button', { name: 'Create a calendar' });
}

test('acceptance 12: the link still works after the creator deletes a calendar that both kept', async () => {
  const { recipient, openActivity } = await createRunningCalendar();
  await openActivity();
  await pressButton(/^Keep forever/);
  await pressButton('Pay £2.99 and keep it');
  fireEvent(await screen.findByLabelText(KEEP_SWITCH_LABEL), 'valueChange', true);
  await screen.findByText(/They’ll see a Keep button/);
  await pressButton('Done');
  await recipient.keepCopy();

  await chooseMenuItem('Delete calendar');
  await pressButton('Delete my copy');

  await waitForEmptyHome();
  expect(await recipient.getCalendar()).toMatchObject({ status: 200, body: { keepStatus: 'kept' } });
});

test('shows the deletion date and no recipient switch before the keep purchase', async () => {
  const { openActivity } = await createRunningCalendar();

  await openActivity();

  expect(await screen.findByText('Otherwise it’s deleted on Saturday 23 January.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(KEEP_SWITCH_LABEL)).toBeNull();
});

test.each(['activity', 'send'])(
  'shows the recipient switch on /%s after the keep purchase',
  async (route) => {
    const { device, runtime, calendarId, purchaseKeep } = await createRunningCalendar();
    await purchaseKeep();

    await renderApp(device, runtime, `/calendars/${calendarId}/${route}`);

    expect(await screen.findByLabelText(KEEP_SWITCH_LABEL)).toBeOnTheScreen();
  },
);

test('locks the recipient switch once the recipient has kept a copy', async () => {
  const { recipient, purchaseKeep, openActivity } = await createRunningCalendar();
  await purchaseKeep({ isRecipientAllowed: true });
  await recipient.keepCopy();

  await openActivity();

  await screen.findByText('Sam has kept a copy, so this stays on.');
  expect(screen.UNSAFE_getByType(Switch).props.disabled).toBe(true);
});

test('deletes an unkept calendar for both sides after a confirmation', async () => {
  const { recipient, openActivity } = await createRunningCalendar();
  await openActivity();

  await chooseMenuItem('Delete calendar');
  await screen.findByText(/Sam’s link stops working/);
  await pressButton('Delete for both of us');

  await waitForEmptyHome();
  expect((await recipient.getCalendar()).status).toBe(410);
});

test('leaves the recipient until the date that the confirmation names', async () => {
  const { recipient, purchaseKeep, openActivity } = await createRunningCalendar();
  await purchaseKeep({ isRecipientAllowed: true });
  await openActivity();

  await chooseMenuItem('Delete calendar');
  await screen.findByText(/until Saturday 23 January to keep it/);
  await pressButton('Delete only mine');

  await waitForEmptyHome();
  expect((await recipient.getCalendar()).body).toMatchObject({
    keepStatus: 'allowed',
    purgeAt: '2027-01-23T00:00:00.000Z',
  });
});

test('removes a calendar that the server no longer has from the phone', async () => {
  const { device, openActivity } = await createRunningCalendar();
  await openActivity();
  device.network.refuse(/calendars\/[\w-]+$/, 'CALENDAR_NOT_FOUND');

  await chooseMenuItem('Delete calendar');
  await pressButton('Remove it');

  expect(await waitForEmptyHome()).toBeOnTheScreen();
});

test('retains the calendar and says so when the deletion fails', async () => {
  const { device, runtime, calendarId, openActivity } = await createRunningCalendar();
  device.network.fail(/^DELETE/);
  await openActivity();

  await chooseMenuItem('Delete calendar');
  await pressButton('Delete for both of us');

  await screen.findByText('We couldn’t delete the calendar');
  expect(runtime.store.getState().calendars).toHaveProperty(calendarId);
});

test('replaces the link and shows the new one', async () => {
  const { runtime, calendarId, recipient, openActivity } = await createRunningCalendar();
  await openActivity();

  await chooseMenuItem('Replace the link');
  await pressButton('Replace the link');

  await screen.findByTestId('share-link');
  const { shareToken } = await runtime.api.getCalendar(calendarId);
  await waitFor(() =>
    expect(screen.getByTestId('share-link')).toHaveTextContent(`/c/${shareToken}`, { exact: false }),
  );
  expect((await recipient.getCalendar()).status).toBe(404);
});
