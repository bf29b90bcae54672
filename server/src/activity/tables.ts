import type { ActivityEvent } from '@yonkoma/domain/activity/schemas';

export interface ActivityTables {
  activity_events: ActivityEvent;
}
