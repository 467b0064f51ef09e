import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { nativeVoiceRecorder } from '../../src/services/native/native-voice-recorder';
import { renderDraftDoor } from '../support/door-editor';
import { MockAudioRecorder } from '../support/expo-audio-mock';
import { enterText, pressControl } from '../support/screen-actions';

jest.mock('expo-audio', () => require('../support/expo-audio-mock').expoAudioMock);

/** Renders the form over the production recorder adapter; only expo-audio is a mock. */
async function renderVoiceForm() {
  const editor = await renderDraftDoor({ doors: { 3: { type: 'voice' } } });
  editor.device.services.voiceRecorder.recordVoice.mockImplementation(nativeVoiceRecorder.recordVoice);
  await editor.getServerContent();
  return editor;
}

/** Fake timers race with sockets, so they are active only while the recorder runs. */
async function recordFor(
  durationMs: number,
  finish: () => unknown = () => pressControl('button', 'Stop recording'),
) {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  await pressControl('button', 'Start recording');
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await finish();
  jest.useRealTimers();
}

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

afterEach(() => {
  jest.useRealTimers();
});

test('acceptance 4: recording for 70 s stops at 60 s and shows a duration of 60', async () => {
  await renderVoiceForm();

  await recordFor(70_000, () => undefined);

  expect(await screen.findByRole('button', { name: 'Play, 60 seconds' })).toBeOnTheScreen();
  expect(screen.getByText('1:00')).toBeOnTheScreen();
  expect(MockAudioRecorder.latest.recordedMs).toBe(60_000);
});

test('shows the elapsed time while recording', async () => {
  await renderVoiceForm();

  await recordFor(24_000, () => undefined);

  expect(screen.getByRole('timer', { name: '24 of 60 seconds' })).toHaveTextContent(/0:24/);
});

test('a voice note reaches the server with its label', async () => {
  const { getServerContent } = await renderVoiceForm();

  await recordFor(8000);
  await screen.findByRole('button', { name: 'Play, 8 seconds' });
  await enterText('Cassette label', 'before bed');

  expect(await getServerContent()).toEqual({
    type: 'voice',
    title: 'before bed',
    mediaIds: [expect.any(String)],
  });
});

test('playback shows its position and can be paused', async () => {
  await renderVoiceForm();
  await recordFor(8000);

  await pressControl('button', 'Play, 8 seconds');

  expect(screen.getByText('0:02')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('an interruption saves what was recorded and says so', async () => {
  await renderVoiceForm();

  await recordFor(15_000, async () => {
    MockAudioRecorder.latest.pause();
    await act(() => jest.advanceTimersByTimeAsync(100));
  });

  expect(await screen.findByRole('button', { name: 'Play, 15 seconds' })).toBeOnTheScreen();
  expect(screen.getByText(/We saved everything you said/)).toBeOnTheScreen();
});

test('leaving the door while recording saves the recording', async () => {
  const { getStoredDoor } = await renderVoiceForm();

  await recordFor(5000, () => pressControl('button', 'Next door'));

  await waitFor(() => expect(getStoredDoor(3)?.draft).toMatchObject({ mediaIds: [expect.any(String)] }));
});

test('recording again replaces the recording', async () => {
  await renderVoiceForm();
  await recordFor(8000);

  await pressControl('button', 'Record again');
  await recordFor(3000);

  expect(await screen.findByRole('button', { name: 'Play, 3 seconds' })).toBeOnTheScreen();
});

test('a failed second recording leaves the first', async () => {
  await renderVoiceForm();
  await recordFor(8000);
  await pressControl('button', 'Record again');

  await recordFor(3000, () => act(async () => MockAudioRecorder.latest.fail('disk full')));
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t record that/);
  await pressControl('button', 'Keep the recording I have');

  expect(screen.getByRole('button', { name: 'Play, 8 seconds' })).toBeOnTheScreen();
});

test('an accidental double tap records nothing', async () => {
  const { getStoredDoor } = await renderVoiceForm();

  await recordFor(200);

  expect(screen.getByText(/too short to keep/)).toBeOnTheScreen();
  expect(getStoredDoor()?.draft).toMatchObject({ mediaIds: [] });
});

test('a denied microphone is explained with a link to Settings', async () => {
  const { device } = await renderVoiceForm();
  device.services.voiceRecorder.requestPermission.mockResolvedValue(false);

  await pressControl('button', 'Start recording');
  await pressControl('button', 'Open Settings');

  expect(screen.getByText('Microphone access is off.')).toBeOnTheScreen();
  expect(device.services.openSettings).toHaveBeenCalledTimes(1);
});
