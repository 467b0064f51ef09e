.deck {
  position: relative;
  margin: 0 10px 10px;
}

.backCard {
  position: absolute;
  inset: 0;
  max-height: 380px;
  border-radius: 22px;
  transform: rotate(5deg);
  animation: fan-out 600ms 250ms var(--ease-spring) backwards;
}

.card {
  --headline-size: min(2.1rem, 8.6vw);

  display: grid;
  gap: 12px;
  padding: 36px 26px 48px;
  border-radius: 22px;
  text-align: center;
}

.mark {
  color: var(--ink-accent);
  font-size: 4rem;
}

@keyframes fan-out {
  from {
    transform: none;
  }
}
