import { hash, randomUUID } from 'node:crypto';

import { z } from 'zod';

import { FakeRefusal, type FakeServer } from './fake-server';
import { atStep } from './faults';
import { consentSchema, redirectWithQuery, sendConsentPage } from './pages';

const clientSchema = z.object({ client_id: z.string(), client_secret: z.string() });
const authorizeQuerySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.string(),
  scope: z.string().includes('write:statuses'),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});
const grantSchema = z.discriminatedUnion('grant_type', [
  z.object({ grant_type: z.literal('client_credentials') }),
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    redirect_uri: z.string(),
    code_verifier: z.string(),
  }),
]);

/** Returns the registered apps by client id. */
export function addMastodonOAuth({ app, accounts }: FakeServer) {
  const apps = new Map<string, { secret: string; redirectUri: string }>();
  const challengeByCode = new Map<string, string>();

  function requireApp(body: unknown) {
    const client = clientSchema.parse(body);
    const registeredApp = apps.get(client.client_id);
    if (registeredApp?.secret !== client.client_secret)
      throw new FakeRefusal(401, { error: 'invalid_client' });
    return registeredApp;
  }

  function parseAuthorizeQuery(rawQuery: unknown) {
    const query = authorizeQuerySchema.parse(rawQuery);
    if (apps.get(query.client_id)?.redirectUri !== query.redirect_uri)
      throw new FakeRefusal(401, { error: 'invalid_client' });
    return query;
  }

  app.post('/api/v1/apps', async (request) => {
    const body = z
      .object({ client_name: z.string(), redirect_uris: z.url(), scopes: z.string() })
      .parse(request.body);
    const client = { client_id: randomUUID(), client_secret: randomUUID() };
    apps.set(client.client_id, { secret: client.client_secret, redirectUri: body.redirect_uris });
    return client;
  });

  app.get('/oauth/authorize', (request, reply) => {
    parseAuthorizeQuery(request.query);
    return sendConsentPage(reply, 'Mastodon', 'emberlark');
  });

  app.post('/oauth/authorize', (request, reply) => {
    const {
      redirect_uri: redirectUri,
      state,
      code_challenge: challenge,
    } = parseAuthorizeQuery(request.query);
    const { account } = consentSchema.parse(request.body ?? {});
    if (!account) return redirectWithQuery(reply, redirectUri, { state, error: 'access_denied' });
    const code = accounts.issueToken(account, 'code');
    challengeByCode.set(code, challenge);
    return redirectWithQuery(reply, redirectUri, { state, code });
  });

  app.post('/oauth/token', atStep('token'), async (request) => {
    const { redirectUri } = requireApp(request.body);
    const grant = grantSchema.parse(request.body);
    if (grant.grant_type === 'client_credentials')
      return { access_token: accounts.issueToken('', 'app') };
    const name = accounts.consumeToken(grant.code, 'code');
    const isVerified =
      challengeByCode.get(grant.code) === hash('sha256', grant.code_verifier, 'base64url');
    if (!name || !isVerified || grant.redirect_uri !== redirectUri)
      throw new FakeRefusal(400, { error: 'invalid_grant' });
    return { access_token: accounts.issueToken(name), token_type: 'Bearer' };
  });

  // Mastodon gives one app and user the same token each time, so this ends all of their connections.
  app.post('/oauth/revoke', async (request) => {
    requireApp(request.body);
    const name = accounts.findName(z.object({ token: z.string() }).parse(request.body).token);
    if (name) accounts.revokeAccount(name);
    return {};
  });

  return apps;
}
