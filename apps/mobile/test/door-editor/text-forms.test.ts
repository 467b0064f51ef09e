import { CARD_PALETTES } from '@advent/design/tokens';
import { fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { renderDraftDoor } from '../support/door-editor';
import { enterText, pressControl } from '../support/screen-actions';

test('a coupon reaches the server as it is typed', async () => {
  const { getServerContent } = await renderDraftDoor();

  await pressControl('button', 'Coupon');
  await enterText('Good for', 'Breakfast in bed');
  await enterText('The small print', 'Any Sunday.');

  expect(await getServerContent()).toEqual({
    type: 'coupon',
    title: 'Breakfast in bed',
    text: 'Any Sunday.',
  });
});

test('the coupon preview shows the typed title', async () => {
  await renderDraftDoor({ doors: { 3: { type: 'coupon' } } });

  await enterText('Good for', 'One long hug');

  expect(screen.getByRole('img', { name: 'Preview of the coupon' })).toHaveTextContent(/One long hug/);
});

test('a question reaches the server', async () => {
  const { getServerContent } = await renderDraftDoor();

  await pressControl('button', 'Question');
  await enterText('Your question', 'Tea or coffee?');

  expect(await getServerContent()).toEqual({ type: 'question', text: 'Tea or coffee?' });
});

test('a note is limited to 1,000 code points', async () => {
  const { getServerContent } = await renderDraftDoor({ doors: { 3: { type: 'question' } } });

  await enterText('Your question', '🎄'.repeat(1001));

  expect(await getServerContent()).toEqual({ type: 'question', text: '🎄'.repeat(1000) });
});

test('a song reaches the server', async () => {
  const { getServerContent } = await renderDraftDoor();

  await pressControl('button', 'Song');
  await enterText('Song title', 'Kitchen Waltz');
  await enterText('Artist', 'The Lamplighters');
  await enterText('Link (optional)', 'example.com/waltz');
  await enterText('The story behind it', 'The pasta boiled over.');

  expect(await getServerContent()).toEqual({
    type: 'song',
    title: 'Kitchen Waltz',
    artist: 'The Lamplighters',
    songUrl: 'https://example.com/waltz',
    text: 'The pasta boiled over.',
  });
});

describe('the song link', () => {
  async function typeLink(link: string) {
    await renderDraftDoor({ doors: { 3: { type: 'song', title: 'Kitchen Waltz' } } });
    const field = await screen.findByLabelText('Link (optional)');
    fireEvent(field, 'focus');
    fireEvent.changeText(field, link);
    return field;
  }

  test('is normalized when its field loses focus', async () => {
    const field = await typeLink(' http://example.com/waltz ');

    fireEvent(field, 'blur');

    expect(field).toHaveDisplayValue('https://example.com/waltz');
  });

  test('shows no error while it is being typed', async () => {
    await typeLink('exam');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows an error when it is not a web link', async () => {
    const field = await typeLink('spotify:track:abc');

    fireEvent(field, 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look like a web link/);
    expect(screen.getByText('Fix or remove the link to fill this door.')).toBeOnTheScreen();
  });
});

test('the coupon preview has the color of the preselected door style', async () => {
  await renderDraftDoor({ doors: { 3: { type: 'coupon' } } });

  const preview = await screen.findByRole('img', { name: 'Preview of the coupon' });

  expect(screen.getByRole('radio', { name: 'Pine door' })).toBeChecked();
  expect(preview.findAllByType(Path).map((path) => path.props.fill)).toContain(CARD_PALETTES.pine.base);
});
