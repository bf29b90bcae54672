import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { describe, expect, test } from 'vitest';

import {
  createApprovedVersion,
  createDraftVersion,
  createSubmittedVersion,
} from '../support/fixtures';
import { getMediaClient, uploadPhoto } from '../support/media';
import { createPickedPhoto } from '../support/picked-media';
import { describeContract } from './support/backends';

const MINUTES_PER_DAY = 24 * 60;
/** The server's outbound client refuses plain HTTP without connecting. */
const LINK_URL = 'http://127.0.0.1:1/night-run.jpg';

const byId = ({ id }) => ({ params: { id } });
const expectRefusal = (request, code) => expect(request).rejects.toMatchObject({ code });

async function listAssetIds(team, query = {}) {
  const { items } = await team.viewer.client.assets.list({
    params: { id: team.workspaceId },
    query,
  });
  return items.map(({ id }) => id);
}

const addLink = (team, body) =>
  team.editor.client.assets.addLink({ params: { id: team.workspaceId }, body });

const createBrand = (team, body = {}) =>
  team.owner.client.brands.create({
    params: { id: team.workspaceId },
    body: { name: 'Emberlark', ...body },
  });

describeContract('Library', (backend) => {
  const upload = (team, options) => uploadPhoto(backend.server, team, options);

  describe('uploads', () => {
    test('an upload is named after its file and expires 180 days later', async () => {
      const asset = await upload(await backend.createTeam());
      expect(asset).toMatchObject({
        kind: 'image',
        name: 'latte',
        expiresAt: addMilliseconds(asset.uploadedAt, 180 * DAY_MS),
      });
    });

    test('a retry with the same id adds nothing', async () => {
      const team = await backend.createTeam();
      const { id } = await upload(team);
      await upload(team, { id });
      expect(await listAssetIds(team)).toEqual([id]);
    });

    test.each([
      ['image', 20 * MEGABYTE + 1, 'image_too_large'],
      ['video', 500 * MEGABYTE + 1, 'video_too_large'],
    ])('the client refuses a(n) %s of %i bytes', async (kind, sizeBytes, code) => {
      await expectRefusal(upload(await backend.createTeam(), { file: { kind, sizeBytes } }), code);
    });

    test('an approver cannot upload', async () => {
      const { workspaceId, approver } = await backend.createTeam();
      const request = getMediaClient(backend.server, approver).upload({
        id: randomUUID(),
        workspaceId,
        file: createPickedPhoto(),
      });
      await expectRefusal(request, 'forbidden');
    });

    test('a version with an expired upload cannot be scheduled', async () => {
      const team = await backend.createTeam();
      const version = await createApprovedVersion(team, { assetIds: [(await upload(team)).id] });
      await team.advanceClock(181 * MINUTES_PER_DAY);
      const body = { scheduledAt: addMilliseconds(team.clock.now(), DAY_MS) };
      await expectRefusal(
        team.editor.client.versions.schedule({ ...byId(version), body }),
        'version_invalid',
      );
    });

    test('a version cannot be scheduled for the instant at which its upload expires', async () => {
      const team = await backend.createTeam();
      const asset = await upload(team);
      const version = await createApprovedVersion(team, { assetIds: [asset.id] });
      const body = { scheduledAt: asset.expiresAt };
      await expectRefusal(
        team.editor.client.versions.schedule({ ...byId(version), body }),
        'version_invalid',
      );
    });

    test('a version copies the default alt text when it attaches an asset', async () => {
      const team = await backend.createTeam();
      const asset = await upload(team);
      await team.editor.client.assets.update({ ...byId(asset), body: { altText: 'A latte' } });
      const version = await createDraftVersion(team, { assetIds: [asset.id] });
      expect(version.altTexts).toEqual({ [asset.id]: 'A latte' });
    });
  });

  describe('links', () => {
    test('a link is a reference that never expires', async () => {
      const link = await addLink(await backend.createTeam(), { sourceUrl: LINK_URL });
      expect(link).toMatchObject({
        kind: 'link',
        sourceUrl: LINK_URL,
        mimeType: 'image/jpeg',
        expiresAt: null,
      });
    });

    test.each([
      'javascript:alert(1)',
      'file:///photo.jpg',
      'ftp://example.com/a.jpg',
      'not a link',
    ])('%s is refused', async (sourceUrl) => {
      await expectRefusal(addLink(await backend.createTeam(), { sourceUrl }), 'invalid_request');
    });
  });

  test('the list filters by brand, by type and by search text', async () => {
    const team = await backend.createTeam();
    const brand = await createBrand(team);
    const photo = await upload(team, { brandId: brand.id });
    const link = await addLink(team, { sourceUrl: LINK_URL, name: '50% off' });
    expect(await listAssetIds(team, { brandId: brand.id })).toEqual([photo.id]);
    expect(await listAssetIds(team, { kind: 'link' })).toEqual([link.id]);
    expect(await listAssetIds(team, { search: 'LATTE' })).toEqual([photo.id]);
    expect(await listAssetIds(team, { search: '%' })).toEqual([link.id]);
  });

  describe('deleting an asset', () => {
    test('usage lists its versions, ideas, logos and products', async () => {
      const team = await backend.createTeam();
      const asset = await upload(team);
      const version = await createDraftVersion(team, { assetIds: [asset.id] });
      const brand = await createBrand(team, { logoAssetId: asset.id });
      await team.owner.client.brands.createProduct({
        ...byId(brand),
        body: { name: 'House Blend', assetIds: [asset.id] },
      });
      expect(await team.viewer.client.assets.getUsage(byId(asset))).toMatchObject({
        versions: [{ id: version.id, status: 'draft', campaignName: 'Winter Ember launch' }],
        campaigns: [{ id: version.campaignId }],
        logoBrands: [{ id: brand.id }],
        products: [{ name: 'House Blend', brandId: brand.id }],
      });
    });

    test('is refused while a version past draft uses it, naming the version', async () => {
      const team = await backend.createTeam();
      const asset = await upload(team);
      const version = await createSubmittedVersion(team, { assetIds: [asset.id] });
      await expect(team.editor.client.assets.delete(byId(asset))).rejects.toMatchObject({
        code: 'asset_in_use',
        details: {
          versionId: version.id,
          campaignName: 'Winter Ember launch',
          connectionName: 'Newsletter',
        },
      });
      expect(await listAssetIds(team)).toEqual([asset.id]);
    });

    test('detaches it from drafts and ideas, which keep their other media', async () => {
      const team = await backend.createTeam();
      const { client } = team.editor;
      const [deleted, kept] = [await upload(team), await upload(team)];
      const draft = await createDraftVersion(team, { assetIds: [deleted.id, kept.id] });
      await client.assets.delete(byId(deleted));
      expect((await client.campaigns.get(byId({ id: draft.campaignId }))).ideaAssetIds).toEqual([
        kept.id,
      ]);
      const submitted = await client.versions.submit(byId(draft));
      expect([submitted.assetIds, submitted.altTexts]).toEqual([[kept.id], { [kept.id]: '' }]);
    });

    test('an edit written before the deletion still saves, without it', async () => {
      const team = await backend.createTeam();
      const { client } = team.editor;
      const asset = await upload(team);
      const draft = await createDraftVersion(team, { assetIds: [asset.id] });
      await client.assets.delete(byId(asset));
      const body = {
        text: 'Edited',
        assetIds: [asset.id],
        baseRevision: draft.revision,
        updatedAt: team.clock.now(),
      };
      const { version } = await client.versions.update({ ...byId(draft), body });
      expect(version).toMatchObject({ text: 'Edited', assetIds: [] });
    });

    test('detaches it from logos and products', async () => {
      const team = await backend.createTeam();
      const { client } = team.owner;
      const asset = await upload(team);
      const brand = await createBrand(team, { logoAssetId: asset.id });
      await client.brands.createProduct({
        ...byId(brand),
        body: { name: 'House Blend', assetIds: [asset.id] },
      });
      await client.assets.delete(byId(asset));
      expect(await client.brands.get(byId(brand))).toMatchObject({
        logoAssetId: null,
        products: [{ assetIds: [] }],
      });
    });
  });

  describe('brands', () => {
    test('colors and hashtags are stored in one form', async () => {
      const team = await backend.createTeam();
      const brand = await createBrand(team, {
        colors: ['c8502d', '#fff'],
        hashtagGroups: [{ name: 'Coffee', hashtags: ['roast', '#latte'] }],
      });
      expect(await team.viewer.client.brands.get(byId(brand))).toMatchObject({
        colors: ['#C8502D', '#FFFFFF'],
        hashtagGroups: [{ name: 'Coffee', hashtags: ['#roast', '#latte'] }],
      });
    });

    test('an edit keeps the fields that it omits', async () => {
      const team = await backend.createTeam();
      const brand = await createBrand(team, { fonts: ['Inter'] });
      const edited = await team.owner.client.brands.update({
        ...byId(brand),
        body: { toneNotes: 'Warm' },
      });
      expect(edited).toEqual({ ...brand, toneNotes: 'Warm' });
    });

    test('a create that is replayed adds nothing', async () => {
      const team = await backend.createTeam();
      const brand = await createBrand(team);
      await createBrand(team, { id: brand.id });
      expect((await team.viewer.client.brands.list(byId({ id: team.workspaceId }))).items).toEqual([
        brand,
      ]);
    });

    test('a logo must be an image', async () => {
      const team = await backend.createTeam();
      const page = await addLink(team, { sourceUrl: 'http://127.0.0.1:1/about' });
      await expectRefusal(createBrand(team, { logoAssetId: page.id }), 'logo_not_image');
    });

    test('a product can be edited and deleted', async () => {
      const team = await backend.createTeam();
      const { brands } = team.owner.client;
      const brand = await createBrand(team);
      const product = await brands.createProduct({ ...byId(brand), body: { name: 'House Blend' } });
      await brands.updateProduct({ ...byId(product), body: { description: 'Cocoa' } });
      expect((await brands.get(byId(brand))).products).toEqual([
        { ...product, description: 'Cocoa' },
      ]);
      await brands.deleteProduct(byId(product));
      expect((await brands.get(byId(brand))).products).toEqual([]);
    });

    test('deleting a brand unlinks its campaigns and assets', async () => {
      const team = await backend.createTeam();
      const { client } = team.owner;
      const brand = await createBrand(team);
      const asset = await upload(team, { brandId: brand.id });
      const campaign = await client.campaigns.create({
        params: { id: team.workspaceId },
        body: { name: 'Launch', brandId: brand.id },
      });
      await client.brands.delete(byId(brand));
      expect((await client.campaigns.get(byId(campaign))).brandId).toBeNull();
      expect((await client.assets.get(byId(asset))).brandId).toBeNull();
    });
  });
});
