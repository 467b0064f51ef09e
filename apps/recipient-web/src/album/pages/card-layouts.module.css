.kicker {
  font: 600 2.8cqw var(--font-label);
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.backdrop {
  position: relative;
  display: grid;
  flex: 1 0 auto;
  align-items: center;
  padding: 7cqw calc(4cqw + var(--fit) * 7cqw);
}

.ticket {
  --headline-size: 11cqw;
  --script-size: 6.6cqw;

  position: relative;
  min-width: 0;
  border-radius: 3cqw;
  background: var(--paper);
  rotate: -2deg;
}

.ticketFace {
  display: grid;
  gap: calc(var(--fit) * 4cqw);
  margin: 2.6cqw;
  padding: calc(var(--fit) * var(--fit) * 11cqw) 5cqw;
  border: 0.25cqw solid var(--ink-accent);
  border-radius: 1.4cqw;
  text-align: center;

  & .kicker {
    color: var(--ink-accent);
  }
}

.stub {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: calc(6cqw + var(--fit) * 9cqw);
  margin-top: 4cqw;
  padding: 0 7cqw;
  border-top: 0.4cqw dashed var(--kraft);
  font: 600 3.3cqw var(--font-label);

  /* The notches. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    top: -2.8cqw;
    left: -2.7cqw;
    width: 5.2cqw;
    height: 5.2cqw;
    border-radius: 50%;
    background: var(--card-base);
  }

  &::after {
    left: calc(100% - 2.5cqw);
  }
}

.stamp {
  padding: 0.1em 0.35em 0.1em 0.45em;
  border: 0.13em solid;
  border-radius: 0.3em;
  background: var(--paper);
  color: var(--ink-accent);
  font-size: calc(var(--fit) * 6cqw);
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  rotate: -12deg;
}

.clue {
  --script-size: 8.4cqw;

  position: relative;
  margin: auto calc(var(--fit) * 15cqw);
  padding-top: calc(var(--fit) * 13cqw);
  rotate: 2deg;

  &[data-has-photo='true'] {
    --script-size: 6.6cqw;
  }
}

/* Body text is easier to read on a level line. */
:is(.ticket, .clue):has([data-typeface='body']) {
  rotate: none;
}

.tag {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: calc(var(--fit) * 3.4cqw);
  padding: calc(var(--fit) * 17cqw) 6cqw calc(var(--fit) * 9cqw);
  border-radius: 0 0 2.4cqw 2.4cqw;
  background: var(--kraft);
  color: var(--ink);
  text-align: center;
  clip-path: polygon(
    24% 0,
    76% 0,
    100% calc(var(--fit) * 14cqw),
    100% 100%,
    0 100%,
    0 calc(var(--fit) * 14cqw)
  );

  & > svg {
    width: calc(var(--fit) * 11cqw);
    height: calc(var(--fit) * 11cqw);
  }
}

.hint {
  --figure-min-height: 24cqw;
  --figure-fit-height: 22cqw;

  width: 100%;
  margin-bottom: -3cqw;
}

.twine {
  position: absolute;
  top: calc(var(--fit) * -2cqw);
  left: calc(50% - var(--fit) * 10cqw);
  width: calc(var(--fit) * 20cqw);
}
