import { act } from '@testing-library/react-native';
import {
  useCalendar,
  useCalendars,
  useCalendarSyncState,
  useDoor,
  useDoorSummaries,
} from '../../src/store/hooks';
import { renderWithRuntime } from '../support/render-app';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { writeQuestion } from '../sync/sync-helpers';

test('a keystroke re-renders only the reader of its door', async () => {
  const device = await createTestDevice();
  device.network.online.setValue(false);
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime, { doors: { 1: { type: 'question', text: 'T' } } });
  const onRender = jest.fn();
  function Overview() {
    onRender(
      'overview',
      useCalendars(),
      useCalendar(calendarId),
      useDoorSummaries(calendarId),
      useCalendarSyncState(calendarId),
    );
    return null;
  }
  function Form({ doorIndex }: { doorIndex: number }) {
    onRender(`form ${doorIndex}`, useDoor(calendarId, doorIndex));
    return null;
  }
  await renderWithRuntime(
    device,
    runtime,
    <>
      <Overview />
      <Form doorIndex={1} />
      <Form doorIndex={2} />
    </>,
  );
  onRender.mockClear();

  act(() => writeQuestion(runtime, calendarId, 1, 'Te'));

  expect(onRender.mock.calls.map(([name]) => name)).toEqual(['form 1']);
});
