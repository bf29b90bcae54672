import { createAssetEvent } from '@yonkoma/domain/assets/create';
import { getExpiryWarningCutoff } from '@yonkoma/domain/assets/expiry';
import type { Instant } from '@yonkoma/domain/common/instants';
import { sql } from 'kysely';

import { recordEvent } from '../activity/record-event';
import type { Database } from '../database/database';
import { compileQuery } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import { removeFiles } from './service';
import type { AssetRow } from './tables';

type ExpiryDependencies = Pick<Dependencies, 'database' | 'mediaStorage' | 'clock' | 'logger'>;

export const EXPIRY_BATCH_SIZE = 100;

function selectExpiredUploads(database: Database, now: Instant) {
  return database
    .selectFrom('assets')
    .selectAll()
    .where('storageKey', 'is not', null)
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .orderBy('id')
    .limit(EXPIRY_BATCH_SIZE);
}

/** The row stays and shows as expired. If its files cannot be removed, a later run tries again. */
async function expireUpload(dependencies: ExpiryDependencies, asset: AssetRow): Promise<void> {
  if (!asset.storageKey || !(await removeFiles(dependencies, asset.storageKey))) return;
  await dependencies.database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('assets')
      .set({ storageKey: null })
      .where('id', '=', asset.id)
      .where('storageKey', 'is not', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await recordEvent(
      transaction,
      createAssetEvent('asset_expired', asset, null, dependencies.clock.now()),
    );
  });
}

const queryExpiredUploads = compileQuery(
  (database, { workspaceId, now }: { workspaceId: string; now: Instant }) =>
    selectExpiredUploads(database, now).where('workspaceId', '=', workspaceId),
);

/** Runs when the Library is read. It takes one batch, so that the reply is not held up. */
export async function expireWorkspaceUploads(
  dependencies: ExpiryDependencies,
  workspaceId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const assets = await queryExpiredUploads(database, { workspaceId, now: clock.now() });
  for (const asset of assets) await expireUpload(dependencies, asset);
}

export async function expireAllUploads(dependencies: ExpiryDependencies): Promise<void> {
  const firstQuery = selectExpiredUploads(dependencies.database, dependencies.clock.now());
  let query = firstQuery;
  for (;;) {
    const assets = await query.execute();
    const lastAsset = assets.at(-1);
    if (!lastAsset) return;
    for (const asset of assets) await expireUpload(dependencies, asset);
    query = firstQuery.where(
      sql<boolean>`("expiresAt", id) > (${lastAsset.expiresAt}, ${lastAsset.id})`,
    );
  }
}

const IS_IN_USE = sql<boolean>`(
  exists (select from versions where "assetIds" @> array[assets.id] and status != 'published')
  or exists (select from products where "assetIds" @> array[assets.id])
  or exists (select from brands where "logoAssetId" = assets.id)
)`;

/** Records one event for each upload that is about to expire while a version, product or logo uses it. */
export async function announceExpiringUploads({
  database,
  clock,
}: ExpiryDependencies): Promise<void> {
  const now = clock.now();
  const selectBatchIds = database
    .selectFrom('assets')
    .select('id')
    .where('storageKey', 'is not', null)
    .where('expiresAt', '>', now)
    .where('expiresAt', '<=', getExpiryWarningCutoff(now))
    .where('isExpiryAnnounced', '=', false)
    .where(IS_IN_USE)
    .limit(EXPIRY_BATCH_SIZE)
    .forNoKeyUpdate();
  let announcedCount;
  do {
    announcedCount = await database.transaction().execute(async (transaction) => {
      const assets = await transaction
        .updateTable('assets')
        .set({ isExpiryAnnounced: true })
        .where('id', 'in', selectBatchIds)
        .returningAll()
        .execute();
      for (const asset of assets)
        await recordEvent(transaction, createAssetEvent('asset_expiring', asset, null, now));
      return assets.length;
    });
  } while (announcedCount > 0);
}
