import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { nativeVoiceRecorder } from '../../src/services/native/native-voice-recorder';
import { MockAudioRecorder } from '../support/expo-audio-mock';
import { VOICE_NOTE_URI } from '../support/test-media';

jest.mock('expo-audio', () => require('../support/expo-audio-mock').expoAudioMock);
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

async function recordFor(durationMs: number) {
  const stopController = new AbortController();
  const onProgress = jest.fn();
  const result = nativeVoiceRecorder.recordVoice(stopController.signal, onProgress);
  await jest.advanceTimersByTimeAsync(durationMs);
  return { result, stopController, onProgress, recorder: MockAudioRecorder.latest };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

afterEach(() => {
  jest.useRealTimers();
});

test('lets the native recorder stop at 60 seconds', async () => {
  const { result, recorder } = await recordFor(70_000);

  await expect(result).resolves.toMatchObject({ durationSec: 60, isInterrupted: false });
  expect(recorder.recordedMs).toBe(60_000);
});

test('reports the duration from before the native reset when stopped early', async () => {
  const { result, stopController } = await recordFor(12_400);

  stopController.abort();

  await expect(result).resolves.toEqual({ uri: VOICE_NOTE_URI, durationSec: 12, isInterrupted: false });
});

test('configures AAC at the top level of the constructor options', async () => {
  const { recorder } = await recordFor(0);

  const expectedFormat =
    Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { outputFormat: 'mpeg4', audioEncoder: 'aac' };
  expect(recorder.options).toMatchObject({ extension: '.m4a', ...expectedFormat });
});

test('converts -25 dB to a level of 0.5', async () => {
  const { onProgress } = await recordFor(300);

  expect(onProgress).toHaveBeenLastCalledWith({ durationMs: 300, level: 0.5 });
});

test('completes the file when a call pauses the recorder', async () => {
  const { result, recorder } = await recordFor(20_000);

  recorder.pause();
  await jest.advanceTimersByTimeAsync(100);

  await expect(result).resolves.toMatchObject({ durationSec: 20, isInterrupted: true });
});

test('completes the file when the app enters the background', async () => {
  const { result } = await recordFor(7000);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  await expect(result).resolves.toMatchObject({ durationSec: 7, isInterrupted: true });
});

test('rejects and releases the recorder after an encoder error', async () => {
  const { result, recorder } = await recordFor(3000);

  recorder.fail('disk full');

  await expect(result).rejects.toThrow('Recording failed: disk full');
  expect(recorder.isReleased).toBe(true);
});

test('does not start when stopped during preparation', async () => {
  const stopController = new AbortController();
  const result = nativeVoiceRecorder.recordVoice(stopController.signal, jest.fn());

  stopController.abort();

  await expect(result).rejects.toThrow('stopSignal was aborted');
  expect(MockAudioRecorder.latest.isRecording).toBe(false);
});

test('prevents auto-lock only while recording', async () => {
  const { result, stopController } = await recordFor(5000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  stopController.abort();
  await result;

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
