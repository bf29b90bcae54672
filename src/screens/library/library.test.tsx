import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MEGABYTE } from '@yonkoma/domain/common/limits';

import { createDemoTeam } from '../../../test/support/demo-team';
import { createDraftVersion, createSubmittedVersion } from '../../../test/support/fixtures';
import { createPickedPhoto, uploadDemoPhoto } from '../../../test/support/picked-media';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';

let team;
beforeEach(async () => {
  team = await createDemoTeam();
});

async function openScreen(name, params, demoRole = 'owner') {
  const app = await renderApp({ services: team.services, demoRole });
  await app.navigate(name, params);
  return app;
}

async function pickAndUpload(mediaPickResult) {
  team.services.state.mediaPickResult = mediaPickResult;
  await openScreen('Library');
  await pressButton('Upload');
}

/** A demo client reads the phone's storage once, so each attempt opens a new one. */
function expectVersion({ id }, expectedFields) {
  return waitFor(async () => {
    const { owner } = await createDemoTeam({ services: team.services });
    expect(await owner.client.versions.get({ params: { id } })).toMatchObject(expectedFields);
  });
}

describe('Library', () => {
  test('picked photos show with their days left', async () => {
    await pickAndUpload({ status: 'picked', files: [createPickedPhoto(), createPickedPhoto()] });
    await waitFor(() => expect(screen.getAllByText('180 days left')).toHaveLength(2));
  });

  test('a photo over 20 MB is refused with the limit and no Retry', async () => {
    await pickAndUpload({
      status: 'picked',
      files: [createPickedPhoto({ sizeBytes: 20 * MEGABYTE + 1 })],
    });
    await screen.findByText('Photos can be up to 20 MB.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('denied photo access offers the settings', async () => {
    await pickAndUpload({ status: 'denied' });
    await pressButton('Open settings');
    await waitFor(() => expect(team.services.state.settingsOpenCount).toBe(1));
  });

  test('a viewer gets no Upload button', async () => {
    await openScreen('Library', undefined, 'viewer');
    await screen.findByText('Your Library is empty');
    expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
  });

  test('a saved name stays in its field, and Save goes away', async () => {
    const asset = await uploadDemoPhoto(team);
    await openScreen('AssetDetail', { assetId: asset.id });
    await fillField('Name', 'Flat white');
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
    expect(screen.getByDisplayValue('Flat white')).toBeOnTheScreen();
  });

  test('deleting an asset that is in review is refused, naming the version', async () => {
    const asset = await uploadDemoPhoto(team);
    await createSubmittedVersion(team, { assetIds: [asset.id] });
    await openScreen('AssetDetail', { assetId: asset.id });
    await pressButton('Delete');
    await screen.findByText('Delete this asset?');
    await pressButton('Delete');
    expect(
      await screen.findByText(/The Newsletter version of “Winter Ember launch”/),
    ).toBeOnTheScreen();
  });
});

test('a new brand is saved with its kit and shows in the list', async () => {
  await openScreen('Brands');
  await pressButton('Add brand');
  await fillField('Name', 'Emberlark');
  await pressButton('Add color');
  await fillField('Color 1', 'c8502d');
  await pressButton('Add group');
  await fillField('Group name', 'Everyday');
  await fillField('Hashtags', 'coffee, #roast');
  await pressButton('Save');
  await pressButton('Emberlark');
  expect(await screen.findByRole('button', { name: 'Copy #C8502D' })).toBeOnTheScreen();
  expect(screen.getByText('#coffee #roast')).toBeOnTheScreen();
});

describe('in the editor', () => {
  test('media is attached in the order picked, and can be reordered', async () => {
    const latte = await uploadDemoPhoto(team);
    const beans = await uploadDemoPhoto(team, { fileName: 'beans.jpg' });
    const draft = await createDraftVersion(team);
    await openScreen('VersionEditor', { versionId: draft.id });
    await pressButton('Add media');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^latte/ }));
    fireEvent.press(await screen.findByRole('checkbox', { name: /^beans/, checked: false }));
    await pressButton('Add (2)');
    await expectVersion(draft, { assetIds: [latte.id, beans.id] });

    await pressButton('Media 1 of 2');
    await pressButton('Move later');
    await expectVersion(draft, { assetIds: [beans.id, latte.id] });
  });

  test("one tap inserts a product's text and media", async () => {
    const { client } = team.owner;
    const asset = await uploadDemoPhoto(team);
    const brand = await client.brands.create({
      params: { id: team.workspaceId },
      body: { name: 'Emberlark' },
    });
    await client.brands.createProduct({
      params: { id: brand.id },
      body: { name: 'House Blend', description: 'Cocoa', assetIds: [asset.id] },
    });
    const draft = await createDraftVersion(team);
    await client.campaigns.update({
      params: { id: draft.campaignId },
      body: { brandId: brand.id },
    });
    await openScreen('VersionEditor', { versionId: draft.id });
    await pressButton('Brand kit');
    await pressButton('House Blend');
    await expectVersion(draft, {
      text: expect.stringContaining('House Blend\nCocoa'),
      assetIds: [asset.id],
    });
  });

  test('the link builder tags a link with the campaign and network', async () => {
    const draft = await createDraftVersion(team);
    await openScreen('VersionEditor', { versionId: draft.id });
    await pressButton('Add link');
    await fillField('Web address', 'https://emberlark.example/winter');
    await pressButton('Insert link');
    const link =
      'https://emberlark.example/winter?utm_source=newsletter&utm_medium=social&utm_campaign=winter-ember-launch';
    await expectVersion(draft, { text: expect.stringContaining(link) });
  });
});
