import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const dataDirectory = mkdtempSync(join(tmpdir(), 'advent-app-test-'));
process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));
// The channel closes when the Jest worker ends, however it ends.
process.on('disconnect', () => process.exit());

delete process.env.DATABASE_URL;
Object.assign(process.env, {
  HOST: '127.0.0.1',
  PORT: '0',
  DATA_DIRECTORY: dataDirectory,
  SEED_DEMOS: 'false',
  RATE_LIMIT_PER_CLIENT: '60000',
});
await import('../../../server/dev/main.ts');
