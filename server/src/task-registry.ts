import { accountTasks } from './accounts/tasks';
import { activityTasks } from './activity/tasks';
import { assetTasks } from './assets/tasks';
import { connectionTasks } from './connections/tasks';
import { jobTasks } from './jobs/tasks';
import { mailTasks } from './mail/tasks';
import { notificationTasks } from './notifications/tasks';
import { resultTasks } from './results/tasks';

const taskGroups = [
  accountTasks,
  activityTasks,
  assetTasks,
  connectionTasks,
  jobTasks,
  mailTasks,
  notificationTasks,
  resultTasks,
];

export const queuedTasks = taskGroups.flatMap((group) => group.queuedTasks ?? []);
export const periodicTasks = taskGroups.flatMap((group) => group.periodicTasks ?? []);
