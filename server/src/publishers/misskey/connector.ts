import { randomUUID } from 'node:crypto';

import { DomainError } from '@yonkoma/domain/common/errors';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { z } from 'zod';

import type { Authorizer, Connector, VerifiedAccount } from '../connector';
import type { NetworkApi } from '../network-api';
import {
  remoteCharLimitSchema,
  remoteIdSchema,
  remoteLimitSchema,
  remoteNameSchema,
  remoteTokenSchema,
} from '../reply-schemas';
import { type MisskeyCredentials, misskeyCredentialsSchema } from './api';

const PERMISSIONS = 'read:account,write:notes,write:drive';

const userSchema = z.object({
  id: remoteIdSchema,
  username: remoteNameSchema,
  policies: z.object({ maxFileSizeMb: remoteLimitSchema }).optional(),
});
const metaSchema = z.object({
  maxNoteTextLength: remoteCharLimitSchema,
  maxFileSize: remoteLimitSchema,
});
const approvalSchema = z.object({ token: remoteTokenSchema.optional() });
const sessionSchema = z.object({ serverUrl: z.string(), sessionId: z.string() });

async function readMeta(api: NetworkApi, serverUrl: string) {
  return (await api({ url: `${serverUrl}/api/meta`, json: {} }, metaSchema)).body;
}

async function verifyAccount(
  api: NetworkApi,
  serverUrl: string,
  credentials: MisskeyCredentials,
): Promise<VerifiedAccount> {
  const { body: user } = await api(
    { url: `${serverUrl}/api/i`, accessToken: credentials.accessToken, json: {} },
    userSchema,
  );
  const meta = await readMeta(api, serverUrl);
  const smallestLimit = Math.min(
    meta.maxFileSize ?? Infinity,
    (user.policies?.maxFileSizeMb ?? Infinity) * MEGABYTE,
  );
  const maxFileBytes = Number.isFinite(smallestLimit) ? smallestLimit : undefined;
  return {
    externalId: user.id,
    accountId: user.id,
    displayName: `@${user.username}`,
    serverUrl,
    credentials,
    charLimit: meta.maxNoteTextLength,
    serverLimits: { maxImageBytes: maxFileBytes, maxVideoBytes: maxFileBytes },
  };
}

export function createMisskeyConnector(api: NetworkApi): Connector<'feed_b'> {
  return {
    verify: ({ serverUrl, accessToken }) =>
      verifyAccount(api, serverUrl, { accessToken, isRevocable: false }),

    check: async (connection, store) =>
      verifyAccount(api, `${connection.serverUrl}`, await store.read(misskeyCredentialsSchema)),

    async revoke({ serverUrl }, credentials) {
      const { accessToken, isRevocable } = misskeyCredentialsSchema.parse(credentials);
      if (isRevocable)
        await api(
          { url: `${serverUrl}/api/i/revoke-token`, accessToken, json: { token: accessToken } },
          z.unknown(),
        );
    },
  };
}

export function createMisskeyAuthorizer(api: NetworkApi): Authorizer<'feed_b'> {
  return {
    async begin({ serverUrl }, state, { redirectUrl }) {
      // MiAuth needs no registration, so this call is what keeps the browser from a wrong address.
      await readMeta(api, serverUrl);
      const sessionId = randomUUID();
      const query = new URLSearchParams({
        name: 'Yonkoma',
        callback: `${redirectUrl}?state=${state}`,
        permission: PERMISSIONS,
      });
      return {
        url: `${serverUrl}/miauth/${sessionId}?${query.toString()}`,
        channels: [],
        session: { serverUrl, sessionId },
      };
    },

    async complete(session, code) {
      const { serverUrl, sessionId } = sessionSchema.parse(session);
      if (code !== sessionId)
        throw new DomainError(
          'authorization_expired',
          'code must be the MiAuth session that state began',
        );
      const { body } = await api(
        { url: `${serverUrl}/api/miauth/${sessionId}/check`, json: {}, secrets: [sessionId] },
        approvalSchema,
      );
      if (!body.token)
        throw new DomainError('authorization_expired', 'MiAuth session was not approved');
      return verifyAccount(api, serverUrl, { accessToken: body.token, isRevocable: true });
    },
  };
}
