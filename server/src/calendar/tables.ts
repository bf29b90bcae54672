import type { Instant } from '@yonkoma/domain/common/instants';

export interface CalendarTables {
  /** A row is deleted with its membership, which stops the feed. */
  calendar_feeds: { workspaceId: string; userId: string; tokenHash: string; createdAt: Instant };
}
