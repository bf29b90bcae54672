import { linkTokenInputSchema } from '../accounts/schemas';
import type { EndpointGroup } from '../common/endpoint';
import { createPageSchema } from '../common/schemas';
import { workspaceSchema } from '../workspaces/schemas';
import {
  changeRoleInputSchema,
  createInviteInputSchema,
  inviteSchema,
  memberSchema,
} from './schemas';

export const teamEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/workspaces/:id/members',
    summary: 'List all members, in the order in which they joined',
    access: 'read',
    response: createPageSchema(memberSchema),
  },
  changeRole: {
    method: 'PATCH',
    path: '/workspaces/:id/members/:userId',
    summary: "Change a member's role",
    access: 'manage',
    body: changeRoleInputSchema,
    response: memberSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/workspaces/:id/members/:userId',
    summary: 'Remove a member; their work stays',
    access: 'manage',
  },
  leave: {
    method: 'POST',
    path: '/workspaces/:id/leave',
    summary: 'Leave a workspace that the caller does not own',
    access: 'read',
  },
  listInvites: {
    method: 'GET',
    path: '/workspaces/:id/invites',
    summary: 'List all pending invites, expired ones included',
    access: 'read',
    response: createPageSchema(inviteSchema),
  },
  createInvite: {
    method: 'POST',
    path: '/workspaces/:id/invites',
    summary: 'Invite an address by e-mail',
    access: 'manage',
    body: createInviteInputSchema,
    response: inviteSchema,
  },
  resendInvite: {
    method: 'POST',
    path: '/invites/:id/resend',
    summary: 'Mail a new link, which replaces the earlier one',
    access: 'manage',
    response: inviteSchema,
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke a pending invite',
    access: 'manage',
  },
  acceptInvite: {
    method: 'POST',
    path: '/invites/accept',
    summary: "Join a workspace with the token of an invite to the caller's address",
    access: 'account',
    body: linkTokenInputSchema,
    response: workspaceSchema,
  },
} as const satisfies EndpointGroup;
