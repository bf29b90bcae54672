import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { UnreachableError } from '@/lib/api/errors';

import { startTemporaryServer } from '../../dev/temporary-server';
import { createDraftVersion, createTeam } from '../support/fixtures';
import { listCampaignNames, saveAsOwner, startPhoneWithDraft } from '../support/phone';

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

describe('the cache', () => {
  test('opens a list on a cold start with no network', async () => {
    await listCampaignNames(team, phone.client);
    phone.disconnect();
    await phone.restart();
    expect(await listCampaignNames(team, phone.client)).toEqual(['Winter Ember launch']);
    expect(phone.getStatus().isOnline).toBe(false);
  });

  test('answers the first read after a start while the server has not replied', async () => {
    await listCampaignNames(team, phone.client);
    phone.proxy.mode = 'hang';
    await phone.restart();
    expect(await listCampaignNames(team, phone.client)).toEqual(['Winter Ember launch']);
    expect(phone.getStatus().isOnline).toBe(true);
  });

  test('reports that the reply it served on a cold start was out of date', async () => {
    await saveAsOwner(team, draft, 'Newer text');
    await phone.restart();
    expect((await phone.readVersion(draft.id)).text).toBe(draft.text);
    await vi.waitFor(() => expect(phone.staleResources).toContain('versions'), 20_000);
  });

  test('answers a read that times out, and goes offline', async () => {
    phone.proxy.mode = 'hang';
    await phone.restart({ timeoutMs: 100 });
    await phone.readVersion(draft.id);
    expect(await phone.readVersion(draft.id)).toEqual(draft);
    expect(phone.getStatus().isOnline).toBe(false);
  });

  test('forgets a record that the server no longer has', async () => {
    await team.owner.client.versions.delete({ params: { id: draft.id } });
    await expect(phone.readVersion(draft.id)).rejects.toMatchObject({ code: 'not_found' });
    phone.disconnect();
    await expect(phone.readVersion(draft.id)).rejects.toThrow(UnreachableError);
  });
});
