.lead {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 20rem;
  margin: 12px auto 8px;
  font-size: 0.9375rem;
  text-wrap: balance;
}

.farewell {
  color: var(--gold-text);
  font: 500 1.75rem / 1.1 var(--font-script-label);
}
