import { openAsBlob } from 'node:fs';
import { join } from 'node:path';

import type { Asset } from '@yonkoma/domain/assets/schemas';
import { addMilliseconds, DAY_MS, type Instant } from '@yonkoma/domain/common/instants';

import type { DevServer } from '../dev-server';
import type { SampleTeam } from './members';

export const LIBRARY_AGE_DAYS = 190;

const BRANDS = {
  emberlark: {
    name: 'Emberlark Coffee',
    colors: ['#C8502D', '#4A2C20', '#2F5548', '#F2C261', '#FBF3E4'],
    fonts: ['Dela Gothic', 'Inter'],
    toneNotes:
      'Warm and plain, like a good barista. Name the flavors, skip the jargon. One exclamation mark per post at most.',
    hashtagGroups: [{ name: 'Everyday', hashtags: ['#coffee', '#Emberlark'] }],
  },
  kitefoot: {
    name: 'Kitefoot',
    colors: ['#2742C9', '#DDF28C', '#FF6B3D', '#141B4D'],
    fonts: ['Inter'],
    toneNotes: 'Short sentences. Lead with a number. Every pace is welcome.',
    hashtagGroups: [{ name: 'Running', hashtags: ['#running', '#Kitefoot'] }],
  },
};
export type BrandKey = keyof typeof BRANDS;

/** Files in `dev/sample-media`, oldest first. The first has expired and the second soon will. */
const UPLOADS = [
  { file: 'sneaker-coral', brand: 'kitefoot', ageDays: 189, altText: 'A coral running shoe' },
  {
    file: 'coffee-bag-green',
    brand: 'emberlark',
    ageDays: 174,
    altText: 'A green bag of House Blend',
  },
  { file: 'coffee-beans', brand: 'emberlark', ageDays: 116, altText: 'Coffee beans on red' },
  { file: 'logo-emberlark', brand: 'emberlark', ageDays: 90, altText: 'The Emberlark logo' },
  { file: 'logo-kitefoot', brand: 'kitefoot', ageDays: 83, altText: 'The Kitefoot logo' },
  { file: 'latte', brand: 'emberlark', ageDays: 60, altText: 'A latte with a heart' },
  { file: 'sneaker-lime', brand: 'kitefoot', ageDays: 52, altText: 'A running shoe on lime' },
  { file: 'croissant', brand: 'emberlark', ageDays: 44, altText: 'A croissant on a plate' },
  {
    file: 'night-run-poster',
    brand: 'kitefoot',
    ageDays: 41,
    altText: 'Night Run, over a skyline',
  },
  { file: 'coffee-dripper', brand: 'emberlark', ageDays: 38, altText: 'A dripper on a glass jug' },
  { file: 'sneaker-blue', brand: 'kitefoot', ageDays: 35, altText: 'A white running shoe on blue' },
  { file: 'coffee-bag-red', brand: 'emberlark', ageDays: 32, altText: 'A red bag of Winter Ember' },
] as const;
export type AssetKey = (typeof UPLOADS)[number]['file'];

const PRODUCTS: { brand: BrandKey; name: string; description: string; assets: AssetKey[] }[] = [
  {
    brand: 'emberlark',
    name: 'Winter Ember',
    description: 'Toffee, dark cherry, smoke',
    assets: ['coffee-bag-red', 'coffee-beans'],
  },
  {
    brand: 'emberlark',
    name: 'House Blend',
    description: 'Cocoa and hazelnut',
    assets: ['coffee-bag-green'],
  },
  {
    brand: 'emberlark',
    name: 'Butter croissant',
    description: 'Baked on Saturdays only',
    assets: ['croissant'],
  },
  {
    brand: 'kitefoot',
    name: 'Glide 2',
    description: '212 grams, three colors',
    assets: ['sneaker-blue', 'sneaker-lime'],
  },
];

export interface SampleLibrary {
  brandIds: Record<BrandKey, string>;
  assetIds: Record<AssetKey, string>;
}

async function uploadFile(
  server: DevServer,
  team: SampleTeam,
  file: string,
  fields: Record<string, string>,
): Promise<Asset> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', await openAsBlob(join(import.meta.dirname, '../sample-media', file)), file);
  const response = await fetch(`${server.url}/assets/upload?workspaceId=${team.workspaceId}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${team.members.mika.token}` },
    body,
  });
  if (!response.ok)
    throw new Error(`sample upload failed (file=${file}, reply=${await response.text()})`);
  return (await response.json()) as Asset;
}

export async function seedLibrary(
  server: DevServer,
  team: SampleTeam,
  endTime: Instant,
): Promise<SampleLibrary> {
  const { client } = team.members.mika;
  const params = { id: team.workspaceId };
  const brandIds = {
    emberlark: (await client.brands.create({ params, body: BRANDS.emberlark })).id,
    kitefoot: (await client.brands.create({ params, body: BRANDS.kitefoot })).id,
  };
  const assetIds = {} as SampleLibrary['assetIds'];
  for (const { file, brand, ageDays, altText } of UPLOADS) {
    server.clock.setTime(addMilliseconds(endTime, -ageDays * DAY_MS));
    assetIds[file] = (
      await uploadFile(server, team, `${file}.jpg`, { brandId: brandIds[brand], altText })
    ).id;
  }
  for (const brand of ['emberlark', 'kitefoot'] as const) {
    await client.brands.update({
      params: { id: brandIds[brand] },
      body: { logoAssetId: assetIds[`logo-${brand}`] },
    });
  }
  for (const { brand, assets, ...product } of PRODUCTS) {
    const body = { ...product, assetIds: assets.map((file) => assetIds[file]) };
    await client.brands.createProduct({ params: { id: brandIds[brand] }, body });
  }
  return { brandIds, assetIds };
}
