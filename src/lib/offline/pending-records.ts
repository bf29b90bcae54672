import type {
  Campaign,
  CampaignListQuery,
  CampaignSummary,
  StatusCounts,
} from '@yonkoma/domain/campaigns/schemas';
import type { Page } from '@yonkoma/domain/common/schemas';
import { getExcerpt } from '@yonkoma/domain/versions/content';
import {
  type Version,
  type VersionSummary,
  versionSummarySchema,
} from '@yonkoma/domain/versions/schemas';

import type { Change, VersionCreation } from './outbox-entry';

// These functions lay pending changes over what the server last said.

export function findPendingCampaign(changes: Change[], id: string): Campaign | undefined {
  return listNewCampaigns(changes).find((campaign) => campaign.id === id);
}

/** The version after its last pending change. */
export function findPendingVersion(changes: Change[], id: string): Version | undefined {
  return changes
    .flatMap((change) => (change.kind === 'create_campaign' ? [] : [change.version]))
    .findLast((version) => version.id === id);
}

export function isNewVersion(changes: Change[], id: string): boolean {
  return changes.some((change) => change.kind === 'create_version' && change.version.id === id);
}

function listNewCampaigns(changes: Change[]): Campaign[] {
  return changes.flatMap((change) => (change.kind === 'create_campaign' ? [change.campaign] : []));
}

function listVersionCreations(changes: Change[], campaignId: string): VersionCreation[] {
  return changes.flatMap((change) =>
    change.kind === 'create_version' && change.version.campaignId === campaignId ? [change] : [],
  );
}

export function addPendingDrafts<Item extends { id: string; statusCounts: StatusCounts }>(
  campaign: Item,
  changes: Change[],
): Item {
  const newDraftCount = listVersionCreations(changes, campaign.id).length;
  if (newDraftCount === 0) return campaign;
  const draft = (campaign.statusCounts.draft ?? 0) + newDraftCount;
  return { ...campaign, statusCounts: { ...campaign.statusCounts, draft } };
}

function isCampaignMatch(campaign: Campaign, query: CampaignListQuery): boolean {
  const search = query.search?.toLowerCase() ?? '';
  return (
    (!query.status || Boolean(campaign.statusCounts[query.status])) &&
    (!query.brandId || campaign.brandId === query.brandId) &&
    [campaign.name, campaign.ideaTitle].some((text) => text.toLowerCase().includes(search))
  );
}

/** New campaigns go to the top of the first page. */
export function addPendingCampaigns(
  page: Page<CampaignSummary>,
  changes: Change[],
  workspaceId: string,
  query: CampaignListQuery,
): Page<CampaignSummary> {
  const newItems = listNewCampaigns(changes)
    .filter((campaign) => campaign.workspaceId === workspaceId && !query.cursor)
    .filter((campaign) => !page.items.some((item) => item.id === campaign.id))
    .map((campaign) => addPendingDrafts(campaign, changes))
    .filter((campaign) => isCampaignMatch(campaign, query))
    .map((campaign) => ({ ...campaign, coverAssetId: campaign.ideaAssetIds[0] ?? null }))
    .reverse();
  const items = page.items.map((item) => addPendingDrafts(item, changes));
  return { ...page, items: [...newItems, ...items] };
}

function getSummaryContent({ text, assetIds, scheduledAt, updatedAt }: Version) {
  return { excerpt: getExcerpt(text), coverAssetId: assetIds[0] ?? null, scheduledAt, updatedAt };
}

export function applyPendingEdits(
  page: Page<VersionSummary>,
  changes: Change[],
): Page<VersionSummary> {
  const items = page.items.map((item) => {
    const version = findPendingVersion(changes, item.id);
    return version ? { ...item, ...getSummaryContent(version) } : item;
  });
  return { ...page, items };
}

/** New versions go to the end of the campaign's last page. */
export function addPendingVersions(
  page: Page<VersionSummary>,
  changes: Change[],
  campaignId: string,
): Page<VersionSummary> {
  const newItems = listVersionCreations(changes, campaignId)
    .filter(({ version }) => !page.nextCursor && !page.items.some(({ id }) => id === version.id))
    .map(({ version, campaignName }) =>
      versionSummarySchema.parse({
        ...version,
        ...getSummaryContent(version),
        campaignName: campaignName ?? '',
        brandId: null,
        authorName: null,
        commentCount: 0,
      }),
    );
  return applyPendingEdits({ ...page, items: [...page.items, ...newItems] }, changes);
}
