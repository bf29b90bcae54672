import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createConnectionEvent } from '@yonkoma/domain/connections/events';
import { sql } from 'kysely';
import type { z } from 'zod';

import { recordEvent } from '../activity/record-event';
import { prepareQuery } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { PublishError } from '../publishers/publish-error';
import { decryptCredentials, encryptCredentials } from '../security/credentials';

/** One connection's credentials, for the length of one attempt or check. */
export interface CredentialStore {
  /** Throws `reconnect_required` once the connection has been disconnected. */
  read<Credentials>(schema: z.ZodType<Credentials>): Promise<Credentials>;
  /**
   * Replaces the credentials that were last read with the result of `exchange`. One exchange runs
   * at a time across all processes; a caller that waited for another receives that one's result.
   */
  refresh<Credentials>(
    schema: z.ZodType<Credentials>,
    exchange: (credentials: Credentials) => Promise<Credentials>,
  ): Promise<Credentials>;
  /**
   * Marks the connection expired, unless its credentials were replaced after the last read.
   * Returns false in that case: the refusal concerned credentials that are no longer in use.
   */
  expireConnection(): Promise<boolean>;
}

type StoreDependencies = Pick<Dependencies, 'database' | 'config' | 'clock'>;

/** Longer than a request's timeout, so that only a dead process loses the lock. */
const REFRESH_LOCK_DURATION = sql`interval '40 seconds'`;
const REFRESH_POLL_INTERVAL_MS = 100;
const WRITE_RETRY_INTERVAL_MS = 500;
const MAX_WRITE_COUNT = 120;

const queryCredentials = prepareQuery((database, { connectionId }: { connectionId: string }) =>
  database
    .selectFrom('connection_credentials')
    .select(['encryptedCredentials', 'credentialsId'])
    .where('connectionId', '=', connectionId),
);

export function createCredentialStore(
  { database, config, clock }: StoreDependencies,
  connectionId: string,
): CredentialStore {
  let lastReadId: string | null = null;

  const updateIfUnchanged = (credentialsId: string | null) =>
    database
      .updateTable('connection_credentials')
      .where('connectionId', '=', connectionId)
      .where('credentialsId', '=', credentialsId);

  async function read<Credentials>(schema: z.ZodType<Credentials>): Promise<Credentials> {
    const [row] = await queryCredentials(database, { connectionId });
    if (!row) {
      const message = `connection has no credentials (connectionId=${connectionId})`;
      throw new PublishError('reconnect_required', message);
    }
    lastReadId = row.credentialsId;
    return schema.parse(
      decryptCredentials(config.encryptionKeys, connectionId, row.encryptedCredentials),
    );
  }

  // A row lock would hold a pooled database connection for as long as a slow network takes.
  async function acquireRefreshLock(credentialsId: string | null): Promise<boolean> {
    const { numUpdatedRows } = await updateIfUnchanged(credentialsId)
      .set({ refreshLockedUntil: sql`now() + ${REFRESH_LOCK_DURATION}` })
      .where(sql<boolean>`coalesce("refreshLockedUntil" < now(), true)`)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  /** Outlasts a restart of the database, because the network has already revoked the old tokens. */
  async function storeRefreshed(staleId: string | null, credentials: unknown): Promise<void> {
    const update = updateIfUnchanged(staleId).set({
      encryptedCredentials: encryptCredentials(config.encryptionKeys, connectionId, credentials),
      credentialsId: randomUUID(),
      refreshLockedUntil: null,
    });
    for (let writeCount = 1; ; writeCount += 1) {
      try {
        await update.execute();
        return;
      } catch (error) {
        if (writeCount === MAX_WRITE_COUNT) throw error;
        await setTimeout(WRITE_RETRY_INTERVAL_MS);
      }
    }
  }

  return {
    read,

    async refresh(schema, exchange) {
      const staleId = lastReadId;
      let credentials = await read(schema);
      while (!(await acquireRefreshLock(staleId))) {
        if (lastReadId !== staleId) return credentials;
        await setTimeout(REFRESH_POLL_INTERVAL_MS);
        credentials = await read(schema);
      }
      try {
        await storeRefreshed(staleId, await exchange(credentials));
      } catch (error) {
        await updateIfUnchanged(staleId).set({ refreshLockedUntil: null }).execute();
        throw error;
      }
      return read(schema);
    },

    expireConnection: () =>
      database.transaction().execute(async (transaction) => {
        const connection = await transaction
          .selectFrom('connections')
          .selectAll()
          .where('id', '=', connectionId)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (connection?.status !== 'active') return true;
        const current = await transaction
          .selectFrom('connection_credentials')
          .select('credentialsId')
          .where('connectionId', '=', connectionId)
          .executeTakeFirst();
        if (lastReadId !== null && current?.credentialsId !== lastReadId) return false;
        await transaction
          .updateTable('connections')
          .set({ status: 'expired' })
          .where('id', '=', connectionId)
          .execute();
        await recordEvent(
          transaction,
          createConnectionEvent('connection_expired', connection, null, clock.now()),
        );
        return true;
      }),
  };
}
