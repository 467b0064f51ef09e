import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDoorDraft } from '../../src/store/door-draft';
import { beginGesture, renderProfiledApp, setViewSize } from '../support/canvas-actions';
import { renderApp } from '../support/render-app';
import { pressButton, pressControl } from '../support/screen-actions';
import { createDraft } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';
import { getFirstDraft, matchColor, waitForDoorImage } from '../support/test-pixels';

const BLACK_INK = matchColor(42, 33, 28);

/** The paper is 200 points wide, so one point is 2 paper units and 6 exported pixels. */
async function renderForm() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime, { doors: { 1: { type: 'handwriting' } } });
  const onRender = await renderProfiledApp(device, runtime, `/calendars/${calendarId}/doors/1`);
  await setViewSize('paper', 200, 230);

  async function saveDoor() {
    await pressButton('Save');
    return waitForDoorImage(runtime, calendarId);
  }
  return {
    device,
    runtime,
    calendarId,
    onRender,
    saveDoor,
    getDraft: () => getFirstDraft(runtime, calendarId),
  };
}

/** Draws from x = 20 to 180 without lifting the finger. `step` is the distance between two frames. */
async function beginLine(y: number, step = 20) {
  const pan = await beginGesture('ink-pan', { x: 20, y });
  for (let x = 20 + step; x <= 180; x += step) await pan.update({ x, y });
  return pan;
}

async function drawLine(y: number, step?: number) {
  await (await beginLine(y, step)).end();
}

function measureThickness({ getPixel }: { getPixel: (x: number, y: number) => number[] }, centerY: number) {
  return Array.from({ length: 100 }, (_, index) => getPixel(600, centerY - 50 + index)[3]).filter(
    (alpha) => alpha === 255,
  ).length;
}

test('exports the ink as a drawing on a transparent PNG', async () => {
  const { saveDoor } = await renderForm();
  await drawLine(50);

  const image = await saveDoor();

  expect(image).toMatchObject({ kind: 'drawing', format: 'png', width: 1200, height: 1380 });
  expect([image.getPixel(600, 300), image.getPixel(600, 600)]).toEqual([BLACK_INK, [0, 0, 0, 0]]);
});

test('exports after a pause, while the form stays open', async () => {
  const { runtime, calendarId } = await renderForm();

  await drawLine(50);

  expect((await waitForDoorImage(runtime, calendarId)).getPixel(600, 300)).toEqual(BLACK_INK);
});

test('a tap makes a dot', async () => {
  const { saveDoor } = await renderForm();

  await (await beginGesture('ink-pan', { x: 100, y: 100 })).end();

  expect((await saveDoor()).getPixel(600, 600)).toEqual(BLACK_INK);
});

test('each stroke keeps the color that it was drawn with', async () => {
  const { saveDoor } = await renderForm();
  await drawLine(50);

  await pressControl('radio', 'Red ink');
  await drawLine(100);

  const { getPixel } = await saveDoor();
  expect([getPixel(600, 300), getPixel(600, 600)]).toEqual([BLACK_INK, matchColor(179, 36, 59)]);
});

test('the bold pen draws a thicker line', async () => {
  const { saveDoor } = await renderForm();
  await drawLine(50);

  await pressControl('radio', 'Bold pen');
  await drawLine(100);

  const image = await saveDoor();
  expect(measureThickness(image, 600)).toBeGreaterThan(1.5 * measureThickness(image, 300));
});

test('a slow line is thicker than a fast one', async () => {
  const { saveDoor } = await renderForm();

  await drawLine(50, 20);
  await drawLine(100, 1);

  const image = await saveDoor();
  expect(measureThickness(image, 600)).toBeGreaterThan(1.5 * measureThickness(image, 300));
});

test('drawing renders React only when the finger lifts', async () => {
  const { onRender } = await renderForm();
  const pan = await beginLine(50);
  onRender.mockClear();

  for (let y = 51; y <= 110; y += 1) await pan.update({ x: 180, y });
  expect(onRender).not.toHaveBeenCalled();

  await pan.end();
  expect(onRender).toHaveBeenCalled();
});

test('undo removes only the last stroke', async () => {
  const { saveDoor } = await renderForm();
  await drawLine(50);
  await drawLine(100);

  await pressButton('Undo');

  const { getPixel } = await saveDoor();
  expect([getPixel(600, 300), getPixel(600, 600)]).toEqual([BLACK_INK, [0, 0, 0, 0]]);
});

test('clearing the page removes its exported image', async () => {
  const { runtime, calendarId, getDraft } = await renderForm();
  await drawLine(50);
  await waitForDoorImage(runtime, calendarId);

  await pressButton('Clear the page');

  expect(getDraft()).toMatchObject({ strokes: [], mediaIds: [] });
});

test('undo restores a cleared page', async () => {
  const { getDraft } = await renderForm();
  await drawLine(50);
  await drawLine(100);
  await pressButton('Clear the page');

  await pressButton('Undo');

  expect(getDraft()).toHaveProperty('strokes.length', 2);
});

test("the transcript is stored as the door's text", async () => {
  const { getDraft } = await renderForm();

  fireEvent.changeText(screen.getByLabelText('What it says (optional)'), 'Miss you');

  expect(getDraft()).toMatchObject({ text: 'Miss you' });
});

test('a drawing is exported at the next launch after a kill', async () => {
  const { device, calendarId } = await renderForm();
  await drawLine(50);
  await waitFor(() => expect([...device.storedItems.values()].join()).toContain('"points"'));

  const runtime = await device.loadRuntime();
  await renderApp(device, runtime);

  expect((await waitForDoorImage(runtime, calendarId)).getPixel(600, 300)).toEqual(BLACK_INK);
});

test('the strokes stay editable after a sync and a restart', async () => {
  const { device, calendarId, saveDoor } = await renderForm();
  await drawLine(50);
  await saveDoor();
  await waitFor(() => expect([...device.storedItems.values()].join()).toMatch(/"mediaIds":\["/));
  device.kill();
  device.network.online.setValue(true);

  const runtime = await device.startRuntime();
  await runtime.sync.confirmCalendar(calendarId);
  await runtime.sync.refresh();

  expect(getFirstDraft(runtime, calendarId)).toHaveProperty('strokes.length', 1);
});

test('a failed export can be retried', async () => {
  const { device, runtime, calendarId } = await renderForm();
  jest.spyOn(device.services.mediaFiles, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await drawLine(50);

  await pressButton('Try again');

  expect((await waitForDoorImage(runtime, calendarId)).getPixel(600, 300)).toEqual(BLACK_INK);
});

test('a drawing without strokes is replaced only after a confirmation', async () => {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const calendarId = createDraft(runtime);
  const mediaId = await runtime.actions.addMedia(calendarId, {
    kind: 'image',
    uri: await device.createPhoto(),
  });
  runtime.actions.editDoor(calendarId, 1, createDoorDraft({ type: 'handwriting', mediaIds: [mediaId] }));
  await renderApp(device, runtime, `/calendars/${calendarId}/doors/1`);

  await pressButton('Write a new note');
  expect(getFirstDraft(runtime, calendarId)).toMatchObject({ mediaIds: [mediaId] });

  await pressButton('Replace');
  expect(await screen.findByLabelText('Blank paper')).toBeOnTheScreen();
});
