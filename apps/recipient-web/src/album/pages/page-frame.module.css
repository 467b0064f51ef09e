/*
 * The pages use no blur, filter, mask or object-fit. Chromium prints those as bitmaps, which
 * multiplies the PDF's size and time.
 */
.page {
  --page-text: var(--ink);
  --page-accent: var(--ink-accent);
  --page-muted: var(--ink-muted);
  --page-margin: 8cqw;
  --cut-shadow: 0.7cqw 0.9cqw 0 #1c0e0a29;

  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
  container-type: inline-size;
  background: var(--paper);
  color: var(--page-text);

  &[data-tinted='true'] {
    --page-text: var(--card-text);
    --page-accent: var(--card-accent);
    --page-muted: var(--card-text);

    background: var(--card-base);
  }
}

.header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 4cqw;
  padding: 4.4cqw var(--page-margin) 3cqw;
  color: var(--page-muted);
  font: 600 max(2.6cqw, 0.8 * var(--min-text-size)) / 1.25 var(--font-display);

  & [dir] {
    white-space: normal;
  }
}

.folio {
  flex: none;
  font-family: var(--font-label);
}

.body {
  --fit: 1;

  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  outline-color: var(--page-accent);
  outline-offset: -3px;

  &[data-scrollable='true'] {
    overflow-y: auto;
    touch-action: pan-y pinch-zoom;
    scrollbar-color: var(--page-accent) transparent;
    scrollbar-width: thin;
    mask: linear-gradient(#000 calc(100% - 9cqw), #0000);
  }
}

.dateline {
  display: flex;
  flex: none;
  align-items: center;
  gap: 3.4cqw;
  margin: calc(var(--fit) * 5cqw) var(--page-margin) calc(var(--fit) * 3.6cqw);

  &:first-child {
    margin-top: 1cqw;
  }

  &:last-child {
    margin-bottom: 6.5cqw;
  }
}

.numeral {
  color: var(--page-accent);
  font-size: calc(6cqw + var(--fit) * 10cqw);
  line-height: 0.9;
}

.date {
  flex: 1;
  color: var(--page-muted);
  font: 600 max(3.1cqw, 0.92 * var(--min-text-size)) / 1.3 var(--font-label);

  & b {
    display: block;
    margin-bottom: 1cqw;
    padding-bottom: 1cqw;
    border-bottom: 0.2cqw solid;
    color: var(--page-text);
    font-size: 0.84em;
    font-weight: 600;
    letter-spacing: 0.12em;
    text-transform: uppercase;
  }
}

.reaction {
  font-size: 6.4cqw;
  line-height: 1;
}
