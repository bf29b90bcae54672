import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';

import { TEST_LOGINS } from '../../seed/logins';
import type { Scene, SceneContext } from '../scene';

const LINK_TOKEN = 'a'.repeat(43);
const INVITE_PREVIEW = {
  workspaceName: 'Northlight Studio',
  invitedEmail: 'yuna@example.com',
  role: 'editor',
};

const openWorkspaceTab = ({ navigate }: SceneContext) => navigate('Tabs', { screen: 'Workspace' });
const openInvite = ({ openLink }: SceneContext) => openLink(`yonkoma://invite/${LINK_TOKEN}`);
const openMagicLink = ({ openLink }: SceneContext) =>
  openLink(`yonkoma://magic-link/${LINK_TOKEN}`);

/** Opens a screen and then presses each of `labels`. */
function openScreen(name: string, ...labels: (string | RegExp)[]) {
  return async ({ navigate, press }: SceneContext) => {
    await navigate(name);
    for (const label of labels) await press(label);
  };
}

async function submitSignIn({ navigate, fill, press }: SceneContext) {
  await navigate('SignIn', { email: TEST_LOGINS.mika.email });
  await fill('Password', 'not the password');
  await press('Sign in');
}

async function openTeamWithInvites({ intercept, navigate, server, workspaceId }: SceneContext) {
  const now = server.clock.now();
  const items = [
    {
      id: '1',
      invitedEmail: 'yuna@example.com',
      role: 'editor',
      expiresAt: addMilliseconds(now, 6 * DAY_MS),
    },
    {
      id: '2',
      invitedEmail: 'alexandra.konstantinopoulou@kitefoot.example',
      role: 'approver',
      expiresAt: now,
    },
  ].map((invite) => ({ ...invite, workspaceId, createdAt: now }));
  await intercept(/\/invites$/, { json: { items, nextCursor: null } });
  await navigate('Team');
}

export const scenes: Scene[] = [
  { name: 'sign-in', session: 'signed_out', open: openScreen('SignIn') },
  { name: 'sign-in-wrong-password', session: 'signed_out', open: submitSignIn },
  {
    name: 'sign-in-unreachable',
    session: 'signed_out',
    intercept: [/^\/auth/, 'offline'],
    open: submitSignIn,
  },
  { name: 'create-account', session: 'signed_out', open: openScreen('CreateAccount') },
  {
    name: 'create-account-invalid',
    session: 'signed_out',
    open: openScreen('CreateAccount', 'Create account'),
  },
  { name: 'request-link', session: 'signed_out', open: openScreen('SignIn', 'Forgot password?') },
  {
    name: 'link-sent',
    session: 'signed_out',
    async open({ navigate, press }) {
      await navigate('RequestLink', { purpose: 'magic-link', email: 'yuna@example.com' });
      await press('Send link');
    },
  },
  {
    name: 'link-expired',
    session: 'signed_out',
    intercept: [/\/redeem$/, 'link_expired'],
    open: openMagicLink,
  },
  {
    name: 'link-loading',
    session: 'signed_out',
    intercept: [/\/redeem$/, 'loading'],
    open: openMagicLink,
  },
  { name: 'link-while-signed-in', open: openMagicLink },
  {
    name: 'reset-password',
    session: 'signed_out',
    open: ({ openLink }) => openLink(`yonkoma://reset-password/${LINK_TOKEN}`),
  },
  {
    name: 'invite',
    session: 'signed_out',
    intercept: [/\/preview$/, { json: INVITE_PREVIEW }],
    open: openInvite,
  },
  {
    name: 'invite-other-account',
    intercept: [/\/preview$/, { json: INVITE_PREVIEW }],
    open: openInvite,
  },
  { name: 'invite-revoked', intercept: [/\/preview$/, 'link_revoked'], open: openInvite },
  { name: 'workspace-picker', open: openScreen('WorkspacePicker') },
  {
    name: 'workspace-picker-loading',
    session: 'no_workspace',
    intercept: [/^\/workspaces$/, 'loading'],
  },
  {
    name: 'workspace-picker-error',
    session: 'no_workspace',
    intercept: [/^\/workspaces$/, 'internal_error'],
  },
  {
    name: 'workspace-picker-empty',
    session: 'no_workspace',
    intercept: [/^\/workspaces$/, 'empty'],
  },
  { name: 'new-workspace', open: openScreen('NewWorkspace') },
  { name: 'time-zone-sheet', open: openScreen('NewWorkspace', /^Time zone/) },
  { name: 'workspace', open: openWorkspaceTab },
  { name: 'workspace-viewer', session: 'ines', open: openWorkspaceTab },
  { name: 'workspace-demo', session: 'demo', open: openWorkspaceTab },
  {
    name: 'demo-role-sheet',
    session: 'demo',
    async open(context) {
      await openWorkspaceTab(context);
      await context.press('Try another role');
    },
  },
  { name: 'workspace-settings', open: openScreen('WorkspaceSettings') },
  { name: 'workspace-settings-forbidden', session: 'ines', open: openScreen('WorkspaceSettings') },
  { name: 'transfer-sheet', open: openScreen('WorkspaceSettings', 'Transfer workspace') },
  { name: 'delete-workspace', open: openScreen('WorkspaceSettings', 'Delete workspace') },
  { name: 'team', open: openTeamWithInvites },
  { name: 'team-viewer', session: 'ines', open: openScreen('Team') },
  { name: 'team-demo', session: 'demo', open: openScreen('Team') },
  { name: 'team-error', intercept: [/\/members$/, 'internal_error'], open: openScreen('Team') },
  { name: 'team-loading', intercept: [/\/members$/, 'loading'], open: openScreen('Team') },
  {
    name: 'team-offline',
    async open({ navigate, goOffline }) {
      await navigate('Team');
      await goOffline();
    },
  },
  { name: 'invite-sheet', open: openScreen('Team', 'Invite someone') },
  {
    name: 'invite-menu',
    async open(context) {
      await openTeamWithInvites(context);
      await context.press(/^yuna@example.com/);
    },
  },
  { name: 'member-sheet', open: openScreen('Team', 'Theo, Editor') },
  { name: 'settings', open: openScreen('Settings') },
  { name: 'sign-out-everywhere', open: openScreen('Settings', 'Sign out everywhere') },
  { name: 'leave-demo', session: 'demo', open: openScreen('Settings', 'Leave demo') },
  { name: 'profile', open: openScreen('Profile') },
  { name: 'change-password', open: openScreen('ChangePassword') },
  { name: 'delete-account', session: 'theo', open: openScreen('DeleteAccount') },
  { name: 'delete-account-owner', open: openScreen('DeleteAccount') },
];
