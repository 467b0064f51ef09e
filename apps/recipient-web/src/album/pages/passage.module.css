.passage {
  --typeface-min-size: var(--min-text-size);

  font-family: var(--font-book);
  font-size: max(var(--typeface-min-size), var(--fit) * var(--text-size));

  & > span {
    display: block;
    min-height: 0.6em;
    unicode-bidi: plaintext;
  }

  &[data-typeface='headline'] {
    --text-size: var(--headline-size, 9cqw);

    font-weight: 600;
    line-height: 1.14;
    letter-spacing: -0.015em;
    text-wrap: balance;
  }

  &[data-typeface='script'] {
    --text-size: var(--script-size, 7.4cqw);
    --typeface-min-size: calc(1.4 * var(--min-text-size));

    font-family: Caveat, var(--font-book);
    font-weight: 500;
    line-height: 1.08;
    text-wrap: pretty;
  }

  &[data-typeface='book'] {
    --text-size: var(--book-size, 5.2cqw);

    line-height: 1.34;
    text-wrap: pretty;
  }

  &[data-typeface='body'] {
    --text-size: 4.1cqw;

    width: 100%;
    color: var(--body-text-color, inherit);
    line-height: 1.46;
    text-align: start;
  }
}

[data-flow='columns'] .passage[data-multiline='true'] {
  columns: 14em;
  column-gap: 1.4em;
  column-rule: 0.15cqw solid color-mix(in srgb, currentColor 25%, transparent);
}

[data-flow='run-in'] .passage > span {
  display: inline;
  unicode-bidi: normal;

  &:not(:empty, :last-child)::after {
    content: ' / ';
    opacity: 0.45;
  }
}
