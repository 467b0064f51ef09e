.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  color: var(--color-text-muted);
  font-size: 0.875rem;

  & > * {
    display: grid;
    align-items: center;
    min-height: 44px;
    padding-inline: 12px;
    border-radius: 12px;
    text-decoration: underline #a9b9cb66;
    text-underline-offset: 4px;
  }
}
