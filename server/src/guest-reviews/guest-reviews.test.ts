import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import {
  createConnection,
  createSubmittedVersion,
  createTeam,
  createUser,
} from '../../../test/support/fixtures';
import { uploadPhoto } from '../../../test/support/media';

let server;
beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

async function invite(team, campaignId, body = {}) {
  const mailOffset = server.smtpSink.messages.length;
  const review = await team.approver.client.guestReviews.create({
    params: { id: campaignId },
    body: { guestName: 'Clara', email: `${randomUUID()}@client.example`, ...body },
  });
  const mail = await vi.waitUntil(
    () => server.smtpSink.messages.slice(mailOffset).find(({ to }) => to === review.email),
    { timeout: 30_000 },
  );
  return { review, pageUrl: `${server.url}${/\/review\/[\w-]+/.exec(mail.text)[0]}` };
}

async function createFixture({ versionOptions, inviteBody } = {}) {
  const team = await createTeam(server);
  const version = await createSubmittedVersion(team, versionOptions);
  const params = { id: version.id };
  return { team, version, params, ...(await invite(team, version.campaignId, inviteBody)) };
}

async function readPage(url, init) {
  const response = await fetch(url, init);
  return { status: response.status, markup: await response.text() };
}

function postForm(pageUrl, { id, revision }, fields) {
  const form = { versionId: id, revision, commentId: randomUUID(), text: '', ...fields };
  return readPage(pageUrl, { method: 'POST', body: new URLSearchParams(form) });
}

describe('inviting a guest', () => {
  test('keeps the link out of every reply', async () => {
    const { team, version, review, pageUrl } = await createFixture();
    const { client } = team.owner;
    const replies = [
      review,
      await client.guestReviews.list({ params: { id: version.campaignId }, query: {} }),
      await client.activity.list({ params: { id: team.workspaceId }, query: {} }),
    ];
    expect(JSON.stringify(replies)).not.toContain(pageUrl.split('/').at(-1));
  });

  test("refuses a member's address, whatever its case and outer spaces", async () => {
    const { team, version } = await createFixture();
    const email = ` ${team.editor.email.toUpperCase()} `;
    await expect(invite(team, version.campaignId, { email })).rejects.toMatchObject({
      code: 'guest_is_member',
    });
  });

  test('replaces the earlier link to the same address', async () => {
    const { team, version, review, pageUrl } = await createFixture();
    const second = await invite(team, version.campaignId, { email: review.email });
    expect((await readPage(pageUrl)).markup).toContain('This link was revoked');
    expect((await readPage(second.pageUrl)).status).toBe(200);
  });

  test('keeps the link when the request is replayed', async () => {
    const { team, review, pageUrl } = await createFixture();
    await team.approver.client.guestReviews.create({
      params: { id: review.campaignId },
      body: review,
    });
    expect((await readPage(pageUrl)).status).toBe(200);
  });
});

describe('the guest page', () => {
  test('shows versions in review, and no draft, team comment or other campaign', async () => {
    const { team, version, params, pageUrl } = await createFixture();
    const { client } = team.editor;
    await client.comments.create({ params, body: { body: 'Private remark' } });
    await createSubmittedVersion(team, { text: 'Private campaign' });
    const connection = await createConnection(team, {
      network: 'manual',
      preset: 'x',
      displayName: 'Private draft',
    });
    await client.versions.create({
      params: { id: version.campaignId },
      body: { connectionId: connection.id },
    });

    const { markup } = await readPage(pageUrl);
    expect(markup).toContain(version.text);
    expect(markup).not.toContain('Private');
  });

  test('keeps text as text', async () => {
    const text = '</textarea><b>"bold"</b>';
    const { version, pageUrl } = await createFixture({
      versionOptions: { text, name: text },
      inviteBody: { guestName: text },
    });
    const { markup } = await postForm(pageUrl, version, { action: 'comment', text });
    expect(markup).toContain('&#60;b&#62;');
    expect(markup).not.toContain('<b>');
  });

  test('serves only media that is attached to a version in review', async () => {
    const team = await createTeam(server);
    const [attached, unattached] = [
      await uploadPhoto(server, team),
      await uploadPhoto(server, team),
    ];
    const version = await createSubmittedVersion(team, { assetIds: [attached.id] });
    const { pageUrl } = await invite(team, version.campaignId);
    const getStatus = async ({ id }) => (await readPage(`${pageUrl}/media/${id}/content`)).status;
    expect([await getStatus(attached), await getStatus(unattached)]).toEqual([200, 404]);
  });

  test.each(['approved', 'changes_requested'])("records %s in the guest's name", async (action) => {
    const { team, version, params, pageUrl } = await createFixture();
    await postForm(pageUrl, version, { action, text: 'One\r\nTwo' });
    const { approvals } = await team.editor.client.versions.getHistory({ params });
    expect(approvals).toMatchObject([
      { decision: action, approverId: null, approverName: 'Clara', note: 'One\nTwo' },
    ]);
  });

  test('adds one comment when a form is sent twice', async () => {
    const { team, version, params, pageUrl } = await createFixture();
    const fields = { action: 'comment', text: 'Lovely', commentId: randomUUID() };
    await postForm(pageUrl, version, fields);
    await postForm(pageUrl, version, fields);
    const { items } = await team.editor.client.comments.list({ params, query: {} });
    expect(items).toMatchObject([{ body: 'Lovely', authorName: 'Clara', isFromGuest: true }]);
  });

  test('refuses a decision on an older revision and keeps the typed note', async () => {
    const { team, version, params, pageUrl } = await createFixture();
    await team.editor.client.versions.update({
      params,
      body: { text: 'Changed', baseRevision: version.revision, updatedAt: server.clock.now() },
    });
    const page = await postForm(pageUrl, version, { action: 'approved', text: 'My note' });
    expect(page).toEqual({ status: 409, markup: expect.stringContaining('My note</textarea>') });
  });

  test('stores one decision when a guest and a member decide at once', async () => {
    const { team, version, params, pageUrl } = await createFixture();
    const { client } = team.approver;
    await Promise.allSettled([
      postForm(pageUrl, version, { action: 'changes_requested' }),
      client.versions.decide({
        params,
        body: { decision: 'approved', revision: version.revision },
      }),
    ]);
    expect((await client.versions.getHistory({ params })).approvals).toHaveLength(1);
  });

  test('refuses a version of another campaign', async () => {
    const { team, pageUrl } = await createFixture();
    const otherVersion = await createSubmittedVersion(team);
    expect((await postForm(pageUrl, otherVersion, { action: 'approved' })).status).toBe(404);
  });

  test.each([
    ['an empty comment', { action: 'comment', text: ' ' }],
    ['a NUL character', { action: 'comment', text: 'a\0' }],
    ['a note over the limit', { action: 'approved', text: 'a'.repeat(5_001) }],
    ['an unknown action', { action: 'publish' }],
    ['a malformed revision', { action: 'approved', revision: '1e99' }],
  ])('answers %s with an error page', async (_name, fields) => {
    const { version, pageUrl } = await createFixture();
    expect(await postForm(pageUrl, version, fields)).toEqual({
      status: 400,
      markup: expect.stringContaining('<!doctype html>'),
    });
  });
});

describe('a link that no longer works', () => {
  const getMemberParams = (team) => ({ id: team.workspaceId, userId: team.approver.id });
  const insertMembership = (team, userId, role) =>
    server.database
      .insertInto('memberships')
      .values({ workspaceId: team.workspaceId, userId, role, createdAt: server.clock.now() })
      .execute();

  async function expectRefusal({ pageUrl, version }, expectedText) {
    const { markup } = await postForm(pageUrl, version, { action: 'approved' });
    expect(markup).toContain(expectedText);
    expect((await readPage(pageUrl)).markup).not.toContain(version.text);
  }

  test('is not found when the token is unknown', async () => {
    expect((await readPage(`${server.url}/review/unknown`)).status).toBe(404);
  });

  test('stops when it is revoked', async () => {
    const fixture = await createFixture();
    await fixture.team.owner.client.guestReviews.revoke({ params: { id: fixture.review.id } });
    await expectRefusal(fixture, 'This link was revoked');
  });

  test('stops for good when its inviter is removed', async () => {
    const fixture = await createFixture();
    const { team } = fixture;
    await team.owner.client.team.removeMember({ params: getMemberParams(team) });
    await insertMembership(team, team.approver.id, 'approver');
    await expectRefusal(fixture, 'This link was revoked');
  });

  test('stops when its inviter can no longer decide', async () => {
    const fixture = await createFixture();
    const { team } = fixture;
    await team.owner.client.team.changeRole({
      params: getMemberParams(team),
      body: { role: 'editor' },
    });
    await expectRefusal(fixture, 'This link was revoked');
  });

  test('stays stopped when its inviter can decide again', async () => {
    const fixture = await createFixture();
    const { team } = fixture;
    for (const role of ['editor', 'approver']) {
      await team.owner.client.team.changeRole({ params: getMemberParams(team), body: { role } });
    }
    await expectRefusal(fixture, 'This link was revoked');
  });

  test("stops when its address becomes a member's", async () => {
    const user = await createUser(server);
    const fixture = await createFixture({ inviteBody: { email: user.email } });
    await insertMembership(fixture.team, user.id, 'editor');
    await expectRefusal(fixture, 'This link was revoked');
  });

  test('expires after 14 days', async () => {
    const fixture = await createFixture();
    await server.advanceClock(14 * 24 * 60);
    await expectRefusal(fixture, 'This link has expired');
  });
});
