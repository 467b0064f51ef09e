.card {
  padding: 12px;
  border-radius: 22px;
}

.content {
  --headline-size: min(2.7rem, 11vw);

  display: grid;
  align-content: center;
  min-height: min(380px, 50dvh);
  overflow: hidden;
  border-radius: 13px;
  color: var(--ink-accent);
  text-align: center;

  &:not(:has(img)) {
    background: repeating-conic-gradient(#f6d9a04d 0 10deg, #0000 0 20deg);
    box-shadow: inset 0 0 0 1px #e3b04f;
  }

  & > p {
    padding: 20px 16px;
  }

  &:has(img) {
    --headline-size: 1.6rem;

    min-height: 200px;
  }

  /* The foil blocks scrolling, so it must not fill the viewport. */
  &[inert] {
    align-content: safe center;
    max-height: 58dvh;
  }
}
