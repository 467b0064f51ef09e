import { act, screen } from '@testing-library/react-native';
import { renderDraftDoor } from '../support/door-editor';
import { chooseMenuItem, enterText, pressControl } from '../support/screen-actions';

const COUPON_DOOR = { doors: { 3: { type: 'coupon' as const, title: 'Breakfast', text: 'Any Sunday.' } } };

describe('ideas and prompts', () => {
  function getIdeaText(): string {
    return screen.getByTestId('idea-prompt').props.children;
  }

  test('"Another idea" shows a different idea', async () => {
    await renderDraftDoor();
    const firstIdea = getIdeaText();

    await pressControl('button', 'Another idea');

    expect(getIdeaText()).not.toBe(firstIdea);
  });

  test('a chosen idea is shown above its form', async () => {
    await renderDraftDoor();
    const idea = getIdeaText();

    await pressControl('button', 'Use this idea');

    expect(screen.getByRole('button', { name: /change type/ })).toBeOnTheScreen();
    expect(screen.getByText(idea)).toBeOnTheScreen();
  });

  test('a prompt opens its form, and the answer alone reaches the server', async () => {
    const { runtime, calendarId, getServerContent } = await renderDraftDoor();
    act(() => runtime.actions.setDoorPrompt(calendarId, 3, { type: 'clue', prompt: 'Hide a sweet.' }));

    await enterText('Your clue', 'Under the mat');

    expect(await getServerContent()).toEqual({ type: 'clue', text: 'Under the mat', mediaIds: [] });
  });
});

describe('changing the type', () => {
  test('moves the text along without a question when it all fits', async () => {
    const { getStoredDoor } = await renderDraftDoor(COUPON_DOOR);

    await chooseMenuItem('Change type');
    await pressControl('button', 'Song');

    expect(getStoredDoor()?.draft).toMatchObject({ type: 'song', title: 'Breakfast', text: 'Any Sunday.' });
  });

  test('names what does not fit, and changes nothing when cancelled', async () => {
    const { getStoredDoor } = await renderDraftDoor(COUPON_DOOR);

    await chooseMenuItem('Change type');
    await pressControl('button', 'Question');
    expect(await screen.findByText(/no room for the title\./)).toBeOnTheScreen();
    await pressControl('button', 'Cancel');

    expect(getStoredDoor()?.draft).toEqual({ type: 'coupon', title: 'Breakfast', text: 'Any Sunday.' });
  });

  test('removes only what does not fit when confirmed', async () => {
    const { getServerContent } = await renderDraftDoor(COUPON_DOOR);

    await chooseMenuItem('Change type');
    await pressControl('button', 'Question');
    await pressControl('button', 'Remove and change');

    expect(await getServerContent()).toEqual({ type: 'question', text: 'Any Sunday.' });
  });

  test('Back returns from the picker to the form', async () => {
    await renderDraftDoor(COUPON_DOOR);
    await pressControl('button', 'Coupon, change type');

    await pressControl('button', 'Back');

    expect(await screen.findByLabelText('Good for')).toHaveDisplayValue('Breakfast');
  });
});

test('an incomplete door says what it lacks until it is complete', async () => {
  await renderDraftDoor({ doors: { 3: { type: 'coupon', text: 'Any Sunday.' } } });
  expect(screen.getByText('Say what it’s good for to fill this door.')).toBeOnTheScreen();

  await enterText('Good for', 'Breakfast');

  expect(screen.queryByText(/to fill this door/)).toBeNull();
});

test('clearing a door asks first, then empties it', async () => {
  const { getServerContent } = await renderDraftDoor(COUPON_DOOR);

  await chooseMenuItem('Clear this door');
  await pressControl('button', 'Clear door');

  expect(await screen.findByRole('heading', { name: 'What’s behind this door?' })).toBeOnTheScreen();
  expect(await getServerContent()).toBeNull();
});

test('"Next door" opens the following door', async () => {
  await renderDraftDoor(COUPON_DOOR);

  await pressControl('button', 'Next door');

  expect(await screen.findByRole('heading', { name: 'Door 4' })).toBeOnTheScreen();
  expect(screen.getByText('Friday 4 December')).toBeOnTheScreen();
});

test('the last door has no "Next door"', async () => {
  await renderDraftDoor({ doors: { 24: { type: 'question' } } }, 24);

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next door' })).toBeNull();
});

test('a door on the tree takes a color and a shape', async () => {
  const { getServerContent } = await renderDraftDoor({ ...COUPON_DOOR, style: 'tree' });

  await pressControl('radio', 'Blush door');
  await pressControl('radio', 'Pouch');

  expect(await getServerContent()).toMatchObject({ doorStyle: { color: 'blush', shape: 'pouch' } });
});

test('a door in the grid offers no shape', async () => {
  await renderDraftDoor(COUPON_DOOR);

  expect(screen.queryByRole('radio', { name: 'Pouch' })).toBeNull();
});
