import type { Instant } from '@yonkoma/domain/common/instants';
import type { Role } from '@yonkoma/domain/common/permissions';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';
import type { ColumnType } from 'kysely';

export interface WorkspaceTables {
  workspaces: Omit<Workspace, 'role' | 'ownerId'> & {
    /** Null once `deletedAt` is set, when the row has no member left to read it. */
    ownerId: ColumnType<string, string, string | null>;
    deletedAt: Instant | null;
  };
  memberships: { workspaceId: string; userId: string; role: Role; createdAt: Instant };
}
