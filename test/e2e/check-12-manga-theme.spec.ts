import { createDraftVersion } from '../support/fixtures';
import { expect, test } from './support/fixtures';

/** Chips and tabs have other widths in manga, which shifts their centers by up to this much. */
const TOLERANCE = 24;

/** The x coordinate of the center of controls in the header, filter row, list and tab bar. */
async function measureCampaignsScreen(page) {
  const locators = {
    search: page.getByRole('button', { name: 'Search' }),
    statusFilter: page.getByRole('button', { name: 'Status' }),
    firstTab: page.getByRole('tab', { name: 'Campaigns' }),
    secondTab: page.getByRole('tab', { name: 'Calendar' }),
    lastTab: page.getByRole('tab', { name: 'Workspace' }),
  };
  const centers = {};
  for (const [name, locator] of Object.entries(locators)) {
    const { x, width } = await locator.boundingBox();
    centers[name] = x + width / 2;
  }
  return centers;
}

async function isDraftStageLeftOfResults(page) {
  const draft = await page.getByText('1 Draft').boundingBox();
  const results = await page.getByText('0 Results').boundingBox();
  return draft.x < results.x;
}

test('acceptance check 12: choosing the manga theme mirrors the layout without a restart', async ({
  page,
  openApp,
  server,
  team,
}) => {
  await createDraftVersion(team);
  const app = await openApp({ server, user: team.editor, workspaceId: team.workspaceId });
  expect(await isDraftStageLeftOfResults(page)).toBe(true);
  const standardCenters = await measureCampaignsScreen(page);

  await app.navigate('Settings');
  await page.getByRole('radio', { name: 'Manga' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  expect(await isDraftStageLeftOfResults(page)).toBe(false);
  for (const [name, center] of Object.entries(await measureCampaignsScreen(page))) {
    const mirroredCenter = page.viewportSize().width - standardCenters[name];
    expect(Math.abs(center - mirroredCenter), name).toBeLessThan(TOLERANCE);
  }
  await expect(page.getByRole('heading', { name: 'Campaigns' })).toHaveCSS(
    'font-family',
    /DelaGothicOne/,
  );
});

test('the manga theme survives a restart', async ({ page, openApp }) => {
  const app = await openApp({ demoRole: 'owner' });
  await app.navigate('Settings');
  await page.getByRole('radio', { name: 'Manga' }).click();
  await app.restart();

  await expect(page.getByTestId('theme-root')).toHaveCSS('direction', 'rtl');
});
