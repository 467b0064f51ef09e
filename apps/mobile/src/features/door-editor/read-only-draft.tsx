import type { ReactElement } from 'react';
import { Card } from '../../components/card';
import { FieldGroup } from '../../components/field-group';
import { Text } from '../../components/text';
import type { DoorDraft } from '../../store/door-draft';
import type { DoorContext } from './door-props';
import { getTextEntries } from './draft-text';
import { CluePreview } from './previews/clue-preview';
import { CouponPreview } from './previews/coupon-preview';
import { DrawingPreview } from './previews/drawing-preview';
import { InvitePreview } from './previews/invite-preview';
import { PhotoPreview } from './previews/photo-preview';
import { QuestionPreview } from './previews/question-preview';
import { ScratchPreview } from './previews/scratch-preview';
import { SongPreview } from './previews/song-preview';
import { VoicePlayer } from './voice/voice-player';

interface ReadOnlyDraftProps {
  door: DoorContext;
  draft: DoorDraft;
}

function DraftPreview({ door, draft }: ReadOnlyDraftProps): ReactElement {
  switch (draft.type) {
    case 'photo':
      return <PhotoPreview door={door} draft={draft} />;
    case 'handwriting':
      return <DrawingPreview door={door} draft={draft} />;
    case 'voice':
      return <VoicePlayer door={door} draft={draft} />;
    case 'scratch':
      return <ScratchPreview door={door} draft={draft} />;
    case 'coupon':
      return <CouponPreview door={door} draft={draft} />;
    case 'invite':
      return <InvitePreview door={door} draft={draft} />;
    case 'clue':
      return <CluePreview door={door} draft={draft} />;
    case 'question':
      return <QuestionPreview door={door} draft={draft} />;
    case 'song':
      return <SongPreview door={door} draft={draft} />;
  }
}

/** The object, and its text in full, because a preview ellipsizes long text. */
export function ReadOnlyDraft({ door, draft }: ReadOnlyDraftProps): ReactElement {
  const textEntries = getTextEntries(draft);
  return (
    <>
      <DraftPreview door={door} draft={draft} />
      {textEntries.length > 0 && (
        <Card isPadded>
          {textEntries.map(({ field, label, value }) => (
            <FieldGroup key={field} label={label}>
              <Text selectable>{value}</Text>
            </FieldGroup>
          ))}
        </Card>
      )}
    </>
  );
}
