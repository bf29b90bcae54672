import type { Instant } from '@yonkoma/domain/common/instants';
import type { Role } from '@yonkoma/domain/common/permissions';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';

export interface WorkspaceTables {
  workspaces: Omit<Workspace, 'role'>;
  memberships: { workspaceId: string; userId: string; role: Role; createdAt: Instant };
}
