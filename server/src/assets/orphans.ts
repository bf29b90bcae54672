import { DAY_MS } from '@yonkoma/domain/common/instants';

import type { Dependencies } from '../dependencies';
import { removeFiles } from './service';
import { findStorageKey } from './storage-keys';

type OrphanDependencies = Pick<Dependencies, 'database' | 'mediaStorage' | 'clock' | 'logger'>;

/** An upload's files are written before its row, so a recent file may still be about to get one. */
const ORPHAN_MIN_AGE_MS = DAY_MS;
const BATCH_SIZE = 500;

export async function removeUnreferencedFiles(
  dependencies: OrphanDependencies,
  storageKeys: string[],
): Promise<void> {
  if (storageKeys.length === 0) return;
  const assets = await dependencies.database
    .selectFrom('assets')
    .select('storageKey')
    .where('storageKey', 'in', storageKeys)
    .execute();
  const referencedKeys = new Set(assets.map(({ storageKey }) => storageKey));
  for (const storageKey of storageKeys) {
    if (!referencedKeys.has(storageKey)) await removeFiles(dependencies, storageKey);
  }
}

/** Removes files that no asset refers to, such as those left by a crash during an upload. */
export async function removeOrphanedFiles(dependencies: OrphanDependencies): Promise<void> {
  const cutoffMs = Date.parse(dependencies.clock.now()) - ORPHAN_MIN_AGE_MS;
  let batch = new Set<string>();
  for await (const { key, modifiedAt } of dependencies.mediaStorage.listFiles()) {
    const storageKey = findStorageKey(key);
    if (storageKey && modifiedAt.getTime() < cutoffMs) batch.add(storageKey);
    if (batch.size === BATCH_SIZE) {
      await removeUnreferencedFiles(dependencies, [...batch]);
      batch = new Set();
    }
  }
  await removeUnreferencedFiles(dependencies, [...batch]);
}
