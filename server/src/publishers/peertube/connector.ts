import { DomainError } from '@yonkoma/domain/common/errors';
import { z } from 'zod';

import type { AuthorizationInputFor, Authorizer, Connector, VerifiedAccount } from '../connector';
import type { NetworkApi } from '../network-api';
import { hasNetworkCode } from '../publish-error';
import { remoteNameSchema } from '../reply-schemas';
import {
  openPeerTubeClient,
  type PeerTubeCredentials,
  peerTubeCredentialsSchema,
  requestTokens,
} from './api';

const channelSchema = z.object({ id: z.coerce.string(), displayName: remoteNameSchema });
const userSchema = z.object({
  id: z.int(),
  videoChannels: z.array(channelSchema.extend({ id: z.int().transform(String) })),
});
const sessionSchema = z.object({
  serverUrl: z.string(),
  accountId: z.string(),
  channels: z.array(channelSchema),
  credentials: peerTubeCredentialsSchema,
});
type SignInSession = z.infer<typeof sessionSchema>;

/** The password is used for this one request and is never stored. */
async function exchangePassword(
  api: NetworkApi,
  { serverUrl, username, password, twoFactorCode }: AuthorizationInputFor<'video'>,
): Promise<PeerTubeCredentials> {
  try {
    const headers = twoFactorCode ? { 'x-peertube-otp': twoFactorCode } : undefined;
    return await requestTokens(
      api,
      serverUrl,
      { grant_type: 'password', username, password },
      headers,
    );
  } catch (error) {
    if (hasNetworkCode(error, 'missing_two_factor'))
      throw new DomainError('two_factor_required', 'twoFactorCode is required for this account');
    if (hasNetworkCode(error, 'invalid_two_factor'))
      throw new DomainError('two_factor_invalid', 'twoFactorCode was refused');
    throw error;
  }
}

async function signIn(
  api: NetworkApi,
  input: AuthorizationInputFor<'video'>,
): Promise<SignInSession> {
  const { serverUrl } = input;
  const credentials = await exchangePassword(api, input);
  const { body: user } = await api(
    { url: `${serverUrl}/api/v1/users/me`, accessToken: credentials.accessToken },
    userSchema,
  );
  if (user.videoChannels.length === 0)
    throw new DomainError('channel_not_found', 'account has no video channel');
  return { serverUrl, accountId: String(user.id), channels: user.videoChannels, credentials };
}

function selectChannel(
  { channels, ...account }: SignInSession,
  channelId?: string,
): VerifiedAccount {
  const channel =
    channelId === undefined ? channels[0] : channels.find(({ id }) => id === channelId);
  if (!channel)
    throw new DomainError(
      'channel_not_found',
      `account has no such channel (channelId=${channelId})`,
    );
  return { ...account, externalId: channel.id, displayName: channel.displayName };
}

export function createPeerTubeConnector(api: NetworkApi): Connector<'video'> {
  return {
    verify: async (input) => selectChannel(await signIn(api, input), input.channelId),

    // An access token lasts a day, so this daily call also renews an idle connection's refresh token.
    async check(connection, store) {
      const client = await openPeerTubeClient(api, connection, store);
      await client('/users/me', {}, userSchema);
      return {};
    },

    async revoke({ serverUrl }, credentials) {
      const { accessToken } = peerTubeCredentialsSchema.parse(credentials);
      await api(
        { url: `${serverUrl}/api/v1/users/revoke-token`, method: 'POST', accessToken },
        z.unknown(),
      );
    },
  };
}

export function createPeerTubeAuthorizer(api: NetworkApi): Authorizer<'video'> {
  return {
    async begin(input) {
      const session = await signIn(api, input);
      return { url: null, channels: session.channels, session };
    },
    complete: async (session, channelId) => selectChannel(sessionSchema.parse(session), channelId),
  };
}
