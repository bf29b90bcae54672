import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDraftVersion, createSubmittedVersion } from '../support/fixtures';
import { fillField, pressButton, renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';
import { uploadSamplePhoto } from '../support/upload-sample-photo';

let server;
let team;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());
beforeEach(async () => {
  team = await server.createTeam();
});

function moveToBackground() {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  });
}

/** `reopen` ends the app in the background, starts it and opens the same screen again. */
async function openScreen(name, params, user = team.owner) {
  const app = await renderApp({ server, user, workspaceId: team.workspaceId });
  await app.navigate(name, params);
  async function reopen() {
    await moveToBackground();
    await app.restart();
    await app.navigate(name, params);
  }
  return { ...app, reopen };
}

async function openReview() {
  return openScreen('VersionEditor', { versionId: (await createSubmittedVersion(team)).id });
}

function createBrand(name = 'Emberlark') {
  return team.owner.client.brands.create({ params: { id: team.workspaceId }, body: { name } });
}

function expectField(label, value) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(value));
}

async function listStoredInputs({ services }) {
  await moveToBackground();
  return [...services.storage.entries].filter(([key]) => key.startsWith('unsaved/'));
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a comment shows again after a restart', async () => {
  const app = await openReview();
  await fillField('Add a comment', 'Half a comment');
  await app.reopen();
  await expectField('Add a comment', 'Half a comment');
});

test('a restored note is kept when its version closes before the note was shown', async () => {
  const { id: versionId } = await createSubmittedVersion(team);
  const app = await openScreen('VersionEditor', { versionId });
  await pressButton('Request changes');
  await fillField('What should change?', 'Name the price');
  await app.reopen();
  await screen.findByLabelText('Request changes');
  await pressButton('Back');

  expect(app.getCurrentRoute().name).toBe('Campaigns');
  await app.navigate('VersionEditor', { versionId });
  await pressButton('Request changes');
  await expectField('What should change?', 'Name the price');
});

test('sending a comment deletes its input', async () => {
  const app = await openReview();
  await fillField('Add a comment', 'A comment');
  await pressButton('Send comment');
  await expectField('Add a comment', '');
  expect(await listStoredInputs(app)).toEqual([]);
});

test('sending a note deletes its input', async () => {
  const app = await openReview();
  await pressButton('Request changes');
  await fillField('What should change?', 'A note');
  await pressButton('Send request');
  await screen.findByLabelText('Status: Changes requested');
  expect(await listStoredInputs(app)).toEqual([]);
});

test('one Discard deletes both the comment and the note', async () => {
  const app = await openReview();
  await fillField('Add a comment', 'A comment');
  await pressButton('Request changes');
  await fillField('What should change?', 'A note');
  await pressButton('Close');
  expect(await listStoredInputs(app)).toHaveLength(2);

  await pressButton('Back');
  await pressButton('Discard');
  expect(await listStoredInputs(app)).toEqual([]);
});

test('Discard deletes a form', async () => {
  const app = await openScreen('IdeaEditor');
  await fillField('Idea', 'Half an idea');
  await pressButton('Close');
  await pressButton('Discard');
  expect(await listStoredInputs(app)).toEqual([]);
});

test('a new idea that was sent just before a kill is not created twice', async () => {
  const app = await openScreen('IdeaEditor');
  await fillField('Campaign name', 'Spring menu');
  const [[key, entry]] = await listStoredInputs(app);
  await pressButton('Create campaign');
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('CampaignDetail'));
  app.services.storage.entries.set(key, entry);

  await app.reopen();
  await pressButton('Create campaign');
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('CampaignDetail'));
  const params = { id: team.workspaceId };
  const { items } = await team.owner.client.campaigns.list({ params, query: {} });
  expect(items.map(({ name }) => name)).toEqual(['Spring menu']);
});

test('saving a restored idea keeps the field that a teammate changed meanwhile', async () => {
  const { campaignId } = await createDraftVersion(team);
  const { campaigns } = team.editor.client;
  const params = { id: campaignId };
  const app = await openScreen('IdeaEditor', { campaignId });
  await fillField('Idea', 'My text');
  await campaigns.update({ params, body: { ideaTitle: 'Their title' } });

  await app.reopen();
  await pressButton('Save');
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Campaigns'));
  expect(await campaigns.get({ params })).toMatchObject({
    ideaTitle: 'Their title',
    ideaBody: 'My text',
  });
});

test('a restored idea can be saved after its brand was deleted', async () => {
  const { id } = await createBrand('Emberlark');
  await createBrand('Kitefoot');
  const app = await openScreen('IdeaEditor');
  await fillField('Campaign name', 'Spring menu');
  await pressButton('Brand: No brand');
  fireEvent.press(await screen.findByRole('radio', { name: 'Emberlark' }));
  await screen.findByLabelText('Brand: Emberlark');
  await team.owner.client.brands.delete({ params: { id } });

  await app.reopen();
  await screen.findByLabelText('Brand: No brand');
  await pressButton('Create campaign');
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('CampaignDetail'));
});

test("a brand's tone notes and new hashtag group show again after a restart", async () => {
  const app = await openScreen('BrandEditor', { brandId: (await createBrand()).id });
  await fillField('Tone of voice', 'Warm and plain');
  await pressButton('Add group');
  await fillField('Hashtags', '#coffee');
  await app.reopen();
  await expectField('Tone of voice', 'Warm and plain');
  await expectField('Hashtags', '#coffee');
});

test('saving a restored brand keeps the name that was changed on another phone', async () => {
  const { brands } = team.owner.client;
  const params = { id: (await createBrand()).id };
  const app = await openScreen('BrandEditor', { brandId: params.id });
  await fillField('Tone of voice', 'Warm and plain');
  await brands.update({ params, body: { name: 'Kitefoot' } });

  await app.reopen();
  await pressButton('Save');
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Campaigns'));
  expect(await brands.get({ params })).toMatchObject({
    name: 'Kitefoot',
    toneNotes: 'Warm and plain',
  });
});

test('opening a form deletes an input whose save arrived just before a kill', async () => {
  const params = { id: (await createBrand()).id };
  const app = await openScreen('BrandEditor', { brandId: params.id });
  await fillField('Name', 'Kitefoot');
  await team.owner.client.brands.update({ params, body: { name: 'Kitefoot' } });

  await moveToBackground();
  await app.restart();
  await app.navigate('BrandDetail', { brandId: params.id });
  await screen.findAllByText('Kitefoot');
  await pressButton('Edit brand');
  await expectField('Name', 'Kitefoot');
  expect(await listStoredInputs(app)).toEqual([]);
});

test("a new product's description shows again after a restart", async () => {
  const app = await openScreen('ProductEditor', { brandId: (await createBrand()).id });
  await fillField('Description', 'Cocoa and toffee');
  await app.reopen();
  await expectField('Description', 'Cocoa and toffee');
});

test('saving an asset, whose form stays open, deletes its input', async () => {
  const { id } = (await uploadSamplePhoto(server, team)).data;
  const app = await openScreen('AssetDetail', { assetId: id });
  await fillField('Alt text', 'A red cup');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await listStoredInputs(app)).toEqual([]);
});

test("an asset's alt text does not move to another asset that opens in its screen", async () => {
  const firstId = (await uploadSamplePhoto(server, team)).data.id;
  const secondId = (await uploadSamplePhoto(server, team)).data.id;
  const app = await openScreen('AssetDetail', { assetId: firstId });
  await screen.findByLabelText('Alt text');
  await app.navigate('AssetDetail', { assetId: secondId });
  await fillField('Alt text', 'A red cup');

  await app.navigate('AssetDetail', { assetId: firstId });
  expect(screen.getByLabelText('Alt text')).toHaveDisplayValue('');
});

test('a restored asset offers no Save to a member who has become a viewer', async () => {
  const { id } = (await uploadSamplePhoto(server, team)).data;
  const app = await openScreen('AssetDetail', { assetId: id }, team.editor);
  await fillField('Alt text', 'A red cup');
  await team.owner.client.team.changeRole({
    params: { id: team.workspaceId, userId: team.editor.id },
    body: { role: 'viewer' },
  });

  await app.reopen();
  await screen.findByText('Details');
  expect(screen.queryByLabelText('Save')).not.toBeOnTheScreen();
});

test("an asset's restored alt text stays when a teammate's new name arrives", async () => {
  const { assets } = team.editor.client;
  const { id } = (await uploadSamplePhoto(server, team)).data;
  const app = await openScreen('AssetDetail', { assetId: id });
  await fillField('Alt text', 'A red cup');
  await assets.update({ params: { id }, body: { name: 'Their name' } });
  await app.reopen();
  await expectField('Name', 'Their name');
  await expectField('Alt text', 'A red cup');
});
