import type { Page } from '@playwright/test';
import type { User } from '@yonkoma/domain/accounts/schemas';
import type { Role } from '@yonkoma/domain/common/permissions';

import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../fakes/fake-device-services';
import {
  type SignedInUser,
  storeAccountSession,
  storeDemoSession,
} from '../../support/stored-session';

type Settings = Partial<Pick<User, 'theme' | 'locale'>>;

export interface PreviewOptions {
  previewUrl?: string;
  server?: {
    url: string;
    consoleUrl?: string;
    advanceClock?: (minutes: number) => Promise<unknown>;
  };
  services?: FakeDeviceServices;
  demoRole?: Role;
  user?: SignedInUser;
  workspaceId?: string;
  link?: string;
  settings?: Settings;
}

declare global {
  interface Window {
    /** Set by dev/preview/index.tsx. */
    preview: {
      navigation: { isReady(): boolean; navigate(name: string, params?: object): void };
      settings: { setState(settings: Settings): void };
      openLink(link: string): void;
      synchronizeClock(): Promise<void>;
    };
  }
}

/** Writes the phone's storage before the first load, and leaves it alone on a reload. */
async function preloadStorage(page: Page, services: FakeDeviceServices, settings?: Settings) {
  const entries = [...services.storage.entries];
  if (services.state.token) entries.push(['preview-token', services.state.token]);
  if (settings) {
    const state = { theme: 'standard', locale: 'en', ...settings };
    entries.push(['settings', JSON.stringify({ state, version: 0 })]);
  }
  await page.addInitScript((storageEntries) => {
    if (localStorage.getItem('is-preloaded')) return;
    for (const [key, value] of storageEntries) localStorage.setItem(key, value);
    localStorage.setItem('is-preloaded', 'true');
  }, entries);
}

/**
 * Opens the preview in `page` and waits for its first screen. The options are those of `renderApp`,
 * with `previewUrl` and `settings` ({ theme, locale }). Of `services`, only the storage is used.
 */
export async function openPreviewApp(
  page: Page,
  {
    previewUrl = process.env.PREVIEW_URL,
    server,
    services = createFakeDeviceServices(),
    demoRole,
    user,
    workspaceId,
    link,
    settings,
  }: PreviewOptions = {},
) {
  if (demoRole) await storeDemoSession(services, demoRole);
  if (user) await storeAccountSession(services, { ...user, ...settings }, workspaceId);
  await preloadStorage(page, services, settings);
  // Against a Metro server, a saved file would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);

  const parameters = { api: server?.url, console: server?.consoleUrl, link };
  const query = new URLSearchParams(
    Object.entries(parameters).flatMap(([name, value]) => (value ? [[name, value]] : [])),
  );
  const waitUntilReady = () =>
    page.waitForFunction(() => window.preview?.navigation.isReady(), null, { timeout: 120_000 });
  await page.goto(`${previewUrl}/?${query}`, { timeout: 180_000 });
  await waitUntilReady();

  const isApiRequest = (url: URL) => url.origin === server?.url;
  return {
    navigate: (name: string, params?: object) =>
      page.evaluate((route) => window.preview.navigation.navigate(...route), [
        name,
        params,
      ] as const),
    openLink: (url: string) => page.evaluate((appLink) => window.preview.openLink(appLink), url),
    async restart() {
      await page.reload();
      await waitUntilReady();
    },
    /** Cuts or restores the way to the API. The page itself still loads, so the app can restart. */
    setConnected: (isConnected: boolean) =>
      isConnected ? page.unroute(isApiRequest) : page.route(isApiRequest, (route) => route.abort()),
    /** Moves the server's clock, running what falls due, or without a server the page's clock. */
    async advanceClock(minutes: number) {
      if (server?.advanceClock) {
        await server.advanceClock(minutes);
        await page.evaluate(() => window.preview.synchronizeClock());
      } else {
        await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
      }
    },
  };
}
