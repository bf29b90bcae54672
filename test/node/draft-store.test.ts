import { systemClock } from '@yonkoma/domain/common/instants';
import { editVersion } from '@yonkoma/domain/versions/edit';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { AUTOSAVE_DELAY_MS, createDraftStore } from '@/lib/editor/draft-store';

const LATENCY_MS = 300;
const actor = { userId: 'theo', role: 'editor' };

/** A draft on a slow server that applies the real edit rule. */
function createFixture() {
  const content = { text: 'First', title: '', assetIds: [], altTexts: {} };
  const server = {
    version: { ...content, status: 'draft', revision: 1, updatedAt: systemClock.now() },
    receivedTexts: [],
    conflictTexts: [],
    error: null,
  };
  async function saveEdit(edit) {
    server.receivedTexts.push(edit.text);
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    if (server.error) throw server.error;
    const context = { actor, now: systemClock.now(), assets: [] };
    const result = editVersion({ version: server.version, job: null }, edit, context);
    server.version = result.version;
    if (result.snapshot) server.conflictTexts.push(result.snapshot.text);
    return result;
  }
  function editElsewhere(changes) {
    const revision = server.version.revision + 1;
    server.version = { ...server.version, ...changes, revision, updatedAt: systemClock.now() };
  }
  const draft = createDraftStore({ version: server.version, clock: systemClock, saveEdit });
  return { draft, server, editElsewhere, getText: () => draft.store.getState().content.text };
}

describe('createDraftStore', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  test('saves a burst of typing once', async () => {
    const { draft, server } = createFixture();
    for (const text of ['a', 'ab', 'abc']) draft.edit({ text });
    await vi.runAllTimersAsync();
    expect(server.receivedTexts).toEqual(['abc']);
  });

  test('resolves flush only after the text typed during an earlier save is stored', async () => {
    const { draft, server } = createFixture();
    draft.edit({ text: 'a' });
    await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    draft.edit({ text: 'ab' });
    const storedText = draft.flush().then(() => server.version.text);
    await vi.runAllTimersAsync();
    expect(await storedText).toBe('ab');
  });

  test('hands over the newest text at once when the app is about to stop', async () => {
    const { draft, server } = createFixture();
    draft.edit({ text: 'a' });
    await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    draft.edit({ text: 'ab' });
    draft.flushImmediately();
    expect(server.receivedTexts).toEqual(['a', 'ab']);
  });

  test("shows a teammate's edit when nothing is unsaved", () => {
    const { draft, server, editElsewhere, getText } = createFixture();
    editElsewhere({ text: 'Theirs' });
    draft.receive(server.version);
    expect(getText()).toBe('Theirs');
  });

  test("shows a teammate's edit once the user has undone their own", async () => {
    const { draft, server, editElsewhere, getText } = createFixture();
    draft.edit({ text: 'Mine' });
    editElsewhere({ text: 'Theirs' });
    draft.receive(server.version);
    draft.edit({ text: 'First' });
    await vi.runAllTimersAsync();
    expect(getText()).toBe('Theirs');
  });

  test('keeps all typing as conflicts when the version was edited and approved meanwhile', async () => {
    const { draft, server, editElsewhere, getText } = createFixture();
    editElsewhere({ text: 'Theirs', status: 'approved' });
    draft.edit({ text: 'a' });
    await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
    draft.edit({ text: 'ab' });
    await vi.runAllTimersAsync();
    expect(server.conflictTexts).toEqual(['a', 'ab']);
    expect(getText()).toBe('Theirs');
  });

  test('keeps the text after a failed save and stores it on the next flush', async () => {
    const { draft, server } = createFixture();
    server.error = new Error('storage is full');
    draft.edit({ text: 'Mine' });
    const isSaved = draft.flush();
    await vi.runAllTimersAsync();
    expect(await isSaved).toBe(false);

    server.error = null;
    void draft.flush();
    await vi.runAllTimersAsync();
    expect(server.version.text).toBe('Mine');
  });

  test('never changes typed text, whatever the order of typing, saves and late refetches', async () => {
    const step = fc.oneof(
      fc.record({ text: fc.constantFrom('First', 'a', 'b') }),
      fc.record({ waitMs: fc.integer({ min: 1, max: 1_500 }) }),
      fc.constantFrom('flush', 'fetch', 'receive'),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
        const { draft, server, getText } = createFixture();
        let typedText = getText();
        let fetchedVersion = server.version;
        for (const step of steps) {
          if (step === 'flush') void draft.flush();
          if (step === 'fetch') fetchedVersion = server.version;
          if (step === 'receive') draft.receive(fetchedVersion);
          if (step.waitMs) await vi.advanceTimersByTimeAsync(step.waitMs);
          if (step.text) {
            typedText = step.text;
            draft.edit(step);
          }
          expect(getText()).toBe(typedText);
        }
        await vi.runAllTimersAsync();
        expect([server.version.text, server.conflictTexts]).toEqual([typedText, []]);
      }),
      { seed: 2, numRuns: 200 },
    );
  });
});
