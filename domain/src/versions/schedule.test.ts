import { describe, expect, test } from 'vitest';

import {
  actors,
  addMinutes,
  createState,
  NOW,
  validationContext,
} from '../../../test/support/domain-records';
import { scheduleVersion, unscheduleVersion } from './schedule';

describe('scheduleVersion', () => {
  const schedule = (state, minutes) =>
    scheduleVersion(
      state,
      { ...validationContext, scheduledAt: addMinutes(minutes), newJobId: 'new-job' },
      actors.editor,
      NOW,
    );

  test('creates a job exactly 5 minutes ahead', () => {
    expect(schedule(createState({ status: 'approved' }), 5)).toMatchObject({
      version: { status: 'scheduled', scheduledAt: addMinutes(5) },
      job: { id: 'new-job', state: 'queued', runAt: addMinutes(5) },
    });
  });

  test('refuses a time under 5 minutes ahead', () => {
    expect(() => schedule(createState({ status: 'approved' }), 4.99)).toThrow(
      expect.objectContaining({ code: 'schedule_too_soon' }),
    );
  });

  test('moves the existing job of a scheduled version', () => {
    expect(schedule(createState({ status: 'scheduled' }, {}), 90).job).toMatchObject({
      id: 'job',
      runAt: addMinutes(90),
    });
  });

  test.each(['draft', 'in_review', 'changes_requested', 'publishing', 'published', 'failed'])(
    'refuses a version that is %s',
    (status) => {
      expect(() => schedule(createState({ status }), 60)).toThrow(
        expect.objectContaining({ code: 'invalid_status' }),
      );
    },
  );
});

describe('unscheduleVersion', () => {
  const unschedule = (status, jobFields) =>
    unscheduleVersion(createState({ status }, jobFields), actors.editor, NOW);

  test.each([
    ['is scheduled', 'scheduled', { state: 'queued' }],
    ['awaits a manual post', 'publishing', { state: 'awaiting_manual' }],
    ['is between attempts that failed', 'publishing', { state: 'queued', attempts: 1 }],
  ])('returns to approved a version that %s', (_name, status, jobFields) => {
    expect(unschedule(status, jobFields)).toMatchObject({
      version: { status: 'approved' },
      job: null,
    });
  });

  test('refuses while the post is being sent', () => {
    expect(() => unschedule('publishing', { state: 'posting' })).toThrow(
      expect.objectContaining({ code: 'post_being_sent' }),
    );
  });

  test('refuses after an attempt with an unknown outcome', () => {
    expect(() => unschedule('publishing', { state: 'queued', mayBeLive: true })).toThrow(
      expect.objectContaining({ code: 'post_may_be_live' }),
    );
  });
});
