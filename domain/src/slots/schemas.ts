import { z } from 'zod';

import { instantSchema } from '../common/schemas';
import { localTimeInputSchema } from '../time/local-date';
import { versionSummarySchema } from '../versions/schemas';

export const MAX_SLOTS_PER_CONNECTION = 168;

/** A weekly wall-clock time in the workspace's time zone. `weekday` is 0 for Sunday. */
export const slotSchema = z.object({
  weekday: z.int().min(0).max(6),
  time: localTimeInputSchema,
});
export type Slot = z.infer<typeof slotSchema>;

export const slotListSchema = z.object({
  slots: z.array(slotSchema).max(MAX_SLOTS_PER_CONNECTION),
});

/** The time that "Schedule all approved" gives one version, or why it gives none. */
export const assignmentSchema = versionSummarySchema
  .pick({ id: true, connectionId: true, excerpt: true, coverAssetId: true })
  .extend({
    outcome: z.enum(['planned_time', 'slot', 'no_slot', 'invalid']),
    scheduledAt: instantSchema.nullable(),
  });
export type Assignment = z.infer<typeof assignmentSchema>;
