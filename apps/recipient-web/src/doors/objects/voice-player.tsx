import type { Media } from '@advent/domain/schemas/media';
import { Pause, Play } from 'lucide-preact';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { Spinner } from '../../components/spinner';
import { formatPlaybackTime } from '../../format/duration';
import { Cassette } from './cassette';
import styles from './voice-player.module.css';

const BAR_COUNT = 34;
/** A decorative waveform, from 0.2 to 1. */
export const WAVEFORM_BAR_HEIGHTS = Array.from(
  { length: BAR_COUNT },
  (_, index) => 0.2 + 0.8 * Math.abs(Math.sin(index * 1.9) * Math.cos(index * 0.37)),
);

type PlaybackState = 'paused' | 'buffering' | 'playing' | 'failed';

interface VoicePlayerProps {
  media: Media;
  title: string;
}

export function VoicePlayer({ media, title }: VoicePlayerProps): VNode {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [playbackState, setPlaybackState] = useState<PlaybackState>('paused');
  const [positionSec, setPositionSec] = useState(0);
  const durationSec = Math.max(1, media.durationSec ?? 1);
  const progress = Math.min(1, positionSec / durationSec);
  const isActive = playbackState === 'playing' || playbackState === 'buffering';

  function togglePlayback(): void {
    const audio = audioRef.current;
    if (!audio) return;
    if (isActive) {
      audio.pause();
      return;
    }
    if (playbackState === 'failed') audio.load();
    // play() also rejects when pause() interrupts it; real failures arrive as the error event.
    audio.play().catch(() => undefined);
  }

  function seekTo(seconds: number): void {
    setPositionSec(seconds);
    if (audioRef.current) audioRef.current.currentTime = seconds;
  }

  return (
    <div class={styles.player}>
      <audio
        ref={audioRef}
        src={media.url}
        preload="metadata"
        onWaiting={() => setPlaybackState('buffering')}
        onPlaying={() => setPlaybackState('playing')}
        onPause={(event) => setPlaybackState(event.currentTarget.error ? 'failed' : 'paused')}
        onError={() => setPlaybackState('failed')}
        onEnded={() => seekTo(0)}
        onTimeUpdate={(event) => setPositionSec(event.currentTarget.currentTime)}
      />
      <Cassette label={title || 'press play'} isPlaying={playbackState === 'playing'} />
      <div class={styles.controls}>
        <button class={styles.toggle} aria-label={isActive ? 'Pause' : 'Play'} onClick={togglePlayback}>
          {playbackState === 'buffering' && <Spinner />}
          {playbackState === 'playing' && <Pause fill="currentColor" />}
          {!isActive && <Play fill="currentColor" />}
        </button>
        <div class={styles.waveform}>
          {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
            <span
              key={index}
              style={{ height: `${height * 100}%` }}
              data-played={index < progress * BAR_COUNT}
            />
          ))}
          <input
            type="range"
            aria-label="Position"
            aria-valuetext={`${formatPlaybackTime(positionSec)} of ${formatPlaybackTime(durationSec)}`}
            max={durationSec}
            step="any"
            value={positionSec}
            onInput={(event) => seekTo(event.currentTarget.valueAsNumber)}
          />
        </div>
        <span class={styles.time}>{formatPlaybackTime(positionSec || durationSec)}</span>
      </div>
      {playbackState === 'failed' && (
        <p class={styles.failure} role="alert">
          The recording didn’t load. Press play to try again.
        </p>
      )}
    </div>
  );
}
