import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Runtime } from '../../src/runtime';
import { renderApp } from './render-app';
import { createDraft } from './test-calendars';
import { createTestDevice } from './test-device';

export async function pressControl(role: 'button' | 'radio' | 'menuitem', name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function chooseMenuItem(name: string) {
  await pressButton('More options');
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
