import { parse as parseUuid, v5 as deriveUuid } from 'uuid';

import type { NewActivityEvent } from '../activity/schemas';
import { createLinkAsset } from '../assets/create';
import type { Asset } from '../assets/schemas';
import { createCampaignEvent, createCampaignRecord } from '../campaigns/create';
import type { CampaignRecord } from '../campaigns/schemas';
import { addMilliseconds, type Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import { forEachInSlices, mapInSlices } from '../common/time-slices';
import type { Connection } from '../connections/schemas';
import { countText } from '../text/count-text';
import { type DestinationRules, getDestinationRules } from '../validation/destination-rules';
import { getExcerpt, resolveAltTexts } from '../versions/content';
import { createDraft } from '../versions/create';
import type { Version } from '../versions/schemas';
import type { CsvPost } from './read-posts';
import type { RowReport, RowWarning } from './schemas';
import { getNetworkLabel } from './write-csv';

interface Target {
  connection: Connection;
  rules: DestinationRules;
}

/** One row for one connection. */
export interface Candidate extends Target {
  /** Derived from the row's content, so that a row is recognized after its draft has been edited. */
  id: string;
  post: CsvPost;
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
function selectTargets(post: CsvPost, targets: Target[]): Target[] {
  const sameNetwork = targets.filter(
    ({ connection }) => getNetworkLabel(connection) === post.network.toLowerCase(),
  );
  const sameName = sameNetwork.filter(
    ({ connection }) => connection.displayName === post.connectionName,
  );
  return [sameName, sameNetwork].find((matches) => matches.length > 0) ?? targets;
}

export async function listCandidates(
  posts: CsvPost[],
  connections: Connection[],
  workspaceId: string,
): Promise<Candidate[]> {
  const targets = connections.map((connection) => ({
    connection,
    rules: getDestinationRules(connection),
  }));
  const candidates: Candidate[] = [];
  await forEachInSlices(posts, (post) => {
    if (post.problem) return;
    const content = JSON.stringify([post.text, post.title, post.mediaUrls, post.scheduledAt]);
    // Given strings, uuid converts them to the same bytes, but more slowly and on every call.
    const rowId = parseUuid(deriveUuid(new TextEncoder().encode(content), workspaceId));
    for (const { connection, rules } of selectTargets(post, targets)) {
      candidates.push({ id: deriveUuid(connection.id, rowId), post, connection, rules });
    }
  });
  return candidates;
}

/** Compares times to the minute, which is all that a file holds. */
function getScheduleKey(connectionId: string, scheduledAt: Instant | null): string {
  return `${connectionId} ${scheduledAt?.slice(0, 16)}`;
}

/**
 * Leaves out a candidate that was imported before, that repeats an earlier row, or whose connection
 * has a version with the same text and time.
 */
export async function selectNewCandidates(
  candidates: Candidate[],
  existingVersions: ExistingVersion[],
): Promise<Candidate[]> {
  const knownIds = new Set<string>();
  const scheduleKeysByText = new Map<string, Set<string>>();
  await forEachInSlices(existingVersions, ({ id, connectionId, text, scheduledAt }) => {
    knownIds.add(id);
    if (text === '') return;
    const scheduleKeys = scheduleKeysByText.get(text) ?? new Set();
    scheduleKeysByText.set(text, scheduleKeys.add(getScheduleKey(connectionId, scheduledAt)));
  });

  const newCandidates: Candidate[] = [];
  await forEachInSlices(candidates, (candidate) => {
    const { id, post, connection } = candidate;
    const isKnown =
      knownIds.has(id) ||
      scheduleKeysByText.get(post.text)?.has(getScheduleKey(connection.id, post.scheduledAt));
    knownIds.add(id);
    if (!isKnown) newCandidates.push(candidate);
  });
  return newCandidates;
}

function exceedsCharLimit({ post, rules }: Candidate): boolean {
  return countText(post.text, rules.counting) > rules.charLimit;
}

function listWarnings(post: CsvPost, isOverLimit: boolean, now: Instant): RowWarning[] {
  const warnings: RowWarning[] = [];
  if (post.scheduledAt && post.scheduledAt < now) warnings.push('past_time');
  if (post.isTimeAssumed) warnings.push('no_time_of_day');
  if (isOverLimit) warnings.push('over_char_limit');
  return warnings;
}

export async function createRowReports(
  posts: CsvPost[],
  newCandidates: Candidate[],
  now: Instant,
): Promise<RowReport[]> {
  const draftCountByPost = new Map<CsvPost, number>();
  const overLimitPosts = new Set<CsvPost>();
  await forEachInSlices(newCandidates, (candidate) => {
    const { post } = candidate;
    draftCountByPost.set(post, (draftCountByPost.get(post) ?? 0) + 1);
    if (!overLimitPosts.has(post) && exceedsCharLimit(candidate)) overLimitPosts.add(post);
  });
  return mapInSlices(posts, (post) => ({
    rowNumber: post.rowNumber,
    excerpt: getExcerpt(post.text),
    scheduledAt: post.scheduledAt,
    hasMedia: post.mediaUrls.length > 0,
    draftCount: draftCountByPost.get(post) ?? 0,
    problem: post.problem && { ...post.problem, value: getExcerpt(post.problem.value) },
    warnings: draftCountByPost.has(post) ? listWarnings(post, overLimitPosts.has(post), now) : [],
  }));
}

interface RecordContext {
  actor: Actor;
  now: Instant;
  createId: () => string;
}

export async function createImportRecords(
  candidates: Candidate[],
  defaultCampaignName: string,
  { actor, now, createId }: RecordContext,
): Promise<ImportRecords> {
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

  const versions = await mapInSlices(candidates, ({ id, post, connection, rules }, index) => {
    const assetIds = post.mediaUrls.map(getAssetId);
    const title = rules.title ? post.title : '';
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
