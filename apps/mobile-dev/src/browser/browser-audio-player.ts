import type { AudioPlayer } from '@advent/mobile/src/services/audio-player';

export const browserAudioPlayer: AudioPlayer = {
  createPlayback(uri, onStatus) {
    const audio = new Audio(uri);
    const reportStatus = (): void => {
      onStatus({
        state: audio.paused ? 'paused' : 'playing',
        positionSec: audio.ended ? 0 : audio.currentTime,
      });
    };
    for (const eventName of ['play', 'pause', 'timeupdate']) audio.addEventListener(eventName, reportStatus);
    return { play: () => audio.play(), pause: () => audio.pause(), release: () => audio.pause() };
  },
};
