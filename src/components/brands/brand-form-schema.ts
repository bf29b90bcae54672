import { formatHashtags, parseHashtags } from '@yonkoma/domain/brands/kit-text';
import {
  type Brand,
  brandFieldsInputSchema,
  colorInputSchema,
  hashtagGroupInputSchema,
} from '@yonkoma/domain/brands/schemas';
import { nameInputSchema } from '@yonkoma/domain/common/schemas';
import { z } from 'zod';

/** react-hook-form's field arrays hold objects, so each string is wrapped in one. */
function createWrappedListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .array(z.object({ value: itemSchema }))
    .transform((items) => items.map(({ value }) => value));
}

export const brandFormSchema = brandFieldsInputSchema.extend({
  colors: createWrappedListSchema(colorInputSchema),
  fonts: createWrappedListSchema(nameInputSchema),
  hashtagGroups: z.array(
    hashtagGroupInputSchema.extend({
      // Checked as a whole, so that an error belongs to the one text field and not to an index.
      hashtags: z
        .string()
        .transform(parseHashtags)
        .refine((hashtags) => hashtagGroupInputSchema.shape.hashtags.safeParse(hashtags).success),
    }),
  ),
});

export type BrandFormValues = z.input<typeof brandFormSchema>;
export type BrandFormOutput = z.output<typeof brandFormSchema>;

export function getBrandFormValues(brand: Brand | undefined): BrandFormValues {
  return {
    name: brand?.name ?? '',
    logoAssetId: brand?.logoAssetId ?? null,
    colors: brand?.colors.map((value) => ({ value })) ?? [],
    fonts: brand?.fonts.map((value) => ({ value })) ?? [],
    toneNotes: brand?.toneNotes ?? '',
    hashtagGroups:
      brand?.hashtagGroups.map(({ name, hashtags }) => ({
        name,
        hashtags: formatHashtags(hashtags),
      })) ?? [],
  };
}
