import type { VNode } from 'preact';
import { accessKeptCopy, getShareToken } from '../api/calendar-api';
import { Envelope } from '../components/envelope';
import { Message } from '../components/message';
import { KeepCodeForm } from '../keep/keep-code-form';
import { writeStoredValue } from '../state/calendar-storage';

async function openKeptCopy(keepCode: string): Promise<void> {
  const { url } = await accessKeptCopy(keepCode);
  writeStoredValue('keep-code', keepCode, getShareToken(new URL(url, location.href).pathname));
  location.assign(url);
}

export function KeepEntry(): VNode {
  return (
    <>
      <Envelope label="welcome back" />
      <Message headingTag="h1" title="Open a calendar you kept">
        Enter the code you were given when you kept it.
      </Message>
      <KeepCodeForm submitLabel="Open my calendar" onSubmit={openKeptCopy} />
    </>
  );
}
