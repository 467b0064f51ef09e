.invite {
  --headline-size: 8.6cqw;
  --script-size: 6.4cqw;
}

.map {
  flex: 1 0 calc(var(--fit) * 44cqw);
  background: var(--artwork-street-map) center / cover no-repeat #e6ebd9;
}

.invitation {
  display: grid;
  justify-items: center;
  gap: calc(var(--fit) * 3cqw);
  padding: calc(var(--fit) * 7cqw) var(--page-margin) calc(var(--fit) * 2cqw);
  text-align: center;
}

.greeting,
.answerLabel {
  color: var(--ink-accent);
  font: 600 2.8cqw var(--font-label);
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.eventTime {
  padding: 0.4em 1.1em;
  border-radius: 1.2em;
  background: var(--ink-accent);
  color: var(--paper);
  font: 600 max(var(--min-text-size), 2cqw + var(--fit) * 1.6cqw) var(--font-label);
}

.question {
  --headline-size: 10.4cqw;

  display: grid;
  flex: 1 0 auto;
  align-content: center;
  padding: 0 var(--page-margin) calc(var(--fit) * 8cqw);
}

.answer {
  --script-size: 8cqw;

  display: grid;
  align-content: start;
  gap: calc(var(--fit) * 3cqw);
  flex: none;
  min-height: calc(var(--fit) * 48cqw);
  padding: calc(var(--fit) * 7cqw) var(--page-margin) 8cqw;
  background: var(--paper);
  color: var(--ink);
}

.ruledLines,
.ruledLines::before {
  height: 18cqw;
  border-block: 0.2cqw solid var(--kraft);
}

.ruledLines {
  margin-top: 7cqw;

  &::before {
    content: '';
    display: block;
    height: 50%;
    border-top: 0;
  }
}
