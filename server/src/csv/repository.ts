import { createHash } from 'node:crypto';

import { forEachInSlices, mapInSlices } from '@yonkoma/domain/common/time-slices';
import type { Candidate, ExistingVersion } from '@yonkoma/domain/csv/plan-import';
import { EXPORT_PAGE_BYTES, EXPORT_PAGE_SIZE, type ExportQuery } from '@yonkoma/domain/csv/schemas';
import type { ExportRow } from '@yonkoma/domain/csv/write-csv';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { paginate } from '../database/paginate';

const textHash = sql<string>`encode(sha256(convert_to(text, 'UTF8')), 'hex')`;

/**
 * The versions that have a candidate's id, or its text on one of the candidates' connections.
 * Texts travel as hashes, so a text that no candidate has is returned empty.
 */
export async function findMatchingVersions(
  database: Database,
  candidates: Candidate[],
): Promise<ExistingVersion[]> {
  const connectionIds = [...new Set(candidates.map(({ connection }) => connection.id))];
  const textByHash = new Map<string, string>();
  // The index on `versions` holds MD5, which finds the rows. SHA-256 then identifies their texts.
  const indexKeys = new Set<string>();
  await forEachInSlices(new Set(candidates.map(({ post }) => post)), ({ text }) => {
    textByHash.set(createHash('sha256').update(text).digest('hex'), text);
    indexKeys.add(createHash('md5').update(text).digest('hex'));
  });
  const selection = database
    .selectFrom('versions')
    .select(['id', 'connectionId', 'scheduledAt', textHash.as('textHash')]);
  // One string, because pg takes ten times as long to serialize an array of 50,000 ids.
  const ids = candidates.map(({ id }) => id).join();
  const rows = await selection
    .where(sql<boolean>`id = any(string_to_array(${ids}, ',')::uuid[])`)
    .union(
      selection
        .where(sql<boolean>`"connectionId" = any(${connectionIds})`)
        .where(sql<boolean>`md5(text) in (select unnest(${[...indexKeys]}::text[]))`),
    )
    .execute();
  return mapInSlices(rows, (row) => ({ text: textByHash.get(row.textHash) ?? '', ...row }));
}

const mediaUrls = sql<string[]>`array(
  select "sourceUrl" from assets where id = any(versions."assetIds") and kind = 'link'
  order by array_position(versions."assetIds", id))`;

function selectExportVersions(
  database: Database,
  workspaceId: string,
  { cursor, status, brandId }: ExportQuery,
  pageSize: number,
) {
  let selection = database
    .selectFrom('versions')
    .innerJoin('campaigns', 'campaigns.id', 'versions.campaignId')
    .where('versions.workspaceId', '=', workspaceId);
  if (status) selection = selection.where('versions.status', '=', status);
  if (brandId) selection = selection.where('campaigns.brandId', '=', brandId);
  const order = {
    instantColumn: 'versions.createdAt',
    idColumn: 'versions.id',
    direction: 'asc',
  } as const;
  return paginate(selection, order, { cursor, limit: pageSize });
}

/** Reads only the sizes of the next rows, because 1,000 of them can hold 300 MB of text. */
export async function getExportPageSize(
  database: Database,
  workspaceId: string,
  query: ExportQuery,
): Promise<number> {
  const rows = await selectExportVersions(database, workspaceId, query, EXPORT_PAGE_SIZE)
    .select(
      sql<number>`octet_length(versions.text) + octet_length(array_to_string(${mediaUrls}, ' '))`.as(
        'byteCount',
      ),
    )
    .execute();
  let pageBytes = 0;
  for (const [index, { byteCount }] of rows.slice(0, EXPORT_PAGE_SIZE).entries()) {
    pageBytes += byteCount;
    if (pageBytes >= EXPORT_PAGE_BYTES) return index + 1;
  }
  return EXPORT_PAGE_SIZE;
}

export function listExportRows(
  database: Database,
  workspaceId: string,
  query: ExportQuery,
  pageSize: number,
): Promise<ExportRow[]> {
  return selectExportVersions(database, workspaceId, query, pageSize)
    .innerJoin('connections', 'connections.id', 'versions.connectionId')
    .select([
      'versions.id',
      'versions.status',
      'versions.title',
      'versions.text',
      'versions.scheduledAt',
      'versions.publishedAt',
      'versions.publishedUrl',
      'versions.metrics',
      'versions.metricsReadAt',
      'versions.createdAt',
      'campaigns.name as campaignName',
      'connections.network',
      'connections.preset',
      'connections.displayName',
      mediaUrls.as('mediaUrls'),
    ])
    .execute();
}
