import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import type { AuthorizableNetwork } from '../publishers/connector';

export interface ConnectionTables {
  connections: Connection;
  /** A separate table, so that no query for connections can return a credential. */
  connection_credentials: {
    connectionId: string;
    /** Equal for all connections, in any workspace, that sign in as the same account. */
    accountKey: string;
    encryptedCredentials: string;
    /** Changes whenever the credentials do, but not when they are only encrypted again. */
    credentialsId: string;
    refreshLockedUntil: Instant | null;
    nextCheckAt: Instant;
  };
  /** Authorizations that an owner has begun and not yet completed. */
  connection_authorizations: {
    stateHash: string;
    workspaceId: string;
    userId: string;
    /** The connection being reconnected, if any. */
    connectionId: string | null;
    network: AuthorizableNetwork;
    encryptedSession: string;
    expiresAt: Instant;
  };
  /** This server's OAuth registration at each Mastodon server. */
  mastodon_apps: { serverUrl: string; redirectUri: string; encryptedApp: string };
}
