const { fork } = require('node:child_process');
const { once } = require('node:events');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const sharp = require('sharp');

// This module is loaded once per Jest worker, so its test files share one server and one CanvasKit.
let serverAddress;
let canvasKit;

/** Jest cannot import the server, whose dependencies are ES modules. */
async function startServer() {
  const server = fork(require.resolve('./server-process.mjs'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [message] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (!message?.address) throw new Error(`the test server exited with code ${message}`);
  server.unref();
  server.channel.unref();
  return message.address;
}

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // A killed app leaves its timeouts pending, and they must not delay the worker's exit.
    const { setTimeout } = this.global;
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    this.global.CanvasKit = await (canvasKit ??= initCanvasKit());
    this.global.testHost = { fetch, sharp, getServerAddress: () => (serverAddress ??= startServer()) };
  }
};
