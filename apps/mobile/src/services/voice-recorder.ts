export interface RecordingProgress {
  durationMs: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

export interface Recording {
  /** A temporary AAC file. */
  uri: string;
  durationSec: number;
  isInterrupted: boolean;
}

export interface VoiceRecorder {
  /** Resolves to whether microphone access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Records until `stopSignal` aborts, `MAX_VOICE_SECONDS` elapse, or a call or app switch interrupts. */
  recordVoice: (
    stopSignal: AbortSignal,
    onProgress: (progress: RecordingProgress) => void,
  ) => Promise<Recording>;
}
