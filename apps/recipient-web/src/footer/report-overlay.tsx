import { TEXT_LIMITS } from '@advent/domain/limits';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { submitReport } from '../api/calendar-api';
import { useRequest } from '../api/use-request';
import { Button } from '../components/button';
import { Message } from '../components/message';
import { Overlay } from '../components/overlay';
import { TextForm, validateRequiredText } from '../components/text-form';
import { closeOverlay } from '../navigation/route';

export function ReportOverlay(): VNode {
  const request = useRequest();
  const [reason, setReason] = useState('');
  const [isSent, setIsSent] = useState(false);

  function sendReport(): void {
    request.run(async () => {
      await submitReport(reason);
      setIsSent(true);
    });
  }

  if (isSent) {
    return (
      <Overlay title="Report">
        <div role="status">
          <Message headingTag="h3" title="Thank you for telling us">
            We’ll read your report, and take the calendar down if it breaks our terms.
          </Message>
        </div>
        <Button onClick={closeOverlay}>Done</Button>
      </Overlay>
    );
  }
  return (
    <Overlay title="Report">
      <Message headingTag="h3" title="Is something not right?">
        If this calendar is unwanted, hurtful or illegal, tell us. The sender isn’t notified.
      </Message>
      <TextForm
        label="What’s wrong?"
        submitLabel="Send report"
        isMultiline
        value={reason}
        onChange={setReason}
        validate={(text) => validateRequiredText(text, TEXT_LIMITS.reportReason)}
        onSubmit={sendReport}
        request={request}
      />
    </Overlay>
  );
}
