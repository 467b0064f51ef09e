import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Runtime } from '../../src/runtime';
import { renderApp } from './render-app';
import { createDraft } from './test-calendars';
import { createTestDevice } from './test-device';

export async function pressControl(role: 'button' | 'radio' | 'menuitem', name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function chooseMenuItem(name: string) {
  await pressControl('button', 'More options');
  await pressControl('menuitem', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function getStoredSettings(runtime: Runtime) {
  return Object.values(runtime.store.getState().calendars).map((calendar) => calendar.settings);
}

/** Renders the Calendar Editor of a new draft. */
export async function renderDraftEditor(
  draft?: Parameters<typeof createDraft>[1],
  deviceOptions?: Parameters<typeof createTestDevice>[0],
) {
  const device = await createTestDevice(deviceOptions);
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime, draft);
  await renderApp(device, runtime, `/calendars/${calendarId}`);
  return { device, runtime, calendarId };
}

/** Waits until the control is enabled, then presses it. */
export async function pressButton(name: string | RegExp, role = 'button') {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  fireEvent.press(screen.getByRole(role, { name }));
}

export async function pressMenuItem(name: string) {
  await pressButton('More options');
  await pressButton(name, 'menuitem');
}
