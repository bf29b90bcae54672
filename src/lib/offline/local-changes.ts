import type { Asset } from '@yonkoma/domain/assets/schemas';
import { createCampaignRecord } from '@yonkoma/domain/campaigns/create';
import type { Campaign, CreateCampaignInput } from '@yonkoma/domain/campaigns/schemas';
import type { Clock } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type { Page } from '@yonkoma/domain/common/schemas';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { AssetAltText } from '@yonkoma/domain/versions/content';
import { createDraft, getIdeaContent } from '@yonkoma/domain/versions/create';
import { editVersion } from '@yonkoma/domain/versions/edit';
import type { CreateVersionInput, VersionEdit } from '@yonkoma/domain/versions/inputs';
import type { Version } from '@yonkoma/domain/versions/schemas';

import { createIdKey } from './cached-client';
import type { Outbox } from './outbox';
import type { CampaignCreation, VersionCreation, VersionUpdate } from './outbox-entry';
import { findPendingCampaign, findPendingVersion } from './pending-records';
import type { ResponseCache } from './response-cache';

// These functions predict the result of a write from what the phone has. They return null when it
// lacks a record that the prediction needs.

export interface LocalContext {
  userId: string;
  clock: Clock;
  createId: () => string;
  cache: ResponseCache;
  outbox: Outbox;
  /** An editor can still hold a version that the cache has dropped, as after a 404. */
  lastReadVersions: Map<string, Version>;
}

/** Only the server checks the role, so that the text of a refused change reaches the outbox. */
function getActor({ userId }: LocalContext, workspaceId: string): Actor {
  return { userId, workspaceId, role: 'editor' };
}

function findCampaign({ cache, outbox }: LocalContext, id: string): Campaign | undefined {
  return (
    findPendingCampaign(outbox.listPending(), id) ??
    cache.get<Campaign>(createIdKey('campaigns.get', id))
  );
}

function getAltTexts({ cache }: LocalContext, assetIds: string[]): AssetAltText[] {
  if (assetIds.length === 0) return [];
  const assets = [
    ...cache.list<Asset>('assets.get'),
    ...cache.list<Page<Asset>>('assets.list').flatMap((page) => page.items),
  ];
  return assetIds.map((id) => assets.find((asset) => asset.id === id) ?? { id, altText: '' });
}

export function predictCampaignCreation(
  context: LocalContext,
  workspaceId: string,
  input: CreateCampaignInput,
): CampaignCreation {
  const record = createCampaignRecord(
    { ...input, id: input.id ?? context.createId() },
    getActor(context, workspaceId),
    context.clock.now(),
  );
  return {
    kind: 'create_campaign',
    campaign: { ...record, statusCounts: {}, nextScheduledAt: null, commentCount: 0 },
  };
}

export function predictVersionCreation(
  context: LocalContext,
  campaignId: string,
  { id = context.createId(), connectionId }: CreateVersionInput,
): VersionCreation | null {
  const campaign = findCampaign(context, campaignId);
  const connection = context.cache
    .list<Page<Connection>>('connections.list')
    .flatMap((page) => page.items)
    .find((item) => item.id === connectionId);
  if (!campaign || !connection) return null;
  const content = getIdeaContent(campaign, connection, getAltTexts(context, campaign.ideaAssetIds));
  const version = createDraft(
    { id, campaignId, connectionId, content },
    getActor(context, campaign.workspaceId),
    context.clock.now(),
  );
  return { kind: 'create_version', version, campaignName: campaign.name };
}

export function predictVersionUpdate(
  context: LocalContext,
  id: string,
  edit: VersionEdit,
): VersionUpdate | null {
  const base =
    findPendingVersion(context.outbox.listPending(), id) ??
    context.cache.get<Version>(createIdKey('versions.get', id)) ??
    context.lastReadVersions.get(id);
  if (!base) return null;
  const newAssetIds = edit.assetIds?.filter((assetId) => !base.assetIds.includes(assetId)) ?? [];
  // Applied as to a current draft, because the server decides on status and conflicts.
  const { version } = editVersion(
    { version: { ...base, status: 'draft', revision: edit.baseRevision }, job: null },
    edit,
    {
      actor: getActor(context, base.workspaceId),
      now: context.clock.now(),
      assets: getAltTexts(context, newAssetIds),
    },
  );
  return {
    kind: 'update_version',
    edit,
    version: { ...version, status: base.status, revision: edit.baseRevision },
    campaignName: findCampaign(context, base.campaignId)?.name ?? null,
  };
}
