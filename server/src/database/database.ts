import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { getStatementName } from './prepared';
import type { Tables } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const POOL_SIZE = 16;

/** PostgreSQL's answer to a named `select *` once a migration has changed the table's columns. */
const STALE_STATEMENT_CODE = '0A000';

/** Rows carry instants as ISO 8601 strings and counts as numbers, as the domain does. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

/** Kysely passes no statement names to pg, so this adds them. */
function addStatementNames(client: pg.PoolClient): PostgresPoolClient {
  let hasStaleStatement = false;
  async function runQuery(text: string, values: unknown[]) {
    const name = getStatementName(text);
    try {
      return await client.query(name ? { name, text } : text, values);
    } catch (error) {
      hasStaleStatement ||= (error as pg.DatabaseError).code === STALE_STATEMENT_CODE;
      throw error;
    }
  }
  return {
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: (isBroken?: boolean) => client.release(isBroken || hasStaleStatement),
  };
}

export function createDialect(databaseUrl: string, logger: Logger): PostgresDialect {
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
  return new PostgresDialect({
    pool: { connect: async () => addStatementNames(await pool.connect()), end: () => pool.end() },
  });
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return new Kysely<Tables>({ dialect: createDialect(databaseUrl, logger) });
}
