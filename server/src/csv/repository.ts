import type { Candidate, ExistingVersion } from '@yonkoma/domain/csv/plan-import';
import { EXPORT_PAGE_SIZE, type ExportQuery } from '@yonkoma/domain/csv/schemas';
import type { ExportRow } from '@yonkoma/domain/csv/write-csv';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { paginate } from '../database/paginate';

/** The versions that have a candidate's id, or its text on one of the candidates' connections. */
export async function findMatchingVersions(
  database: Database,
  candidates: Candidate[],
): Promise<ExistingVersion[]> {
  const ids = candidates.map(({ id }) => id);
  const connectionIds = [...new Set(candidates.map(({ connection }) => connection.id))];
  const texts = [...new Set(candidates.map(({ post }) => post.text))];
  const selection = database
    .selectFrom('versions')
    .select(['id', 'connectionId', 'text', 'scheduledAt']);
  return selection
    .where(sql<boolean>`id = any(${ids})`)
    .unionAll(
      selection
        .where(sql<boolean>`"connectionId" = any(${connectionIds})`)
        .where(sql<boolean>`md5(text) in (select md5(unnest(${texts}::text[])))`),
    )
    .execute();
}

export function listExportRows(
  database: Database,
  workspaceId: string,
  { cursor, status, brandId }: ExportQuery,
): Promise<ExportRow[]> {
  let selection = database
    .selectFrom('versions')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .innerJoin('connections', 'connections.id', 'versions.connectionId')
    .selectAll('versions')
    .select([
      'campaigns.name as campaignName',
      'connections.network',
      'connections.preset',
      'connections.displayName',
      sql<string[]>`array(
        select "sourceUrl" from assets where id = any(versions."assetIds") and kind = 'link'
        order by array_position(versions."assetIds", id))`.as('mediaUrls'),
    ])
    .where('versions.workspaceId', '=', workspaceId);
  if (status) selection = selection.where('versions.status', '=', status);
  if (brandId) selection = selection.where('campaigns.brandId', '=', brandId);
  const order = {
    instantColumn: 'versions.createdAt',
    idColumn: 'versions.id',
    direction: 'asc',
  } as const;
  return paginate(selection, order, { cursor, limit: EXPORT_PAGE_SIZE }).execute();
}
