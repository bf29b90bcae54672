import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import { type Actor, hasPermission } from '@yonkoma/domain/common/permissions';
import type { Member } from '@yonkoma/domain/team/schemas';

import type { Database, Transaction } from '../database/database';
import { prepareLookup } from '../database/prepared';
import { revokeMemberGuestLinks } from '../guest-reviews/repository';
import type { InviteRow } from './tables';

function selectMembers(database: Database, workspaceId: string) {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'displayName', 'email', 'role'])
    .where('workspaceId', '=', workspaceId);
}

export const listMembers = prepareLookup<Member>((database, workspaceId) =>
  selectMembers(database, workspaceId).orderBy('memberships.createdAt').orderBy('userId'),
);

export async function getMember(
  database: Database,
  workspaceId: string,
  userId: string,
): Promise<Member> {
  const member = await selectMembers(database, workspaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return requireFound(member, 'member');
}

export async function insertMembership(
  transaction: Transaction,
  membership: Actor,
  now: Instant,
): Promise<void> {
  await transaction
    .insertInto('memberships')
    .values({ ...membership, createdAt: now })
    .execute();
}

/** Guest links end with the right to decide, and do not work again if it is given back. */
export async function updateRole(
  transaction: Transaction,
  { workspaceId, userId, role }: Actor,
  now: Instant,
): Promise<void> {
  if (!hasPermission(role, 'decide')) {
    await revokeMemberGuestLinks(transaction, workspaceId, userId, now);
  }
  await transaction
    .updateTable('memberships')
    .set({ role })
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
}

/** The member's calendar feed cascades from this row. */
export async function deleteMembership(
  transaction: Transaction,
  workspaceId: string,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('memberships')
    .where('workspaceId', '=', workspaceId)
    .where('userId', '=', userId)
    .execute();
}

export const listPendingInvites = prepareLookup<InviteRow>((database, workspaceId) =>
  database
    .selectFrom('invites')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id'),
);

export function findInvite(database: Database, id: string): Promise<InviteRow | undefined> {
  return database.selectFrom('invites').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function updateInvite(
  transaction: Transaction,
  id: string,
  changes: Partial<InviteRow>,
): Promise<void> {
  await transaction.updateTable('invites').set(changes).where('id', '=', id).execute();
}
