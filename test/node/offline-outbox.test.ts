import { DAY_MS } from '@yonkoma/domain/common/instants';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { UnreachableError } from '@/lib/api/errors';
import { createDraftStore } from '@/lib/editor/draft-store';
import { getChangeText } from '@/lib/offline/outbox-entry';
import { StorageWriteError } from '@/lib/storage/record-store';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createDraftVersion, createTeam } from '../support/fixtures';
import {
  listCampaignNames,
  listServerTexts,
  saveAsOwner,
  startPhoneWithDraft,
} from '../support/phone';

let server;
let team;
let phone;
let draft;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  team = await createTeam(server);
  draft = await createDraftVersion(team);
  phone = await startPhoneWithDraft(server, team, draft);
});
afterEach(() => phone.close());

function createIdea(name) {
  const body = { name, ideaBody: 'Five kilometres.' };
  return phone.client.campaigns.create({ params: { id: team.workspaceId }, body });
}

describe('the outbox', () => {
  test('sends an idea, its version and an edit in order after a restart', async () => {
    phone.disconnect();
    const campaign = await createIdea('Night Run');
    const version = await phone.client.versions.create({
      params: { id: campaign.id },
      body: { connectionId: draft.connectionId },
    });
    await phone.saveText(version, `${version.text} Easy pace.`);
    await phone.restart();
    await phone.reconnect();
    expect(await listServerTexts(team, version.id)).toEqual(['Five kilometres. Easy pace.']);
    expect(phone.getStatus().entries).toEqual([]);
  });

  test('shows an unsent idea and version in lists', async () => {
    await listCampaignNames(team, phone.client);
    phone.disconnect();
    const params = { id: (await createIdea('Night Run')).id };
    await phone.client.versions.create({ params, body: { connectionId: draft.connectionId } });
    expect(await listCampaignNames(team, phone.client)).toEqual([
      'Night Run',
      'Winter Ember launch',
    ]);
    expect((await phone.client.campaigns.get({ params })).statusCounts).toEqual({ draft: 1 });
    expect((await phone.client.versions.listByCampaign({ params, query: {} })).items).toMatchObject(
      [{ excerpt: 'Five kilometres.', status: 'draft' }],
    );
  });

  test('coalesces the edits of a version into one request', async () => {
    phone.disconnect();
    for (const text of ['W', 'Wi', 'Win']) await phone.saveText(draft, text);
    await phone.reconnect();
    expect(phone.proxy.requests.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
    expect(await listServerTexts(team, draft.id)).toEqual(['Win']);
  });

  test('does not coalesce a restore with the edit that it replaces', async () => {
    phone.disconnect();
    await phone.saveText(draft, 'Unsent draft');
    const edit = { baseRevision: draft.revision, updatedAt: server.clock.now() };
    await phone.client.versions.update({
      params: { id: draft.id },
      body: { ...edit, text: 'Restored text', isRestore: true },
    });
    await phone.reconnect();
    expect(await listServerTexts(team, draft.id)).toEqual(['Restored text', 'Unsent draft']);
  });

  test('stores what is typed while an earlier save gets no reply', async () => {
    await phone.restart({ timeoutMs: DAY_MS, updateReplyTimeoutMs: 1 });
    phone.proxy.mode = 'hang';
    const editorDraft = createDraftStore({
      version: draft,
      clock: server.clock,
      saveEdit: (body) => phone.client.versions.update({ params: { id: draft.id }, body }),
    });
    for (const text of ['Win', 'Winter']) {
      editorDraft.edit({ text });
      await editorDraft.flush();
    }
    await phone.restart();
    expect((await phone.readVersion(draft.id)).text).toBe('Winter');
  });

  test('creates an idea once when its reply is lost', async () => {
    phone.proxy.mode = 'lose_reply';
    await createIdea('Night Run');
    await phone.reconnect();
    expect(await listCampaignNames(team, team.owner.client)).toEqual([
      'Night Run',
      'Winter Ember launch',
    ]);
  });

  test('applies two saves that overlap without a conflict', async () => {
    await Promise.all([phone.saveText(draft, 'First'), phone.saveText(draft, 'Second')]);
    expect(await listServerTexts(team, draft.id)).toEqual(['Second']);
  });

  test('refuses to submit a version whose text is unsent', async () => {
    Object.assign(phone.proxy, { mode: 'fail', faultyPath: new RegExp(`${draft.id}$`) });
    await phone.saveText(draft, 'Unsent text');
    const submitting = phone.client.versions.submit({ params: { id: draft.id } });
    await expect(submitting).rejects.toThrow(UnreachableError);
  });

  test('sends other campaigns while the server fails on one', async () => {
    Object.assign(phone.proxy, { mode: 'fail', faultyPath: new RegExp(draft.id) });
    await phone.saveText(draft, 'Unsent text');
    await createIdea('Night Run');
    expect(await listCampaignNames(team, team.owner.client)).toContain('Night Run');
    expect(phone.getStatus().entries).toMatchObject([{ rejectionCode: null }]);
  });

  test('keeps an edit through a 401 and sends it with the next token', async () => {
    phone.token = 'revoked';
    await phone.saveText(draft, 'Typed after expiry');
    phone.token = team.editor.token;
    await phone.restart();
    await phone.reconnect();
    expect(await listServerTexts(team, draft.id)).toEqual(['Typed after expiry']);
  });

  test('discards the pending versions of an idea with it', async () => {
    phone.disconnect();
    const params = { id: (await createIdea('Night Run')).id };
    await phone.client.versions.create({ params, body: { connectionId: draft.connectionId } });
    await phone.offline.discardEntry(phone.getStatus().entries[0].sequence);
    expect(phone.getStatus().entries).toEqual([]);
  });
});

describe('a conflict', () => {
  test('keeps the newer server copy, and the offline text in the history', async () => {
    phone.disconnect();
    await phone.saveText(draft, 'Offline text');
    await server.advanceClock(1);
    await saveAsOwner(team, draft, 'Server text');
    await phone.reconnect();
    expect(await listServerTexts(team, draft.id)).toEqual(['Server text', 'Offline text']);
    expect(phone.getStatus().conflictedVersion).toMatchObject({ id: draft.id });
  });

  test('applies the newer offline text, and keeps the server copy in the history', async () => {
    phone.disconnect();
    await saveAsOwner(team, draft, 'Server text');
    await server.advanceClock(1);
    await phone.saveText(draft, 'Offline text');
    await phone.reconnect();
    expect(await listServerTexts(team, draft.id)).toEqual(['Offline text', 'Server text']);
    expect(phone.getStatus().conflictedVersion).toBeNull();
  });

  test.each([-DAY_MS, DAY_MS])(
    'does not arise from a clock that is off by %i ms',
    async (clockErrorMs) => {
      phone.close();
      phone = await startPhoneWithDraft(server, team, draft, { clockErrorMs });
      phone.disconnect();
      await phone.saveText(draft, 'First');
      await phone.reconnect();
      await phone.saveText(draft, 'Second');
      expect(await listServerTexts(team, draft.id)).toEqual(['Second']);
    },
  );
});

describe('a refused edit', () => {
  function setEditorRole(role) {
    const membership = server.database.updateTable('memberships').set({ role });
    return membership.where('userId', '=', team.editor.id).execute();
  }

  test('of a deleted version keeps its text and does not block later changes', async () => {
    phone.disconnect();
    await phone.saveText(draft, 'Orphaned text');
    await createIdea('Night Run');
    await team.owner.client.versions.delete({ params: { id: draft.id } });
    await phone.reconnect();
    await phone.restart();
    const { entries } = phone.getStatus();
    expect(entries).toMatchObject([{ rejectionCode: 'not_found' }]);
    expect(getChangeText(entries[0])).toBe('Orphaned text');
    expect(await listCampaignNames(team, team.owner.client)).toContain('Night Run');
  });

  test('keeps its text when a read has already found the version deleted', async () => {
    await team.owner.client.versions.delete({ params: { id: draft.id } });
    await expect(phone.readVersion(draft.id)).rejects.toMatchObject({ code: 'not_found' });
    await expect(phone.saveText(draft, 'Last words')).rejects.toMatchObject({ code: 'not_found' });
    expect(phone.getStatus().entries.map(getChangeText)).toEqual(['Last words']);
  });

  test('by a lowered role can be retried once the role is back', async () => {
    phone.disconnect();
    await phone.saveText(draft, 'Typed as an editor');
    await setEditorRole('viewer');
    await phone.reconnect();
    const [entry] = phone.getStatus().entries;
    expect(entry.rejectionCode).toBe('forbidden');
    await setEditorRole('editor');
    await phone.offline.retryEntry(entry.sequence);
    expect(await listServerTexts(team, draft.id)).toEqual(['Typed as an editor']);
  });

  test('that autosave repeats is kept once, with its latest text', async () => {
    await setEditorRole('viewer');
    for (const text of ['Win', 'Winter']) {
      await expect(phone.saveText(draft, text)).rejects.toMatchObject({ code: 'forbidden' });
    }
    expect(phone.getStatus().entries.map(getChangeText)).toEqual(['Winter']);
  });
});

describe('device storage', () => {
  test('that is full does not stop a save while online', async () => {
    phone.services.storage.isFull = true;
    await phone.saveText(draft, 'Saved online');
    expect(await listServerTexts(team, draft.id)).toEqual(['Saved online']);
    expect(phone.getStatus().isStorageFull).toBe(true);
  });

  test('that is full fails an offline save, which is still sent on reconnect', async () => {
    phone.disconnect();
    phone.services.storage.isFull = true;
    await expect(phone.saveText(draft, 'Only in memory')).rejects.toThrow(StorageWriteError);
    await phone.reconnect();
    expect(await listServerTexts(team, draft.id)).toEqual(['Only in memory']);
  });

  test('that was full keeps the text of the second try at a new idea', async () => {
    const params = { id: team.workspaceId };
    const id = crypto.randomUUID();
    phone.disconnect();
    phone.services.storage.isFull = true;
    const firstTry = phone.client.campaigns.create({ params, body: { id, name: 'First' } });
    await expect(firstTry).rejects.toThrow(StorageWriteError);
    phone.services.storage.isFull = false;
    await phone.client.campaigns.create({ params, body: { id, name: 'Second' } });
    await phone.reconnect();
    expect(await listCampaignNames(team, team.owner.client)).toEqual([
      'Second',
      'Winter Ember launch',
    ]);
  });

  test('with a corrupt entry reports it, keeps it and sends the rest', async () => {
    const { entries } = phone.services.storage;
    phone.disconnect();
    await createIdea('Night Run');
    const corruptKey = [...entries.keys()].find((key) => key.includes('/outbox/'));
    entries.set(corruptKey, '{"formatVer');
    await phone.restart();
    await phone.saveText(draft, 'Readable edit');
    await phone.reconnect();
    expect(phone.getStatus().unreadableRecordCount).toBe(1);
    expect(entries.get(corruptKey)).toBe('{"formatVer');
    expect(await listServerTexts(team, draft.id)).toEqual(['Readable edit']);
  });
});
