import { createPage } from '@yonkoma/domain/common/cursor';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Page } from '@yonkoma/domain/common/schemas';
import {
  JOB_STATES_BY_GROUP,
  type JobCounts,
  type JobGroup,
  type JobListQuery,
  type JobSummary,
} from '@yonkoma/domain/jobs/schemas';
import { sql } from 'kysely';

import { countUpToLimit } from '../activity/count-up-to-limit';
import type { Database } from '../database/database';
import { paginate } from '../database/paginate';
import { compileQuery, prepareQuery } from '../database/prepared';
import { coverAssetId } from '../versions/summaries';
import { JOB_COLUMNS } from './save-job';

function selectJobSummaries(database: Database) {
  return database
    .selectFrom('publish_jobs')
    .innerJoin('versions', 'versions.id', 'publish_jobs.versionId')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .select(JOB_COLUMNS.map((column) => `publish_jobs.${column}` as const))
    .select(['campaigns.name as campaignName', 'versions.publishedUrl', coverAssetId]);
}

function isInGroup(group: JobGroup) {
  return sql<boolean>`state in (${sql.join(JOB_STATES_BY_GROUP[group])})`;
}

export async function listJobs(
  database: Database,
  workspaceId: string,
  query: JobListQuery,
): Promise<Page<JobSummary>> {
  const { group, connectionId, from } = query;
  let selection = selectJobSummaries(database).where('publish_jobs.workspaceId', '=', workspaceId);
  if (group) selection = selection.where(isInGroup(group));
  if (connectionId) selection = selection.where('publish_jobs.connectionId', '=', connectionId);
  if (from) selection = selection.where('runAt', '>=', from);
  const direction = group === 'upcoming' ? 'asc' : 'desc';
  const sortOrder = { instantColumn: 'runAt', idColumn: 'publish_jobs.id', direction } as const;
  const rows = await paginate(selection, sortOrder, query).execute();
  return createPage(rows, query.limit, ({ runAt, id }) => ({ instant: runAt, id }));
}

const queryJobSummary = prepareQuery((database, { versionId }: { versionId: string }) =>
  selectJobSummaries(database).where('versionId', '=', versionId),
);

export async function findJobSummary(
  database: Database,
  versionId: string,
): Promise<JobSummary | null> {
  const [job] = await queryJobSummary(database, { versionId });
  return job ?? null;
}

/** The state is a literal, so that a prepared statement can use the partial indexes. */
export function selectDueJobs(database: Database, now: Instant) {
  return database
    .selectFrom('publish_jobs')
    .where('state', '=', sql.lit('queued'))
    .where('runAt', '<=', now);
}

/** A subquery and no join, so that the planner cannot start from all of a workspace's jobs. */
export const IS_NOT_PAUSED = sql<boolean>`(
  select "pausedAt" is null from workspaces where id = publish_jobs."workspaceId")`;

export function selectRunnableJobs(database: Database, now: Instant) {
  return selectDueJobs(database, now).where(IS_NOT_PAUSED);
}

const queryJobCounts = compileQuery(
  (database, { workspaceId, now }: { workspaceId: string; now: Instant }) => {
    const jobsNeedingUser = database
      .selectFrom('publish_jobs')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where(isInGroup('needs_user'));
    const overdueJobs = selectDueJobs(database, now)
      .select('id')
      .where('workspaceId', '=', workspaceId);
    return database
      .selectFrom('workspaces')
      .select([
        'pausedAt',
        countUpToLimit(jobsNeedingUser).as('needsUserCount'),
        countUpToLimit(overdueJobs).as('overdueCount'),
      ])
      .where('id', '=', workspaceId);
  },
);

export async function countJobs(
  database: Database,
  workspaceId: string,
  now: Instant,
): Promise<JobCounts> {
  const [counts] = await queryJobCounts(database, { workspaceId, now });
  return requireFound(counts, 'workspace');
}

export async function findOldestOverdueTime(
  database: Database,
  now: Instant,
): Promise<Instant | null> {
  const job = await selectRunnableJobs(database, now)
    .select('runAt')
    .orderBy('runAt')
    .limit(1)
    .executeTakeFirst();
  return job?.runAt ?? null;
}
