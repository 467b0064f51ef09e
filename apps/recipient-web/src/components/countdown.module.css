.countdown {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 10px;
}

.part {
  display: grid;
  flex: 1 0 4.5rem;
  max-width: 5.75rem;
  padding: 14px 0;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-surface);
  color: var(--color-text-muted);
  font-size: 0.85rem;
  text-align: center;
}

.value {
  color: var(--gold-text);
  font-size: 2.25rem;
}
