import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@yonkoma/domain/common/limits';
import { z } from 'zod';

// Any server can be typed in, so what it sends is bounded and made storable before it is kept.

export function cleanRemoteText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\0\p{Surrogate}]/gu, '');
}

export const remoteNameSchema = z
  .string()
  .transform((name) => cleanRemoteText(name, MAX_NAME_LENGTH));

/** Safe as a path segment. */
export const remoteIdSchema = z.string().regex(/^[\w:@=+-]{1,200}$/);

/** Safe in a header. */
export const remoteTokenSchema = z.string().regex(/^[\x21-\x7e]{1,4000}$/);

export const remoteLimitSchema = z.int().positive().optional().catch(undefined);

export const remoteCharLimitSchema = z
  .int()
  .positive()
  .transform((limit) => Math.min(limit, MAX_TEXT_LENGTH));

export const remoteCountSchema = z.int().nonnegative().nullable().catch(null);

export const remoteInstantSchema = z.iso.datetime({ offset: true });

export const tokenPairReplySchema = z
  .object({ access_token: remoteTokenSchema, refresh_token: remoteTokenSchema })
  .transform((reply) => ({ accessToken: reply.access_token, refreshToken: reply.refresh_token }));

export const accessTokenReplySchema = z.object({ access_token: remoteTokenSchema });

export const oauthClientReplySchema = z.object({
  client_id: remoteTokenSchema,
  client_secret: remoteTokenSchema,
});
