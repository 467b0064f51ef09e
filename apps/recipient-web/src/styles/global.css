*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

:root {
  --font-display: Fraunces, var(--font-system-serif);
  --font-system-serif: Georgia, 'Noto Serif', serif;
  --font-interface: 'Figtree Variable', system-ui, sans-serif;
  --font-script: Caveat, var(--font-display);
  --font-script-label: 'Caveat Label', var(--font-script);
  --gold-text: #f3c96f;
  --soft-text: #c9d5e2;
  --field-border: #6683a3;
  --error-text: #ffc2b8;
  --ink-muted: #6b5f55;
  --ink-accent: #a62639;
  --ease-out: cubic-bezier(0.2, 0.8, 0.2, 1);
  --ease-spring: cubic-bezier(0.3, 1.5, 0.5, 1);
  --page-gutter: 20px;

  color-scheme: dark;
  background: var(--color-background);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
  scroll-padding-block: 96px;
}

:root:has(dialog[open]) {
  overflow: hidden;
}

body {
  color: var(--color-text);
  font: 1rem / 1.35 var(--font-interface);
  font-synthesis: none;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
a {
  color: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

ul {
  padding: 0;
  list-style: none;
}

img,
svg {
  display: block;
  flex: none;
}

:focus-visible {
  outline: 3px solid #fff;
  outline-offset: 3px;
}

[tabindex='-1']:focus-visible {
  outline: 0;
}

/* The creator's and the recipient's own text: any length, script and line breaks. */
[dir='auto'] {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.display {
  font-family: var(--font-display);
  font-weight: 600;
  line-height: 1.1;
  letter-spacing: -0.015em;
}

.eyebrow {
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.muted {
  color: var(--soft-text);
}

.paper {
  position: relative;
  background: var(--paper);
  color: var(--ink);
  box-shadow: 0 22px 50px #0008;
}

/* Wrapping paper. The colors come from data-card-color and the tile from data-pattern. */
.patterned {
  position: relative;
  isolation: isolate;
  background: var(--card-base);
  color: var(--card-text);
}

.patterned::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  border-radius: inherit;
  background: var(--card-accent);
  mask: var(--pattern);
}

/*
 * Shown while the script loads. It uses system fonts only, so that no font download competes with
 * the script, and so that the browser initializes its text rendering during the wait.
 */
.splash {
  display: grid;
  place-content: center;
  gap: 8px;
  height: 100dvh;
  background: radial-gradient(120% 80% at 50% 48%, #1b4068, #091626);
  color: var(--soft-text);
  font-family: system-ui, sans-serif;
  text-align: center;

  & b {
    color: var(--color-primary);
    font-size: 0.75rem;
    letter-spacing: 0.14em;
    text-transform: uppercase;
  }

  & strong {
    color: var(--color-text);
    font: 600 2rem var(--font-system-serif);
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
