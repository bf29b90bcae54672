import { randomUUID } from 'node:crypto';

import { requireFound } from '@yonkoma/domain/common/errors';
import { addMilliseconds, DAY_MS, type Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { requireInvitable } from '@yonkoma/domain/team/rules';
import {
  type CreateInviteInput,
  type Invite,
  INVITE_LIFETIME_DAYS,
} from '@yonkoma/domain/team/schemas';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';

import { getUser } from '../accounts/repository';
import type { Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import type { Dependencies } from '../dependencies';
import { enqueueMail } from '../mail/enqueue-mail';
import { generateToken, hashToken } from '../security/tokens';
import { lockOwnedWorkspace } from '../workspaces/repository';
import { createInviteMail } from './invite-mail';
import { recordTeamEvent } from './record-team-event';
import { findInvite, listMembers, listPendingInvites, updateInvite } from './repository';
import type { InviteRow } from './tables';

export type InviteDependencies = Pick<Dependencies, 'config' | 'database' | 'clock'>;

function getInviteExpiry(now: Instant): Instant {
  return addMilliseconds(now, INVITE_LIFETIME_DAYS * DAY_MS);
}

async function mailInvite(
  transaction: Transaction,
  dependencies: InviteDependencies,
  { invite, token, workspace }: { invite: Invite; token: string; workspace: Workspace },
): Promise<void> {
  const inviter = await getUser(transaction, workspace.ownerId);
  const mail = createInviteMail({
    invite,
    token,
    inviterName: inviter.displayName,
    workspaceName: workspace.name,
    locale: workspace.defaultLocale,
  });
  await enqueueMail(transaction, dependencies, mail);
}

async function getPendingInvite(transaction: Transaction, id: string): Promise<InviteRow> {
  const invite = await findInvite(transaction, id);
  return requireFound(invite?.usedAt || invite?.revokedAt ? null : invite, 'pending invite');
}

export function createInvite(
  dependencies: InviteDependencies,
  { id = randomUUID(), email, role }: CreateInviteInput,
  actor: Actor,
): Promise<Invite> {
  const { workspaceId } = actor;
  return dependencies.database.transaction().execute(async (transaction) => {
    const workspace = await lockOwnedWorkspace(transaction, actor);
    const existingInvite = await findInvite(transaction, id);
    if (existingInvite) {
      requireReplay(id, existingInvite.workspaceId === workspaceId);
      return existingInvite;
    }
    const members = await listMembers(transaction, workspaceId);
    requireInvitable(email, members, await listPendingInvites(transaction, workspaceId));

    const now = dependencies.clock.now();
    const token = generateToken();
    const invite = {
      id,
      workspaceId,
      invitedEmail: email,
      role,
      createdAt: now,
      expiresAt: getInviteExpiry(now),
    };
    await transaction
      .insertInto('invites')
      .values({ ...invite, tokenHash: hashToken(token), replacedTokenHashes: [] })
      .execute();
    await mailInvite(transaction, dependencies, { invite, token, workspace });
    await recordTeamEvent(transaction, 'member_invited', invite, actor, now);
    return invite;
  });
}

export function resendInvite(
  dependencies: InviteDependencies,
  id: string,
  actor: Actor,
): Promise<Invite> {
  return dependencies.database.transaction().execute(async (transaction) => {
    const workspace = await lockOwnedWorkspace(transaction, actor);
    const invite = await getPendingInvite(transaction, id);
    const token = generateToken();
    const expiresAt = getInviteExpiry(dependencies.clock.now());
    await updateInvite(transaction, id, {
      tokenHash: hashToken(token),
      replacedTokenHashes: [...invite.replacedTokenHashes, invite.tokenHash],
      expiresAt,
    });
    await mailInvite(transaction, dependencies, { invite, token, workspace });
    return { ...invite, expiresAt };
  });
}

export function revokeInvite(
  { database, clock }: InviteDependencies,
  id: string,
  actor: Actor,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockOwnedWorkspace(transaction, actor);
    const invite = await getPendingInvite(transaction, id);
    const now = clock.now();
    await updateInvite(transaction, id, { revokedAt: now });
    await recordTeamEvent(transaction, 'invite_revoked', invite, actor, now);
  });
}
