import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../components/button';
import { Envelope } from '../components/envelope';
import { Message } from '../components/message';
import { waitForAnimation } from '../components/motion';
import { ScenicPage } from '../components/scenic-page';
import { useCalendar } from '../state/page-context';

const UNSEALING_DURATION_MS = 1700;

export function EnvelopeScreen({ onOpened }: { onOpened: () => void }): VNode {
  const { recipientName, title, length } = useCalendar();
  const [isOpen, setIsOpen] = useState(false);

  function openEnvelope(): void {
    setIsOpen(true);
    waitForAnimation(UNSEALING_DURATION_MS, onOpened);
  }

  return (
    <ScenicPage>
      {/* A larger touch target for the button below, which serves keyboards and screen readers. */}
      <div onClick={openEnvelope}>
        <Envelope label={recipientName} cardText={title} isOpen={isOpen} />
      </div>
      {/* The fixed line break gives the fallback font the same height, so nothing shifts when Fraunces loads. */}
      <Message headingTag="h1" eyebrow="Special delivery" title={'Someone made\nthis for you'}>
        {length} doors, one for each day.
      </Message>
      <Button onClick={openEnvelope}>Break the seal</Button>
    </ScenicPage>
  );
}
