import type { Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import type { Connection } from '../connections/schemas';
import {
  type Candidate,
  createImportRecords,
  createRowReports,
  type ExistingVersion,
  type ImportRecords,
  listCandidates,
  selectNewCandidates,
} from './plan-import';
import { type CsvPost, readPosts } from './read-posts';
import type { ImportInput, ImportReport } from './schemas';

export interface PreparedImport {
  input: ImportInput;
  posts: CsvPost[];
  ignoredColumns: string[];
  candidates: Candidate[];
}

/** Reads the file. The caller then loads the versions that share an id or a text with a candidate. */
export async function prepareImport(
  input: ImportInput,
  connections: Connection[],
  workspace: { id: string; timeZone: string },
): Promise<PreparedImport> {
  const { posts, ignoredColumns } = await readPosts(input.csv, {
    timeZone: workspace.timeZone,
    dateOrder: input.dateOrder,
  });
  return {
    input,
    posts,
    ignoredColumns,
    candidates: await listCandidates(posts, connections, workspace.id),
  };
}

/** Returns the reply and the records to store, which are none for a preview. */
export async function completeImport(
  { input, posts, ignoredColumns, candidates }: PreparedImport,
  existingVersions: ExistingVersion[],
  context: { actor: Actor; now: Instant; createId: () => string },
): Promise<{ report: ImportReport; records: ImportRecords }> {
  const newCandidates = await selectNewCandidates(candidates, existingVersions);
  const records = await createImportRecords(
    input.isPreview ? [] : newCandidates,
    input.campaignName,
    context,
  );
  const report = {
    rows: await createRowReports(posts, newCandidates, context.now),
    draftCount: newCandidates.length,
    ignoredColumns,
    campaignIds: records.campaigns.map(({ id }) => id),
  };
  return { report, records };
}
