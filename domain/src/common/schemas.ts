import { z } from 'zod';

import { DEFAULT_PAGE_SIZE, MAX_NAME_LENGTH, MAX_PAGE_SIZE, MAX_URL_LENGTH } from './limits';

// Entity schemas describe replies and stored records. Schemas named `…InputSchema` validate and
// normalize what a client sends.

export const idSchema = z.string();
export const instantSchema = z.string().meta({ format: 'date-time' });

/** Lower case, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idInputSchema = z.uuid().toLowerCase();

export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= '1971' && value < '9000', 'year must be between 1971 and 8999')
  .transform((value) => new Date(value).toISOString());

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function createTextInputSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'text must not contain NUL or a lone surrogate',
    );
}

export const nameInputSchema = createTextInputSchema(MAX_NAME_LENGTH).trim().min(1);

export const webUrlInputSchema = createTextInputSchema(MAX_URL_LENGTH)
  .trim()
  .pipe(z.url({ protocol: /^https?$/ }));

export const booleanQuerySchema = z.union([z.boolean(), z.stringbool()]);

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
