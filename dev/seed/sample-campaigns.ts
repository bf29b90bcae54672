import type { VersionStatus } from '@yonkoma/domain/versions/schemas';

import type { ConnectionKey } from './connections';
import type { AssetKey, BrandKey } from './library';
import type { MemberKey } from './logins';

export interface SamplePost {
  connection: ConnectionKey;
  /** The status that the version ends in. `publishing` is a manual post that is due. */
  status: VersionStatus;
  /** Days from today and the wall-clock time, for a version that is scheduled or later. */
  time?: [dayOffset: number, time: string];
  text?: string;
  /** Text that was approved before `text` replaced it. */
  approvedText?: string;
  comments?: [author: MemberKey, body: string][];
}

export interface SampleCampaign {
  name: string;
  brand: BrandKey;
  author: MemberKey;
  ideaTitle: string;
  ideaBody: string;
  assets: AssetKey[];
  posts: SamplePost[];
}

/** Oldest first. */
export const SAMPLE_CAMPAIGNS: SampleCampaign[] = [
  {
    name: 'Latte art night',
    brand: 'emberlark',
    author: 'theo',
    assets: ['latte'],
    ideaTitle: 'Pour your first heart',
    ideaBody: 'One evening, twelve jugs and all the milk you can steam. Beginners pour first.',
    posts: [
      { connection: 'mastodon', status: 'published', time: [-26, '10:00'] },
      { connection: 'line', status: 'published', time: [-22, '12:00'] },
      { connection: 'misskey', status: 'failed', time: [-17, '09:00'] },
      { connection: 'line', status: 'published', time: [-15, '12:00'] },
      { connection: 'mastodon', status: 'published', time: [-3, '08:00'] },
    ],
  },
  {
    name: 'Brew school',
    brand: 'emberlark',
    author: 'theo',
    assets: ['coffee-dripper'],
    ideaTitle: 'Better filter coffee in four minutes',
    ideaBody: '15 grams, 250 milliliters, four minutes. Brew school shows you the rest.',
    posts: [
      { connection: 'line', status: 'published', time: [-7, '14:00'] },
      { connection: 'viber', status: 'failed', time: [-1, '08:00'] },
      { connection: 'line', status: 'scheduled', time: [1, '14:00'] },
      { connection: 'misskey', status: 'scheduled', time: [5, '09:30'] },
      { connection: 'peertube', status: 'draft' },
      { connection: 'instagram', status: 'draft' },
    ],
  },
  {
    name: 'Night Run Club',
    brand: 'kitefoot',
    author: 'kenji',
    assets: ['night-run-poster'],
    ideaTitle: 'Run the river after dark',
    ideaBody:
      '5 km, easy pace, nobody left behind. Meet at the river steps at 19:00 and bring a light.',
    posts: [
      { connection: 'kitefootMastodon', status: 'published', time: [-5, '17:00'] },
      { connection: 'twitch', status: 'failed', time: [-1, '17:30'] },
      { connection: 'kitefootMastodon', status: 'scheduled', time: [1, '17:00'] },
      { connection: 'tiktok', status: 'scheduled', time: [3, '16:00'] },
      { connection: 'kitefootMastodon', status: 'scheduled', time: [7, '17:00'] },
      {
        connection: 'kitefootMastodon',
        status: 'changes_requested',
        comments: [['noor', 'Say where the river steps are.']],
      },
    ],
  },
  {
    name: 'Glide 2 drop',
    brand: 'kitefoot',
    author: 'kenji',
    assets: ['sneaker-blue', 'sneaker-lime'],
    ideaTitle: '212 grams',
    ideaBody:
      '212 grams. That is the whole shoe. Glide 2 lands next week. Three colors, one alarm to set.',
    posts: [
      { connection: 'kitefootMastodon', status: 'published', time: [-10, '09:00'] },
      { connection: 'tiktok', status: 'published', time: [-4, '17:00'] },
      { connection: 'kitefootMastodon', status: 'published', time: [-1, '12:00'] },
      { connection: 'tiktok', status: 'scheduled', time: [1, '11:00'] },
      { connection: 'kitefootMastodon', status: 'scheduled', time: [5, '12:00'] },
      { connection: 'tiktok', status: 'in_review' },
      { connection: 'kitefootMastodon', status: 'draft' },
    ],
  },
  {
    name: 'Croissant Saturdays',
    brand: 'emberlark',
    author: 'theo',
    assets: ['croissant', 'latte'],
    ideaTitle: 'Saturday smells like butter',
    ideaBody:
      'Saturday smells like butter. Croissants leave the oven at 8, and any coffee makes it a set. Come early, we only bake 60. #CroissantSaturdays #Emberlark',
    posts: [
      { connection: 'instagram', status: 'published', time: [-19, '08:00'] },
      { connection: 'line', status: 'published', time: [-13, '08:00'] },
      { connection: 'instagram', status: 'published', time: [-12, '08:00'] },
      { connection: 'line', status: 'published', time: [-9, '08:00'] },
      { connection: 'misskey', status: 'published', time: [-6, '08:00'] },
      { connection: 'instagram', status: 'publishing', time: [-1, '18:30'] },
      { connection: 'misskey', status: 'scheduled', time: [1, '08:00'] },
      { connection: 'instagram', status: 'scheduled', time: [2, '09:30'] },
      {
        connection: 'instagram',
        status: 'in_review',
        text: 'Three days of folding, eleven minutes in the oven, gone by ten. See you on Saturday.',
        comments: [['mika', 'Love the first line.']],
      },
    ],
  },
  {
    name: 'Winter Ember launch',
    brand: 'emberlark',
    author: 'theo',
    assets: ['coffee-bag-red', 'latte', 'coffee-beans'],
    ideaTitle: 'Our winter roast is back',
    ideaBody:
      'Toffee, dark cherry and a little smoke. Roasted in small batches, on the shelf from Friday.',
    posts: [
      { connection: 'line', status: 'published', time: [-2, '10:00'] },
      {
        connection: 'line',
        status: 'scheduled',
        time: [1, '12:00'],
        text: 'Winter Ember is back tomorrow! Show this message at the counter for a free filter coffee with your first bag. https://emberlark.example/winter',
      },
      {
        connection: 'misskey',
        status: 'approved',
        text: 'Winter Ember returns on Friday. Toffee, dark cherry and a little smoke.',
        comments: [['noor', 'Short and sweet.']],
      },
      {
        connection: 'viber',
        status: 'in_review',
        approvedText:
          'Winter Ember is back on Saturday. Dark cherry and a little smoke. The first 50 bags come with a free gift.',
        text: 'Winter Ember is back on Friday. Toffee, dark cherry and a little smoke. The first 40 bags come with a free cup of filter.',
        comments: [
          ['noor', 'Can we lead with the toffee note?'],
          ['mika', 'The roastery has 40 bags, not 50.'],
          ['theo', 'Both fixed. I also moved the day to Friday to match the shop window.'],
        ],
      },
      {
        connection: 'mastodon',
        status: 'draft',
        text: 'Winter Ember is back on Friday. Toffee, dark cherry and a little smoke, roasted in small batches for slow mornings. First 40 bags come with a free cup. #coffee #WinterEmber',
        comments: [['kenji', 'Add the shop link?']],
      },
    ],
  },
];
