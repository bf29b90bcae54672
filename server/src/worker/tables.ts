import type { Instant } from '@yonkoma/domain/common/instants';

export interface WorkerTables {
  /** One row per worker process. `seenAt` is on the database's clock, which all processes share. */
  workers: { id: string; poolIds: string[]; seenAt: Instant };
}
