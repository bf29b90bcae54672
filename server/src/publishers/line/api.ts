import { z } from 'zod';

import type { FailureReader, NetworkApi, NetworkRequest } from '../network-api';
import { accessTokenReplySchema } from '../reply-schemas';
import type { Reply } from '../transport';

export const lineCredentialsSchema = z.object({
  channelId: z.string(),
  channelSecret: z.string(),
  /** Null for a broadcast to all of the account's friends. */
  groupId: z.string().nullable(),
});
export type LineCredentials = z.infer<typeof lineCredentialsSchema>;

/** Calls a path under `/v2/bot`. */
export type LineClient = <Body>(
  path: string,
  request: Omit<NetworkRequest, 'url'>,
  schema: z.ZodType<Body>,
) => Promise<Reply<Body>>;
export type LineSignIn = (credentials: LineCredentials) => Promise<LineClient>;

const errorSchema = z.object({
  message: z.string(),
  details: z.array(z.object({ message: z.string() })).catch([]),
});

export const readLineFailure: FailureReader = ({ status, body }) => {
  const error = errorSchema.safeParse(body).data;
  const message = error?.details[0]?.message ?? error?.message;
  if (status === 401) return { code: 'reconnect_required', message };
  // Only the message tells the monthly quota from the rate limit.
  if (status === 429 && message?.includes('monthly limit'))
    return { code: 'quota_exceeded', message, isOutcomeUnknown: false };
  return error ? { message } : null;
};

/** Each sign-in takes a new 15-minute token. LINE issues any number of them, so none is stored. */
export function createLineSignIn(api: NetworkApi, baseUrl: string): LineSignIn {
  return async ({ channelId, channelSecret }) => {
    const form = {
      grant_type: 'client_credentials',
      client_id: channelId,
      client_secret: channelSecret,
    };
    const { body } = await api(
      { url: `${baseUrl}/oauth2/v3/token`, form, rejectionCode: 'reconnect_required' },
      accessTokenReplySchema,
    );
    return (path, request, schema) =>
      api({ ...request, url: `${baseUrl}/v2/bot${path}`, accessToken: body.access_token }, schema);
  };
}
