import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDemoTeam } from '../support/demo-team';
import { fillField, pressButton, renderApp } from '../support/render-app';

const findCampaignRow = (name) => screen.findByRole('button', { name: new RegExp(`^${name},`) });
const queryCampaignRow = (name) => screen.queryByRole('button', { name: new RegExp(`^${name},`) });

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** A demo with two connections, a campaign with a draft and a campaign with no version. */
async function openFilledDemo(demoRole = 'owner') {
  const { owner, services, workspaceId } = await createDemoTeam();
  const { client } = owner;
  const params = { id: workspaceId };
  const connection = await client.connections.create({
    params,
    body: { network: 'manual', preset: 'instagram', displayName: '@emberlark' },
  });
  await client.connections.create({
    params,
    body: { network: 'manual', preset: 'tiktok', displayName: '@kitefoot' },
  });
  const launch = await client.campaigns.create({
    params,
    body: { name: 'Winter launch', ideaBody: 'The roast is back.' },
  });
  await client.versions.create({
    params: { id: launch.id },
    body: { connectionId: connection.id },
  });
  const school = await client.campaigns.create({ params, body: { name: 'Brew school' } });
  return { app: await renderApp({ services, demoRole }), launch, school };
}

test('acceptance check 1: a demo campaign needs no account and survives a restart', async () => {
  const app = await renderApp();
  await pressButton('Try demo');
  expect(await screen.findByText('Create your first idea')).toBeOnTheScreen();

  await pressButton('New idea');
  await fillField('Campaign name', 'Spring menu');
  await pressButton('Create campaign');
  await screen.findByText('No versions yet');
  await pressButton('Back');
  expect(await findCampaignRow('Spring menu')).toBeOnTheScreen();

  await app.restart();
  expect(await findCampaignRow('Spring menu')).toBeOnTheScreen();
  expect(app.services.state.token).toBeNull();
});

test('an idea with no name shows the error beside the field and keeps its text', async () => {
  await renderApp({ demoRole: 'owner' });
  await pressButton('New idea');
  await fillField('Idea', 'Strawberry tarts');
  await pressButton('Create campaign');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Idea')).toHaveDisplayValue('Strawberry tarts');
});

test('closing the composer asks before it discards typed text', async () => {
  await renderApp({ demoRole: 'owner' });
  await pressButton('New idea');
  await fillField('Idea', 'Strawberry tarts');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Idea')).toHaveDisplayValue('Strawberry tarts');
});

test('the status filter keeps the campaigns with a version in that status', async () => {
  await openFilledDemo();
  await findCampaignRow('Brew school');
  await pressButton('Status');
  await pressControl('radio', 'Draft');

  await findCampaignRow('Winter launch');
  await waitFor(() => expect(queryCampaignRow('Brew school')).toBeNull());
});

test('a search with no match offers to clear it', async () => {
  await openFilledDemo();
  await pressButton('Search');
  await fillField('Search campaigns', 'Summer');
  await pressButton('Clear filters');

  expect(await findCampaignRow('Brew school')).toBeOnTheScreen();
});

test('Add version creates one draft for each selected connection', async () => {
  const { app, school } = await openFilledDemo();
  await app.navigate('CampaignDetail', { campaignId: school.id });
  await pressButton('Add version');
  await pressControl('checkbox', /^Instagram/);
  await pressControl('checkbox', /^TikTok/);
  await pressButton('Add 2 versions');

  expect(
    await screen.findByRole('button', { name: /^Instagram, @emberlark, Draft/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^TikTok, @kitefoot, Draft/ })).toBeOnTheScreen();
});

test('the only connection of a workspace is selected in Add version', async () => {
  const { owner, services, workspaceId } = await createDemoTeam();
  const params = { id: workspaceId };
  await owner.client.connections.create({
    params,
    body: { network: 'manual', preset: 'tiktok', displayName: '@kitefoot' },
  });
  const campaign = await owner.client.campaigns.create({ params, body: { name: 'Brew school' } });
  const app = await renderApp({ services, demoRole: 'owner' });
  await app.navigate('CampaignDetail', { campaignId: campaign.id });
  await pressButton('Add version');

  expect(await screen.findByRole('checkbox', { name: /^TikTok/, checked: true })).toBeOnTheScreen();
});

test('a connection added from Add version is selected on return', async () => {
  const { app, school } = await openFilledDemo();
  await app.navigate('CampaignDetail', { campaignId: school.id });
  await pressButton('Add version');
  await pressButton('Add connection');
  await pressButton(/^Mastodon/);
  await fillField('Account name', '@emberlark');
  await pressButton('Add connection');

  expect(
    await screen.findByRole('checkbox', { name: /^Mastodon/, checked: true }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
});

test('an edited idea shows on Campaign detail', async () => {
  const { app, launch } = await openFilledDemo();
  await app.navigate('CampaignDetail', { campaignId: launch.id });
  await pressButton('More actions');
  await pressButton('Edit idea');
  await fillField('Idea', 'The roast is back on Friday.');
  await pressButton('Save');

  expect(await screen.findByText('The roast is back on Friday.')).toBeOnTheScreen();
});

test('Duplicate opens the copy', async () => {
  const { app, launch } = await openFilledDemo();
  await app.navigate('CampaignDetail', { campaignId: launch.id });
  await pressButton('More actions');
  await pressButton('Duplicate');

  expect(await screen.findAllByText('Winter launch (copy)')).not.toHaveLength(0);
  expect(app.getCurrentRoute().params.campaignId).not.toBe(launch.id);
});

test('a campaign leaves the list after its deletion is confirmed', async () => {
  const { app, launch } = await openFilledDemo();
  await app.navigate('CampaignDetail', { campaignId: launch.id });
  await pressButton('More actions');
  await pressButton('Delete campaign');
  await pressButton('Delete');

  await findCampaignRow('Brew school');
  await waitFor(() => expect(queryCampaignRow('Winter launch')).toBeNull());
});

test('a viewer is offered no editing action', async () => {
  await openFilledDemo('viewer');
  const row = await findCampaignRow('Winter launch');
  expect(screen.queryByRole('button', { name: 'New idea' })).toBeNull();

  await act(async () => fireEvent.press(row));
  await screen.findByText('The roast is back.');
  expect(screen.queryByRole('button', { name: /Add version|More actions/ })).toBeNull();
});
