.cover {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  height: 100%;
  container-type: inline-size;
  background: linear-gradient(var(--scene-zenith), var(--scene-horizon) 70%);
  text-align: center;

  /* A foil frame. */
  &::after {
    content: '';
    position: absolute;
    inset: 4cqw;
    border: 1px solid #e8b85c99;
    border-radius: 2px;
  }
}

.scene,
.photo {
  position: absolute;
  inset: 0;
}

.scene {
  background:
    linear-gradient(var(--color-background) 0 0) bottom / 100% 13cqw no-repeat,
    var(--scene-illustration) center bottom 12cqw / 140cqw no-repeat,
    var(--artwork-stars) top / 100%;
}

/* Keeps the lettering legible on any photo. */
.photo::after {
  content: '';
  position: absolute;
  inset: 0;
  background: linear-gradient(#0000 76%, #091626d9);
}

.masthead {
  position: relative;
  display: grid;
  gap: 3cqw;
  padding: 17cqw 9cqw 0;
}

.photo + .masthead {
  padding-block: 9cqw 20cqw;
  background: linear-gradient(#091626d9, #091626a6 calc(100% - 22cqw), #0000);
}

.label {
  color: var(--gold-text);
  font: 600 3.1cqw var(--font-label);
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.title {
  font-size: 14cqw;
  line-height: 1.02;
  text-wrap: balance;

  &[data-long='true'] {
    font-size: 8cqw;
    line-height: 1.12;
  }
}

.dedication {
  color: var(--gold-text);
  font: 500 8cqw / 1 var(--font-script);
  overflow-wrap: anywhere;
}

.dates {
  position: relative;
  padding-bottom: 7.5cqw;
}

.farewell {
  position: relative;
  padding-top: 46cqw;
  font-size: 11cqw;
}
