import { TEXT_LIMITS } from '@advent/domain/limits';
import type { GatedCalendar } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { useContext, useState } from 'preact/hooks';
import { submitGateAnswer } from '../api/calendar-api';
import { useRequest } from '../api/use-request';
import { Countdown } from '../components/countdown';
import { Envelope } from '../components/envelope';
import { Message } from '../components/message';
import { TextForm, validateRequiredText } from '../components/text-form';
import { PageContext } from '../state/page-context';

function GateForm({ question }: { question: string }): VNode {
  const { replacePageState } = useContext(PageContext);
  const request = useRequest();
  const [answer, setAnswer] = useState('');
  return (
    <>
      <Message headingTag="h1" eyebrow="Only you would know" title={question} />
      <TextForm
        label="Your answer"
        submitLabel="Open my calendar"
        autocapitalize="off"
        value={answer}
        onChange={setAnswer}
        validate={(text) => validateRequiredText(text, TEXT_LIMITS.secretAnswer)}
        onSubmit={() => request.run(async () => replacePageState(await submitGateAnswer(answer)))}
        request={request}
      />
    </>
  );
}

function GatePause({ pausedUntil }: { pausedUntil: string }): VNode {
  return (
    <>
      <div role="alert">
        <Message headingTag="h1" eyebrow="Too many tries" title="Let’s take a little break">
          You can answer again when the time is up.
        </Message>
      </div>
      <Countdown endsAt={pausedUntil} partCount={2} />
    </>
  );
}

export function Gate({ gate }: { gate: GatedCalendar }): VNode {
  return (
    <>
      <Envelope label="just for you" />
      {gate.pausedUntil ? (
        <GatePause pausedUntil={gate.pausedUntil} />
      ) : (
        <GateForm question={gate.question} />
      )}
    </>
  );
}
