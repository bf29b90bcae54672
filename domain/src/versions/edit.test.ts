import { describe, expect, test } from 'vitest';

import { actors, addMinutes, createState, NOW } from '../../../test/support/domain-records';
import { editVersion } from './edit';

function edit(state, fields, assets = []) {
  const input = { baseRevision: state.version.revision, updatedAt: addMinutes(1), ...fields };
  return editVersion(state, input, { actor: actors.editor, now: addMinutes(10), assets });
}

describe('an edit of the current revision', () => {
  test('saves the text as the next revision', () => {
    expect(edit(createState(), { text: 'New' }).version).toMatchObject({
      text: 'New',
      revision: 2,
    });
  });

  test('applies although the phone clock is a day behind', () => {
    expect(edit(createState(), { text: 'New', updatedAt: addMinutes(-1440) }).version.text).toBe(
      'New',
    );
  });

  test.each([
    ['approved', null],
    ['scheduled', { state: 'queued' }],
    ['failed', { state: 'failed' }],
  ])('returns a version that is %s to draft with no job', (status, jobFields) => {
    const result = edit(createState({ status }, jobFields), { text: 'New' });
    expect(result).toMatchObject({
      version: { status: 'draft' },
      job: null,
      event: { type: 'version_returned_to_draft' },
    });
  });

  test.each(['in_review', 'changes_requested'])('keeps the status %s', (status) => {
    expect(edit(createState({ status }), { text: 'New' }).version.status).toBe(status);
  });

  test('that changes nothing keeps the approval and the job', () => {
    const state = createState({ status: 'scheduled' }, {});
    expect(edit(state, { text: 'Original' })).toMatchObject(state);
  });

  test('that changes only an alt text ends the approval', () => {
    const state = createState({ status: 'approved', assetIds: ['a'], altTexts: { a: 'Cup' } });
    expect(edit(state, { altTexts: { a: 'Mug' } }).version.status).toBe('draft');
  });

  test('that changes only the planned time keeps the approval', () => {
    const { version } = edit(createState({ status: 'approved' }), { scheduledAt: addMinutes(90) });
    expect(version).toMatchObject({ status: 'approved', revision: 1, scheduledAt: addMinutes(90) });
  });

  test("copies an attached asset's default alt text", () => {
    const { version } = edit(createState(), { assetIds: ['a'] }, [{ id: 'a', altText: 'A latte' }]);
    expect(version.altTexts).toEqual({ a: 'A latte' });
  });

  test('drops the alt text of a detached asset', () => {
    const state = createState({ assetIds: ['a'], altTexts: { a: 'Cup' } });
    expect(edit(state, { assetIds: [] }).version.altTexts).toEqual({});
  });

  test('cannot move a scheduled version', () => {
    const state = createState({ status: 'scheduled', scheduledAt: addMinutes(60) }, {});
    expect(() => edit(state, { scheduledAt: addMinutes(90) })).toThrow(
      expect.objectContaining({ code: 'invalid_status' }),
    );
  });

  test.each(['publishing', 'published'])('is refused while the version is %s', (status) => {
    expect(() => edit(createState({ status }, {}), { text: 'New' })).toThrow(
      expect.objectContaining({ code: 'invalid_status' }),
    );
  });

  test('is refused while the post may be live', () => {
    const state = createState({ status: 'failed' }, { state: 'failed', mayBeLive: true });
    expect(() => edit(state, { text: 'New' })).toThrow(
      expect.objectContaining({ code: 'post_may_be_live' }),
    );
  });
});

describe('a stale edit', () => {
  const state = createState({ revision: 2, updatedAt: addMinutes(5) });

  test('that is later wins and keeps the replaced text as a snapshot', () => {
    expect(edit(state, { text: 'New', baseRevision: 1, updatedAt: addMinutes(6) })).toMatchObject({
      version: { text: 'New', revision: 3 },
      snapshot: { text: 'Original', reason: 'conflict' },
      isServerCopyNewer: false,
    });
  });

  test('that is earlier loses and keeps its own text as a snapshot', () => {
    expect(edit(state, { text: 'New', baseRevision: 1, updatedAt: NOW })).toMatchObject({
      version: { text: 'Original', revision: 2 },
      snapshot: { text: 'New', reason: 'conflict' },
      isServerCopyNewer: true,
    });
  });

  test('with a future time counts as made now', () => {
    const { version } = edit(state, { text: 'New', baseRevision: 1, updatedAt: addMinutes(1440) });
    expect(version.updatedAt).toBe(addMinutes(10));
  });

  test('never replaces content that has since been approved', () => {
    const approvedState = createState({ revision: 2, status: 'approved' });
    expect(
      edit(approvedState, { text: 'New', baseRevision: 1, updatedAt: addMinutes(9) }),
    ).toMatchObject({
      version: { text: 'Original', status: 'approved' },
      isServerCopyNewer: true,
    });
  });
});
