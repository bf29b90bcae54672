import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addMinutes, createState, NOW } from '../../../test/support/domain-records';
import { addMilliseconds, SECOND_MS } from '../common/instants';
import {
  failAttempt,
  interruptAttempt,
  releaseAttempt,
  startJob,
  succeedAttempt,
} from './attempts';

const mastodon = { network: 'feed_a', status: 'active' };
const failure = { code: 'network_error', networkMessage: null, retryAt: null };

const createDueState = (jobFields = {}) =>
  createState({ status: 'scheduled' }, { runAt: NOW, ...jobFields });

const createRunningState = (jobFields = {}) =>
  createState(
    { status: 'publishing' },
    { state: 'posting', attempts: 1, runAt: NOW, ...jobFields },
  );

describe('startJob', () => {
  test('makes the version publishing and counts the attempt', () => {
    expect(startJob(createDueState(), mastodon, NOW)).toMatchObject({
      version: { status: 'publishing' },
      job: { state: 'posting', attempts: 1 },
    });
  });

  test('refuses a job before its time', () => {
    const state = createDueState({ runAt: addMinutes(1) });
    expect(() => startJob(state, mastodon, NOW)).toThrow('not allowed');
  });

  test('hands a manual job to the user', () => {
    expect(startJob(createDueState(), { network: 'manual', status: 'active' }, NOW)).toMatchObject({
      version: { status: 'publishing' },
      job: { state: 'awaiting_manual' },
      event: { type: 'manual_post_due' },
    });
  });

  test.each(['expired', 'revoked'])('fails at once when the connection is %s', (status) => {
    expect(startJob(createDueState(), { ...mastodon, status }, NOW)).toMatchObject({
      version: { status: 'failed' },
      job: { state: 'failed', error: 'reconnect_required' },
      event: { type: 'publish_failed' },
    });
  });
});

describe('failAttempt', () => {
  test.each([
    [1, 1],
    [2, 5],
    [3, 15],
  ])('queues the job after attempt %i for %i minutes later', (attempts, minutes) => {
    const { job, event } = failAttempt(createRunningState({ attempts }), failure, NOW);
    expect(job).toMatchObject({ state: 'queued', runAt: addMinutes(minutes), error: failure.code });
    expect(event).toBeUndefined();
  });

  test('waits longer when the network says so', () => {
    const { job } = failAttempt(createRunningState(), { ...failure, retryAt: addMinutes(9) }, NOW);
    expect(job.runAt).toBe(addMinutes(9));
  });

  test('does not retry an unknown outcome', () => {
    const { job } = failAttempt(createRunningState(), { ...failure, code: 'outcome_unknown' }, NOW);
    expect(job.state).toBe('failed');
  });
});

test('an interrupted attempt runs again once its last request has had 40 seconds', () => {
  const { job } = interruptAttempt(createRunningState(), NOW, NOW);
  expect(job).toMatchObject({ state: 'queued', runAt: addMilliseconds(NOW, 40 * SECOND_MS) });
});

test('a first attempt that a pause stops leaves the version scheduled', () => {
  expect(releaseAttempt(createRunningState())).toMatchObject({
    version: { status: 'scheduled' },
    job: { state: 'queued', attempts: 0 },
  });
});

test('a success settles an unknown outcome', () => {
  const state = createRunningState({ unsettledSince: NOW, mayBeLive: true });
  const { job } = succeedAttempt(state, { url: null, externalId: null }, NOW);
  expect(job).toMatchObject({ state: 'done', unsettledSince: null, mayBeLive: false });
});

test('any mix of failures, crashes and pauses ends in one failure event after four attempts', () => {
  const endings = {
    fail: (state, now) => failAttempt(state, failure, now),
    crash: (state, now) => interruptAttempt(state, null, now),
    pause: (state) => releaseAttempt(state),
  };
  fc.assert(
    fc.property(fc.infiniteStream(fc.constantFrom(...Object.values(endings))), (stream) => {
      let state = createDueState();
      while (!state.event) {
        const now = state.job.runAt;
        state = stream.next().value(startJob(state, mastodon, now), now);
      }
      expect(state.job).toMatchObject({ state: 'failed', attempts: 4 });
      expect(state.event.failedAttempts).toHaveLength(4);
    }),
    { seed: 5 },
  );
});
