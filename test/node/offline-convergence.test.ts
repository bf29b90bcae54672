import { DAY_MS } from '@yonkoma/domain/common/instants';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createConnection, createDraftVersion, createTeam } from '../support/fixtures';
import { listServerTexts, startPhone } from '../support/phone';

let server;
let team;
let connectionId;

beforeAll(async () => {
  server = await startTemporaryServer();
  team = await createTeam(server);
  connectionId = (await createConnection(team)).id;
});
afterAll(() => server.close());

/** What a user can do with an open editor. `shownVersion` is the copy that it displays. */
const ACTIONS = {
  async edit(editor, word) {
    const { phone, shownVersion } = editor;
    const reply = await phone.saveText(shownVersion, `${shownVersion.text} ${word}`);
    editor.shownVersion = reply.version;
    editor.typedWords.push(word);
  },
  async reopen(editor) {
    editor.shownVersion = await editor.phone.readVersion(editor.shownVersion.id);
  },
  async restart(editor) {
    await editor.phone.restart();
    await ACTIONS.reopen(editor);
  },
  disconnect: ({ phone }) => phone.disconnect(),
  reconnect: ({ phone }) => phone.reconnect(),
  loseReplies({ phone }) {
    phone.proxy.mode = 'lose_reply';
  },
};

const actionNames = fc.oneof(fc.constant('edit'), fc.constantFrom(...Object.keys(ACTIONS)));
const clockErrors = fc.constantFrom(0, -DAY_MS, DAY_MS);

async function openEditor(user, versionId, clockErrorMs) {
  const phone = await startPhone(server, user, { clockErrorMs });
  return { phone, shownVersion: await phone.readVersion(versionId), typedWords: [] };
}

/** Runs the steps on one draft, reconnects every phone, and passes the outcome to `check`. */
async function runScenario(clockErrorsMs, steps, check) {
  const { id } = await createDraftVersion(team, { connectionId });
  const users = [team.editor, team.owner];
  const editors = await Promise.all(
    clockErrorsMs.map((clockErrorMs, index) => openEditor(users[index], id, clockErrorMs)),
  );
  try {
    for (const [stepIndex, [editorIndex, actionName]] of steps.entries()) {
      await ACTIONS[actionName](editors[editorIndex], `word${stepIndex}.`);
    }
    for (const { phone } of editors) {
      await vi.waitFor(async () => {
        await phone.reconnect();
        expect(phone.getStatus()).toMatchObject({ isOnline: true, entries: [] });
      }, 20_000);
    }
    await check(editors, await listServerTexts(team, id));
  } finally {
    editors.forEach(({ phone }) => phone.close());
  }
}

test('two phones converge, and every word that either typed is current or restorable', async () => {
  const steps = fc.array(fc.tuple(fc.nat(1), actionNames), { minLength: 8, maxLength: 24 });
  const property = fc.asyncProperty(fc.tuple(clockErrors, clockErrors), steps, (errors, actions) =>
    runScenario(errors, actions, async (editors, serverTexts) => {
      for (const { phone, shownVersion, typedWords } of editors) {
        // The first read after a restart comes from the cache, and the app then reads again.
        await phone.readVersion(shownVersion.id);
        expect((await phone.readVersion(shownVersion.id)).text).toBe(serverTexts[0]);
        for (const word of typedWords) expect(serverTexts.join()).toContain(word);
      }
    }),
  );
  await fc.assert(property, { seed: 8, numRuns: 40 });
});

test('a phone that edits alone never conflicts with itself', async () => {
  const steps = fc.array(fc.tuple(fc.constant(0), actionNames), { minLength: 8, maxLength: 24 });
  const property = fc.asyncProperty(clockErrors, steps, (clockErrorMs, actions) =>
    runScenario([clockErrorMs], actions, ([{ typedWords }], serverTexts) => {
      expect(serverTexts).toEqual([['Winter Ember is back.', ...typedWords].join(' ')]);
    }),
  );
  await fc.assert(property, { seed: 8, numRuns: 30 });
});
