import type { Plugin } from 'vite';

const STYLESHEET_LINK_PATTERN = /<link rel="stylesheet"[^>]* href="\/([^"]+)">/g;

/** Moves the entry's CSS into index.html, which removes a render-blocking request. */
export function inlineEntryStylesheet(): Plugin {
  return {
    name: 'inline-entry-stylesheet',
    transformIndexHtml: (html, { bundle }) =>
      html.replace(STYLESHEET_LINK_PATTERN, (_link, fileName: string) => {
        const stylesheet = bundle?.[fileName];
        if (stylesheet?.type !== 'asset') throw new Error(`bundle has no asset named "${fileName}"`);
        return `<style>${stylesheet.source.toString()}</style>`;
      }),
  };
}
