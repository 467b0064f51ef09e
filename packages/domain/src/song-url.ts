// A colon followed by a digit is a port, not a scheme.
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d{1,5})?([/?#]\S*)?$/;

/** Trims `input` and upgrades a missing or `http:` scheme to `https:`. Other schemes are unchanged. */
export function normalizeSongUrl(input: string): string {
  const url = input.trim().replace(/^(https?:)?\/\//i, 'https://');
  return SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

export function isHttpsUrl(url: string): boolean {
  return HTTPS_URL_PATTERN.test(url);
}
