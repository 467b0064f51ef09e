import { useEffect, useRef, useState } from 'react';
import type { Playback, PlaybackStatus } from '../../../services/audio-player';
import { useServices } from '../../../services/use-services';

const INITIAL_STATUS: PlaybackStatus = { state: 'paused', positionSec: 0 };

export function usePlayback(uri: string | null): PlaybackStatus & { togglePlayback: () => void } {
  const { audioPlayer } = useServices();
  const [status, setStatus] = useState(INITIAL_STATUS);
  const playback = useRef<Playback>(null);

  useEffect(() => {
    if (uri === null) return;
    const createdPlayback = audioPlayer.createPlayback(uri, setStatus);
    playback.current = createdPlayback;
    return () => createdPlayback.release();
  }, [audioPlayer, uri]);

  function togglePlayback(): void {
    if (status.state === 'playing') playback.current?.pause();
    else playback.current?.play().catch(() => setStatus({ state: 'failed', positionSec: 0 }));
  }

  return { ...status, togglePlayback };
}
