.container {
  width: 100%;
  max-width: 620px;
  margin-inline: auto;
  padding: 2px 16px 24px;
  container-type: inline-size;
}

/* Sizes inside a door are in em, and 1em is a third of a cell's width. */
.grid {
  --column-count: 4;
  --row-height: 2.78em;
  --icon-size: 0.95em;

  display: grid;
  grid-template-columns: repeat(var(--column-count), 1fr);
  grid-auto-rows: var(--row-height);
  grid-auto-flow: dense;
  gap: 0.3em;
  font-size: calc(33cqw / var(--column-count));
}

.door {
  perspective: 24em;

  & > .interior,
  & > .flap {
    position: absolute;
    inset: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    border-radius: inherit;
  }
}

.single {
  border-radius: 0.45em;
}

.arched {
  border-radius: 1.4em 1.4em 0.4em 0.4em;
}

.wide {
  grid-column: span 2;
  border-radius: 0.45em;
}

.large {
  --icon-size: 1.9em;

  grid-area: span 2 / span 2;
  border-radius: 3em 3em 0.48em 0.48em;
}

.interior {
  padding-left: 20%;
  opacity: 0;
  background: radial-gradient(#fff0c8, #ffd98a);
  box-shadow:
    inset 0 0 14px #c9832566,
    0 0 16px #ffcf7033;
}

.flap {
  flex-direction: column;
  box-shadow:
    0 3px #0003,
    inset 0 1px #fff3;
  transform-origin: left;
  transition: transform 700ms cubic-bezier(0.5, -0.2, 0.25, 1.15);

  &::after {
    content: '';
    position: absolute;
    inset: 5px;
    border: 1px solid;
    border-radius: inherit;
    opacity: 0.4;
  }

  & > * {
    transition: opacity 300ms 250ms;
  }
}

.prompt {
  margin-top: -0.15em;
  font: 500 0.68em / 1 var(--font-script-label);
  white-space: nowrap;
}

.star {
  width: 1.05em;
  height: 1.05em;
  color: var(--gold-text);
}

:is([data-card-color='cream'], [data-card-color='blush'], [data-card-color='gold']) .star {
  color: var(--ink-accent);
}

.wide > .flap {
  flex-direction: row;
  gap: 0.35em;

  & .index {
    font-size: 1.42em;
  }

  & .prompt {
    margin: 0;
    font-size: 0.92em;
  }
}

.large .index {
  font-size: 2.1em;
}

.door[data-glowing='true'] > .flap {
  box-shadow: 0 0 0 1.5px #ffd98acc;
}

.door[data-highlighted='true']::before {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: inherit;
  box-shadow:
    0 0 0 3px var(--lamplight),
    0 0 34px 4px #ffc44fb3;
  animation: glow 1.6s ease-in-out infinite alternate;
}

.door[data-open='true'] {
  & > .interior {
    opacity: 1;
  }

  & > .flap {
    box-shadow: 8px 0 14px #0007;
    transform: rotateY(-70deg);
  }

  &:is(.wide, .large) > .flap {
    transform: rotateY(-68deg) scaleX(0.75);
  }

  & > .flap > * {
    opacity: 0;
  }
}

@keyframes glow {
  to {
    opacity: 0.6;
  }
}

@media (min-width: 1000px) {
  .container {
    max-width: none;
    padding: 0;
  }

  .grid {
    --column-count: 7;
    --row-height: calc((clamp(480px, 100lvh - 144px, 720px) - 0.9em) / 4);
  }

  .grid[data-length='30'] {
    --column-count: 6;
    --row-height: calc((clamp(600px, 100lvh - 144px, 720px) - 1.5em) / 6);
  }
}
