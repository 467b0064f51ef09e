.frame {
  display: grid;
  gap: 6px;
  text-align: start;
}

.label {
  padding-inline: 4px;
  color: var(--soft-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.control {
  width: 100%;
  min-height: 52px;
  padding: 14px 16px;
  border: 1px solid var(--field-border);
  border-radius: 16px;
  background: var(--color-surface);
  caret-color: var(--gold-text);

  &::placeholder {
    color: var(--color-text-muted);
  }

  &:focus-visible {
    outline: 2px solid var(--color-primary);
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--error-text);
    outline-color: var(--error-text);
  }
}

input.control {
  white-space: pre;
}

textarea.control {
  min-height: 5em;
  max-height: 14em;
  resize: none;
  field-sizing: content;
}

.error {
  padding-inline: 4px;
  color: var(--error-text);
  font-size: 0.9375rem;
}
