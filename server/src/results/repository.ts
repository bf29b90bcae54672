import type { Instant } from '@yonkoma/domain/common/instants';
import type { MetricName, Ranking, TopPost } from '@yonkoma/domain/results/schemas';
import type { ResultGroup } from '@yonkoma/domain/results/summarize';
import { type Compilable, sql } from 'kysely';

import { type CalendarScope, campaignName, selectCalendarVersions } from '../calendar/repository';
import type { Database } from '../database/database';
import { compileQuery, prepareLookup, prepareQuery } from '../database/prepared';
import { coverAssetId, excerpt } from '../versions/summaries';

interface CampaignScope {
  campaignId: string;
}

interface DayBoundaries {
  /** These come from the domain, whose time zone data can differ from PostgreSQL's. */
  dayStarts: Instant[];
}

function selectMetric(name: MetricName) {
  return sql<number | null>`(versions.metrics->>${name}::text)::float8`;
}

function sumMetric<Name extends MetricName>(name: Name) {
  return sql<number | null>`sum(${selectMetric(name)})`.as(name);
}

function selectPublishedSince(database: Database, scope: CalendarScope) {
  return selectCalendarVersions(database, scope).where('versions.status', '=', 'published');
}

type PublishedVersions = ReturnType<typeof selectPublishedSince>;

function selectPublishedInCampaign(database: Database, campaignId: string): PublishedVersions {
  return database
    .selectFrom('versions')
    .where('versions.campaignId', '=', campaignId)
    .where('versions.status', '=', 'published');
}

function selectDailySums(
  versions: PublishedVersions,
  dayStarts: Instant[],
): Compilable<ResultGroup> {
  return versions
    .select([
      'versions.connectionId',
      sql<number>`width_bucket(versions."publishedAt", ${dayStarts}::timestamptz[]) - 1`.as(
        'dayIndex',
      ),
      sql<number>`count(*)`.as('postCount'),
      sql<Instant | null>`max(versions."metricsReadAt")`.as('readAt'),
      sumMetric('reach'),
      sumMetric('reactions'),
      sumMetric('clicks'),
    ])
    .groupBy(['versions.connectionId', 'dayIndex']);
}

function selectTopPosts(
  versions: PublishedVersions,
  { metric, limit }: Ranking,
): Compilable<TopPost> {
  return versions
    .select([
      'versions.id',
      campaignName,
      'versions.connectionId',
      'versions.publishedAt',
      'versions.metrics',
      excerpt,
      coverAssetId,
    ])
    .orderBy(selectMetric(metric), (order) => order.desc().nullsLast())
    .orderBy('versions.publishedAt', 'desc')
    .limit(limit);
}

/** Has no row when the campaign has no published version. */
export const queryPublicationRange = prepareLookup((database, campaignId) =>
  selectPublishedInCampaign(database, campaignId)
    .select([
      sql<Instant>`min(versions."publishedAt")`.as('firstPublishedAt'),
      sql<Instant>`max(versions."publishedAt")`.as('lastPublishedAt'),
    ])
    .having(sql<boolean>`count(versions."publishedAt") > 0`),
);

export const queryPeriodSums = compileQuery((database, values: CalendarScope & DayBoundaries) =>
  selectDailySums(selectPublishedSince(database, values), values.dayStarts),
);

export const queryPeriodTopPosts = compileQuery((database, values: CalendarScope & Ranking) =>
  selectTopPosts(selectPublishedSince(database, values), values),
);

export const queryCampaignSums = prepareQuery((database, values: CampaignScope & DayBoundaries) =>
  selectDailySums(selectPublishedInCampaign(database, values.campaignId), values.dayStarts),
);

export const queryCampaignTopPosts = prepareQuery((database, values: CampaignScope & Ranking) =>
  selectTopPosts(selectPublishedInCampaign(database, values.campaignId), values),
);
