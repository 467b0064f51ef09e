import { build } from 'esbuild';
import packageJson from './package.json';

// Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
const EXTERNAL_PACKAGES = Object.keys({ ...packageJson.dependencies, ...packageJson.devDependencies }).filter(
  (name) => !name.startsWith('@advent/'),
);

/** Paths are relative to this workspace. `outputDirectory` must be inside it to resolve its packages. */
export async function bundleServer(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: EXTERNAL_PACKAGES,
  });
}
