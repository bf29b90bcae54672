import type { ActivityType, NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import { createDraft } from '../versions/create';
import type { Version } from '../versions/schemas';
import type { CampaignRecord, CreateCampaignInput, UpdateCampaignInput } from './schemas';

export function createCampaignRecord(
  input: CreateCampaignInput & { id: string },
  actor: Actor,
  now: Instant,
): CampaignRecord {
  const { id, name, brandId = null, ideaTitle = '', ideaBody = '', ideaAssetIds = [] } = input;
  return {
    id,
    workspaceId: actor.workspaceId,
    brandId,
    name,
    ideaTitle,
    ideaBody,
    ideaAssetIds,
    createdBy: actor.userId,
    createdAt: now,
  };
}

export function applyCampaignChanges(
  campaign: CampaignRecord,
  changes: UpdateCampaignInput,
): CampaignRecord {
  const {
    name = campaign.name,
    brandId = campaign.brandId,
    ideaTitle = campaign.ideaTitle,
    ideaBody = campaign.ideaBody,
    ideaAssetIds = campaign.ideaAssetIds,
  } = changes;
  return { ...campaign, name, brandId, ideaTitle, ideaBody, ideaAssetIds };
}

export function createCampaignEvent(
  type: ActivityType,
  campaign: CampaignRecord,
  actor: Actor,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId: campaign.workspaceId,
    type,
    targetType: 'campaign',
    targetId: campaign.id,
    actorId: actor.userId,
    details: { targetName: campaign.name },
    createdAt: now,
  };
}

/** Drafts for `campaign` with the content of `versions`, and none of their times or approvals. */
export function copyVersionsAsDrafts(
  versions: Version[],
  campaign: CampaignRecord,
  actor: Actor,
  createId: () => string,
): Version[] {
  return versions.map((version) =>
    createDraft(
      {
        id: createId(),
        campaignId: campaign.id,
        connectionId: version.connectionId,
        content: version,
      },
      actor,
      campaign.createdAt,
    ),
  );
}
