import { randomUUID } from 'node:crypto';

import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { completeImport, prepareImport } from '@yonkoma/domain/csv/run-import';
import type {
  ExportPage,
  ExportQuery,
  ImportInput,
  ImportReport,
} from '@yonkoma/domain/csv/schemas';
import { createExportPage } from '@yonkoma/domain/csv/write-csv';

import { recordEvent } from '../activity/record-event';
import { insertLinkAssets } from '../assets/repository';
import { getTimeZone, lockPlanning } from '../calendar/workspace';
import { insertCampaigns } from '../campaigns/repository';
import { type Database, extendIdleTimeout } from '../database/database';
import { insertVersions } from '../versions/repository';
import { findMatchingVersions, getExportPageSize, listExportRows } from './repository';

async function getConnections(
  database: Database,
  workspaceId: string,
  ids: string[],
): Promise<Connection[]> {
  const connections = await database
    .selectFrom('connections')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('id', 'in', ids)
    .execute();
  return [...new Set(ids)].map((id) =>
    requireFound(
      connections.find((connection) => connection.id === id),
      'connection',
    ),
  );
}

export async function importPosts(
  database: Database,
  input: ImportInput,
  actor: Actor,
  now: Instant,
): Promise<ImportReport> {
  const { workspaceId } = actor;
  const connections = await getConnections(database, workspaceId, input.connectionIds);
  const timeZone = await getTimeZone(database, workspaceId);
  const preparedImport = await prepareImport(input, connections, { id: workspaceId, timeZone });

  return database.transaction().execute(async (transaction) => {
    await extendIdleTimeout(transaction);
    await lockPlanning(transaction, workspaceId);
    const existingVersions = await findMatchingVersions(transaction, preparedImport.candidates);
    const { report, records } = await completeImport(preparedImport, existingVersions, {
      actor,
      now,
      createId: randomUUID,
    });
    await insertCampaigns(transaction, records.campaigns);
    await insertLinkAssets(transaction, records.assets);
    await insertVersions(transaction, records.versions);
    for (const event of records.events) await recordEvent(transaction, event);
    return report;
  });
}

export async function exportPosts(
  database: Database,
  workspaceId: string,
  query: ExportQuery,
): Promise<ExportPage> {
  const pageSize = await getExportPageSize(database, workspaceId, query);
  const rows = await listExportRows(database, workspaceId, query, pageSize);
  return createExportPage(rows, query, await getTimeZone(database, workspaceId), pageSize);
}
