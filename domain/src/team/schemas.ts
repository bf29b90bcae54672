import { z } from 'zod';

import { emailInputSchema } from '../accounts/schemas';
import { roleSchema } from '../common/permissions';
import { idInputSchema, idSchema, instantSchema } from '../common/schemas';

export const INVITE_LIFETIME_DAYS = 7;
/** Members and pending invites together. It keeps the team within one page. */
export const MAX_TEAM_SIZE = 100;

/** The owner's role moves only by a transfer. */
export const assignableRoleSchema = roleSchema.exclude(['owner']);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  invitedEmail: z.string(),
  role: assignableRoleSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = inviteSchema
  .pick({ invitedEmail: true, role: true })
  .extend({ workspaceName: z.string() });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const createInviteInputSchema = z.object({
  id: idInputSchema.optional(),
  email: emailInputSchema,
  role: assignableRoleSchema,
});
export type CreateInviteInput = z.output<typeof createInviteInputSchema>;

export const changeRoleInputSchema = z.object({ role: assignableRoleSchema });
