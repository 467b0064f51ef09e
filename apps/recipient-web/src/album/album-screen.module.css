.screen {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-height: 100dvh;
  padding: 24px var(--page-gutter) 110px;
  overflow-x: clip;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: min(100%, 920px);
  min-height: 44px;
  margin-inline: auto;

  & button[data-variant] {
    min-height: 44px;
    font-size: 0.9375rem;
  }
}

.title {
  font-size: 1.9rem;
}

.ready {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
  margin-block: -12px;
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

.archive {
  display: grid;
  gap: 12px;
  width: min(100%, 350px);
  margin-inline: auto;

  & > p {
    font-size: 0.875rem;
    text-align: center;
    text-wrap: balance;
  }
}

.empty {
  display: grid;
  gap: 28px;
  max-width: 340px;
  margin: auto;
}

.emptyPages {
  display: grid;
  justify-content: center;
  margin-bottom: 8px;

  & span {
    display: grid;
    grid-area: 1 / 1;
    place-items: center;
    width: 124px;
    aspect-ratio: 148 / 210;
    border-radius: 3px 9px 9px 3px;
    background: var(--paper);
    box-shadow: 0 12px 28px #0007;
    color: var(--ink-accent);
    transform-origin: bottom;
  }

  & span:nth-child(1) {
    background: var(--ink-accent);
    transform: translateX(-18px) rotate(-11deg);
  }

  & span:nth-child(2) {
    background: var(--kraft);
    transform: translateX(18px) rotate(10deg);
  }
}
