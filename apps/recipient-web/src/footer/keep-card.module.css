.card {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  max-width: 420px;
  padding: 16px 18px;
  border-radius: 22px;
  background: linear-gradient(120deg, #f3d283, #d9a441);
  color: var(--color-on-primary);
  text-align: start;
  transition: transform 150ms;

  &:active {
    transform: scale(0.98);
  }
}

.text {
  display: grid;
  flex: 1;
  gap: 2px;
  font-size: 0.875rem;
}

.title {
  font-size: 1.3rem;
}
