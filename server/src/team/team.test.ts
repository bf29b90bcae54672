import { randomUUID } from 'node:crypto';

import { MAX_TEAM_SIZE } from '@yonkoma/domain/team/schemas';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import {
  createClient,
  createEmail,
  getErrorCode,
  PASSWORD,
  registerUser,
} from '../../../test/support/accounts';
import { createDraftVersion, createTeam, createUser } from '../../../test/support/fixtures';
import { listMail, readMailedToken } from '../../../test/support/mail';

const MINUTES_PER_DAY = 24 * 60;

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

function createInvite(team, email, fields = {}) {
  return team.owner.client.team.createInvite({
    params: { id: team.workspaceId },
    body: { email, role: 'editor', ...fields },
  });
}

/** A team, a user outside it, and that user's pending invite. */
async function createInvitedUser() {
  const team = await createTeam(server);
  const user = await createUser(server);
  const invite = await createInvite(team, user.email);
  return { team, user, invite, token: await readMailedToken(server, user.email, 'invite') };
}

const acceptInvite = (user, token) => user.client.team.acceptInvite({ body: { token } });

async function listRoles({ viewer, workspaceId }) {
  const { items } = await viewer.client.team.listMembers({ params: { id: workspaceId } });
  return Object.fromEntries(items.map(({ displayName, role }) => [displayName, role]));
}

describe('invites', () => {
  test('lets a newcomer register and join with the invited role', async () => {
    const team = await createTeam(server);
    const email = createEmail();
    await createInvite(team, ` ${email.toUpperCase()} `, { role: 'approver' });
    const token = await readMailedToken(server, email, 'invite');
    expect(await createClient(server).accounts.previewInvite({ body: { token } })).toEqual({
      workspaceName: 'Northlight Studio',
      invitedEmail: email,
      role: 'approver',
    });
    const workspace = await acceptInvite(await registerUser(server, { email }), token);
    expect(workspace).toMatchObject({ id: team.workspaceId, role: 'approver' });
  });

  test('proves the address, so a later magic link keeps the password', async () => {
    const { email, ...user } = await registerUser(server);
    await createInvite(await createTeam(server), email);
    await acceptInvite(user, await readMailedToken(server, email, 'invite'));
    const { accounts } = createClient(server);
    await accounts.requestMagicLink({ body: { email } });
    await accounts.redeemMagicLink({
      body: { token: await readMailedToken(server, email, 'magic-link') },
    });
    expect(await getErrorCode(accounts.login({ body: { email, password: PASSWORD } }))).toBeNull();
  });

  test('refuses another address and stays usable', async () => {
    const { user, token } = await createInvitedUser();
    expect(await getErrorCode(acceptInvite(await createUser(server), token))).toBe(
      'invite_for_other_address',
    );
    expect(await getErrorCode(acceptInvite(user, token))).toBeNull();
  });

  test('is accepted once when two requests race', async () => {
    const { user, token } = await createInvitedUser();
    const codes = await Promise.all(
      [token, token].map((each) => getErrorCode(acceptInvite(user, each))),
    );
    expect(codes.toSorted()).toEqual(['link_used', null]);
  });

  test('says that a revoked link was revoked', async () => {
    const { team, user, invite, token } = await createInvitedUser();
    await team.owner.client.team.revokeInvite({ params: { id: invite.id } });
    expect(await getErrorCode(acceptInvite(user, token))).toBe('link_revoked');
  });

  test('expires after 7 days', async () => {
    const { user, token } = await createInvitedUser();
    await server.advanceClock(7 * MINUTES_PER_DAY + 1);
    expect(await getErrorCode(acceptInvite(user, token))).toBe('link_expired');
  });

  test('replaces an expired link at a resend', async () => {
    const { team, user, invite, token } = await createInvitedUser();
    await server.advanceClock(7 * MINUTES_PER_DAY + 1);
    await team.owner.client.team.resendInvite({ params: { id: invite.id } });
    expect(await getErrorCode(acceptInvite(user, token))).toBe('link_replaced');
    const newToken = await readMailedToken(server, user.email, 'invite');
    expect(await getErrorCode(acceptInvite(user, newToken))).toBeNull();
  });

  test('lists only the pending ones', async () => {
    const { team, user, token } = await createInvitedUser();
    await acceptInvite(user, token);
    const pendingInvite = await createInvite(team, createEmail());
    const { items } = await team.owner.client.team.listInvites({
      params: { id: team.workspaceId },
    });
    expect(items).toEqual([pendingInvite]);
  });

  test('mails once when a create is replayed', async () => {
    const team = await createTeam(server);
    const email = createEmail();
    const id = randomUUID();
    await Promise.all([createInvite(team, email, { id }), createInvite(team, email, { id })]);
    expect(await listMail(server, email)).toHaveLength(1);
  });

  test("refuses a member's address", async () => {
    const team = await createTeam(server);
    expect(await getErrorCode(createInvite(team, team.editor.email))).toBe('already_member');
  });

  test('refuses an address that is already invited', async () => {
    const { team, user } = await createInvitedUser();
    expect(await getErrorCode(createInvite(team, user.email))).toBe('already_invited');
  });

  test('refuses the role of owner', async () => {
    const team = await createTeam(server);
    expect(await getErrorCode(createInvite(team, createEmail(), { role: 'owner' }))).toBe(
      'invalid_request',
    );
  });

  test('refuses an invite past the size of a team', async () => {
    const { team, invite } = await createInvitedUser();
    const rows = Array.from({ length: MAX_TEAM_SIZE - 5 }, () => ({
      ...invite,
      id: randomUUID(),
      invitedEmail: createEmail(),
      tokenHash: randomUUID(),
      replacedTokenHashes: [],
    }));
    await server.database.insertInto('invites').values(rows).execute();
    expect(await getErrorCode(createInvite(team, createEmail()))).toBe('team_full');
  });
});

describe('members', () => {
  test('applies a changed role at once', async () => {
    const team = await createTeam(server);
    await team.owner.client.team.changeRole({
      params: { id: team.workspaceId, userId: team.editor.id },
      body: { role: 'viewer' },
    });
    expect(await getErrorCode(createDraftVersion(team))).toBe('forbidden');
  });

  test('keeps the work of a removed member', async () => {
    const team = await createTeam(server);
    const { id } = await createDraftVersion(team);
    await team.owner.client.team.removeMember({
      params: { id: team.workspaceId, userId: team.editor.id },
    });
    expect(await team.owner.client.versions.get({ params: { id } })).toMatchObject({
      authorId: team.editor.id,
    });
  });

  test('stops the calendar feed of a member who leaves', async () => {
    const { viewer, workspaceId } = await createTeam(server);
    const { url } = await viewer.client.calendar.createFeed({ params: { id: workspaceId } });
    await viewer.client.team.leave({ params: { id: workspaceId } });
    expect((await fetch(url)).status).toBe(404);
  });

  test('never leaves a workspace without its owner', async () => {
    const { owner, workspaceId } = await createTeam(server);
    const params = { id: workspaceId, userId: owner.id };
    const codes = await Promise.all(
      [
        owner.client.team.leave({ params: { id: workspaceId } }),
        owner.client.team.removeMember({ params }),
        owner.client.team.changeRole({ params, body: { role: 'viewer' } }),
      ].map(getErrorCode),
    );
    expect(codes).toEqual(Array(3).fill('owner_must_transfer'));
  });

  test('does not find a user of another workspace', async () => {
    const { owner, workspaceId } = await createTeam(server);
    const { id: userId } = (await createTeam(server)).editor;
    const codes = await Promise.all(
      [
        owner.client.team.removeMember({ params: { id: workspaceId, userId } }),
        owner.client.workspaces.transfer({ params: { id: workspaceId }, body: { userId } }),
      ].map(getErrorCode),
    );
    expect(codes).toEqual(['not_found', 'not_found']);
  });
});

describe('workspaces', () => {
  const body = { name: 'Studio', defaultLocale: 'en', timeZone: 'Asia/Tokyo' };

  test('creates one workspace when a create is replayed', async () => {
    const { client } = await createUser(server);
    const request = { body: { ...body, id: randomUUID() } };
    await Promise.all([client.workspaces.create(request), client.workspaces.create(request)]);
    expect((await client.workspaces.list()).items).toMatchObject([{ ...body, role: 'owner' }]);
  });

  test("refuses the id of someone else's workspace", async () => {
    const { workspaceId, editor } = await createTeam(server);
    const request = editor.client.workspaces.create({ body: { ...body, id: workspaceId } });
    expect(await getErrorCode(request)).toBe('id_conflict');
  });

  test('makes the previous owner an editor at a transfer', async () => {
    const team = await createTeam(server);
    const workspace = await team.owner.client.workspaces.transfer({
      params: { id: team.workspaceId },
      body: { userId: team.approver.id },
    });
    expect(workspace).toMatchObject({ ownerId: team.approver.id, role: 'editor' });
    expect(await listRoles(team)).toMatchObject({ Mika: 'editor', Noor: 'owner' });
  });

  test('has one owner after two transfers race', async () => {
    const team = await createTeam(server);
    const codes = await Promise.all(
      [team.editor, team.approver].map(({ id: userId }) =>
        getErrorCode(
          team.owner.client.workspaces.transfer({
            params: { id: team.workspaceId },
            body: { userId },
          }),
        ),
      ),
    );
    expect(codes.toSorted()).toEqual(['forbidden', null]);
    expect(Object.values(await listRoles(team)).filter((role) => role === 'owner')).toHaveLength(1);
  });
});
