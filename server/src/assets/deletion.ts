import { createAssetEvent } from '@yonkoma/domain/assets/create';
import { detachAsset, requireDeletable } from '@yonkoma/domain/assets/deletion';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { sql } from 'kysely';

import { recordEvent } from '../activity/record-event';
import type { Transaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { removeFiles } from './service';
import type { AssetRow } from './tables';
import { containsAssetId, selectUsingVersions } from './usage';

function lockUsingVersions(transaction: Transaction, assetId: string) {
  return transaction
    .selectFrom('versions')
    .select(['id', 'status', 'assetIds', 'altTexts'])
    .where(containsAssetId('assetIds', assetId))
    .where('status', '!=', 'published')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

async function detachFromIdeasAndProducts(
  transaction: Transaction,
  assetId: string,
): Promise<void> {
  const withoutAsset = (column: string) =>
    sql<string[]>`array_remove(${sql.ref(column)}, ${assetId}::uuid)`;
  await transaction
    .updateTable('campaigns')
    .set({ ideaAssetIds: withoutAsset('ideaAssetIds') })
    .where(containsAssetId('ideaAssetIds', assetId))
    .execute();
  await transaction
    .updateTable('products')
    .set({ assetIds: withoutAsset('assetIds') })
    .where(containsAssetId('assetIds', assetId))
    .execute();
}

async function deleteAssetRow(transaction: Transaction, id: string): Promise<AssetRow> {
  // An edit or submit locks its own row and then the asset. Taking those rows first keeps that order.
  await detachFromIdeasAndProducts(transaction, id);
  await lockUsingVersions(transaction, id);
  const asset = await transaction
    .deleteFrom('assets')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

  // The deletion waited for transactions that were attaching the asset, so read its users again.
  await detachFromIdeasAndProducts(transaction, id);
  const versions = await lockUsingVersions(transaction, id);
  requireDeletable(id, await selectUsingVersions(transaction, id).execute());
  for (const version of versions) {
    await transaction
      .updateTable('versions')
      .set(detachAsset(version, id))
      .where('id', '=', version.id)
      .execute();
  }
  return requireFound(asset, 'asset');
}

export async function deleteAsset(
  dependencies: Pick<Dependencies, 'database' | 'mediaStorage' | 'clock' | 'logger'>,
  id: string,
  actor: Actor,
): Promise<void> {
  const { storageKey } = await dependencies.database.transaction().execute(async (transaction) => {
    const asset = await deleteAssetRow(transaction, id);
    await transaction
      .insertInto('deleted_assets')
      .values({ id, workspaceId: asset.workspaceId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await recordEvent(
      transaction,
      createAssetEvent('asset_deleted', asset, actor.userId, dependencies.clock.now()),
    );
    return asset;
  });
  if (storageKey) await removeFiles(dependencies, storageKey);
}
