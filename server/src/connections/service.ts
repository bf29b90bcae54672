import { randomUUID } from 'node:crypto';

import { DomainError } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { createConnectionEvent } from '@yonkoma/domain/connections/events';
import type {
  CredentialInput,
  ManualInput,
  UpdateConnectionInput,
} from '@yonkoma/domain/connections/inputs';
import {
  applyConnectionChanges,
  createConnectionRecord,
  createManualConnection,
  requireSameAccount,
} from '@yonkoma/domain/connections/rules';
import type { AutomaticNetwork, Connection } from '@yonkoma/domain/connections/schemas';

import { recordEvent } from '../activity/record-event';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import type { VerifiedAccount } from '../publishers/connector';
import { callNetwork, type ConnectionDependencies, getConnector } from './network-calls';
import {
  deleteCredentials,
  findConnection,
  getConnection,
  insertConnection,
  lockConnection,
  lockConnectionToSameAccount,
  saveCredentials,
  updateConnection,
} from './repository';
import { revokeCredentials } from './revocation';

/** Inserts the connection with its event and returns true, or returns false if it exists. */
async function addConnection(
  transaction: Transaction,
  connection: Connection,
  actor: Actor,
): Promise<boolean> {
  if (!(await insertConnection(transaction, connection))) return false;
  await recordEvent(
    transaction,
    createConnectionEvent('connection_added', connection, actor.userId, connection.createdAt),
  );
  return true;
}

async function reactivateConnection(
  transaction: Transaction,
  connection: Connection,
  actor: Actor,
  now: Instant,
): Promise<Connection> {
  if (connection.status === 'active') return connection;
  await recordEvent(
    transaction,
    createConnectionEvent('connection_reconnected', connection, actor.userId, now),
  );
  return updateConnection(transaction, connection.id, { status: 'active' });
}

/** Adds a connection to the account or, if the workspace has one, reconnects it. */
export function saveAccount(
  { database, config, clock }: ConnectionDependencies,
  network: AutomaticNetwork,
  account: VerifiedAccount,
  actor: Actor,
  id: string = randomUUID(),
): Promise<Connection> {
  const now = clock.now();
  const newConnection = createConnectionRecord(
    { ...account, id, network, workspaceId: actor.workspaceId },
    now,
  );
  return database.transaction().execute(async (transaction) => {
    await addConnection(transaction, newConnection, actor);
    const connection = await lockConnectionToSameAccount(transaction, newConnection);
    if (!connection)
      throw new DomainError('id_conflict', `id belongs to another connection (id=${id})`);
    await saveCredentials(transaction, config.encryptionKeys, connection, account, now);
    await reactivateConnection(transaction, connection, actor, now);
    const { charLimit, serverLimits } = newConnection;
    return updateConnection(transaction, connection.id, { charLimit, serverLimits });
  });
}

function verifyCredentials(
  dependencies: ConnectionDependencies,
  input: CredentialInput,
): Promise<VerifiedAccount> {
  return callNetwork(dependencies, (context) =>
    getConnector(dependencies, input.network).verify(input, context),
  );
}

export async function createConnection(
  dependencies: ConnectionDependencies,
  input: CredentialInput | ManualInput,
  actor: Actor,
): Promise<Connection> {
  const { database, clock } = dependencies;
  const { id = randomUUID() } = input;
  if (input.network === 'manual') {
    const connection = createManualConnection({ ...input, id }, actor.workspaceId, clock.now());
    await database
      .transaction()
      .execute((transaction) => addConnection(transaction, connection, actor));
  } else if (!(await findConnection(database, id))) {
    return saveAccount(
      dependencies,
      input.network,
      await verifyCredentials(dependencies, input),
      actor,
      id,
    );
  }
  const connection = await getConnection(database, id);
  requireReplay(id, connection.workspaceId === actor.workspaceId);
  return connection;
}

export async function reconnect(
  dependencies: ConnectionDependencies,
  id: string,
  input: CredentialInput | undefined,
  actor: Actor,
): Promise<Connection> {
  const { database, clock } = dependencies;
  const connection = await getConnection(database, id);
  if (connection.network === 'manual') {
    return database
      .transaction()
      .execute(async (transaction) =>
        reactivateConnection(
          transaction,
          await lockConnection(transaction, id),
          actor,
          clock.now(),
        ),
      );
  }
  if (!input)
    throw new DomainError(
      'credentials_required',
      `credentials are required (network=${connection.network})`,
    );
  const account = await verifyCredentials(dependencies, input);
  requireSameAccount(connection, { ...account, network: input.network });
  return saveAccount(dependencies, input.network, account, actor);
}

export function editConnection(
  { database }: ConnectionDependencies,
  id: string,
  changes: UpdateConnectionInput,
): Promise<Connection> {
  return database.transaction().execute(async (transaction) => {
    const { displayName, charLimit } = applyConnectionChanges(
      await lockConnection(transaction, id),
      changes,
    );
    return updateConnection(transaction, id, { displayName, charLimit });
  });
}

export async function disconnect(
  dependencies: ConnectionDependencies,
  id: string,
  actor: Actor,
): Promise<Connection> {
  const { database, clock } = dependencies;
  const deletedCredentials = await database.transaction().execute(async (transaction) => {
    const connection = await lockConnection(transaction, id);
    if (connection.status === 'revoked') return null;
    await updateConnection(transaction, id, { status: 'revoked' });
    await recordEvent(
      transaction,
      createConnectionEvent('connection_disconnected', connection, actor.userId, clock.now()),
    );
    return deleteCredentials(transaction, id);
  });
  const connection = await getConnection(database, id);
  if (deletedCredentials)
    await revokeCredentials(dependencies, { ...connection, ...deletedCredentials });
  return connection;
}
