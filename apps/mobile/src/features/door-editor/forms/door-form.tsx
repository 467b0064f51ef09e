import type { ReactElement } from 'react';
import { useAppState } from '../../../store/hooks';
import { HandwritingForm } from '../../handwriting/handwriting-form';
import type { DoorContext } from '../door-props';
import { selectDraft, useDraftUpdate } from '../use-door-draft';
import { ClueForm } from './clue-form';
import { CouponForm } from './coupon-form';
import { InviteForm } from './invite-form';
import { PhotoForm } from './photo-form';
import { QuestionForm } from './question-form';
import { ScratchForm } from './scratch-form';
import { SongForm } from './song-form';
import { VoiceForm } from './voice-form';

/** The only component that subscribes to the whole draft, so a keystroke re-renders nothing above it. */
export function DoorForm({ door }: { door: DoorContext }): ReactElement | null {
  const draft = useAppState((state) => selectDraft(state, door));
  const onChange = useDraftUpdate(door, draft?.type);
  if (!draft) return null;

  switch (draft.type) {
    case 'photo':
      return <PhotoForm door={door} draft={draft} onChange={onChange} />;
    case 'handwriting':
      return <HandwritingForm calendarId={door.calendarId} doorIndex={door.doorIndex} />;
    case 'voice':
      return <VoiceForm door={door} draft={draft} onChange={onChange} />;
    case 'scratch':
      return <ScratchForm door={door} draft={draft} onChange={onChange} />;
    case 'coupon':
      return <CouponForm door={door} draft={draft} onChange={onChange} />;
    case 'invite':
      return <InviteForm door={door} draft={draft} onChange={onChange} />;
    case 'clue':
      return <ClueForm door={door} draft={draft} onChange={onChange} />;
    case 'question':
      return <QuestionForm door={door} draft={draft} onChange={onChange} />;
    case 'song':
      return <SongForm door={door} draft={draft} onChange={onChange} />;
  }
}
