import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import type { VoiceRecorder } from '../voice-recorder';
import { monitorRecording } from './recording-monitor';

const KEEP_AWAKE_TAG = 'voice-recorder';
const AAC_PRESET = RecordingPresets.HIGH_QUALITY;

// The AudioRecorder constructor expects the platform's options at the top level.
const RECORDING_OPTIONS: RecordingOptions = {
  ...AAC_PRESET,
  ...(Platform.OS === 'ios' ? AAC_PRESET.ios : AAC_PRESET.android),
  numberOfChannels: 1,
  isMeteringEnabled: true,
};

// Not `useAudioRecorder`: it releases the recorder on unmount, before the file is complete.
export const nativeVoiceRecorder: VoiceRecorder = {
  async requestPermission() {
    const { granted } = await requestRecordingPermissionsAsync();
    return granted;
  },

  async recordVoice(stopSignal, onProgress) {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      // Auto-lock can be shorter than MAX_VOICE_SECONDS, and it would interrupt the recording.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      await recorder.prepareToRecordAsync();
      if (stopSignal.aborted) throw new Error('stopSignal was aborted before the recording started');
      recorder.record({ forDuration: MAX_VOICE_SECONDS });
      return await monitorRecording(recorder, stopSignal, onProgress);
    } finally {
      recorder.release();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    }
  },
};
