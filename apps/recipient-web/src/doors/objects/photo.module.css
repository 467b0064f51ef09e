.frame {
  position: relative;
  display: block;
  width: 100%;
  outline-color: var(--ink-accent);
  cursor: zoom-in;

  & img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
  }
}

.failure {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  width: 100%;
  padding: 12px;
  background: #efe5d0;
  color: var(--ink);
  font-size: 0.9375rem;

  & b {
    color: var(--ink-accent);
  }
}
