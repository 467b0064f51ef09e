import { Compass } from 'lucide-preact';
import type { VNode } from 'preact';
import { Twine } from '../../doors/objects/clue-tag';
import type { LayoutProps } from './album-context';
import styles from './card-layouts.module.css';
import { Figure, Picture } from './figure';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';

export function ClueLayout({ page, content }: LayoutProps<'clue'>): VNode {
  return (
    <PageFrame page={page} color="pine" isTinted>
      <div class={styles.clue} data-has-photo={page.media !== undefined}>
        <div class={styles.tag}>
          {!page.media && <Compass strokeWidth={1.2} />}
          <p class={styles.kicker}>Something is hidden</p>
          <Passage text={content.text} typeface="script" />
          {page.media && (
            <Figure class={styles.hint}>
              <Picture media={page.media} alt="A hint" fit="mounted" />
            </Figure>
          )}
        </div>
        <Twine class={styles.twine} holeColor="var(--card-base)" />
      </div>
      <Dateline page={page} label="A clue" />
    </PageFrame>
  );
}
