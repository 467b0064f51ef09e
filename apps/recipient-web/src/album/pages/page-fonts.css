/* A static face, because Chromium embeds a variable font as Type 3 outlines, which readers render poorly. */
@import '@fontsource/figtree/latin-600.css';

:root {
  --font-label: Figtree, sans-serif;
  --font-book: Fraunces, Georgia, 'Noto Serif', 'Noto Naskh Arabic', serif;
}
