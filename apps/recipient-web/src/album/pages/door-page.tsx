import type { AlbumPage } from '@advent/domain/album';
// A static face, because Chromium embeds a variable font as Type 3 outlines, which readers render poorly.
import '@fontsource/figtree/latin-600.css';
import type { VNode } from 'preact';
import { ClueLayout } from './clue-layout';
import { CouponLayout } from './coupon-layout';
import { HandwritingLayout } from './handwriting-layout';
import { InviteLayout } from './invite-layout';
import './page-fonts.css';
import { PhotoLayout } from './photo-layout';
import { QuestionLayout } from './question-layout';
import { ScratchLayout } from './scratch-layout';
import { SongLayout } from './song-layout';
import { VoiceLayout } from './voice-layout';

/** One door's page, the same on screen and in the PDF. */
export function DoorPage({ page }: { page: AlbumPage }): VNode {
  const { content } = page;
  switch (content.type) {
    case 'photo':
      return <PhotoLayout page={page} content={content} />;
    case 'handwriting':
      return <HandwritingLayout page={page} content={content} />;
    case 'voice':
      return <VoiceLayout page={page} content={content} />;
    case 'scratch':
      return <ScratchLayout page={page} content={content} />;
    case 'coupon':
      return <CouponLayout page={page} content={content} />;
    case 'invite':
      return <InviteLayout page={page} content={content} />;
    case 'clue':
      return <ClueLayout page={page} content={content} />;
    case 'question':
      return <QuestionLayout page={page} content={content} />;
    case 'song':
      return <SongLayout page={page} content={content} />;
  }
}
