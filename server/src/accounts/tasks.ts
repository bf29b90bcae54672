import { addMilliseconds, DAY_MS, HOUR_MS } from '@yonkoma/domain/common/instants';

import type { PeriodicTask, TaskGroup } from '../worker/tasks';
import { ISSUE_ACCOUNT_LINK_TASK, issueAccountLink } from './account-links';
import { purgeAuthorshipTask } from './deletion';

/** A link's row outlives it, so that opening an old e-mail says "expired" and not "invalid". */
const EXPIRED_LINK_RETENTION_MS = 90 * DAY_MS;

const deleteExpiredTokensTask: PeriodicTask = {
  name: 'delete_expired_tokens',
  intervalMs: HOUR_MS,
  async run({ database, clock }) {
    const now = clock.now();
    const linkCutoff = addMilliseconds(now, -EXPIRED_LINK_RETENTION_MS);
    await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await database.deleteFrom('rate_limits').where('resetsAt', '<=', now).execute();
    await database.deleteFrom('account_links').where('expiresAt', '<=', linkCutoff).execute();
  },
};

export const accountTasks: TaskGroup = {
  queuedTasks: [{ name: ISSUE_ACCOUNT_LINK_TASK, run: issueAccountLink }, purgeAuthorshipTask],
  periodicTasks: [deleteExpiredTokensTask],
};
