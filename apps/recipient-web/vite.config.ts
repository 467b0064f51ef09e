import { defineConfig } from 'vite';
import { addCompileHint } from './build/compile-hint-plugin';
import { emitDesignAssets } from './build/design-assets-plugin';
import { inlineEntryStylesheet } from './build/inline-stylesheet-plugin';
import { precompressAssets } from './build/precompress-plugin';

// The plugins import TypeScript workspace packages, so the build script runs Vite under tsx.
export default defineConfig({
  plugins: [emitDesignAssets(), inlineEntryStylesheet(), addCompileHint(), precompressAssets()],
  build: {
    // The Content Security Policy allows fonts only from the page's own origin, not from data: URLs.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            // Without this group, modules shared with lazy chunks are extra requests before the first render.
            { name: 'initial', tags: ['$initial'], priority: 1 },
            // The gate needs all of these small modules, so one request serves it better than several.
            { name: 'forms', test: /components\/(moon|request-status|text-)|keep-code(-form)?\.ts/ },
          ],
        },
      },
    },
  },
});
