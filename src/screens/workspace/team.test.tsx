import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../../../test/support/render-app';
import { startServerProcess } from '../../../test/support/server-process';

let server;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

async function openScreen(role, routeName, params) {
  const team = await server.createTeam();
  const app = await renderApp({ server, user: team[role], workspaceId: team.workspaceId });
  await app.navigate(routeName, params);
  return { app, team };
}

const waitForRoute = (app, name) => waitFor(() => expect(app.getCurrentRoute()?.name).toBe(name));

test('the owner invites an address, which then shows as pending', async () => {
  await openScreen('owner', 'Team');
  await pressButton('Invite someone');
  await fillField('E-mail', 'Yuna@Example.com');
  await pressButton('Send invite');
  await screen.findByRole('button', { name: /^yuna@example.com, Editor · Expires/ });
});

test("the owner changes a member's role", async () => {
  await openScreen('owner', 'Team');
  await pressButton('Theo, Editor');
  fireEvent.press(await screen.findByRole('radio', { name: /^Approver/ }));
  await screen.findByRole('button', { name: 'Theo, Approver' });
});

test('a viewer has no control that would be refused', async () => {
  const { app } = await openScreen('viewer', 'Tabs', { screen: 'Workspace' });
  await screen.findByRole('button', { name: 'Export posts' });
  expect(screen.queryByRole('button', { name: /^(Import posts|Workspace settings)$/ })).toBeNull();
  await app.navigate('Team');
  await screen.findByText('Theo');
  expect(screen.queryByRole('button', { name: /^(Invite someone|Theo)/ })).toBeNull();
});

test('an owner who transferred the workspace elsewhere loses the controls at the first refusal', async () => {
  const { team } = await openScreen('owner', 'Team');
  await pressButton('Theo, Editor');
  await team.owner.client.workspaces.transfer({
    params: { id: team.workspaceId },
    body: { userId: team.approver.id },
  });
  fireEvent.press(await screen.findByRole('radio', { name: /^Viewer/ }));
  await screen.findByRole('button', { name: 'Leave workspace' });
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('a member who leaves returns to a picker without that workspace', async () => {
  await openScreen('editor', 'Team');
  await pressButton('Leave workspace');
  await screen.findByText('Leave Northlight Studio?');
  await pressButton('Leave workspace');
  await screen.findByText('Create your first workspace');
});

test('a new workspace opens once it is created', async () => {
  const user = await server.createUser();
  const app = await renderApp({ server, user });
  await pressButton('New workspace');
  await fillField('Workspace name', 'Kitefoot');
  await pressButton('Create workspace');
  await waitForRoute(app, 'Campaigns');
  expect((await user.client.workspaces.list()).items).toMatchObject([
    { name: 'Kitefoot', timeZone: 'UTC' },
  ]);
});

test('an owner can delete the account only after its workspace', async () => {
  const { app, team } = await openScreen('owner', 'DeleteAccount');
  await screen.findByText('First transfer or delete each workspace that you own.');
  await pressButton('Northlight Studio, Owner');
  await pressButton('Delete workspace');
  await screen.findByText('Delete Northlight Studio?');
  await pressButton('Delete workspace');
  await waitForRoute(app, 'WorkspacePicker');
  await app.navigate('DeleteAccount');
  await pressButton('Delete account');
  await pressButton('Delete');
  await waitForRoute(app, 'Welcome');
  await expect(team.owner.client.accounts.get()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('an invite for another address reopens after switching account', async () => {
  const { app } = await openScreen('viewer', 'Team');
  const { owner, workspaceId } = await server.createTeam();
  const email = 'other@example.com';
  await owner.client.team.createInvite({
    params: { id: workspaceId },
    body: { email, role: 'editor' },
  });
  await server.waitUntilIdle();
  const { text } = (await server.invoke('smtpSink.messages')).find(({ to }) => to === email);
  await app.openLink(/yonkoma:\S+/.exec(text)[0]);
  await pressButton('Switch account');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Create account' });
  expect(screen.getByText(`This invite is for ${email}.`)).toBeTruthy();
});

test('a link to an invite that no longer exists shows Not found', async () => {
  await openScreen('viewer', 'Invite', { token: 'a'.repeat(43) });
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
