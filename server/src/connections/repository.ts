import { randomUUID } from 'node:crypto';

import { requireFound } from '@yonkoma/domain/common/errors';
import { addMilliseconds, DAY_MS, type Instant } from '@yonkoma/domain/common/instants';
import { LISTED_VERSION_COUNT } from '@yonkoma/domain/connections/rules';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import type { Database, Transaction } from '../database/database';
import { compileQuery, prepareLookup } from '../database/prepared';
import type { VerifiedAccount } from '../publishers/connector';
import { encryptCredentials } from '../security/credentials';
import { selectVersionSummaries } from '../versions/summaries';

export const listConnections = prepareLookup<Connection>((database, workspaceId) =>
  database
    .selectFrom('connections')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .orderBy('createdAt')
    .orderBy('id'),
);

const queryConnection = prepareLookup((database, id) =>
  database.selectFrom('connections').selectAll().where('id', '=', id),
);

export async function findConnection(
  database: Database,
  id: string,
): Promise<Connection | undefined> {
  const [connection] = await queryConnection(database, id);
  return connection;
}

export async function getConnection(database: Database, id: string): Promise<Connection> {
  return requireFound(await findConnection(database, id), 'connection');
}

export async function lockConnection(transaction: Transaction, id: string): Promise<Connection> {
  const selection = transaction.selectFrom('connections').selectAll().where('id', '=', id);
  return requireFound(await selection.forNoKeyUpdate().executeTakeFirst(), 'connection');
}

export function lockConnectionToSameAccount(
  transaction: Transaction,
  { workspaceId, network, serverUrl, externalId }: Connection,
): Promise<Connection | undefined> {
  return transaction
    .selectFrom('connections')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('network', '=', network)
    .where('serverUrl', 'is not distinct from', serverUrl)
    .where('externalId', '=', externalId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns false when the id, or a connection to the same account, exists. */
export async function insertConnection(
  transaction: Transaction,
  connection: Connection,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('connections')
    .values(connection)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateConnection(
  database: Database,
  id: string,
  changes: Partial<Pick<Connection, 'displayName' | 'status' | 'charLimit' | 'serverLimits'>>,
): Promise<Connection> {
  return database
    .updateTable('connections')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getNextCheckTime(now: Instant): Instant {
  return addMilliseconds(now, DAY_MS);
}

export async function saveCredentials(
  transaction: Transaction,
  encryptionKeys: Buffer[],
  { id: connectionId, network }: Connection,
  { serverUrl, accountId, credentials }: VerifiedAccount,
  now: Instant,
): Promise<void> {
  const values = {
    accountKey: JSON.stringify([network, serverUrl, accountId]),
    encryptedCredentials: encryptCredentials(encryptionKeys, connectionId, credentials),
    credentialsId: randomUUID(),
    refreshLockedUntil: null,
    nextCheckAt: getNextCheckTime(now),
  };
  await transaction
    .insertInto('connection_credentials')
    .values({ connectionId, ...values })
    .onConflict((conflict) => conflict.column('connectionId').doUpdateSet(values))
    .execute();
}

export function deleteCredentials(transaction: Transaction, connectionId: string) {
  return transaction
    .deleteFrom('connection_credentials')
    .where('connectionId', '=', connectionId)
    .returning(['accountKey', 'encryptedCredentials'])
    .executeTakeFirst();
}

export async function isAccountConnected(database: Database, accountKey: string): Promise<boolean> {
  const row = await database
    .selectFrom('connection_credentials')
    .select('connectionId')
    .where('accountKey', '=', accountKey)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

const queryScheduledVersions = compileQuery(
  (database, { connectionId }: { connectionId: string }) =>
    selectVersionSummaries(database)
      .where('versions.connectionId', '=', connectionId)
      .where('versions.status', '=', 'scheduled')
      .orderBy('versions.scheduledAt')
      .limit(LISTED_VERSION_COUNT),
);

const queryScheduledCount = compileQuery((database, { connectionId }: { connectionId: string }) =>
  database
    .selectFrom('versions')
    .select(({ fn }) => fn.countAll<number>().as('totalCount'))
    .where('connectionId', '=', connectionId)
    .where('status', '=', 'scheduled'),
);

export async function listScheduledVersions(database: Database, connectionId: string) {
  const [items, [count]] = await Promise.all([
    queryScheduledVersions(database, { connectionId }),
    queryScheduledCount(database, { connectionId }),
  ]);
  return { items, totalCount: requireFound(count, 'connection').totalCount };
}
