import { systemClock } from './clock';
import { readConfig } from './config';
import { runCommand } from './operator/run-command';

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

try {
  const context = { config: readConfig(process.env), clock: systemClock, printLine: console.log };
  await runCommand(context, process.argv.slice(2));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
