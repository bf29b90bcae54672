import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import type { Transaction } from '../database/database';
import { decryptCredentials } from '../security/credentials';
import { enqueueTask, type Task } from '../worker/tasks';
import { type ConnectionDependencies, getConnector } from './network-calls';
import { isAccountConnected } from './repository';

/** The credentials of a connection, after their row was deleted. */
interface Revocation extends Pick<Connection, 'id' | 'network' | 'serverUrl'> {
  accountKey: string;
  encryptedCredentials: string;
}

/**
 * Revokes the token unless another connection uses its account, which may hold the same token. The
 * stored copy is already deleted, so a failure is only logged.
 */
export async function revokeCredentials(
  dependencies: ConnectionDependencies,
  { id, network, serverUrl, accountKey, encryptedCredentials }: Revocation,
): Promise<void> {
  const { database, config, logger } = dependencies;
  if (network === 'manual' || (await isAccountConnected(database, accountKey))) return;
  try {
    const credentials = decryptCredentials(config.encryptionKeys, id, encryptedCredentials);
    await getConnector(dependencies, network).revoke?.({ serverUrl }, credentials);
  } catch (error) {
    logger.warn({ err: error, connectionId: id }, 'token revocation failed');
  }
}

export const revokeCredentialsTask: Task<Revocation> = {
  name: 'revoke_credentials',
  run: revokeCredentials,
};

/** Disconnects each connection of a workspace, and leaves the calls to its network to the worker. */
export async function disconnectWorkspace(
  transaction: Transaction,
  workspaceId: string,
  now: Instant,
): Promise<void> {
  await transaction
    .updateTable('connections')
    .set({ status: 'revoked' })
    .where('workspaceId', '=', workspaceId)
    .execute();
  const revocations = await transaction
    .deleteFrom('connection_credentials')
    .using('connections')
    .whereRef('connectionId', '=', 'connections.id')
    .where('workspaceId', '=', workspaceId)
    .returning(['id', 'network', 'serverUrl', 'accountKey', 'encryptedCredentials'])
    .execute();
  for (const revocation of revocations) {
    await enqueueTask(transaction, revokeCredentialsTask.name, revocation, { runAt: now });
  }
}
