import { requireFound } from '@yonkoma/domain/common/errors';
import { isSnapshotStored } from '@yonkoma/domain/versions/content';
import type { Version, VersionHistory } from '@yonkoma/domain/versions/schemas';
import type {
  NewSnapshot,
  Transition,
  ValidationContext,
  VersionState,
} from '@yonkoma/domain/versions/transition';

import { recordEvent } from '../activity/record-event';
import { findAssets } from '../assets/repository';
import { getConnection } from '../connections/repository';
import { splitIntoBatches } from '../database/batches';
import type { Database, Transaction } from '../database/database';
import { executePrepared, prepareQuery } from '../database/prepared';
import { findJobByVersion, saveJob } from '../jobs/save-job';

function selectVersion(database: Database, { id }: { id: string }) {
  return database.selectFrom('versions').selectAll().where('id', '=', id);
}

const queryVersion = prepareQuery(selectVersion);
const queryLockedVersion = prepareQuery((database, key: { id: string }) =>
  selectVersion(database, key).forNoKeyUpdate(),
);

export async function findVersion(database: Database, id: string): Promise<Version | undefined> {
  const [version] = await queryVersion(database, { id });
  return version;
}

export async function insertVersions(transaction: Transaction, versions: Version[]): Promise<void> {
  for (const batch of splitIntoBatches(versions, ({ text }) => text.length)) {
    await transaction.insertInto('versions').values(batch).execute();
  }
}

/** Locks the version until the transaction ends. Whoever changes its job holds this lock first. */
export async function lockVersion(
  transaction: Transaction,
  id: string,
): Promise<Version | undefined> {
  const [version] = await queryLockedVersion(transaction, { id });
  return version;
}

export async function lockVersionState(
  transaction: Transaction,
  id: string,
): Promise<VersionState> {
  return {
    version: requireFound(await lockVersion(transaction, id), 'version'),
    job: await findJobByVersion(transaction, id),
  };
}

export async function loadValidationContext(
  database: Database,
  version: Version,
): Promise<ValidationContext> {
  const connection = await getConnection(database, version.connectionId);
  return { connection, assets: await findAssets(database, version.workspaceId, version.assetIds) };
}

async function insertSnapshot(transaction: Transaction, snapshot: NewSnapshot): Promise<void> {
  const storedSnapshots = await transaction
    .selectFrom('snapshots')
    .selectAll()
    .where('versionId', '=', snapshot.versionId)
    .where('text', '=', snapshot.text)
    .execute();
  if (isSnapshotStored(storedSnapshots, snapshot)) return;
  await transaction.insertInto('snapshots').values(snapshot).execute();
}

/** The columns whose values differ, so that a status change does not rewrite a long text. */
function getChangedColumns(previous: Version, next: Version): Partial<Version> {
  return Object.fromEntries(
    Object.entries(next).filter(([column, value]) => value !== previous[column as keyof Version]),
  );
}

export async function saveTransition(
  transaction: Transaction,
  previous: VersionState,
  { version, job, event, snapshot, approval }: Transition,
): Promise<void> {
  const changedColumns = getChangedColumns(previous.version, version);
  if (Object.keys(changedColumns).length > 0) {
    const update = transaction
      .updateTable('versions')
      .set(changedColumns)
      .where('id', '=', version.id);
    await executePrepared(transaction, update.compile());
  }
  await saveJob(transaction, previous.job, job);
  if (snapshot) await insertSnapshot(transaction, snapshot);
  if (approval) await transaction.insertInto('approvals').values(approval).execute();
  if (event) await recordEvent(transaction, event);
}

/** Locks the version, asks `getTransition` for its next state and stores that. */
export async function applyTransition<Result extends Transition>(
  transaction: Transaction,
  id: string,
  getTransition: (state: VersionState) => Result | Promise<Result>,
): Promise<Result> {
  const state = await lockVersionState(transaction, id);
  const transition = await getTransition(state);
  await saveTransition(transaction, state, transition);
  return transition;
}

const queryApprovals = prepareQuery((database, { versionId }: { versionId: string }) =>
  database
    .selectFrom('approvals')
    .leftJoin('users', 'users.id', 'approvals.approverId')
    .selectAll('approvals')
    .select((builder) =>
      builder.fn.coalesce('users.displayName', 'approvals.guestName').as('approverName'),
    )
    .where('versionId', '=', versionId)
    .orderBy('at', 'desc'),
);

const querySnapshots = prepareQuery((database, { versionId }: { versionId: string }) =>
  database
    .selectFrom('snapshots')
    .leftJoin('users', 'users.id', 'snapshots.authorId')
    .selectAll('snapshots')
    .select('users.displayName as authorName')
    .where('versionId', '=', versionId)
    .orderBy('snapshots.createdAt', 'desc'),
);

export async function findHistory(database: Database, versionId: string): Promise<VersionHistory> {
  const [approvals, snapshots] = await Promise.all([
    queryApprovals(database, { versionId }),
    querySnapshots(database, { versionId }),
  ]);
  return { approvals, snapshots };
}
