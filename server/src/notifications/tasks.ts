import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';

import type { Task, TaskGroup } from '../worker/tasks';
import { findWorkspace } from '../workspaces/repository';
import { enqueuePush, type QueuedPush, SEND_PUSH_TASK_NAME } from './deliver';
import { manualReminderTask } from './manual-reminder';
import { notifyOfEventTask } from './notify-of-event';
import { PushDeliveryError } from './push-sender';

/** The delays double from one minute, so the last attempt comes after about a day and a half. */
const MAX_PUSH_ATTEMPT_COUNT = 12;

const sendPushTask: Task<QueuedPush> = {
  name: SEND_PUSH_TASK_NAME,
  pool: 'push',
  async run({ database, clock, logger, pushSender }, push) {
    const { userId, workspaceId, title, body, link } = push;
    if (!(await findWorkspace(database, { workspaceId, userId }))) return;
    try {
      await pushSender.send(userId, title, body, link, push.deviceIds);
    } catch (error) {
      const failureCount = push.failureCount + 1;
      const context = { err: error, userId, failureCount };
      if (failureCount >= MAX_PUSH_ATTEMPT_COUNT) {
        return logger.error(context, 'push was discarded');
      }
      logger.warn(context, 'push failed and will be retried');
      const runAt = addMilliseconds(clock.now(), 2 ** push.failureCount * MINUTE_MS);
      const deviceIds = error instanceof PushDeliveryError ? error.failedDeviceIds : push.deviceIds;
      await enqueuePush(database, { ...push, deviceIds, failureCount }, runAt);
    }
  },
};

export const notificationTasks: TaskGroup = {
  queuedTasks: [notifyOfEventTask, manualReminderTask, sendPushTask],
};
