import type { Asset, AssetListQuery } from '@yonkoma/domain/assets/schemas';
import { createPage } from '@yonkoma/domain/common/cursor';
import { DomainError, requireFound } from '@yonkoma/domain/common/errors';
import type { Page } from '@yonkoma/domain/common/schemas';
import { sql } from 'kysely';

import { splitIntoBatches } from '../database/batches';
import type { Database, Transaction } from '../database/database';
import { createContainsPattern } from '../database/like-pattern';
import { paginate } from '../database/paginate';
import { compileQuery, prepareLookup } from '../database/prepared';
import type { AssetRow } from './tables';

interface AssetKeys {
  workspaceId: string;
  ids: string[];
}

function selectAssets(database: Database, { workspaceId, ids }: AssetKeys) {
  return database
    .selectFrom('assets')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where(sql<boolean>`id = any(${ids})`);
}

const queryAssets = compileQuery(selectAssets);
const queryLockedAssets = compileQuery((database, keys: AssetKeys) =>
  selectAssets(database, keys).forKeyShare(),
);

/**
 * Returns those of `ids` that exist in the workspace, in the order of `ids`. In a transaction, the
 * assets cannot be deleted until it ends.
 */
export async function findAssets(
  database: Database,
  workspaceId: string,
  ids: string[],
): Promise<AssetRow[]> {
  if (ids.length === 0) return [];
  const queryRows = database.isTransaction ? queryLockedAssets : queryAssets;
  const rows = await queryRows(database, { workspaceId, ids });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}

const queryAsset = prepareLookup((database, id) =>
  database.selectFrom('assets').selectAll().where('id', '=', id),
);

export async function getAsset(
  database: Database,
  workspaceId: string,
  id: string,
): Promise<AssetRow> {
  const [asset] = await queryAsset(database, id);
  return requireFound(asset?.workspaceId === workspaceId ? asset : undefined, 'asset');
}

/**
 * Resolves the ids that a client attaches. An asset that this workspace has deleted is left out, so
 * that an edit from an open editor or an outbox still saves; any other unknown id is `not_found`.
 */
export async function findAttachableAssets(
  database: Database,
  workspaceId: string,
  ids: string[],
): Promise<AssetRow[]> {
  const assets = await findAssets(database, workspaceId, ids);
  const missingIds = ids.filter((id) => !assets.some((asset) => asset.id === id));
  if (missingIds.length === 0) return assets;
  const deletedAssets = await database
    .selectFrom('deleted_assets')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', missingIds)
    .execute();
  const unknownId = missingIds.find((id) => !deletedAssets.some((asset) => asset.id === id));
  if (unknownId) throw new DomainError('not_found', `asset does not exist (assetId=${unknownId})`);
  return assets;
}

export async function findAssetByPublicToken(
  database: Database,
  publicToken: string,
): Promise<AssetRow | undefined> {
  return database
    .selectFrom('assets')
    .innerJoin('workspaces', 'workspaces.id', 'assets.workspaceId')
    .selectAll('assets')
    .where('publicToken', '=', publicToken)
    .where('workspaces.deletedAt', 'is', null)
    .executeTakeFirst();
}

export async function findAssetPage(
  database: Database,
  workspaceId: string,
  query: AssetListQuery,
): Promise<Page<Asset>> {
  const { brandId, kind, search } = query;
  let selection = database.selectFrom('assets').selectAll().where('workspaceId', '=', workspaceId);
  if (brandId) selection = selection.where('brandId', '=', brandId);
  if (kind) selection = selection.where('kind', '=', kind);
  if (search) {
    const pattern = createContainsPattern(search);
    selection = selection.where((builder) =>
      builder('name', 'ilike', pattern)
        .or('altText', 'ilike', pattern)
        .or('sourceUrl', 'ilike', pattern),
    );
  }
  const order = { instantColumn: 'createdAt', idColumn: 'id', direction: 'desc' } as const;
  const rows = await paginate(selection, order, query).execute();
  return createPage(rows, query.limit, ({ id, createdAt }) => ({ id, instant: createdAt }));
}

/** Returns undefined when the id is taken. */
export async function insertAsset(
  database: Database,
  asset: Asset,
  storageKey: string | null,
): Promise<AssetRow | undefined> {
  return database
    .insertInto('assets')
    .values({ ...asset, storageKey })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateAssetRow(
  database: Database,
  id: string,
  changes: Partial<Asset>,
): Promise<AssetRow> {
  const asset = await database
    .updateTable('assets')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return requireFound(asset, 'asset');
}

/** Adds links in bulk and skips ids that exist. */
export async function insertLinkAssets(transaction: Transaction, assets: Asset[]): Promise<void> {
  for (const batch of splitIntoBatches(assets)) {
    await transaction
      .insertInto('assets')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  }
}
