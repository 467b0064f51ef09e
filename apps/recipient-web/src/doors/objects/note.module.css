.note[data-typeface='script'] {
  font: 500 var(--script-size, 1.75rem) / 1.1 var(--font-script);
}

.note[data-typeface='book'] {
  font: 400 1.125rem / 1.5 var(--font-display);
  text-align: start;
}

.card {
  padding: 22px;
  border-radius: 4px;
  rotate: 1deg;
}

.headline {
  font-size: calc(var(--headline-size, 2rem) * var(--headline-scale));
  line-height: 1.15;
  text-wrap: balance;
}
