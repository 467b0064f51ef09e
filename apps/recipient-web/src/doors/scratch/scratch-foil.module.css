.foil {
  position: absolute;
  inset: 12px;
  user-select: none;
  transition:
    opacity 500ms,
    transform 500ms,
    visibility 500ms;

  &[data-cleared='true'] {
    visibility: hidden;
    opacity: 0;
    transform: scale(1.04);
  }

  & canvas {
    display: block;
    width: 100%;
    height: 100%;
    border-radius: 13px;
    cursor: grab;
    touch-action: none;
  }
}

.hint {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  color: var(--card-text);
  font: 500 2.6rem var(--font-script-label);
  pointer-events: none;
  rotate: -6deg;
  transition: opacity 300ms;

  &[data-started='true'] {
    opacity: 0;
  }
}

.flake {
  position: absolute;
  width: 8px;
  height: 6px;
  background: var(--card-shade);
  opacity: 0;
  clip-path: polygon(0 20%, 70% 0, 100% 80%, 30% 100%);
  pointer-events: none;
  animation: fall 700ms ease-in;
}

@keyframes fall {
  0%,
  60% {
    opacity: 1;
  }

  to {
    transform: translate(var(--drift), 110px) rotate(320deg);
  }
}
