.card {
  display: grid;
  gap: 14px;
  padding: 32px 24px;
  border-radius: 16px;
  outline: 1px solid #c08c2c;
  outline-offset: -10px;
  text-align: center;
  rotate: -1deg;
}

.eyebrow {
  color: var(--ink-accent);
}

.code {
  font: 700 min(1.55rem, 6.4vw) / 1.35 var(--font-interface);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
  text-wrap: balance;
  user-select: all;
}

.address {
  color: var(--ink-muted);
  font-size: 0.9rem;
}
