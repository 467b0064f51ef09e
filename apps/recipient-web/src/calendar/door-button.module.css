.door {
  position: relative;
  user-select: none;
  transition: scale 250ms var(--ease-out);

  &:active {
    scale: 0.95;
  }

  &[data-highlighted='true'] {
    z-index: 1;
  }

  &[data-motion='opening'] {
    z-index: 4;
    scale: 1.22;
    transition-duration: 600ms;
  }

  &[data-motion='shaking'] {
    animation: shake 400ms;
  }
}

@media (hover: hover) {
  .door:hover:not(:active, [data-motion]) {
    scale: 1.04;
  }
}

.badge {
  position: absolute;
  inset: auto -8px var(--badge-offset, 4px);
  z-index: 1;
  width: fit-content;
  margin-inline: auto;
  padding: 1px 6px;
  border-radius: 9px;
  background: #0c1b2ce0;
  color: #fff4df;
  font-size: 11px;
  font-weight: 700;
  white-space: nowrap;
}

.burst {
  position: absolute;
  top: 50%;
  left: 50%;
  pointer-events: none;

  &::before {
    content: '';
    position: absolute;
    inset: -130px;
    background: radial-gradient(closest-side, #fff3cfd9, #ffcf7066 38%, #ffcf7000);
    animation: spill 700ms ease-in both;
  }

  & > span {
    position: absolute;
    inset: -7px;
    background: #fff3cf;
    clip-path: polygon(50% 0, 60% 40%, 100% 50%, 60% 60%, 50% 100%, 40% 60%, 0 50%, 40% 40%);
    animation: spark 520ms 200ms ease-out both;
  }
}

@keyframes shake {
  20%,
  60% {
    transform: translateX(-5px) rotate(-3deg);
  }

  40%,
  80% {
    transform: translateX(5px) rotate(3deg);
  }
}

@keyframes spill {
  from {
    opacity: 0;
    transform: scale(0.2);
  }
}

@keyframes spark {
  from {
    transform: scale(0);
  }

  60% {
    opacity: 1;
  }

  to {
    opacity: 0;
    transform: translateY(var(--distance)) scale(1.2);
  }
}
