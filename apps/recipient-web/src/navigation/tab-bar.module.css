.bar {
  position: fixed;
  inset: auto 0 max(16px, env(safe-area-inset-bottom));
  z-index: 5;
  display: flex;
  width: fit-content;
  max-width: calc(100% - 16px);
  margin-inline: auto;
  padding: 5px;
  border: 1px solid #35516f;
  border-radius: 32px;
  background: var(--color-surface);
  box-shadow: 0 10px 30px #000a;
}

.tab {
  display: grid;
  place-content: center;
  justify-items: center;
  width: 8.3em;
  min-height: 46px;
  border-radius: 26px;
  color: var(--soft-text);
  font-size: min(0.72rem, 16px);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  transition: transform 150ms;

  &:active {
    transform: scale(0.94);
  }

  &[aria-current] {
    background: #e8b85c22;
    color: var(--gold-text);
  }
}

@media (min-width: 1000px) {
  .tab {
    display: flex;
    align-items: center;
    gap: 8px;
    width: 10.5em;
    font-size: 0.9rem;
  }
}
