import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createEmail } from '../../../test/support/accounts';
import { createServer } from '../create-server';
import { getClientKey } from './rate-limit';

let server;
let apps;
beforeAll(async () => {
  server = await startTemporaryServer({ config: { rateLimitMaximum: 2 } });
  apps = [createServer(server.dependencies), createServer(server.dependencies)];
});
beforeEach(() => server.database.deleteFrom('rate_limits').execute());
afterAll(async () => {
  await Promise.all(apps.map((app) => app.close()));
  await server.close();
});

function logIn({ app = apps[0], email = createEmail(), remoteAddress = '127.0.0.1' } = {}) {
  return app.inject({
    method: 'POST',
    url: '/auth/login',
    remoteAddress,
    body: { email, password: 'wrong' },
  });
}

describe('rate limit', () => {
  test('counts requests across API instances', async () => {
    await logIn({ app: apps[0] });
    await logIn({ app: apps[1] });
    const response = await logIn({ app: apps[0] });
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('counts each client address separately', async () => {
    await Promise.all([logIn(), logIn(), logIn()]);
    expect((await logIn({ remoteAddress: '127.0.0.2' })).statusCode).toBe(401);
  });

  test('counts sign-ins to one account across client addresses', async () => {
    const email = createEmail();
    await logIn({ email, remoteAddress: '127.0.0.2' });
    await logIn({ email, remoteAddress: '127.0.0.3' });
    expect((await logIn({ email, remoteAddress: '127.0.0.4' })).statusCode).toBe(429);
  });

  test('allows requests again after the window', async () => {
    await Promise.all([logIn(), logIn(), logIn()]);
    await server.advanceClock(5);
    expect((await logIn()).statusCode).toBe(401);
  });
});

describe('getClientKey', () => {
  test('is the same within an IPv6 /64', () => {
    expect(getClientKey('2001:db8::1')).toBe(getClientKey('2001:db8:0:0:ffff::2'));
  });

  test('tells IPv4-mapped addresses apart', () => {
    expect(getClientKey('::ffff:192.0.2.1')).not.toBe(getClientKey('::ffff:192.0.2.2'));
  });
});
