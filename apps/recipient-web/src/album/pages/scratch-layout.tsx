import { Sparkles } from 'lucide-preact';
import type { VNode } from 'preact';
import type { LayoutProps } from './album-context';
import { Figure, Picture } from './figure';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';
import styles from './scratch-layout.module.css';

const RAY_ANGLES = Array.from({ length: 18 }, (_, index) => index * 20);
const FOIL_REMNANT_PATH = 'M0 0H40L29 4 33 6 21 9 25 12 14 15 17 19 8 22 10 27 3 30 4 35 0 40Z';

function RevealedCard({ page, content }: LayoutProps<'scratch'>): VNode {
  return (
    <div class={styles.card} data-has-photo={page.media !== undefined}>
      <svg
        class={styles.rays}
        viewBox="-50 -50 100 100"
        preserveAspectRatio="xMidYMid slice"
        aria-hidden="true"
      >
        {RAY_ANGLES.map((angle) => (
          <path key={angle} d="M0 0-7-80H7Z" transform={`rotate(${angle})`} />
        ))}
      </svg>
      {[styles.topRemnant, styles.bottomRemnant].map((remnantClass) => (
        <svg key={remnantClass} class={remnantClass} viewBox="0 0 40 40" aria-hidden="true">
          <path d={FOIL_REMNANT_PATH} />
        </svg>
      ))}
      {page.media && (
        <Figure>
          <Picture media={page.media} alt="The hidden photo" fit="mounted" />
        </Figure>
      )}
      {content.text && (
        <div class={styles.message}>
          <Passage text={content.text} typeface="headline" />
        </div>
      )}
    </div>
  );
}

function CoveredCard({ doorIndex }: { doorIndex: number }): VNode {
  return (
    <div class={`${styles.card} ${styles.foil}`}>
      <Sparkles strokeWidth={1.2} />
      <Passage text="Still a secret" typeface="headline" />
      <Passage text={`Once door ${doorIndex} is scratched, it will show here.`} typeface="book" />
    </div>
  );
}

export function ScratchLayout({ page, content }: LayoutProps<'scratch'>): VNode {
  return (
    <PageFrame page={page} color={content.coverColor}>
      {page.isCovered ? (
        <CoveredCard doorIndex={page.doorIndex} />
      ) : (
        <RevealedCard page={page} content={content} />
      )}
      <Dateline page={page} label="A scratch card" />
    </PageFrame>
  );
}
