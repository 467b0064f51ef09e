import type { VNode } from 'preact';
import { useContext, useState } from 'preact/hooks';
import { deleteRecipientCopy, keepRecipientCopy } from '../api/calendar-api';
import { getErrorCode } from '../api/http-client';
import { useRequest } from '../api/use-request';
import { Button } from '../components/button';
import { Envelope } from '../components/envelope';
import { Message } from '../components/message';
import { Overlay } from '../components/overlay';
import { RequestStatus } from '../components/request-status';
import { readStoredValue, writeStoredValue } from '../state/calendar-storage';
import { PageContext, useCalendar } from '../state/page-context';
import { formatKeepCode, generateKeepCode } from './keep-code';
import { KeepCodeCard } from './keep-code-card';
import { KeepCodeForm } from './keep-code-form';

interface KeepStepProps {
  keepCode: string | null;
  onCodeChange: (keepCode: string | null) => void;
}

function KeepOffer({ keepCode, onCodeChange }: KeepStepProps): VNode {
  const { replacePageState } = useContext(PageContext);
  const request = useRequest();

  function keepCalendar(): void {
    // The code is stored before the request, so it survives a lost response.
    const code = keepCode ?? generateKeepCode();
    onCodeChange(code);
    request.run(async () => {
      try {
        replacePageState(await keepRecipientCopy(code));
      } catch (error) {
        if (getErrorCode(error) === 'ALREADY_KEPT_BY_RECIPIENT') onCodeChange(null);
        throw error;
      }
    });
  }

  return (
    <>
      <Envelope label="yours, always" />
      <Message headingTag="h3" title="Keep it forever">
        You’ve been given a copy of your own, for free. It stays even if the sender deletes theirs.
      </Message>
      <RequestStatus request={request} />
      <Button isPending={request.isPending} onClick={keepCalendar}>
        Keep my copy
      </Button>
    </>
  );
}

function KeptCopy({ keepCode, onCodeChange }: KeepStepProps): VNode {
  const { replacePageState } = useContext(PageContext);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function deleteCopy(enteredCode: string): Promise<void> {
    await deleteRecipientCopy(enteredCode);
    onCodeChange(null);
    replacePageState({ access: 'ended' });
  }

  if (isConfirmingDeletion) {
    return (
      <>
        <Message headingTag="h3" title="Delete your copy?">
          Your link and keep code will stop working. If the sender no longer has this calendar, everything in
          it is deleted for good.
        </Message>
        <KeepCodeForm
          submitLabel="Delete my copy"
          initialValue={formatKeepCode(keepCode ?? '')}
          isDestructive
          onSubmit={deleteCopy}
        />
        <Button variant="text" onClick={() => setIsConfirmingDeletion(false)}>
          No, keep it
        </Button>
      </>
    );
  }
  return (
    <>
      <Message headingTag="h3" title="It’s yours to keep">
        {keepCode
          ? 'Save this code somewhere safe. It brings the calendar back if you ever lose the link.'
          : `Your keep code was shown on the device you used to keep it. It opens this calendar at ${location.host}/keep.`}
      </Message>
      {keepCode && <KeepCodeCard keepCode={keepCode} />}
      <Button variant="text" onClick={() => setIsConfirmingDeletion(true)}>
        Delete my copy…
      </Button>
    </>
  );
}

export function KeepOverlay(): VNode {
  const { keepStatus } = useCalendar();
  const [keepCode, setKeepCode] = useState(() => readStoredValue('keep-code'));

  function changeCode(code: string | null): void {
    writeStoredValue('keep-code', code);
    setKeepCode(code);
  }

  return (
    <Overlay title="Your copy">
      {keepStatus === 'allowed' && <KeepOffer keepCode={keepCode} onCodeChange={changeCode} />}
      {keepStatus === 'kept' && <KeptCopy keepCode={keepCode} onCodeChange={changeCode} />}
      {keepStatus === 'unavailable' && (
        <Message headingTag="h3" title="This one can’t be kept">
          The sender can make it yours to keep from their app.
        </Message>
      )}
    </Overlay>
  );
}
