import type { CommandContext } from '../../src/operator/command';
import { runCommand } from '../../src/operator/run-command';

/** Returns the lines that the command printed. */
export async function runOperator(
  { config, clock }: Omit<CommandContext, 'printLine'>,
  ...commandLine: string[]
) {
  const lines: string[] = [];
  await runCommand({ config, clock, printLine: (line) => void lines.push(line) }, commandLine);
  return lines;
}
