import { randomUUID } from 'node:crypto';

import type { Scene, SceneContext } from '../scene';

const CAMPAIGN_LIST = /^\/workspaces\/[^/]+\/campaigns$/;
const CAMPAIGN = /^\/campaigns\/[^/]+$/;

const LONG_CAMPAIGN = {
  id: randomUUID(),
  name: 'The twenty-fifth anniversary of the first roastery on the harbor, with guests from Addis Ababa',
  ideaTitle: 'Twenty-five years of getting up before everybody else, and we would do it all again',
  ideaBody: 'We opened with one roaster, two stools and a borrowed grinder. '.repeat(12),
};

async function openDetail({ navigate, getCampaignId }: SceneContext) {
  await navigate('CampaignDetail', { campaignId: getCampaignId('Winter Ember launch') });
}

function createDetailScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    async open(context) {
      await openDetail(context);
      for (const label of labels) await context.press(label);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'welcome', session: 'signed_out' },
  { name: 'list' },
  createDetailScene('detail'),
  { name: 'list-empty', session: 'demo' },
  { name: 'new-idea', open: ({ press }) => press('New idea') },
  { name: 'language', session: 'signed_out', open: ({ press }) => press('Language') },
  { name: 'list-loading', intercept: [CAMPAIGN_LIST, 'loading'] },
  { name: 'list-error', intercept: [CAMPAIGN_LIST, 'internal_error'] },
  { name: 'list-offline', open: ({ goOffline }) => goOffline() },
  {
    name: 'list-no-match',
    async open({ press, fill }) {
      await press('Search');
      await fill('Search campaigns', 'Summer');
    },
  },
  { name: 'list-empty-viewer', session: 'ines', intercept: [CAMPAIGN_LIST, 'empty'] },
  { name: 'status-filter', open: ({ press }) => press('Status') },
  {
    name: 'new-idea-invalid',
    async open({ press }) {
      await press('New idea');
      await press('Create campaign');
    },
  },
  { name: 'new-idea-forbidden', session: 'ines', open: ({ navigate }) => navigate('IdeaEditor') },
  createDetailScene('edit-idea', 'More actions', 'Edit idea'),
  createDetailScene('detail-menu', 'More actions'),
  createDetailScene('detail-delete', 'More actions', 'Delete campaign'),
  createDetailScene('add-version', 'Add version', /^Mastodon/, /^Viber/),
  { name: 'detail-loading', intercept: [CAMPAIGN, 'loading'], open: openDetail },
  { name: 'detail-not-found', intercept: [CAMPAIGN, 'not_found'], open: openDetail },
  {
    name: 'detail-long-text',
    async open({ client, workspaceId, navigate }) {
      await client.campaigns.create({ params: { id: workspaceId }, body: LONG_CAMPAIGN });
      await navigate('CampaignDetail', { campaignId: LONG_CAMPAIGN.id });
    },
    cleanUp: ({ client }) => client.campaigns.delete({ params: { id: LONG_CAMPAIGN.id } }),
  },
  {
    name: 'add-version-no-connections',
    session: 'demo',
    async open({ press, fill }) {
      await press('New idea');
      await fill('Campaign name', 'Spring menu');
      await press('Create campaign');
      await press('Add version');
    },
  },
];
