import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { enterText, pressControl, renderDraftEditor } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

async function saveSecret(question: string, answer: string) {
  await pressControl('button', 'Secret question');
  await enterText('Question', question);
  await enterText('Answer', answer);
  await pressControl('button', 'Save');
}

test('the saved answer passes the recipient gate', async () => {
  const device = await createTestDevice();
  const { calendarId, sharedPath } = await createSentCalendar(await device.startRuntime());
  const runtime = await device.loadRuntime();
  await renderApp(device, runtime, `/calendars/${calendarId}`);

  await saveSecret('Where did we meet?', 'Paris');

  await act(() => runtime.sync.confirmCalendar(calendarId));
  expect((await device.callServer('POST', `${sharedPath}/gate`, { answer: 'Rome' })).status).toBe(403);
  expect((await device.callServer('POST', `${sharedPath}/gate`, { answer: 'paris' })).status).toBe(200);
});

test('a question without an answer shows an error', async () => {
  await renderDraftEditor();

  await saveSecret('Where did we meet?', ' ');

  expect(screen.getByRole('alert')).toHaveTextContent('Add the answer, or clear the question.');
});

test('saving two empty fields removes the question', async () => {
  const { runtime, calendarId } = await renderDraftEditor();
  await saveSecret('Where did we meet?', 'Paris');
  await act(() => runtime.sync.confirmCalendar(calendarId));

  await saveSecret('', '');

  await act(() => runtime.sync.confirmCalendar(calendarId));
  expect((await runtime.api.getCalendar(calendarId)).secretQuestion).toBeNull();
});
