.footer {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 24px var(--page-gutter) calc(96px + env(safe-area-inset-bottom));
  background: var(--color-background);
}

.note {
  max-width: 30rem;
  color: var(--color-text-muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}
