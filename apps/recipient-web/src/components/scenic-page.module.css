.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  overflow-x: clip;
}

.content {
  display: grid;
  grid-template-columns: 100%;
  gap: 28px;
  width: 100%;
  max-width: 460px;
  margin: auto;
  padding: 48px clamp(20px, 7vw, 28px) 40px;
}

.landscape {
  --tile-width: min(100vw, 480px);

  height: calc(var(--tile-width) * 150 / 390);
  background: var(--scene-landscape) center bottom / var(--tile-width) repeat-x;
}

/* Only the village can repeat: the other scenes have one moon or one wheel, so they fade out. */
@media (min-width: 481px) {
  [data-scene]:not([data-scene='winter']) .landscape {
    --tile-width: min(100vw, 600px);

    mask: linear-gradient(
      90deg,
      #0000 calc(50% - 420px),
      #000 calc(50% - 260px) calc(50% + 260px),
      #0000 calc(50% + 420px)
    );
  }
}
