import type { AudioPlayer } from '../../src/services/audio-player';
import type { VoiceRecorder } from '../../src/services/voice-recorder';

export function createTestVoiceRecorder(): jest.Mocked<VoiceRecorder> {
  return {
    requestPermission: jest.fn().mockResolvedValue(true),
    recordVoice: jest.fn(),
  };
}

export function createTestAudioPlayer(): AudioPlayer {
  return {
    createPlayback: (_uri, onStatus) => ({
      play: async () => onStatus({ state: 'playing', positionSec: 2 }),
      pause: () => onStatus({ state: 'paused', positionSec: 2 }),
      release: () => undefined,
    }),
  };
}
