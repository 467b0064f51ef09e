import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

async function executeAdminStatement(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement);
  await client.end();
}

async function createPostgresDatabase(serverUrl: string) {
  const databaseName = `test_${randomUUID().replaceAll('-', '')}`;
  await executeAdminStatement(serverUrl, `CREATE DATABASE ${databaseName}`);
  onTestFinished(() => executeAdminStatement(serverUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`));
  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = databaseName;
  return databaseUrl.href;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'advent-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * Returns the environment variables of an empty data directory and database, both deleted after
 * the test. The database is on PostgreSQL when TEST_DATABASE_URL is set.
 */
export async function createTestStorage() {
  const dataDirectory = await createTemporaryDirectory();
  const serverUrl = process.env.TEST_DATABASE_URL;
  return {
    DATA_DIRECTORY: dataDirectory,
    DATABASE_URL: serverUrl ? await createPostgresDatabase(serverUrl) : '',
  };
}
