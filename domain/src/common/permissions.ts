import { z } from 'zod';

import { DomainError } from './errors';

export const roleSchema = z.enum(['owner', 'editor', 'approver', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

const ROLES_BY_PERMISSION = {
  /** Read, export and subscribe to the calendar feed. */
  read: ['viewer', 'approver', 'editor', 'owner'],
  comment: ['approver', 'editor', 'owner'],
  /** Approve, request changes and invite a guest reviewer. */
  decide: ['approver', 'owner'],
  /** Campaigns, versions, assets, import, scheduling, the queue, typed metrics and pause. */
  edit: ['editor', 'owner'],
  /** Resume, brands, products, connections, posting slots, the team and workspace settings. */
  manage: ['owner'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** The signed-in user within one workspace. */
export interface Actor {
  userId: string;
  workspaceId: string;
  role: Role;
}

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return allowedRoles.includes(role);
}

export function requirePermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new DomainError(
      'forbidden',
      `role lacks the permission (role=${role}, permission=${permission})`,
    );
  }
}
