import { drawStar } from '@advent/design/artwork/shapes';
import { wrapSvg } from '@advent/design/artwork/svg';
import { THEME_COLORS } from '@advent/design/tokens';
import type { Plugin } from 'vite';
import { createLabelFont } from './label-font';
import { renderLinkPreviewImage } from './link-preview-image';
import { createThemeCss } from './theme-css';

/** Renders the design package to hashed static files, and adds the tags that reference them. */
export function emitDesignAssets(): Plugin {
  let headMarkup = '';

  return {
    name: 'design-assets',
    async renderStart() {
      const emitAsset = (name: string, source: string | Uint8Array): string =>
        `/${this.getFileName(this.emitFile({ type: 'asset', name, source }))}`;

      const themeCss = await createThemeCss((name, source) => `url(${emitAsset(name, source)})`);
      const labelFontUrl = emitAsset('caveat-label.woff2', await createLabelFont());
      const iconUrl = emitAsset(
        'icon.svg',
        wrapSvg('0 0 32 32', drawStar(16, 17, 15, THEME_COLORS.dark.primary)),
      );
      const previewImageUrl = emitAsset('link-preview.jpg', await renderLinkPreviewImage());

      // The server replaces %ORIGIN%, because og:image must be an absolute URL.
      headMarkup = `<meta property="og:image" content="%ORIGIN%${previewImageUrl}">
        <link rel="icon" href="${iconUrl}">
        <style>@font-face{font-family:'Caveat Label';font-weight:500;font-display:swap;src:url(${labelFontUrl})}${themeCss}</style>`;
    },
    transformIndexHtml: (html) => html.replace('</head>', `${headMarkup}</head>`),
  };
}
