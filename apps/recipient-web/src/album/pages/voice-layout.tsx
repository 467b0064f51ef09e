import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { Cassette } from '../../doors/objects/cassette';
import { VoicePlayer, WAVEFORM_BAR_HEIGHTS } from '../../doors/objects/voice-player';
import { formatPlaybackTime } from '../../format/duration';
import { AlbumContext, type LayoutProps } from './album-context';
import { Dateline, PageFrame } from './page-frame';
import styles from './sound-layouts.module.css';

function PrintedRecording({ title, durationSec }: { title: string; durationSec: number }): VNode {
  return (
    <>
      <Cassette label={title || 'just for you'} isPlaying={false} />
      <div class={styles.waveform}>
        {WAVEFORM_BAR_HEIGHTS.map((height, index) => (
          <span key={index} style={{ height: `${height * 100}%` }} />
        ))}
      </div>
      <p class={styles.recordingNote}>
        <b>{formatPlaybackTime(durationSec)}</b>
        The recording comes with “Download everything”.
      </p>
    </>
  );
}

export function VoiceLayout({ page, content }: LayoutProps<'voice'>): VNode {
  const { isPrint } = useContext(AlbumContext);
  const { media } = page;
  return (
    <PageFrame page={page} color="midnight" isTinted>
      <Dateline page={page} label="A voice note" />
      <div class={styles.recording}>
        {media && isPrint && <PrintedRecording title={content.title} durationSec={media.durationSec ?? 0} />}
        {media && !isPrint && <VoicePlayer media={media} title={content.title} />}
      </div>
    </PageFrame>
  );
}
