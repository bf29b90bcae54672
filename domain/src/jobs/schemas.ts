import { z } from 'zod';

import { idSchema, instantSchema } from '../common/schemas';

export const jobStateSchema = z.enum([
  'queued',
  'uploading',
  'posting',
  'done',
  'failed',
  'awaiting_manual',
]);
export type JobState = z.infer<typeof jobStateSchema>;

/** A version has at most one job. */
export const publishJobSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  versionId: idSchema,
  connectionId: idSchema,
  state: jobStateSchema,
  progress: z.number(),
  attempts: z.number(),
  /** When the next attempt is due. */
  runAt: instantSchema,
  error: z.string().nullable(),
  /** True while an attempt's outcome is unsettled or part of the post is live. */
  mayBeLive: z.boolean(),
});
export type PublishJob = z.infer<typeof publishJobSchema>;
