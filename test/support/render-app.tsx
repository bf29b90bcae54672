import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app-root';
import { hideToast } from '@/components/ui/toast';
import { createHttpAuthClient } from '@/lib/api/auth-client';
import { navigationRef } from '@/navigation/navigation-ref';
import { useSettingsStore } from '@/store/settings';

import { createFakeDeviceServices } from '../fakes/fake-device-services';
import { storeAccountSession, storeDemoSession } from './stored-session';

/** Port 0 cannot be connected to, so every request fails as unreachable. */
const UNREACHABLE_URL = 'http://127.0.0.1:0';

/** Set with `fireEvent.changeText`. */
function FakeDateTimePicker({ value, onChange, accessibilityLabel }) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}

beforeEach(() => {
  hideToast();
  useSettingsStore.setState({ theme: 'standard', locale: 'en' });
});

/**
 * Starts the whole app and waits for its first screen.
 *
 * - `demoRole` opens the demo; fill it first with `createDemoTeam({ services })`.
 * - `server`, `user` and `workspaceId` open an account on a `startServerProcess()` server.
 * - `link` is the app link that launches the app.
 */
export async function renderApp({
  server,
  services = createFakeDeviceServices({ clock: server?.clock }),
  createAuthClient = createHttpAuthClient,
  demoRole,
  user,
  workspaceId,
  link = null,
} = {}) {
  if (demoRole) await storeDemoSession(services, demoRole);
  if (user) await storeAccountSession(services, user, workspaceId);
  services.state.launchLink = link;
  services.DateTimePicker ??= FakeDateTimePicker;

  async function start() {
    const apiUrl = server?.url ?? UNREACHABLE_URL;
    render(<AppRoot services={services} apiUrl={apiUrl} createAuthClient={createAuthClient} />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 60_000 });
  }

  await start();
  return {
    services,
    navigate: (name, params) => act(async () => navigationRef.navigate(name, params)),
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    openLink: (url) => act(async () => services.openLink(url)),
    setConnected: (isConnected) => act(async () => services.setConnected(isConnected)),
    /** Closes the app and starts it again on the same phone. */
    async restart() {
      screen.unmount();
      await start();
    },
  };
}

/** Waits for an enabled button and presses it. Of several, the last is on top, as in a dialog. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
