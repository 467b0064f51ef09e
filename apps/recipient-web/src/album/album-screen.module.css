.screen {
  display: grid;
  grid-template-rows: auto 1fr;
  max-width: 1240px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 24px var(--page-gutter) 110px;
  overflow-x: clip;
}

.title {
  grid-area: 1 / 1;
  font-size: min(1.9rem, 12vw);
  line-height: 44px;
}

.filled {
  grid-template:
    'title pdf' auto
    'pdf-status pdf-status' auto
    'book book' auto
    'zip zip' auto
    'zip-status zip-status' auto
    'note note' auto / auto minmax(0, 1fr);
  align-content: start;
  align-items: center;
  column-gap: 12px;
}

.book {
  grid-area: book;
  margin-block: 20px 16px;
}

.note {
  display: grid;
  grid-area: note;
  margin-top: 10px;
  font-size: 0.875rem;
  text-align: center;
}

.empty {
  display: grid;
  gap: 28px;
  max-width: 340px;
  margin: auto;
}

.emptyPages {
  display: grid;
  justify-content: center;
  margin-bottom: 8px;

  & span {
    position: relative;
    display: grid;
    grid-area: 1 / 1;
    place-items: center;
    width: 124px;
    aspect-ratio: 148 / 210;
    border-radius: 3px 9px 9px 3px;
    background: var(--paper);
    box-shadow: 0 12px 28px #0007;
    color: var(--ink-accent);
    transform-origin: bottom;
  }

  & span:nth-child(1) {
    background: var(--ink-accent);
    transform: translateX(-18px) rotate(-11deg);
  }

  & span:nth-child(2) {
    background: var(--kraft);
    transform: translateX(18px) rotate(10deg);
  }
}

@media (min-width: 900px) {
  .filled {
    grid-template:
      'title note zip pdf' auto
      'pdf-status pdf-status pdf-status pdf-status' auto
      'zip-status zip-status zip-status zip-status' auto
      'book book book book' auto / auto minmax(0, 1fr) auto auto;
  }

  .note {
    margin: 0 4px 0 0;
    text-align: end;
  }
}
