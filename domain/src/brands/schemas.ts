import { z } from 'zod';

import {
  createTextInputSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameInputSchema,
} from '../common/schemas';
import { assetIdsInputSchema } from '../versions/inputs';

export const MAX_COLOR_COUNT = 20;
export const MAX_FONT_COUNT = 10;
export const MAX_HASHTAG_GROUP_COUNT = 30;
export const MAX_HASHTAGS_PER_GROUP = 60;
const MAX_HASHTAG_LENGTH = 100;
const MAX_NOTES_LENGTH = 5_000;

const hashtagGroupSchema = z.object({
  name: z.string(),
  /** Each begins with `#`. */
  hashtags: z.array(z.string()),
});
export type HashtagGroup = z.infer<typeof hashtagGroupSchema>;

export const brandSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: z.string(),
  /** Each is `#RRGGBB` in upper case. */
  colors: z.array(z.string()),
  fonts: z.array(z.string()),
  logoAssetId: idSchema.nullable(),
  toneNotes: z.string(),
  hashtagGroups: z.array(hashtagGroupSchema),
  createdAt: instantSchema,
});
export type Brand = z.infer<typeof brandSchema>;

export const productSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  brandId: idSchema,
  name: z.string(),
  description: z.string(),
  assetIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

/** Counting stops here, so that its cost does not grow with the workspace. */
export const MAX_COUNTED_CAMPAIGNS = 1_000;

export const brandDetailSchema = brandSchema.extend({
  campaignCount: z.number(),
  /** Oldest first. */
  products: z.array(productSchema),
});
export type BrandDetail = z.infer<typeof brandDetailSchema>;

/** Accepts `#RGB` and `#RRGGBB`, with or without the `#`. */
export const colorInputSchema = z
  .string()
  .trim()
  .regex(/^#?([\da-fA-F]{3}){1,2}$/, 'color must be 3 or 6 hexadecimal digits')
  .transform((color) => {
    const digits = color.replace('#', '').toUpperCase();
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });

const hashtagInputSchema = createTextInputSchema(MAX_HASHTAG_LENGTH)
  .regex(/^#?[^\s#]+$/, 'hashtag must be one word')
  .transform((hashtag) => (hashtag.startsWith('#') ? hashtag : `#${hashtag}`));

export const hashtagGroupInputSchema = z.object({
  name: nameInputSchema,
  hashtags: z.array(hashtagInputSchema).min(1).max(MAX_HASHTAGS_PER_GROUP),
});

export const brandFieldsInputSchema = z.object({
  name: nameInputSchema,
  colors: z.array(colorInputSchema).max(MAX_COLOR_COUNT),
  fonts: z.array(nameInputSchema).max(MAX_FONT_COUNT),
  logoAssetId: idInputSchema.nullable(),
  toneNotes: createTextInputSchema(MAX_NOTES_LENGTH),
  hashtagGroups: z.array(hashtagGroupInputSchema).max(MAX_HASHTAG_GROUP_COUNT),
});

export const updateBrandInputSchema = brandFieldsInputSchema.partial();
export type UpdateBrandInput = z.output<typeof updateBrandInputSchema>;

export const createBrandInputSchema = updateBrandInputSchema.extend({
  id: idInputSchema.optional(),
  name: nameInputSchema,
});
export type CreateBrandInput = z.output<typeof createBrandInputSchema>;

export const productFieldsInputSchema = z.object({
  name: nameInputSchema,
  description: createTextInputSchema(MAX_NOTES_LENGTH),
  assetIds: assetIdsInputSchema,
});

export const updateProductInputSchema = productFieldsInputSchema.partial();
export type UpdateProductInput = z.output<typeof updateProductInputSchema>;

export const createProductInputSchema = updateProductInputSchema.extend({
  id: idInputSchema.optional(),
  name: nameInputSchema,
});
export type CreateProductInput = z.output<typeof createProductInputSchema>;
