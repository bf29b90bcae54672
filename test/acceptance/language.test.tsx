import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '../support/render-app';
import { startServerProcess } from '../support/server-process';

let server;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

async function chooseLanguage(name) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

async function openSettings() {
  const { owner, workspaceId } = await server.createTeam();
  const app = await renderApp({ server, user: owner, workspaceId });
  await app.navigate('Settings');
  return owner;
}

test('the picker on Welcome narrows to the search', async () => {
  await renderApp();
  await pressButton('Language');
  await fillField('Search languages', 'suo');

  expect(screen.getAllByRole('radio')).toEqual([screen.getByRole('radio', { name: 'Suomi' })]);
});

test('a language chosen in Settings applies at once', async () => {
  await openSettings();
  await pressButton(/^Language, English/);
  await chooseLanguage('Deutsch');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a language chosen in Settings is saved to the account', async () => {
  const owner = await openSettings();
  await pressButton(/^Language, English/);
  await chooseLanguage('Deutsch');

  await waitFor(async () =>
    expect(await owner.client.accounts.get({})).toMatchObject({ locale: 'de' }),
  );
});
