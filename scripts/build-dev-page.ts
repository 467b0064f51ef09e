import { join } from 'node:path';
import { build } from 'vite';

// `npm run dev` runs this once per change. Vite's watch mode would hold the project's build lock,
// so `npm test` and `npm run build` could not run beside it.
await build({
  root: join(import.meta.dirname, '../apps/recipient-web'),
  configLoader: 'native',
  logLevel: 'warn',
});
