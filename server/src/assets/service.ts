import { randomUUID } from 'node:crypto';

import { createAssetEvent, createLinkAsset } from '@yonkoma/domain/assets/create';
import type { AddLinkInput, Asset, UpdateAssetInput } from '@yonkoma/domain/assets/schemas';
import type { Actor } from '@yonkoma/domain/common/permissions';

import { recordEvent } from '../activity/record-event';
import { requireBrand } from '../brands/repository';
import type { Database } from '../database/database';
import { requireReplay } from '../database/replay';
import type { Dependencies } from '../dependencies';
import { probeLink } from './links';
import { findAssets, getAsset, insertAsset, updateAssetRow } from './repository';
import type { AssetRow } from './tables';

/** A replay returns the row that the first request stored. */
export function addAsset(
  database: Database,
  asset: Asset,
  storageKey: string | null,
  actor: Actor,
): Promise<AssetRow> {
  return database.transaction().execute(async (transaction) => {
    if (asset.brandId) await requireBrand(transaction, actor.workspaceId, asset.brandId);
    const insertedAsset = await insertAsset(transaction, asset, storageKey);
    if (insertedAsset) {
      await recordEvent(
        transaction,
        createAssetEvent('asset_added', asset, actor.userId, asset.createdAt),
      );
      return insertedAsset;
    }
    const [existingAsset] = await findAssets(transaction, actor.workspaceId, [asset.id]);
    requireReplay(asset.id, existingAsset !== undefined);
    return getAsset(transaction, actor.workspaceId, asset.id);
  });
}

/** A link that does not answer is kept and marked, since its source may come back. */
export async function addLink(
  { database, outboundFetch, clock }: Pick<Dependencies, 'database' | 'outboundFetch' | 'clock'>,
  { id = randomUUID(), ...input }: AddLinkInput,
  actor: Actor,
): Promise<Asset> {
  const linkState = await probeLink(outboundFetch, input.sourceUrl);
  const asset = createLinkAsset({ ...input, id, workspaceId: actor.workspaceId }, clock.now());
  return addAsset(database, { ...asset, ...linkState }, null, actor);
}

export async function checkLink(
  { database, outboundFetch }: Pick<Dependencies, 'database' | 'outboundFetch'>,
  id: string,
  actor: Actor,
): Promise<Asset> {
  const asset = await getAsset(database, actor.workspaceId, id);
  if (asset.sourceUrl === null) return asset;
  const linkState = await probeLink(outboundFetch, asset.sourceUrl);
  // As a link to a page, it would attach nothing, and approved posts would go out without it.
  const hasLostMedia = asset.mimeType !== null && linkState.mimeType === null;
  return updateAssetRow(database, id, hasLostMedia ? { isLinkBroken: true } : linkState);
}

export function updateAsset(
  database: Database,
  id: string,
  changes: UpdateAssetInput,
  actor: Actor,
): Promise<Asset> {
  return database.transaction().execute(async (transaction) => {
    const { brandId } = changes;
    // The stored brand is not checked again, since it may be deleted and not yet unlinked.
    if (brandId && brandId !== (await getAsset(transaction, actor.workspaceId, id)).brandId) {
      await requireBrand(transaction, actor.workspaceId, brandId);
    }
    return updateAssetRow(transaction, id, changes);
  });
}

/** Returns false after a failure, which is logged; the daily job removes those files later. */
export async function removeFiles(
  { mediaStorage, logger }: Pick<Dependencies, 'mediaStorage' | 'logger'>,
  storageKey: string,
): Promise<boolean> {
  try {
    await mediaStorage.deletePrefix(storageKey);
    return true;
  } catch (error) {
    logger.error({ err: error, storageKey }, 'removing media files failed');
    return false;
  }
}
