import {
  CALENDAR_STATUSES,
  type CalendarEntry,
  type CalendarQuery,
} from '@yonkoma/domain/calendar/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { coverAssetId, excerpt } from '../versions/summaries';

/** The expression of the calendar's index on `versions`. */
export const startsAt = sql<Instant>`coalesce(versions."publishedAt", versions."scheduledAt")`;

/** A subquery, so that the planner starts from the date range and not from a brand's campaigns. */
const campaignBrandId = sql<
  string | null
>`(select "brandId" from campaigns where id = versions."campaignId")`;

/** Selects a workspace's calendar versions from `from` on, joined to `campaigns`. */
export function selectCalendarVersions(
  database: Database,
  workspaceId: string,
  { from, brandId, connectionId }: Omit<CalendarQuery, 'to'>,
) {
  let selection = database
    .selectFrom('versions')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .where('versions.workspaceId', '=', workspaceId)
    .where('versions.status', 'in', CALENDAR_STATUSES)
    .where(startsAt, '>=', from);
  if (brandId) selection = selection.where(campaignBrandId, '=', brandId);
  if (connectionId) selection = selection.where('versions.connectionId', '=', connectionId);
  return selection;
}

export function listCalendarEntries(
  database: Database,
  workspaceId: string,
  query: CalendarQuery,
): Promise<CalendarEntry[]> {
  return selectCalendarVersions(database, workspaceId, query)
    .select([
      'versions.id',
      'versions.campaignId',
      'campaigns.name as campaignName',
      'versions.connectionId',
      'versions.status',
      'versions.scheduledAt',
      startsAt.as('startsAt'),
      excerpt,
      coverAssetId,
    ])
    .where(startsAt, '<', query.to)
    .orderBy(startsAt)
    .orderBy('versions.id')
    .execute();
}
