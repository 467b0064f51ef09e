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
