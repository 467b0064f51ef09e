.sky,
.particles {
  position: fixed;
  inset: 0 0 auto;
  height: 100lvh;
}

.sky {
  z-index: -1;
  background:
    var(--artwork-stars) top / 390px 844px,
    radial-gradient(120% 80% at 50% 48%, var(--scene-horizon), var(--scene-zenith));
}

.particles {
  z-index: 3;
  overflow: hidden;
  pointer-events: none;

  &::before,
  &::after {
    --tile-size: 520px;

    content: '';
    position: absolute;
    inset: calc(-1 * var(--tile-size)) -30px 0;
    background: var(--scene-particles) 0 0 / var(--tile-size);
    animation:
      fall 19s linear infinite,
      sway 5s ease-in-out infinite alternate;
  }

  &::after {
    --tile-size: 330px;

    opacity: 0.5;
    animation-duration: 23s, 7s;
  }
}

[data-scene='summer'] .particles::before,
[data-scene='summer'] .particles::after {
  animation-duration: 70s, 6s;
  animation-direction: reverse, alternate;
}

@keyframes fall {
  to {
    transform: translateY(var(--tile-size));
  }
}

@keyframes sway {
  to {
    translate: 26px;
  }
}

@media (prefers-reduced-motion: reduce) {
  .particles {
    display: none;
  }
}
