import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import type { AudioRecorder } from 'expo-audio';
import { AppState } from 'react-native';
import type { Recording, RecordingProgress } from '../voice-recorder';

const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/**
 * Reports the progress of a started `recorder` and resolves when its file is complete.
 *
 * expo-audio pauses on a call or in the background, and on iOS it resumes without `forDuration`.
 * An interruption therefore ends the recording, which preserves both the audio and the limit.
 */
export function monitorRecording(
  recorder: AudioRecorder,
  stopSignal: AbortSignal,
  onProgress: (progress: RecordingProgress) => void,
): Promise<Recording> {
  return new Promise((resolve, reject) => {
    function removeListeners(): void {
      clearInterval(pollTimer);
      statusSubscription.remove();
      appStateSubscription.remove();
      stopSignal.removeEventListener('abort', handleStopRequest);
    }

    function stopRecorder(isInterrupted: boolean): void {
      // `canRecord` is false after a native stop, whose status event is still queued.
      const { canRecord, durationMillis, url } = recorder.getStatus();
      if (!canRecord || url === null) return;
      removeListeners();
      const durationSec = Math.min(MAX_VOICE_SECONDS, Math.round(durationMillis / 1000));
      recorder.stop().then(() => resolve({ uri: url, durationSec, isInterrupted }), reject);
    }

    function handleStopRequest(): void {
      stopRecorder(false);
    }

    const pollTimer = setInterval(() => {
      if (!recorder.isRecording) {
        stopRecorder(true);
        return;
      }
      const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      onProgress({ durationMs: durationMillis, level: convertDecibelsToLevel(metering) });
    }, POLL_INTERVAL_MS);

    // Without a call to `stop`, this event means that `forDuration` elapsed or the recorder failed.
    const statusSubscription = recorder.addListener('recordingStatusUpdate', ({ url, error }) => {
      removeListeners();
      if (url === null) reject(new Error(`Recording failed: ${error ?? 'media services were reset'}`));
      else resolve({ uri: url, durationSec: MAX_VOICE_SECONDS, isInterrupted: false });
    });

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopRecorder(true);
    });

    stopSignal.addEventListener('abort', handleStopRequest);
  });
}
