import { DomainError, type ErrorCode } from '@yonkoma/domain/common/errors';
import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';
import type { AutomaticNetwork } from '@yonkoma/domain/connections/schemas';

import type { Dependencies } from '../dependencies';
import { AddressNotAllowedError } from '../http/outbound-fetch';
import type {
  AuthorizableNetwork,
  Authorizer,
  ConnectContext,
  Connector,
} from '../publishers/connector';
import { PublishError } from '../publishers/publish-error';
import { createMastodonAppStore } from './mastodon-app-store';

export type ConnectionDependencies = Pick<
  Dependencies,
  'database' | 'config' | 'clock' | 'logger' | 'connectors' | 'authorizers'
>;

export const AUTHORIZATION_CALLBACK_PATH = '/authorizations/callback';
export const VIBER_WEBHOOK_PATH = '/webhooks/viber';

const ERROR_CODE_BY_FAILURE: Partial<Record<FailureCode, ErrorCode>> = {
  reconnect_required: 'credentials_rejected',
  network_unreachable: 'server_unreachable',
  network_timeout: 'server_unreachable',
  network_error: 'server_unreachable',
  unexpected_reply: 'server_not_recognized',
  rate_limited: 'rate_limited',
};

function toDomainError({ code, message, cause, networkMessage }: PublishError): DomainError {
  if (cause instanceof DomainError) return cause;
  if (cause instanceof AddressNotAllowedError)
    return new DomainError('address_not_allowed', cause.message);
  const errorCode = ERROR_CODE_BY_FAILURE[code];
  if (errorCode) return new DomainError(errorCode, message);
  if (networkMessage) return new DomainError('server_refused', message, { reason: networkMessage });
  return new DomainError('server_not_recognized', message);
}

/** Runs a step of connecting, and words a network's failure as an error for the owner. */
export async function callNetwork<Result>(
  dependencies: ConnectionDependencies,
  call: (context: ConnectContext) => Promise<Result>,
): Promise<Result> {
  const { publicUrl } = dependencies.config;
  const redirectUrl = publicUrl + AUTHORIZATION_CALLBACK_PATH;
  const mastodonApps = createMastodonAppStore(dependencies, redirectUrl);
  try {
    return await call({
      redirectUrl,
      mastodonApps,
      viberWebhookUrl: publicUrl + VIBER_WEBHOOK_PATH,
    });
  } catch (error) {
    throw error instanceof PublishError ? toDomainError(error) : error;
  }
}

export function getConnector<N extends AutomaticNetwork>(
  { connectors }: Pick<Dependencies, 'connectors'>,
  network: N,
): Connector<N> {
  return connectors[network];
}

export function getAuthorizer<N extends AuthorizableNetwork>(
  { authorizers }: Pick<Dependencies, 'authorizers'>,
  network: N,
): Authorizer<N> {
  return authorizers[network];
}
