export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'failed';
  positionSec: number;
}

export interface Playback {
  /** Resumes, or restarts after the end. */
  play: () => Promise<void>;
  pause: () => void;
  release: () => void;
}

export interface AudioPlayer {
  createPlayback: (uri: string, onStatus: (status: PlaybackStatus) => void) => Playback;
}
