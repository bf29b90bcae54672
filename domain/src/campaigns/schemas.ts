import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../common/limits';
import {
  createTextInputSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameInputSchema,
  pageQuerySchema,
} from '../common/schemas';
import { assetIdsInputSchema } from '../versions/inputs';
import { versionStatusSchema } from '../versions/schemas';

/** The number of versions in each status; a status with none is absent. */
const statusCountsSchema = z.partialRecord(versionStatusSchema, z.number());
export type StatusCounts = z.infer<typeof statusCountsSchema>;

export const campaignRecordSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  brandId: idSchema.nullable(),
  name: z.string(),
  ideaTitle: z.string(),
  ideaBody: z.string(),
  ideaAssetIds: z.array(idSchema),
  createdBy: idSchema.nullable(),
  createdAt: instantSchema,
});
export type CampaignRecord = z.infer<typeof campaignRecordSchema>;

export const campaignSchema = campaignRecordSchema.extend({
  statusCounts: statusCountsSchema,
  nextScheduledAt: instantSchema.nullable(),
  commentCount: z.number(),
});
export type Campaign = z.infer<typeof campaignSchema>;

export const campaignSummarySchema = campaignSchema
  .pick({
    id: true,
    brandId: true,
    name: true,
    createdAt: true,
    statusCounts: true,
    nextScheduledAt: true,
  })
  .extend({ coverAssetId: idSchema.nullable() });
export type CampaignSummary = z.infer<typeof campaignSummarySchema>;

export const updateCampaignInputSchema = z
  .object({
    name: nameInputSchema,
    ideaTitle: createTextInputSchema(MAX_TITLE_LENGTH),
    ideaBody: createTextInputSchema(MAX_TEXT_LENGTH),
    ideaAssetIds: assetIdsInputSchema,
    brandId: idInputSchema.nullable(),
  })
  .partial();
export type UpdateCampaignInput = z.output<typeof updateCampaignInputSchema>;

export const createCampaignInputSchema = updateCampaignInputSchema.extend({
  id: idInputSchema.optional(),
  name: nameInputSchema,
});
export type CreateCampaignInput = z.output<typeof createCampaignInputSchema>;

export const duplicateCampaignInputSchema = z.object({
  id: idInputSchema.optional(),
  name: nameInputSchema,
});
export type DuplicateCampaignInput = z.output<typeof duplicateCampaignInputSchema>;

export const campaignListQuerySchema = pageQuerySchema.extend({
  /** Keeps campaigns that have a version in this status. */
  status: versionStatusSchema.optional(),
  brandId: idInputSchema.optional(),
  /** Matches the name or the idea's title, ignoring case. */
  search: createTextInputSchema(MAX_NAME_LENGTH).trim().optional(),
});
export type CampaignListQuery = z.output<typeof campaignListQuerySchema>;
