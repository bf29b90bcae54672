import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { claimDueReads, syncMetricReads } from '@yonkoma/server/results/metric-reads';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createScheduledVersion, createTeam } from '../support/fixtures';
import { postFile, readMediaFixture } from '../support/media';
import { connectAccount, getVersion, MINUTES_UNTIL_DUE, schedulePost } from '../support/publishing';

const MINUTES_UNTIL_FIRST_READ = 16;

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

describe('metrics', () => {
  // A deleted workspace leaves no read to use up another test's injected fault.
  afterEach(() => server.database.deleteFrom('workspaces').execute());

  async function uploadVideo({ workspaceId, editor }) {
    const url = `${server.url}/assets/upload?workspaceId=${workspaceId}`;
    const response = await postFile(
      url,
      { authorization: `Bearer ${editor.token}` },
      await readMediaFixture('located.mp4'),
    );
    return (await response.json()).id;
  }

  async function publishPost(metrics, network = 'feed_a') {
    const team = await createTeam(server);
    const assetIds = network === 'video' ? [await uploadVideo(team)] : [];
    const { account, version } = await schedulePost(server, team, { network, assetIds });
    await server.advanceClock(MINUTES_UNTIL_DUE + 1);
    const [post] = account.listPosts();
    post.metrics = metrics;
    return {
      team,
      account,
      post,
      getMetrics: async () => (await getVersion(team, version)).metrics,
    };
  }

  test.each([
    ['feed_a', { reach: null, reactions: 12, clicks: null }],
    ['feed_b', { reach: null, reactions: 12, clicks: null }],
    ['video', { reach: 340, reactions: 12, clicks: null }],
    ['line', { reach: 340, reactions: null, clicks: 56 }],
  ])('that are set on the fake %s appear in Results', async (network, expectedTotals) => {
    const { team } = await publishPost({ reach: 340, reactions: 12, clicks: 56 }, network);

    await server.advanceClock(MINUTES_UNTIL_FIRST_READ);

    const results = await team.viewer.client.results.getForWorkspace({
      params: { id: team.workspaceId },
      query: {},
    });
    expect(results).toMatchObject({ totals: expectedTotals, readAt: expect.any(String) });
  });

  test('are read again at the next age, and not before', async () => {
    const { post, getMetrics } = await publishPost({ reactions: 1 });
    await server.advanceClock(MINUTES_UNTIL_FIRST_READ);
    post.metrics = { reactions: 2 };

    await server.advanceClock(30);
    expect(await getMetrics()).toMatchObject({ reactions: 1 });
    await server.advanceClock(20);
    expect(await getMetrics()).toMatchObject({ reactions: 2 });
  });

  test('whose read fails stay unreported, and are read an hour later', async () => {
    const { getMetrics } = await publishPost({ reactions: 5 });
    server.networks.feed_a.injectFault('rate_limit', 1, 'read');

    await server.advanceClock(MINUTES_UNTIL_FIRST_READ);
    expect(await getMetrics()).toBeNull();
    await server.advanceClock(61);
    expect(await getMetrics()).toMatchObject({ reactions: 5 });
  });

  test('of one LINE channel are read at most 4 to a scan', async () => {
    const team = await createTeam(server);
    const { id: connectionId } = await connectAccount(server, team, 'line');
    for (let index = 0; index < 6; index += 1) await createScheduledVersion(team, { connectionId });
    await server.advanceClock(MINUTES_UNTIL_DUE + 1);
    // Ahead of the server's clock, so that the worker's own scans claim none of these reads.
    const scanTime = addMilliseconds(server.clock.now(), MINUTES_UNTIL_FIRST_READ * MINUTE_MS);
    await syncMetricReads(server.database, scanTime);
    const claimReads = async () =>
      (await claimDueReads(server.database, scanTime)).flatMap(({ versionIds }) => versionIds);

    expect(await claimReads()).toHaveLength(4);
    expect(await claimReads()).toHaveLength(2);
  });
});

describe('the calendar feed', () => {
  async function createFeed(team) {
    const { url } = await team.viewer.client.calendar.createFeed({
      params: { id: team.workspaceId },
    });
    return url;
  }

  const fetchStatus = async (url) => (await fetch(url)).status;

  test('holds an event per scheduled version, with its text escaped', async () => {
    const team = await createTeam(server);
    const version = await createScheduledVersion(team, {
      text: 'One; two\nEND:VEVENT',
      scheduledAt: '2040-03-15T09:30:00.000Z',
    });

    const response = await fetch(await createFeed(team));

    const lines = (await response.text()).split('\r\n');
    expect(response.headers.get('content-type')).toContain('text/calendar');
    expect(lines).toEqual(
      expect.arrayContaining([
        `UID:${version.id}`,
        'DTSTART:20400315T093000Z',
        'DESCRIPTION:One\\; two\\nEND:VEVENT',
      ]),
    );
  });

  test("holds no other workspace's versions", async () => {
    await createScheduledVersion(await createTeam(server));

    const response = await fetch(await createFeed(await createTeam(server)));

    expect(await response.text()).not.toContain('VEVENT');
  });

  test('stops when it is revoked', async () => {
    const team = await createTeam(server);
    const url = await createFeed(team);

    await team.viewer.client.calendar.revokeFeed({ params: { id: team.workspaceId } });

    expect(await fetchStatus(url)).toBe(404);
  });

  test('stops when it is replaced', async () => {
    const team = await createTeam(server);

    const urls = [await createFeed(team), await createFeed(team)];

    expect(await Promise.all(urls.map(fetchStatus))).toEqual([404, 200]);
  });

  test('stops when its member is removed', async () => {
    const team = await createTeam(server);
    const url = await createFeed(team);

    await team.owner.client.team.removeMember({
      params: { id: team.workspaceId, userId: team.viewer.id },
    });

    expect(await fetchStatus(url)).toBe(404);
  });
});
