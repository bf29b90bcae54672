import { DAY_MS } from '@yonkoma/domain/common/instants';

import type { TaskGroup } from '../worker/tasks';
import { announceExpiringUploads, expireAllUploads } from './expiry';
import { removeOrphanedFiles } from './orphans';

export const assetTasks: TaskGroup = {
  periodicTasks: [
    { name: 'expire_uploads', intervalMs: DAY_MS, run: expireAllUploads },
    { name: 'announce_expiring_uploads', intervalMs: DAY_MS, run: announceExpiringUploads },
    { name: 'remove_orphaned_files', intervalMs: DAY_MS, run: removeOrphanedFiles },
  ],
};
