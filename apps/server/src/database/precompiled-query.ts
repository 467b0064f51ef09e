import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './tables';

/**
 * Compiles a query once per database instead of once per call, for the recipient read.
 * `key` must be the only parameter of the query that `buildQuery` returns.
 */
export function precompileQuery<Row>(
  buildQuery: (database: Database, key: string) => Compilable<Row>,
): (database: Database, key: string) => Promise<Row[]> {
  const compiledQueries = new WeakMap<Database, CompiledQuery<Row>>();
  return async (database, key) => {
    const compiledQuery = compiledQueries.get(database) ?? buildQuery(database, key).compile();
    compiledQueries.set(database, compiledQuery);
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters: [key] });
    return rows;
  };
}
