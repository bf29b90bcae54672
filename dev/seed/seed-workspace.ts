import { addMilliseconds, DAY_MS, HOUR_MS, type Instant } from '@yonkoma/domain/common/instants';
import { addDays } from '@yonkoma/domain/time/local-date';
import { toInstant, toWallClock } from '@yonkoma/domain/time/time-zone';
import type { Version } from '@yonkoma/domain/versions/schemas';

import type { DevServer } from '../dev-server';
import { type SampleConnections, seedConnections } from './connections';
import { type PastPost, playHistory } from './history';
import { LIBRARY_AGE_DAYS, type SampleLibrary, seedLibrary } from './library';
import { type SampleTeam, seedTeam } from './members';
import { SAMPLE_CAMPAIGNS } from './sample-campaigns';
import { type PlannedPost, seedVersion } from './versions';

const CAMPAIGN_AGE_DAYS = 28;

async function seedCampaigns(
  team: SampleTeam,
  { brandIds, assetIds }: SampleLibrary,
  connections: SampleConnections,
  now: Instant,
) {
  const { workspaceId, timeZone, members } = team;
  const today = toWallClock(now, timeZone).date;
  const campaignIds: Record<string, string> = {};
  const plannedPosts: PlannedPost[] = [];
  for (const { brand, author, assets, posts, ...idea } of SAMPLE_CAMPAIGNS) {
    const { id: campaignId } = await members[author].client.campaigns.create({
      params: { id: workspaceId },
      body: {
        ...idea,
        brandId: brandIds[brand],
        ideaAssetIds: assets.map((file) => assetIds[file]),
      },
    });
    campaignIds[idea.name] = campaignId;
    for (const post of posts) {
      const scheduledAt = post.time
        ? toInstant({ date: addDays(today, post.time[0]), time: post.time[1] }, timeZone)
        : null;
      plannedPosts.push({
        ...post,
        campaignId,
        scheduledAt,
        author: members[author],
        destination: connections[post.connection],
      });
    }
  }
  return { campaignIds, plannedPosts };
}

/**
 * Fills a server with the sample workspace by moving its clock back and using the API up to the
 * present. `versions` holds each version as it was created, with the status that it ends in.
 */
export async function seedWorkspace(
  server: DevServer,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
) {
  const { clock } = server;
  const now = clock.now();
  const startTime = performance.now();
  await server.waitUntilIdle();

  clock.setTime(addMilliseconds(now, -LIBRARY_AGE_DAYS * DAY_MS));
  const team = await seedTeam(server, timeZone);
  const library = await seedLibrary(server, team, now);

  clock.setTime(addMilliseconds(now, -CAMPAIGN_AGE_DAYS * DAY_MS));
  const connections = await seedConnections(server.networks, team);
  const { campaignIds, plannedPosts } = await seedCampaigns(team, library, connections, now);
  const versions: Version[] = [];
  const pastPosts: PastPost[] = [];
  const upcomingPosts: PlannedPost[] = [];
  for (const post of plannedPosts) {
    const { scheduledAt } = post;
    if (scheduledAt === null || scheduledAt > now) {
      upcomingPosts.push(post);
      continue;
    }
    const version = await seedVersion(post, team);
    versions.push({ ...version, status: post.status });
    pastPosts.push({ ...post, scheduledAt, versionId: version.id });
  }
  await playHistory(server, pastPosts);

  clock.setTime(addMilliseconds(now, -2 * HOUR_MS));
  for (const post of upcomingPosts) versions.push(await seedVersion(post, team));

  clock.setTime(addMilliseconds(now, performance.now() - startTime));
  await server.advanceClock(0);
  return { ...team, ...library, connections, campaignIds, versions };
}

export type SampleWorkspace = Awaited<ReturnType<typeof seedWorkspace>>;
