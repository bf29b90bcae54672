import { beforeEach, expect, test } from 'vitest';

import { loadSessionStore } from '@/store/session';

import { createFakeDeviceServices } from '../fakes/fake-device-services';

const user = {
  id: 'mika',
  email: 'mika@example.com',
  displayName: 'Mika',
  locale: 'en',
  theme: 'standard',
};
const CACHE_KEY = 'account/mika/cache/list';
const OUTBOX_KEY = 'account/mika/outbox/1';
const DEMO_KEY = 'demo/campaigns/a';

let services;
let session;

const restoreSession = async () => (await loadSessionStore(services)).getState();
const listDataKeys = () =>
  [CACHE_KEY, OUTBOX_KEY, DEMO_KEY].filter((key) => services.storage.entries.has(key));

beforeEach(async () => {
  services = createFakeDeviceServices();
  for (const key of [CACHE_KEY, OUTBOX_KEY, DEMO_KEY]) services.storage.entries.set(key, '{}');
  session = await restoreSession();
  await session.signIn({ token: 'secret-token', user }, 'workspace');
});

test('a restart restores the account and its workspace', async () => {
  expect(await restoreSession()).toMatchObject({
    user,
    token: 'secret-token',
    workspaceId: 'workspace',
  });
});

test('the token is kept out of AsyncStorage', () => {
  expect([...services.storage.entries.values()].join()).not.toContain('secret-token');
});

test('a token that outlived an uninstall is deleted', async () => {
  services.storage.entries.clear();
  expect(await restoreSession()).toMatchObject({ user: null, token: null });
  expect(services.state.token).toBeNull();
});

test('an account whose token is gone must sign in again', async () => {
  services.state.token = null;
  expect(await restoreSession()).toMatchObject({ user: null, isExpired: true });
});

test('signing out deletes the token, the cache and the outbox', async () => {
  await session.signOut();
  expect(services.state.token).toBeNull();
  expect(listDataKeys()).toEqual([DEMO_KEY]);
});

test('signing out with full storage still ends the session', async () => {
  services.storage.isFull = true;
  await session.signOut();
  expect((await restoreSession()).user).toBeNull();
});

test('a 401 deletes the token and the cache, and keeps the outbox', async () => {
  await session.expireSession('secret-token');
  expect(services.state.token).toBeNull();
  expect(listDataKeys()).toEqual([OUTBOX_KEY, DEMO_KEY]);
});

test('a late 401 for an earlier token leaves the session alone', async () => {
  await session.expireSession('earlier-token');
  expect((await restoreSession()).user).toEqual(user);
});

test.each([true, false])('leaving the demo with discardData=%s', async (discardData) => {
  await services.mediaFiles.save('file:///picked.jpg', 'photo.jpg');
  await session.leaveDemo({ discardData });
  expect(listDataKeys().includes(DEMO_KEY)).toBe(!discardData);
  expect(services.state.mediaFiles.has('photo.jpg')).toBe(!discardData);
});
