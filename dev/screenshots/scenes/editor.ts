import type { VersionStatus } from '@yonkoma/domain/versions/schemas';

import type { Scene, SceneContext } from '../scene';

const WINTER = 'Winter Ember launch';
const VERSION = /^\/versions\/[^/]+$/;
const HISTORY = /^\/versions\/[^/]+\/history$/;
const VERSION_LIST = /^\/workspaces\/[^/]+\/versions$/;

interface EditorSceneOptions extends Pick<
  Scene,
  'session' | 'intercept' | 'expectsCrash' | 'cleanUp'
> {
  campaignName?: string;
  /** The controls to press once the editor is open. */
  labels?: (string | RegExp)[];
  finish?: (context: SceneContext) => Promise<unknown>;
}

function createEditorScene(
  name: string,
  status: VersionStatus,
  options: EditorSceneOptions = {},
): Scene {
  const { campaignName = WINTER, labels = [], finish, ...sceneOptions } = options;
  return {
    name,
    ...sceneOptions,
    async open(context) {
      await context.navigate('VersionEditor', {
        versionId: await context.findVersionId(campaignName, status),
      });
      for (const label of labels) await context.press(label);
      await finish?.(context);
    },
  };
}

function createOverLimitScene(): Scene {
  let originalText = '';
  return createEditorScene('over-limit', 'draft', {
    async finish({ page }) {
      const field = page.getByLabel('Post text', { exact: true });
      originalText = await field.inputValue();
      await Promise.all([
        page.waitForResponse((response) => response.request().method() === 'PATCH'),
        field.fill('Toffee, dark cherry and a little smoke. '.repeat(14)),
      ]);
    },
    async cleanUp({ client, findVersionId }) {
      const params = { id: await findVersionId(WINTER, 'draft') };
      const { revision, updatedAt } = await client.versions.get({ params });
      await client.versions.update({
        params,
        body: { text: originalText, baseRevision: revision, updatedAt },
      });
    },
  });
}

function openInbox({ navigate }: SceneContext) {
  return navigate('Tabs', { screen: 'Publish', params: { tab: 'review' } });
}

async function inviteGuest({ client, getCampaignId }: SceneContext): Promise<string> {
  const id = getCampaignId(WINTER);
  await client.guestReviews.create({
    params: { id },
    body: { guestName: 'Clara Dubois', email: 'clara@emberlark.example' },
  });
  return id;
}

export const scenes: Scene[] = [
  createEditorScene('write', 'draft', { session: 'theo' }),
  createEditorScene('preview', 'scheduled', { labels: ['Preview'] }),
  createEditorScene('changes', 'in_review'),
  createEditorScene('comments', 'in_review', { labels: ['Comments'] }),
  { name: 'inbox', open: openInbox },
  createEditorScene('findings', 'draft', { campaignName: 'Brew school' }),
  createOverLimitScene(),
  createEditorScene('save-error', 'draft', {
    async finish({ page, waitUntilSettled, intercept }) {
      await waitUntilSettled();
      await intercept(VERSION, 'forbidden');
      const field = page.getByLabel('Post text', { exact: true });
      await field.fill(`${await field.inputValue()} `);
      await page.getByText('Not saved').waitFor();
    },
  }),
  createEditorScene('changes-requested', 'changes_requested', {
    campaignName: 'Night Run Club',
    session: 'kenji',
  }),
  createEditorScene('approved', 'approved'),
  createEditorScene('edit-warning', 'scheduled', { labels: ['Edit text'] }),
  createEditorScene('failed', 'failed', { campaignName: 'Brew school' }),
  createEditorScene('published', 'published'),
  createEditorScene('viewer', 'in_review', { campaignName: 'Glide 2 drop', session: 'ines' }),
  createEditorScene('request-changes', 'in_review', {
    session: 'noor',
    labels: ['Request changes'],
  }),
  createEditorScene('mention', 'draft', {
    labels: ['Comments'],
    finish: ({ fill }) => fill('Add a comment', 'Good idea, @'),
  }),
  createEditorScene('no-comments', 'draft', { campaignName: 'Glide 2 drop', labels: ['Comments'] }),
  createEditorScene('menu', 'scheduled', { labels: ['More actions'] }),
  createEditorScene('history', 'in_review', { labels: ['More actions', 'History'] }),
  createEditorScene('history-empty', 'draft', { labels: ['More actions', 'History'] }),
  createEditorScene('snapshot', 'in_review', {
    labels: ['More actions', 'History'],
    finish: ({ page }) =>
      page
        .getByLabel(/^Submitted for review/)
        .last()
        .click(),
  }),
  createEditorScene('offline', 'in_review', { finish: (context) => context.goOffline() }),
  createEditorScene('loading', 'draft', { intercept: [VERSION, 'loading'] }),
  createEditorScene('not-found', 'draft', { intercept: [VERSION, 'not_found'] }),
  createEditorScene('crash', 'draft', {
    expectsCrash: true,
    async finish({ waitUntilSettled, intercept, press }) {
      await waitUntilSettled();
      // A change of tab refetches the history, and the editor cannot render this reply.
      await intercept(HISTORY, { json: {} });
      await press('Comments');
    },
  }),
  createEditorScene('load-error', 'draft', { intercept: [VERSION, 'internal_error'] }),
  createEditorScene('forbidden', 'draft', { intercept: [VERSION, 'forbidden'] }),
  createEditorScene('history-loading', 'draft', {
    intercept: [HISTORY, 'loading'],
    labels: ['More actions', 'History'],
  }),
  createEditorScene('history-error', 'draft', {
    intercept: [HISTORY, 'internal_error'],
    labels: ['More actions', 'History'],
  }),
  { name: 'inbox-loading', intercept: [VERSION_LIST, 'loading'], open: openInbox },
  { name: 'inbox-error', intercept: [VERSION_LIST, 'internal_error'], open: openInbox },
  {
    name: 'inbox-selecting',
    async open(context) {
      await openInbox(context);
      await context.press('Select');
      await context.press(/^Winter Ember launch, Viber/);
    },
  },
  { name: 'inbox-empty', intercept: [VERSION_LIST, 'empty'], open: openInbox },
  {
    name: 'guest-invite',
    async open(context) {
      await context.navigate('CampaignDetail', { campaignId: await inviteGuest(context) });
      await context.press('More actions');
      await context.press('Guest review');
    },
  },
  {
    name: 'guest-page',
    async open(context) {
      const { server, page } = context;
      await inviteGuest(context);
      await server.waitUntilIdle();
      const path = /\/review\/\S+/.exec(server.smtpSink.messages.at(-1)?.text ?? '')?.[0];
      await page.goto(`${server.url}${path}`);
    },
  },
];
