import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { nativeAudioPlayer } from '../../src/services/native/native-audio-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createPlayback() {
  const player = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
  const onStatus = jest.fn();
  const playback = nativeAudioPlayer.createPlayback('file:///voice.m4a', onStatus);
  const emitStatus = (status: Partial<AudioStatus>) => player.addListener.mock.lastCall[1](status);
  return { player, playback, onStatus, emitStatus };
}

test('plays even when the phone is silenced', async () => {
  const { player, playback } = createPlayback();

  await playback.play();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('rewinds after the end', () => {
  const { player, onStatus, emitStatus } = createPlayback();

  emitStatus({ playing: false, didJustFinish: true, currentTime: 8, error: null });

  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(onStatus).toHaveBeenLastCalledWith({ state: 'paused', positionSec: 0 });
});

test('reports a decoder error as a failed state', () => {
  const { onStatus, emitStatus } = createPlayback();

  emitStatus({ error: 'Source error' });

  expect(onStatus).toHaveBeenLastCalledWith({ state: 'failed', positionSec: 0 });
});
