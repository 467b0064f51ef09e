.item {
  display: grid;
  grid-template-columns: 100%;
  gap: 8px;
}

.ticket {
  --stub-width: min(6.5rem, 32vw);

  display: flex;
  border-radius: 16px;
  mask:
    radial-gradient(circle 9px at calc(100% - var(--stub-width) + 1px) 0, #0000 94%, #000) top / 100% 51%
      no-repeat,
    radial-gradient(circle 9px at calc(100% - var(--stub-width) + 1px) 100%, #0000 94%, #000) bottom / 100%
      51% no-repeat;

  & > :focus-visible {
    border-radius: 16px;
    outline-color: currentColor;
    outline-offset: -7px;
  }

  & > :is(a, button):active {
    background: #0002;
  }
}

.summary {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 6px;
  min-width: 0;
  padding: 24px 16px 24px 20px;
  text-align: start;
}

.title {
  font-size: min(1.4rem, 9vw);
}

.detail {
  display: -webkit-box;
  overflow: hidden;
  font-size: 0.85rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.stub {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--stub-width);
  border-left: 2px dashed var(--card-accent);
  font-size: min(1rem, 22px);
  font-weight: 700;
  text-decoration: none;
}
