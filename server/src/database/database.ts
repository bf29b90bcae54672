import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Tables } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const POOL_SIZE = 16;

/** Rows carry instants as ISO 8601 strings and counts as numbers, as the domain does. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    types: createTypeParsers(),
  });
  // Without these listeners, a connection that PostgreSQL closes ends the process.
  const logConnectionError = (error: Error) =>
    logger.error({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
