import type { Clock } from '../clock';
import type { Config } from '../config';
import { assertDatabaseExists } from '../database/dialect';
import { openDatabase } from '../database/open-database';
import type { StorageContext } from '../features/retention/file-cleanup';

export interface CommandContext {
  config: Config;
  clock: Clock;
  printLine: (line: string) => void;
}

export interface Command {
  /** The name of the command's only argument, if it has one. */
  argumentName?: string;
  description: string;
  execute(context: CommandContext, argument: string): Promise<void>;
}

/** Refuses to create a database, so that a wrong DATA_DIRECTORY does not look like an empty service. */
export async function withStorage(
  { config, clock }: CommandContext,
  useStorage: (storage: StorageContext) => Promise<void>,
): Promise<void> {
  assertDatabaseExists(config);
  const database = await openDatabase(config);
  try {
    await useStorage({ config, clock, database, logger: console });
  } finally {
    await database.destroy();
  }
}
