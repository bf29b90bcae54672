import type { ActivityType } from '@yonkoma/domain/activity/schemas';
import type { NotificationTopic } from '@yonkoma/domain/notifications/schemas';

export const NOTIFY_TASK_NAME = 'notify_of_event';

const TOPIC_BY_EVENT_TYPE = {
  publish_failed: 'failures',
  manual_post_due: 'manualPosts',
  version_submitted: 'reviewRequests',
  version_approved: 'decisions',
  version_changes_requested: 'decisions',
  comment_added: 'comments',
  connection_expired: 'expiredConnections',
  asset_expiring: 'expiringUploads',
} as const satisfies Partial<Record<ActivityType, NotificationTopic | 'failures'>>;

export type NotifiedEventType = keyof typeof TOPIC_BY_EVENT_TYPE;

export function isNotifiedEventType(type: ActivityType): type is NotifiedEventType {
  return type in TOPIC_BY_EVENT_TYPE;
}

export function getTopic(type: NotifiedEventType): NotificationTopic | 'failures' {
  return TOPIC_BY_EVENT_TYPE[type];
}
