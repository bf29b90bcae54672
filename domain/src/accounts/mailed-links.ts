import { DomainError } from '../common/errors';
import type { Instant } from '../common/instants';

/** How long a link that signs in, resets a password or deletes an account works. */
export const ACCOUNT_LINK_LIFETIME_MINUTES = 30;

export interface MailedLink {
  expiresAt: Instant;
  usedAt: Instant | null;
  revokedAt: Instant | null;
}

/** Returns `link` if it can be used at `now`, or throws the error that says why it cannot. */
export function requireUsableLink<Link extends MailedLink>(
  link: Link | undefined,
  now: Instant,
): Link {
  if (!link) throw new DomainError('link_invalid', 'token matches no link');
  if (link.usedAt) throw new DomainError('link_used', `link was used (usedAt=${link.usedAt})`);
  if (link.revokedAt) {
    throw new DomainError('link_revoked', `link was revoked (revokedAt=${link.revokedAt})`);
  }
  if (link.expiresAt <= now) {
    throw new DomainError('link_expired', `link expired (expiresAt=${link.expiresAt}, now=${now})`);
  }
  return link;
}
