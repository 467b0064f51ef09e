import { once } from 'node:events';
import net from 'node:net';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { getSqlitePath } from '../../src/database/dialect';
import { createSentCalendar } from '../support/test-calendars';
import { createTestServer } from '../support/test-server';
import { createTestStorage } from '../support/test-storage';

/** Connects through a TCP proxy, which drops every connection during the outage. */
async function createInterruptiblePostgres(storage: NodeJS.ProcessEnv) {
  const { host, port } = new pg.Client(storage.DATABASE_URL);
  const upstreamAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  const proxy = net.createServer((client) => {
    const upstream = net.connect(upstreamAddress);
    for (const socket of [client, upstream]) sockets.add(socket.on('error', () => socket.destroy()));
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const proxyUrl = new URL(storage.DATABASE_URL);
  proxyUrl.searchParams.delete('host');
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    server: await createTestServer({ storage: { ...storage, DATABASE_URL: proxyUrl.href } }),
    startOutage() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    endOutage: () => once(proxy.listen(Number(proxyUrl.port), '127.0.0.1'), 'listening'),
  };
}

/** Another connection holds the write lock during the outage. */
async function createInterruptibleSqlite(storage: NodeJS.ProcessEnv) {
  const server = await createTestServer({ storage });
  await sql`PRAGMA busy_timeout = 0`.execute(server.database);
  const otherConnection = new Sqlite(getSqlitePath(server.config.dataDirectory));
  return {
    server,
    startOutage: () => otherConnection.exec('BEGIN EXCLUSIVE'),
    endOutage: () => otherConnection.close(),
  };
}

test('answers 503 during a database outage, and recovers without a restart', async () => {
  const storage = await createTestStorage();
  const createInterruptibleServer = storage.DATABASE_URL
    ? createInterruptiblePostgres
    : createInterruptibleSqlite;
  const { server, startOutage, endOutage } = await createInterruptibleServer(storage);
  const { recipientClient } = await createSentCalendar({ server, currentDay: 1 });

  startOutage();
  const outageResponses = [await recipientClient.openDoor(1), await recipientClient.openDoor(1)];
  await endOutage();

  const expectedResponse = { statusCode: 503, body: { code: 'DATABASE_UNAVAILABLE' } };
  expect(outageResponses).toMatchObject([expectedResponse, expectedResponse]);
  expect((await recipientClient.openDoor(1)).statusCode).toBe(200);
});
