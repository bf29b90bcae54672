import { type Actor, hasPermission, type Permission } from '@yonkoma/domain/common/permissions';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';
import { createContext, use } from 'react';

import { useRequiredContext } from './required-context';

export const WorkspaceContext = createContext<{ workspace: Workspace; actor: Actor } | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext').workspace;
}

/** Null on the screens that come before a workspace is selected. */
export function useOptionalWorkspace(): Workspace | null {
  return use(WorkspaceContext)?.workspace ?? null;
}

export function useActor(): Actor {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext').actor;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useActor().role, permission);
}
