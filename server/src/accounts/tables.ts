import type { MailedLink } from '@yonkoma/domain/accounts/mailed-links';
import type { User } from '@yonkoma/domain/accounts/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

export type AccountLinkPurpose = 'magic-link' | 'reset-password' | 'delete-account';

export interface UserRow extends User {
  passwordHash: string | null;
  /** When a mailed link first showed that the account's user reads this address. */
  emailProvedAt: Instant | null;
  createdAt: Instant;
}

export interface AccountTables {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; createdAt: Instant; expiresAt: Instant };
  account_links: MailedLink & { tokenHash: string; userId: string; purpose: AccountLinkPurpose };
  rate_limits: { key: string; requestCount: number; resetsAt: Instant };
}
