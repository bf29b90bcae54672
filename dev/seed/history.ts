import { addMilliseconds, type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { Metrics } from '@yonkoma/domain/versions/schemas';

import type { DevServer } from '../dev-server';
import type { PlannedPost } from './versions';

export interface PastPost extends PlannedPost {
  versionId: string;
  scheduledAt: Instant;
}

/** Covers the retries at 1, 5 and 15 minutes. */
const RETRY_SPAN_MINUTES = 22;

/** Uneven numbers that grow over the sample month. */
function getSampleMetrics(index: number): Metrics {
  const reach = 600 + 70 * index + ((index * 739) % 1_100);
  return { reach, reactions: Math.round(reach / 9), clicks: Math.round(reach / 19) };
}

async function completeManualPost(
  { author, versionId }: PastPost,
  metrics: Metrics,
): Promise<void> {
  const params = { id: versionId };
  const { job } = await author.client.jobs.getByVersion({ params });
  await author.client.jobs.complete({ params: { id: job?.id ?? '' }, body: {} });
  await author.client.results.setMetrics({ params, body: metrics });
}

async function playPost(server: DevServer, post: PastPost, metrics: Metrics): Promise<void> {
  const { network, displayName } = post.destination;
  const fake = network === 'manual' ? null : server.networks[network];
  server.clock.setTime(addMilliseconds(post.scheduledAt, -MINUTE_MS));
  if (fake && post.status === 'failed') {
    if (network === 'twitch_chat') fake.revokeAccount(displayName);
    else fake.injectFault('reject', Infinity);
    await server.advanceClock(1 + RETRY_SPAN_MINUTES);
    fake.clearFaults();
    return;
  }
  server.clock.setTime(post.scheduledAt);
  await server.waitUntilIdle();
  const livePost = fake?.posts.at(-1);
  if (livePost) livePost.metrics = metrics;
  else if (post.status === 'published') await completeManualPost(post, metrics);
}

/** Moves the clock to each post's time, so that the real worker publishes or fails it. */
export async function playHistory(server: DevServer, posts: PastPost[]): Promise<void> {
  const sortedPosts = posts.toSorted((left, right) =>
    left.scheduledAt.localeCompare(right.scheduledAt),
  );
  for (const [index, post] of sortedPosts.entries())
    await playPost(server, post, getSampleMetrics(index));
}
