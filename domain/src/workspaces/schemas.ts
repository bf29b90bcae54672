import { z } from 'zod';

import { localeSchema } from '../common/locales';
import { roleSchema } from '../common/permissions';
import { idInputSchema, idSchema, instantSchema, nameInputSchema } from '../common/schemas';
import { timeZoneInputSchema } from '../time/time-zone';

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  defaultLocale: localeSchema,
  timeZone: z.string(),
  pausedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** The caller's role. */
  role: roleSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const createWorkspaceInputSchema = z.object({
  id: idInputSchema.optional(),
  name: nameInputSchema,
  defaultLocale: localeSchema,
  timeZone: timeZoneInputSchema,
});
export type CreateWorkspaceInput = z.output<typeof createWorkspaceInputSchema>;

export const updateWorkspaceInputSchema = createWorkspaceInputSchema.omit({ id: true }).partial();
export type UpdateWorkspaceInput = z.output<typeof updateWorkspaceInputSchema>;

export const transferWorkspaceInputSchema = z.object({ userId: idInputSchema });
