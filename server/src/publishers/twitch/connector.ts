import { DomainError } from '@yonkoma/domain/common/errors';
import { z } from 'zod';

import type { Authorizer, Connector, VerifiedAccount } from '../connector';
import { type TwitchClient, twitchCredentialsSchema } from './api';

const ANNOUNCEMENT_SCOPE = 'moderator:manage:announcements';
const SCOPES = `${ANNOUNCEMENT_SCOPE} user:read:moderated_channels`;

const usersSchema = z.object({ data: z.array(z.object({ id: z.string() })) });
const moderatedChannelsSchema = z.object({
  data: z.array(z.object({ broadcaster_id: z.string() })),
  pagination: z.object({ cursor: z.string().optional() }),
});
const sessionSchema = z.object({ channelId: z.string() });

async function isModerator(
  client: TwitchClient,
  accessToken: string,
  userId: string,
  broadcasterId: string,
): Promise<boolean> {
  let cursor: string | undefined;
  do {
    const query = { user_id: userId, first: '100', ...(cursor && { after: cursor }) };
    const page = await client.callHelix(
      '/moderation/channels',
      { accessToken, query },
      moderatedChannelsSchema,
    );
    if (page.data.some((channel) => channel.broadcaster_id === broadcasterId)) return true;
    cursor = page.pagination.cursor;
  } while (cursor);
  return false;
}

async function verifyChannel(
  client: TwitchClient,
  login: string,
  tokens: { accessToken: string; refreshToken: string },
): Promise<VerifiedAccount> {
  const { accessToken } = tokens;
  const { clientId } = client.getApp();
  const {
    user_id: moderatorId,
    client_id: tokenClientId,
    scopes,
  } = await client.validateToken(accessToken);
  if (tokenClientId !== clientId || !scopes.includes(ANNOUNCEMENT_SCOPE)) {
    throw new DomainError(
      'credentials_rejected',
      `accessToken must be issued to this application with the scope ${ANNOUNCEMENT_SCOPE}`,
    );
  }
  const users = await client.callHelix('/users', { accessToken, query: { login } }, usersSchema);
  const broadcasterId = users.data[0]?.id;
  if (
    !broadcasterId ||
    (broadcasterId !== moderatorId &&
      !(await isModerator(client, accessToken, moderatorId, broadcasterId)))
  ) {
    throw new DomainError(
      'channel_not_found',
      `account neither owns nor moderates the channel (channelId=${login})`,
    );
  }
  const credentials = { ...tokens, broadcasterId, moderatorId };
  return {
    externalId: login,
    accountId: moderatorId,
    displayName: login,
    serverUrl: null,
    credentials,
  };
}

export function createTwitchConnector(client: TwitchClient): Connector<'twitch_chat'> {
  return {
    verify: ({ channelId, accessToken, refreshToken }) =>
      verifyChannel(client, channelId, { accessToken, refreshToken }),

    async check(_connection, store) {
      const callAuthorized = await client.openSession(store);
      await callAuthorized(({ accessToken }) => client.validateToken(accessToken));
      return {};
    },

    revoke: (_connection, credentials) =>
      client.revokeToken(twitchCredentialsSchema.parse(credentials).accessToken),
  };
}

export function createTwitchAuthorizer(client: TwitchClient): Authorizer<'twitch_chat'> {
  return {
    async begin({ channelId }, state, { redirectUrl }) {
      // `force_verify` shows the consent page every time, where the owner can switch account.
      const url = client.getAuthorizationUrl({
        response_type: 'code',
        redirect_uri: redirectUrl,
        scope: SCOPES,
        state,
        force_verify: 'true',
      });
      return { url, channels: [], session: { channelId } };
    },

    async complete(session, code, { redirectUrl }) {
      const tokens = await client.requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUrl,
      });
      return verifyChannel(client, sessionSchema.parse(session).channelId, tokens);
    },
  };
}
