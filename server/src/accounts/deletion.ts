import { DomainError } from '@yonkoma/domain/common/errors';

import { deleteInviteEvents, deleteMemberEvents } from '../activity/delete-member-events';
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
    const now = clock.now();
    const user = await consumeAccountLink(transaction, 'delete-account', token, now);
    const workspaceIds = (await listOwnedWorkspaces(transaction, user.id))
      .map(({ id }) => id)
      .filter((id) => confirmedWorkspaceIds.includes(id));
    for (const id of workspaceIds) await deleteWorkspaceRows(transaction, id, user.id, now);
    await deleteUser(transaction, { ...user, emailProvedAt: now });
    return workspaceIds;
  });
  for (const id of deletedWorkspaceIds) await deleteWorkspaceMedia(dependencies, id);
}
