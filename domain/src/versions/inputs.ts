import { z } from 'zod';

import {
  MAX_ALT_TEXT_LENGTH,
  MAX_ASSETS_PER_VERSION,
  MAX_COMMENT_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../common/limits';
import {
  createTextInputSchema,
  idInputSchema,
  instantInputSchema,
  pageQuerySchema,
} from '../common/schemas';
import { decisionSchema, versionStatusSchema } from './schemas';

export const assetIdsInputSchema = z
  .array(idInputSchema)
  .max(MAX_ASSETS_PER_VERSION)
  .refine((ids) => new Set(ids).size === ids.length, 'asset ids must be distinct');

const revisionInputSchema = z.int32().min(1);

export const createVersionInputSchema = z.object({
  id: idInputSchema.optional(),
  connectionId: idInputSchema,
});
export type CreateVersionInput = z.output<typeof createVersionInputSchema>;

export const versionEditInputSchema = z.object({
  text: createTextInputSchema(MAX_TEXT_LENGTH).optional(),
  title: createTextInputSchema(MAX_TITLE_LENGTH).optional(),
  assetIds: assetIdsInputSchema.optional(),
  altTexts: z.record(idInputSchema, createTextInputSchema(MAX_ALT_TEXT_LENGTH)).optional(),
  scheduledAt: instantInputSchema.nullable().optional(),
  /** Keeps the content that the edit replaces as a snapshot. */
  isRestore: z.boolean().optional(),
  baseRevision: revisionInputSchema,
  updatedAt: instantInputSchema,
});
export type VersionEdit = z.output<typeof versionEditInputSchema>;

export const decisionInputSchema = z.object({
  decision: decisionSchema,
  revision: revisionInputSchema,
  note: createTextInputSchema(MAX_COMMENT_LENGTH).trim().default(''),
});
export type DecisionInput = z.output<typeof decisionInputSchema>;

export const versionListQuerySchema = pageQuerySchema.extend({
  status: versionStatusSchema,
  connectionId: idInputSchema.optional(),
  brandId: idInputSchema.optional(),
});
export type VersionListQuery = z.output<typeof versionListQuerySchema>;
