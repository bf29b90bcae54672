import type { Transaction } from '../database/database';

function deleteEventsAbout(transaction: Transaction, targetId: string) {
  return transaction
    .deleteFrom('activity_events')
    .where('targetType', '=', 'member')
    .where('targetId', '=', targetId);
}

/** Deletes the events whose details hold this user's name. */
export async function deleteMemberEvents(transaction: Transaction, userId: string): Promise<void> {
  await deleteEventsAbout(transaction, userId).execute();
}

/**
 * Deletes the events whose details hold this invite's address. A client chooses an invite's id, so
 * the same id can name something else in another workspace.
 */
export async function deleteInviteEvents(
  transaction: Transaction,
  invite: { id: string; workspaceId: string },
): Promise<void> {
  await deleteEventsAbout(transaction, invite.id)
    .where('workspaceId', '=', invite.workspaceId)
    .execute();
}
