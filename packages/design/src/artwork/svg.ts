export function repeatMarkup(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Wraps `body` in a standalone document, with numbers truncated to 2 decimals to reduce its size. */
export function wrapSvg(viewBox: string, body: string, attributes = ''): string {
  const compactBody = body.replace(/(\.\d\d)\d+/g, '$1').replace(/>\s+</g, '><');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" ${attributes}>${compactBody}</svg>`;
}
