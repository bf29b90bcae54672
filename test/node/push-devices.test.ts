import { insertSession } from '@yonkoma/server/accounts/repository';
import { createDevicePushSender } from '@yonkoma/server/notifications/create-push-sender';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createClient } from '../support/accounts';
import { scheduleFailure } from '../support/failing-post';
import { createTeam, createUser } from '../support/fixtures';
import { MINUTES_UNTIL_DUE } from '../support/publishing';

let server;
let team;

beforeAll(async () => {
  server = await startTemporaryServer({ logLevel: 'fatal' });
});
afterAll(() => server.close());

beforeEach(async () => {
  team = await createTeam(server);
});

describe('devices', () => {
  const registerDevice = (user, token, platform = 'ios') =>
    user.client.notifications.registerDevice({ body: { platform, token } });

  /** Sends one push and returns the tokens that it went to. */
  async function sendPush(user, outcome = 'delivered') {
    const deliver = vi.fn().mockResolvedValue(outcome);
    const sender = createDevicePushSender(server.dependencies, { ios: { deliver } });
    await sender.send(user.id, 'Title', 'Body', 'yonkoma://activity/1');
    return deliver.mock.calls.map(([token]) => token);
  }

  test('a new token replaces the earlier one of its session', async () => {
    await registerDevice(team.owner, 'first');
    await registerDevice(team.owner, 'second');
    expect(await sendPush(team.owner)).toEqual(['second']);
  });

  test('a token moves to the user who registers it last', async () => {
    const nextUser = await createUser(server);
    await registerDevice(team.owner, 'shared');
    await registerDevice(nextUser, 'shared');
    expect(await sendPush(team.owner)).toEqual([]);
    expect(await sendPush(nextUser)).toEqual(['shared']);
  });

  test('a retry goes only to the device that missed the push', async () => {
    const secondToken = await insertSession(server.database, team.owner.id, server.clock.now());
    await registerDevice(team.owner, 'iphone');
    await registerDevice({ client: createClient(server, secondToken) }, 'pixel', 'android');
    const ios = { deliver: vi.fn().mockResolvedValue('delivered') };
    const android = {
      deliver: vi.fn().mockResolvedValue('delivered').mockRejectedValueOnce(new Error('outage')),
    };
    await scheduleFailure(server, team);
    await server.waitUntilIdle();
    const sender = createDevicePushSender(server.dependencies, { ios, android });
    const sendSpy = vi.spyOn(server.pushSender, 'send').mockImplementation(sender.send);
    onTestFinished(() => sendSpy.mockRestore());
    await server.advanceClock(MINUTES_UNTIL_DUE + 2);
    expect(ios.deliver).toHaveBeenCalledTimes(1);
    expect(android.deliver).toHaveBeenCalledTimes(2);
  });

  test('a dead token is removed', async () => {
    await registerDevice(team.owner, 'dead');
    await sendPush(team.owner, 'dead_token');
    expect(await sendPush(team.owner)).toEqual([]);
  });

  test('a device unregisters its token without a session', async () => {
    await registerDevice(team.owner, 'left-offline');
    await createClient(server).notifications.unregisterDevice({
      body: { platform: 'ios', token: 'left-offline' },
    });
    expect(await sendPush(team.owner)).toEqual([]);
  });

  test('signing out unregisters the token', async () => {
    await registerDevice(team.owner, 'signed-out');
    await team.owner.client.accounts.logout({});
    expect(await sendPush(team.owner)).toEqual([]);
  });
});
