import { Kysely, Migrator } from 'kysely';
import type { Config } from '../config';
import { createDialect } from './dialect';
import { createTablesMigration } from './migrations/001-create-tables';
import type { Database, Tables } from './tables';

const MIGRATIONS = { '001-create-tables': createTablesMigration };

/** Connects and applies pending migrations. The caller closes the result with `destroy`. */
export async function openDatabase(config: Pick<Config, 'databaseUrl' | 'dataDirectory'>): Promise<Database> {
  const database = new Kysely<Tables>({ dialect: createDialect(config) });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await database.destroy();
    throw new Error('Could not connect to the database or migrate it', { cause: error });
  }
  return database;
}
