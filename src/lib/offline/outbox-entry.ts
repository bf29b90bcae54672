import type { Campaign } from '@yonkoma/domain/campaigns/schemas';
import type { ErrorCode } from '@yonkoma/domain/common/errors';
import { getTitledText } from '@yonkoma/domain/versions/content';
import type { VersionEdit } from '@yonkoma/domain/versions/inputs';
import type { Version } from '@yonkoma/domain/versions/schemas';

export interface CampaignCreation {
  kind: 'create_campaign';
  campaign: Campaign;
}

interface VersionChange {
  /** The version as this phone shows it. Its `revision` stays the one that the edit is based on. */
  version: Version;
  campaignName: string | null;
}

export interface VersionCreation extends VersionChange {
  kind: 'create_version';
}

export interface VersionUpdate extends VersionChange {
  kind: 'update_version';
  edit: VersionEdit;
}

/** A write that can wait for the network. It holds its own text, so it outlives the cache. */
export type Change = CampaignCreation | VersionCreation | VersionUpdate;

export type OutboxEntry = Change & {
  sequence: number;
  /** Set once the server has refused the change for good. */
  rejectionCode: ErrorCode | null;
};

export function getTargetId(change: Change): string {
  return change.kind === 'create_campaign' ? change.campaign.id : change.version.id;
}

export function getCampaignId(change: Change): string {
  return change.kind === 'create_campaign' ? change.campaign.id : change.version.campaignId;
}

/** True when `change` is to the version with that id, or within the campaign with that id. */
export function isChangeOf(change: Change, id: string | undefined): boolean {
  return getTargetId(change) === id || getCampaignId(change) === id;
}

export function isPending(entry: OutboxEntry): boolean {
  return entry.rejectionCode === null;
}

/** The text that the user wrote, for copying. */
export function getChangeText(change: Change): string {
  if (change.kind !== 'create_campaign') return getTitledText(change.version);
  return getTitledText({ title: change.campaign.ideaTitle, text: change.campaign.ideaBody });
}

/** A restore stays a request of its own, because the server keeps the content that it replaces. */
export function canMergeUpdates(earlier: VersionUpdate, later: VersionUpdate): boolean {
  const hasRestore = earlier.edit.isRestore || later.edit.isRestore;
  return !hasRestore && earlier.edit.baseRevision === later.edit.baseRevision;
}

/** One update with the effect of `earlier` followed by `later`. */
export function mergeUpdates(earlier: VersionUpdate, later: VersionUpdate): VersionUpdate {
  const { text, title, assetIds, altTexts, scheduledAt } = later.edit;
  return {
    ...later,
    edit: {
      ...later.edit,
      text: text ?? earlier.edit.text,
      title: title ?? earlier.edit.title,
      assetIds: assetIds ?? earlier.edit.assetIds,
      altTexts: altTexts ? { ...earlier.edit.altTexts, ...altTexts } : earlier.edit.altTexts,
      scheduledAt: scheduledAt === undefined ? earlier.edit.scheduledAt : scheduledAt,
    },
  };
}

export function rebaseUpdate<Update extends VersionUpdate>(
  update: Update,
  baseRevision: number,
): Update {
  return {
    ...update,
    edit: { ...update.edit, baseRevision },
    version: { ...update.version, revision: baseRevision },
  };
}
