import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';

import { enqueueRevocations } from '../connections/revocation';
import type { Transaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { lockOwnedWorkspace } from './repository';

type DeletionDependencies = Pick<Dependencies, 'database' | 'clock' | 'mediaStorage' | 'logger'>;

/** Every table of a workspace cascades from its row. A queued task that finds no row does nothing. */
export async function deleteWorkspaceRows(
  transaction: Transaction,
  workspaceId: string,
  userId: string,
  now: Instant,
): Promise<void> {
  await lockOwnedWorkspace(transaction, { workspaceId, userId });
  await enqueueRevocations(transaction, workspaceId, now);
  await transaction.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
}

/** Runs after the commit. If storage fails, the daily scan for orphaned files removes the rest. */
export async function deleteWorkspaceMedia(
  { mediaStorage, logger }: DeletionDependencies,
  workspaceId: string,
): Promise<void> {
  try {
    await mediaStorage.deletePrefix(workspaceId);
  } catch (error) {
    logger.error({ err: error, workspaceId }, 'media of a deleted workspace was not removed');
  }
}

export async function deleteWorkspace(
  dependencies: DeletionDependencies,
  { workspaceId, userId }: Actor,
): Promise<void> {
  const { database, clock } = dependencies;
  await database
    .transaction()
    .execute((transaction) => deleteWorkspaceRows(transaction, workspaceId, userId, clock.now()));
  await deleteWorkspaceMedia(dependencies, workspaceId);
}
