import fc from 'fast-check';
import { expect, test } from 'vitest';

import { actors, createState, NOW, validationContext } from '../../../test/support/domain-records';
import { DomainError } from '../common/errors';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../common/instants';
import { failAttempt, setLiveness, startJob, succeedAttempt } from '../jobs/attempts';
import { completeJob, repostJob, retryJob } from '../jobs/user-actions';
import { getContent } from './content';
import { editVersion } from './edit';
import { decideVersion, submitVersion } from './review';
import { scheduleVersion, unscheduleVersion } from './schedule';

const getRevision = ({ version }, { isStale }) => version.revision - Number(isStale);

function decide(decision) {
  return (state, step, now) =>
    decideVersion(
      state,
      { decision, revision: getRevision(state, step), note: '' },
      step.actor,
      now,
    );
}

function fail(code, isUnsettled) {
  return (state, _step, now) => {
    const job = state.job && setLiveness(state.job, { unsettledSince: isUnsettled ? now : null });
    return failAttempt({ ...state, job }, { code, networkMessage: null, retryAt: null }, now);
  };
}

const actions = {
  edit: (state, step, now) =>
    editVersion(
      state,
      { text: step.text, baseRevision: getRevision(state, step), updatedAt: now },
      { actor: step.actor, now, assets: [] },
    ),
  submit: (state, { actor }, now) => submitVersion(state, validationContext, actor, now),
  approve: decide('approved'),
  requestChanges: decide('changes_requested'),
  schedule: (state, { actor }, now) =>
    scheduleVersion(
      state,
      { ...validationContext, scheduledAt: addMilliseconds(now, 10 * MINUTE_MS), newJobId: 'job' },
      actor,
      now,
    ),
  unschedule: (state, { actor }, now) => unscheduleVersion(state, actor, now),
  start: (state, _step, now) => startJob(state, { status: 'active', network: 'feed_a' }, now),
  awaitManual: (state, _step, now) => startJob(state, { status: 'active', network: 'manual' }, now),
  succeed: (state, _step, now) => succeedAttempt(state, { url: null, externalId: null }, now),
  failPermanently: fail('reconnect_required', false),
  failUnknown: fail('outcome_unknown', true),
  interrupt: fail('interrupted', true),
  retry: (state, { actor }, now) => retryJob(state, validationContext, actor, now),
  repost: (state, { actor }, now) => repostJob(state, validationContext, actor, now),
  complete: (state, { actor }, now) => completeJob(state, null, actor, now),
};

const stepsArbitrary = fc.array(
  fc.record({
    candidateActions: fc.shuffledSubarray(Object.keys(actions), { minLength: 8 }),
    actor: fc.constantFrom(actors.owner, ...Object.values(actors)),
    text: fc.constantFrom('Original', 'Second', 'Third', ''),
    isStale: fc.constantFrom(false, false, true),
  }),
  { minLength: 60, maxLength: 60 },
);

/** The transition of the step's first action that the rules allow, or null. */
function applyStep(state, step, now) {
  for (const action of step.candidateActions) {
    try {
      return { ...actions[action](state, step, now), action, previousState: state };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return null;
}

function runSteps(steps) {
  const transitions = [];
  for (const [index, step] of steps.entries()) {
    const { version, job } = transitions.at(-1) ?? createState();
    const transition = applyStep({ version, job }, step, addMilliseconds(NOW, index * HOUR_MS));
    if (transition) transitions.push(transition);
  }
  return transitions;
}

const runs = fc.sample(stepsArbitrary, { seed: 20270110, numRuns: 300 }).map(runSteps);
const allTransitions = runs.flat();

test('the generated sequences reach every action', () => {
  expect(new Set(allTransitions.map(({ action }) => action))).toEqual(
    new Set(Object.keys(actions)),
  );
});

test('no sequence of actions publishes content that was not approved at that revision', () => {
  for (const transitions of runs) {
    let approved = null;
    for (const { version, approval } of transitions) {
      if (approval?.decision === 'approved')
        approved = { revision: approval.revision, content: getContent(version) };
      if (version.status === 'publishing' || version.status === 'published') {
        expect({ revision: version.revision, content: getContent(version) }).toEqual(approved);
      }
    }
  }
});

test('a version has a job exactly from scheduling on', () => {
  for (const { version, job } of allTransitions) {
    expect(job !== null).toBe(
      ['scheduled', 'publishing', 'published', 'failed'].includes(version.status),
    );
  }
});

test('a published version never changes', () => {
  for (const { previousState, version } of allTransitions) {
    if (previousState.version.status === 'published')
      expect(version).toEqual(previousState.version);
  }
});

test('a job that may be live is never discarded', () => {
  for (const { previousState, job } of allTransitions) {
    if (previousState.job?.mayBeLive) expect(job).not.toBeNull();
  }
});
