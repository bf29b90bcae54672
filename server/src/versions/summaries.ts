import { createPage } from '@yonkoma/domain/common/cursor';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Page, PageQuery } from '@yonkoma/domain/common/schemas';
import type { VersionListQuery } from '@yonkoma/domain/versions/inputs';
import {
  EXCERPT_LENGTH,
  type VersionStatus,
  type VersionSummary,
} from '@yonkoma/domain/versions/schemas';
import { sql } from 'kysely';

import { countUpToLimit } from '../activity/count-up-to-limit';
import type { Database } from '../database/database';
import { paginate, preparePageQuery } from '../database/paginate';
import { compileQuery } from '../database/prepared';

export const excerpt = sql<string>`left(versions.text, ${sql.lit(EXCERPT_LENGTH)})`.as('excerpt');
export const coverAssetId = sql<string | null>`versions."assetIds"[1]`.as('coverAssetId');

/** Selects `VersionSummary` rows from `versions`, joined to `campaigns`. */
export function selectVersionSummaries(database: Database) {
  return database
    .selectFrom('versions')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .leftJoin('users as authors', 'authors.id', 'versions.authorId')
    .select([
      'versions.id',
      'versions.campaignId',
      'versions.connectionId',
      'versions.status',
      'versions.revision',
      'versions.authorId',
      'versions.lastEditorId',
      'versions.submitterId',
      'versions.submittedAt',
      'versions.scheduledAt',
      'versions.publishedAt',
      'versions.publishedUrl',
      'versions.metrics',
      'versions.updatedAt',
      'campaigns.name as campaignName',
      'campaigns.brandId',
      'authors.displayName as authorName',
      excerpt,
      coverAssetId,
      sql<number>`(select count(*) from comments where comments."versionId" = versions.id)`.as(
        'commentCount',
      ),
    ]);
}

export async function listVersionsByStatus(
  database: Database,
  workspaceId: string,
  query: VersionListQuery,
): Promise<Page<VersionSummary>> {
  let selection = selectVersionSummaries(database)
    .where('versions.workspaceId', '=', workspaceId)
    .where('versions.status', '=', query.status);
  if (query.connectionId)
    selection = selection.where('versions.connectionId', '=', query.connectionId);
  if (query.brandId) selection = selection.where('campaigns.brandId', '=', query.brandId);
  const rows = await paginate(
    selection,
    { instantColumn: 'versions.updatedAt', idColumn: 'versions.id', direction: 'desc' },
    query,
  ).execute();
  return createPage(rows, query.limit, ({ updatedAt, id }) => ({ instant: updatedAt, id }));
}

const queryCampaignVersionPage = preparePageQuery(
  (database, campaignId) =>
    selectVersionSummaries(database)
      .select('versions.createdAt')
      .where('versions.campaignId', '=', campaignId),
  { instantColumn: 'versions.createdAt', idColumn: 'versions.id', direction: 'asc' },
);

export async function listVersionsByCampaign(
  database: Database,
  campaignId: string,
  query: PageQuery,
): Promise<Page<VersionSummary>> {
  const rows = await queryCampaignVersionPage(database, campaignId, query);
  return createPage(rows, query.limit, ({ createdAt, id }) => ({ instant: createdAt, id }));
}

const queryReviewCounts = compileQuery((database, { workspaceId }: { workspaceId: string }) => {
  const countByStatus = (status: VersionStatus) =>
    countUpToLimit(
      database
        .selectFrom('versions')
        .select('id')
        .where('workspaceId', '=', workspaceId)
        .where('status', '=', status),
    );
  return database.selectNoFrom([
    countByStatus('in_review').as('inReviewCount'),
    countByStatus('changes_requested').as('changesRequestedCount'),
  ]);
});

export async function countVersionsInReview(database: Database, workspaceId: string) {
  const [counts] = await queryReviewCounts(database, { workspaceId });
  return requireFound(counts, 'workspace');
}
