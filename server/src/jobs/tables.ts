import type { Instant } from '@yonkoma/domain/common/instants';
import type { Receipt } from '@yonkoma/domain/jobs/attempts';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';

import type { Checkpoint } from '../publishers/publisher';

/** What only the worker reads. */
interface WorkerColumns {
  /** Identifies the running attempt. Each of its writes is conditional on this value. */
  claimId: string | null;
  workerId: string | null;
  lastSendAt: Instant | null;
  /** What the publisher left for later attempts, such as the ids of uploaded media. */
  checkpoint: Checkpoint | null;
  /** The checkpoint that holds if the last request, whose outcome is unknown, was delivered. */
  pendingCheckpoint: Checkpoint | null;
  /** The network's reply, kept when the transaction that publishes the version failed. */
  receipt: Receipt | null;
  remindedAt: Instant | null;
}

export interface JobTables {
  publish_jobs: PublishJob & WorkerColumns;
}
