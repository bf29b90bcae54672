import type { Instant } from '@yonkoma/domain/common/instants';
import type { Role } from '@yonkoma/domain/common/permissions';
import { sql } from 'kysely';

import { batchLookups } from '../database/batch-lookups';
import { prepareQuery } from '../database/prepared';
import type { Dependencies } from '../dependencies';

/** The table behind a path's first segment. Each has `id` and `workspaceId` columns. */
const TABLE_BY_RESOURCE: Record<string, string> = {
  campaigns: 'campaigns',
  versions: 'versions',
  comments: 'comments',
  connections: 'connections',
  jobs: 'publish_jobs',
  activity: 'activity_events',
  assets: 'assets',
  brands: 'brands',
  products: 'products',
  invites: 'invites',
  'guest-reviews': 'guest_reviews',
};

interface CallerKey {
  tokenHash: string;
  /** A validated UUID, because one malformed key would fail its whole batch. */
  id: string | null;
}

interface CallerRow {
  /** Null when the session is unknown or expired. */
  userId: string | null;
  /** Null, as `role` is, when the user is not a member of the resource's workspace. */
  workspaceId: string | null;
  role: Role | null;
}

type FindCaller = (key: CallerKey, resource?: string) => Promise<CallerRow | undefined>;

/** One row per key, in order. The limits keep each lookup on its index at any batch size. */
function prepareCallerQuery(table?: string) {
  const workspaceId = table
    ? sql`(select "workspaceId" from ${sql.table(table)} where id = keys.id)`
    : sql`keys.id`;
  return prepareQuery((database, { keysJson, now }: { keysJson: string; now: Instant }) => ({
    compile: () =>
      sql<CallerRow>`
        select "userId", "workspaceId", role
        from rows from (json_to_recordset(${keysJson}::json) as ("tokenHash" text, id uuid)) with ordinality as keys
        left join lateral (
          select "userId" from sessions where "tokenHash" = keys."tokenHash" and "expiresAt" > ${now} limit 1
        ) as session on true
        left join lateral (
          select "workspaceId", role from memberships
          where "userId" = session."userId" and "workspaceId" = ${workspaceId} limit 1
        ) as membership on true
        order by ordinality`.compile(database),
  }));
}

/**
 * The returned function finds a session's user and their role in the workspace of `id`, which names
 * a row of `resource` or, when that has no table here, a workspace. Concurrent calls share a query.
 */
export function createCallerFinder({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): FindCaller {
  function createLookup(table?: string) {
    const queryCallers = prepareCallerQuery(table);
    return batchLookups((keys: CallerKey[]) =>
      queryCallers(database, { keysJson: JSON.stringify(keys), now: clock.now() }),
    );
  }

  const workspaceLookup = createLookup();
  const lookupByResource = new Map(
    Object.entries(TABLE_BY_RESOURCE).map(([resource, table]) => [resource, createLookup(table)]),
  );
  return (key, resource = '') => (lookupByResource.get(resource) ?? workspaceLookup)(key);
}
