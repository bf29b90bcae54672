import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/yonkoma_dev';

export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile();
}

/** `DATABASE_URL` from the environment or from `.env`, or else the development default. */
export function getDatabaseUrl(): string {
  loadEnvironmentFile();
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runAsAdministrator(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runAsAdministrator(databaseUrl, async (client) => {
    const { rowCount } = await client.query('select 1 from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

/** A commit then does not wait for the disk. Only a crash of PostgreSQL itself can lose it. */
export function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runAsAdministrator(databaseUrl, (client) =>
    client.query(`alter database ${name} set synchronous_commit = off`),
  );
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `yonkoma_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      runAsAdministrator(url, (client) => client.query(`drop database ${name} with (force)`)),
  };
}
