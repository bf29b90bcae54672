import { hash } from 'node:crypto';

import { z } from 'zod';

import { type MastodonApp, mastodonAppSchema } from '../../connections/mastodon-app-store';
import { generateToken } from '../../security/tokens';
import type {
  Authorizer,
  ConnectContext,
  Connector,
  PublishedLimits,
  VerifiedAccount,
} from '../connector';
import { allowNotFound, type NetworkApi } from '../network-api';
import { hasReplyStatus } from '../publish-error';
import {
  accessTokenReplySchema,
  oauthClientReplySchema,
  remoteCharLimitSchema,
  remoteIdSchema,
  remoteLimitSchema,
  remoteNameSchema,
} from '../reply-schemas';
import { type MastodonCredentials, mastodonCredentialsSchema } from './api';

const SCOPES = 'read:accounts read:statuses write:statuses write:media';

const accountSchema = z.object({ id: remoteIdSchema, acct: remoteNameSchema });

const instanceSchema = z.object({
  source_url: z.string().catch(''),
  configuration: z
    .object({
      statuses: z
        .object({
          max_characters: remoteCharLimitSchema.optional(),
          max_media_attachments: remoteLimitSchema,
          characters_reserved_per_url: remoteLimitSchema,
        })
        .optional(),
      media_attachments: z
        .object({
          image_size_limit: remoteLimitSchema,
          image_matrix_limit: remoteLimitSchema,
          video_size_limit: remoteLimitSchema,
          video_matrix_limit: remoteLimitSchema,
          description_limit: remoteLimitSchema,
        })
        .optional(),
    })
    .optional(),
});

const sessionSchema = z.object({
  serverUrl: z.string(),
  app: mastodonAppSchema,
  codeVerifier: z.string(),
});

async function readLimits(
  api: NetworkApi,
  serverUrl: string,
  accessToken: string,
): Promise<PublishedLimits> {
  const reply = await allowNotFound(
    api({ url: `${serverUrl}/api/v2/instance`, accessToken }, instanceSchema),
  );
  if (!reply) return {};
  const { statuses, media_attachments: media } = reply.body.configuration ?? {};
  return {
    charLimit: statuses?.max_characters,
    serverLimits: {
      maxAssetCount: statuses?.max_media_attachments,
      urlLength: statuses?.characters_reserved_per_url,
      maxImageBytes: media?.image_size_limit,
      maxImagePixels: media?.image_matrix_limit,
      maxVideoBytes: media?.video_size_limit,
      maxVideoPixels: media?.video_matrix_limit,
      maxAltTextLength: media?.description_limit,
      countsCodePoints: /gotosocial/i.test(reply.body.source_url),
    },
  };
}

async function verifyAccount(
  api: NetworkApi,
  serverUrl: string,
  credentials: MastodonCredentials,
): Promise<VerifiedAccount> {
  const { accessToken } = credentials;
  const { body: account } = await api(
    { url: `${serverUrl}/api/v1/accounts/verify_credentials`, accessToken },
    accountSchema,
  );
  return {
    externalId: account.id,
    accountId: account.id,
    displayName: `@${account.acct}`,
    serverUrl,
    credentials,
    ...(await readLimits(api, serverUrl, accessToken)),
  };
}

export function createMastodonConnector(api: NetworkApi): Connector<'feed_a'> {
  return {
    verify: ({ serverUrl, accessToken }) =>
      verifyAccount(api, serverUrl, { accessToken, app: null }),

    check: async (connection, store) =>
      verifyAccount(api, `${connection.serverUrl}`, await store.read(mastodonCredentialsSchema)),

    async revoke({ serverUrl }, credentials) {
      const { accessToken, app } = mastodonCredentialsSchema.parse(credentials);
      if (app)
        await api(
          { url: `${serverUrl}/oauth/revoke`, form: { ...app, token: accessToken } },
          z.unknown(),
        );
    },
  };
}

/** Servers before 4.3 delete unused apps, and the browser would then stop at an error page. */
async function isAppRegistered(
  api: NetworkApi,
  serverUrl: string,
  app: MastodonApp,
): Promise<boolean> {
  try {
    const form = { ...app, grant_type: 'client_credentials', scope: 'read:accounts' };
    await api({ url: `${serverUrl}/oauth/token`, form }, accessTokenReplySchema);
    return true;
  } catch (error) {
    if (hasReplyStatus(error, 401)) return false;
    throw error;
  }
}

async function getApp(
  api: NetworkApi,
  serverUrl: string,
  { mastodonApps, redirectUrl }: ConnectContext,
): Promise<MastodonApp> {
  const storedApp = await mastodonApps.find(serverUrl);
  if (storedApp && (await isAppRegistered(api, serverUrl, storedApp))) return storedApp;
  const json = { client_name: 'Yonkoma', redirect_uris: redirectUrl, scopes: SCOPES };
  const { body: app } = await api(
    { url: `${serverUrl}/api/v1/apps`, json },
    oauthClientReplySchema,
  );
  await mastodonApps.save(serverUrl, app);
  return app;
}

export function createMastodonAuthorizer(api: NetworkApi): Authorizer<'feed_a'> {
  return {
    async begin({ serverUrl }, state, context) {
      const app = await getApp(api, serverUrl, context);
      const codeVerifier = generateToken();
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: app.client_id,
        redirect_uri: context.redirectUrl,
        scope: SCOPES,
        state,
        code_challenge: hash('sha256', codeVerifier, 'base64url'),
        code_challenge_method: 'S256',
        // A team has several accounts, and the one signed in to the browser may be another.
        force_login: 'true',
      });
      return {
        url: `${serverUrl}/oauth/authorize?${query.toString()}`,
        channels: [],
        session: { serverUrl, app, codeVerifier },
      };
    },

    async complete(session, code, { redirectUrl }) {
      const { serverUrl, app, codeVerifier } = sessionSchema.parse(session);
      const form = {
        ...app,
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUrl,
        code_verifier: codeVerifier,
      };
      const { body } = await api(
        { url: `${serverUrl}/oauth/token`, form, rejectionCode: 'reconnect_required' },
        accessTokenReplySchema,
      );
      return verifyAccount(api, serverUrl, { accessToken: body.access_token, app });
    },
  };
}
