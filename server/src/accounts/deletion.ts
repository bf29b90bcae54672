import { DomainError } from '@yonkoma/domain/common/errors';
import { addMilliseconds, DAY_MS, type Instant } from '@yonkoma/domain/common/instants';

import { deleteInviteEvents, deleteMemberEvents } from '../activity/delete-member-events';
import type { Database, Transaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { createPurgeTask } from '../worker/purge-task';
import { deleteWorkspace } from '../workspaces/deletion';
import { consumeAccountLink } from './account-links';
import { lockSessionUser, type RequestSession } from './repository';
import { requireCurrentPassword } from './service';
import type { UserRow } from './tables';

/**
 * These columns have no foreign key, so that deleting an account does not wait for all of its work
 * to be rewritten. Until this task has run they hold an id that matches no user, and so no name.
 */
export const purgeAuthorshipTask = createPurgeTask('purge_authorship', [
  { table: 'versions', column: 'authorId', action: 'set_null' },
  { table: 'versions', column: 'lastEditorId', action: 'set_null' },
  { table: 'versions', column: 'submitterId', action: 'set_null' },
  { table: 'campaigns', column: 'createdBy', action: 'set_null' },
  { table: 'comments', column: 'authorId', action: 'set_null' },
  { table: 'approvals', column: 'approverId', action: 'set_null' },
  { table: 'snapshots', column: 'authorId', action: 'set_null' },
  { table: 'guest_reviews', column: 'inviterId', action: 'set_null' },
  { table: 'activity_events', column: 'actorId', action: 'set_null' },
  { table: 'activity_events', column: 'handlerId', action: 'set_null' },
]);

export function listOwnedWorkspaces(database: Database, userId: string) {
  return database
    .selectFrom('workspaces')
    .select(['id', 'name'])
    .where('ownerId', '=', userId)
    .orderBy('name')
    .execute();
}

async function deleteAddressRecords(transaction: Transaction, email: string): Promise<void> {
  await transaction.deleteFrom('guest_reviews').where('email', '=', email).execute();
  const invites = await transaction
    .deleteFrom('invites')
    .where('invitedEmail', '=', email)
    .returning(['id', 'workspaceId'])
    .execute();
  for (const invite of invites) await deleteInviteEvents(transaction, invite);
}

/** Sessions, memberships and links cascade. The user's work stays, with no author. */
async function deleteUser(
  transaction: Transaction,
  { id, email, emailProvedAt }: UserRow,
  now: Instant,
): Promise<void> {
  const workspaceCount = (await listOwnedWorkspaces(transaction, id)).length;
  if (workspaceCount > 0) {
    throw new DomainError(
      'owns_workspaces',
      `each owned workspace must be transferred or deleted first (workspaceCount=${workspaceCount})`,
    );
  }
  // Anyone can register an address, so only its proved holder may erase what was sent to it.
  if (emailProvedAt !== null) await deleteAddressRecords(transaction, email);
  await deleteMemberEvents(transaction, id);
  await transaction.deleteFrom('users').where('id', '=', id).execute();
  await purgeAuthorshipTask.enqueue(transaction, id, now);
  // A request that is already authenticated, such as an import, can store the id after that purge.
  await purgeAuthorshipTask.enqueue(transaction, id, addMilliseconds(now, DAY_MS));
}

export function deleteAccount(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  session: RequestSession,
  currentPassword: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockSessionUser(transaction, session);
    await requireCurrentPassword(user, currentPassword);
    await deleteUser(transaction, user, clock.now());
  });
}

/** Deletes nothing unless `confirmedWorkspaceIds` covers every workspace that the user owns. */
export function deleteAccountByLink(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string,
  confirmedWorkspaceIds: string[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.now();
    const user = await consumeAccountLink(transaction, 'delete-account', token, now);
    const workspaceIds = (await listOwnedWorkspaces(transaction, user.id))
      .map(({ id }) => id)
      .filter((id) => confirmedWorkspaceIds.includes(id));
    for (const workspaceId of workspaceIds) {
      await deleteWorkspace(transaction, { workspaceId, userId: user.id }, now);
    }
    await deleteUser(transaction, { ...user, emailProvedAt: now }, now);
  });
}
