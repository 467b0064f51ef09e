import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { Message } from '../../components/message';
import { Moon } from '../../components/moon';
import { ClueTag } from '../objects/clue-tag';
import { Letter, Polaroid } from '../objects/polaroid';
import { VoicePlayer } from '../objects/voice-player';
import { CouponView } from './coupon-view';
import { InviteView } from './invite-view';
import { QuestionView } from './question-view';
import { ScratchView } from './scratch-view';
import { SongView } from './song-view';

function EmptyDoorView(): VNode {
  return (
    <>
      <Moon />
      <Message headingTag="h3" title="Nothing here today">
        Just a quiet moment, and someone thinking of you.
      </Message>
    </>
  );
}

export function DoorContentView({ door }: { door: OpenedDoor }): VNode | undefined {
  const { content } = door;
  const [media] = door.media;
  if (!content) return <EmptyDoorView />;

  switch (content.type) {
    case 'photo':
      return media && <Polaroid media={media} caption={content.text} />;
    case 'handwriting':
      return media && <Letter media={media} transcript={content.text} />;
    case 'voice':
      return media && <VoicePlayer media={media} title={content.title} />;
    case 'scratch':
      return <ScratchView door={door} card={content} />;
    case 'coupon':
      return <CouponView door={door} coupon={content} />;
    case 'invite':
      return <InviteView door={door} invite={content} />;
    case 'clue':
      return <ClueTag text={content.text} media={media} />;
    case 'question':
      return <QuestionView door={door} question={content.text} />;
    case 'song':
      return <SongView door={door} song={content} />;
  }
}
