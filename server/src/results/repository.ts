import type { CalendarQuery } from '@yonkoma/domain/calendar/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { MetricName, Ranking, TopPost } from '@yonkoma/domain/results/schemas';
import type { ResultGroup } from '@yonkoma/domain/results/summarize';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import { getStartOfDay } from '@yonkoma/domain/time/time-zone';
import { sql } from 'kysely';

import { selectCalendarVersions } from '../calendar/repository';
import type { Database } from '../database/database';
import { coverAssetId, excerpt } from '../versions/summaries';

function selectMetric(name: MetricName) {
  return sql<number | null>`(versions.metrics->>${sql.lit(name)})::float8`;
}

function sumMetric<Name extends MetricName>(name: Name) {
  return sql<number | null>`sum(${selectMetric(name)})`.as(name);
}

export function selectPublishedSince(
  database: Database,
  workspaceId: string,
  filter: Omit<CalendarQuery, 'to'>,
) {
  return selectCalendarVersions(database, workspaceId, filter).where(
    'versions.status',
    '=',
    'published',
  );
}

type PublishedVersions = ReturnType<typeof selectPublishedSince>;

export function selectPublishedInCampaign(
  database: Database,
  campaignId: string,
): PublishedVersions {
  return database
    .selectFrom('versions')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .where('versions.campaignId', '=', campaignId)
    .where('versions.status', '=', 'published');
}

/** Both are null when `versions` is empty. */
export function getPublicationRange(versions: PublishedVersions) {
  return versions
    .select([
      sql<Instant | null>`min(versions."publishedAt")`.as('firstPublishedAt'),
      sql<Instant | null>`max(versions."publishedAt")`.as('lastPublishedAt'),
    ])
    .executeTakeFirstOrThrow();
}

/** Day boundaries come from the domain, whose time zone data can differ from PostgreSQL's. */
export function sumByConnectionAndDay(
  versions: PublishedVersions,
  dates: LocalDate[],
  timeZone: string,
): Promise<ResultGroup[]> {
  const dayStarts = dates.map((date) => getStartOfDay(date, timeZone));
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
    .groupBy(['versions.connectionId', 'dayIndex'])
    .execute();
}

export function listTopPosts(
  versions: PublishedVersions,
  { metric, limit }: Ranking,
): Promise<TopPost[]> {
  return versions
    .select([
      'versions.id',
      'campaigns.name as campaignName',
      'versions.connectionId',
      'versions.publishedAt',
      'versions.metrics',
      excerpt,
      coverAssetId,
    ])
    .orderBy(selectMetric(metric), (order) => order.desc().nullsLast())
    .orderBy('versions.publishedAt', 'desc')
    .limit(limit)
    .execute();
}
