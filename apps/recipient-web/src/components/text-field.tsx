import type { ComponentChildren, InputHTMLAttributes, VNode } from 'preact';
import { useId } from 'preact/hooks';
import styles from './text-field.module.css';

interface FieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  /** Shown under the field and announced. */
  errorMessage?: string | null;
  placeholder?: string;
}

interface FieldFrameProps {
  fieldId: string;
  label: string;
  errorMessage?: string | null;
  children: ComponentChildren;
}

function FieldFrame({ fieldId, label, errorMessage, children }: FieldFrameProps): VNode {
  return (
    <div class={styles.frame}>
      <label class={styles.label} for={fieldId}>
        {label}
      </label>
      {children}
      {errorMessage && (
        <p id={`${fieldId}-error`} class={styles.error} role="alert">
          {errorMessage}
        </p>
      )}
    </div>
  );
}

function getControlAttributes(
  fieldId: string,
  { value, onChange, errorMessage, placeholder }: FieldProps,
): Record<string, unknown> {
  return {
    id: fieldId,
    class: styles.control,
    dir: 'auto',
    value,
    placeholder,
    'aria-invalid': Boolean(errorMessage),
    'aria-describedby': errorMessage ? `${fieldId}-error` : undefined,
    onInput: (event: { currentTarget: { value: string } }) => onChange(event.currentTarget.value),
  };
}

export function TextField(props: FieldProps & Pick<InputHTMLAttributes, 'autocapitalize'>): VNode {
  const fieldId = useId();
  return (
    <FieldFrame fieldId={fieldId} label={props.label} errorMessage={props.errorMessage}>
      <input
        {...getControlAttributes(fieldId, props)}
        autocapitalize={props.autocapitalize}
        autocomplete="off"
        spellcheck={false}
        enterkeyhint="go"
      />
    </FieldFrame>
  );
}

export function TextArea(props: FieldProps): VNode {
  const fieldId = useId();
  return (
    <FieldFrame fieldId={fieldId} label={props.label} errorMessage={props.errorMessage}>
      <textarea {...getControlAttributes(fieldId, props)} rows={3} />
    </FieldFrame>
  );
}
