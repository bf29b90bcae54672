import { z } from 'zod';

import {
  idInputSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
  webUrlInputSchema,
} from '../common/schemas';
import { failureCodeSchema } from '../connections/failure-codes';

const jobStateSchema = z.enum([
  'queued',
  'uploading',
  'posting',
  'done',
  'failed',
  'awaiting_manual',
]);
export type JobState = z.infer<typeof jobStateSchema>;

export const failedAttemptSchema = z.object({
  at: instantSchema,
  code: failureCodeSchema,
  /** The network's own explanation, untranslated. */
  networkMessage: z.string().nullable(),
});
export type FailedAttempt = z.infer<typeof failedAttemptSchema>;

/** A version has at most one job. */
export const publishJobSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  versionId: idSchema,
  connectionId: idSchema,
  state: jobStateSchema,
  progress: z.number(),
  /** Attempts begun since the job was scheduled or last retried by a user. */
  attempts: z.number(),
  /** When the next attempt is due; once the job is done or failed, when it became so. */
  runAt: instantSchema,
  error: failureCodeSchema.nullable(),
  failedAttempts: z.array(failedAttemptSchema),
  /** When the earliest request with an unknown outcome was sent. */
  unsettledSince: instantSchema.nullable(),
  /** True once one message of a post made of several is live. */
  isPartLive: z.boolean(),
  /** True when the last request that was sent is not the post's last message. */
  hasUnsentParts: z.boolean(),
  /** True while an attempt's outcome is unsettled or part of the post is live. */
  mayBeLive: z.boolean(),
  /** The network's id for the post, with which its metrics are read. */
  externalId: z.string().nullable(),
});
export type PublishJob = z.infer<typeof publishJobSchema>;

/** A job as the Queue shows it. */
export const jobSummarySchema = publishJobSchema.extend({
  campaignName: z.string(),
  coverAssetId: idSchema.nullable(),
  publishedUrl: z.string().nullable(),
});
export type JobSummary = z.infer<typeof jobSummarySchema>;

const jobGroupSchema = z.enum(['needs_user', 'upcoming', 'done']);
export type JobGroup = z.infer<typeof jobGroupSchema>;

export const JOB_STATES_BY_GROUP: Record<JobGroup, JobState[]> = {
  needs_user: ['failed', 'awaiting_manual'],
  upcoming: ['queued', 'uploading', 'posting'],
  done: ['done'],
};

export const jobListQuerySchema = pageQuerySchema.extend({
  group: jobGroupSchema.optional(),
  connectionId: idInputSchema.optional(),
  /** Keeps jobs whose `runAt` is this instant or later. */
  from: instantInputSchema.optional(),
});
export type JobListQuery = z.output<typeof jobListQuerySchema>;

export const jobCountsSchema = z.object({
  needsUserCount: z.number(),
  /** Queued jobs whose time has passed, as it does during a pause. */
  overdueCount: z.number(),
  pausedAt: instantSchema.nullable(),
});
export type JobCounts = z.infer<typeof jobCountsSchema>;

export const completeJobInputSchema = z.object({ postUrl: webUrlInputSchema.nullish() });

export const resumeInputSchema = z.object({
  /** What happens to the posts that fell due during the pause. */
  overdueAction: z.enum(['post', 'unschedule']),
});
export type OverdueAction = z.output<typeof resumeInputSchema>['overdueAction'];
