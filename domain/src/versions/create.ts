import type { CampaignRecord } from '../campaigns/schemas';
import type { Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import type { Connection } from '../connections/schemas';
import { getDestinationRules } from '../validation/destination-rules';
import { type AssetAltText, getContent, resolveAltTexts } from './content';
import type { Content, Version } from './schemas';

interface DraftInput {
  id: string;
  campaignId: string;
  connectionId: string;
  content: Content;
  /** The planned time. */
  scheduledAt?: Instant | null;
}

export function createDraft(
  { id, campaignId, connectionId, content, scheduledAt = null }: DraftInput,
  actor: Actor,
  now: Instant,
): Version {
  return {
    id,
    workspaceId: actor.workspaceId,
    campaignId,
    connectionId,
    status: 'draft',
    revision: 1,
    authorId: actor.userId,
    lastEditorId: actor.userId,
    submitterId: null,
    submittedAt: null,
    scheduledAt,
    publishedAt: null,
    publishedUrl: null,
    metrics: null,
    metricsReadAt: null,
    createdAt: now,
    updatedAt: now,
    // Last, because V8 is many times slower to add properties to an object that starts as a spread.
    ...getContent(content),
  };
}

/** The content that a new version starts with. `assets` are the idea's assets that still exist. */
export function getIdeaContent(
  campaign: Pick<CampaignRecord, 'name' | 'ideaTitle' | 'ideaBody'>,
  connection: Connection,
  assets: AssetAltText[],
): Content {
  const assetIds = assets.map(({ id }) => id);
  const hasTitle = getDestinationRules(connection).title !== undefined;
  return {
    text: campaign.ideaBody,
    title: hasTitle ? campaign.ideaTitle || campaign.name : '',
    assetIds,
    altTexts: resolveAltTexts(assetIds, {}, assets),
  };
}
