.screen {
  overflow-x: clip;

  &[data-layout='grid'] {
    background: var(--color-background);
  }
}

.columns {
  display: grid;
  grid-template: auto 1fr / 100%;
  min-height: 100lvh;
}

@media (min-width: 1000px) {
  .screen[data-layout='grid'] {
    background: var(--artwork-stars) top / 390px 844px var(--color-background);
  }

  .columns {
    grid-template: 1fr / minmax(340px, 1fr) minmax(0, 2fr);
    align-items: center;
    gap: 40px;
    max-width: 1480px;
    margin-inline: auto;
    padding: 40px 48px 104px;
  }

  [data-layout='tree'] > .columns {
    grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
    max-width: 1200px;
    padding-block: 12px 0;
  }
}
