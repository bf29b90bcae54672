import { DomainError } from '@yonkoma/domain/common/errors';

import { deleteMemberEvents } from '../activity/delete-member-events';
import type { Database, Transaction } from '../database/database';
import type { Dependencies } from '../dependencies';
import { deleteWorkspaceMedia, deleteWorkspaceRows } from '../workspaces/deletion';
import { consumeAccountLink } from './account-links';
import { lockSessionUser, type RequestSession } from './repository';
import { requireCurrentPassword } from './service';
import type { UserRow } from './tables';

export function listOwnedWorkspaces(database: Database, userId: string) {
  return database
    .selectFrom('workspaces')
    .select(['id', 'name'])
    .where('ownerId', '=', userId)
    .orderBy('name')
    .execute();
}

/** Sessions, memberships and links cascade. The user's work stays, with no author. */
async function deleteUser(transaction: Transaction, { id, email }: UserRow): Promise<void> {
  const workspaceCount = (await listOwnedWorkspaces(transaction, id)).length;
  if (workspaceCount > 0) {
    throw new DomainError(
      'owns_workspaces',
      `each owned workspace must be transferred or deleted first (workspaceCount=${workspaceCount})`,
    );
  }
  const invites = await transaction
    .deleteFrom('invites')
    .where('invitedEmail', '=', email)
    .returning('id')
    .execute();
  await deleteMemberEvents(transaction, [id, ...invites.map((invite) => invite.id)]);
  await transaction.deleteFrom('users').where('id', '=', id).execute();
}

export function deleteAccount(
  { database }: Pick<Dependencies, 'database'>,
  session: RequestSession,
  currentPassword: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const user = await lockSessionUser(transaction, session);
    await requireCurrentPassword(user, currentPassword);
    await deleteUser(transaction, user);
  });
}

/** Deletes nothing unless `confirmedWorkspaceIds` covers every workspace that the user owns. */
export async function deleteAccountByLink(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'mediaStorage' | 'logger'>,
  token: string,
  confirmedWorkspaceIds: string[],
): Promise<void> {
  const { database, clock } = dependencies;
  const deletedWorkspaceIds = await database.transaction().execute(async (transaction) => {
    const user = await consumeAccountLink(transaction, 'delete-account', token, clock.now());
    const workspaceIds = (await listOwnedWorkspaces(transaction, user.id))
      .map(({ id }) => id)
      .filter((id) => confirmedWorkspaceIds.includes(id));
    for (const id of workspaceIds) await deleteWorkspaceRows(transaction, id, user.id);
    await deleteUser(transaction, user);
    return workspaceIds;
  });
  for (const id of deletedWorkspaceIds) await deleteWorkspaceMedia(dependencies, id);
}
