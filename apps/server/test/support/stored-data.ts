import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { getCalendarDirectory } from '../../src/features/media/media-paths';
import type { TestServer } from './test-server';

/** Searches every column of every table, so a table added later is covered too. */
export async function findTablesContaining({ database }: TestServer, text: string) {
  const tableNames = [];
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database);
    if (JSON.stringify(rows).includes(text)) tableNames.push(name);
  }
  return tableNames.sort();
}

/** Searches the bytes of every file in the data directory, SQLite's own files included. */
export async function findFilesContaining({ config }: TestServer, text: string) {
  const fileNames = [];
  for (const entry of await readdir(config.dataDirectory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const bytes = await readFile(path.join(entry.parentPath, entry.name));
    if (bytes.includes(text)) fileNames.push(entry.name);
  }
  return fileNames;
}

export function hasCalendarDirectory({ config }: Pick<TestServer, 'config'>, calendarId: string) {
  return existsSync(getCalendarDirectory(config, calendarId));
}
