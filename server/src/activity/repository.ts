import type { ActivityItem, ActivityListQuery } from '@yonkoma/domain/activity/schemas';
import { createPage } from '@yonkoma/domain/common/cursor';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Page } from '@yonkoma/domain/common/schemas';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { paginate } from '../database/paginate';
import { compileQuery, prepareLookup } from '../database/prepared';
import { countUpToLimit } from './count-up-to-limit';

/** Written as the partial indexes have it, so that the planner uses them. */
export const IS_UNHANDLED_FAILURE = sql<boolean>`("isFailure" and not handled)`;

function selectActivityItems(database: Database) {
  return database
    .selectFrom('activity_events')
    .selectAll()
    .select([
      sql<string | null>`(select "displayName" from users where id = "actorId")`.as('actorName'),
      sql<string | null>`(select "displayName" from users where id = "handlerId")`.as(
        'handlerName',
      ),
      sql<ActivityItem['job']>`case when "isFailure" then (
        select to_json(job) from (
          select id, "connectionId", state, error, "mayBeLive" from publish_jobs
          where "versionId" = "targetId" and "workspaceId" = activity_events."workspaceId"
        ) as job
      ) end`.as('job'),
    ]);
}

export async function listActivity(
  database: Database,
  workspaceId: string,
  query: ActivityListQuery,
): Promise<Page<ActivityItem>> {
  const { failuresOnly, handled } = query;
  let selection = selectActivityItems(database).where('workspaceId', '=', workspaceId);
  if (failuresOnly || handled !== undefined) selection = selection.where('isFailure', '=', true);
  if (handled !== undefined) selection = selection.where('handled', '=', handled);
  const sortOrder = { instantColumn: 'createdAt', idColumn: 'id', direction: 'desc' } as const;
  const rows = await paginate(selection, sortOrder, query).execute();
  return createPage(rows, query.limit, ({ createdAt, id }) => ({ instant: createdAt, id }));
}

const queryActivityItem = prepareLookup((database, id) =>
  selectActivityItems(database).where('id', '=', id),
);

export async function getActivityItem(database: Database, id: string): Promise<ActivityItem> {
  const [item] = await queryActivityItem(database, id);
  return requireFound(item, 'event');
}

const queryFailureCount = compileQuery((database, { workspaceId }: { workspaceId: string }) => {
  const failures = database
    .selectFrom('activity_events')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where(IS_UNHANDLED_FAILURE);
  return database.selectNoFrom(countUpToLimit(failures).as('unhandledCount'));
});

export async function countUnhandledFailures(database: Database, workspaceId: string) {
  const [count] = await queryFailureCount(database, { workspaceId });
  return requireFound(count, 'workspace');
}
