import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { enterText, pressButton } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { getServerContent, waitUntilSynced } from '../sync/sync-helpers';

/** Types into a sent calendar's door, then remounts the app as Android does after destroying its activity. */
async function renderEditorAfterInterruption() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const { calendarId } = await createSentCalendar(runtime);
  await renderApp(device, runtime, `/calendars/${calendarId}`);
  await pressButton(/^Door 1,/);
  await enterText('Your question', 'Cake or');
  act(() => device.services.foreground.setValue(false));
  screen.unmount();
  device.services.foreground.setValue(true);
  await renderApp(device, runtime, `/calendars/${calendarId}`);
  return { runtime, calendarId };
}

test('marks the door of an interrupted edit as unfinished', async () => {
  await renderEditorAfterInterruption();

  expect(await screen.findByRole('button', { name: /^Door 1,.*unfinished edit$/ })).toBeOnTheScreen();
});

test('"Finish the edit" opens the form, and saving it delivers the edit', async () => {
  const { runtime, calendarId } = await renderEditorAfterInterruption();

  await pressButton('Finish the edit');
  await pressButton('Save');
  await waitUntilSynced(runtime, calendarId);

  expect(await getServerContent(runtime, calendarId, 1)).toMatchObject({ text: 'Cake or' });
});
