.container {
  align-self: end;
  width: 100%;
  max-width: 560px;
  margin-inline: auto;
  container-type: inline-size;
}

/* 1em is 10 units of the artwork. */
.tree {
  position: relative;
  height: 70em;
  font-size: calc(100cqw / 39);

  &[data-length='30'] {
    height: 77em;
  }

  /* The ground continues to both edges of the viewport. */
  &::before {
    content: '';
    position: absolute;
    inset: 0 -100vw;
    background:
      var(--scene-tree) top / 39em no-repeat,
      var(--scene-tree-ground) top / 39em repeat-x,
      linear-gradient(#0000 60em, var(--scene-tree-ground-color) 0);
    pointer-events: none;
  }
}

.tree > .door {
  --badge-offset: -0.7em;

  position: absolute;
  top: calc(var(--y) / var(--scale) * 0.1em - 3.2em);
  left: calc(var(--x) / var(--scale) * 0.1em - 2.8em);
  width: 5.6em;
  height: 6.4em;
  border-radius: 2em;
  font-size: calc(var(--scale) * 1em);
  outline-offset: -1px;

  &[data-motion='opening'] {
    scale: 1.55;
  }

  &:focus-visible {
    box-shadow: 0 0 0 5px var(--color-background);
  }

  &[data-glowing='true']::before {
    content: '';
    position: absolute;
    inset: -1.6em -2.4em -2.4em;
    background: radial-gradient(closest-side, #ffcf70b3 35%, #ffcf7000);
    pointer-events: none;
  }

  &[data-highlighted='true']::after {
    content: '';
    position: absolute;
    inset: 0.45em -0.35em -0.35em;
    border: 2.5px solid var(--lamplight);
    border-radius: 50%;
    box-shadow: 0 0 1.6em #ffc44f;
    animation: pulse 1.6s ease-in-out infinite alternate;
  }
}

/* The sprite has 6 columns (colors) and 6 rows (the body, then the top, of each shape). */
.ornament,
.ornament::after {
  position: absolute;
  inset: 0;
  background: var(--artwork-door-sprite) calc(var(--card-index) * 20%)
    calc((var(--shape-index) * 2 + var(--sprite-row, 0)) * 20%) / 600% 600% no-repeat;
}

.ornament {
  color: var(--card-text);

  &::after {
    --sprite-row: 1;

    content: '';
    transform-origin: 20% 35%;
  }
}

/* Dark colors need an edge against the foliage. */
:is([data-card-color='pine'], [data-card-color='midnight']) > .ornament {
  filter: drop-shadow(0 0 1px #f6d9a0cc);
}

/* Pale ribbons need an edge against the snow. */
.door > .ornament[data-shape='gift']:not([data-card-color='pine'] > *) {
  filter: drop-shadow(0 1px 1px #0006);
}

.index {
  position: absolute;
  inset: 47% 0 auto;
  font-size: 2em;
}

[data-shape='bauble'] > .index {
  top: 39%;
}

.prompt {
  position: absolute;
  top: 97%;
  left: 50%;
  z-index: 1;
  padding: 0 0.45em 0.12em 0.35em;
  border-radius: 0.25em;
  background: var(--lamplight);
  box-shadow: 0 2px 6px #0007;
  color: #4a1018;
  font: 500 1.7em / 1 var(--font-script-label);
  white-space: nowrap;
  transform: translateX(-50%) rotate(-5deg);
}

.check {
  position: absolute;
  right: 0;
  bottom: 0.2em;
  width: 1.8em;
  height: 1.8em;
  padding: 0.3em;
  border: 1px solid;
  border-radius: 50%;
  background: #fff4df;
  color: #144235;
}

[data-open='true'] > [data-shape='gift']::after {
  transform: translateY(-3%) rotate(-11deg);
}

[data-motion='opening'] {
  & > [data-shape='bauble'] {
    transform-origin: 50% 56%;
    animation: spin 560ms var(--ease-out);

    &::after {
      animation: lift 400ms 300ms var(--ease-out) both;
    }
  }

  & > [data-shape='pouch'] {
    transform-origin: 50% 10%;
    animation: slacken 700ms ease-in-out;

    &::after {
      animation: untie 600ms ease-in both;
    }
  }

  & > [data-shape='gift'] {
    transform-origin: bottom;
    animation: squash 400ms ease-in-out;

    &::after {
      animation: lift 500ms 200ms var(--ease-spring) both;
    }
  }
}

@keyframes pulse {
  to {
    opacity: 0.6;
    transform: scale(1.07);
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@keyframes lift {
  from {
    transform: none;
  }

  to {
    transform: translate(-8%, -32%) rotate(-26deg);
  }
}

@keyframes untie {
  35% {
    opacity: 1;
    transform: translateX(16%) scaleX(1.3);
  }

  to {
    opacity: 0;
    transform: translate(70%, -25%) rotate(50deg) scaleX(1.5);
  }
}

@keyframes slacken {
  30% {
    transform: rotate(-12deg) scaleX(0.9);
  }

  65% {
    transform: rotate(7deg) scale(1.16, 0.94);
  }
}

@keyframes squash {
  40% {
    transform: scale(1.1, 0.86);
  }
}

/* The whole tree fits the viewport's height. */
@media (min-width: 1000px) {
  /* The scene stands behind the hills, under the title. */
  .tree[data-has-cover='false']::after {
    content: '';
    position: absolute;
    top: 38.6em;
    right: calc(100% + 5em);
    z-index: -1;
    width: 46em;
    height: 17.7em;
    background: var(--scene-illustration) 0 / 100%;
    mask: linear-gradient(90deg, #0000, #000 9% 91%, #0000);
  }

  .container {
    max-width: clamp(390px, (100lvh - 12px) * 39 / 70, 640px);
  }

  .container:has([data-length='30']) {
    max-width: clamp(390px, (100lvh - 12px) * 39 / 77, 640px);
  }
}
