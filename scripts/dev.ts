import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import QRCode from 'qrcode';
import { DEMOS } from '../apps/server/dev/demos/seed-demo-calendars';
import { copyCanvasKit, DEV_APP_DIRECTORY, EXPO_VARIABLES } from './expo-project';

const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 250;
const WATCH_COMMAND = 'tsx watch --clear-screen=false';
const PAGE_SOURCE_OPTIONS = '--include apps/recipient-web/src --include packages/design/src';

// A phone can reach only a server that listens on the local network.
const { HOST = '0.0.0.0', PORT = '3000', METRO_PORT = '8081' } = process.env;
const isLoopbackOnly = HOST === LOOPBACK_ADDRESS || HOST === 'localhost';
const serverOrigin = `http://${HOST === '0.0.0.0' ? 'localhost' : HOST}:${PORT}`;
const previewOrigin = `http://localhost:${METRO_PORT}`;

function getPhoneHost(): string {
  if (HOST !== '0.0.0.0') return HOST;
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_ADDRESS
  );
}

/** Without a TTY, Expo cannot offer another port, and the watched server would wait instead of exiting. */
async function exitUnlessPortIsFree(variableName: string, port: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(Number(port), HOST), 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    console.error(`Cannot use ${variableName}=${port}; set ${variableName} to a free port. ${String(error)}`);
    process.exit(1);
  }
}

async function waitUntilServed(url: string): Promise<void> {
  const isServed = (): Promise<boolean> =>
    fetch(url).then(
      ({ ok }) => ok,
      () => false,
    );
  // An unreferenced timer lets the process end if a command fails first.
  while (!(await isServed())) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
}

async function printAddressesWhenReady(): Promise<void> {
  await waitUntilServed(`${serverOrigin}/keep`);
  await waitUntilServed(`${previewOrigin}/status`);
  const metroHost = `${getPhoneHost()}:${METRO_PORT}`;
  console.log(
    [
      '',
      'Recipient page, demo calendars:',
      ...DEMOS.map(({ label, shareToken }) => `  ${serverOrigin}/c/${shareToken}  (${label})`),
      '',
      `Creator app, browser preview:  ${previewOrigin}`,
      '',
      'Creator app, on a phone in the same network (purchases are simulated):',
      `  Expo Go for SDK 57: scan this code, or enter exp://${metroHost}`,
      `  Development build:  enter http://${metroHost} (docs/app.md says when you need one)`,
      await QRCode.toString(`exp://${metroHost}`, { type: 'terminal', small: true }),
      'Press Ctrl-C to stop.',
    ].join('\n'),
  );
}

await exitUnlessPortIsFree('PORT', PORT);
await exitUnlessPortIsFree('METRO_PORT', METRO_PORT);
copyCanvasKit();

const { result } = concurrently(
  [
    { name: 'page', command: `${WATCH_COMMAND} ${PAGE_SOURCE_OPTIONS} scripts/build-dev-page.ts` },
    {
      name: 'server',
      command: `${WATCH_COMMAND} apps/server/dev/main.ts`,
      env: { HOST, PORT },
    },
    {
      name: 'metro',
      command: `expo start --port ${METRO_PORT} --host ${isLoopbackOnly ? 'localhost' : 'lan'}`,
      cwd: DEV_APP_DIRECTORY,
      env: {
        ...EXPO_VARIABLES,
        EXPO_PUBLIC_SERVER_PORT: PORT,
        REACT_NATIVE_PACKAGER_HOSTNAME: getPhoneHost(),
      },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
void printAddressesWhenReady();
// concurrently has already printed which command failed.
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
