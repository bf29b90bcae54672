import { requireFound } from '@yonkoma/domain/common/errors';
import { addMilliseconds, SECOND_MS } from '@yonkoma/domain/common/instants';
import type { JobSummary } from '@yonkoma/domain/jobs/schemas';

import type { Scene, SceneContext } from '../scene';

const JOB_LIST = /^\/workspaces\/[^/]+\/jobs$/;
const EVENT_LIST = /^\/workspaces\/[^/]+\/activity$/;
const EVENT = /^\/activity\/[^/]+$/;

const openQueue = ({ navigate }: SceneContext) =>
  navigate('Tabs', { screen: 'Publish', params: { tab: 'queue' } });

const openActivity = ({ navigate }: SceneContext) => navigate('Activity');

function openAndPress(open: Scene['open'], ...labels: string[]): Scene['open'] {
  return async (context) => {
    await open?.(context);
    for (const label of labels) await context.press(label);
  };
}

async function openOldestFailure({ client, workspaceId, navigate }: SceneContext) {
  const params = { id: workspaceId };
  const { items } = await client.activity.list({ params, query: { handled: false } });
  await navigate('ActivityEvent', { eventId: requireFound(items.at(-1), 'failure').id });
}

/** Running jobs last only moments, so the Queue is given jobs that stay in those states. */
async function openBusyQueue(context: SceneContext) {
  const { client, workspaceId, server, page } = context;
  const now = server.clock.now();
  const states: Partial<JobSummary>[] = [
    { state: 'failed', error: 'outcome_unknown', mayBeLive: true },
    { state: 'failed', error: 'network_timeout', mayBeLive: true },
    { state: 'posting', progress: 90, runAt: now },
    { state: 'uploading', progress: 64, runAt: now },
    { attempts: 2, error: 'rate_limited', runAt: addMilliseconds(now, 252 * SECOND_MS) },
  ];
  const params = { id: workspaceId };
  const { items } = await client.jobs.list({ params, query: { group: 'upcoming' } });
  const busyJobs = items.map((job, index) => ({ ...job, ...states[index] }));
  const jobsByGroup = {
    needs_user: busyJobs.filter(({ state }) => state === 'failed'),
    upcoming: busyJobs.filter(({ state }) => state !== 'failed'),
  };
  for (const [group, jobs] of Object.entries(jobsByGroup)) {
    await page.route(
      (url) => JOB_LIST.test(url.pathname) && url.searchParams.get('group') === group,
      (route) =>
        route.fulfill({
          headers: { 'access-control-allow-origin': '*' },
          json: { items: jobs, nextCursor: null },
        }),
    );
  }
  await page.reload();
  await context.waitUntilSettled();
  await openQueue(context);
}

export const scenes: Scene[] = [
  { name: 'queue', open: openQueue },
  { name: 'queue-busy', open: openBusyQueue },
  { name: 'manual-sheet', open: openAndPress(openQueue, 'Mark done') },
  { name: 'queue-published', open: openAndPress(openQueue, 'Published') },
  { name: 'queue-filter', open: openAndPress(openQueue, 'Filter by connection') },
  {
    name: 'queue-paused',
    open: openAndPress(openQueue, 'Pause publishing'),
    cleanUp: ({ client, workspaceId }) =>
      client.jobs.resume({ params: { id: workspaceId }, body: { overdueAction: 'post' } }),
  },
  { name: 'queue-viewer', session: 'ines', open: openQueue },
  { name: 'queue-empty', session: 'demo', open: openQueue },
  { name: 'queue-loading', intercept: [JOB_LIST, 'loading'], open: openQueue },
  { name: 'queue-error', intercept: [JOB_LIST, 'internal_error'], open: openQueue },
  { name: 'queue-offline', open: (context) => openQueue(context).then(() => context.goOffline()) },
  { name: 'activity', open: openActivity },
  { name: 'activity-failures', open: openAndPress(openActivity, 'Failures only') },
  {
    name: 'activity-offline',
    async open(context) {
      await openActivity(context);
      await context.press('Failures only');
      await context.goOffline();
    },
  },
  { name: 'activity-empty', intercept: [EVENT_LIST, 'empty'], open: openActivity },
  { name: 'activity-loading', intercept: [EVENT_LIST, 'loading'], open: openActivity },
  { name: 'activity-error', intercept: [EVENT_LIST, 'internal_error'], open: openActivity },
  { name: 'event-failure', open: openOldestFailure },
  { name: 'event-not-found', intercept: [EVENT, 'not_found'], open: openOldestFailure },
  { name: 'notifications', open: ({ navigate }) => navigate('NotificationSettings') },
  {
    name: 'notifications-demo',
    session: 'demo',
    open: ({ navigate }) => navigate('NotificationSettings'),
  },
];
