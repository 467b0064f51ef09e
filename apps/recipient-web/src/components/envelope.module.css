.envelope {
  position: relative;
  display: block;
  width: min(90%, clamp(240px, 37dvh, 380px));
  aspect-ratio: 3 / 2;
  margin: 0 auto 16px;
  container-type: inline-size;
  border-radius: 10px;
  background: var(--artwork-envelope-body) 0 / 100% #f7ecd6;
  box-shadow: 0 18px 40px #0007;
  rotate: -3deg;

  & > * {
    position: absolute;
  }
}

.lining {
  inset: 0;
  background: repeating-linear-gradient(135deg, #7e1a2b 0 8px, #96212f 8px 16px);
  clip-path: polygon(2% 1%, 98% 1%, 50% 53%);
}

.flap {
  inset: 0;
  background: var(--artwork-envelope-flap) 0 / 100%;
  transform-origin: top;
  transition: transform 450ms 180ms ease-in-out;
}

.seal {
  inset: 0;
  background: var(--artwork-envelope-seal) 0 / 100%;
  transition:
    transform 280ms ease-in,
    opacity 280ms ease-in;
}

.label {
  inset: 68% 12% 4%;
  display: grid;
  place-items: center;
  color: #6b1624;
  font: 500 10.5cqw / 0.95 var(--font-script-label);
  text-align: center;

  &[data-long='true'] {
    font-size: 6.4cqw;
  }
}

/* Clips the card to the area above the envelope's V-shaped front. */
.opening {
  inset: -100% 0 0;
  clip-path: polygon(0 0, 100% 0, 100% 50%, 50% 76.5%, 0 50%);
}

.card {
  position: absolute;
  inset: 27% 9% 24%;
  padding: 7cqw 5cqw;
  border-radius: 6px;
  background: var(--paper);
  box-shadow: 0 0 14px #0004;
  color: var(--ink-accent);
  font-size: 7cqw;
  text-align: center;
  animation: rise 600ms 520ms var(--ease-out) backwards;
}

.envelope[data-open='true'] {
  & .flap {
    transform: perspective(900px) rotateX(180deg);
  }

  & .seal {
    opacity: 0;
    transform: translateY(8%) scale(1.5) rotate(30deg);
  }
}

@keyframes rise {
  from {
    transform: translateY(102%);
  }
}
