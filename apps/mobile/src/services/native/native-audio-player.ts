import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import type { AudioPlayer, PlaybackStatus } from '../audio-player';

const STATUS_INTERVAL_MS = 200;

function convertStatus({ error, playing, didJustFinish, currentTime }: AudioStatus): PlaybackStatus {
  if (error) return { state: 'failed', positionSec: 0 };
  return { state: playing ? 'playing' : 'paused', positionSec: didJustFinish ? 0 : currentTime };
}

export const nativeAudioPlayer: AudioPlayer = {
  createPlayback(uri, onStatus) {
    const player = createAudioPlayer(uri, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      onStatus(convertStatus(status));
      if (!status.didJustFinish) return;
      // The player does not rewind itself, and on Android a seek without a pause restarts playback.
      player.pause();
      void player.seekTo(0);
    });

    return {
      async play() {
        // On iOS, the default audio mode obeys the silent switch.
        await setAudioModeAsync({
          allowsRecording: false,
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
        });
        player.play();
      },
      pause: () => player.pause(),
      release() {
        subscription.remove();
        // `remove` only unregisters the player; `release` stops it and frees the decoder.
        player.remove();
        player.release();
      },
    };
  },
};
