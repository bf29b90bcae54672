import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import {
  createApprovedVersion,
  createDraftVersion,
  createScheduledVersion,
} from '../support/fixtures';
import { describeContract } from './support/backends';

describeContract('campaigns', (backend) => {
  let team;
  let client;

  beforeEach(async () => {
    team = await backend.createTeam();
    client = team.editor.client;
  });

  const createCampaign = (body) =>
    client.campaigns.create({ params: { id: team.workspaceId }, body });
  const listCampaigns = (query = {}) =>
    client.campaigns.list({ params: { id: team.workspaceId }, query });
  const listNames = async (query) => (await listCampaigns(query)).items.map(({ name }) => name);

  test('a created campaign reads back with its idea', async () => {
    const idea = { name: 'Launch', ideaTitle: 'Back', ideaBody: 'Café <b>&</b> 新作 ☕' };
    const { id } = await createCampaign(idea);
    expect(await client.campaigns.get({ params: { id } })).toMatchObject(idea);
  });

  test('two creates with one id make one campaign', async () => {
    const body = { id: randomUUID(), name: 'Launch' };
    await Promise.all([createCampaign(body), createCampaign(body)]);
    expect(await listNames()).toEqual(['Launch']);
  });

  test('a blank name is refused', async () => {
    await expect(createCampaign({ name: '  ' })).rejects.toMatchObject({
      code: 'invalid_request',
      details: { field: 'name' },
    });
  });

  test('a viewer cannot create one', async () => {
    const request = team.viewer.client.campaigns.create({
      params: { id: team.workspaceId },
      body: { name: 'Launch' },
    });
    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('pages cover every campaign once', async () => {
    const names = ['A', 'B', 'C', 'D', 'E'];
    for (const name of names) await createCampaign({ name });
    const firstPage = await listCampaigns({ limit: 3 });
    const secondPage = await listCampaigns({ limit: 3, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name).sort()).toEqual(names);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('search ignores case and takes wildcards literally', async () => {
    await createCampaign({ name: 'Sale: 50% OFF' });
    await createCampaign({ name: 'Sale: 500 off' });
    expect(await listNames({ search: '0% off' })).toEqual(['Sale: 50% OFF']);
  });

  test('the status filter keeps campaigns with a version in that status', async () => {
    await createDraftVersion(team, { name: 'Drafted' });
    await createApprovedVersion(team, { name: 'Approved' });
    expect(await listNames({ status: 'approved' })).toEqual(['Approved']);
  });

  test('a row has its status counts and next date', async () => {
    const { campaignId, connectionId, scheduledAt } = await createScheduledVersion(team);
    await client.versions.create({ params: { id: campaignId }, body: { connectionId } });
    const [campaign] = (await listCampaigns()).items;
    expect(campaign).toMatchObject({
      statusCounts: { draft: 1, scheduled: 1 },
      nextScheduledAt: scheduledAt,
    });
  });

  test('editing the idea leaves its versions alone', async () => {
    const { id, campaignId, text } = await createDraftVersion(team);
    await client.campaigns.update({ params: { id: campaignId }, body: { ideaBody: 'Rewritten' } });
    expect((await client.versions.get({ params: { id } })).text).toBe(text);
  });

  test('an edit keeps the fields that it does not name', async () => {
    const { id } = await createCampaign({ name: 'Launch', ideaBody: 'Body' });
    expect(
      await client.campaigns.update({
        params: { id },
        body: { name: 'Relaunch', ideaBody: undefined },
      }),
    ).toMatchObject({ name: 'Relaunch', ideaBody: 'Body' });
  });

  test('a duplicate holds the versions as drafts without times', async () => {
    const { campaignId, text } = await createScheduledVersion(team);
    const copy = await client.campaigns.duplicate({
      params: { id: campaignId },
      body: { name: 'Copy' },
    });
    const { items } = await client.versions.listByCampaign({ params: { id: copy.id }, query: {} });
    expect(items).toMatchObject([{ status: 'draft', excerpt: text, scheduledAt: null }]);
  });

  test('a replayed duplicate adds no versions', async () => {
    const { campaignId } = await createDraftVersion(team);
    const request = { params: { id: campaignId }, body: { id: randomUUID(), name: 'Copy' } };
    await client.campaigns.duplicate(request);
    expect((await client.campaigns.duplicate(request)).statusCounts).toEqual({ draft: 1 });
  });

  test('deleting a campaign deletes its versions', async () => {
    const { id, campaignId } = await createDraftVersion(team);
    await client.campaigns.delete({ params: { id: campaignId } });
    await expect(client.versions.get({ params: { id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('deleting a campaign deletes its pending jobs', async () => {
    const { campaignId } = await createScheduledVersion(team);
    await client.campaigns.delete({ params: { id: campaignId } });
    await team.advanceClock(15);
    expect((await client.jobs.list({ params: { id: team.workspaceId }, query: {} })).items).toEqual(
      [],
    );
  });
});
