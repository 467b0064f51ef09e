.overlay {
  --content-width: 420px;

  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0 var(--page-gutter);
  overflow: hidden auto;
  overscroll-behavior: contain;
  border: 0;
  background: var(--scene-zenith);
  color: inherit;
  scroll-padding-block: 96px;
  animation: fade-in 260ms;

  &[open] {
    display: flex;
    flex-direction: column;
  }

  & > * {
    flex: none;
  }

  &::backdrop {
    background: none;
  }
}

.header {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  gap: 8px;
  padding-top: max(20px, env(safe-area-inset-top));
  text-align: center;
}

.title {
  font-size: 1.45rem;
}

.subtitle {
  font-size: 0.85rem;
}

.content {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: var(--content-width);
  margin: auto;
  padding-block: clamp(22px, 3.6dvh, 32px) 24px;
  animation: grow 520ms var(--ease-out);
}

.footer {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  width: 100%;
  max-width: 380px;
  min-height: 64px;
  margin-inline: auto;
  padding-bottom: max(min(24px, 2.4dvh), env(safe-area-inset-bottom));

  &:empty {
    position: static;
  }
}

@media (min-width: 900px) {
  .overlay {
    --content-width: 480px;
    --page-gutter: 32px;
  }
}

/* With the keyboard open, or in landscape, a pinned footer would cover the content. */
@media (max-height: 560px) {
  .footer {
    position: static;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes grow {
  from {
    transform: scale(0.16) rotate(-6deg);
  }
}
