import { v5 as deriveUuid } from 'uuid';

import type { NewActivityEvent } from '../activity/schemas';
import { createLinkAsset } from '../assets/create';
import type { Asset } from '../assets/schemas';
import { createCampaignEvent, createCampaignRecord } from '../campaigns/create';
import type { CampaignRecord } from '../campaigns/schemas';
import { addMilliseconds, type Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import type { Connection } from '../connections/schemas';
import { countText } from '../text/count-text';
import { getDestinationRules } from '../validation/destination-rules';
import { getExcerpt, resolveAltTexts } from '../versions/content';
import { createDraft } from '../versions/create';
import type { Version } from '../versions/schemas';
import type { CsvPost } from './read-posts';
import type { RowReport, RowWarning } from './schemas';
import { getNetworkLabel } from './write-csv';

/** One row for one connection. */
export interface Candidate {
  /** Derived from the row's content, so that a row is recognized after its draft has been edited. */
  id: string;
  post: CsvPost;
  connection: Connection;
}

export type ExistingVersion = Pick<Version, 'id' | 'connectionId' | 'text' | 'scheduledAt'>;

export interface ImportRecords {
  campaigns: CampaignRecord[];
  /** Some may exist from an earlier import. */
  assets: Asset[];
  versions: Version[];
  events: NewActivityEvent[];
}

/** A row that names chosen connections goes to those alone, and any other row to all of them. */
function getTargets(post: CsvPost, connections: Connection[]): Connection[] {
  const sameNetwork = connections.filter(
    (connection) => getNetworkLabel(connection) === post.network.toLowerCase(),
  );
  const sameName = sameNetwork.filter(({ displayName }) => displayName === post.connectionName);
  return [sameName, sameNetwork].find((targets) => targets.length > 0) ?? connections;
}

export function listCandidates(
  posts: CsvPost[],
  connections: Connection[],
  workspaceId: string,
): Candidate[] {
  return posts
    .filter((post) => !post.problem)
    .flatMap((post) => {
      const rowId = deriveUuid(
        JSON.stringify([post.text, post.title, post.mediaUrls, post.scheduledAt]),
        workspaceId,
      );
      return getTargets(post, connections).map((connection) => ({
        id: deriveUuid(connection.id, rowId),
        post,
        connection,
      }));
    });
}

/** Compares times to the minute, which is all that a file holds. */
function getContentKey(
  connectionId: string,
  { text, scheduledAt }: Pick<Version, 'text' | 'scheduledAt'>,
): string {
  return `${connectionId} ${scheduledAt?.slice(0, 16)} ${text}`;
}

/**
 * Leaves out a candidate that was imported before, that repeats an earlier row, or whose connection
 * has a version with the same text and time.
 */
export function selectNewCandidates(
  candidates: Candidate[],
  existingVersions: ExistingVersion[],
): Candidate[] {
  const knownIds = new Set(existingVersions.map(({ id }) => id));
  const knownContent = new Set(
    existingVersions
      .filter(({ text }) => text !== '')
      .map((version) => getContentKey(version.connectionId, version)),
  );
  return candidates.filter(({ id, post, connection }) => {
    const isKnown = knownIds.has(id) || knownContent.has(getContentKey(connection.id, post));
    knownIds.add(id);
    return !isKnown;
  });
}

function listWarnings(post: CsvPost, connections: Connection[], now: Instant): RowWarning[] {
  const isOverLimit = (connection: Connection) =>
    countText(post.text, getDestinationRules(connection).counting) > connection.charLimit;
  const warnings: RowWarning[] = [];
  if (post.scheduledAt && post.scheduledAt < now) warnings.push('past_time');
  if (post.isTimeAssumed) warnings.push('no_time_of_day');
  if (connections.some(isOverLimit)) warnings.push('over_char_limit');
  return warnings;
}

export function createRowReports(
  posts: CsvPost[],
  newCandidates: Candidate[],
  now: Instant,
): RowReport[] {
  const targetsByPost = new Map(posts.map((post) => [post, [] as Connection[]]));
  for (const { post, connection } of newCandidates) targetsByPost.get(post)?.push(connection);
  return [...targetsByPost].map(([post, targets]) => ({
    rowNumber: post.rowNumber,
    excerpt: getExcerpt(post.text),
    scheduledAt: post.scheduledAt,
    hasMedia: post.mediaUrls.length > 0,
    draftCount: targets.length,
    problem: post.problem && { ...post.problem, value: getExcerpt(post.problem.value) },
    warnings: targets.length > 0 ? listWarnings(post, targets, now) : [],
  }));
}

interface RecordContext {
  actor: Actor;
  now: Instant;
  createId: () => string;
}

export function createImportRecords(
  candidates: Candidate[],
  defaultCampaignName: string,
  { actor, now, createId }: RecordContext,
): ImportRecords {
  const { workspaceId } = actor;
  const campaignByName = new Map<string, CampaignRecord>();
  const assetByUrl = new Map<string, Asset>();

  function getCampaignId(name: string): string {
    const campaign =
      campaignByName.get(name) ?? createCampaignRecord({ id: createId(), name }, actor, now);
    campaignByName.set(name, campaign);
    return campaign.id;
  }

  function getAssetId(url: string): string {
    const asset =
      assetByUrl.get(url) ??
      createLinkAsset({ id: deriveUuid(url, workspaceId), workspaceId, sourceUrl: url }, now);
    assetByUrl.set(url, asset);
    return asset.id;
  }

  const versions = candidates.map(({ id, post, connection }, index) => {
    const assetIds = post.mediaUrls.map(getAssetId);
    const title = getDestinationRules(connection).title ? post.title : '';
    const draft = {
      id,
      campaignId: getCampaignId(post.campaignName || defaultCampaignName),
      connectionId: connection.id,
      content: { text: post.text, title, assetIds, altTexts: resolveAltTexts(assetIds, {}, []) },
      scheduledAt: post.scheduledAt,
    };
    // A campaign lists its versions by creation time; a millisecond apart keeps the file's order.
    return createDraft(draft, actor, addMilliseconds(now, index + 1 - candidates.length));
  });

  const campaigns = [...campaignByName.values()];
  const events = campaigns.slice(0, 1).map((campaign) => {
    const event = createCampaignEvent('posts_imported', campaign, actor, now);
    return { ...event, details: { ...event.details, count: String(versions.length) } };
  });
  return { campaigns, assets: [...assetByUrl.values()], versions, events };
}
