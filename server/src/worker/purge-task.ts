import type { Instant } from '@yonkoma/domain/common/instants';

import type { Database } from '../database/database';
import { clearReferences, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { enqueueTask, type Task } from './tasks';

export const PURGE_BATCH_SIZE = 500;

/** Behind alerts. */
const PURGE_PRIORITY = 100;

interface Purge {
  id: string;
  /** The references before this index are cleared. */
  referenceIndex: number;
}

interface PurgeTask extends Task<Purge> {
  /** Call it in the transaction that deletes the record. */
  enqueue(database: Database, id: string, now: Instant): Promise<void>;
}

/**
 * A task that clears the references to a deleted record, in order, and then calls `finish`. It
 * enqueues itself again after a full batch, so that neither a lock nor a shutdown waits for long.
 */
export function createPurgeTask(
  name: string,
  references: Reference[],
  finish?: (dependencies: Dependencies, id: string) => Promise<unknown>,
): PurgeTask {
  function enqueuePurge(database: Database, purge: Purge, runAt: Instant): Promise<void> {
    return enqueueTask(database, name, purge, { runAt, priority: PURGE_PRIORITY });
  }

  return {
    name,
    enqueue: (database, id, now) => enqueuePurge(database, { id, referenceIndex: 0 }, now),
    async run(dependencies, { id, referenceIndex }) {
      const { database, clock } = dependencies;
      for (const [index, reference] of references.entries()) {
        if (index < referenceIndex) continue;
        const isCleared = await clearReferences(database, reference, id, PURGE_BATCH_SIZE);
        if (!isCleared) return enqueuePurge(database, { id, referenceIndex: index }, clock.now());
      }
      await finish?.(dependencies, id);
    },
  };
}
