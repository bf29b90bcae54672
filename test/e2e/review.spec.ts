import { createConnection } from '../support/fixtures';
import { findField, findText, pressControl } from './support/controls';
import { expect, test } from './support/fixtures';
import { openPreviewApp } from './support/preview-app';

const NEWCOMER_EMAIL = 'yuna@example.com';
const GUEST_EMAIL = 'client@example.com';
const CAMPAIGN_NAME = 'Night Run Club';
const FIRST_TEXT = 'Meet at the river steps at 18:00.';
const CORRECTED_TEXT = 'Meet at the river steps at 19:00.';
const CHANGE_NOTE = 'We start at 19:00.';

async function readMailedLink(server, address, pattern) {
  await server.waitUntilIdle();
  const messages = await server.invoke('smtpSink.messages');
  return pattern.exec(messages.find(({ to }) => to === address).text)[0];
}

async function inviteEditor(page) {
  await pressControl(page, /^Workspace/, 'tab');
  await pressControl(page, 'Team');
  await pressControl(page, 'Invite someone');
  await findField(page, 'E-mail').fill(NEWCOMER_EMAIL);
  await pressControl(page, 'Send invite');
  await expect(findText(page, 'Pending invites')).toBeVisible();
}

async function registerFromInvite(page) {
  await expect(findText(page, 'Join Northlight Studio')).toBeVisible();
  await pressControl(page, 'Create account');
  await findField(page, 'Your name').fill('Yuna');
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await pressControl(page, 'Create account');
  await pressControl(page, /^Workspace/, 'tab');
  await expect(findText(page, 'Signed in as Yuna · Editor')).toBeVisible();
}

async function submitText(page, text) {
  await findField(page, 'Post text').fill(text);
  await pressControl(page, 'Submit for review');
  await expect(findText(page, 'Submitted for review')).toBeVisible();
}

async function writeVersion(page) {
  await pressControl(page, 'New idea');
  await findField(page, 'Campaign name').fill(CAMPAIGN_NAME);
  await pressControl(page, 'Create campaign');
  await pressControl(page, 'Add version');
  await pressControl(page, 'Add 1 version');
  await submitText(page, FIRST_TEXT);
}

async function openCampaign(page) {
  await pressControl(page, 'Campaigns', 'tab');
  await pressControl(page, new RegExp(`^${CAMPAIGN_NAME}`));
}

async function openVersion(page) {
  await openCampaign(page);
  await pressControl(page, /^Mastodon/);
}

async function requestChanges(page) {
  await openVersion(page);
  await pressControl(page, 'Request changes');
  await findField(page, 'What should change?').fill(CHANGE_NOTE);
  await pressControl(page, 'Send request');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function inviteGuest(page) {
  await openCampaign(page);
  await pressControl(page, 'More actions');
  await pressControl(page, 'Guest review');
  await findField(page, 'Name').fill('Aiko');
  await findField(page, 'E-mail').fill(GUEST_EMAIL);
  await pressControl(page, 'Send link');
  await expect(findText(page, `Link sent to ${GUEST_EMAIL}`)).toBeVisible();
}

async function approveAsGuest(page, url) {
  await page.goto(url);
  await expect(findText(page, CORRECTED_TEXT)).toBeVisible();
  await expect(page.getByText(CHANGE_NOTE)).toHaveCount(0);
  await pressControl(page, 'Approve');
  await expect(findText(page, /^Nothing is waiting for your review/)).toBeVisible();
}

async function scheduleVersion(page) {
  await openVersion(page);
  await pressControl(page, 'Schedule');
  await pressControl(page, /^Schedule for /);
  await expect(findText(page, /^Scheduled for /)).toBeVisible();
}

test("an invited newcomer's post is corrected, approved by a guest and scheduled", async ({
  page: ownerPage,
  browser,
  server,
  team,
  openApp,
}) => {
  const { workspaceId, owner } = team;
  await createConnection(team, await server.invoke('networks.feed_a.createAccount', 'nightrun'));
  const ownerApp = await openApp({ server, user: owner, workspaceId });
  await inviteEditor(ownerPage);

  const editorPage = await browser.newPage();
  const editorApp = await openPreviewApp(editorPage, { server });
  await editorApp.openLink(await readMailedLink(server, NEWCOMER_EMAIL, /yonkoma:\S+/));
  await registerFromInvite(editorPage);
  await writeVersion(editorPage);

  await ownerApp.restart();
  await requestChanges(ownerPage);

  await editorApp.restart();
  await openVersion(editorPage);
  await pressControl(editorPage, /^Comments/, 'tab');
  await expect(findText(editorPage, CHANGE_NOTE)).toBeVisible();
  await pressControl(editorPage, /^Write/, 'tab');
  await submitText(editorPage, CORRECTED_TEXT);

  await ownerApp.restart();
  await inviteGuest(ownerPage);
  await approveAsGuest(
    await browser.newPage(),
    await readMailedLink(server, GUEST_EMAIL, /http\S+/),
  );

  await editorApp.restart();
  await scheduleVersion(editorPage);

  const { items } = await owner.client.jobs.list({ params: { id: workspaceId }, query: {} });
  expect(items).toMatchObject([{ state: 'queued' }]);
});
