import { HOUR_MS, SECOND_MS } from '@yonkoma/domain/common/instants';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getAccountId } from './fake-accounts';
import { createFakeServer, FakeRefusal, getBearerToken } from './fake-server';
import { atStep } from './faults';
import { consentSchema, redirectWithQuery, sendConsentPage } from './pages';

export const TWITCH_APP = { clientId: 'fake-twitch-client', clientSecret: 'fake-twitch-secret' };

const SCOPES = ['moderator:manage:announcements', 'user:read:moderated_channels'];
const MAX_MESSAGE_LENGTH = 500;
const ANNOUNCEMENT_INTERVAL_MS = 2 * SECOND_MS;
/** Timers can fire a millisecond early. */
const TIMER_TOLERANCE_MS = 10;

const clientSchema = z.object({
  client_id: z.literal(TWITCH_APP.clientId),
  client_secret: z.literal(TWITCH_APP.clientSecret),
});
const grantSchema = z.discriminatedUnion('grant_type', [
  clientSchema.extend({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    redirect_uri: z.url(),
  }),
  clientSchema.extend({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);
const authorizeQuerySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(TWITCH_APP.clientId),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  scope: z.literal(SCOPES.join(' ')),
  state: z.string(),
});
const announcementQuerySchema = z.object({ broadcaster_id: z.string(), moderator_id: z.string() });

function createRefusal(status: number, message: string): FakeRefusal {
  return new FakeRefusal(status, { status, message });
}

/** Serves both id.twitch.tv and api.twitch.tv. */
export async function startFakeTwitch() {
  const server = await createFakeServer({
    createErrorBody: (message) => ({ message }),
    createRateLimitHeaders: (resetTime) => ({
      'ratelimit-reset': String(Math.ceil(resetTime / SECOND_MS)),
    }),
    invalidRequestStatus: 400,
  });
  const { app, accounts, posts } = server;
  const settings = { accessLifetimeMs: 4 * HOUR_MS };
  /** The other channels that each login moderates. */
  const moderatedChannels = new Map<string, string[]>();

  const issueTokens = (login: string) => ({
    accessToken: accounts.issueToken(login, 'access', settings.accessLifetimeMs),
    refreshToken: accounts.issueToken(login, 'refresh'),
  });

  function authenticate(request: FastifyRequest): string {
    const login = accounts.findName(getBearerToken(request));
    if (!login || request.headers['client-id'] !== TWITCH_APP.clientId)
      throw createRefusal(401, 'Invalid OAuth token');
    return login;
  }

  app.get('/oauth2/authorize', (request, reply) => {
    authorizeQuerySchema.parse(request.query);
    return sendConsentPage(reply, 'Twitch', 'kitefootlive');
  });

  app.post('/oauth2/authorize', (request, reply) => {
    const { redirect_uri: redirectUri, state } = authorizeQuerySchema.parse(request.query);
    const { account } = consentSchema.parse(request.body ?? {});
    return redirectWithQuery(
      reply,
      redirectUri,
      account
        ? { state, code: accounts.issueToken(account, 'code') }
        : { state, error: 'access_denied' },
    );
  });

  app.post('/oauth2/token', atStep('token'), async (request) => {
    const grant = grantSchema.parse(request.body);
    const isRefresh = grant.grant_type === 'refresh_token';
    const login = isRefresh
      ? accounts.consumeToken(grant.refresh_token, 'refresh')
      : accounts.consumeToken(grant.code, 'code');
    if (!login)
      throw createRefusal(400, isRefresh ? 'Invalid refresh token' : 'Invalid authorization code');
    const { accessToken, refreshToken } = issueTokens(login);
    return {
      access_token: accessToken,
      refresh_token: refreshToken,
      scope: SCOPES,
      token_type: 'bearer',
    };
  });

  app.get('/oauth2/validate', async (request) => {
    const login = accounts.findName(/^OAuth (\S+)$/.exec(request.headers.authorization ?? '')?.[1]);
    if (!login) throw createRefusal(401, 'invalid access token');
    return { client_id: TWITCH_APP.clientId, login, user_id: getAccountId(login), scopes: SCOPES };
  });

  app.post('/oauth2/revoke', (request, reply) => {
    accounts.revokeToken(z.object({ token: z.string() }).parse(request.body).token);
    return reply.send();
  });

  app.get('/helix/users', async (request) => {
    authenticate(request);
    const { login } = z.object({ login: z.string() }).parse(request.query);
    return { data: [{ id: getAccountId(login), login, display_name: login }] };
  });

  app.get('/helix/moderation/channels', async (request) => {
    const channels = moderatedChannels.get(authenticate(request)) ?? [];
    return {
      data: channels.map((login) => ({ broadcaster_id: getAccountId(login) })),
      pagination: {},
    };
  });

  app.post('/helix/chat/announcements', atStep('post'), (request, reply) => {
    const login = authenticate(request);
    const query = announcementQuerySchema.parse(request.query);
    if (query.moderator_id !== getAccountId(login))
      throw createRefusal(401, 'moderator_id must match the token');
    const channel = [login, ...(moderatedChannels.get(login) ?? [])].find(
      (name) => getAccountId(name) === query.broadcaster_id,
    );
    if (!channel) throw createRefusal(403, 'The user is not a moderator of the channel');
    const { message } = z.object({ message: z.string().min(1) }).parse(request.body);
    const previousPost = posts.findLast(({ account }) => account === channel);
    if (
      previousPost &&
      Math.abs(Date.now() - Date.parse(previousPost.createdAt)) <
        ANNOUNCEMENT_INTERVAL_MS - TIMER_TOLERANCE_MS
    ) {
      throw createRefusal(429, 'Announcements are limited to one every two seconds');
    }
    server.addPost({ account: channel, text: message.slice(0, MAX_MESSAGE_LENGTH) });
    return reply.code(204).send();
  });

  return {
    ...(await server.listen()),
    settings,
    moderatedChannels,
    /** `login` is 1 to 25 lower-case letters, digits or underscores. */
    createAccount: (login: string) => ({
      network: 'twitch_chat' as const,
      channelId: login,
      ...issueTokens(login),
    }),
  };
}
