import { addDays, getMonthStart, getWeekStart } from '@yonkoma/domain/time/local-date';

import { createConnection, createScheduledVersion } from '../support/fixtures';
import { expect, test } from './support/fixtures';

const ENTRY_LABEL = /^Winter Ember launch, .*, Scheduled$/;

const getMinutesUntil = (server, instant) =>
  Math.ceil((Date.parse(instant) - Date.parse(server.clock.now())) / 60_000);

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function getScheduledAt(team, version) {
  return (await team.viewer.client.versions.get({ params: { id: version.id } })).scheduledAt;
}

/** Presses the entry until it lifts, and returns where the pointer is. */
async function liftEntry(page) {
  const entry = page.getByLabel(ENTRY_LABEL);
  await entry.hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  return getCenter(entry);
}

/** Opens the calendar on a post at 10:00 on a Tuesday of next month, with that day selected. */
async function openPostDay(
  { page, server, team, openApp },
  { theme = 'standard', connectionId } = {},
) {
  const date = addDays(
    getWeekStart(addDays(getMonthStart(server.clock.now().slice(0, 10), 1), 14), 1),
    1,
  );
  const version = await createScheduledVersion(team, {
    connectionId,
    scheduledAt: `${date}T10:00:00.000Z`,
  });
  await team.editor.client.accounts.update({ body: { theme } });
  const app = await openApp({
    server,
    user: team.editor,
    workspaceId: team.workspaceId,
    settings: { theme },
  });
  await app.navigate('Tabs', { screen: 'Calendar' });

  const { y } = await page.getByTestId('calendar-surface').boundingBox();
  const [startX, endX] = theme === 'manga' ? [60, 330] : [330, 60];
  await page.mouse.move(startX, y + 140);
  await page.mouse.down();
  await page.mouse.move(endX, y + 140, { steps: 8 });
  await page.mouse.up();
  await page.getByTestId(`day-${date}`).click();
  return { date, version };
}

test('a post that is dragged to another day publishes at the new time only', async ({
  page,
  server,
  team,
  openApp,
}) => {
  const connection = await createConnection(
    team,
    await server.invoke('networks.feed_a.createAccount', 'dragged'),
  );
  const countPosts = async () =>
    (await server.invoke('networks.feed_a.posts')).filter(({ account }) => account === 'dragged')
      .length;
  const { date, version } = await openPostDay(
    { page, server, team, openApp },
    { connectionId: connection.id },
  );
  const newDate = addDays(date, 2);

  await liftEntry(page);
  const target = await getCenter(page.getByTestId(`day-${newDate}`));
  await page.mouse.move(target.x, target.y, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^Moved to /)).toBeVisible();
  await server.advanceClock(getMinutesUntil(server, `${newDate}T09:55:00.000Z`));
  expect(await countPosts()).toBe(0);
  await server.advanceClock(10);
  expect(await countPosts()).toBe(1);
  expect(await getScheduledAt(team, version)).toBe(`${newDate}T10:00:00.000Z`);
});

test('right to left, a drag in the week changes the day and the time, and Undo restores them', async ({
  page,
  server,
  team,
  openApp,
}) => {
  const { date, version } = await openPostDay({ page, server, team, openApp }, { theme: 'manga' });
  await page.getByRole('tab', { name: 'Week' }).click();
  const hourHeight =
    (await getCenter(page.getByText('11:00', { exact: true }))).y -
    (await getCenter(page.getByText('10:00', { exact: true }))).y;

  const start = await liftEntry(page);
  const target = await getCenter(page.getByTestId(`column-${addDays(date, 2)}`));
  expect(target.x).toBeLessThan(start.x);
  await page.mouse.move(target.x, start.y + 1.5 * hourHeight, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^Moved to .*11:30$/)).toBeVisible();
  expect(await getScheduledAt(team, version)).toBe(`${addDays(date, 2)}T11:30:00.000Z`);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => getScheduledAt(team, version)).toBe(version.scheduledAt);
});

test('a drag scrolls at the bottom edge and turns the week at the side edge', async ({
  page,
  server,
  team,
  openApp,
}) => {
  const { date, version } = await openPostDay({ page, server, team, openApp });
  await page.getByRole('tab', { name: 'Week' }).click();
  const surface = await page.getByTestId('calendar-surface').boundingBox();
  const bottom = surface.y + surface.height - 2;

  const start = await liftEntry(page);
  await page.mouse.move(start.x, bottom, { steps: 8 });
  await expect(page.getByTestId('drag-preview')).toContainText('23:45');
  await page.mouse.move(surface.width - 2, bottom, { steps: 8 });
  await expect(page.getByTestId(`column-${date}`)).toBeHidden();
  await page.mouse.move(start.x, bottom);
  await page.mouse.up();

  await expect(page.getByText(/^Moved to Tue.*23:45$/)).toBeVisible();
  expect((await getScheduledAt(team, version)) > addDays(date, 7)).toBe(true);
});
