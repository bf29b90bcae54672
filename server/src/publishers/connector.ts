import type { BeginAuthorizationInput, CredentialInput } from '@yonkoma/domain/connections/inputs';
import type {
  Authorization,
  AutomaticNetwork,
  Connection,
  ServerLimits,
} from '@yonkoma/domain/connections/schemas';

import type { CredentialStore } from '../connections/credential-store';
import type { MastodonAppStore } from '../connections/mastodon-app-store';

export type AuthorizableNetwork = BeginAuthorizationInput['network'];

export type CredentialInputFor<N extends AutomaticNetwork> = Extract<
  CredentialInput,
  { network: N }
>;
export type AuthorizationInputFor<N extends AuthorizableNetwork> = Extract<
  BeginAuthorizationInput,
  { network: N }
>;

export interface PublishedLimits {
  charLimit?: number;
  serverLimits?: ServerLimits;
}

/** A destination that the network has confirmed, with the credentials that post to it. */
export interface VerifiedAccount extends PublishedLimits {
  /** The feed, channel or group that receives the posts. */
  externalId: string;
  /** The account that the credentials sign in as. */
  accountId: string;
  displayName: string;
  serverUrl: string | null;
  credentials: object;
}

export interface ConnectContext {
  /** Where a network returns the browser. */
  redirectUrl: string;
  viberWebhookUrl: string;
  mastodonApps: MastodonAppStore;
}

/** Failures are `PublishError`s, or `DomainError`s where only connecting can meet them. */
export interface Connector<N extends AutomaticNetwork> {
  verify(input: CredentialInputFor<N>, context: ConnectContext): Promise<VerifiedAccount>;
  /** Confirms that the stored credentials still work, refreshing them if needed. */
  check(connection: Connection, credentials: CredentialStore): Promise<PublishedLimits>;
  /** Absent where the network has no way to revoke a credential. */
  revoke?(connection: Pick<Connection, 'serverUrl'>, credentials: unknown): Promise<void>;
}

/** Connects in two steps, between which the owner approves in a browser or picks a channel. */
export interface Authorizer<N extends AuthorizableNetwork> {
  /** `session` is stored encrypted and handed to `complete`. */
  begin(
    input: AuthorizationInputFor<N>,
    state: string,
    context: ConnectContext,
  ): Promise<Omit<Authorization, 'state'> & { session: object }>;
  complete(session: unknown, code: string, context: ConnectContext): Promise<VerifiedAccount>;
}
