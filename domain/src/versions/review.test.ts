import { describe, expect, test } from 'vitest';

import { actors, createState, NOW, validationContext } from '../../../test/support/domain-records';
import { decideVersion, submitVersion } from './review';

describe('submitVersion', () => {
  const submit = (fields) =>
    submitVersion(createState(fields), validationContext, actors.editor, NOW);

  test.each(['draft', 'changes_requested'])('moves %s to in_review with a snapshot', (status) => {
    expect(submit({ status })).toMatchObject({
      version: { status: 'in_review' },
      snapshot: { reason: 'submission', revision: 1 },
    });
  });

  test.each(['in_review', 'approved', 'scheduled', 'publishing', 'published', 'failed'])(
    'refuses a version that is %s',
    (status) => {
      expect(() => submit({ status })).toThrow(expect.objectContaining({ code: 'invalid_status' }));
    },
  );

  test.each([
    ['empty', ' \n'],
    ['over the limit', 'a'.repeat(501)],
  ])('refuses text that is %s', (_name, text) => {
    expect(() => submit({ text })).toThrow(expect.objectContaining({ code: 'version_invalid' }));
  });
});

describe('decideVersion', () => {
  const decide = (fields, reviewer, input = {}) =>
    decideVersion(
      createState({ status: 'in_review', ...fields }),
      { decision: 'approved', revision: 1, note: '', ...input },
      reviewer,
      NOW,
    );

  test.each(['approved', 'changes_requested'])(
    'records the decision %s with its revision',
    (decision) => {
      expect(decide({}, actors.approver, { decision })).toMatchObject({
        version: { status: decision },
        approval: { decision, revision: 1 },
      });
    },
  );

  test.each(['authorId', 'lastEditorId', 'submitterId'])(
    'refuses an approver who is the %s',
    (field) => {
      expect(() => decide({ [field]: 'approver' }, actors.approver)).toThrow(
        expect.objectContaining({ code: 'self_approval' }),
      );
    },
  );

  test('lets an owner approve their own version', () => {
    expect(decide({ authorId: 'owner' }, actors.owner).version.status).toBe('approved');
  });

  test('refuses an editor', () => {
    expect(() => decide({ authorId: 'owner' }, actors.editor)).toThrow(
      expect.objectContaining({ code: 'forbidden' }),
    );
  });

  test('refuses a decision on an older revision', () => {
    expect(() => decide({ revision: 2 }, actors.approver)).toThrow(
      expect.objectContaining({ code: 'stale_revision' }),
    );
  });

  test('names a guest in the approval', () => {
    expect(decide({}, { guestName: 'Sam' }).approval).toMatchObject({
      approverId: null,
      guestName: 'Sam',
    });
  });
});
