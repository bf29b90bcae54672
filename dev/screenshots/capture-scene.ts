import { join } from 'node:path';

import type { Browser, BrowserContext, Page, Request } from '@playwright/test';

import { openPreviewApp } from '../../test/e2e/support/preview-app';
import type { DevServer } from '../dev-server';
import type { SampleWorkspace } from '../seed/seed-workspace';
import { findLayoutProblems, scaleText } from './audit-page';
import { createSceneContext, interceptRequests, type Scene } from './scene';

export const THEME_NAMES = ['light', 'dark', 'manga'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

/** A theme and language in which each scene is captured. */
export interface Variant {
  themeName: ThemeName;
  locale: string;
}

export function getVariantName({ themeName, locale }: Variant): string {
  return locale === 'en' ? themeName : `${themeName}.${locale}`;
}

export interface CaptureOptions {
  phone: BrowserContext;
  server: DevServer;
  sample: SampleWorkspace;
  previewUrl: string;
  consoleUrl: string;
  outputDirectory: string;
  variants: Variant[];
  width: number;
  fontScale: number;
}

interface PreviewWindow {
  /** Absent on a page that the server renders. */
  preview?: { settings: { setState: (settings: { theme: string }) => void } };
}

/** Longer than the slowest animation and than the search field's delay. */
const QUIET_PERIOD_MS = 450;
const SETTLE_TIMEOUT_MS = 15_000;

/** The browser logs each failed request, and scenes fail requests on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

/** Returns a function that waits until no answerable request has been open for the quiet period. */
function trackRequests(page: Page, consoleUrl: string, scene: Scene): () => Promise<void> {
  const openRequests = new Set<Request>();
  const [path, outcome] = scene.intercept ?? [];
  let lastActivityAt = 0;
  page.on('request', (request) => {
    const url = new URL(request.url());
    const isStalled = outcome === 'loading' && path?.test(url.pathname);
    if (url.origin !== consoleUrl && !isStalled) openRequests.add(request);
  });
  const closeRequest = (request: Request) => {
    if (openRequests.delete(request)) lastActivityAt = performance.now();
  };
  page.on('requestfinished', closeRequest).on('requestfailed', closeRequest);

  return async () => {
    const deadline = performance.now() + SETTLE_TIMEOUT_MS;
    let isSettled = false;
    while (!isSettled && performance.now() < deadline) {
      const startedAt = performance.now();
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2_000 })),
      );
      await page.waitForTimeout(QUIET_PERIOD_MS);
      isSettled = openRequests.size === 0 && lastActivityAt < startedAt;
    }
  };
}

function getSessionOptions({ session = 'mika' }: Scene, sample: SampleWorkspace) {
  if (session === 'signed_out') return {};
  if (session === 'demo') return { demoRole: 'owner' as const };
  const { user, token } = sample.members[session === 'no_workspace' ? 'mika' : session];
  return {
    user: { ...user, token },
    workspaceId: session === 'no_workspace' ? undefined : sample.workspaceId,
  };
}

const isSmallPhone = (width: number) => width < 360;

/** The browser context of all scenes. A context for each would open a window, at twice the cost. */
export async function createPhone(
  browser: Browser,
  width: number,
  timeZone: string,
): Promise<BrowserContext> {
  const phone = await browser.newContext({
    viewport: { width, height: isSmallPhone(width) ? 568 : 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: timeZone,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  phone.setDefaultTimeout(20_000);
  // The window would close with its last page.
  await phone.newPage();
  return phone;
}

export function getScreenshotPath(
  outputDirectory: string,
  area: string,
  sceneName: string,
  variant: Variant,
): string {
  return join(outputDirectory, area, `${sceneName}.${getVariantName(variant)}.png`);
}

/** Saves `scene` in each variant, and returns the problems that the audit and the console report. */
export async function captureScene(
  area: string,
  scene: Scene,
  options: CaptureOptions,
): Promise<string[]> {
  const { phone, server, sample, previewUrl, consoleUrl, width, fontScale } = options;
  const page = await phone.newPage();
  const problems = new Set<string>();
  page.on('pageerror', (error) => problems.add(`exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !scene.expectsCrash && !FAILED_REQUEST.test(message.text()))
      problems.add(`console error: ${message.text().slice(0, 300)}`);
  });

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Storage.clearDataForOrigin', { origin: previewUrl, storageTypes: 'all' });
    await phone.setOffline(false);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isSmallPhone(width) ? { top: 20 } : { top: 47, bottom: 34 },
    });
    // tsx wraps named functions in this helper, also those that `page.evaluate` serializes.
    await page.addInitScript('window.__name = (value) => value');
    if (scene.intercept) await interceptRequests(page, server.url, ...scene.intercept);
    const waitUntilSettled = trackRequests(page, consoleUrl, scene);
    const app = await openPreviewApp(page, {
      previewUrl,
      server: { ...server, consoleUrl },
      ...getSessionOptions(scene, sample),
    });
    const context = createSceneContext(page, app, server, sample, waitUntilSettled);

    try {
      await scene.open?.(context);
      await waitUntilSettled();
    } catch (error) {
      problems.add(`scene failed: ${String(error).slice(0, 300)}`);
    }
    for (const variant of options.variants) {
      const { themeName, locale } = variant;
      await page.emulateMedia({ colorScheme: themeName === 'dark' ? 'dark' : 'light' });
      await page.evaluate(
        (settings) => (window as unknown as PreviewWindow).preview?.settings.setState(settings),
        {
          theme: themeName === 'manga' ? 'manga' : 'standard',
          locale,
        },
      );
      await waitUntilSettled();
      if (fontScale !== 1) {
        await page.evaluate(scaleText, fontScale);
        await waitUntilSettled();
      }
      await page.screenshot({
        path: getScreenshotPath(options.outputDirectory, area, scene.name, variant),
      });
      for (const problem of await page.evaluate(findLayoutProblems))
        problems.add(`${getVariantName(variant)}: ${problem}`);
    }
    await scene.cleanUp?.(context);
  } finally {
    // Closing a page releases its intercepted requests, which must not change the sample workspace.
    await phone.setOffline(true);
    await page.close();
  }
  return [...problems];
}
