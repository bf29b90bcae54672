import type { Scene, SceneContext } from '../scene';

async function createIdeaOffline(context: SceneContext): Promise<void> {
  await context.goOffline();
  await context.press('New idea');
  await context.fill('Campaign name', 'Sunday cupping');
  await context.fill(
    'Idea',
    'Six coffees, one table and no labels. Guess the origin and take a bag home.',
  );
  await context.press('Create campaign');
  await context.press('Back');
}

/** Reconnects to a server that refuses the unsent idea, so the sample workspace stays as it is. */
async function createRefusedIdea(context: SceneContext): Promise<void> {
  const { page } = context;
  await createIdeaOffline(context);
  await page.route('**/campaigns', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 403,
          headers: { 'access-control-allow-origin': '*' },
          json: { code: 'forbidden', message: 'intercepted' },
        })
      : route.fallback(),
  );
  await page.context().setOffline(false);
  await page.getByLabel('View', { exact: true }).first().waitFor();
}

export const scenes: Scene[] = [
  { name: 'unsent-row', open: createIdeaOffline },
  {
    name: 'unsent-edits',
    async open(context) {
      await createIdeaOffline(context);
      await context.press('1 unsent');
    },
  },
  { name: 'refused-banner', open: createRefusedIdea },
  {
    name: 'refused-edits',
    async open(context) {
      await createRefusedIdea(context);
      await context.press('View');
    },
  },
  { name: 'unsent-edits-empty', open: ({ navigate }) => navigate('UnsentEdits') },
  { name: 'link-not-found', open: ({ openLink }) => openLink('yonkoma://version/malformed') },
];
