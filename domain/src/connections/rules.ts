import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';
import { getDefaultCharLimit } from '../validation/destination-rules';
import type { ManualInput, UpdateConnectionInput } from './inputs';
import {
  type Category,
  type Connection,
  type Destination,
  getDestination,
  type Network,
  type Preset,
  presetSchema,
} from './schemas';

export const CATEGORY_BY_NETWORK: Record<Network, Category> = {
  feed_a: 'social',
  feed_b: 'social',
  viber: 'chat',
  line: 'chat',
  twitch_chat: 'chat',
  video: 'video',
  manual: 'manual',
};

export function isPreset(destination: Destination): destination is Preset {
  return presetSchema.safeParse(destination).success;
}

/** How many of a connection's scheduled versions are listed before it is disconnected. */
export const LISTED_VERSION_COUNT = 20;

type NewConnection = Pick<Connection, 'id' | 'workspaceId' | 'network' | 'displayName'> &
  Partial<Pick<Connection, 'preset' | 'externalId' | 'serverUrl' | 'charLimit' | 'serverLimits'>>;

export function createConnectionRecord(fields: NewConnection, now: Instant): Connection {
  const { id, workspaceId, network, displayName, preset = null } = fields;
  return {
    id,
    workspaceId,
    network,
    preset,
    category: CATEGORY_BY_NETWORK[network],
    displayName,
    externalId: fields.externalId ?? '',
    serverUrl: fields.serverUrl ?? null,
    status: 'active',
    charLimit: fields.charLimit ?? getDefaultCharLimit(getDestination({ network, preset })),
    serverLimits: fields.serverLimits ?? {},
    createdAt: now,
  };
}

export function createManualConnection(
  input: ManualInput & { id: string },
  workspaceId: string,
  now: Instant,
): Connection {
  const charLimit = input.preset === 'custom' ? input.charLimit : undefined;
  return createConnectionRecord({ ...input, workspaceId, charLimit }, now);
}

export function applyConnectionChanges(
  connection: Connection,
  changes: UpdateConnectionInput,
): Connection {
  const { displayName = connection.displayName, charLimit = connection.charLimit } = changes;
  if (charLimit !== connection.charLimit && connection.preset !== 'custom') {
    const message = `charLimit can be set only when preset is custom (preset=${connection.preset})`;
    throw new DomainError('invalid_request', message, { field: 'charLimit' });
  }
  return { ...connection, displayName, charLimit };
}

/** Versions were approved for one account, so reconnecting must not point them at another. */
export function requireSameAccount(
  connection: Connection,
  account: Pick<Connection, 'network' | 'serverUrl' | 'externalId'>,
): void {
  const { network, serverUrl, externalId } = connection;
  if (
    network !== account.network ||
    serverUrl !== account.serverUrl ||
    externalId !== account.externalId
  ) {
    throw new DomainError(
      'account_mismatch',
      `credentials belong to another account (expected=${externalId}, actual=${account.externalId})`,
      { name: connection.displayName },
    );
  }
}
