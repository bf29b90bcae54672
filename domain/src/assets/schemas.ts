import { z } from 'zod';

import { MAX_ALT_TEXT_LENGTH, MAX_NAME_LENGTH } from '../common/limits';
import {
  createTextInputSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameInputSchema,
  pageQuerySchema,
  webUrlInputSchema,
} from '../common/schemas';
import { versionSummarySchema } from '../versions/schemas';

export const assetKindSchema = z.enum(['link', 'image', 'video']);
export type AssetKind = z.infer<typeof assetKindSchema>;
export type MediaKind = Exclude<AssetKind, 'link'>;

export const assetSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  brandId: idSchema.nullable(),
  kind: assetKindSchema,
  name: z.string(),
  /** The default, which a version copies when it attaches the asset. */
  altText: z.string(),
  sourceUrl: z.string().nullable(),
  /** True when the last request to `sourceUrl` failed. */
  isLinkBroken: z.boolean(),
  /** For a link, the type of the image or video at its source, or null when it leads to a page. */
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

export type MediaProperties = Pick<
  Asset,
  'mimeType' | 'sizeBytes' | 'width' | 'height' | 'durationSeconds'
>;

/** `content` is the file itself and `thumbnail` a small JPEG of it. */
export type AssetVariant = 'content' | 'thumbnail';

export const MAX_USAGE_ROW_COUNT = 50;

const namedRecordSchema = z.object({ id: idSchema, name: z.string() });

/** Up to `MAX_USAGE_ROW_COUNT` records of each type that refer to an asset. */
export const assetUsageSchema = z.object({
  /** Versions that prevent the asset's deletion come first. */
  versions: z.array(
    versionSummarySchema.pick({ id: true, campaignName: true, connectionId: true, status: true }),
  ),
  campaigns: z.array(namedRecordSchema),
  logoBrands: z.array(namedRecordSchema),
  products: z.array(namedRecordSchema.extend({ brandId: idSchema })),
});
export type AssetUsage = z.infer<typeof assetUsageSchema>;

export const updateAssetInputSchema = z
  .object({
    name: nameInputSchema,
    altText: createTextInputSchema(MAX_ALT_TEXT_LENGTH),
    brandId: idInputSchema.nullable(),
  })
  .partial();
export type UpdateAssetInput = z.output<typeof updateAssetInputSchema>;

/** The text fields that may accompany an uploaded file. */
export const newAssetInputSchema = updateAssetInputSchema.extend({ id: idInputSchema.optional() });
export type NewAssetInput = z.output<typeof newAssetInputSchema>;

export const addLinkInputSchema = newAssetInputSchema.extend({ sourceUrl: webUrlInputSchema });
export type AddLinkInput = z.output<typeof addLinkInputSchema>;

export const assetListQuerySchema = pageQuerySchema.extend({
  brandId: idInputSchema.optional(),
  kind: assetKindSchema.optional(),
  /** Matches the name, alt text or link address, ignoring case. */
  search: createTextInputSchema(MAX_NAME_LENGTH).trim().optional(),
});
export type AssetListQuery = z.output<typeof assetListQuerySchema>;
