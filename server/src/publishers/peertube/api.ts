import { SECOND_MS } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { z } from 'zod';

import type { CredentialStore } from '../../connections/credential-store';
import type { FailureReader, NetworkApi, NetworkRequest } from '../network-api';
import { oauthClientReplySchema, tokenPairReplySchema } from '../reply-schemas';
import { openTokenSession, REFRESH_TIMEOUT_MS } from '../token-refresh';
import type { Reply } from '../transport';

export const peerTubeCredentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type PeerTubeCredentials = z.infer<typeof peerTubeCredentialsSchema>;

/** Calls a path under `/api/v1` as the connection's account. */
export type PeerTubeClient = <Body>(
  path: string,
  request: Omit<NetworkRequest, 'url'>,
  schema: z.ZodType<Body>,
) => Promise<Reply<Body>>;

const problemSchema = z.object({
  detail: z.string(),
  code: z.union([z.string(), z.number()]).optional(),
});

const REFUSED_GRANT_CODES: unknown[] = ['invalid_grant', 'invalid_two_factor', 'account_blocked'];

export const readPeerTubeFailure: FailureReader = ({ status, headers, body }) => {
  const problem = problemSchema.safeParse(body).data;
  const details = { message: problem?.detail, networkCode: problem?.code?.toString() };
  if (status === 401 || REFUSED_GRANT_CODES.includes(problem?.code))
    return { ...details, code: 'reconnect_required' };
  if (problem?.code === 'quota_reached') return { ...details, code: 'quota_exceeded' };
  if (status === 429)
    return { ...details, resetTime: Number(headers.get('x-ratelimit-reset')) * SECOND_MS };
  return problem ? details : null;
};

export async function requestTokens(
  api: NetworkApi,
  serverUrl: string,
  grant: Record<string, string>,
  headers?: Record<string, string>,
): Promise<PeerTubeCredentials> {
  const { body: client } = await api(
    { url: `${serverUrl}/api/v1/oauth-clients/local` },
    oauthClientReplySchema,
  );
  const request = {
    url: `${serverUrl}/api/v1/users/token`,
    form: { ...client, ...grant },
    headers,
    timeoutMs: REFRESH_TIMEOUT_MS,
  };
  return (await api(request, tokenPairReplySchema)).body;
}

export async function openPeerTubeClient(
  api: NetworkApi,
  { serverUrl }: Connection,
  store: CredentialStore,
): Promise<PeerTubeClient> {
  const callAuthorized = await openTokenSession(
    store,
    peerTubeCredentialsSchema,
    ({ refreshToken }) =>
      requestTokens(api, `${serverUrl}`, {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      }),
  );
  return (path, request, schema) =>
    callAuthorized(({ accessToken }) =>
      api({ ...request, url: `${serverUrl}/api/v1${path}`, accessToken }, schema),
    );
}
