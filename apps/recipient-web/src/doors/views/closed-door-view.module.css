.door {
  display: grid;
  place-content: center;
  justify-items: center;
  height: clamp(170px, 28dvh, 240px);
  aspect-ratio: 19 / 24;
  margin: 0 auto 12px;
  border-radius: 95px 95px 18px 18px;
  box-shadow: 0 22px 50px #0008;
  font-size: 76px;

  &::after {
    content: '';
    position: absolute;
    inset: 6px;
    border: 1px solid;
    border-radius: inherit;
    opacity: 0.4;
  }

  &[data-locked='false'] {
    box-shadow:
      0 0 0 3px var(--lamplight),
      0 0 60px #ffc44f99;
  }
}

.skeleton {
  width: 90%;
  margin-inline: auto;
  padding: 14px 14px 36px;
  border-radius: 4px;
  rotate: -2deg;

  &::before,
  &::after {
    content: '';
    display: block;
    background: #e4d7bd;
    animation: pulse 900ms ease-in-out infinite alternate;
  }

  &::before {
    aspect-ratio: 1;
  }

  &::after {
    width: 70%;
    height: 14px;
    margin-top: 26px;
    border-radius: 7px;
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}
