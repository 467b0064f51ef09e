.action {
  justify-self: center;

  &[data-format='pdf'] {
    justify-self: end;
  }

  & button[data-variant] {
    min-height: 44px;
    font-size: 0.9375rem;
  }
}

.status {
  justify-self: center;
  width: min(100%, 420px);

  &:not(:empty) {
    margin-top: 12px;
  }
}

.ready {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
  margin-block: -8px -12px;
  font-size: 0.9375rem;

  & svg {
    color: var(--color-success);
  }

  & a {
    padding-block: 12px;
    color: var(--gold-text);
    font-weight: 600;
  }
}
