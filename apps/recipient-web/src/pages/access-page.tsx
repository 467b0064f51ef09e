import type { PageState, RecipientCalendar } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { Button, LinkButton } from '../components/button';
import { Message } from '../components/message';
import { Moon } from '../components/moon';
import { ScenicPage } from '../components/scenic-page';
import { Gate } from './gate';
import { KeepEntry } from './keep-entry';

const NOTICES = {
  ended: {
    title: 'This calendar has ended',
    explanation: 'Its photos and notes have been deleted. We hope it was a lovely one.',
  },
  'not-found': {
    title: 'We can’t find this calendar',
    explanation: 'Check that you have the whole link, or ask the sender to share it again.',
  },
  unavailable: {
    title: 'We can’t open your calendar right now',
    explanation: 'Everything in it is safe. Please try again in a moment.',
  },
  'download-expired': {
    title: 'This download has expired',
    explanation: 'Go back to the album and save it again.',
  },
  'link-expired': {
    title: 'This preview has expired',
    explanation: 'Close it and open it again from the app.',
  },
};

interface AccessPageProps {
  pageState: Exclude<PageState, RecipientCalendar>;
}

function AccessContent({ pageState }: AccessPageProps): VNode {
  if (pageState.access === 'gated') return <Gate gate={pageState} />;
  if (pageState.access === 'keep-entry') return <KeepEntry />;

  const { title, explanation } = NOTICES[pageState.access];
  return (
    <>
      <Moon />
      <Message headingTag="h1" title={title}>
        {explanation}
      </Message>
      {pageState.access === 'unavailable' && <Button onClick={() => location.reload()}>Try again</Button>}
      {pageState.access === 'not-found' && (
        <LinkButton href="/keep" variant="text">
          I have a keep code
        </LinkButton>
      )}
    </>
  );
}

/** Every page that shows no calendar. */
export function AccessPage({ pageState }: AccessPageProps): VNode {
  return (
    <ScenicPage>
      <AccessContent pageState={pageState} />
    </ScenicPage>
  );
}
