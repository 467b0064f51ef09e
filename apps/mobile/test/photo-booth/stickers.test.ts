import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { beginGesture } from '../support/canvas-actions';
import { pressButton, pressControl } from '../support/screen-actions';
import { matchColor } from '../support/test-pixels';
import { renderBooth } from './render-booth';

const HEART_LEFT_HALF = matchColor(210, 69, 90);
const HEART_RIGHT_HALF = matchColor(166, 38, 57);
const PHOTO = matchColor(255, 0, 0);

/** The heart starts 200 units wide at (120, 111) on the card, which is (180, 125) on the stage. */
async function renderBoothWithHeart() {
  const booth = await renderBooth();
  await pressControl('radio', 'Stickers');
  await pressButton('Add sticker: Heart');
  return booth;
}

/** Drags the heart to (300, 291) on the card in 60 frames, without releasing it. */
async function dragHeart(onBegin = () => {}) {
  const pan = await beginGesture('booth-pan', { x: 180, y: 125, translationX: 0, translationY: 0 });
  onBegin();
  for (let distance = 3; distance <= 180; distance += 3) {
    await pan.update({
      x: 180 + distance,
      y: 125 + distance,
      translationX: distance,
      translationY: distance,
    });
  }
  return pan;
}

test('a dragged sticker is exported where it was released', async () => {
  const { exportToDoor } = await renderBoothWithHeart();

  await (await dragHeart()).end();

  const { getColor } = await exportToDoor();
  expect([getColor(270, 291), getColor(120, 111)]).toEqual([HEART_LEFT_HALF, PHOTO]);
});

test('dragging renders React only on release', async () => {
  const { onRender } = await renderBoothWithHeart();

  const pan = await dragHeart(() => onRender.mockClear());
  expect(onRender).not.toHaveBeenCalled();

  await pan.end();
  expect(onRender).toHaveBeenCalled();
});

async function doubleAndInvertHeart() {
  const pinch = await beginGesture('booth-pinch', { scale: 1 });
  const rotation = await beginGesture('booth-rotation', { rotation: 0 });
  await pinch.update({ scale: 2 });
  await rotation.update({ rotation: Math.PI });
  await pinch.end();
  await rotation.end();
}

test('two fingers scale and rotate the selected sticker', async () => {
  const { exportToDoor } = await renderBoothWithHeart();

  await doubleAndInvertHeart();

  expect((await exportToDoor()).getColor(240, 130)).toEqual(HEART_LEFT_HALF);
});

test('a simultaneous pinch and rotation is undone in one step', async () => {
  const { exportToDoor } = await renderBoothWithHeart();
  await doubleAndInvertHeart();

  await pressButton('Undo');

  const { getColor } = await exportToDoor();
  expect([getColor(150, 111), getColor(240, 130)]).toEqual([HEART_RIGHT_HALF, PHOTO]);
});

test('buttons move a sticker without a gesture', async () => {
  const { exportToDoor } = await renderBoothWithHeart();

  await pressButton('Move sticker right');
  await pressButton('Move sticker right');

  expect((await exportToDoor()).getColor(170, 111)).toEqual(HEART_LEFT_HALF);
});

test('a screen reader can select and remove a placed sticker', async () => {
  await renderBoothWithHeart();
  await pressButton('Add sticker: Robin');

  await pressButton('Adjust sticker: Heart');
  await pressButton('Remove sticker');

  expect(screen.getByRole('button', { name: /^Adjust sticker/ })).toHaveAccessibleName(
    'Adjust sticker: Robin',
  );
});

/** Follows the closures that the Worklets Babel plugin records. */
function findNonWorkletNames(values: object): string[] {
  return Object.entries(values).flatMap(([name, value]: [string, unknown]) => {
    if (typeof value !== 'function' || name === 'scheduleOnRN') return [];
    return '__closure' in value ? findNonWorkletNames(value.__closure as object) : [name];
  });
}

// Jest has one thread, so it cannot otherwise detect a call that would throw on the UI thread.
test('the gestures capture only worklets, apart from the callbacks that they schedule', async () => {
  await renderBooth();

  const names = ['booth-pan', 'booth-pinch', 'booth-rotation', 'booth-tap'].flatMap((testId) =>
    findNonWorkletNames(getByGestureTestId(testId).handlers),
  );

  expect(new Set(names)).toEqual(new Set(['onCommit', 'onSelect']));
});
