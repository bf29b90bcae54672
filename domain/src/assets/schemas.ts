import { z } from 'zod';

import { idSchema, instantSchema } from '../common/schemas';

export const assetSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  brandId: idSchema.nullable(),
  kind: z.enum(['link', 'image', 'video']),
  name: z.string(),
  altText: z.string(),
  sourceUrl: z.string().nullable(),
  /** For a link, the type that its source reported, or null when it is unknown. */
  mimeType: z.string().nullable(),
  sizeBytes: z.number().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSeconds: z.number().nullable(),
  uploadedAt: instantSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Asset = z.infer<typeof assetSchema>;
