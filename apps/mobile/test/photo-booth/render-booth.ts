import { Skia } from '@shopify/react-native-skia';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readFileSync } from 'node:fs';
import type { Runtime } from '../../src/runtime';
import { createDoorDraft } from '../../src/store/door-draft';
import { renderProfiledApp, setViewSize } from '../support/canvas-actions';
import { pressButton } from '../support/screen-actions';
import { createDraft } from '../support/test-calendars';
import { createTestDevice, type TestDevice } from '../support/test-device';
import { toFilePath } from '../support/test-media';
import { waitForDoorImage } from '../support/test-pixels';

export async function waitUntilBoothCloses() {
  await waitFor(() => expect(screen.queryAllByText('Photo Booth').length).toBe(0));
}

/** Returns the stored image, with an accessor in scene units. */
export async function exportBooth(
  runtime: Runtime,
  calendarId: string,
  previousMediaId: string | undefined,
  buttonLabel: string,
) {
  await pressButton(buttonLabel);
  await waitUntilBoothCloses();
  const image = await waitForDoorImage(runtime, calendarId, previousMediaId);
  const scale = image.width / 600;
  return { ...image, getColor: (x: number, y: number) => image.getPixel(x * scale, y * scale) };
}

/** Kills the app, and starts it at the form of door 1. */
export async function restartAtDoor(device: TestDevice, calendarId: string) {
  // A write that is in progress at the kill is lost on a phone too, so the pending one finishes first.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  device.kill();
  screen.unmount();
  const runtime = await device.loadRuntime();
  await renderProfiledApp(device, runtime, `/calendars/${calendarId}/doors/1`);
  await screen.findByRole('heading', { name: 'Door 1' });
  return runtime;
}

/**
 * Opens the booth from door 1, whose photo is square and red. The stage shows the card, 600 by 700
 * units, at its own size with its corner at (60, 14).
 */
export async function renderBooth({ hasPhoto = true, text = 'Lisbon' } = {}) {
  // CanvasKit reads URIs with fetch, which has no file scheme.
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (uri) => Skia.Data.fromBytes(new Uint8Array(readFileSync(toFilePath(uri)))));
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime);
  const uri = await device.createPhoto({ width: 400, height: 400, color: '#f00' });
  const mediaIds = hasPhoto ? [await runtime.actions.addMedia(calendarId, { kind: 'image', uri })] : [];
  runtime.actions.editDoor(calendarId, 1, createDoorDraft({ type: 'photo', text, mediaIds }));

  const onRender = await renderProfiledApp(device, runtime, `/calendars/${calendarId}/doors/1`);
  await screen.findByRole('heading', { name: 'Door 1' });
  await act(async () => router.push(`/calendars/${calendarId}/doors/1/photo-booth`));
  if (hasPhoto) await setViewSize('booth-stage', 720, 728);

  function exportToDoor(buttonLabel = 'Use this photo') {
    return exportBooth(runtime, calendarId, mediaIds[0], buttonLabel);
  }
  return { device, runtime, calendarId, mediaIds, onRender, exportToDoor };
}
