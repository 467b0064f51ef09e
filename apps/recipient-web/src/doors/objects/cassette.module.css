.cassette {
  position: relative;
  aspect-ratio: 340 / 216;
  container-type: inline-size;
  border-radius: 16px;
  background: var(--artwork-cassette) 0 / 100% var(--ink-accent);
  box-shadow: 0 20px 40px #0008;
  rotate: -3deg;

  /* The reels, at CASSETTE_REEL_CENTERS. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    top: 44%;
    left: 27.65%;
    width: 10%;
    aspect-ratio: 1;
    background: var(--artwork-reel) 0 / 100%;
    animation: spin 2.4s linear infinite paused;
  }

  &::after {
    left: 62.35%;
  }

  &[data-playing='true']::before,
  &[data-playing='true']::after {
    animation-play-state: running;
  }
}

.label {
  position: absolute;
  inset: 9% 8% 60%;
  display: grid;
  place-content: center;
  color: var(--ink);
  font: 500 9.2cqw / 0.95 var(--font-script);
  text-align: center;

  &[data-long='true'] {
    font-size: 5.2cqw;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
