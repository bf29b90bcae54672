import { z } from 'zod';

import { createTextInputSchema } from '../common/schemas';

const MAX_DEVICE_TOKEN_LENGTH = 1_000;

/** The notifications that a user can turn off. Failure alerts are always sent. */
export const notificationTopicSchema = z.enum([
  'manualPosts',
  'reviewRequests',
  'decisions',
  'comments',
  'expiredConnections',
  'expiringUploads',
]);
export type NotificationTopic = z.infer<typeof notificationTopicSchema>;

const channelsSchema = z.object({ push: z.boolean(), email: z.boolean() });
export type Channels = z.infer<typeof channelsSchema>;

export const preferencesSchema = z.record(notificationTopicSchema, channelsSchema);
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferenceChangesSchema = z.partialRecord(notificationTopicSchema, channelsSchema);
export type PreferenceChanges = z.infer<typeof preferenceChangesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  manualPosts: { push: true, email: true },
  reviewRequests: { push: true, email: true },
  decisions: { push: true, email: false },
  comments: { push: true, email: false },
  expiredConnections: { push: true, email: true },
  expiringUploads: { push: true, email: true },
};

export function getChannels(
  topic: NotificationTopic | 'failures',
  changes: PreferenceChanges | null,
): Channels {
  if (topic === 'failures') return { push: true, email: true };
  return changes?.[topic] ?? DEFAULT_PREFERENCES[topic];
}

export const deviceInputSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The native APNs or FCM token. */
  token: createTextInputSchema(MAX_DEVICE_TOKEN_LENGTH).regex(/^[!-~]+$/),
});
export type Device = z.output<typeof deviceInputSchema>;

/** The app creates this Android channel, and each FCM message names it. */
export const ANDROID_CHANNEL_ID = 'default';
