import type { Transaction } from '../database/database';

/** Deletes the events about these members or invites, whose details hold a name or an address. */
export async function deleteMemberEvents(
  transaction: Transaction,
  targetIds: string[],
): Promise<void> {
  if (targetIds.length === 0) return;
  await transaction
    .deleteFrom('activity_events')
    .where('targetType', '=', 'member')
    .where('targetId', 'in', targetIds)
    .execute();
}
