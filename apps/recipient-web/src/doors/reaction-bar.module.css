.bar {
  display: flex;
  justify-content: space-between;
  padding: 6px;
  border: 1px solid var(--color-border);
  border-radius: 32px;
  background: var(--color-surface);
  box-shadow: 0 8px 24px #0006;
}

.reaction {
  position: relative;
  flex: 0 1 48px;
  aspect-ratio: 1;
  border-radius: 50%;
  font-size: 24px;
  transition: transform 250ms var(--ease-spring);

  &:active {
    transform: scale(0.85);
  }

  &[aria-pressed='true'] {
    background: #e8b85c33;
    box-shadow: inset 0 0 0 1.5px var(--color-primary);
  }
}

.floating {
  position: absolute;
  inset: 8px 0 auto;
  opacity: 0;
  pointer-events: none;
  animation: float 1s ease-out;
}

@keyframes float {
  0%,
  50% {
    opacity: 1;
  }

  to {
    transform: translateY(-150px) scale(2.4) rotate(10deg);
  }
}
