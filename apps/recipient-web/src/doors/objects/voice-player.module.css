.player {
  display: grid;
  gap: 20px;
}

.controls {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-top: 24px;
}

.toggle {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 64px;
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
  transition: transform 150ms;

  &:active {
    transform: scale(0.92);
  }
}

.waveform {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  height: 44px;
  border-radius: 4px;

  & span {
    width: 1.7%;
    border-radius: 3px;
    background: var(--field-border);
  }

  & span[data-played='true'] {
    background: var(--color-primary);
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
    appearance: none;
  }

  /* iOS moves a range input only when the drag starts on its thumb. */
  & input::-webkit-slider-thumb {
    width: 44px;
    height: 44px;
    appearance: none;
  }

  &:has(:focus-visible) {
    outline: 3px solid #fff;
    outline-offset: 4px;
  }
}

.time {
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}

.failure {
  color: var(--error-text);
  text-align: center;
}
