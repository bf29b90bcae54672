import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import type { AssetKey } from '../../seed/library';
import type { Scene, SceneContext } from '../scene';

const ASSET_LIST = /^\/workspaces\/[^/]+\/assets$/;
const BRAND_LIST = /^\/workspaces\/[^/]+\/brands$/;
const UPLOAD = /^\/assets\/upload$/;
const SAMPLE_PHOTO = join(import.meta.dirname, '../../sample-media/sneaker-lime.jpg');

/** The outbound client refuses plain HTTP without connecting, so this link is always broken. */
const BROKEN_LINK = { id: randomUUID(), sourceUrl: 'http://127.0.0.1:1/night-run.jpg' };

type Step = (context: SceneContext) => Promise<unknown>;

/** A string or pattern is the label of a control to press. */
function runSteps(...steps: (Step | string | RegExp)[]): Step {
  return async (context) => {
    for (const step of steps)
      await (typeof step === 'function' ? step(context) : context.press(step));
  };
}

const openLibrary: Step = ({ navigate }) => navigate('Library');
const openBrands: Step = ({ navigate }) => navigate('Brands');
const openBrand: Step = ({ navigate, sample }) =>
  navigate('BrandDetail', { brandId: sample.brandIds.emberlark });
const openAsset =
  (file: AssetKey): Step =>
  ({ navigate, sample }) =>
    navigate('AssetDetail', { assetId: sample.assetIds[file] });
const openDraft: Step = async (context) =>
  context.navigate('VersionEditor', {
    versionId: await context.findVersionId('Winter Ember launch', 'draft'),
  });

const pickPhoto: Step = async (context) => {
  const [chooser] = await Promise.all([
    context.page.waitForEvent('filechooser'),
    context.press('Upload'),
  ]);
  await chooser.setFiles(SAMPLE_PHOTO);
};

export const scenes: Scene[] = [
  { name: 'library', open: openLibrary },
  {
    name: 'library-uploading',
    intercept: [UPLOAD, 'loading'],
    open: runSteps(openLibrary, pickPhoto),
  },
  {
    name: 'library-upload-failed',
    intercept: [UPLOAD, 'storage_full'],
    open: runSteps(openLibrary, pickPhoto),
  },
  { name: 'library-empty', session: 'demo', open: openLibrary },
  { name: 'library-loading', intercept: [ASSET_LIST, 'loading'], open: openLibrary },
  { name: 'library-error', intercept: [ASSET_LIST, 'internal_error'], open: openLibrary },
  { name: 'library-offline', open: runSteps(openLibrary, (context) => context.goOffline()) },
  {
    name: 'library-no-match',
    open: runSteps(openLibrary, 'Search', ({ fill }) => fill('Search the Library', 'summer')),
  },
  {
    name: 'add-link-invalid',
    open: runSteps(
      openLibrary,
      'Add link',
      ({ fill }) => fill('Web address', 'kitefoot'),
      'Add to Library',
    ),
  },
  { name: 'asset', open: openAsset('coffee-bag-red') },
  {
    name: 'asset-usage',
    open: runSteps(openAsset('coffee-bag-green'), ({ scrollTo }) => scrollTo('Details')),
  },
  { name: 'asset-expired', session: 'ines', open: openAsset('sneaker-coral') },
  {
    name: 'asset-broken-link',
    async open({ client, workspaceId, navigate }) {
      await client.assets.addLink({ params: { id: workspaceId }, body: BROKEN_LINK });
      await navigate('AssetDetail', { assetId: BROKEN_LINK.id });
    },
    cleanUp: ({ client }) => client.assets.delete({ params: { id: BROKEN_LINK.id } }),
  },
  {
    name: 'asset-not-found',
    open: ({ navigate }) => navigate('AssetDetail', { assetId: randomUUID() }),
  },
  {
    name: 'viewer',
    open: ({ navigate, sample: { assetIds } }) =>
      navigate('MediaViewer', {
        assetIds: [assetIds.latte, assetIds.croissant, assetIds['coffee-beans']],
        initialIndex: 1,
      }),
  },
  { name: 'brands', open: openBrands },
  { name: 'brands-empty', intercept: [BRAND_LIST, 'empty'], open: openBrands },
  { name: 'brands-loading', intercept: [BRAND_LIST, 'loading'], open: openBrands },
  { name: 'brands-error', intercept: [BRAND_LIST, 'internal_error'], open: openBrands },
  {
    name: 'brand-not-found',
    open: ({ navigate }) => navigate('BrandDetail', { brandId: randomUUID() }),
  },
  {
    name: 'brand-editor-forbidden',
    session: 'theo',
    open: ({ navigate }) => navigate('BrandEditor'),
  },
  { name: 'brand', open: openBrand },
  { name: 'brand-editor', open: runSteps(openBrand, 'Edit brand') },
  {
    name: 'brand-editor-invalid',
    open: runSteps(openBrands, 'Add brand', 'Add color', 'Add group', 'Save'),
  },
  { name: 'product-editor', open: runSteps(openBrand, /^Winter Ember/) },
  { name: 'product-read-only', session: 'theo', open: runSteps(openBrand, /^Winter Ember/) },
  {
    name: 'picker',
    open: runSteps(openBrand, /^Winter Ember/, 'Add media', /^sneaker-blue/, /^coffee-dripper/),
  },
  { name: 'attachment', open: runSteps(openDraft, /^Media 1 of/) },
  { name: 'brand-kit', open: runSteps(openDraft, 'Brand kit') },
  {
    name: 'link-builder',
    open: runSteps(openDraft, 'Add link', ({ fill }) =>
      fill('Web address', 'https://emberlark.example/winter'),
    ),
  },
];
