.message {
  display: grid;
  gap: 10px;
  text-align: center;
}

.eyebrow {
  color: var(--gold-text);
}

.title {
  font-size: clamp(1.7rem, 8vw, 2.25rem);
  text-wrap: balance;

  &[data-long='true'] {
    font-size: 1.4rem;
    line-height: 1.2;
  }
}

.explanation {
  font-size: 1.0625rem;
  line-height: 1.4;
  text-wrap: balance;
}
