import { type Instant, SECOND_MS } from '@yonkoma/domain/common/instants';

import { PublishError } from './publish-error';
import type { Attempt } from './publisher';
import type { Reply } from './transport';

interface LookUp<Post> {
  since: Instant;
  pageSize: number;
  /** Reads the account's posts, newest first, that follow `seenPosts`. */
  readPage(seenPosts: Post[]): Promise<Reply<Post[]>>;
  isMatch(post: Post): boolean;
  claimPost: Attempt['claimPost'];
}

const MAX_PAGE_COUNT = 20;
/** Covers the one-second resolution of the Date header and of some networks' timestamps. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

/** A network whose clock is behind ours dates the post before the attempt that sent it. */
function getClockLagMs({ headers }: Reply): number {
  return Math.max(0, Date.now() - Date.parse(headers.get('date') ?? '') || 0);
}

/** Finds a matching post, made from `since` on, that no other version owns. Null if there is none. */
export async function findRecentPost<Post extends { id: string; createdAt: string }>(
  lookUp: LookUp<Post>,
): Promise<Post | null> {
  const seenPosts: Post[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const reply = await lookUp.readPage(seenPosts);
    const earliestTime = Date.parse(lookUp.since) - getClockLagMs(reply) - CLOCK_TOLERANCE_MS;
    const recentPosts = reply.body.filter((post) => Date.parse(post.createdAt) >= earliestTime);
    for (const post of recentPosts) {
      if (lookUp.isMatch(post) && (await lookUp.claimPost(post.id))) return post;
    }
    if (recentPosts.length < lookUp.pageSize) return null;
    seenPosts.push(...recentPosts);
  }
  throw new PublishError(
    'outcome_unknown',
    `too many posts to search (since=${lookUp.since}, postCount=${seenPosts.length})`,
  );
}

export function hasSameIds(first: string[], second: string[]): boolean {
  return first.join() === second.join();
}
