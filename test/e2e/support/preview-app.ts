import { createFakeDeviceServices } from '../../fakes/fake-device-services';
import { storeAccountSession, storeDemoSession } from '../../support/stored-session';

/** Writes the phone's storage before the first load, and leaves it alone on a reload. */
async function preloadStorage(page, services, settings) {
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
  page,
  {
    previewUrl = process.env.PREVIEW_URL,
    server,
    services = createFakeDeviceServices(),
    demoRole,
    user,
    workspaceId,
    link,
    settings,
  } = {},
) {
  if (demoRole) await storeDemoSession(services, demoRole);
  if (user) await storeAccountSession(services, { ...user, ...settings }, workspaceId);
  await preloadStorage(page, services, settings);
  // Against a Metro server, a saved file would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);

  const parameters = { api: server?.url, console: server?.consoleUrl, link };
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  const waitUntilReady = () =>
    page.waitForFunction(() => window.preview?.navigation.isReady(), null, { timeout: 120_000 });
  await page.goto(`${previewUrl}/?${query}`, { timeout: 180_000 });
  await waitUntilReady();

  const isApiRequest = (url) => url.origin === server.url;
  return {
    navigate: (name, params) =>
      page.evaluate((route) => window.preview.navigation.navigate(...route), [name, params]),
    openLink: (url) => page.evaluate((appLink) => window.preview.openLink(appLink), url),
    async restart() {
      await page.reload();
      await waitUntilReady();
    },
    /** Cuts or restores the way to the API. The page itself still loads, so the app can restart. */
    setConnected: (isConnected) =>
      isConnected ? page.unroute(isApiRequest) : page.route(isApiRequest, (route) => route.abort()),
    /** Moves the server's clock, running what falls due, or without a server the page's clock. */
    async advanceClock(minutes) {
      if (server) {
        await server.advanceClock(minutes);
        await page.evaluate(() => window.preview.synchronizeClock());
      } else {
        await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
      }
    },
  };
}
