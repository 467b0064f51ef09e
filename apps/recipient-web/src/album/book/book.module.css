.reader {
  --min-text-size: 0.8125rem;

  display: grid;
  gap: 20px;
  width: min(100%, max(280px, (100svh - 250px) * 148 / 210) * var(--pages-per-view));
  margin-inline: auto;
}

.book {
  --radius: 9px;

  position: relative;
  isolation: isolate;
  aspect-ratio: calc(148 * var(--pages-per-view)) / 210;
  perspective: 2000px;
  perspective-origin: left;
  cursor: grab;
  touch-action: pan-y pinch-zoom;
  -webkit-user-select: none;
  user-select: none;

  /* The edges of the pages underneath. */
  &::before,
  &[data-spread='true'][data-open='true']::after {
    content: '';
    position: absolute;
    inset: 0 0 0 auto;
    width: calc(100% / var(--pages-per-view));
    border-radius: 3px var(--radius) var(--radius) 3px;
    box-shadow:
      3px 3px 0 #e4d7bd,
      6px 6px 0 #cdbd9e,
      0 26px 50px #0009;
  }

  &[data-spread='true'] {
    perspective: 3200px;
    perspective-origin: center;
    translate: calc(var(--closed-fraction) * -25%);
  }

  &[data-spread='true'][data-open='true']::after {
    inset: 0 auto 0 0;
    scale: -1 1;
  }
}

.leaf {
  position: absolute;
  inset: 0 0 0 auto;
  width: calc(100% / var(--pages-per-view));
  transform-origin: left;
  transform-style: preserve-3d;
}

.front,
.back {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: 2px var(--radius) var(--radius) 2px;
  box-shadow: 0 0 40px rgb(0 0 0 / calc(var(--lift) * 0.55));
  backface-visibility: hidden;

  /* The shade of the gutter, and of a leaf that turns away from the light. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
    background:
      linear-gradient(to var(--edge, right), #0004, #0001 2.5%, #0000 7%),
      rgb(20 10 0 / calc(var(--lift) * var(--lift) * 0.22));
    pointer-events: none;
  }
}

.back {
  --edge: left;

  border-radius: var(--radius) 2px 2px var(--radius);
  transform: rotateY(180deg);
}

.controls {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: min(100%, 350px);
  margin-inline: auto;
  font-variant-numeric: tabular-nums;

  & [aria-disabled='true'] {
    opacity: 0.4;
    cursor: default;
  }
}
