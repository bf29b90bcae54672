import { randomUUID } from 'node:crypto';

import { JobRunner } from '@yonkoma/server/jobs/job-runner';
import { PublishError } from '@yonkoma/server/publishers/publish-error';
import { startWorker } from '@yonkoma/server/worker/start-worker';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { FakePublisher } from '../fakes/fake-publisher';
import { createScheduledVersion, createTeam } from '../support/fixtures';
import {
  getJob,
  getVersion,
  listFailures,
  MINUTES_UNTIL_DUE,
  MINUTES_UNTIL_LAST_ATTEMPT,
  schedulePost,
} from '../support/publishing';

let server;
let team;
let publisher;

beforeAll(async () => {
  server = await startTemporaryServer({ logLevel: 'fatal' });
});
afterAll(() => server.close());

beforeEach(async () => {
  team = await createTeam(server);
  publisher = new FakePublisher();
  server.dependencies.publishers.feed_a = publisher;
});

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 30_000 });

const createdGates = [];
afterEach(() => createdGates.splice(0).forEach((gate) => gate.open()));

function createGate() {
  const gate = {};
  gate.opened = new Promise((resolve) => (gate.open = resolve));
  createdGates.push(gate);
  return gate;
}

/** Holds the next attempt before or after its send, and resolves once the attempt is there. */
async function holdNextAttempt(version, position) {
  const arrival = createGate();
  const release = createGate();
  const publish = publisher.publish.bind(publisher);
  vi.spyOn(publisher, 'publish').mockImplementationOnce(async (...parameters) => {
    const result = position === 'after_send' ? await publish(...parameters) : null;
    arrival.open();
    await release.opened;
    return result ?? publish(...parameters);
  });
  server.clock.setTime(version.scheduledAt);
  await arrival.opened;
  return release.open;
}

/** Makes the job's claim look like that of a worker that has been silent for too long. */
async function assignToSilentWorker(version, poolIds = []) {
  const workerId = randomUUID();
  await server.database.transaction().execute(async (transaction) => {
    const seenAt = sql`now() - interval '31 seconds'`;
    await transaction.insertInto('workers').values({ id: workerId, poolIds, seenAt }).execute();
    await transaction
      .updateTable('publish_jobs')
      .set({ workerId })
      .where('versionId', '=', version.id)
      .execute();
  });
  return workerId;
}

async function recoverInAnotherWorker(version) {
  const workerId = await assignToSilentWorker(version);
  await server.database.deleteFrom('workers').where('id', '=', workerId).execute();
  await new JobRunner(server.dependencies, randomUUID()).recoverJobs();
}

const waitForJobState = (version, state) =>
  waitUntil(async () => expect((await getJob(team, version)).state).toBe(state));

describe('retries', () => {
  test('follow each failure by 1, 5 and 15 minutes', async () => {
    publisher.setToFail();
    const { version } = await schedulePost(server, team);
    await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
    const times = (await getJob(team, version)).failedAttempts.map(({ at }) => Date.parse(at));
    const gaps = times.slice(1).map((time, index) => Math.floor((time - times[index]) / 60_000));
    expect(gaps).toEqual([1, 5, 15]);
  });

  test('a refused credential expires the connection and fails at once', async () => {
    publisher.setToFail(new PublishError('reconnect_required', 'token was refused'));
    const { account, version } = await schedulePost(server, team);
    await server.advanceClock(MINUTES_UNTIL_DUE);
    expect(await getJob(team, version)).toMatchObject({ state: 'failed', attempts: 1 });
    const connection = await team.owner.client.connections.get({ params: { id: account.id } });
    expect(connection.status).toBe('expired');
  });

  describe('by the user', () => {
    async function createFailedJob() {
      publisher.setToFail();
      const { version } = await schedulePost(server, team);
      await server.advanceClock(MINUTES_UNTIL_LAST_ATTEMPT);
      publisher.setToSucceed();
      const { id } = await getJob(team, version);
      return () => team.editor.client.jobs.retry({ params: { id } });
    }

    test('post once when Retry is tapped twice', async () => {
      const retry = await createFailedJob();
      await Promise.allSettled([retry(), retry()]);
      await server.waitUntilIdle();
      expect(publisher.posts).toHaveLength(1);
    });

    test('mark the failure handled when they succeed', async () => {
      const retry = await createFailedJob();
      await retry();
      await server.waitUntilIdle();
      expect(await listFailures(team)).toMatchObject([{ handled: true }]);
    });
  });
});

test('the Queue shows the progress of a running attempt', async () => {
  const release = createGate();
  publisher.publish = async (_version, _connection, attempt) => {
    attempt.reportProgress('uploading', 64);
    await release.opened;
    return { url: null, externalId: null };
  };
  const { version } = await schedulePost(server, team);
  server.clock.setTime(version.scheduledAt);
  await waitUntil(async () =>
    expect(await getJob(team, version)).toMatchObject({ state: 'uploading', progress: 64 }),
  );
});

test('two workers publish each post once', async () => {
  const secondWorker = await startWorker(server.dependencies);
  const { account, version } = await schedulePost(server, team);
  for (let index = 1; index < 8; index += 1) {
    const scheduledAt = new Date(Date.parse(version.scheduledAt) - index).toISOString();
    await createScheduledVersion(team, { connectionId: account.id, scheduledAt });
  }
  await server.advanceClock(MINUTES_UNTIL_DUE);
  await secondWorker.stop();
  expect(publisher.posts).toHaveLength(8);
  expect(new Set(publisher.posts.map(({ id }) => id)).size).toBe(8);
});

test('a server that does not answer delays no other connection', async () => {
  const { version: heldVersion } = await schedulePost(server, team);
  const { scheduledAt } = heldVersion;
  const { version } = await schedulePost(server, team, { network: 'feed_b', scheduledAt });
  await holdNextAttempt(heldVersion, 'before_send');
  await waitForJobState(version, 'done');
});

test('a pause that comes during an attempt stops its send', async () => {
  const { version } = await schedulePost(server, team);
  const release = await holdNextAttempt(version, 'before_send');
  await team.editor.client.jobs.pause({ params: { id: team.workspaceId } });
  release();
  await server.waitUntilIdle();
  expect(publisher.posts).toEqual([]);
  expect(await getVersion(team, version)).toMatchObject({ status: 'scheduled' });
});

test('a job whose queue entry was lost is run by the periodic scan', async () => {
  const { account, version } = await schedulePost(server, team);
  const key = `publish_due_jobs:${account.id}:${version.scheduledAt}`;
  const { rows } = await sql`select (graphile_worker.remove_job(${key})).id`.execute(
    server.database,
  );
  expect(rows[0].id).not.toBeNull();
  await server.advanceClock(MINUTES_UNTIL_DUE + 20);
  expect(publisher.posts).toHaveLength(1);
});

test('a post is published once although the write after its send throws', async () => {
  const { version } = await schedulePost(server, team);
  await sql`alter table activity_events add constraint refuse_publication
    check (type <> 'version_published') not valid`.execute(server.database);
  await server.advanceClock(MINUTES_UNTIL_DUE);
  await sql`alter table activity_events drop constraint refuse_publication`.execute(
    server.database,
  );
  await new JobRunner(server.dependencies, randomUUID()).recoverJobs();
  await waitForJobState(version, 'done');
  expect(await getVersion(team, version)).toMatchObject({ publishedUrl: expect.any(String) });
  expect(publisher.attemptCount).toBe(1);
});

describe('a worker that stops reporting', () => {
  test('has its job recovered and published by the heartbeat of another', async () => {
    const { version } = await schedulePost(server, team);
    await server.database
      .updateTable('publish_jobs')
      .set({ state: 'posting', attempts: 1, claimId: randomUUID() })
      .where('versionId', '=', version.id)
      .execute();
    await assignToSilentWorker(version);
    await waitForJobState(version, 'done');
    expect(publisher.posts).toHaveLength(1);
  });

  test('has its queue entries unlocked', async () => {
    const { account, version } = await schedulePost(server, team);
    await sql`update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now()
      where key like ${`%${account.id}%`}`.execute(server.database);
    await assignToSilentWorker(version, ['dead']);
    server.clock.setTime(version.scheduledAt);
    await waitUntil(async () => {
      const lockedEntries = sql`select 1 from graphile_worker.jobs where locked_by = 'dead'`;
      expect((await lockedEntries.execute(server.database)).rows).toEqual([]);
    });
    await waitForJobState(version, 'done');
  });

  test('cannot send when it wakes up', async () => {
    const { version } = await schedulePost(server, team);
    const release = await holdNextAttempt(version, 'before_send');
    await recoverInAnotherWorker(version);
    await waitForJobState(version, 'done');
    release();
    await server.waitUntilIdle();
    expect(publisher.posts).toHaveLength(1);
  });

  test('cannot overwrite the job when it wakes up', async () => {
    const { version } = await schedulePost(server, team);
    const release = await holdNextAttempt(version, 'after_send');
    await team.editor.client.jobs.pause({ params: { id: team.workspaceId } });
    await recoverInAnotherWorker(version);
    const recoveredJob = await getJob(team, version);
    release();
    await server.waitUntilIdle();
    expect(recoveredJob).toMatchObject({ state: 'queued', mayBeLive: true });
    expect(await getJob(team, version)).toEqual(recoveredJob);
  });
});
