import type { Instant } from '@yonkoma/domain/common/instants';

import { removeFiles } from '../assets/service';
import { disconnectWorkspace } from '../connections/revocation';
import type { Database, Transaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { createPurgeTask } from '../worker/purge-task';
import { lockOwnedWorkspace, type MembershipKey } from './repository';

async function isWorkspaceDeleted(database: Database, id: string): Promise<boolean> {
  const workspace = await database
    .selectFrom('workspaces')
    .select('id')
    .where('id', '=', id)
    .where('deletedAt', 'is not', null)
    .executeTakeFirst();
  return workspace !== undefined;
}

async function removeWorkspace(dependencies: Dependencies, id: string): Promise<void> {
  // Each of the workspace's storage keys starts with its id.
  await removeFiles(dependencies, id);
  await dependencies.database.deleteFrom('workspaces').where('id', '=', id).execute();
}

/** The tables that are not listed cascade from a listed one or from the workspace's row. */
export const purgeWorkspaceTask = createPurgeTask(
  'purge_workspace',
  [
    { table: 'publish_jobs', column: 'workspaceId', action: 'delete' },
    { table: 'versions', column: 'workspaceId', action: 'delete' },
    { table: 'campaigns', column: 'workspaceId', action: 'delete' },
    { table: 'assets', column: 'workspaceId', action: 'delete' },
    { table: 'deleted_assets', column: 'workspaceId', action: 'delete' },
    { table: 'activity_events', column: 'workspaceId', action: 'delete' },
  ],
  { exists: isWorkspaceDeleted, remove: removeWorkspace },
);

/**
 * Ends all use of the workspace, and leaves its content and files to `purgeWorkspaceTask`. Access,
 * alerts, calendar feeds and guest links end with the memberships, and publishing with the pause.
 */
export async function deleteWorkspace(
  transaction: Transaction,
  owner: MembershipKey,
  now: Instant,
): Promise<void> {
  const { id } = await lockOwnedWorkspace(transaction, owner);
  await transaction
    .updateTable('workspaces')
    .set({ deletedAt: now, pausedAt: now, ownerId: null })
    .where('id', '=', id)
    .execute();
  await transaction.deleteFrom('memberships').where('workspaceId', '=', id).execute();
  await transaction.deleteFrom('invites').where('workspaceId', '=', id).execute();
  await disconnectWorkspace(transaction, id, now);
  await purgeWorkspaceTask.enqueue(transaction, id, now);
}
