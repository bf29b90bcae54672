import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { requireNotOwner } from '@yonkoma/domain/team/rules';
import type { AssignableRole, Member } from '@yonkoma/domain/team/schemas';

import type { Transaction } from '../database/database';
import { revokeMemberGuestLinks } from '../guest-reviews/repository';
import { lockOwnedWorkspace, lockWorkspace } from '../workspaces/repository';
import { recordTeamEvent } from './record-team-event';
import { deleteMembership, getMember, updateRole } from './repository';

export async function changeRole(
  transaction: Transaction,
  { userId, role }: { userId: string; role: AssignableRole },
  actor: Actor,
  now: Instant,
): Promise<Member> {
  await lockOwnedWorkspace(transaction, actor);
  const member = await getMember(transaction, actor.workspaceId, userId);
  requireNotOwner(member);
  if (member.role === role) return member;
  await updateRole(transaction, { workspaceId: actor.workspaceId, userId, role }, now);
  const changedMember = { ...member, role };
  await recordTeamEvent(transaction, 'member_role_changed', changedMember, actor, now);
  return changedMember;
}

async function endMembership(
  transaction: Transaction,
  userId: string,
  actor: Actor,
  now: Instant,
): Promise<void> {
  const member = await getMember(transaction, actor.workspaceId, userId);
  requireNotOwner(member);
  await revokeMemberGuestLinks(transaction, actor.workspaceId, userId, now);
  await deleteMembership(transaction, actor.workspaceId, userId);
  const eventType = userId === actor.userId ? 'member_left' : 'member_removed';
  await recordTeamEvent(transaction, eventType, member, actor, now);
}

export async function removeMember(
  transaction: Transaction,
  userId: string,
  actor: Actor,
  now: Instant,
): Promise<void> {
  await lockOwnedWorkspace(transaction, actor);
  await endMembership(transaction, userId, actor, now);
}

export async function leaveWorkspace(
  transaction: Transaction,
  actor: Actor,
  now: Instant,
): Promise<void> {
  await lockWorkspace(transaction, actor.workspaceId);
  await endMembership(transaction, actor.userId, actor, now);
}
