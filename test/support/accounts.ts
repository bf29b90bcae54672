import { randomUUID } from 'node:crypto';

import { accountApi, workspaceApi } from '@yonkoma/domain/api';

import { createApiClient } from '@/lib/api/create-api-client';

export const PASSWORD = 'correct horse battery';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** A client with the given session token, or a signed-out one. */
export function createClient(server, token = null) {
  const options = { baseUrl: server.url, getToken: () => token, timeoutMs: 60_000 };
  return createApiClient({ ...workspaceApi, ...accountApi }, options);
}

/** An account made through the API, with `PASSWORD` and an address that is not yet proved. */
export async function registerUser(server, profile = {}) {
  const body = { email: createEmail(), password: PASSWORD, displayName: 'Kenji', ...profile };
  const { token, user } = await createClient(server).accounts.register({ body });
  return { ...user, token, client: createClient(server, token) };
}

/** The code with which `request` is refused. */
export function getErrorCode(request) {
  return request.then(
    () => null,
    (error) => error.code ?? Promise.reject(error),
  );
}
