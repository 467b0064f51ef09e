import type { RecordingStatus } from 'expo-audio';
import { VOICE_NOTE_URI } from './test-media';

// Models expo-audio's native recorder: it stops by itself only when given `forDuration`,
// its duration resets to 0 on stop, and an interruption pauses it without an event.
export class MockAudioRecorder {
  static latest: MockAudioRecorder;

  isReleased = false;
  /** The length of the finished file. */
  recordedMs = 0;
  private state: 'idle' | 'recording' | 'paused' | 'stopped' = 'idle';
  private startedAt = 0;
  private listeners = new Set<(status: RecordingStatus) => void>();
  private stopTimer?: ReturnType<typeof setTimeout>;

  constructor(readonly options: Record<string, unknown>) {
    MockAudioRecorder.latest = this;
  }

  get isRecording() {
    return this.state === 'recording';
  }

  async prepareToRecordAsync() {}

  record({ forDuration }: { forDuration?: number } = {}) {
    this.state = 'recording';
    this.startedAt = Date.now();
    if (forDuration) this.stopTimer = setTimeout(() => void this.stop(), forDuration * 1000);
  }

  pause() {
    this.recordedMs = this.getStatus().durationMillis;
    this.state = 'paused';
  }

  async stop() {
    this.pause();
    this.finish({ hasError: false, error: null, url: VOICE_NOTE_URI });
  }

  fail(error: string) {
    this.finish({ hasError: true, error, url: null });
  }

  getStatus() {
    const durations = {
      idle: 0,
      recording: Date.now() - this.startedAt,
      paused: this.recordedMs,
      stopped: 0,
    };
    return {
      canRecord: this.state !== 'stopped',
      isRecording: this.isRecording,
      durationMillis: durations[this.state],
      metering: -25,
      url: VOICE_NOTE_URI,
    };
  }

  addListener(_eventName: string, listener: (status: RecordingStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  release() {
    this.isReleased = true;
  }

  private finish(result: Pick<RecordingStatus, 'hasError' | 'error' | 'url'>) {
    clearTimeout(this.stopTimer);
    this.state = 'stopped';
    this.listeners.forEach((listener) => listener({ id: 'recorder', isFinished: true, ...result }));
  }
}

export const expoAudioMock = {
  ...jest.requireActual<object>('expo-audio/src/RecordingConstants'),
  AudioModule: { AudioRecorder: MockAudioRecorder },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
};
