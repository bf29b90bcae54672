import { DomainError } from '../common/errors';
import { type Invite, MAX_TEAM_SIZE, type Member } from './schemas';

/** The owner can be neither removed nor given another role, and cannot leave. */
export function requireNotOwner({ userId, role }: Member): void {
  if (role === 'owner') {
    throw new DomainError(
      'owner_must_transfer',
      `owner must transfer the workspace first (userId=${userId})`,
    );
  }
}

export function requireInvitable(email: string, members: Member[], pendingInvites: Invite[]): void {
  if (members.some((member) => member.email === email)) {
    throw new DomainError('already_member', 'email belongs to a member of the workspace');
  }
  if (pendingInvites.some((invite) => invite.invitedEmail === email)) {
    throw new DomainError('already_invited', 'email has a pending invite to the workspace');
  }
  if (members.length + pendingInvites.length >= MAX_TEAM_SIZE) {
    throw new DomainError(
      'team_full',
      `members and pending invites must number at most ${MAX_TEAM_SIZE}`,
      {
        limit: MAX_TEAM_SIZE,
      },
    );
  }
}
