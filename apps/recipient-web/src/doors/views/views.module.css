.stack {
  display: grid;
  gap: 12px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;

  & > a {
    flex: 1 1 auto;
    padding-inline: 14px;
  }
}

.hint {
  color: var(--soft-text);
  font-size: 0.9rem;
  text-align: center;
  text-wrap: balance;
}

.reply {
  --script-size: 1.6rem;

  display: grid;
  gap: 8px;
  margin-inline: 24px 4px;
  padding: 18px 20px;
  border-radius: 4px 4px 22px;
  background: #f8e3a8;
  rotate: -1deg;
}
