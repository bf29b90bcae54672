import { randomUUID } from 'node:crypto';

import type { ActivityType } from '@yonkoma/domain/activity/schemas';
import {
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
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { requireAttachableAssets } from '@yonkoma/domain/versions/references';
import { requireNotBeingSent } from '@yonkoma/domain/versions/schedule';

import { recordEvent } from '../activity/record-event';
import { findAssets } from '../assets/repository';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import { insertVersions } from '../versions/repository';
import { getCampaign, insertCampaign, lockCampaign } from './repository';

/** The brand and the newly attached assets must belong to the campaign's workspace. */
async function requireReferences(
  transaction: Transaction,
  { workspaceId, brandId, ideaAssetIds }: CampaignRecord,
  previousAssetIds: string[],
): Promise<void> {
  requireAttachableAssets(
    ideaAssetIds,
    previousAssetIds,
    await findAssets(transaction, workspaceId, ideaAssetIds),
  );
  if (brandId === null) return;
  const brand = await transaction
    .selectFrom('brands')
    .select('id')
    .where('id', '=', brandId)
    .where('workspaceId', '=', workspaceId)
    .forKeyShare()
    .executeTakeFirst();
  requireFound(brand, 'brand');
}

/** Inserts the campaign with its event and returns true, or returns false for a replay. */
async function addCampaign(
  transaction: Transaction,
  campaign: CampaignRecord,
  eventType: ActivityType,
  actor: Actor,
): Promise<boolean> {
  if (!(await insertCampaign(transaction, campaign))) {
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
  const campaign = createCampaignRecord({ ...input, id }, actor, now);
  await requireReferences(transaction, campaign, []);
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
  const campaign = { ...previousCampaign, ...changes };
  await requireReferences(transaction, campaign, previousCampaign.ideaAssetIds);
  await transaction.updateTable('campaigns').set(campaign).where('id', '=', id).execute();
  await recordEvent(transaction, createCampaignEvent('campaign_updated', campaign, actor, now));
  return getCampaign(transaction, id);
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
    const versions = await transaction
      .selectFrom('versions')
      .selectAll()
      .where('campaignId', '=', sourceId)
      .execute();
    await insertVersions(transaction, copyVersionsAsDrafts(versions, campaign, actor, randomUUID));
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
