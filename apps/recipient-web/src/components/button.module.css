.button,
.iconButton {
  display: flex;
  align-items: center;
  justify-content: center;
  transition:
    transform 150ms var(--ease-out),
    opacity 150ms;

  &:active {
    transform: scale(0.96);
    opacity: 0.85;
  }
}

.button {
  position: relative;
  gap: 8px;
  min-height: 54px;
  padding: 8px 22px;
  border-radius: 27px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;

  &[data-variant='primary'] {
    background: var(--color-primary);
    color: var(--color-on-primary);
    font-size: 1.0625rem;
    font-weight: 700;
  }

  &[data-variant='secondary'] {
    background: var(--color-surface-variant);
  }

  &[data-variant='danger'] {
    background: var(--ink-accent);
    font-weight: 700;
  }

  &[data-variant='text'] {
    min-height: 44px;
    padding-inline: 12px;
    color: var(--gold-text);
    font-size: 0.9375rem;
  }
}

.iconButton {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--color-surface-variant);
}

@media (hover: hover) {
  .button:hover,
  .iconButton:hover {
    filter: brightness(1.1);
  }
}
