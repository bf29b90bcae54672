import type { User } from '@yonkoma/domain/accounts/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

export interface AccountTables {
  users: User & { passwordHash: string | null; createdAt: Instant };
  sessions: { tokenHash: string; userId: string; createdAt: Instant; expiresAt: Instant };
}
