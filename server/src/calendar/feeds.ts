import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';

import type { Database } from '../database/database';
import { prepareQuery } from '../database/prepared';
import { generateToken, hashToken } from '../security/tokens';

const queryFeed = prepareQuery((database, { workspaceId, userId }: Actor) =>
  database
    .selectFrom('calendar_feeds')
    .select('createdAt')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId),
);

export async function findFeedCreatedAt(database: Database, actor: Actor): Promise<Instant | null> {
  const [feed] = await queryFeed(database, actor);
  return feed?.createdAt ?? null;
}

/** Returns the new feed's token. The member's earlier token stops working. */
export async function replaceFeed(
  database: Database,
  { workspaceId, userId }: Actor,
  now: Instant,
): Promise<string> {
  const token = generateToken();
  const changes = { tokenHash: hashToken(token), createdAt: now };
  await database
    .insertInto('calendar_feeds')
    .values({ workspaceId, userId, ...changes })
    .onConflict((conflict) => conflict.columns(['workspaceId', 'userId']).doUpdateSet(changes))
    .execute();
  return token;
}

export async function deleteFeed(
  database: Database,
  { workspaceId, userId }: Actor,
): Promise<void> {
  await database
    .deleteFrom('calendar_feeds')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteUserFeeds(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('calendar_feeds').where('userId', '=', userId).execute();
}

export function findFeedWorkspace(database: Database, token: string) {
  return database
    .selectFrom('calendar_feeds')
    .innerJoin('workspaces', 'workspaces.id', 'calendar_feeds.workspaceId')
    .select(['workspaces.id', 'workspaces.name'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
}
