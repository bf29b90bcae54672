import { addMilliseconds, DAY_MS, HOUR_MS } from '@yonkoma/domain/common/instants';
import { beforeEach, describe, expect, test } from 'vitest';

import { createConnection, createScheduledVersion } from '../support/fixtures';
import {
  connectAccount,
  getJob,
  getVersion,
  listFailures,
  MINUTES_UNTIL_DUE,
} from '../support/publishing';
import { describeContract } from './support/backends';

const MINUTES_PER_DAY = 24 * 60;

describeContract('jobs and activity', (backend) => {
  let team;
  let params;

  beforeEach(async () => {
    team = await backend.createTeam();
    params = { id: team.workspaceId };
  });

  async function scheduleAutomaticPost() {
    const body = { network: 'feed_a', displayName: 'Emberlark' };
    const connection = backend.isDemo
      ? await team.owner.client.connections.createSimulated({ params, body })
      : await connectAccount(backend.server, team);
    return createScheduledVersion(team, { connectionId: connection.id });
  }

  /** A post that fell due on a disconnected connection. */
  async function createFailure() {
    const connection = await createConnection(team);
    const version = await createScheduledVersion(team, { connectionId: connection.id });
    await team.owner.client.connections.disconnect({ params: { id: connection.id } });
    await team.advanceClock(MINUTES_UNTIL_DUE);
    const [event] = await listFailures(team);
    return { version, event };
  }

  const getEvent = ({ id }) => team.viewer.client.activity.get({ params: { id } });

  test('an automatic post is published at its time and not before', async () => {
    const version = await scheduleAutomaticPost();
    await team.advanceClock(MINUTES_UNTIL_DUE - 2);
    expect(await getJob(team, version)).toMatchObject({ state: 'queued' });
    await team.advanceClock(2);
    expect(await getJob(team, version)).toMatchObject({
      state: 'done',
      progress: 100,
      attempts: 1,
    });
    expect(await getVersion(team, version)).toMatchObject({ status: 'published' });
  });

  test('upcoming jobs are paged soonest first', async () => {
    const schedule = (hours) =>
      createScheduledVersion(team, {
        name: `In ${hours} h`,
        scheduledAt: addMilliseconds(team.clock.now(), hours * HOUR_MS),
      });
    await schedule(2);
    await schedule(1);
    const listPage = (cursor) =>
      team.viewer.client.jobs.list({ params, query: { group: 'upcoming', limit: 1, cursor } });
    const firstPage = await listPage(undefined);
    const secondPage = await listPage(firstPage.nextCursor);
    expect(firstPage.items).toMatchObject([{ campaignName: 'In 1 h' }]);
    expect(secondPage).toMatchObject({ items: [{ campaignName: 'In 2 h' }], nextCursor: null });
  });

  describe('a manual post', () => {
    const complete = (job, body = {}) =>
      team.editor.client.jobs.complete({ params: { id: job.id }, body });

    async function createDueJob() {
      const version = await createScheduledVersion(team);
      await team.advanceClock(MINUTES_UNTIL_DUE);
      return { version, job: await getJob(team, version) };
    }

    test('awaits the user at its time', async () => {
      const { job } = await createDueJob();
      expect(job.state).toBe('awaiting_manual');
      expect(await team.viewer.client.jobs.getCounts({ params })).toMatchObject({
        needsUserCount: 1,
      });
    });

    test('is published with the link that the user gives', async () => {
      const { version, job } = await createDueJob();
      await complete(job, { postUrl: 'https://example.com/p/1' });
      expect(await getVersion(team, version)).toMatchObject({
        status: 'published',
        publishedUrl: 'https://example.com/p/1',
      });
    });

    test('refuses a link that is not a web address', async () => {
      const { job } = await createDueJob();
      await expect(complete(job, { postUrl: 'javascript:alert(1)' })).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });

    test('cannot be marked done before its time', async () => {
      const job = await getJob(team, await createScheduledVersion(team));
      await expect(complete(job)).rejects.toMatchObject({ code: 'invalid_status' });
    });
  });

  describe('a pause', () => {
    async function pauseUntilOverdue() {
      const version = await scheduleAutomaticPost();
      await team.editor.client.jobs.pause({ params });
      await team.advanceClock(MINUTES_UNTIL_DUE + 1);
      return version;
    }

    async function resume(overdueAction) {
      await team.owner.client.jobs.resume({ params, body: { overdueAction } });
      await team.advanceClock(0);
    }

    test('keeps a due version scheduled and counts it as overdue', async () => {
      const version = await pauseUntilOverdue();
      expect(await getVersion(team, version)).toMatchObject({ status: 'scheduled' });
      expect(await team.viewer.client.jobs.getCounts({ params })).toMatchObject({
        overdueCount: 1,
        pausedAt: expect.any(String),
      });
    });

    test('ends by posting what fell due', async () => {
      const version = await pauseUntilOverdue();
      await resume('post');
      expect(await getVersion(team, version)).toMatchObject({ status: 'published' });
    });

    test('ends by unscheduling what fell due, and nothing later', async () => {
      const version = await pauseUntilOverdue();
      const scheduledAt = addMilliseconds(team.clock.now(), DAY_MS);
      const laterVersion = await createScheduledVersion(team, { scheduledAt });
      await resume('unschedule');
      expect(await getVersion(team, version)).toMatchObject({ status: 'approved' });
      expect(await getVersion(team, laterVersion)).toMatchObject({ status: 'scheduled' });
    });
  });

  test('the timeline names the actor and the target of each event', async () => {
    await createScheduledVersion(team, { name: 'Brew school' });
    const { items } = await team.viewer.client.activity.list({ params, query: {} });
    expect(items.find(({ type }) => type === 'version_approved')).toMatchObject({
      actorName: 'Noor',
      details: { targetName: 'Brew school', connectionName: 'Newsletter', destination: 'custom' },
    });
  });

  describe('a failure', () => {
    const handle = ({ id }) => team.editor.client.activity.handle({ params: { id } });

    test('has its attempts and its job', async () => {
      const { event } = await createFailure();
      expect(event).toMatchObject({
        isFailure: true,
        failedAttempts: [{ code: 'reconnect_required' }],
        job: { state: 'failed' },
      });
    });

    test('leaves the count once it is marked handled', async () => {
      const { event } = await createFailure();
      const count = () => team.viewer.client.activity.countUnhandled({ params });
      expect(await count()).toEqual({ unhandledCount: 1 });
      expect(await handle(event)).toMatchObject({ handled: true, handlerName: 'Theo' });
      expect(await count()).toEqual({ unhandledCount: 0 });
    });

    test('gets its 7 flagged days even after a long downtime', async () => {
      const { event } = await createFailure();
      await team.advanceClock(400 * MINUTES_PER_DAY);
      const { flaggedAt, deleteAfter } = await getEvent(event);
      expect(deleteAfter).toBe(addMilliseconds(flaggedAt, 7 * DAY_MS));
      expect(deleteAfter > team.clock.now()).toBe(true);
    });

    test('leaves its version failed when it is deleted', async () => {
      const { version, event } = await createFailure();
      await team.advanceClock(14 * MINUTES_PER_DAY);
      await getEvent(event);
      await team.advanceClock(7 * MINUTES_PER_DAY);
      expect(await listFailures(team)).toEqual([]);
      expect(await getVersion(team, version)).toMatchObject({ status: 'failed' });
    });

    test('loses its flag when handled and is then kept for 365 days', async () => {
      const { event } = await createFailure();
      await team.advanceClock(14 * MINUTES_PER_DAY);
      expect(await handle(event)).toMatchObject({ flaggedAt: null, deleteAfter: null });
      await team.advanceClock(350 * MINUTES_PER_DAY);
      expect(await listFailures(team)).toHaveLength(1);
      await team.advanceClock(MINUTES_PER_DAY);
      expect(await listFailures(team)).toEqual([]);
    });
  });
});
