.film {
  display: grid;
  align-content: start;
  gap: 15px;
  padding-top: 20px;
  container-type: inline-size;

  &::after {
    content: '';
    aspect-ratio: 390 / 150;
    margin-block: 12px -1px;
    background: var(--scene-illustration) bottom / 100% no-repeat;
  }
}

/* 1em is a third of a frame's width. */
.strip {
  --icon-size: 0.85em;

  position: relative;
  display: flex;
  gap: 8px;
  margin-inline: -8px;
  padding: 20px 22px;
  background: #120c09;
  box-shadow: 0 8px 18px #0007;
  font-size: calc(29cqw / var(--frame-count));
  rotate: -1.2deg;

  &:nth-child(even) {
    rotate: 1.2deg;
  }

  &:has([data-motion='opening']) {
    z-index: 4;
  }

  /* Sprocket holes. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    inset: 6px 10px auto;
    height: 7px;
    background: linear-gradient(90deg, #0000 4px, #b3a895 0 13px, #0000 0) 0 / 17px round;
  }

  &::after {
    inset: auto 10px 6px;
  }
}

.frame {
  flex: 1;
  height: 2.35em;
  border-radius: 5px;
}

.print,
.negative {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  border-radius: inherit;
}

.print {
  background: #f7ecd6;
  opacity: 0;
}

.negative {
  background: radial-gradient(circle at var(--leak-position) 0, #6b3418, #2b160d 75%);
  color: #e9b98a;

  &[data-tinted='true'] {
    background: radial-gradient(circle at var(--leak-position) 0, var(--card-base), var(--card-shade) 75%);
    color: var(--card-text);
  }
}

.prompt {
  margin-top: -0.15em;
  font: 500 0.56em / 1 var(--font-script-label);
}

.frame[data-glowing='true'] {
  box-shadow: 0 0 0 1.5px var(--lamplight);
}

.frame[data-highlighted='true'] {
  box-shadow:
    0 0 0 2px var(--lamplight),
    0 0 28px #ffb03f;
}

.frame:is([data-highlighted='true'], [data-motion='opening']) > .negative {
  background: radial-gradient(circle at 80% 20%, #fff0c2, #f6a94a 55%, #e2692f);
  color: #2a1208;
}

.frame[data-open='true'] {
  & > .print {
    opacity: 1;
  }

  & > .negative {
    visibility: hidden;
  }
}

/* The frame flashes, then the print develops out of a sepia wash. */
.frame[data-motion='opening'] {
  & > .negative {
    visibility: visible;
    animation: develop 700ms ease-in both;
  }

  &::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: inherit;
    background: #fff;
    opacity: 0;
    animation: flash 320ms ease-out;
  }
}

@keyframes develop {
  to {
    opacity: 0;
  }
}

@keyframes flash {
  25% {
    opacity: 0.9;
  }
}

@media (min-width: 1000px) {
  .film {
    gap: 14px;
    padding: 0;

    &::after {
      content: none;
    }
  }

  .frame {
    height: clamp(2em, (min(100lvh - 144px, 720px) + 14px) / var(--strip-count) - 54px, 3em);
  }

  .strip {
    margin: 0;
    border-radius: 3px;
    rotate: -0.7deg;

    &:nth-child(even) {
      rotate: 0.7deg;
    }
  }
}
