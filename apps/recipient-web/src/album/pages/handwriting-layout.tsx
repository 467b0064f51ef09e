import type { VNode } from 'preact';
import type { LayoutProps } from './album-context';
import { Figure, Picture } from './figure';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';
import styles from './picture-layouts.module.css';

export function HandwritingLayout({ page, content }: LayoutProps<'handwriting'>): VNode {
  return (
    <PageFrame page={page} color="cream" class={styles.handwriting}>
      <Figure class={styles.figure}>
        {page.media && <Picture media={page.media} alt="A handwritten note" fit="mounted" />}
      </Figure>
      <Dateline page={page} label="Written by hand" />
      {content.text && (
        <div class={styles.caption}>
          <Passage text={content.text} typeface="book" />
        </div>
      )}
    </PageFrame>
  );
}
