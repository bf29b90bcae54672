import { setTimeout } from 'node:timers/promises';

import type { Instant } from '@yonkoma/domain/common/instants';

import type { Database } from '../database/database';
import { clearReferences, type Reference } from '../database/references';
import type { Dependencies } from '../dependencies';
import { enqueueTask, type Task } from './tasks';

export const PURGE_BATCH_SIZE = 500;

/** Behind alerts. */
const PURGE_PRIORITY = 100;

const LOCK_RETRY_INTERVAL_MS = 500;

interface Purge {
  id: string;
  /** The references before this index are cleared. */
  referenceIndex: number;
}

/** For a record whose row stays, marked as deleted, until nothing refers to it. */
interface Tombstone {
  /** A task can run twice, and by then a client may have created a record with the same id. */
  exists: (database: Database, id: string) => Promise<boolean>;
  remove: (dependencies: Dependencies, id: string) => Promise<void>;
}

interface PurgeTask extends Task<Purge> {
  /** Call it in the transaction that deletes the record. */
  enqueue(database: Database, id: string, now: Instant): Promise<void>;
}

/**
 * A task that clears the references to a deleted record, in order, and then removes `tombstone`. It
 * enqueues itself again after each batch, so that neither a lock nor a shutdown waits for long.
 */
export function createPurgeTask(
  name: string,
  references: Reference[],
  tombstone?: Tombstone,
): PurgeTask {
  function enqueuePurge(database: Database, purge: Purge, runAt: Instant): Promise<void> {
    return enqueueTask(database, name, purge, { runAt, priority: PURGE_PRIORITY });
  }

  return {
    name,
    enqueue: (database, id, now) => enqueuePurge(database, { id, referenceIndex: 0 }, now),
    async run(dependencies, { id, referenceIndex }) {
      const { database, clock } = dependencies;
      if (tombstone && !(await tombstone.exists(database, id))) return;
      for (const [index, reference] of references.entries()) {
        if (index < referenceIndex) continue;
        const result = await clearReferences(database, reference, id, PURGE_BATCH_SIZE);
        if (result === 'cleared') continue;
        if (result === 'blocked') await setTimeout(LOCK_RETRY_INTERVAL_MS);
        return enqueuePurge(database, { id, referenceIndex: index }, clock.now());
      }
      await tombstone?.remove(dependencies, id);
    },
  };
}
