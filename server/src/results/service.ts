import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type {
  DailyResults,
  PeriodResults,
  Ranking,
  ResultsQuery,
  TopPost,
} from '@yonkoma/domain/results/schemas';
import {
  getPeriodStart,
  listCampaignDates,
  listPeriodDates,
  summarizePeriod,
  summarizeResults,
} from '@yonkoma/domain/results/summarize';
import { setTypedMetrics } from '@yonkoma/domain/results/typed-metrics';
import { getStartOfDay } from '@yonkoma/domain/time/time-zone';
import type { Metrics, Version } from '@yonkoma/domain/versions/schemas';

import { getTimeZone } from '../calendar/workspace';
import type { Database, Transaction } from '../database/database';
import { applyTransition, loadValidationContext } from '../versions/repository';
import {
  queryCampaignSums,
  queryPeriodSums,
  queryPeriodTopPosts,
  queryPublicationRange,
} from './repository';

export async function getPeriodResults(
  database: Database,
  workspaceId: string,
  query: ResultsQuery,
  now: Instant,
): Promise<PeriodResults> {
  const timeZone = await getTimeZone(database, workspaceId);
  const dates = listPeriodDates(query.dayCount, timeZone, now);
  const previousPeriodStart = getPeriodStart(2 * query.dayCount, timeZone, now);
  const groups = await queryPeriodSums(database, {
    ...query,
    workspaceId,
    from: previousPeriodStart,
    dayStarts: dates.map((date) => getStartOfDay(date, timeZone)),
  });
  return summarizePeriod(groups, dates);
}

export async function getCampaignResults(
  database: Database,
  workspaceId: string,
  campaignId: string,
): Promise<DailyResults> {
  const [range] = await queryPublicationRange(database, campaignId);
  if (!range) return summarizeResults([], []);
  const timeZone = await getTimeZone(database, workspaceId);
  const dates = listCampaignDates(range.firstPublishedAt, range.lastPublishedAt, timeZone);
  const dayStarts = dates.map((date) => getStartOfDay(date, timeZone));
  return summarizeResults(await queryCampaignSums(database, { campaignId, dayStarts }), dates);
}

export async function listPeriodTopPosts(
  database: Database,
  workspaceId: string,
  query: ResultsQuery & Ranking,
  now: Instant,
): Promise<TopPost[]> {
  const from = getPeriodStart(query.dayCount, await getTimeZone(database, workspaceId), now);
  return queryPeriodTopPosts(database, { ...query, workspaceId, from });
}

export async function saveTypedMetrics(
  transaction: Transaction,
  id: string,
  metrics: Metrics,
  actor: Actor,
  now: Instant,
): Promise<Version> {
  const { version } = await applyTransition(transaction, id, async (state) => {
    const { connection } = await loadValidationContext(transaction, state.version);
    return {
      ...state,
      version: setTypedMetrics(state.version, connection, metrics, actor.role, now),
    };
  });
  return version;
}
