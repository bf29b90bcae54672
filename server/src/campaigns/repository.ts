import type {
  Campaign,
  CampaignListQuery,
  CampaignRecord,
  CampaignSummary,
  StatusCounts,
} from '@yonkoma/domain/campaigns/schemas';
import { createPage } from '@yonkoma/domain/common/cursor';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Page } from '@yonkoma/domain/common/schemas';
import { sql } from 'kysely';

import { splitIntoBatches } from '../database/batches';
import type { Database, Transaction } from '../database/database';
import { createContainsPattern } from '../database/like-pattern';
import { paginate } from '../database/paginate';
import { prepareQuery } from '../database/prepared';

const statusCounts = sql<StatusCounts>`(
  select coalesce(json_object_agg(status, count), '{}') from (
    select status, count(*) from versions where "campaignId" = campaigns.id group by status
  ) as counts)`.as('statusCounts');

const nextScheduledAt = sql<Instant | null>`(
  select min("scheduledAt") from versions
  where "campaignId" = campaigns.id and status = 'scheduled')`.as('nextScheduledAt');

const commentCount = sql<number>`(
  select count(*) from comments join versions on versions.id = comments."versionId"
  where versions."campaignId" = campaigns.id)`.as('commentCount');

const queryCampaign = prepareQuery((database, { id }: { id: string }) =>
  database
    .selectFrom('campaigns')
    .selectAll()
    .select([statusCounts, nextScheduledAt, commentCount])
    .where('id', '=', id),
);

export async function getCampaign(database: Database, id: string): Promise<Campaign> {
  const [campaign] = await queryCampaign(database, { id });
  return requireFound(campaign, 'campaign');
}

export async function listCampaigns(
  database: Database,
  workspaceId: string,
  query: CampaignListQuery,
): Promise<Page<CampaignSummary>> {
  const { brandId, status, search } = query;
  let selection = database
    .selectFrom('campaigns')
    .select([
      'id',
      'brandId',
      'name',
      'createdAt',
      statusCounts,
      nextScheduledAt,
      sql<string | null>`"ideaAssetIds"[1]`.as('coverAssetId'),
    ])
    .where('workspaceId', '=', workspaceId);
  if (brandId) selection = selection.where('brandId', '=', brandId);
  if (status) {
    selection = selection.where(
      'id',
      'in',
      database
        .selectFrom('versions')
        .select('campaignId')
        .where('workspaceId', '=', workspaceId)
        .where('status', '=', status),
    );
  }
  if (search) {
    const pattern = createContainsPattern(search);
    selection = selection.where((where) =>
      where('name', 'ilike', pattern).or('ideaTitle', 'ilike', pattern),
    );
  }
  const rows = await paginate(
    selection,
    { instantColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    query,
  ).execute();
  return createPage(rows, query.limit, ({ createdAt, id }) => ({ instant: createdAt, id }));
}

/** Locks the campaign against edits, new versions and deletion until the transaction ends. */
export async function lockCampaign(transaction: Transaction, id: string): Promise<CampaignRecord> {
  const campaign = await transaction
    .selectFrom('campaigns')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(campaign, 'campaign');
}

/** Skips a campaign whose id exists, and returns the ids of those that it inserted. */
export async function insertCampaigns(
  transaction: Transaction,
  campaigns: CampaignRecord[],
): Promise<string[]> {
  const insertedIds: string[] = [];
  for (const batch of splitIntoBatches(campaigns)) {
    const rows = await transaction
      .insertInto('campaigns')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .execute();
    insertedIds.push(...rows.map(({ id }) => id));
  }
  return insertedIds;
}
