import { SECOND_MS } from '@yonkoma/domain/common/instants';
import type { z } from 'zod';

import type { CredentialStore } from '../connections/credential-store';
import { hasFailureCode } from './publish-error';

/** Generous, because a reply that is abandoned loses a refresh token that was already replaced. */
export const REFRESH_TIMEOUT_MS = 25 * SECOND_MS;

export type AuthorizedCall<Credentials> = <Result>(
  call: (credentials: Credentials) => Promise<Result>,
) => Promise<Result>;

/** Runs calls with the stored token. A call whose token is refused is repeated once after a refresh. */
export async function openTokenSession<Credentials>(
  store: CredentialStore,
  schema: z.ZodType<Credentials>,
  exchange: (credentials: Credentials) => Promise<Credentials>,
): Promise<AuthorizedCall<Credentials>> {
  let credentials = await store.read(schema);
  return async (call) => {
    try {
      return await call(credentials);
    } catch (error) {
      if (!hasFailureCode(error, 'reconnect_required')) throw error;
      credentials = await store.refresh(schema, exchange);
      return call(credentials);
    }
  };
}
