import { randomBytes } from 'node:crypto';
import type { Database } from '../database/tables';

const SECRET_NAME = 'signing';

/** The first host to start creates the secret, and every host reads that value. */
export async function loadSigningSecret(database: Database): Promise<string> {
  await database
    .insertInto('secrets')
    .values({ name: SECRET_NAME, value: randomBytes(32).toString('hex') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await database
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', SECRET_NAME)
    .executeTakeFirstOrThrow();
  return value;
}
