.photo {
  position: absolute;
  inset: 0;
  border-radius: inherit;
}

.icon {
  width: var(--icon-size);
  height: var(--icon-size);
  color: #7e1a2b;
}

.index {
  position: absolute;
  right: 5px;
  bottom: 5px;
  min-width: 19px;
  padding: 2px 4px;
  border-radius: 10px;
  background: #0c1b2ce0;
  font-size: 11px;
  font-weight: 700;
}
