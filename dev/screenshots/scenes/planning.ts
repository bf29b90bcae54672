import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { addDays } from '@yonkoma/domain/time/local-date';
import { toWallClock } from '@yonkoma/domain/time/time-zone';

import type { Scene, SceneContext } from '../scene';

const CALENDAR = /\/calendar$/;
const RESULTS = /\/results$/;

const SAMPLE_CSV = `Text,Image URL,Tags,Posting Time
"Try ""Nova"", today",,launch,2030-03-15 09:30
"Café crème is back. Two cups, one price.",https://media.example/latte.jpg,,2030-03-16
Spring hours start next week,,,next Tuesday
"Try ""Nova"", today",,launch,2030-03-15 09:30
新作ブレンド、本日発売 ☕,,,2030-03-17 09:30
`;

async function openCalendar({ navigate }: SceneContext) {
  await navigate('Tabs', { screen: 'Calendar' });
}

async function openWeek(context: SceneContext) {
  await openCalendar(context);
  await context.press('Week');
}

/** Tomorrow is the sample's busiest day. At the end of a month, today stays selected. */
async function selectTomorrow(context: SceneContext) {
  const { client, workspaceId, server, page } = context;
  const { timeZone } = await client.workspaces.get({ params: { id: workspaceId } });
  const tomorrow = addDays(toWallClock(server.clock.now(), timeZone).date, 1);
  await openCalendar(context);
  if (tomorrow.endsWith('-01')) return;
  await page.getByTestId(`day-${tomorrow}`).click();
}

/** Leaves the pointer down, `offset` away from the first scheduled entry. */
async function dragEntry(
  { page, waitUntilSettled }: SceneContext,
  offset: { x: number; y: number },
) {
  await waitUntilSettled();
  const entry = page
    .getByLabel(/, \d\d:\d\d, Scheduled$/)
    .filter({ visible: true })
    .first();
  await entry.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await entry.boundingBox()) ?? {};
  await page.mouse.down();
  await page.getByTestId('drag-preview').waitFor();
  const towardCenter = x + width / 2 > 200 ? -1 : 1;
  await page.mouse.move(x + width / 2 + towardCenter * offset.x, y + height / 2 + offset.y, {
    steps: 5,
  });
}

/** Adds text-only posts beside each post of the week, some in the same hour and some in the next. */
async function openCrowdedWeek(context: SceneContext) {
  const { client, workspaceId, server } = context;
  const now = server.clock.now();
  const query = { from: addMilliseconds(now, -7 * DAY_MS), to: addMilliseconds(now, 7 * DAY_MS) };
  const { items } = await client.calendar.list({ params: { id: workspaceId }, query });
  const textPosts = items.flatMap((entry) =>
    [0, 20, 75].map((minutes) => ({
      ...entry,
      id: randomUUID(),
      coverAssetId: null,
      startsAt: addMilliseconds(entry.startsAt, minutes * MINUTE_MS),
    })),
  );
  await context.intercept(CALENDAR, {
    json: { items: [...items, ...textPosts], nextCursor: null },
  });
  await openWeek(context);
}

async function openResults({ navigate }: SceneContext) {
  await navigate('Tabs', { screen: 'Publish', params: { tab: 'results' } });
}

async function openManualPost({ client, workspaceId, sample, navigate }: SceneContext) {
  const query = { status: 'published', connectionId: sample.connections.instagram.id } as const;
  const { items } = await client.versions.listByStatus({ params: { id: workspaceId }, query });
  await navigate('VersionEditor', { versionId: items[0]?.id });
}

async function openSlots({ navigate, sample }: SceneContext) {
  await navigate('PostingSlots', { connectionId: sample.connections.misskey.id });
}

async function chooseFile({ navigate, page, press }: SceneContext, buffer: Buffer) {
  await navigate('CsvImport');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose file')]);
  await chooser.setFiles({ name: 'Spring posts.csv', mimeType: 'text/csv', buffer });
}

function createScene(
  name: string,
  open: (context: SceneContext) => Promise<unknown>,
  ...labels: (string | RegExp)[]
): Scene {
  return {
    name,
    async open(context) {
      await open(context);
      for (const label of labels) await context.press(label);
    },
  };
}

export const scenes: Scene[] = [
  createScene('month', selectTomorrow),
  createScene('week', openWeek),
  createScene('week-drag', async (context) => {
    await selectTomorrow(context);
    await context.press('Week');
    await dragEntry(context, { x: 100, y: 120 });
  }),
  createScene('month-drag', async (context) => {
    await selectTomorrow(context);
    await dragEntry(context, { x: 40, y: -130 });
  }),
  createScene('week-crowded', openCrowdedWeek),
  createScene('week-crowded-hour', openCrowdedWeek, /, \d+ posts$/),
  createScene('results', openResults),
  createScene(
    'schedule-sheet',
    async ({ navigate, findVersionId }) =>
      navigate('VersionEditor', {
        versionId: await findVersionId('Winter Ember launch', 'approved'),
      }),
    'Schedule',
  ),
  createScene(
    'schedule-all',
    ({ navigate, getCampaignId }) =>
      navigate('CampaignDetail', { campaignId: getCampaignId('Winter Ember launch') }),
    /^Schedule all/,
  ),
  createScene('calendar-filters', openCalendar, 'Filters'),
  createScene('go-to-month', openCalendar, /^\w+ \d{4}$/),
  { name: 'month-empty', session: 'demo', open: openCalendar },
  { name: 'month-loading', intercept: [CALENDAR, 'loading'], open: openCalendar },
  { name: 'month-error', intercept: [CALENDAR, 'internal_error'], open: openCalendar },
  { name: 'week-error', intercept: [CALENDAR, 'internal_error'], open: openWeek },
  createScene('month-offline', (context) => selectTomorrow(context).then(context.goOffline)),
  { name: 'results-error', intercept: [RESULTS, 'internal_error'], open: openResults },
  { name: 'results-empty', session: 'demo', open: openResults },
  { name: 'results-loading', intercept: [RESULTS, 'loading'], open: openResults },
  createScene('results-top-posts', async (context) => {
    await openResults(context);
    await context.scrollTo('By network');
  }),
  createScene('results-campaign', async ({ navigate, getCampaignId, scrollTo }) => {
    await navigate('CampaignDetail', { campaignId: getCampaignId('Latte art night') });
    await scrollTo(/^Results$/);
  }),
  createScene('results-version', openManualPost),
  createScene('results-typed', openManualPost, 'Enter results'),
  createScene('slots', openSlots),
  createScene('slots-add', openSlots, 'Add a time'),
  { name: 'slots-empty', intercept: [/\/slots$/, { json: { slots: [] } }], open: openSlots },
  { name: 'slots-viewer', session: 'ines', open: openSlots },
  createScene('import', ({ navigate }) => navigate('CsvImport')),
  { name: 'import-forbidden', session: 'ines', open: ({ navigate }) => navigate('CsvImport') },
  createScene(
    'import-setup',
    (context) => chooseFile(context, Buffer.from(SAMPLE_CSV)),
    /^Mastodon/,
  ),
  createScene(
    'import-preview',
    (context) => chooseFile(context, Buffer.from(SAMPLE_CSV)),
    /^Mastodon/,
    'Preview',
  ),
  createScene(
    'import-date-order',
    (context) => chooseFile(context, Buffer.from('03/04/2030 09:30,Hello')),
    /^Mastodon/,
    'Preview',
  ),
  createScene('import-not-utf8', (context) =>
    chooseFile(context, Buffer.from('Text\nCafé', 'latin1')),
  ),
  createScene('export', ({ navigate }) => navigate('CsvExport')),
  createScene('export-offline', ({ navigate, goOffline }) => navigate('CsvExport').then(goOffline)),
  createScene('feed-off', ({ navigate }) => navigate('CalendarFeed')),
  {
    ...createScene('feed-link', ({ navigate }) => navigate('CalendarFeed'), 'Create link'),
    cleanUp: ({ client, workspaceId }) =>
      client.calendar.revokeFeed({ params: { id: workspaceId } }),
  },
];
