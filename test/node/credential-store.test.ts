import { createCredentialStore } from '@yonkoma/server/connections/credential-store';
import { reencryptCredentials } from '@yonkoma/server/connections/tasks';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createConnection } from '../support/fixtures';
import { createNetworkTeam } from '../support/network-posts';
import { connectAccount, getConnectionStatus } from '../support/publishing';

let server;
let networks;
let team;

beforeAll(async () => {
  server = await startTemporaryServer();
  networks = server.networks;
});
afterAll(() => server.close());
beforeEach(async () => {
  team = await createNetworkTeam(server);
});

test('refreshed tokens are stored although the first write fails', async () => {
  const account = await connectAccount(server, team, 'video');
  const transformQuery = vi.fn(({ node }) => node);
  const database = server.database.withPlugin({
    transformQuery,
    transformResult: async ({ result }) => result,
  });
  const store = createCredentialStore({ ...server.dependencies, database }, account.id);
  await store.read(z.unknown());
  const credentials = await store.refresh(z.unknown(), async () => {
    transformQuery.mockThrowOnce(new Error('connection was lost'));
    return { accessToken: 'refreshed' };
  });
  expect(credentials).toEqual({ accessToken: 'refreshed' });
});

describe('stored credentials', () => {
  test('a refusal of credentials that were replaced meanwhile expires nothing', async () => {
    const account = await connectAccount(server, team);
    const store = createCredentialStore(server.dependencies, account.id);
    await store.read(z.unknown());
    await createConnection(team, networks.feed_a.createAccount(account.name));
    await store.expireConnection();
    expect(await getConnectionStatus(team, account)).toBe('active');
  });

  test('move to a new first key, after which the old key is not needed', async () => {
    const input = networks.feed_a.createAccount('rotated');
    const { id } = await createConnection(team, input);
    const { config } = server.dependencies;
    const newKey = Buffer.alloc(32, 7);
    const withKeys = (encryptionKeys) => ({
      ...server.dependencies,
      config: { ...config, encryptionKeys },
    });
    await reencryptCredentials(withKeys([newKey, ...config.encryptionKeys]));
    expect(await createCredentialStore(withKeys([newKey]), id).read(z.unknown())).toMatchObject({
      accessToken: input.accessToken,
    });
  });
});
