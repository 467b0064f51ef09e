.lightbox {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: #050c15;
  color: var(--color-text);
}

.close {
  position: absolute;
  top: max(20px, env(safe-area-inset-top));
  left: 20px;
  z-index: 1;
}

.viewport {
  display: flex;
  height: 100%;
  overflow: auto;
  overscroll-behavior: contain;
  outline-offset: -3px;

  & img {
    --fitted-width: min(100vw, 100dvh * var(--aspect-ratio));

    /* Neither side is shorter than 280px or 45% of the viewport's height, whichever is less. */
    width: max(var(--fitted-width), min(280px, 45dvh) * max(1, var(--aspect-ratio) * 0.8));
    aspect-ratio: var(--aspect-ratio);
    margin: auto;
    background: var(--paper) 0 / 100% 100%;
    animation: zoom-in 280ms var(--ease-out);
  }
}

@keyframes zoom-in {
  from {
    opacity: 0;
    transform: scale(0.9);
  }
}
