import { build } from 'esbuild';
import packageJson from './package.json';

// Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
const externalPackages = Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@advent/'));

await build({
  entryPoints: ['src/main.ts', 'src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
  logLevel: 'info',
});
