import { z } from 'zod';

/** Why a publish attempt failed. The app and the alerts translate the code. */
export const failureCodeSchema = z.enum([
  'reconnect_required',
  'outcome_unknown',
  'network_unreachable',
  'network_timeout',
  'network_error',
  'unexpected_reply',
  'rate_limited',
  'quota_exceeded',
  'not_permitted',
  'content_rejected',
  'media_rejected',
  'media_processing',
  'media_unavailable',
  'held_for_moderation',
  'interrupted',
  'internal_error',
]);
export type FailureCode = z.infer<typeof failureCodeSchema>;
