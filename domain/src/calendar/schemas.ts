import { z } from 'zod';

import { idInputSchema, instantInputSchema, instantSchema } from '../common/schemas';
import { type VersionStatus, versionSummarySchema } from '../versions/schemas';

export const CALENDAR_STATUSES: readonly VersionStatus[] = [
  'scheduled',
  'publishing',
  'published',
  'failed',
];

export const calendarEntrySchema = versionSummarySchema
  .pick({
    id: true,
    campaignId: true,
    campaignName: true,
    connectionId: true,
    status: true,
    scheduledAt: true,
    excerpt: true,
    coverAssetId: true,
  })
  .extend({
    /** `publishedAt` once the version is published, and `scheduledAt` until then. */
    startsAt: instantSchema,
  });
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;

export const calendarQuerySchema = z.object({
  from: instantInputSchema,
  /** Exclusive. */
  to: instantInputSchema,
  brandId: idInputSchema.optional(),
  connectionId: idInputSchema.optional(),
});
export type CalendarQuery = z.output<typeof calendarQuerySchema>;
export type CalendarFilter = Pick<CalendarQuery, 'brandId' | 'connectionId'>;
