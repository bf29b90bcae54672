import { requireFound } from '@yonkoma/domain/common/errors';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { mapInSlices } from '@yonkoma/domain/common/time-slices';
import ical, { ICalEventTransparency } from 'ical-generator';

import type { Dependencies } from '../dependencies';
import { createAppLink, toWebUrl } from '../links/app-links';
import { excerpt } from '../versions/summaries';
import { findFeedWorkspace } from './feeds';
import { foldLines } from './fold-lines';
import { campaignName, selectCalendarVersions, startsAt } from './repository';

const PAST_RANGE_MS = 30 * DAY_MS;
const MAX_EVENT_COUNT = 2_000;
const EVENT_DURATION_MS = 15 * MINUTE_MS;
const REFRESH_INTERVAL_SECONDS = 3_600;
const CALENDAR_END = 'END:VCALENDAR';

/** Past and upcoming versions are limited apart, so that a busy past cannot crowd out the schedule. */
async function listFeedRows(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  workspaceId: string,
) {
  const now = clock.now();
  const selection = selectCalendarVersions(database, {
    workspaceId,
    from: addMilliseconds(now, -PAST_RANGE_MS),
  })
    .innerJoin('connections', 'connections.id', 'versions.connectionId')
    .select([
      'versions.id',
      campaignName,
      'connections.displayName',
      startsAt.as('startsAt'),
      excerpt,
    ])
    .limit(MAX_EVENT_COUNT);
  const pastRows = await selection.where(startsAt, '<', now).orderBy(startsAt, 'desc').execute();
  const upcomingRows = await selection.where(startsAt, '>=', now).orderBy(startsAt).execute();
  return [...pastRows.reverse(), ...upcomingRows];
}

export async function renderFeed(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'config'>,
  token: string,
): Promise<string> {
  const workspace = requireFound(
    await findFeedWorkspace(dependencies.database, token),
    'calendar feed',
  );
  const rows = await listFeedRows(dependencies, workspace.id);
  const calendar = ical({
    // The library escapes event text, but writes the calendar's name as it is.
    name: workspace.name.replace(/\p{Cc}+/gu, ' '),
    prodId: { company: 'Yonkoma', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  // `calendar.toString()` takes seconds for a full feed, so each event is rendered on its own.
  const header = calendar.toString().slice(0, -CALENDAR_END.length);
  const events = await mapInSlices(rows, (row) => {
    const event = calendar.createEvent({
      id: row.id,
      start: new Date(row.startsAt),
      end: new Date(addMilliseconds(row.startsAt, EVENT_DURATION_MS)),
      summary: `${row.campaignName} · ${row.displayName}`,
      description: row.excerpt,
      url: toWebUrl(createAppLink('version', row.id), dependencies.config.publicUrl),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
    return foldLines(event.toString());
  });
  return header + events.join('') + CALENDAR_END;
}
