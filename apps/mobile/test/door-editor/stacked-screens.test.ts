import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderDraftDoor } from '../support/door-editor';
import { pressButton, renderDraftEditor } from '../support/screen-actions';

test('only the visible screen announces that the phone is offline', async () => {
  const { device } = await renderDraftEditor();
  await pressButton(/^Door 1,/);
  await screen.findByRole('heading', { name: 'Door 1' });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await act(async () => device.network.online.setValue(false));

  expect(announce.mock.calls).toEqual([['You’re offline.']]);
});

test('a double tap opens the Photo Booth once', async () => {
  await renderDraftDoor({ doors: { 3: { type: 'photo' } } });
  const button = await screen.findByRole('button', { name: 'Open in Photo Booth' });

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));

  expect(screen.getAllByText('Step into the booth', { includeHiddenElements: true })).toHaveLength(1);
});
