.caption {
  flex: none;
  padding: 0 var(--page-margin) 8cqw;
}

.bleed .figure {
  /* Limits the crop to a sixth of the photo's width. */
  max-height: calc(120cqw / var(--aspect-ratio));
}

.bleed .figure + * {
  margin-top: auto;
  padding-top: 5cqw;
}

.bleed::after {
  content: '';
  margin-top: auto;
}

.column {
  --book-size: 4.6cqw;
  --figure-fit-height: 50cqw;
}

.mounted .caption,
.panorama .caption {
  padding-top: calc(var(--fit) * 6cqw);
  text-align: center;
}

.strip {
  --tilt: -2deg;

  display: flex;
  flex: 1 0 auto;

  & .figure {
    flex: 0 0 calc(34cqw + var(--fit) * 14cqw);
  }

  &[data-mirrored='true'] {
    --tilt: 2deg;

    flex-direction: row-reverse;
  }
}

.stripText {
  --page-margin: 6cqw;
  --script-size: 8cqw;

  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  min-width: 0;

  /* The column is too narrow for the numeral beside the date. */
  & > :first-child {
    flex-wrap: wrap;
    justify-content: space-between;
    row-gap: 2cqw;
  }

  & > :first-child > p {
    flex-basis: 100%;
    order: 1;
  }
}

.handwriting {
  --book-size: 3.9cqw;
  --tilt: 1.5deg;

  & .figure {
    background: var(--kraft);
  }
}
