import { z } from 'zod';

import { MEGABYTE } from '../common/limits';
import { idInputSchema, idSchema, instantSchema, nameInputSchema } from '../common/schemas';
import { versionStatusSchema } from '../versions/schemas';

export const MAX_CSV_BYTES = 5 * MEGABYTE;
export const MAX_CSV_ROWS = 5_000;
export const MAX_CSV_CELLS = 100 * MAX_CSV_ROWS;
export const MAX_IMPORT_CONNECTIONS = 10;
export const EXPORT_PAGE_SIZE = 1_000;
/** The server ends a page early, at the row with which its texts and links reach this size. */
export const EXPORT_PAGE_BYTES = MEGABYTE;

export const dateOrderSchema = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const importInputSchema = z.object({
  /** The file's text. Its size and encoding have error codes of their own. */
  csv: z.string(),
  connectionIds: z.array(idInputSchema).min(1).max(MAX_IMPORT_CONNECTIONS),
  /** The campaign for rows that name none. */
  campaignName: nameInputSchema,
  /** Required when the file's dates do not show which of day and month comes first. */
  dateOrder: dateOrderSchema.optional(),
  /** Reports what the import would do and stores nothing. */
  isPreview: z.boolean().default(false),
});
export type ImportInput = z.output<typeof importInputSchema>;

export const rowProblemSchema = z.enum([
  'empty_post',
  'extra_cells',
  'invalid_date',
  'invalid_link',
  'cell_too_long',
]);
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const rowWarningSchema = z.enum(['past_time', 'no_time_of_day', 'over_char_limit']);
export type RowWarning = z.infer<typeof rowWarningSchema>;

export const rowReportSchema = z.object({
  /** The row's number in a spreadsheet, from 1. */
  rowNumber: z.number(),
  excerpt: z.string(),
  scheduledAt: instantSchema.nullable(),
  hasMedia: z.boolean(),
  /** 0 without a `problem` means that every draft of this row already exists. */
  draftCount: z.number(),
  /** A row with a problem is not imported. */
  problem: z.object({ code: rowProblemSchema, value: z.string() }).nullable(),
  warnings: z.array(rowWarningSchema),
});
export type RowReport = z.infer<typeof rowReportSchema>;

export const importReportSchema = z.object({
  rows: z.array(rowReportSchema),
  draftCount: z.number(),
  /** Headers of the columns that hold values and are not imported. */
  ignoredColumns: z.array(z.string()),
  /** The campaigns that hold the new drafts. */
  campaignIds: z.array(idSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const exportQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  status: versionStatusSchema.optional(),
  brandId: idInputSchema.optional(),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

/** The pages' `csv`, concatenated in order, are the file. */
export const exportPageSchema = z.object({
  csv: z.string(),
  rowCount: z.number(),
  nextCursor: z.string().nullable(),
});
export type ExportPage = z.infer<typeof exportPageSchema>;
