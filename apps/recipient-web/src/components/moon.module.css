.moon {
  flex: none;
  width: 120px;
  height: 120px;
  margin-inline: auto;
  background: var(--artwork-moon) 0 / 100%;
  filter: drop-shadow(0 0 28px #f6d9a04d);
}
