import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import type { VoiceRecorder } from '@advent/mobile/src/services/voice-recorder';
import { Asset } from 'expo-asset';
import { isPermissionDenied } from './browser-permissions';

const PROGRESS_INTERVAL_MS = 100;
const FIXTURE_DURATION_SEC = 8;
const FIXTURE_MODULE = require('../../../server/dev/fixtures/voice-note.m4a') as number;

/** Browsers record WebM, which the server rejects, so every recording yields the same AAC fixture. */
export const browserVoiceRecorder: VoiceRecorder = {
  requestPermission: () => Promise.resolve(!isPermissionDenied('microphone')),

  recordVoice: (stopSignal, onProgress) =>
    new Promise((resolve) => {
      let durationMs = 0;
      let isInterrupted = false;
      // Switching to another window simulates a phone call.
      window.addEventListener('blur', () => (isInterrupted = true), { once: true, signal: stopSignal });
      const progressTimer = setInterval(() => {
        durationMs += PROGRESS_INTERVAL_MS;
        onProgress({ durationMs, level: Math.random() });
        if (!stopSignal.aborted && !isInterrupted && durationMs < MAX_VOICE_SECONDS * 1000) return;
        clearInterval(progressTimer);
        const { uri } = Asset.fromModule(FIXTURE_MODULE);
        // An interruption or the limit reports the elapsed time, which selects the form's notice.
        const durationSec = stopSignal.aborted ? FIXTURE_DURATION_SEC : Math.floor(durationMs / 1000);
        resolve({ uri, durationSec, isInterrupted });
      }, PROGRESS_INTERVAL_MS);
    }),
};
