import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';

import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { failIfUncheckable, interruptAttempt, succeedAttempt } from '@yonkoma/domain/jobs/attempts';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';
import { sql } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';

import type { Dependencies } from '../dependencies';
import type { LimitDatabaseUse } from './attempt-recorder';
import { claimJob, endClaim, findNextDueJob } from './claims';
import { runAttempt } from './run-attempt';
import { enqueuePublishing } from './save-job';

/** Bounds the slots that one slow server can hold, and lets a post overtake a long upload. */
const MAX_LOOPS_PER_CONNECTION = 3;

/** Fewer than the pool's connections, so that a burst in one workspace leaves room for the others. */
const MAX_DATABASE_OPERATIONS_PER_WORKSPACE = 12;

const SHUTDOWN_GRACE_MS = 20 * SECOND_MS;

export type PublishTarget = Pick<PublishJob, 'workspaceId' | 'connectionId'>;

interface ConnectionLoops {
  loopCount: number;
  /** Counts wake-ups, so that a loop notices one that came during its last, empty query. */
  wakeCount: number;
}

/** Runs the publish jobs of one worker process. */
export class JobRunner {
  private readonly loopsByConnection = new Map<string, ConnectionLoops>();
  private readonly limitsByWorkspace = new Map<string, LimitFunction>();
  private readonly activeClaimIds = new Set<string>();
  private readonly abortController = new AbortController();
  private isStopping = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly workerId: string,
  ) {
    // Each running attempt listens to this signal.
    setMaxListeners(Infinity, this.abortController.signal);
  }

  /** Runs a connection's due jobs one after another, the earliest first. */
  async publishDueJobs(target: PublishTarget): Promise<void> {
    const loops = this.loopsByConnection.get(target.connectionId) ?? { loopCount: 0, wakeCount: 0 };
    this.loopsByConnection.set(target.connectionId, loops);
    loops.wakeCount += 1;
    if (loops.loopCount === MAX_LOOPS_PER_CONNECTION) return;
    loops.loopCount += 1;
    try {
      while (!this.isStopping) {
        const { wakeCount } = loops;
        if (!(await this.runNextJob(target)) && wakeCount === loops.wakeCount) return;
      }
      const { database, clock } = this.dependencies;
      await enqueuePublishing(database, target, clock.now());
    } finally {
      loops.loopCount -= 1;
      if (loops.loopCount === 0) this.loopsByConnection.delete(target.connectionId);
    }
  }

  /** Ends the claims of dead workers, and those of this worker whose outcome was not stored. */
  async recoverJobs(): Promise<void> {
    const { database, clock, logger } = this.dependencies;
    const claims = await database
      .selectFrom('publish_jobs')
      .innerJoin('connections', 'connections.id', 'publish_jobs.connectionId')
      .select(['versionId', 'claimId', 'network'])
      .where('workerId', 'is not', null)
      .where(sql<boolean>`"workerId" not in (select id from workers where id <> ${this.workerId})`)
      .execute();
    for (const { versionId, claimId, network } of claims) {
      if (claimId === null || this.activeClaimIds.has(claimId)) continue;
      await endClaim(database, { versionId, claimId }, (state) =>
        state.job.receipt
          ? succeedAttempt(state, state.job.receipt, clock.now())
          : (failIfUncheckable(state, network, clock.now()) ??
            interruptAttempt(state, state.job.lastSendAt, clock.now())),
      ).catch((error: unknown) => logger.error({ err: error, versionId }, 'job was not recovered'));
    }
  }

  /** Claims nothing further, and aborts the attempts that outlast the grace period. */
  beginShutdown(): void {
    this.isStopping = true;
    setTimeout(() => this.abortController.abort(), SHUTDOWN_GRACE_MS).unref();
  }

  private async limitDatabaseUse<Result>(
    workspaceId: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const limit =
      this.limitsByWorkspace.get(workspaceId) ?? pLimit(MAX_DATABASE_OPERATIONS_PER_WORKSPACE);
    this.limitsByWorkspace.set(workspaceId, limit);
    try {
      return await limit(operation);
    } finally {
      if (limit.activeCount + limit.pendingCount === 0) this.limitsByWorkspace.delete(workspaceId);
    }
  }

  /** Resolves to false when the connection has no due job. */
  private async runNextJob({ workspaceId, connectionId }: PublishTarget): Promise<boolean> {
    const { dependencies, workerId } = this;
    const { database, clock } = dependencies;
    const limitDatabaseUse: LimitDatabaseUse = (operation) =>
      this.limitDatabaseUse(workspaceId, operation);
    const claimId = randomUUID();
    this.activeClaimIds.add(claimId);
    try {
      const { dueJob, claim } = await limitDatabaseUse(async () => {
        const now = clock.now();
        const dueJob = await findNextDueJob(database, connectionId, now);
        const claim = dueJob && (await claimJob(database, dueJob, { claimId, workerId }, now));
        return { dueJob, claim };
      });
      const { signal } = this.abortController;
      if (claim) await runAttempt({ dependencies, claim, limitDatabaseUse, signal });
      return dueJob !== null;
    } finally {
      this.activeClaimIds.delete(claimId);
    }
  }
}
