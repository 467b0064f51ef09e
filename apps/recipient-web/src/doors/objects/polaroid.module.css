.polaroid,
.letter {
  width: clamp(min(96%, 300px), 54dvh * var(--aspect-ratio), 96%);
  margin-inline: auto;
}

.polaroid {
  padding: 14px 14px 22px;
  border-radius: 4px;
  rotate: -2deg;
}

.caption {
  --script-size: 1.8rem;

  min-height: 36px;
  padding: 18px 8px 0;
}

/* A tall card would lean out of the viewport at the full angle. */
.polaroid:has([data-typeface='book']) {
  rotate: -0.5deg;
}

.strip {
  width: max(140px, 56dvh * var(--aspect-ratio));
  margin-inline: auto;
  padding: 4px;
  border-radius: 3px;
  rotate: -3deg;
}

.tape {
  position: absolute;
  top: -14px;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  background: repeating-linear-gradient(135deg, #a62639d9 0 8px, #f7ecd6e6 8px 16px);
  clip-path: polygon(0 0, 100% 0, 97% 25%, 100% 50%, 97% 75%, 100% 100%, 0 100%, 3% 75%, 0 50%, 3% 25%);
  rotate: 3deg;
}

.letter {
  position: relative;
}

.backSheet {
  position: absolute;
  inset: 0;
  border-radius: 4px;
  background: #eadcbf;
  rotate: 2.5deg;
}

.sheet {
  padding: 22px 12px;
  border-radius: 4px;
  background:
    linear-gradient(#0000 49.6%, #2a211c14 50%, #fff 50.2%, #0000 56%),
    repeating-linear-gradient(#0000 0 35px, #24466e1a 35px 36px) var(--paper);
  box-shadow: 0 4px 14px #0004;
  rotate: -1.5deg;
}
