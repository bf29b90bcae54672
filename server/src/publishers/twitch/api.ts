import { DomainError } from '@yonkoma/domain/common/errors';
import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { z } from 'zod';

import type { CredentialStore } from '../../connections/credential-store';
import type { FailureReader, NetworkApi, NetworkRequest } from '../network-api';
import { PublishError } from '../publish-error';
import { tokenPairReplySchema } from '../reply-schemas';
import { openTokenSession, REFRESH_TIMEOUT_MS } from '../token-refresh';
import { isRefusedUnhandled } from '../unverifiable-send';

export interface TwitchApp {
  clientId: string;
  clientSecret: string;
}

export interface TwitchSettings {
  /** Absent until the operator registers an application with Twitch. */
  app: TwitchApp | undefined;
  identityUrl: string;
  apiUrl: string;
}

export const twitchCredentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  broadcasterId: z.string(),
  /** The token's user: the broadcaster, or one of the channel's moderators. */
  moderatorId: z.string(),
});

const errorSchema = z.object({ message: z.string() });
const validationSchema = z.object({
  client_id: z.string(),
  user_id: z.string(),
  scopes: z.array(z.string()),
});

export const readTwitchFailure: FailureReader = ({ status, headers, body }) => {
  const message = errorSchema.safeParse(body).data?.message;
  // Any other 400 from the token endpoint concerns the operator's application, not the account.
  if (status === 401 || /invalid refresh token/i.test(message ?? ''))
    return { code: 'reconnect_required', message };
  if (isRefusedUnhandled(status))
    return {
      message,
      isOutcomeUnknown: false,
      resetTime: Number(headers.get('ratelimit-reset')) * SECOND_MS,
    };
  return message ? { message } : null;
};

export function createTwitchClient(api: NetworkApi, { app, identityUrl, apiUrl }: TwitchSettings) {
  function getApp(): TwitchApp {
    if (app) return app;
    const message = 'TWITCH_CLIENT_ID and TWITCH_CLIENT_SECRET must be set';
    throw new PublishError('internal_error', message, {
      cause: new DomainError('network_not_configured', message),
    });
  }

  async function requestTokens(grant: Record<string, string>) {
    const form = { ...grant, client_id: getApp().clientId, client_secret: getApp().clientSecret };
    const request = { url: `${identityUrl}/oauth2/token`, form, timeoutMs: REFRESH_TIMEOUT_MS };
    return (await api({ ...request, rejectionCode: 'not_permitted' }, tokenPairReplySchema)).body;
  }

  return {
    getApp,
    requestTokens,

    getAuthorizationUrl(parameters: Record<string, string>): string {
      return `${identityUrl}/oauth2/authorize?${new URLSearchParams({ ...parameters, client_id: getApp().clientId }).toString()}`;
    },

    async validateToken(accessToken: string) {
      const request = {
        url: `${identityUrl}/oauth2/validate`,
        headers: { authorization: `OAuth ${accessToken}` },
        secrets: [accessToken],
      };
      return (await api(request, validationSchema)).body;
    },

    async revokeToken(token: string): Promise<void> {
      await api(
        { url: `${identityUrl}/oauth2/revoke`, form: { client_id: getApp().clientId, token } },
        z.unknown(),
      );
    },

    async callHelix<Body>(
      path: string,
      request: Omit<NetworkRequest, 'url'>,
      schema: z.ZodType<Body>,
    ): Promise<Body> {
      return (
        await api(
          {
            ...request,
            url: `${apiUrl}/helix${path}`,
            headers: { 'client-id': getApp().clientId },
          },
          schema,
        )
      ).body;
    },

    openSession(store: CredentialStore) {
      return openTokenSession(store, twitchCredentialsSchema, async (credentials) => ({
        ...credentials,
        ...(await requestTokens({
          grant_type: 'refresh_token',
          refresh_token: credentials.refreshToken,
        })),
      }));
    },
  };
}

export type TwitchClient = ReturnType<typeof createTwitchClient>;
