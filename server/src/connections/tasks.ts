import { HOUR_MS } from '@yonkoma/domain/common/instants';

import type { Dependencies } from '../dependencies';
import { hasFailureCode, PublishError } from '../publishers/publish-error';
import {
  decryptCredentials,
  encryptCredentials,
  getCurrentKeyPrefix,
  canDecrypt,
} from '../security/credentials';
import { enqueueTask, type Task, type TaskGroup } from '../worker/tasks';
import { createCredentialStore } from './credential-store';
import { getConnector } from './network-calls';
import { findConnection, getNextCheckTime, updateConnection } from './repository';
import { revokeCredentialsTask } from './revocation';

/** Behind posts that are due. */
const CHECK_PRIORITY = 10;

const checkConnectionTask: Task<{ connectionId: string }> = {
  name: 'check_connection',
  async run(dependencies, { connectionId }) {
    const { database, clock, logger } = dependencies;
    const connection = await findConnection(database, connectionId);
    if (connection?.status !== 'active' || connection.network === 'manual') return;
    const credentials = createCredentialStore(dependencies, connectionId);
    try {
      const limits = await getConnector(dependencies, connection.network).check(
        connection,
        credentials,
      );
      const { charLimit = connection.charLimit, serverLimits = connection.serverLimits } = limits;
      await updateConnection(database, connectionId, { charLimit, serverLimits });
      await database
        .updateTable('connection_credentials')
        .set({ nextCheckAt: getNextCheckTime(clock.now()) })
        .where('connectionId', '=', connectionId)
        .execute();
    } catch (error) {
      // Any other failure says nothing about the credential, and the check stays due.
      if (hasFailureCode(error, 'reconnect_required')) await credentials.expireConnection();
      else
        logger[error instanceof PublishError ? 'warn' : 'error'](
          { err: error, connectionId },
          'connection check failed',
        );
    }
  },
};

/** Twitch requires its tokens to be validated at startup and hourly; the rest are checked daily. */
async function enqueueDueChecks({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  const dueConnections = await database
    .selectFrom('connections')
    .innerJoin('connection_credentials', 'connectionId', 'connections.id')
    .select('connectionId')
    .where('status', '=', 'active')
    .where((where) => where('network', '=', 'twitch_chat').or('nextCheckAt', '<=', now))
    .execute();
  for (const payload of dueConnections) {
    const key = `${checkConnectionTask.name}:${payload.connectionId}`;
    await enqueueTask(database, checkConnectionTask.name, payload, {
      runAt: now,
      key,
      priority: CHECK_PRIORITY,
    });
  }
}

/** Moves credentials to the first key, after which the operator can remove the others. */
export async function reencryptCredentials({
  database,
  config: { encryptionKeys },
  logger,
}: Pick<Dependencies, 'database' | 'config' | 'logger'>): Promise<void> {
  const rows = await database
    .selectFrom('connection_credentials')
    .select(['connectionId', 'encryptedCredentials'])
    .where('encryptedCredentials', 'not like', `${getCurrentKeyPrefix(encryptionKeys)}%`)
    .execute();
  for (const { connectionId, encryptedCredentials } of rows) {
    if (!canDecrypt(encryptionKeys, encryptedCredentials)) {
      logger.error({ connectionId }, 'no encryption key can decrypt the credentials');
      continue;
    }
    const credentials = decryptCredentials(encryptionKeys, connectionId, encryptedCredentials);
    await database
      .updateTable('connection_credentials')
      .set({ encryptedCredentials: encryptCredentials(encryptionKeys, connectionId, credentials) })
      .where('connectionId', '=', connectionId)
      .where('encryptedCredentials', '=', encryptedCredentials)
      .execute();
  }
}

async function deleteExpiredAuthorizations({ database, clock }: Dependencies): Promise<void> {
  await database
    .deleteFrom('connection_authorizations')
    .where('expiresAt', '<=', clock.now())
    .execute();
}

export const connectionTasks: TaskGroup = {
  queuedTasks: [checkConnectionTask, revokeCredentialsTask],
  periodicTasks: [
    { name: 'enqueue_connection_checks', intervalMs: HOUR_MS, run: enqueueDueChecks },
    { name: 'reencrypt_credentials', intervalMs: HOUR_MS, run: reencryptCredentials },
    {
      name: 'delete_expired_authorizations',
      intervalMs: HOUR_MS,
      run: deleteExpiredAuthorizations,
    },
  ],
};
