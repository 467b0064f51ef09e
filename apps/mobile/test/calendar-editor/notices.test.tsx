import { act, screen } from '@testing-library/react-native';
import { createDoorDraft } from '../../src/store/door-draft';
import { renderApp } from '../support/render-app';
import { chooseMenuItem, pressControl, renderDraftEditor } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

/** Renders the editor of an offline phone that does not know that door 1 has been opened. */
async function renderOutdatedEditor() {
  const device = await createTestDevice();
  const { calendarId, sharedPath } = await createSentCalendar(await device.startRuntime());
  device.network.online.setValue(false);
  await device.setTime('2026-12-01T09:00:00Z');
  await device.callServer('POST', `${sharedPath}/doors/1/open`);
  const runtime = await device.loadRuntime();
  await renderApp(device, runtime, `/calendars/${calendarId}`);
  return { device, runtime, calendarId };
}

test('an unreachable server shows a banner', async () => {
  const { device } = await renderDraftEditor();

  device.network.fail(/./);
  await chooseMenuItem('Move doors');
  await pressControl('button', /^Door 1,/);
  await pressControl('button', /^Door 2,/);

  expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('explains a swap that the server refused', async () => {
  const { device, runtime, calendarId } = await renderOutdatedEditor();
  act(() => runtime.actions.swapDoors(calendarId, 1, 2));

  act(() => device.network.online.setValue(true));

  expect(await screen.findByText('Your last change was undone.')).toBeOnTheScreen();
});

test('points to an edit that arrived after its door was opened', async () => {
  const { device, runtime, calendarId } = await renderOutdatedEditor();
  act(() => runtime.actions.editDoor(calendarId, 1, createDoorDraft({ type: 'question', text: 'Cake?' })));

  act(() => device.network.online.setValue(true));

  expect(await screen.findByText('Door 1 was opened before your edit arrived.')).toBeOnTheScreen();
});
