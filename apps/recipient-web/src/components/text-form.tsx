import { countCodePoints } from '@advent/domain/text';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { getErrorMessage, isRetryable } from '../api/error-messages';
import type { TrackedRequest } from '../api/use-request';
import { Button } from './button';
import { RequestStatus } from './request-status';
import { TextArea, TextField } from './text-field';
import styles from './text-form.module.css';

export interface TextFormProps {
  label: string;
  placeholder?: string;
  submitLabel: string;
  value: string;
  onChange: (value: string) => void;
  /** Returns the message for an invalid value, or null. */
  validate: (value: string) => string | null;
  onSubmit: () => void;
  request: TrackedRequest;
  isMultiline?: boolean;
  isDestructive?: boolean;
  autocapitalize?: 'off' | 'characters';
}

export function validateRequiredText(text: string, maxLength: number): string | null {
  const length = countCodePoints(text.trim());
  if (length === 0) return 'Write something first.';
  return length > maxLength ? `That’s a little long: ${length} characters, and ${maxLength} fit.` : null;
}

/** A form of one field. Validation errors and the server's refusals appear under the field. */
export function TextForm(props: TextFormProps): VNode {
  const { request, value } = props;
  const [submittedValue, setSubmittedValue] = useState<string | null>(null);
  const refusalCode = request.errorCode && !isRetryable(request.errorCode) ? request.errorCode : null;
  const errorMessage = props.validate(value) ?? (refusalCode && getErrorMessage(refusalCode));
  const Field = props.isMultiline ? TextArea : TextField;

  function submitForm(event?: Event): void {
    event?.preventDefault();
    setSubmittedValue(value);
    if (props.validate(value) === null) props.onSubmit();
  }

  return (
    <form class={styles.form} onSubmit={submitForm}>
      <Field {...props} errorMessage={value === submittedValue ? errorMessage : null} />
      {!refusalCode && <RequestStatus request={request} onRetry={submitForm} />}
      <Button
        type="submit"
        variant={props.isDestructive ? 'danger' : 'primary'}
        isPending={request.isPending}
      >
        {props.submitLabel}
      </Button>
    </form>
  );
}
