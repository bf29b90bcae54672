import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSettingsStore } from '@/store/settings';

import {
  FakeAccounts,
  getFakeLinkToken,
  getFakeSessionToken,
} from '../../../test/fakes/fake-auth-client';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';

const EMAIL = 'mika@example.com';
const PASSWORD = 'correct horse battery';
const MAGIC_LINK = `yonkoma://magic-link/${getFakeLinkToken(EMAIL)}`;

async function openSignIn(profile = {}, options = {}) {
  const accounts = new FakeAccounts();
  const user = accounts.addUser({ email: EMAIL, password: PASSWORD, ...profile });
  const app = await renderApp({ createAuthClient: accounts.createAuthClient, ...options });
  await app.navigate('SignIn');
  return { app, accounts, user };
}

async function signIn(password = PASSWORD) {
  await fillField('E-mail', ` ${EMAIL.toUpperCase()} `);
  await fillField('Password', password);
  await pressButton('Sign in');
}

const waitForRoute = (app, name) => waitFor(() => expect(app.getCurrentRoute()?.name).toBe(name));

test('signing in stores the token and opens the workspace picker', async () => {
  const { app } = await openSignIn();
  await signIn();
  await waitForRoute(app, 'WorkspacePicker');
  expect(app.services.state.token).toBe(getFakeSessionToken(EMAIL));
});

test('a wrong password and an unreachable server each have their own error', async () => {
  const { accounts } = await openSignIn();
  await signIn('wrong password');
  await screen.findByText('Wrong e-mail or password.');
  accounts.isReachable = false;
  await signIn();
  await screen.findByText(/^Can’t reach the server/);
  expect(screen.queryByText('Wrong e-mail or password.')).toBeNull();
});

test('registering a taken address shows the error and keeps what was typed', async () => {
  const { app } = await openSignIn();
  await app.navigate('CreateAccount', { email: EMAIL });
  await fillField('Your name', 'Mika');
  await fillField('Password', PASSWORD);
  await pressButton('Create account');
  await screen.findByText('This e-mail address already has an account. Sign in instead.');
  expect(screen.getByDisplayValue('Mika')).toBeTruthy();
});

test('a magic link signs in', async () => {
  const { app } = await openSignIn();
  await fillField('E-mail', EMAIL);
  await pressButton('E-mail me a sign-in link');
  await pressButton('Send link');
  await screen.findByText('Check your e-mail');
  await app.openLink(MAGIC_LINK);
  await waitForRoute(app, 'WorkspacePicker');
});

test('a used magic link says so and offers a new one', async () => {
  const { app } = await openSignIn();
  await app.openLink(MAGIC_LINK);
  await screen.findByText('This link was already used. Ask for a new one.');
  await pressButton('Send a new link');
  await waitForRoute(app, 'RequestLink');
});

test('a magic link asks before it replaces a session', async () => {
  const { app, accounts } = await openSignIn();
  await signIn();
  await waitForRoute(app, 'WorkspacePicker');
  const { email } = accounts.addUser({ email: 'theo@example.com', password: PASSWORD });
  accounts.linkTokens.add(getFakeLinkToken(email));
  await app.openLink(`yonkoma://magic-link/${getFakeLinkToken(email)}`);
  await screen.findByText('Sign in with this link?');
  expect(app.services.state.token).toBe(getFakeSessionToken(EMAIL));
  await pressButton('Sign in');
  await waitFor(() => expect(app.services.state.token).toBe(getFakeSessionToken(email)));
});

test("signing in applies the account's theme", async () => {
  await openSignIn({ theme: 'manga' });
  await signIn();
  await waitFor(() => expect(useSettingsStore.getState().theme).toBe('manga'));
});

test('choosing a theme saves it to the account', async () => {
  const { app, user } = await openSignIn();
  await signIn();
  await waitForRoute(app, 'WorkspacePicker');
  await app.navigate('Settings');
  fireEvent.press(await screen.findByRole('radio', { name: 'Manga' }));
  await waitFor(() => expect(user.theme).toBe('manga'));
});

async function signOutWhileUnreachable() {
  const { app, accounts } = await openSignIn();
  app.services.state.permission = 'granted';
  await signIn();
  await waitForRoute(app, 'WorkspacePicker');
  await app.navigate('Settings');
  accounts.isReachable = false;
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await waitForRoute(app, 'Welcome');
  return { app, accounts };
}

test('signing out forgets the token even when the server is unreachable', async () => {
  const { app } = await signOutWhileUnreachable();
  expect(app.services.state.token).toBeNull();
});

test('a phone that signed out offline stops its pushes once it is connected', async () => {
  const { app, accounts } = await signOutWhileUnreachable();
  accounts.isReachable = true;
  await app.setConnected(true);
  await waitFor(() =>
    expect(accounts.unregisteredDeviceTokens).toEqual([app.services.state.pushToken.token]),
  );
});

test.each([
  ['Keep and leave', true],
  ['Discard and leave', false],
])('leaving the demo with "%s" leaves its data on the phone: %s', async (choice, isDataKept) => {
  const app = await renderApp({ demoRole: 'owner' });
  await app.navigate('Settings');
  await pressButton('Leave demo');
  await pressButton(choice);
  await waitForRoute(app, 'Welcome');
  const hasDemoData = () =>
    [...app.services.storage.entries.keys()].some((key) => key.includes('demo/'));
  await waitFor(() => expect(hasDemoData()).toBe(isDataKept));
});
