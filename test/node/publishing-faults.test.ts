import { randomUUID } from 'node:crypto';

import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@yonkoma/domain/common/instants';
import { MAX_RETRY_COUNT } from '@yonkoma/domain/jobs/retry-schedule';
import { JobRunner } from '@yonkoma/server/jobs/job-runner';
import fc from 'fast-check';
import pLimit from 'p-limit';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { FAULT_MESSAGE } from '../../dev/networks/faults';
import { startTemporaryServer } from '../../dev/temporary-server';
import { createDraftVersion, createTeam } from '../support/fixtures';
import { listMail } from '../support/mail';
import { postFile, readMediaFixture, uploadPhoto } from '../support/media';
import { NETWORKS } from '../support/network-posts';
import {
  connectAccount,
  getJob,
  listFailures,
  MINUTES_UNTIL_DUE,
  MINUTES_UNTIL_LAST_ATTEMPT,
} from '../support/publishing';

const UNCHECKABLE_NETWORKS = ['viber', 'twitch_chat'];
const TEXT = 'Open Friday (10-18), bring <friends> & "family"';
const WAIT_TIMEOUT_MS = 30 * SECOND_MS;

let server;
let team;
let videoId;

beforeAll(async () => {
  server = await startTemporaryServer({ logLevel: 'fatal' });
});
afterAll(() => server.close());

beforeEach(async () => {
  team = await createTeam(server);
  const url = `${server.url}/assets/upload?workspaceId=${team.workspaceId}`;
  const headers = { authorization: `Bearer ${team.editor.token}` };
  const reply = await postFile(url, headers, await readMediaFixture('located.mp4'));
  videoId = (await reply.json()).id;
});

afterEach(() => {
  vi.restoreAllMocks();
  for (const network of NETWORKS) server.networks[network].clearFaults();
});

const getDueTime = () => addMilliseconds(server.clock.now(), MINUTES_UNTIL_DUE * MINUTE_MS);

/** Schedules `TEXT` on an account of its own. PeerTube gets the video that it requires. */
async function schedulePost(network, { assetIds, scheduledAt = getDueTime() } = {}) {
  const account = await connectAccount(server, team, network);
  const draft = await createDraftVersion(team, {
    connectionId: account.id,
    text: TEXT,
    assetIds: assetIds ?? (network === 'video' ? [videoId] : []),
  });
  const params = { id: draft.id };
  const { versions } = team.owner.client;
  await versions.submit({ params });
  await versions.decide({ params, body: { decision: 'approved', revision: draft.revision } });
  return { account, version: await versions.schedule({ params, body: { scheduledAt } }) };
}

/** Leaves the job as a silent worker does, and lets another worker recover it. */
async function takeOverJob(version) {
  await server.database
    .updateTable('publish_jobs')
    .set({ workerId: randomUUID(), claimId: randomUUID() })
    .where('versionId', '=', version.id)
    .execute();
  await new JobRunner(server.dependencies, randomUUID()).recoverJobs();
}

async function killWorker(version) {
  await takeOverJob(version);
  throw new Error('worker was killed');
}

describe('under seeded faults', () => {
  const CERTAIN_FAULTS = ['rate_limit', 'unavailable', 'kill_after_claim'];
  const UNCERTAIN_FAULTS = [
    'drop_before_accept',
    'drop_after_accept',
    'server_error',
    'error_after_accept',
    'kill_before_request',
    'kill_after_reply',
  ];
  const FAULTS = [...CERTAIN_FAULTS, ...UNCERTAIN_FAULTS];

  /** Each fault alone, then sequences that leave a last attempt free of faults. */
  const createPlans = (seed) => [
    ...FAULTS.map((fault) => [fault]),
    ...fc.sample(fc.array(fc.constantFrom(...FAULTS), { minLength: 2, maxLength: 3 }), {
      seed,
      numRuns: 4,
    }),
  ];

  /** Gives each attempt on `network` the next fault that is planned for its version. */
  function applyFaults(network, faultsByVersion) {
    const fake = server.networks[network];
    const publisher = server.dependencies.publishers[network];
    const publish = publisher.publish.bind(publisher);
    // A fake's faults go to whichever request comes next, so its attempts take turns.
    const runAlone = pLimit(1);
    vi.spyOn(publisher, 'publish').mockImplementation((version, connection, attempt) =>
      runAlone(async () => {
        const fault = faultsByVersion.get(version.id)?.shift();
        fake.clearFaults();
        if (fault && !fault.startsWith('kill')) fake.injectFault(fault);
        if (fault === 'kill_after_claim') await killWorker(version);
        const result = await publish(version, connection, {
          ...attempt,
          async beginSend(checkpointIfSent) {
            const permit = await attempt.beginSend(checkpointIfSent);
            if (fault === 'kill_before_request') await killWorker(version);
            return permit;
          },
        });
        if (fault === 'kill_after_reply') await killWorker(version);
        return result;
      }),
    );
  }

  test(
    'no network gets a post twice, and each post that can be checked is published',
    { timeout: 3 * MINUTE_MS },
    async () => {
      const scheduledAt = getDueTime();
      const faultsByVersion = new Map();
      const cases = [];
      for (const [index, network] of NETWORKS.entries()) {
        applyFaults(network, faultsByVersion);
        await Promise.all(
          createPlans(index).map(async (faults) => {
            const { account, version } = await schedulePost(network, { scheduledAt });
            faultsByVersion.set(version.id, [...faults]);
            cases.push({ network, faults, account, version });
          }),
        );
      }

      await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);

      for (const { network, faults, account, version } of cases) {
        const label = `${network}: ${faults.join(', ')}`;
        const { state, error } = await getJob(team, version);
        const postCount = account.listPosts().length;
        const isUncertain = faults.some((fault) => UNCERTAIN_FAULTS.includes(fault));
        if (isUncertain && UNCHECKABLE_NETWORKS.includes(network)) {
          expect
            .soft({ state, error }, label)
            .toEqual({ state: 'failed', error: 'outcome_unknown' });
          expect.soft(postCount, label).toBeLessThanOrEqual(1);
        } else {
          expect.soft({ state, postCount }, label).toEqual({ state: 'done', postCount: 1 });
        }
      }
    },
  );
});

describe('a worker that freezes after recording a send', () => {
  /** Resolves, once the send is recorded, to the function that resumes the attempt. */
  async function freezeNextSend(version) {
    const publisher = server.dependencies.publishers.feed_b;
    const publish = publisher.publish.bind(publisher);
    let resumeAttempt;
    vi.spyOn(publisher, 'publish').mockImplementationOnce((version, connection, attempt) =>
      publish(version, connection, {
        ...attempt,
        beginSend: vi.fn(attempt.beginSend).mockImplementationOnce(async () => {
          const permit = await attempt.beginSend();
          await new Promise((resolve) => (resumeAttempt = resolve));
          return permit;
        }),
      }),
    );
    server.clock.setTime(version.scheduledAt);
    return vi.waitUntil(() => resumeAttempt, WAIT_TIMEOUT_MS);
  }

  const skipOneMinute = () => server.clock.setTime(addMilliseconds(server.clock.now(), MINUTE_MS));

  test('sends nothing once another worker has published the post', async () => {
    const { account, version } = await schedulePost('feed_b');
    const resumeAttempt = await freezeNextSend(version);
    await takeOverJob(version);
    skipOneMinute();
    await vi.waitUntil(() => account.listPosts().length > 0, WAIT_TIMEOUT_MS);
    resumeAttempt();
    await server.waitUntilIdle();
    expect(account.listPosts()).toHaveLength(1);
  });

  test('publishes in the same attempt if it still has the claim', async () => {
    const { version } = await schedulePost('feed_b');
    const resumeAttempt = await freezeNextSend(version);
    skipOneMinute();
    resumeAttempt();
    await server.waitUntilIdle();
    expect(await getJob(team, version)).toMatchObject({ state: 'done', attempts: 1 });
  });
});

describe('a last attempt that ends unsettled', () => {
  const skipToLastAttempt = (version) =>
    server.database
      .updateTable('publish_jobs')
      .set({ attempts: MAX_RETRY_COUNT })
      .where('versionId', '=', version.id)
      .execute();

  test('on Misskey is alerted as possibly posted', async () => {
    const { version } = await schedulePost('feed_b');
    await skipToLastAttempt(version);
    server.networks.feed_b.injectFault('drop_after_accept');
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(server.pushSender.pushes).toContainEqual(
      expect.objectContaining({
        userId: team.owner.id,
        body: expect.stringContaining('It may have been posted'),
      }),
    );
  });

  test('on Viber asks the user although its worker was killed', async () => {
    const { version } = await schedulePost('viber');
    await skipToLastAttempt(version);
    vi.spyOn(server.dependencies.publishers.viber, 'publish').mockImplementationOnce(
      async (_version, _connection, attempt) => {
        await attempt.beginSend();
        await killWorker(version);
      },
    );
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(await getJob(team, version)).toMatchObject({
      state: 'failed',
      error: 'outcome_unknown',
    });
  });
});

describe('an unknown outcome on Viber', () => {
  async function createUnknownOutcome(fault, options) {
    const { account, version } = await schedulePost('viber', options);
    server.networks.viber.injectFault(fault);
    await server.advanceClock(MINUTES_UNTIL_DUE);
    return { account, version, params: { id: (await getJob(team, version)).id } };
  }

  test('is sent once more after "Post again"', async () => {
    const { account, params } = await createUnknownOutcome('drop_before_accept');
    await team.editor.client.jobs.repost({ params });
    await server.waitUntilIdle();
    expect(account.listPosts()).toHaveLength(1);
  });

  test('resumes with the next message after "It was posted"', async () => {
    const assetIds = [(await uploadPhoto(server, team)).id, (await uploadPhoto(server, team)).id];
    const { account, version, params } = await createUnknownOutcome('drop_after_accept', {
      assetIds,
    });
    await team.editor.client.jobs.complete({ params, body: {} });
    await server.waitUntilIdle();
    expect(account.listPosts().flatMap(({ media }) => media)).toHaveLength(2);
    expect(await getJob(team, version)).toMatchObject({ state: 'done' });
  });
});

test('text arrives whole and unchanged on each network', async () => {
  const posts = await Promise.all(NETWORKS.map((network) => schedulePost(network)));
  await server.advanceClock(MINUTES_UNTIL_DUE + 1);
  for (const { account } of posts) expect(account.listPosts()).toMatchObject([{ text: TEXT }]);
});

test('a video whose reply never arrives is looked up and not uploaded again', async () => {
  const { requestCounts, injectFault } = server.networks.video;
  const { account, version } = await schedulePost('video');
  injectFault('drop_after_accept');
  await server.advanceClock(MINUTES_UNTIL_DUE);
  const { upload, post } = requestCounts;
  await server.advanceClock(2);
  expect(await getJob(team, version)).toMatchObject({ state: 'done', attempts: 2 });
  expect(account.listPosts()).toHaveLength(1);
  expect(requestCounts).toMatchObject({ upload, post });
});

test('a video is not uploaded again when a delayed request completes its resumed upload', async () => {
  const { account } = await schedulePost('video');
  const sendRequest = globalThis.fetch;
  const sendChunk = vi
    .fn(sendRequest)
    .mockRejectedValueOnce(new TypeError('fetch failed'))
    .mockImplementationOnce(async (url, init) => {
      // The first attempt's request arrives just before the second attempt's.
      await sendRequest(url, init);
      return sendRequest(url, init);
    });
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, init) =>
    init?.method === 'PUT' && init.body.length > 0 ? sendChunk(url, init) : sendRequest(url, init),
  );
  await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
  expect(account.listPosts()).toHaveLength(1);
});

test('a video that needs 40 s of processing on one of two networks is posted once on each', async () => {
  const { settings } = server.networks.feed_a;
  vi.spyOn(settings, 'processingMs', 'get').mockReturnValue(40 * SECOND_MS);
  const scheduledAt = getDueTime();
  const slowPost = await schedulePost('feed_a', { assetIds: [videoId], scheduledAt });
  const fastPost = await schedulePost('video', { scheduledAt });
  const { requestCounts } = server.networks.feed_a;
  const earlierReadCount = requestCounts.read;
  server.clock.setTime(scheduledAt);
  await vi.waitFor(() => {
    expect(fastPost.account.listPosts()).toHaveLength(1);
    expect(requestCounts.read).toBeGreaterThan(earlierReadCount);
  }, WAIT_TIMEOUT_MS);
  expect(slowPost.account.listPosts()).toEqual([]);
  server.clock.setTime(addMilliseconds(server.clock.now(), 40 * SECOND_MS));
  await server.waitUntilIdle();
  expect(slowPost.account.listPosts()).toHaveLength(1);
  expect(fastPost.account.listPosts()).toHaveLength(1);
});

test('an error in the body of a 200 reply is a failure with that reason', async () => {
  await schedulePost('viber');
  server.networks.viber.injectFault('error_in_body', Infinity);
  await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
  const [{ failedAttempts }] = await listFailures(team);
  expect(failedAttempts.at(-1).networkMessage).toContain(FAULT_MESSAGE);
});

test('a JPEG that cannot be prepared is retried, then fails with a push and an e-mail', async () => {
  const { id } = await uploadPhoto(server, team);
  const { version } = await schedulePost('feed_a', { assetIds: [id] });
  vi.spyOn(server.dependencies.mediaStorage, 'read').mockRejectedValue(new Error('read failed'));
  await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
  const isAlert = (title) => title.startsWith('Post failed');
  expect(await getJob(team, version)).toMatchObject({
    state: 'failed',
    attempts: 4,
    mayBeLive: false,
  });
  expect(
    server.pushSender.pushes.filter(
      ({ userId, title }) => userId === team.owner.id && isAlert(title),
    ),
  ).toHaveLength(1);
  expect(
    (await listMail(server, team.owner.email)).filter(({ subject }) => isAlert(subject)),
  ).toHaveLength(1);
});
