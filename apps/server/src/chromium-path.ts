import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `configuredPath` (CHROMIUM_PATH) if it is set, or else the first Chromium on PATH. */
export function findChromiumPath(configuredPath: string | undefined): string {
  const chromiumPath =
    configuredPath ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  return chromiumPath;
}
