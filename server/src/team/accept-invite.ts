import { requireUsableLink } from '@yonkoma/domain/accounts/mailed-links';
import { DomainError } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { InvitePreview } from '@yonkoma/domain/team/schemas';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';

import { lockSessionUser, type RequestSession, updateUser } from '../accounts/repository';
import type { Database } from '../database/database';
import { hashToken } from '../security/tokens';
import { getWorkspace, lockWorkspace } from '../workspaces/repository';
import type { InviteDependencies } from './invites';
import { recordTeamEvent } from './record-team-event';
import { getMember, insertMembership, updateInvite } from './repository';

async function getUsableInvite(database: Database, token: string, now: Instant) {
  const tokenHash = hashToken(token);
  const row = await database
    .selectFrom('invites')
    .innerJoin('workspaces', 'workspaces.id', 'invites.workspaceId')
    .selectAll('invites')
    .select('workspaces.name as workspaceName')
    .where((where) =>
      where('tokenHash', '=', tokenHash).or('replacedTokenHashes', '@>', where.val([tokenHash])),
    )
    .executeTakeFirst();
  const invite = requireUsableLink(row, now);
  if (invite.tokenHash !== tokenHash) {
    throw new DomainError('link_replaced', 'invite was sent again with another token');
  }
  return invite;
}

export function previewInvite(
  { database, clock }: InviteDependencies,
  token: string,
): Promise<InvitePreview> {
  return getUsableInvite(database, token, clock.now());
}

export function acceptInvite(
  { database, clock }: InviteDependencies,
  token: string,
  session: RequestSession,
): Promise<Workspace> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const user = await lockSessionUser(transaction, session);
    const { workspaceId } = await getUsableInvite(transaction, token, now);
    await lockWorkspace(transaction, workspaceId);
    // The invite may have been revoked or sent again before the lock was granted.
    const invite = await getUsableInvite(transaction, token, now);
    if (invite.invitedEmail !== user.email) {
      throw new DomainError('invite_for_other_address', "invite is not for the caller's address");
    }
    const actor = { workspaceId, userId: user.id, role: invite.role };
    await insertMembership(transaction, actor, now);
    await updateInvite(transaction, invite.id, { usedAt: now });
    // Before the first proof a session comes only from the password, so the caller knows it and
    // also reads the address: the password stays.
    await updateUser(transaction, user.id, { emailProvedAt: user.emailProvedAt ?? now });
    const member = await getMember(transaction, workspaceId, user.id);
    await recordTeamEvent(transaction, 'member_joined', member, actor, now);
    return getWorkspace(transaction, actor);
  });
}
