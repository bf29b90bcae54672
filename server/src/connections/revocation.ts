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

/** Call it in the transaction that deletes the workspace, before the delete. */
export async function enqueueRevocations(
  transaction: Transaction,
  workspaceId: string,
  now: Instant,
): Promise<void> {
  const revocations = await transaction
    .selectFrom('connections')
    .innerJoin('connection_credentials', 'connectionId', 'connections.id')
    .select(['id', 'network', 'serverUrl', 'accountKey', 'encryptedCredentials'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  for (const revocation of revocations) {
    await enqueueTask(transaction, revokeCredentialsTask.name, revocation, { runAt: now });
  }
}
