import { z } from 'zod';

import { localeSchema } from '../common/locales';
import { roleSchema } from '../common/permissions';
import { idSchema, instantSchema } from '../common/schemas';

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
