import { randomUUID } from 'node:crypto';

import { addMilliseconds, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { beforeEach, expect, test } from 'vitest';

import {
  createApprovedVersion,
  createDraftVersion,
  createScheduledVersion,
  createSubmittedVersion,
} from '../support/fixtures';
import { describeContract } from './support/backends';

describeContract('versions', (backend) => {
  let team;
  let client;

  beforeEach(async () => {
    team = await backend.createTeam();
    client = team.editor.client;
  });

  const getTime = (minutes) => addMilliseconds(team.clock.now(), minutes * MINUTE_MS);
  const edit = ({ id, revision }, fields) =>
    client.versions.update({
      params: { id },
      body: { baseRevision: revision, updatedAt: getTime(0), ...fields },
    });
  const decide = ({ id, revision }, fields = {}, member = team.approver) =>
    member.client.versions.decide({
      params: { id },
      body: { decision: 'approved', revision, ...fields },
    });
  const getHistory = ({ id }) => client.versions.getHistory({ params: { id } });
  const listJobs = async () =>
    (await client.jobs.list({ params: { id: team.workspaceId }, query: {} })).items;

  test("a new version is a draft with the idea's body", async () => {
    expect(await createDraftVersion(team, { text: 'The idea' })).toMatchObject({
      status: 'draft',
      text: 'The idea',
      revision: 1,
      authorId: team.editor.id,
    });
  });

  test('two creates with one id make one version', async () => {
    const { campaignId, connectionId } = await createDraftVersion(team);
    const request = { params: { id: campaignId }, body: { id: randomUUID(), connectionId } };
    await Promise.all([client.versions.create(request), client.versions.create(request)]);
    expect((await client.campaigns.get({ params: { id: campaignId } })).statusCounts).toEqual({
      draft: 2,
    });
  });

  test('text over the limit cannot be submitted', async () => {
    const { id } = await createDraftVersion(team, { text: 'a'.repeat(501) });
    await expect(client.versions.submit({ params: { id } })).rejects.toMatchObject({
      code: 'version_invalid',
    });
  });

  test('a submitted version is in the review list', async () => {
    const { id } = await createSubmittedVersion(team, { name: 'Launch' });
    const { items } = await client.versions.listByStatus({
      params: { id: team.workspaceId },
      query: { status: 'in_review' },
    });
    expect(items).toMatchObject([{ id, campaignName: 'Launch' }]);
  });

  test('a request for changes keeps its note', async () => {
    const version = await createSubmittedVersion(team);
    await decide(version, { decision: 'changes_requested', note: 'Shorter, please' });
    expect((await getHistory(version)).approvals).toMatchObject([
      { decision: 'changes_requested', note: 'Shorter, please', revision: 1 },
    ]);
  });

  test('a decision on a revision that was since edited is refused', async () => {
    const version = await createSubmittedVersion(team);
    await edit(version, { text: 'Changed in review' });
    await expect(decide(version)).rejects.toMatchObject({ code: 'stale_revision' });
  });

  test('two reviewers deciding at once produce one decision', async () => {
    const version = await createSubmittedVersion(team);
    await Promise.allSettled([
      decide(version),
      decide(version, { decision: 'changes_requested' }, team.owner),
    ]);
    expect((await getHistory(version)).approvals).toHaveLength(1);
  });

  test('the approved content stays in the history after an edit', async () => {
    const version = await createApprovedVersion(team, { text: 'Approved text' });
    await edit(version, { text: 'Changed' });
    expect((await getHistory(version)).snapshots).toMatchObject([
      { revision: 1, text: 'Approved text' },
    ]);
  });

  test('editing a scheduled version cancels its job', async () => {
    const { version } = await edit(await createScheduledVersion(team), { text: 'Changed' });
    expect(version.status).toBe('draft');
    expect(await listJobs()).toEqual([]);
  });

  test('scheduling again moves the one job', async () => {
    const { id } = await createScheduledVersion(team);
    const scheduledAt = getTime(90);
    await client.versions.schedule({ params: { id }, body: { scheduledAt } });
    expect(await listJobs()).toMatchObject([{ state: 'queued', runAt: scheduledAt }]);
  });

  test('a time with an offset is stored in UTC', async () => {
    const { id } = await createApprovedVersion(team);
    const version = await client.versions.schedule({
      params: { id },
      body: { scheduledAt: '2099-03-15T11:10:00+05:30' },
    });
    expect(version.scheduledAt).toBe('2099-03-15T05:40:00.000Z');
  });

  test('an unscheduled version stays approved past its time', async () => {
    const { id } = await createScheduledVersion(team);
    await client.versions.unschedule({ params: { id } });
    await team.advanceClock(15);
    expect((await client.versions.get({ params: { id } })).status).toBe('approved');
  });

  test('a losing edit that is replayed is kept once', async () => {
    const version = await createDraftVersion(team);
    await edit(version, { text: 'Newer' });
    const losingEdit = { text: 'Older', updatedAt: getTime(-60) };
    await edit(version, losingEdit);
    expect(await edit(version, losingEdit)).toMatchObject({
      version: { text: 'Newer' },
      isServerCopyNewer: true,
    });
    expect((await getHistory(version)).snapshots).toMatchObject([
      { reason: 'conflict', text: 'Older' },
    ]);
  });

  test('a restore keeps the draft that it replaces', async () => {
    const version = await createDraftVersion(team, { text: 'Unsubmitted draft' });
    await edit(version, { text: 'Earlier wording', isRestore: true });
    expect((await getHistory(version)).snapshots).toMatchObject([
      { reason: 'restore', text: 'Unsubmitted draft' },
    ]);
  });

  test('deleting a version deletes its job', async () => {
    const { id } = await createScheduledVersion(team);
    await client.versions.delete({ params: { id } });
    expect(await listJobs()).toEqual([]);
  });

  test('a replayed comment is listed once', async () => {
    const { id } = await createDraftVersion(team);
    const request = { params: { id }, body: { id: randomUUID(), body: 'Lead with the toffee?' } };
    await Promise.all([
      team.approver.client.comments.create(request),
      team.approver.client.comments.create(request),
    ]);
    expect((await client.comments.list({ params: { id }, query: {} })).items).toMatchObject([
      { body: 'Lead with the toffee?', authorId: team.approver.id },
    ]);
  });

  test("pages cover each of a version's comments once", async () => {
    const params = { id: (await createDraftVersion(team)).id };
    const bodies = ['A', 'B', 'C'];
    for (const body of bodies) await client.comments.create({ params, body: { body } });
    const listPage = (cursor) => client.comments.list({ params, query: { limit: 2, cursor } });
    const firstPage = await listPage();
    const secondPage = await listPage(firstPage.nextCursor);
    expect([...firstPage.items, ...secondPage.items].map(({ body }) => body).sort()).toEqual(
      bodies,
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('a comment can be resolved', async () => {
    const { id } = await createDraftVersion(team);
    const comment = await client.comments.create({ params: { id }, body: { body: 'Typo' } });
    expect(
      (await client.comments.update({ params: { id: comment.id }, body: { resolved: true } }))
        .resolved,
    ).toBe(true);
  });

  test('a comment mentions only members', async () => {
    const { id } = await createDraftVersion(team);
    const comment = await client.comments.create({
      params: { id },
      body: { body: 'Look', mentionedUserIds: [team.owner.id, randomUUID()] },
    });
    expect(comment.mentionedUserIds).toEqual([team.owner.id]);
  });

  test('a comment past 5,000 characters is refused with the limit', async () => {
    const { id } = await createDraftVersion(team);
    await expect(
      client.comments.create({ params: { id }, body: { body: 'a'.repeat(5_001) } }),
    ).rejects.toMatchObject({ details: { limit: 5_000 } });
  });
});
