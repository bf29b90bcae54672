import type { ActivityEvent } from '@yonkoma/domain/activity/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';

export interface ActivityTables {
  /** `notifiedAt` is set in the transaction that enqueues the event's pushes and e-mails. */
  activity_events: ActivityEvent & { notifiedAt: Instant | null };
}
