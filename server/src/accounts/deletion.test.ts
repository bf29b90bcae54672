import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { getErrorCode, PASSWORD, registerUser } from '../../../test/support/accounts';
import {
  createDraftVersion,
  createScheduledVersion,
  createTeam,
} from '../../../test/support/fixtures';
import { listMail, readMailedToken } from '../../../test/support/mail';
import { findTablesContaining } from '../../../test/support/stored-rows';

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

function submitForm(url, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

async function requestDeletionUrl(email) {
  await submitForm(`${server.url}/delete-account`, { email });
  return /http\S+/.exec((await listMail(server, email)).at(-1).text)[0];
}

describe('deleting a workspace', () => {
  test('leaves no row of it', async () => {
    const team = await createTeam(server);
    await createScheduledVersion(team);
    await team.owner.client.workspaces.delete({ params: { id: team.workspaceId } });
    await server.advanceClock(15);
    expect(await findTablesContaining(server, team.workspaceId)).toEqual([]);
  });

  test("removes its files and no other workspace's", async () => {
    const { mediaStorage } = server.dependencies;
    const teams = [await createTeam(server), await createTeam(server)];
    const keys = teams.map(({ workspaceId }) => `${workspaceId}/asset/original`);
    for (const key of keys) await mediaStorage.write(key, Buffer.from('photo'));
    await teams[0].owner.client.workspaces.delete({ params: { id: teams[0].workspaceId } });
    await server.waitUntilIdle();
    expect(await Promise.all(keys.map((key) => mediaStorage.getSize(key)))).toEqual([null, 5]);
  });
});

describe('deleting an account in the app', () => {
  test('leaves no row with its name or address', async () => {
    const team = await createTeam(server);
    const user = await registerUser(server, { displayName: 'Perpetua' });
    await team.owner.client.team.createInvite({
      params: { id: team.workspaceId },
      body: { email: user.email, role: 'editor' },
    });
    await user.client.team.acceptInvite({
      body: { token: await readMailedToken(server, user.email, 'invite') },
    });
    await createDraftVersion({ ...team, editor: user });
    await user.client.accounts.delete({ body: { currentPassword: PASSWORD } });
    expect(await findTablesContaining(server, user.email)).toEqual([]);
    expect(await findTablesContaining(server, 'Perpetua')).toEqual([]);
  });

  test('keeps its work, with no author', async () => {
    const team = await createTeam(server);
    const { id, text } = await createDraftVersion(team);
    await team.editor.client.accounts.delete({ body: {} });
    await server.waitUntilIdle();
    expect(await team.owner.client.versions.get({ params: { id } })).toMatchObject({
      text,
      authorId: null,
    });
  });

  test('keeps the invites to an address that it never proved', async () => {
    const { owner, workspaceId } = await createTeam(server);
    const { email, client } = await registerUser(server);
    const params = { id: workspaceId };
    await owner.client.team.createInvite({ params, body: { email, role: 'editor' } });
    await client.accounts.delete({ body: { currentPassword: PASSWORD } });
    expect((await owner.client.team.listInvites({ params })).items).toHaveLength(1);
  });

  test('needs the password', async () => {
    const { client } = await registerUser(server);
    expect(await getErrorCode(client.accounts.delete({ body: {} }))).toBe('password_incorrect');
  });

  test('is refused while the account owns a workspace', async () => {
    const { owner } = await createTeam(server);
    expect(await getErrorCode(owner.client.accounts.delete({ body: {} }))).toBe('owns_workspaces');
  });
});

describe('the deletion page', () => {
  test('answers a known and an unknown address alike', async () => {
    const { email } = await registerUser(server);
    const pages = [];
    for (const address of [email, 'nobody@example.com']) {
      const response = await submitForm(`${server.url}/delete-account`, { email: address });
      pages.push([response.status, (await response.text()).replace(address, '')]);
    }
    expect(pages[0]).toEqual(pages[1]);
  });

  test('shows a malformed address again as text', async () => {
    const response = await submitForm(`${server.url}/delete-account`, { email: '"><b>' });
    expect(response.status).toBe(400);
    expect(await response.text()).toContain('value="&#34;&#62;&#60;b&#62;"');
  });

  test('deletes on confirmation, not on loading the link', async () => {
    const { email, client } = await registerUser(server);
    const url = await requestDeletionUrl(email);
    expect((await fetch(url)).status).toBe(200);
    expect(await getErrorCode(client.accounts.get())).toBeNull();
    expect(await (await submitForm(url)).text()).toContain('Your account was deleted.');
    expect(await getErrorCode(client.accounts.get())).toBe('unauthenticated');
  });

  test('deletes the invites and guest links that were sent to the address', async () => {
    const team = await createTeam(server);
    const { campaignId } = await createDraftVersion(team);
    const { email } = await registerUser(server);
    const { client } = team.owner;
    await client.guestReviews.create({
      params: { id: campaignId },
      body: { email, guestName: 'Clara' },
    });
    await client.team.createInvite({
      params: { id: team.workspaceId },
      body: { email, role: 'editor' },
    });
    await server.waitUntilIdle();
    await submitForm(await requestDeletionUrl(email));
    expect(await findTablesContaining(server, email)).toEqual([]);
  });

  test("keeps another workspace's events whose target has the id of a deleted invite", async () => {
    const [team, otherTeam] = [await createTeam(server), await createTeam(server)];
    const userId = otherTeam.viewer.id;
    await otherTeam.owner.client.team.removeMember({
      params: { id: otherTeam.workspaceId, userId },
    });
    const { email } = await registerUser(server);
    await team.owner.client.team.createInvite({
      params: { id: team.workspaceId },
      body: { id: userId, email, role: 'editor' },
    });
    await server.waitUntilIdle();
    await submitForm(await requestDeletionUrl(email));
    const { items } = await otherTeam.owner.client.activity.list({
      params: { id: otherTeam.workspaceId },
      query: {},
    });
    expect(items.map(({ type }) => type)).toContain('member_removed');
  });

  test('deletes an owned workspace only once it is ticked', async () => {
    const { owner, viewer, workspaceId } = await createTeam(server);
    const url = await requestDeletionUrl(owner.email);
    expect((await submitForm(url)).status).toBe(409);
    expect((await viewer.client.workspaces.list()).items).toHaveLength(1);
    expect((await submitForm(url, { workspaceId })).status).toBe(200);
    expect((await viewer.client.workspaces.list()).items).toEqual([]);
  });

  test('ignores a ticked workspace that the account does not own', async () => {
    const { owner, editor, workspaceId } = await createTeam(server);
    await submitForm(await requestDeletionUrl(editor.email), { workspaceId });
    expect((await owner.client.workspaces.list()).items).toHaveLength(1);
  });

  test('says that a link has expired', async () => {
    const url = await requestDeletionUrl((await registerUser(server)).email);
    await server.advanceClock(31);
    expect(await (await submitForm(url)).text()).toContain('This link has expired.');
  });
});
