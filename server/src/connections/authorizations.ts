import { DomainError } from '@yonkoma/domain/common/errors';
import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type {
  BeginAuthorizationInput,
  CompleteAuthorizationInput,
} from '@yonkoma/domain/connections/inputs';
import { requireSameAccount } from '@yonkoma/domain/connections/rules';
import type { Authorization, Connection } from '@yonkoma/domain/connections/schemas';

import { decryptCredentials, encryptCredentials } from '../security/credentials';
import { generateToken, hashToken } from '../security/tokens';
import { callNetwork, type ConnectionDependencies, getAuthorizer } from './network-calls';
import { getConnection } from './repository';
import { saveAccount } from './service';

const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;

export async function beginAuthorization(
  dependencies: ConnectionDependencies,
  input: BeginAuthorizationInput,
  { userId, workspaceId }: Actor,
): Promise<Authorization> {
  const { database, config, clock } = dependencies;
  const { network, connectionId = null } = input;
  if (connectionId && (await getConnection(database, connectionId)).workspaceId !== workspaceId) {
    throw new DomainError('not_found', 'connection does not exist');
  }
  const state = generateToken();
  const stateHash = hashToken(state);
  const { url, channels, session } = await callNetwork(dependencies, (context) =>
    getAuthorizer(dependencies, network).begin(input, state, context),
  );
  await database
    .insertInto('connection_authorizations')
    .values({
      stateHash,
      workspaceId,
      userId,
      connectionId,
      network,
      encryptedSession: encryptCredentials(config.encryptionKeys, stateHash, session),
      expiresAt: addMilliseconds(clock.now(), AUTHORIZATION_LIFETIME_MS),
    })
    .execute();
  return { state, url, channels };
}

/** Only the owner who began the authorization can complete it, and only once. */
export async function completeAuthorization(
  dependencies: ConnectionDependencies,
  { state, code }: CompleteAuthorizationInput,
  actor: Actor,
): Promise<Connection> {
  const { database, config, clock } = dependencies;
  const stateHash = hashToken(state);
  const authorization = await database
    .deleteFrom('connection_authorizations')
    .where('stateHash', '=', stateHash)
    .where('userId', '=', actor.userId)
    .where('workspaceId', '=', actor.workspaceId)
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!authorization)
    throw new DomainError('authorization_expired', 'state is unknown, used or expired');
  const { network, connectionId, encryptedSession } = authorization;
  const session = decryptCredentials(config.encryptionKeys, stateHash, encryptedSession);
  const account = await callNetwork(dependencies, (context) =>
    getAuthorizer(dependencies, network).complete(session, code, context),
  );
  if (connectionId)
    requireSameAccount(await getConnection(database, connectionId), { ...account, network });
  return saveAccount(dependencies, network, account, actor);
}
