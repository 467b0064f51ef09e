.shadow {
  position: relative;
  filter: drop-shadow(0 18px 24px #0007);
}

.ticket {
  --headline-size: min(2.3rem, 10vw);

  padding: 12px 12px 0;
  border-radius: 18px;
  mask:
    radial-gradient(circle 13px at 0 calc(100% - 4rem), #0000 96%, #000) left / 51% 100% no-repeat,
    radial-gradient(circle 13px at 100% calc(100% - 4rem), #0000 96%, #000) right / 51% 100% no-repeat;
}

.face {
  display: grid;
  gap: 12px;
  padding: 34px 20px;
  border: 1px solid var(--card-accent);
  border-radius: 10px;
  background: var(--card-base);
  text-align: center;
}

.eyebrow {
  opacity: 0.9;
}

.stub {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  height: 4rem;
  margin-top: 16px;
  padding: 0 14px;
  border-top: 2px dashed var(--card-accent);
}

.stampPosition {
  position: absolute;
  right: 8%;
  bottom: 3.25rem;
  font-size: 1.9rem;
}

.stamp {
  display: block;
  padding: 0.2em 0.4em 0.2em 0.54em;
  border: 0.16em solid;
  border-radius: 0.4em;
  background: #f7ecd6;
  box-shadow: 0 0 0 0.12em #f7ecd6;
  color: var(--ink-accent);
  font-size: 1em;
  font-weight: 800;
  rotate: -12deg;
  animation: stamp 380ms cubic-bezier(0.6, 0, 0.6, 1.3);
}

@keyframes stamp {
  from {
    opacity: 0;
    transform: scale(3.2) rotate(-14deg);
  }
}
