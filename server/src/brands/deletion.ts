import { createBrandEvent } from '@yonkoma/domain/brands/create';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';

import { recordEvent } from '../activity/record-event';
import type { Database, Transaction } from '../database/database';
import { clearReferences, type Reference } from '../database/references';
import { createPurgeTask } from '../worker/purge-task';
import { lockBrand } from './repository';

/** The request unlinks this many campaigns and as many assets, which is all of most brands'. */
const IMMEDIATE_UNLINK_COUNT = 100;

const BRAND_REFERENCES: Reference[] = [
  { table: 'campaigns', column: 'brandId', action: 'set_null' },
  { table: 'assets', column: 'brandId', action: 'set_null' },
];

async function deleteBrandRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('brands').where('id', '=', id).execute();
}

async function isBrandDetached(database: Database, id: string): Promise<boolean> {
  const brand = await database
    .selectFrom('brands')
    .select('id')
    .where('id', '=', id)
    .where('workspaceId', 'is', null)
    .executeTakeFirst();
  return brand !== undefined;
}

export const purgeBrandTask = createPurgeTask('purge_brand', BRAND_REFERENCES, {
  exists: isBrandDetached,
  remove: ({ database }, id) => deleteBrandRow(database, id),
});

/** No request finds a brand that has no workspace. Its row stays until nothing refers to it. */
async function detachBrand(transaction: Transaction, id: string, now: Instant): Promise<void> {
  await transaction.deleteFrom('products').where('brandId', '=', id).execute();
  await transaction
    .updateTable('brands')
    .set({ workspaceId: null, logoAssetId: null })
    .where('id', '=', id)
    .execute();
  await purgeBrandTask.enqueue(transaction, id, now);
}

/** Deletes the brand's products, and unlinks its campaigns and assets. */
export async function deleteBrand(
  transaction: Transaction,
  id: string,
  actor: Actor,
  now: Instant,
): Promise<void> {
  const brand = await lockBrand(transaction, id);
  await recordEvent(transaction, createBrandEvent('brand_deleted', brand, actor, now));
  for (const reference of BRAND_REFERENCES) {
    const result = await clearReferences(transaction, reference, id, IMMEDIATE_UNLINK_COUNT);
    if (result !== 'cleared') return detachBrand(transaction, id, now);
  }
  await deleteBrandRow(transaction, id);
}
