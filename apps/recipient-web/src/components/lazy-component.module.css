.loading,
.failure {
  position: fixed;
  top: 45%;
  left: 50%;
  z-index: 20;
  display: grid;
  justify-items: center;
  padding: 20px;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-surface);
  box-shadow: 0 10px 30px #000a;
  text-align: center;
  translate: -50% -50%;
}

/* The delay hides the indicator during a fast load. */
.loading {
  color: var(--gold-text);
  animation: appear 200ms 400ms backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
