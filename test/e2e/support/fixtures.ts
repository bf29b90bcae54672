import { test as base } from '@playwright/test';

import { startServerProcess } from '../../support/server-process';
import { openPreviewApp } from './preview-app';

export { expect } from '@playwright/test';

export const test = base.extend({
  /** One server for the tests of a worker. Its clock only moves forward. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  team: async ({ server }, provide) => provide(await server.createTeam()),
  openApp: async ({ page }, provide) => provide((options) => openPreviewApp(page, options)),
});
