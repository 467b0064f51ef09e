import type { VNode } from 'preact';
import type { LayoutProps } from './album-context';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';
import styles from './type-layouts.module.css';

/** Without a reply, the page has ruled lines to write one on paper. */
export function QuestionLayout({ page, content }: LayoutProps<'question'>): VNode {
  return (
    <PageFrame page={page} color="blush" isTinted>
      <Dateline page={page} label="A question" />
      <div class={styles.question}>
        <Passage text={content.text} typeface="headline" />
      </div>
      <div class={styles.answer}>
        <p class={styles.answerLabel}>{page.reply ? 'The answer' : 'Room for an answer'}</p>
        {page.reply ? <Passage text={page.reply} typeface="script" /> : <div class={styles.ruledLines} />}
      </div>
    </PageFrame>
  );
}
