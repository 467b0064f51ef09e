import { isHttpsUrl } from '@advent/domain/song-url';
import { Play } from 'lucide-preact';
import type { VNode } from 'preact';
import type { LayoutProps } from './album-context';
import { Figure, PatternFill } from './figure';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';
import styles from './sound-layouts.module.css';

const GROOVE_RADII = [47, 44, 41, 38, 35, 32, 29, 26, 23];

function Disc(): VNode {
  return (
    <svg class={styles.disc} viewBox="-50 -50 100 100" aria-hidden="true">
      <circle r="50" fill="#17130F" />
      <path d="M0 0 30-40A50 50 0 0 1 44-24L-44 24A50 50 0 0 0-30 40Z" fill="#fff" opacity="0.1" />
      {GROOVE_RADII.map((radius) => (
        <circle key={radius} r={radius} fill="none" stroke="#3B352F" stroke-width="0.3" />
      ))}
      <circle r="18" fill="var(--ink-accent)" />
      <circle r="15" fill="none" stroke="var(--lamplight)" stroke-width="0.4" />
      <circle r="1.6" fill="var(--paper)" />
    </svg>
  );
}

export function SongLayout({ page, content }: LayoutProps<'song'>): VNode {
  const color = content.doorStyle?.color ?? 'gold';
  return (
    <PageFrame page={page} color={color} class={styles.song}>
      <Figure>
        <PatternFill page={page} color={color} />
        <Disc />
      </Figure>
      <Dateline page={page} label="A song" />
      <div class={styles.linerNotes}>
        <Passage text={content.title} typeface="headline" />
        <div class={styles.credits}>
          <Passage text={content.artist} typeface="book" />
          {content.songUrl && isHttpsUrl(content.songUrl) && (
            <a class={styles.link} href={content.songUrl} target="_blank" rel="noreferrer">
              <Play fill="currentColor" />
              Listen
            </a>
          )}
        </div>
        <Passage text={content.text} typeface="script" />
      </div>
    </PageFrame>
  );
}
