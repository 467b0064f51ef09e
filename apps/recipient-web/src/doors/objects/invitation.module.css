.invitation {
  overflow: hidden;
  border-radius: 18px;
}

.map {
  aspect-ratio: 350 / 170;
  background: var(--artwork-street-map) center / cover #e6ebd9;
}

.details {
  --headline-size: 1.8rem;
  --script-size: 1.65rem;

  display: grid;
  gap: 14px;
  padding: 22px;
}

.eyebrow {
  margin-bottom: -8px;
  color: var(--ink-accent);
}

.time {
  display: flex;
  gap: 10px;

  & small {
    display: block;
    color: var(--ink-muted);
    font-size: 0.85rem;
  }
}
