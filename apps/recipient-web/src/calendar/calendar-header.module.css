.header {
  display: flex;
  flex-direction: column;
  text-align: center;

  &[data-layout='grid'] {
    background:
      var(--artwork-stars) top / 390px 844px,
      linear-gradient(var(--scene-zenith), var(--scene-horizon));
  }

  &[data-layout='grid']:has(.cover) {
    background:
      var(--artwork-stars) top / 390px 844px,
      linear-gradient(var(--scene-zenith), var(--scene-horizon) 55%, var(--color-background));
  }
}

.text {
  display: grid;
  gap: 6px;
  padding: max(34px, env(safe-area-inset-top)) var(--page-gutter) 6px;
  overflow-wrap: anywhere;
}

.eyebrow {
  color: var(--color-primary);
}

.title {
  font-size: 2.0625rem;
  text-wrap: balance;

  &[data-long='true'] {
    font-size: 1.6rem;
  }
}

.status {
  font-size: 0.875rem;
}

.illustration {
  display: none;
  aspect-ratio: 390 / 150;
  /* The overlap hides the seam between the artwork's ground and the page. */
  margin-bottom: -1px;
  background: var(--scene-illustration) bottom / 100% no-repeat;
}

[data-layout='grid'] > .illustration {
  display: block;
}

.cover {
  width: min(72%, 380px);
  aspect-ratio: 4 / 3;
  margin: 16px auto 28px;
  border: 8px solid var(--paper);
  border-radius: 4px;
  box-shadow: 0 14px 30px #0008;
  object-fit: cover;
  object-position: 50% 35%;
  rotate: -2deg;
}

@media (min-width: 1000px) {
  .text {
    gap: 14px;
    margin-block: auto;
    padding: 32px;
  }

  .title {
    font-size: 3.25rem;

    &[data-long='true'] {
      font-size: 2.1rem;
    }
  }

  .status {
    font-size: 1.0625rem;
  }

  /* An arched window onto the scene, beside the doors. */
  .header.header:not([data-layout='tree']) {
    min-height: min(100lvh - 144px, 720px);
    padding-top: 72px;
    overflow: hidden;
    border-radius: 240px 240px 22px 22px;
    background:
      var(--artwork-stars) top / 100%,
      linear-gradient(var(--scene-zenith), var(--scene-horizon));
    box-shadow: 0 24px 60px #0007;
    outline: 1px solid #e8b85c77;
    outline-offset: 7px;

    & .illustration {
      display: block;
      background-image: var(--scene-landscape);
    }

    & .cover {
      margin: 0 auto 56px;
    }
  }

  .header[data-layout='tree'] {
    padding-bottom: min(38lvh, 340px);

    &:has(.cover) {
      padding-bottom: 20lvh;
    }

    & .title[data-long='false'] {
      font-size: 4.25rem;
    }
  }
}
