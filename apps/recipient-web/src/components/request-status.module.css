.status {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 12px;
  min-height: 52px;
  padding: 4px 16px;
  border: 1px solid var(--color-border);
  border-radius: 16px;
  background: var(--color-surface);
  font-size: 0.9375rem;
  text-align: start;

  & > span:last-of-type {
    flex: 1 1 9em;
    padding-block: 8px;
  }
}

.failure {
  border-color: #8c4450;
  background: #3a1f2e;
  color: var(--error-text);

  & > button {
    margin-inline: -8px;
  }
}
