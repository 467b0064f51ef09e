// The only module that distinguishes SQLite from PostgreSQL.
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { PostgresDialect, sql, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';
import pg from 'pg';
import type { Config } from '../config';
import type { Database } from './tables';

const POSTGRES_CONNECTION_TIMEOUT_MS = 5000;
const POSTGRES_STATEMENT_TIMEOUT_MS = 15_000;
const SQLITE_BUSY_TIMEOUT_MS = 5000;
const MAX_CACHED_STATEMENT_COUNT = 500;

const DISK_FULL_CODE_PATTERN = /^(SQLITE_FULL|53100)$/;
// Socket errors, SQLite lock and I/O errors, and PostgreSQL's connection, timeout and deadlock codes.
const OUTAGE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR|CANTOPEN).*|08...|57P0.|57014|53300|40P01)$/;
// pg reports these failures without a specific code; the first is a missing Unix socket.
const OUTAGE_MESSAGE_PATTERN =
  /^(connect ENOENT|Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function getSqlitePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'calendars.sqlite');
}

/** Builds row objects in JavaScript, which is faster than the native module's own conversion. */
function prepareStatement(connection: Sqlite.Database, sql: string): SqliteStatement {
  const statement = connection.prepare(sql);
  if (!statement.reader) return statement;
  const columnNames = statement
    .raw()
    .columns()
    .map((column) => column.name);
  // V8 stores an object as a slow dictionary once many computed keys are added to it, but not a copy.
  const emptyRow = Object.fromEntries(columnNames.map((name) => [name, null]));

  function createRow(values: unknown): Record<string, unknown> {
    const row: Record<string, unknown> = { ...emptyRow };
    columnNames.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }

  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(createRow),
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.all(parameters).map(createRow).values(),
  };
}

function createSqliteDialect(dataDirectory: string): Dialect {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(getSqlitePath(dataDirectory), { timeout: SQLITE_BUSY_TIMEOUT_MS });
  for (const pragma of ['journal_mode=WAL', 'synchronous=FULL', 'foreign_keys=ON', 'secure_delete=ON']) {
    connection.pragma(pragma);
  }
  const statements = new Map<string, SqliteStatement>();

  function prepareCachedStatement(sql: string): SqliteStatement {
    if (statements.size > MAX_CACHED_STATEMENT_COUNT) statements.clear();
    const statement = statements.get(sql) ?? prepareStatement(connection, sql);
    statements.set(sql, statement);
    return statement;
  }

  return new SqliteDialect({
    database: {
      prepare: prepareCachedStatement,
      close: () => connection.close(),
      get inTransaction() {
        return connection.inTransaction;
      },
    },
  });
}

function createPostgresDialect(connectionString: string): Dialect {
  // Every bigint is an epoch time or a count, so it is a safe integer.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: POSTGRES_CONNECTION_TIMEOUT_MS,
    statement_timeout: POSTGRES_STATEMENT_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The next query reports the outage.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

export function createDialect(config: Pick<Config, 'databaseUrl' | 'dataDirectory'>): Dialect {
  return config.databaseUrl
    ? createPostgresDialect(config.databaseUrl)
    : createSqliteDialect(config.dataDirectory);
}

/** `secure_delete` overwrites the database file only; SQLite's log retains old pages until this runs. */
export async function truncateWriteAheadLog({
  config,
  database,
}: {
  config: Config;
  database: Database;
}): Promise<void> {
  if (config.databaseUrl) return;
  await database.connection().execute(async (connection) => {
    // Waiting for a backup's read would block the event loop. The next purge truncates instead.
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      await sql`pragma wal_checkpoint(truncate)`.execute(connection);
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(SQLITE_BUSY_TIMEOUT_MS)}`.execute(connection);
    }
  });
}

/** Opening a missing SQLite database would create it; PostgreSQL refuses the connection itself. */
export function assertDatabaseExists({ databaseUrl, dataDirectory }: Config): void {
  if (!databaseUrl && !existsSync(getSqlitePath(dataDirectory))) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} has no database`);
  }
}

export function assertBackupSupported({ databaseUrl }: Config): void {
  if (databaseUrl) {
    throw new Error('DATABASE_URL is set: use pg_dump and pg_restore, as described in docs/operations.md');
  }
}

export function isDatabaseFull(error: Error & { code?: string }): boolean {
  return DISK_FULL_CODE_PATTERN.test(error.code ?? '');
}

export function isDatabaseOutage(error: Error & { code?: string }): boolean {
  return OUTAGE_CODE_PATTERN.test(error.code ?? '') || OUTAGE_MESSAGE_PATTERN.test(error.message);
}
