import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { MINUTE_MS, SECOND_MS } from '@yonkoma/domain/common/instants';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { startDeployment } from '../../bench/faults/deployment';
import {
  connectAccount,
  createPost,
  createPostingWorkspace,
  insertPosts,
} from '../../bench/faults/posts';
import { runFaults } from '../../bench/faults/run-faults';
import { getTimeFromNow } from '../../bench/support/scheduled-posts';

const WAIT_TIMEOUT_MS = 30 * SECOND_MS;

let deployment;

beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build']);
  deployment = await startDeployment({ apiCount: 1, workerCount: 2 });
  await deployment.waitUntilReady();
});
afterAll(() => deployment.close());

/** Sends SIGTERM while `network` holds a request, and resolves to the exit codes. */
async function terminateDuringRequest(processes, network, step, sendRequest) {
  const requestCount = network.requestCounts[step];
  network.setDelay(2 * SECOND_MS);
  const result = sendRequest();
  await vi.waitUntil(() => network.requestCounts[step] > requestCount, WAIT_TIMEOUT_MS);
  const exitCodes = await Promise.all(processes.map((child) => child.sendSignal('SIGTERM')));
  network.clearFaults();
  await deployment.waitUntilReady();
  return { exitCodes, result: await result };
}

test('on SIGTERM a worker records the post in flight and exits with 0', async () => {
  const { workers, networks, database } = deployment;
  const workspace = await createPostingWorkspace(deployment);
  const post = createPost(await connectAccount(deployment, workspace, 'viber'));
  const { exitCodes } = await terminateDuringRequest(workers, networks.viber, 'post', () =>
    insertPosts(deployment, [post], getTimeFromNow(0)),
  );
  const jobs = await database
    .selectFrom('publish_jobs')
    .selectAll()
    .where('versionId', '=', post.id)
    .execute();
  expect(exitCodes).toEqual([0, 0]);
  expect(jobs).toMatchObject([{ state: 'done', attempts: 1 }]);
});

test('on SIGTERM the API answers the request in flight and exits with 0', async () => {
  const { apis, networks } = deployment;
  const workspace = await createPostingWorkspace(deployment);
  const { exitCodes, result } = await terminateDuringRequest(apis, networks.feed_a, 'read', () =>
    connectAccount(deployment, workspace, 'feed_a'),
  );
  expect(exitCodes).toEqual([0]);
  expect(result.connectionId).toEqual(expect.any(String));
});

test(
  'under kills and outages no post is duplicated, lost or stuck, and each failure is alerted',
  { timeout: 4 * MINUTE_MS },
  async () => {
    const { violations, outcomeCounts } = await runFaults(deployment, {
      seed: 1,
      workspaceCount: 5,
      roundCount: 5,
      postsPerRound: 30,
      outageMs: SECOND_MS,
      skipsHeartbeatTimeout: true,
      drainTimeoutMs: 2 * MINUTE_MS,
    });
    expect(violations).toEqual([]);
    expect(outcomeCounts.done).toBeGreaterThan(100);
  },
);
