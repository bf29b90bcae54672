import { DELETION_BLOCKING_STATUSES } from '@yonkoma/domain/assets/deletion';
import { type AssetUsage, MAX_USAGE_ROW_COUNT } from '@yonkoma/domain/assets/schemas';
import { requireFound } from '@yonkoma/domain/common/errors';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../database/database';
import { compileQuery } from '../database/prepared';

/** The form of the condition that the GIN indexes on the id arrays serve. */
export function containsAssetId(column: string, assetId: string) {
  return sql<boolean>`${sql.ref(column)} @> array[${assetId}::uuid]`;
}

/** The versions that use an asset, with those that prevent its deletion first. */
export function selectUsingVersions(database: Database, assetId: string) {
  return database
    .selectFrom('versions')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .innerJoin('connections', 'connections.id', 'versions.connectionId')
    .select([
      'versions.id',
      'versions.status',
      'versions.connectionId',
      'campaigns.name as campaignName',
      'connections.displayName as connectionName',
    ])
    .where(containsAssetId('versions.assetIds', assetId))
    .orderBy((builder) => builder('versions.status', 'in', DELETION_BLOCKING_STATUSES), 'desc')
    .orderBy('versions.createdAt', 'desc')
    .limit(MAX_USAGE_ROW_COUNT);
}

const queryAssetUsage = compileQuery((database, { assetId }: { assetId: string }) => {
  const campaigns = database
    .selectFrom('campaigns')
    .select(['id', 'name'])
    .where(containsAssetId('ideaAssetIds', assetId))
    .orderBy('createdAt', 'desc')
    .limit(MAX_USAGE_ROW_COUNT);
  const logoBrands = database
    .selectFrom('brands')
    .select(['id', 'name'])
    .where('logoAssetId', '=', assetId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_USAGE_ROW_COUNT);
  const products = database
    .selectFrom('products')
    .select(['id', 'name', 'brandId'])
    .where(containsAssetId('assetIds', assetId))
    .orderBy('createdAt', 'desc')
    .limit(MAX_USAGE_ROW_COUNT);
  return database.selectNoFrom([
    jsonArrayFrom(selectUsingVersions(database, assetId)).as('versions'),
    jsonArrayFrom(campaigns).as('campaigns'),
    jsonArrayFrom(logoBrands).as('logoBrands'),
    jsonArrayFrom(products).as('products'),
  ]);
});

export async function findAssetUsage(database: Database, assetId: string): Promise<AssetUsage> {
  const [usage] = await queryAssetUsage(database, { assetId });
  return requireFound(usage, 'asset');
}
