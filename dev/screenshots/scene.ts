import type { Page } from '@playwright/test';
import { type ErrorCode, errorStatuses, requireFound } from '@yonkoma/domain/common/errors';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';

import type { DevServer } from '../dev-server';
import type { MemberKey } from '../seed/logins';
import type { SampleWorkspace } from '../seed/seed-workspace';

/** What the app gets in place of the server's reply. `empty` is a page with no items. */
export type Outcome = 'loading' | 'offline' | 'empty' | ErrorCode | { json: unknown };

export interface Scene {
  /** Kebab-case, and unique within its area. */
  name: string;
  /** A sample member (the owner by default), or a session with no cloud workspace. */
  session?: MemberKey | 'demo' | 'signed_out' | 'no_workspace';
  /** Replaces the replies to the API paths that match, from the app's launch on. */
  intercept?: [path: RegExp, outcome: Outcome];
  /** React logs an error that a boundary catches, which is then no problem to report. */
  expectsCrash?: boolean;
  /** Takes the app from its first screen to the state to capture. */
  open?: (context: SceneContext) => Promise<unknown>;
  /** Undoes a change to the sample workspace, which all scenes share. */
  cleanUp?: (context: SceneContext) => Promise<unknown>;
}

export async function interceptRequests(
  page: Page,
  apiUrl: string,
  path: RegExp,
  outcome: Outcome,
): Promise<void> {
  const headers = { 'access-control-allow-origin': '*' };
  await page.route(
    (url) => url.origin === apiUrl && path.test(url.pathname),
    async (route) => {
      if (outcome === 'loading') return;
      if (outcome === 'offline') return route.abort();
      if (outcome === 'empty')
        return route.fulfill({ headers, json: { items: [], nextCursor: null } });
      if (typeof outcome === 'object') return route.fulfill({ headers, json: outcome.json });
      return route.fulfill({
        headers,
        status: errorStatuses[outcome],
        json: { code: outcome, message: 'intercepted' },
      });
    },
  );
}

interface PreviewApp {
  navigate: (name: string, params?: object) => Promise<unknown>;
  openLink: (url: string) => Promise<unknown>;
}

export function createSceneContext(
  page: Page,
  app: PreviewApp,
  server: DevServer,
  sample: SampleWorkspace,
  waitUntilSettled: () => Promise<void>,
) {
  const { client } = sample.members.mika;
  const findControl = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });

  const getCampaignId = (name: string) =>
    requireFound(sample.campaignIds[name], `campaign (name=${name})`);

  return {
    page,
    server,
    sample,
    /** The owner's API client. */
    client,
    workspaceId: sample.workspaceId,
    navigate: app.navigate,
    openLink: app.openLink,
    waitUntilSettled,
    getCampaignId,
    findVersionId: async (campaignName: string, status: VersionStatus): Promise<string> => {
      const { items } = await client.versions.listByCampaign({
        params: { id: getCampaignId(campaignName) },
        query: {},
      });
      const version = items.find((item) => item.status === status);
      return requireFound(version, `version (campaignName=${campaignName}, status=${status})`).id;
    },
    /** Presses the control with this accessibility label: of several, the first of the top layer. */
    press: async (label: string | RegExp): Promise<void> => {
      await waitUntilSettled();
      const dialog = page
        .locator('[role=dialog], [role=alertdialog]')
        .filter({ visible: true })
        .last();
      const scope = (await dialog.count()) > 0 ? dialog : page;
      await scope.getByLabel(label, { exact: true }).filter({ visible: true }).first().click();
    },
    fill: (label: string | RegExp, text: string) =>
      findControl(label).and(page.locator('input, textarea')).last().fill(text),
    /** Scrolls until this text is at the top of its list. */
    scrollTo: (text: string | RegExp) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .first()
        .evaluate((element) => element.scrollIntoView()),
    intercept: (path: RegExp, outcome: Outcome) =>
      interceptRequests(page, server.url, path, outcome),
    /** Disconnects the phone once the current screen has loaded, so that it shows cached data. */
    goOffline: async (): Promise<void> => {
      await waitUntilSettled();
      await page.context().setOffline(true);
    },
  };
}

export type SceneContext = ReturnType<typeof createSceneContext>;
