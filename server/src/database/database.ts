import {
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  sql,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { getStatementName } from './prepared';
import type { Tables } from './tables';
import { createTypeParsers, setInstantFormat } from './type-parsers';

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const POOL_SIZE = 16;

/** Without these probes, a query waits for ever for a server that has gone without closing. */
export const KEEP_ALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

/** PostgreSQL then ends the session, so that a frozen process cannot keep its row locks. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;
const EXTENDED_IDLE_TRANSACTION_TIMEOUT_MS = 300_000;

/** PostgreSQL's answer to a named `select *` once a migration has changed the table's columns. */
const STALE_STATEMENT_CODE = '0A000';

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
  // Without this listener on the pool and its clients, a connection that PostgreSQL closes ends the process.
  const logConnectionError = (error: Error) =>
    logger.error({ err: error }, 'database connection failed');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    ...KEEP_ALIVE_OPTIONS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook, though its type returns void.
    onConnect: (client) => setInstantFormat(client.on('error', logConnectionError)),
  });
  pool.on('error', logConnectionError);

  // Kysely keeps one connection object for each client object that it is given.
  const wrapperByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const wrapper = wrapperByClient.get(client) ?? addStatementNames(client);
    wrapperByClient.set(client, wrapper);
    return wrapper;
  }
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return new Kysely<Tables>({ dialect: createDialect(databaseUrl, logger) });
}

/** For a transaction that computes for seconds between statements, and longer on a busy process. */
export async function extendIdleTimeout(transaction: Transaction): Promise<void> {
  const timeoutMs = sql.lit(EXTENDED_IDLE_TRANSACTION_TIMEOUT_MS);
  await sql`set local idle_in_transaction_session_timeout = ${timeoutMs}`.execute(transaction);
}
