.region {
  position: fixed;
  inset: auto 16px calc(88px + env(safe-area-inset-bottom));
  z-index: 10;
  pointer-events: none;
}

.banner {
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  margin-inline: auto;
  padding: 11px 16px;
  border-radius: 14px;
  background: #f6e3b8;
  box-shadow: 0 10px 30px #000a;
  color: var(--ink);
  font-size: 0.875rem;
}
