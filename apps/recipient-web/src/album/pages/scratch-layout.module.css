.card {
  --headline-size: 11cqw;
  --body-text-color: var(--ink);

  position: relative;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: center;
  margin: 0 var(--page-margin);
  overflow: hidden;
  border: 1.6cqw solid var(--card-base);
  border-radius: 4cqw;
  color: var(--ink-accent);
  text-align: center;

  &[data-has-photo='true'] {
    --headline-size: 6.6cqw;
    --figure-min-height: 24cqw;
    --remnant-size: 12cqw;
    --tilt: 2deg;

    & .message {
      padding-block: 0 calc(var(--fit) * 10cqw);
    }
  }
}

.rays {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: #fff6e0;
  fill: #fcebc6;
}

.topRemnant,
.bottomRemnant {
  position: absolute;
  width: calc(var(--fit) * var(--fit) * var(--remnant-size, 24cqw));
  fill: var(--card-base);
}

.topRemnant {
  top: -1px;
  left: -1px;
}

.bottomRemnant {
  right: -1px;
  bottom: -1px;
  rotate: 180deg;
}

.message {
  position: relative;
  padding: calc(var(--fit) * 14cqw) 6cqw;
}

.foil {
  --book-size: 4.2cqw;

  align-items: center;
  gap: 3cqw;
  padding: 10cqw;
  background: var(--card-base);
  color: var(--card-text);
  outline: 0.3cqw dashed var(--card-accent);
  outline-offset: -4cqw;

  & svg {
    width: 16cqw;
    height: 16cqw;
  }
}
