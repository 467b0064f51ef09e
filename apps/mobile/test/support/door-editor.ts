import { act } from '@testing-library/react-native';
import type { Runtime } from '../../src/runtime';
import { renderApp } from './render-app';
import { createDraft } from './test-calendars';
import { createTestDevice, type TestDevice } from './test-device';

/** Renders the Door Editor of an existing calendar. */
export async function renderDoor(
  device: TestDevice,
  runtime: Runtime,
  calendarId: string,
  doorIndex: number,
) {
  await renderApp(device, runtime, `/calendars/${calendarId}/doors/${doorIndex}`);
  return {
    device,
    runtime,
    calendarId,
    getStoredDoor: (index = doorIndex) => runtime.store.getState().calendars[calendarId]?.doors[index - 1],
    /** Waits for the sync, then returns the door's content as the server stores it. */
    async getServerContent() {
      const calendar = await act(async () => {
        await runtime.sync.confirmCalendar(calendarId);
        return runtime.api.getCalendar(calendarId);
      });
      return calendar.doors[doorIndex - 1]?.content;
    },
  };
}

/** Renders the Door Editor of a new draft, by default on door 3. */
export async function renderDraftDoor(draft?: Parameters<typeof createDraft>[1], doorIndex = 3) {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  return renderDoor(device, runtime, createDraft(runtime, draft), doorIndex);
}
