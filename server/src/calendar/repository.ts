import {
  CALENDAR_STATUSES,
  type CalendarEntry,
  type CalendarQuery,
} from '@yonkoma/domain/calendar/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database';
import { compileQuery } from '../database/prepared';
import { coverAssetId, excerpt } from '../versions/summaries';

/** The expression of the calendar's index on `versions`. */
export const startsAt = sql<Instant>`coalesce(versions."publishedAt", versions."scheduledAt")`;

/** A subquery and no join, so that the planner starts from the date range and not from the campaigns. */
function selectCampaignColumn(column: 'name' | 'brandId') {
  return sql<string>`(select ${sql.ref(column)} from campaigns where id = versions."campaignId")`;
}

export const campaignName = selectCampaignColumn('name').as('campaignName');

export type CalendarScope = Omit<CalendarQuery, 'to'> & { workspaceId: string };

/** True without an `id`. PostgreSQL drops the unused half when it plans for the given values. */
function matchesFilter(column: RawBuilder<unknown>, id: string | undefined) {
  return sql<boolean>`(${id}::uuid is null or ${column} = ${id})`;
}

/** Selects a workspace's calendar versions from `from` on. */
export function selectCalendarVersions(
  database: Database,
  { workspaceId, from, brandId, connectionId }: CalendarScope,
) {
  return database
    .selectFrom('versions')
    .where('versions.workspaceId', '=', workspaceId)
    .where('versions.status', 'in', CALENDAR_STATUSES)
    .where(startsAt, '>=', from)
    .where(matchesFilter(selectCampaignColumn('brandId'), brandId))
    .where(matchesFilter(sql.ref('versions.connectionId'), connectionId));
}

export const listCalendarEntries = compileQuery<CalendarScope & CalendarQuery, CalendarEntry>(
  (database, query) =>
    selectCalendarVersions(database, query)
      .select([
        'versions.id',
        'versions.campaignId',
        campaignName,
        'versions.connectionId',
        'versions.status',
        'versions.scheduledAt',
        startsAt.as('startsAt'),
        excerpt,
        coverAssetId,
      ])
      .where(startsAt, '<', query.to)
      .orderBy(startsAt)
      .orderBy('versions.id'),
);
