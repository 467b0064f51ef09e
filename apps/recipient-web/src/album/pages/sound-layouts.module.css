.recording {
  margin: auto var(--page-margin);
  padding-bottom: 8cqw;
}

.waveform {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 16cqw;
  margin: 12cqw 0 4cqw;

  & span {
    width: 1.2cqw;
    border-radius: 1cqw;
    background: var(--page-accent);
  }
}

.recordingNote {
  display: grid;
  gap: 1.4cqw;
  font: 400 2.7cqw var(--font-book);
  text-align: center;

  & b {
    font-size: 4.4cqw;
    font-weight: 600;
  }
}

.song {
  --figure-min-height: 0cqw;
  --figure-fit-height: 52cqw;
  --script-size: 6.4cqw;
  --book-size: 4.2cqw;
}

.disc {
  position: absolute;
  top: 10cqh;
  right: -8cqw;
  width: min(92cqw, 150cqh);
}

.linerNotes {
  display: grid;
  gap: calc(var(--fit) * 2.4cqw);
  padding: 0 var(--page-margin) 8cqw;
}

.credits {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 3cqw;
  color: var(--page-muted);
}

.link {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.4em;
  color: var(--page-accent);
  font: 600 max(var(--min-text-size), 3cqw) var(--font-label);
  outline-color: var(--page-accent);
  text-underline-offset: 0.25em;

  & svg {
    width: 0.9em;
    height: 0.9em;
  }

  /* Enlarges the touch target to 44 px. */
  &::after {
    content: '';
    position: absolute;
    inset: calc(50% - 22px) -8px;
  }
}
