import { addMilliseconds, DAY_MS, HOUR_MS, type Instant } from '@yonkoma/domain/common/instants';
import {
  FIRST_READ_AGE_MS,
  LAST_READ_AGE_MS,
  READ_BUDGET_BY_NETWORK,
} from '@yonkoma/domain/results/read-schedule';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/** A claimed read that fails, or whose worker dies, is due again after this long. */
const RETRY_DELAY_MS = HOUR_MS;
/** Leaves the last read two days to succeed. */
const MAX_AGE_MS = LAST_READ_AGE_MS + 2 * DAY_MS;

/** Starts the reads of newly published versions and ends those of old ones. */
export async function syncMetricReads(database: Database, now: Instant): Promise<void> {
  const cutoff = addMilliseconds(now, -MAX_AGE_MS);
  await sql`
    delete from metric_reads using versions
    where versions.id = metric_reads."versionId" and versions."publishedAt" < ${cutoff}`.execute(
    database,
  );
  await sql`
    insert into metric_reads ("versionId", "nextReadAt")
    select versions.id, ${now} from versions
    join publish_jobs on publish_jobs."versionId" = versions.id
    join connections on connections.id = versions."connectionId"
    where versions.status = 'published'
      and versions."publishedAt" between ${cutoff} and ${addMilliseconds(now, -FIRST_READ_AGE_MS)}
      and publish_jobs."externalId" is not null
      and connections.network = any(${Object.keys(READ_BUDGET_BY_NETWORK)})
      and not exists (select from metric_reads where "versionId" = versions.id)
    for key share of versions
    on conflict do nothing`.execute(database);
}

/** Claims each account's longest-due reads, up to its budget, and returns them by connection. */
export async function claimDueReads(
  database: Database,
  now: Instant,
): Promise<{ connectionId: string; versionIds: string[] }[]> {
  const { rows } = await sql<{ connectionId: string; versionIds: string[] }>`
    with due as (
      select "versionId", versions."connectionId", connections.network, row_number() over (
        partition by connections.network, connections."serverUrl", connections."externalId"
        order by "nextReadAt"
      ) as position
      from metric_reads
      join versions on versions.id = metric_reads."versionId"
      join connections on connections.id = versions."connectionId"
      where "nextReadAt" <= ${now} and connections.status = 'active'
    ), claimed as (
      update metric_reads set "nextReadAt" = ${addMilliseconds(now, RETRY_DELAY_MS)} from due
      where metric_reads."versionId" = due."versionId" and metric_reads."nextReadAt" <= ${now}
        and due.position <= (${READ_BUDGET_BY_NETWORK}::jsonb->>due.network)::integer
      returning due."connectionId", due."versionId"
    )
    select "connectionId", array_agg("versionId") as "versionIds" from claimed group by "connectionId"`.execute(
    database,
  );
  return rows;
}

export async function setNextRead(
  database: Database,
  versionId: string,
  nextReadAt: Instant | null,
): Promise<void> {
  await database
    .updateTable('metric_reads')
    .set({ nextReadAt })
    .where('versionId', '=', versionId)
    .execute();
}

/** Moves every read of the connection that is due before `instant` to that instant. */
export async function postponeReads(
  database: Database,
  connectionId: string,
  instant: Instant,
): Promise<void> {
  await database
    .updateTable('metric_reads')
    .from('versions')
    .set({ nextReadAt: instant })
    .whereRef('versions.id', '=', 'metric_reads.versionId')
    .where('versions.connectionId', '=', connectionId)
    .where('nextReadAt', '<', instant)
    .execute();
}
