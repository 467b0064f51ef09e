:root {
  --font-label: Figtree, sans-serif;
  --font-book: Fraunces, Georgia, 'Noto Serif', 'Noto Naskh Arabic', serif;
}
