import { createDemoTeam } from '../support/demo-team';
import { createConnection } from '../support/fixtures';
import { findField, findText, pressControl } from './support/controls';
import { expect, test } from './support/fixtures';
import { openPreviewApp } from './support/preview-app';

const CAMPAIGN_NAME = 'Winter Ember launch';
const POST_TEXT = 'Winter Ember is back on Friday. Toffee & dark cherry.';
/** Past the time that the schedule sheet suggests. */
const WAIT_MINUTES = 2 * 24 * 60;

async function submitVersion(page) {
  await pressControl(page, 'Campaigns', 'tab');
  await pressControl(page, 'New idea');
  await findField(page, 'Campaign name').fill(CAMPAIGN_NAME);
  await findField(page, 'Idea').fill('Winter Ember is back.');
  await pressControl(page, 'Create campaign');
  await pressControl(page, 'Add version');
  await pressControl(page, 'Add 1 version');
  await expect(findField(page, 'Post text')).toHaveValue('Winter Ember is back.');
  await findField(page, 'Post text').fill(POST_TEXT);
  await pressControl(page, 'Submit for review');
  await expect(findText(page, 'Submitted for review')).toBeVisible();
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');
}

async function approveVersion(page) {
  await pressControl(page, /^Publish/, 'tab');
  await pressControl(page, /^Review/, 'tab');
  await pressControl(page, new RegExp(`^${CAMPAIGN_NAME}`));
  await expect(findText(page, POST_TEXT)).toBeVisible();
  await pressControl(page, 'Approve');
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeHidden();
}

async function scheduleVersion(page) {
  await pressControl(page, 'Campaigns', 'tab');
  await pressControl(page, new RegExp(`^${CAMPAIGN_NAME}`));
  await pressControl(page, /^Mastodon/);
  await pressControl(page, 'Schedule');
  await pressControl(page, /^Schedule for /);
  await expect(findText(page, /^Scheduled for /)).toBeVisible();
}

async function openPublishedQueue(page) {
  await pressControl(page, /^Publish/, 'tab');
  await pressControl(page, /^Queue/, 'tab');
  await pressControl(page, 'Published');
  await expect(findText(page, CAMPAIGN_NAME)).toBeVisible();
}

test('in the cloud, an idea is reviewed, scheduled and posted to Mastodon once', async ({
  page,
  browser,
  server,
  team,
  openApp,
}) => {
  const { workspaceId } = team;
  await createConnection(team, await server.invoke('networks.feed_a.createAccount', 'mainjob'));
  const app = await openApp({ server, user: team.editor, workspaceId });
  await submitVersion(page);

  const approverPage = await browser.newPage();
  await openPreviewApp(approverPage, { server, user: team.approver, workspaceId });
  await approveVersion(approverPage);
  await approverPage.close();

  await app.restart();
  await scheduleVersion(page);
  await app.advanceClock(WAIT_MINUTES);

  const posts = await server.invoke('networks.feed_a.posts');
  expect(posts.filter(({ account }) => account === 'mainjob')).toMatchObject([{ text: POST_TEXT }]);
  await app.restart();
  await openPublishedQueue(page);
  await expect(page.getByLabel(/^View post/)).toBeVisible();
});

test('in the demo, the same job runs on one phone with no request to a server', async ({
  page,
  openApp,
}) => {
  async function switchRole(role) {
    await pressControl(page, /^Workspace/, 'tab');
    await pressControl(page, /^Try another role/);
    await pressControl(page, new RegExp(`^${role}`), 'radio');
  }

  const demo = await createDemoTeam();
  await demo.owner.client.connections.createSimulated({
    params: { id: demo.workspaceId },
    body: { network: 'feed_a', displayName: '@emberlark' },
  });
  const server = { url: 'http://127.0.0.1:0' };
  const apiRequests = [];
  page.on(
    'request',
    (request) => request.url().startsWith(server.url) && apiRequests.push(request.url()),
  );
  const app = await openApp({ server, services: demo.services, demoRole: 'editor' });

  await submitVersion(page);
  await switchRole('Approver');
  await approveVersion(page);
  await app.restart();
  await switchRole('Editor');
  await scheduleVersion(page);
  await app.advanceClock(WAIT_MINUTES);

  await app.restart();
  await openPublishedQueue(page);
  await expect(findText(page, /simulated/i)).toBeVisible();
  expect(apiRequests).toEqual([]);
});
