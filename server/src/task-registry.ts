import { accountTasks } from './accounts/tasks';
import { activityTasks } from './activity/tasks';
import { assetTasks } from './assets/tasks';
import { brandTasks } from './brands/tasks';
import { connectionTasks } from './connections/tasks';
import { jobTasks } from './jobs/tasks';
import { mailTasks } from './mail/tasks';
import { notificationTasks } from './notifications/tasks';
import { resultTasks } from './results/tasks';
import { workspaceTasks } from './workspaces/tasks';

const taskGroups = [
  accountTasks,
  activityTasks,
  assetTasks,
  brandTasks,
  connectionTasks,
  jobTasks,
  mailTasks,
  notificationTasks,
  resultTasks,
  workspaceTasks,
];

export const queuedTasks = taskGroups.flatMap((group) => group.queuedTasks ?? []);
export const periodicTasks = taskGroups.flatMap((group) => group.periodicTasks ?? []);
