import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getDemoActor } from '@/lib/demo/members';
import { AUTOSAVE_DELAY_MS } from '@/lib/editor/draft-store';
import { UNSAVED_INPUT_LIFETIME_MS } from '@/lib/storage/unsaved-input-store';
import { loadSessionStore } from '@/store/session';

import { createFakeDeviceServices } from '../fakes/fake-device-services';

const ACTOR = { userId: 'mika', workspaceId: 'northlight', role: 'owner' };
const DEMO_ACTOR = getDemoActor('editor');

let services;
let session;

const getInput = (actor = ACTOR) => session.unsavedInputs.getInput(actor, 'comment/1');
const listStoredKeys = () =>
  [...services.storage.entries.keys()].filter((key) => key.startsWith('unsaved/'));

/** Lets the pending write run, then opens the storage as a new start of the app does. */
async function restart() {
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  session = (await loadSessionStore(services)).getState();
}

beforeEach(async () => {
  vi.useFakeTimers();
  services = createFakeDeviceServices();
  await restart();
  await session.signIn({ token: 'token', user: { id: ACTOR.userId } }, ACTOR.workspaceId);
});
afterEach(() => vi.useRealTimers());

test('continuous typing is written once per autosave delay', async () => {
  services.storage.writtenKeys = [];
  for (let keystrokeCount = 1; keystrokeCount <= 30; keystrokeCount += 1) {
    getInput().set('a'.repeat(keystrokeCount));
    await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 10);
  }
  expect(services.storage.writtenKeys).toHaveLength(3);
});

test('an input that is deleted before its write is never stored', async () => {
  getInput().set('Sent at once');
  getInput().delete();
  await restart();
  expect(listStoredKeys()).toEqual([]);
});

test.each([
  ['another account', { ...ACTOR, userId: 'theo' }],
  ['another workspace', { ...ACTOR, workspaceId: 'kitefoot' }],
  ['the demo', DEMO_ACTOR],
])('an input does not show in %s', (_scope, actor) => {
  getInput().set('Private');
  expect(getInput(actor).get()).toBeUndefined();
});

test('signing out deletes the inputs of that account alone', async () => {
  getInput().set('Account text');
  getInput(DEMO_ACTOR).set('Demo text');
  await restart();
  getInput().set('Account text with a pending write');
  await session.signOut();
  await restart();
  expect([getInput().get(), getInput(DEMO_ACTOR).get()]).toEqual([undefined, 'Demo text']);
});

test.each([
  [true, undefined],
  [false, 'Demo text'],
])('leaving the demo with discardData=%s leaves the input %s', async (discardData, expected) => {
  getInput(DEMO_ACTOR).set('Demo text');
  await session.leaveDemo({ discardData });
  await restart();
  expect(getInput(DEMO_ACTOR).get()).toBe(expected);
});

test('a start deletes expired inputs, also of an account that is not signed in', async () => {
  getInput({ ...ACTOR, userId: 'theo' }).set('Old');
  await vi.advanceTimersByTimeAsync(UNSAVED_INPUT_LIFETIME_MS);
  getInput().set('Recent');
  await restart();
  expect(listStoredKeys()).toEqual(['unsaved/mika/northlight/comment/1']);
});

test('with full storage, an input stays available until the app closes', async () => {
  services.storage.isFull = true;
  getInput().set('Typed');
  await session.unsavedInputs.flush();
  expect(getInput().get()).toBe('Typed');
});
