import { BACKUP_COMMANDS } from './backup-commands';
import type { CommandContext } from './command';
import { REPORT_COMMANDS } from './report-commands';

const COMMANDS = new Map(Object.entries({ ...BACKUP_COMMANDS, ...REPORT_COMMANDS }));
const SYNOPSIS_COLUMN_WIDTH = 30;

function formatUsage(): string {
  const lines = [...COMMANDS].map(([name, { argumentName = '', description }]) => {
    const synopsis = `${name} ${argumentName}`;
    return `  ${synopsis.padEnd(SYNOPSIS_COLUMN_WIDTH)}${description}`;
  });
  return ['Usage: npm run operator -- COMMAND', '', ...lines].join('\n');
}

export async function runCommand(context: CommandContext, [name = '', ...values]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  const expectedValueCount = command?.argumentName ? 1 : 0;
  if (!command || values.length !== expectedValueCount) throw new Error(formatUsage());
  await command.execute(context, values[0] ?? '');
}
