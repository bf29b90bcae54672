import type { Instant } from '../common/instants';
import { hasPermission, type Role } from '../common/permissions';
import type { GuestReview } from './schemas';

export const GUEST_LINK_LIFETIME_DAYS = 14;

export interface GuestLinkFacts {
  expiresAt: Instant;
  revokedAt: Instant | null;
  /** Null when the inviter is no longer a member. */
  inviterRole: Role | null;
  isMemberAddress: boolean;
}

/** A guest acts on the inviter's authority, and a member never acts as a guest. */
export function getGuestLinkStatus(link: GuestLinkFacts, now: Instant): GuestReview['status'] {
  const canInviterDecide = link.inviterRole !== null && hasPermission(link.inviterRole, 'decide');
  if (link.revokedAt !== null || !canInviterDecide || link.isMemberAddress) return 'revoked';
  return link.expiresAt <= now ? 'expired' : 'active';
}
