import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { revealScratchCard } from '../../api/calendar-api';
import { Button } from '../../components/button';
import { RequestStatus } from '../../components/request-status';
import { useCalendar } from '../../state/page-context';
import { useDoorAction } from '../../state/use-door-action';
import { ScratchCard } from '../objects/scratch-card';
import { ScratchFoil } from '../scratch/scratch-foil';

export function ScratchView({ door, card }: { door: OpenedDoor; card: DoorContentOf<'scratch'> }): VNode {
  const { serverNow } = useCalendar();
  const { request, submit } = useDoorAction();
  const [hasFoil] = useState(door.revealedAt === null);
  const [isScratched, setIsScratched] = useState(false);
  const isRevealed = isScratched || door.revealedAt !== null;

  function revealCard(): void {
    setIsScratched(true);
    submit(() => revealScratchCard(door.index), { ...door, revealedAt: serverNow });
  }

  return (
    <>
      <ScratchCard text={card.text} media={door.media[0]} isCovered={!isRevealed}>
        {hasFoil && <ScratchFoil color={card.coverColor} isCleared={isRevealed} onClear={revealCard} />}
      </ScratchCard>
      <RequestStatus request={request} />
      {hasFoil && (
        // Hidden rather than removed, so that the card stays where the finger is.
        <div style={{ display: 'grid', visibility: isRevealed ? 'hidden' : 'visible' }}>
          <Button variant="text" onClick={revealCard}>
            Reveal without scratching
          </Button>
        </div>
      )}
    </>
  );
}
