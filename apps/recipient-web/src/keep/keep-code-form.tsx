import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useRequest } from '../api/use-request';
import { TextForm } from '../components/text-form';
import { isKeepCode, normalizeKeepCode } from './keep-code';

interface KeepCodeFormProps {
  submitLabel: string;
  initialValue?: string;
  isDestructive?: boolean;
  onSubmit: (keepCode: string) => Promise<void>;
}

function validateKeepCode(input: string): string | null {
  return isKeepCode(normalizeKeepCode(input)) ? null : 'A keep code has 20 letters and numbers.';
}

export function KeepCodeForm({ initialValue = '', onSubmit, ...formProps }: KeepCodeFormProps): VNode {
  const request = useRequest();
  const [input, setInput] = useState(initialValue);
  return (
    <TextForm
      {...formProps}
      label="Keep code"
      placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
      autocapitalize="characters"
      value={input}
      onChange={setInput}
      validate={validateKeepCode}
      onSubmit={() => request.run(() => onSubmit(normalizeKeepCode(input)))}
      request={request}
    />
  );
}
