import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { Screen } from '../../components/screen';
import { useDoor } from '../../store/hooks';
import { DoorHeader } from './door-header';
import type { DoorContext } from './door-props';
import { ReadOnlyDraft } from './read-only-draft';
import { RetainedDraft } from './retained-draft';

export function OpenedDoor({ door }: { door: DoorContext }): ReactElement {
  const draft = useDoor(door.calendarId, door.doorIndex)?.draft;
  return (
    <Screen header={<DoorHeader door={door} />}>
      <Banner
        icon={DoorOpen}
        tone="success"
        title={`${door.settings.recipientName} has opened this door.`}
        message="It stays just as they found it."
      />
      <RetainedDraft door={door} />
      {draft && <ReadOnlyDraft door={door} draft={draft} />}
    </Screen>
  );
}
