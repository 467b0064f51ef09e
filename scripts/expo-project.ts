import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const require = createRequire(import.meta.url);

export const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');
export const DEV_APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile-dev');
export const PREVIEW_DIRECTORY = process.env.APP_PREVIEW_DIRECTORY ?? join(DEV_APP_DIRECTORY, 'dist');

/** Expo's CLI otherwise contacts its servers, and downloads a debugger, before it starts. */
export const EXPO_VARIABLES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Valid example values for the variables that the production app's config requires. */
export const RELEASE_VARIABLES = { API_URL: 'https://advent.example.com', APP_ID: 'com.example.advent' };

/** Runs Expo's CLI, and throws unless it succeeds. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  variables: Record<string, string> = {},
): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_VARIABLES, ...variables },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`expo ${args.join(' ')} exited with status ${String(status)}`);
}

/** The browser preview loads Skia's WebAssembly build from its public directory. */
export function copyCanvasKit(): void {
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    cpSync(
      require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
      join(DEV_APP_DIRECTORY, 'public', fileName),
    );
  }
}
