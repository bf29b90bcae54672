import { describe, expect, test } from 'vitest';

import { actors, createState, NOW, validationContext } from '../../../test/support/domain-records';
import { getSendWindowEnd } from './send-window';
import {
  completeJob,
  getJobActions,
  mayBeLiveDespiteError,
  repostJob,
  retryJob,
} from './user-actions';

const failedJob = { state: 'failed', attempts: 4, error: 'network_error', mayBeLive: false };
const unsettledJob = { ...failedJob, unsettledSince: NOW, mayBeLive: true };
const unknownJob = { ...unsettledJob, error: 'outcome_unknown' };

const createFailedState = (job, versionFields = {}) =>
  createState({ status: 'failed', ...versionFields }, job);

describe('retryJob', () => {
  const retry = (state) => retryJob(state, validationContext, actors.editor, NOW);

  test('queues the job for now with a new set of attempts', () => {
    expect(retry(createFailedState(failedJob))).toMatchObject({
      version: { status: 'scheduled' },
      job: { state: 'queued', runAt: NOW, attempts: 0 },
    });
  });

  test('keeps an unsettled outcome for the worker to look up', () => {
    expect(retry(createFailedState(unsettledJob)).job.unsettledSince).toBe(NOW);
  });

  test('delays the look-up while the unsettled request may be in flight', () => {
    expect(retry(createFailedState(unsettledJob)).job.runAt).toBe(getSendWindowEnd(NOW));
  });

  test('refuses an unknown outcome', () => {
    expect(() => retry(createFailedState(unknownJob))).toThrow(
      expect.objectContaining({ code: 'post_may_be_live' }),
    );
  });

  test('refuses content that is no longer valid', () => {
    expect(() => retry(createFailedState(failedJob, { text: 'x'.repeat(501) }))).toThrow(
      expect.objectContaining({ code: 'version_invalid' }),
    );
  });
});

test('repostJob discards the unknown outcome', () => {
  const { job } = repostJob(createFailedState(unknownJob), validationContext, actors.editor, NOW);
  expect(job).toMatchObject({ state: 'queued', unsettledSince: null, mayBeLive: false });
});

describe('completeJob', () => {
  const complete = (job) => completeJob(createFailedState(job), null, actors.editor, NOW);

  test('publishes a version whose outcome was unknown', () => {
    expect(complete(unknownJob).version.status).toBe('published');
  });

  test('queues the rest of a post whose confirmed message is not its last', () => {
    const { job } = complete({ ...unknownJob, hasUnsentParts: true });
    expect(job).toMatchObject({ state: 'queued', unsettledSince: null, mayBeLive: true });
  });

  test('queues the rest whatever error ended the unsettled job', () => {
    const { job } = complete({
      ...unsettledJob,
      error: 'reconnect_required',
      hasUnsentParts: true,
    });
    expect(job.state).toBe('queued');
  });

  test('refuses a job that certainly posted nothing', () => {
    expect(() => complete(failedJob)).toThrow('not allowed');
  });
});

test.each([
  ['editor', 'active', { state: 'awaiting_manual' }, ['mark_done']],
  ['editor', 'active', { state: 'queued' }, []],
  ['editor', 'active', failedJob, ['retry']],
  ['editor', 'active', unsettledJob, ['retry', 'confirm_posted']],
  ['editor', 'active', unknownJob, ['confirm_posted', 'post_again']],
  ['editor', 'expired', failedJob, []],
  ['owner', 'expired', failedJob, ['reconnect']],
  ['approver', 'active', failedJob, []],
])('getJobActions for an %s on an %s connection and %o', (role, status, job, expected) => {
  expect(getJobActions(job, status, role)).toEqual(expected);
});

test.each([
  ['an unsettled failure', true, unsettledJob],
  ['a failure that posted nothing', false, failedJob],
  ['an unknown outcome, whose error says so', false, unknownJob],
])('mayBeLiveDespiteError of %s is %s', (_name, expected, job) => {
  expect(mayBeLiveDespiteError(job)).toBe(expected);
});
