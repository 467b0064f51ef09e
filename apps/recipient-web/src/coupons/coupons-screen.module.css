.screen {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 960px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 34px var(--page-gutter) 120px;
}

.title {
  font-size: 1.9rem;
}

.section {
  display: grid;
  gap: 14px;
}

.list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
  gap: 14px;
}

.empty {
  display: grid;
  gap: 32px;
  max-width: 360px;
  margin: auto;
}

.emptyTicket {
  display: grid;
  place-items: center;
  width: 200px;
  height: 108px;
  margin-inline: auto;
  border: 2px dashed #e8b85c99;
  border-radius: 18px;
  color: var(--gold-text);
  rotate: -5deg;
}

@media (min-width: 1000px) {
  .screen {
    gap: 36px;
    padding-top: 72px;
  }

  .title {
    font-size: 3rem;
  }
}
