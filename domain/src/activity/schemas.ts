import { z } from 'zod';

import { booleanQuerySchema, idSchema, instantSchema, pageQuerySchema } from '../common/schemas';
import { failedAttemptSchema, publishJobSchema } from '../jobs/schemas';

export const activityTypeSchema = z.enum([
  'workspace_created',
  'workspace_updated',
  'workspace_transferred',
  'publishing_paused',
  'publishing_resumed',
  'member_invited',
  'invite_revoked',
  'member_joined',
  'member_role_changed',
  'member_removed',
  'member_left',
  'guest_invited',
  'guest_revoked',
  'connection_added',
  'connection_reconnected',
  'connection_disconnected',
  'connection_expired',
  'slots_updated',
  'brand_created',
  'brand_updated',
  'brand_deleted',
  'product_created',
  'product_updated',
  'product_deleted',
  'asset_added',
  'asset_deleted',
  'asset_expiring',
  'asset_expired',
  'campaign_created',
  'campaign_updated',
  'campaign_duplicated',
  'campaign_deleted',
  'posts_imported',
  'version_created',
  'version_deleted',
  'version_submitted',
  'version_approved',
  'version_changes_requested',
  'version_returned_to_draft',
  'version_scheduled',
  'version_rescheduled',
  'version_unscheduled',
  'comment_added',
  'manual_post_due',
  'version_published',
  'publish_failed',
  'publish_retried',
]);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const activityEventSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  type: activityTypeSchema,
  targetType: z.enum([
    'workspace',
    'member',
    'connection',
    'brand',
    'asset',
    'campaign',
    'version',
  ]),
  targetId: idSchema,
  /** Null for the worker and for a guest, whose name is `details.guestName`. */
  actorId: idSchema.nullable(),
  /**
   * Values that the event's text shows, copied so that they outlive the target. `targetName` is
   * the target's name. For a version, the store that records the event adds its campaign's name as
   * `targetName`, and its connection's `connectionName` and `destination`.
   */
  details: z.record(z.string(), z.string()),
  isFailure: z.boolean(),
  /** Empty unless the event is a failure. */
  failedAttempts: z.array(failedAttemptSchema),
  handled: z.boolean(),
  /** Null when a later attempt handled the failure by publishing the version. */
  handlerId: idSchema.nullable(),
  flaggedAt: instantSchema.nullable(),
  deleteAfter: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type ActivityEvent = z.infer<typeof activityEventSchema>;

/** What a rule or service says about an event; the store adds the rest. */
export type NewActivityEvent = Pick<
  ActivityEvent,
  'workspaceId' | 'type' | 'targetType' | 'targetId' | 'actorId' | 'details' | 'createdAt'
> &
  Partial<Pick<ActivityEvent, 'failedAttempts'>>;

/** An event as Activity shows it. */
export const activityItemSchema = activityEventSchema.extend({
  actorName: z.string().nullable(),
  handlerName: z.string().nullable(),
  /** For a failure, the current job of its version. */
  job: publishJobSchema
    .pick({ id: true, connectionId: true, state: true, error: true, mayBeLive: true })
    .nullable(),
});
export type ActivityItem = z.infer<typeof activityItemSchema>;

export const activityListQuerySchema = pageQuerySchema.extend({
  failuresOnly: booleanQuerySchema.default(false),
  /** Keeps the failures that are handled, or those that are not. */
  handled: booleanQuerySchema.optional(),
});
export type ActivityListQuery = z.output<typeof activityListQuerySchema>;
