import type { Instant } from '@yonkoma/domain/common/instants';

export interface ResultTables {
  /** `nextReadAt` is null after a version's last read. */
  metric_reads: { versionId: string; nextReadAt: Instant | null };
}
