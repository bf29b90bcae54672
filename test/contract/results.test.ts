import { toWallClock } from '@yonkoma/domain/time/time-zone';
import { expect, test } from 'vitest';

import { createDraftVersion, createScheduledVersion } from '../support/fixtures';
import { getJob, getVersion } from '../support/publishing';
import { describeContract } from './support/backends';
import { TIME_ZONE } from './support/planning';

async function publishByHand(team, metrics, options = {}) {
  const version = await createScheduledVersion(team, options);
  await team.advanceClock(11);
  await team.editor.client.jobs.complete({
    params: { id: (await getJob(team, version)).id },
    body: {},
  });
  if (metrics)
    await team.editor.client.results.setMetrics({
      params: { id: version.id },
      body: { reach: null, reactions: null, clicks: null, ...metrics },
    });
  return version;
}

describeContract('results', (backend) => {
  const createTeam = () => backend.createTeam({ timeZone: TIME_ZONE });

  test('sum typed metrics against the previous period, and an unreported one stays null', async () => {
    const team = await createTeam();
    await publishByHand(team, { reach: 100 });
    await team.advanceClock(9 * 24 * 60);
    await publishByHand(team, { reach: 120, reactions: 0 });
    await publishByHand(team, { reach: 30 });

    const results = await team.viewer.client.results.getForWorkspace({
      params: { id: team.workspaceId },
      query: { dayCount: 7 },
    });

    expect(results).toMatchObject({
      postCount: 2,
      totals: { reach: 150, reactions: 0, clicks: null },
      previousTotals: { reach: 100, reactions: null },
    });
  });

  test("count a post on its day in the workspace's time zone", async () => {
    const team = await createTeam();
    const { publishedAt } = await getVersion(team, await publishByHand(team, { clicks: 9 }));

    const { days } = await team.viewer.client.results.getForWorkspace({
      params: { id: team.workspaceId },
      query: {},
    });

    expect(days).toHaveLength(14);
    expect(days.filter(({ postCount }) => postCount > 0)).toMatchObject([
      { date: toWallClock(publishedAt, TIME_ZONE).date, totals: { clicks: 9 } },
    ]);
  });

  test('rank posts by the chosen metric, with unreported ones last', async () => {
    const team = await createTeam();
    const low = await publishByHand(team, { reach: 900, reactions: 9 });
    const high = await publishByHand(team, { reach: 1, reactions: 10 });
    const unreported = await publishByHand(team);

    const { items } = await team.viewer.client.results.listTopPosts({
      params: { id: team.workspaceId },
      query: { metric: 'reactions' },
    });

    expect(items.map(({ id }) => id)).toEqual([high.id, low.id, unreported.id]);
  });

  test('of a campaign hold only its own posts', async () => {
    const team = await createTeam();
    const { campaignId, connectionId } = await publishByHand(team, { reach: 7 });
    await publishByHand(team, { reach: 500 });

    expect(
      await team.viewer.client.results.getForCampaign({ params: { id: campaignId } }),
    ).toMatchObject({ totals: { reach: 7 }, connections: [{ connectionId }] });
  });

  test('of a campaign are charted up to the day of its last post', async () => {
    const team = await createTeam();
    const version = await publishByHand(team, { reach: 7 });
    const { publishedAt } = await getVersion(team, version);
    await team.advanceClock(3 * 24 * 60);

    const { days } = await team.viewer.client.results.getForCampaign({
      params: { id: version.campaignId },
    });

    expect(days.map(({ totals }) => totals.reach)).toEqual([...Array(6).fill(null), 7]);
    expect(days.at(-1).date).toBe(toWallClock(publishedAt, TIME_ZONE).date);
  });

  test('of a campaign with no published post are empty', async () => {
    const team = await createTeam();
    const { campaignId } = await createDraftVersion(team);

    expect(
      await team.viewer.client.results.getForCampaign({ params: { id: campaignId } }),
    ).toMatchObject({ postCount: 0, days: [] });
  });

  test('cannot be typed for a version that is not published', async () => {
    const team = await createTeam();
    const { id } = await createDraftVersion(team);

    await expect(
      team.editor.client.results.setMetrics({
        params: { id },
        body: { reach: 1, reactions: 1, clicks: 1 },
      }),
    ).rejects.toMatchObject({ code: 'metrics_not_editable' });
  });
});
