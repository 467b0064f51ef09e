import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as previewText from '../../src/features/door-editor/previews/preview-text';
import { renderDraftDoor } from '../support/door-editor';
import { enterText, pressControl } from '../support/screen-actions';

async function startTrial() {
  await renderDraftDoor({ doors: { 3: { type: 'scratch', text: 'Lisbon!' } } });
  await pressControl('button', 'Try it');
}

/** Drags across the 232 x 216 foil once per row, in 30 steps. */
async function scratchRows(rowCenters: number[]) {
  for (const y of rowCenters) {
    const moves = Array.from({ length: 30 }, (_, step) => ({ state: State.ACTIVE, x: step * 8, y }));
    await act(async () =>
      fireGestureHandler(getByGestureTestId('scratch-gesture'), [{ state: State.BEGAN, x: 0, y }, ...moves]),
    );
  }
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a scratch card reaches the server with its cover color', async () => {
  const { getServerContent } = await renderDraftDoor();

  await pressControl('button', 'Scratch card');
  await pressControl('radio', 'Pine cover');
  await enterText('Hidden message', 'Lisbon!');

  expect(await getServerContent()).toEqual({
    type: 'scratch',
    coverColor: 'pine',
    text: 'Lisbon!',
    mediaIds: [],
  });
});

test('the trial ends once more than 60% is scratched', async () => {
  await startTrial();

  await scratchRows([24, 72, 120]);

  expect(await screen.findByRole('button', { name: 'Try it again' })).toBeOnTheScreen();
});

test('60 finger movements cause no React render', async () => {
  // The card and its foil both contain a PreviewText, so a render of either calls it.
  const renderText = jest.spyOn(previewText, 'PreviewText');
  await startTrial();
  expect(renderText).toHaveBeenCalled();
  renderText.mockClear();

  await scratchRows([24, 72]);

  expect(renderText).not.toHaveBeenCalled();
});

test('the trial can end without a gesture', async () => {
  await startTrial();

  await pressControl('button', 'Reveal without scratching');

  expect(screen.getByRole('button', { name: 'Try it again' })).toBeOnTheScreen();
});
