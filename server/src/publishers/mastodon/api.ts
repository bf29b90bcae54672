import { z } from 'zod';

import { mastodonAppSchema } from '../../connections/mastodon-app-store';
import type { FailureReader } from '../network-api';

export const mastodonCredentialsSchema = z.object({
  accessToken: z.string(),
  /** Null for a token that the owner created, which is theirs to revoke. */
  app: mastodonAppSchema.nullable(),
});
export type MastodonCredentials = z.infer<typeof mastodonCredentialsSchema>;

const errorSchema = z.object({ error: z.string() });

export const readMastodonFailure: FailureReader = ({ status, headers, body }) => {
  const message = errorSchema.safeParse(body).data?.error;
  // A 403 without Mastodon's error body comes from a proxy and says nothing about the token.
  if (status === 401 || (status === 403 && message)) return { code: 'reconnect_required', message };
  if (status === 429)
    return { message, resetTime: Date.parse(headers.get('x-ratelimit-reset') ?? '') };
  return message ? { message } : null;
};
