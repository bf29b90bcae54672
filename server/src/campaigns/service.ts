import { randomUUID } from 'node:crypto';

import type { ActivityType } from '@yonkoma/domain/activity/schemas';
import {
  applyCampaignChanges,
  copyVersionsAsDrafts,
  createCampaignEvent,
  createCampaignRecord,
} from '@yonkoma/domain/campaigns/create';
import type {
  Campaign,
  CampaignRecord,
  CreateCampaignInput,
  DuplicateCampaignInput,
  UpdateCampaignInput,
} from '@yonkoma/domain/campaigns/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { requireNotBeingSent } from '@yonkoma/domain/versions/schedule';

import { recordEvent } from '../activity/record-event';
import { findAttachableAssets } from '../assets/repository';
import { requireBrand } from '../brands/repository';
import { splitIntoBatches } from '../database/batches';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import { insertVersions } from '../versions/repository';
import { getCampaign, insertCampaigns, lockCampaign } from './repository';

/**
 * Checks that the brand and assets are the workspace's, and leaves out assets that it deleted.
 * `storedBrandId` is not checked again, since that brand may be deleted and not yet unlinked.
 */
async function resolveReferences(
  transaction: Transaction,
  campaign: CampaignRecord,
  storedBrandId: string | null = null,
): Promise<CampaignRecord> {
  const { workspaceId, brandId, ideaAssetIds } = campaign;
  if (brandId && brandId !== storedBrandId) await requireBrand(transaction, workspaceId, brandId);
  const assets = await findAttachableAssets(transaction, workspaceId, ideaAssetIds);
  return { ...campaign, ideaAssetIds: assets.map(({ id }) => id) };
}

/** Inserts the campaign with its event and returns true, or returns false for a replay. */
async function addCampaign(
  transaction: Transaction,
  campaign: CampaignRecord,
  eventType: ActivityType,
  actor: Actor,
): Promise<boolean> {
  const insertedIds = await insertCampaigns(transaction, [campaign]);
  if (insertedIds.length === 0) {
    const existingCampaign = await lockCampaign(transaction, campaign.id);
    requireReplay(campaign.id, existingCampaign.workspaceId === actor.workspaceId);
    return false;
  }
  await recordEvent(
    transaction,
    createCampaignEvent(eventType, campaign, actor, campaign.createdAt),
  );
  return true;
}

export async function createCampaign(
  transaction: Transaction,
  { id = randomUUID(), ...input }: CreateCampaignInput,
  actor: Actor,
  now: Instant,
): Promise<Campaign> {
  const campaign = await resolveReferences(
    transaction,
    createCampaignRecord({ ...input, id }, actor, now),
  );
  await addCampaign(transaction, campaign, 'campaign_created', actor);
  return getCampaign(transaction, id);
}

export async function updateCampaign(
  transaction: Transaction,
  id: string,
  changes: UpdateCampaignInput,
  actor: Actor,
  now: Instant,
): Promise<Campaign> {
  const previousCampaign = await lockCampaign(transaction, id);
  const campaign = await resolveReferences(
    transaction,
    applyCampaignChanges(previousCampaign, changes),
    previousCampaign.brandId,
  );
  await transaction.updateTable('campaigns').set(campaign).where('id', '=', id).execute();
  await recordEvent(transaction, createCampaignEvent('campaign_updated', campaign, actor, now));
  return getCampaign(transaction, id);
}

/** Holds one batch of texts at a time, because a campaign's version count has no limit. */
async function copyVersions(
  transaction: Transaction,
  sourceId: string,
  campaign: CampaignRecord,
  actor: Actor,
): Promise<void> {
  const sizes = await transaction
    .selectFrom('versions')
    .select(({ fn }) => ['id', fn<number>('octet_length', ['text']).as('byteCount')])
    .where('campaignId', '=', sourceId)
    .execute();
  for (const batch of splitIntoBatches(sizes, ({ byteCount }) => byteCount)) {
    const ids = batch.map(({ id }) => id);
    const versions = await transaction
      .selectFrom('versions')
      .selectAll()
      .where('id', 'in', ids)
      .execute();
    await insertVersions(transaction, copyVersionsAsDrafts(versions, campaign, actor, randomUUID));
  }
}

export async function duplicateCampaign(
  transaction: Transaction,
  sourceId: string,
  { id = randomUUID(), name }: DuplicateCampaignInput,
  actor: Actor,
  now: Instant,
): Promise<Campaign> {
  const source = await lockCampaign(transaction, sourceId);
  const campaign = createCampaignRecord({ ...source, id, name }, actor, now);
  if (await addCampaign(transaction, campaign, 'campaign_duplicated', actor)) {
    await copyVersions(transaction, sourceId, campaign, actor);
  }
  return getCampaign(transaction, id);
}

/** Jobs go with their versions; a queued task that finds no job does nothing. */
export async function deleteCampaign(
  transaction: Transaction,
  id: string,
  actor: Actor,
  now: Instant,
): Promise<void> {
  const campaign = await lockCampaign(transaction, id);
  const versions = transaction.selectFrom('versions').select('id').where('campaignId', '=', id);
  await versions.orderBy('id').forUpdate().execute();
  const jobs = await transaction
    .selectFrom('publish_jobs')
    .select(['versionId', 'state'])
    .where('versionId', 'in', versions)
    .execute();
  jobs.forEach(requireNotBeingSent);
  await transaction.deleteFrom('campaigns').where('id', '=', id).execute();
  await recordEvent(transaction, createCampaignEvent('campaign_deleted', campaign, actor, now));
}
