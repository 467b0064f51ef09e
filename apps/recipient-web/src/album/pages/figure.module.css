.figure {
  position: relative;
  flex: 1 0 calc(var(--figure-min-height, 40cqw) + var(--fit) * var(--figure-fit-height, 32cqw));
}

.stage {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  container-type: size;
}

.pattern {
  position: absolute;
  inset: 0;
  overflow: hidden;
  container-type: size;
  background: var(--card-base);

  & img {
    width: max(100%, 80cqh);
  }
}

.picture {
  position: relative;
  flex: none;

  & img {
    width: 100%;
    aspect-ratio: var(--aspect-ratio);
  }

  &[data-fit='cover'] {
    width: max(100cqw, 100cqh * var(--aspect-ratio));
  }

  &[data-fit='contain'] {
    width: clamp(62cqw, 100cqh * var(--aspect-ratio), 100cqw);
    margin-left: auto;
  }

  &[data-fit='mounted'] {
    --border-width: 2.2cqmin;

    box-sizing: content-box;
    width: min(80cqw, 82cqh * var(--aspect-ratio));
    padding: var(--border-width);
    background: var(--paper);
    box-shadow: var(--cut-shadow);
    rotate: var(--tilt, -1.5deg);
  }

  /* Tape. */
  &[data-fit='mounted']::after {
    content: '';
    position: absolute;
    top: -2.6cqmin;
    left: calc(50% - 12cqmin);
    width: 24cqmin;
    height: 6cqmin;
    background: #ecd5a4e6;
    clip-path: polygon(0 0, 100% 0, 97% 25%, 100% 50%, 97% 75%, 100% 100%, 0 100%, 3% 75%, 0 50%, 3% 25%);
    rotate: 3deg;
  }
}

.failure {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 12px;
  border-radius: 8px;
  background: var(--paper);
  color: var(--ink);
  font-size: 0.875rem;

  & b {
    color: var(--ink-accent);
  }
}
