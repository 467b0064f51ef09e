import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { enterText, pressControl, renderDraftEditor } from '../support/screen-actions';
import { createDraft, createSentCalendar } from '../support/test-calendars';
import { createTestDevice, type TestDevice } from '../support/test-device';

const PREVIEW_LABEL = 'The calendar as they will see it';

/** Returns the state that the page in the WebView reads from the server. */
async function fetchPageState(device: TestDevice, webViewLabel: string) {
  const webView = await screen.findByLabelText(webViewLabel);
  const [, viewToken] = /\/c\/([^#?]+)/.exec(webView.props.url) ?? [];
  return (await device.callServer('GET', `/api/shared/${viewToken}`)).body;
}

test('acceptance 2: a calendar that ends on 24 December previews door 1 on 1 December', async () => {
  const device = await createTestDevice({ now: '2026-09-15T10:00:00Z' });
  await renderApp(device, await device.loadRuntime(), '/new');
  await enterText('Who is it for?', 'Sam');
  await pressControl('button', 'Create calendar');
  await pressControl('button', 'Schedule');
  await pressControl('radio', 'End on');
  await pressControl('radio', 'Christmas Eve');
  await pressControl('button', 'Save');

  await pressControl('button', 'Preview');

  const { doors } = await fetchPageState(device, PREVIEW_LABEL);
  expect(doors[0]).toMatchObject({ index: 1, unlockAt: '2026-12-01T00:00:00.000Z' });
  expect(doors[23]).toMatchObject({ index: 24, unlockAt: '2026-12-24T00:00:00.000Z' });
});

test('view=album requests the album link', async () => {
  const device = await createTestDevice();
  const { calendarId } = await createSentCalendar(await device.startRuntime());

  await renderApp(device, await device.loadRuntime(), `/calendars/${calendarId}/preview?view=album`);

  expect(await fetchPageState(device, 'The album')).toMatchObject({ viewer: 'album' });
});

test('a failed link request can be retried', async () => {
  const { device } = await renderDraftEditor();
  const restoreLinks = device.network.fail(/view-links/);
  await pressControl('button', 'Preview');
  await screen.findByText('We couldn’t open it');

  restoreLinks();
  await pressControl('button', 'Try again');

  expect(await screen.findByLabelText(PREVIEW_LABEL)).toBeOnTheScreen();
});

test('a page that fails to load offers a retry', async () => {
  await renderDraftEditor();
  await pressControl('button', 'Preview');

  fireEvent(await screen.findByLabelText(PREVIEW_LABEL), 'error');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('opens by itself when the connection returns', async () => {
  const device = await createTestDevice();
  device.network.online.setValue(false);
  const runtime = await device.loadRuntime();
  await renderApp(device, runtime, `/calendars/${createDraft(runtime)}/preview`);
  await screen.findByText('You’re offline');

  act(() => device.network.online.setValue(true));

  expect(await screen.findByLabelText(PREVIEW_LABEL)).toBeOnTheScreen();
});
