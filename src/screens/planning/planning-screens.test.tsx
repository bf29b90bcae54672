import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as dayCellModule from '@/components/calendar/day-cell';
import * as entryTileModule from '@/components/calendar/entry-tile';

import { createFakeDeviceServices } from '../../../test/fakes/fake-device-services';
import { createDemoTeam } from '../../../test/support/demo-team';
import {
  createApprovedVersion,
  createConnection,
  createScheduledVersion,
} from '../../../test/support/fixtures';
import { getJob, getVersion } from '../../../test/support/publishing';
import { fillField, pressButton, renderApp } from '../../../test/support/render-app';

/** Wednesday 14 April, 14:00 in Tokyo. */
const NOW = '2027-04-14T05:00:00.000Z';
const ENTRY_LABEL = /^Winter Ember launch, .*, Scheduled$/;
const SURFACE = { width: 390, height: 600 };

function createTeam(timeZone = 'Asia/Tokyo') {
  const services = createFakeDeviceServices();
  services.clock.advance((Date.parse(NOW) - Date.now()) / 60_000);
  return createDemoTeam({ services, timeZone });
}

async function openScreen(team, demoRole, ...route) {
  const app = await renderApp({ services: team.services, demoRole });
  await app.navigate(...route);
  return app;
}

/** Reads what the app stored; `team` holds only what it loaded itself. */
function reopenTeam({ services }) {
  return createDemoTeam({ services });
}

async function readVersion(team, version) {
  return getVersion(await reopenTeam(team), version);
}

function layOutSurface() {
  fireEvent(screen.getByTestId('calendar-surface'), 'layout', { nativeEvent: { layout: SURFACE } });
}

/** Opens the month on a post at 18:00 today. */
async function openCalendar(demoRole = 'editor') {
  const team = await createTeam();
  const version = await createScheduledVersion(team, { scheduledAt: '2027-04-14T09:00:00.000Z' });
  await openScreen(team, demoRole, 'Tabs', { screen: 'Calendar' });
  await screen.findByLabelText(ENTRY_LABEL);
  layOutSurface();
  return { team, version };
}

function getDragHandlers() {
  return getByGestureTestId('calendar-drag').handlers;
}

async function liftEntry() {
  await act(async () => getDragHandlers().onBegin({ x: 200, y: 400 }));
  await act(async () => fireEvent(screen.getByLabelText(ENTRY_LABEL), 'longPress'));
}

/** In the month, the pointer is then over the third week, 12 to 18 April. */
async function movePointerToColumn(column) {
  await act(async () =>
    getDragHandlers().onUpdate({ x: ((column + 0.5) * SURFACE.width) / 7, y: 140 }),
  );
}

async function dragEntryToColumn(column) {
  await liftEntry();
  await movePointerToColumn(column);
  await act(async () => getDragHandlers().onFinalize({}, true));
}

function findDropLabel(text) {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('drag-preview', options)).findByText(text, options);
}

function pickFile(team, text) {
  const bytes = new TextEncoder().encode(text);
  team.services.state.pickedTextFile = {
    fileName: 'Spring.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  };
  return pressButton('Choose file');
}

describe('the calendar', () => {
  afterEach(() => jest.restoreAllMocks());

  test('moves a post that is dropped on a later day, keeping its time', async () => {
    const { team, version } = await openCalendar();

    await dragEntryToColumn(4);

    await screen.findByText(/^Moved to Fri.* 16 Apr, 18:00$/);
    expect(await readVersion(team, version)).toMatchObject({
      scheduledAt: '2027-04-16T09:00:00.000Z',
    });
  });

  test.each([
    ['Month', 'DayCell', dayCellModule],
    ['Week', 'EntryTile', entryTileModule],
  ])('in the %s view re-renders no %s while the pointer moves', async (view, name, module) => {
    const renderSpy = jest.spyOn(module, name);
    await openCalendar();
    fireEvent.press(screen.getByRole('tab', { name: view }));
    await screen.findByLabelText(ENTRY_LABEL);
    layOutSurface();
    await liftEntry();
    await movePointerToColumn(4);
    await findDropLabel(/16 Apr/);
    const renderCount = renderSpy.mock.calls.length;

    for (const column of [4.2, 5, 5.2, 6]) await movePointerToColumn(column);

    await findDropLabel(/18 Apr/);
    expect(renderCount).toBeGreaterThan(0);
    expect(renderSpy).toHaveBeenCalledTimes(renderCount);
  });

  test('refuses a drop in the past with the reason', async () => {
    const { team, version } = await openCalendar();

    await dragEntryToColumn(0);

    await screen.findByText('Choose a time at least 5 minutes from now.');
    expect(await readVersion(team, version)).toMatchObject({ scheduledAt: version.scheduledAt });
  });

  test('puts a post back when its move cannot be saved', async () => {
    const { team } = await openCalendar();
    team.services.storage.isFull = true;

    await dragEntryToColumn(4);

    await screen.findByText(/Try again|storage/);
    expect(screen.getByTestId('day-2027-04-14')).toHaveAccessibleName(/1 post/);
    expect(screen.getByTestId('day-2027-04-16')).not.toHaveAccessibleName(/post/);
  });

  test('lets a viewer neither drag nor move a post', async () => {
    const { team, version } = await openCalendar('viewer');

    await dragEntryToColumn(4);

    expect(screen.getByLabelText(ENTRY_LABEL)).not.toHaveProp('accessibilityActions');
    expect(await readVersion(team, version)).toMatchObject({ scheduledAt: version.scheduledAt });
  });

  test('moves a post through the "Move to" action of a screen reader', async () => {
    const { team, version } = await openCalendar();

    fireEvent(screen.getByLabelText(ENTRY_LABEL), 'accessibilityAction', {
      nativeEvent: { actionName: 'move' },
    });
    await fillField('Time', '20:15');
    await pressButton(/^Schedule for .*20:15$/);

    await waitFor(async () =>
      expect(await readVersion(team, version)).toMatchObject({
        scheduledAt: '2027-04-14T11:15:00.000Z',
      }),
    );
  });
});

describe('the Schedule sheet', () => {
  async function openSheet(team, version) {
    await openScreen(team, 'editor', 'VersionEditor', { versionId: version.id });
    await pressButton('Schedule');
  }

  test('offers the next free slot first', async () => {
    const team = await createTeam();
    const version = await createApprovedVersion(team);
    await team.owner.client.slots.replace({
      params: { id: version.connectionId },
      body: { slots: [{ weekday: 5, time: '09:30' }] },
    });
    await openSheet(team, version);

    await pressButton(/^Schedule for Fri.* 16 Apr, 09:30$/);

    await waitFor(async () =>
      expect(await readVersion(team, version)).toMatchObject({
        status: 'scheduled',
        scheduledAt: '2027-04-16T00:30:00.000Z',
      }),
    );
  });

  test("shows where a skipped time lands, and the phone's own time", async () => {
    const team = await createTeam('Europe/Berlin');
    await openSheet(team, await createApprovedVersion(team));

    await fillField('Date', '2028-03-26');
    await fillField('Time', '02:30');

    expect(
      screen.getByText('The clocks go forward that day, so this becomes 03:30.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('01:30 on your phone')).toBeOnTheScreen();
  });
});

test('an import asks for the date order, previews each row and creates the drafts', async () => {
  const team = await createTeam();
  await createConnection(team);
  const app = await openScreen(team, 'editor', 'CsvImport');
  await pickFile(team, 'Text;Date\nSpring hours;05/06/2027 09:30\nBroken;soon');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Newsletter/ }));

  await pressButton('Preview');
  await pressButton('Day first, as in 31/12');
  await screen.findByText(/^Can’t read the date “soon”/);
  await pressButton('Import 1 draft');

  await waitFor(() => expect(app.getCurrentRoute().name).toBe('CampaignDetail'));
  const { items } = await (
    await reopenTeam(team)
  ).viewer.client.versions.listByCampaign({
    params: { id: app.getCurrentRoute().params.campaignId },
    query: {},
  });
  expect(items).toMatchObject([
    { campaignName: 'Spring', excerpt: 'Spring hours', scheduledAt: '2027-06-05T00:30:00.000Z' },
  ]);
});

test("an import's preview shows the phone's time where it differs", async () => {
  const team = await createTeam();
  await createConnection(team);
  await openScreen(team, 'editor', 'CsvImport');
  await pickFile(team, 'Text,Date\nSpring hours,2027-06-05 09:30');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Newsletter/ }));

  await pressButton('Preview');

  expect(await screen.findByText('00:30 on your phone')).toBeOnTheScreen();
});

test("a posting slot shows the phone's time where it differs", async () => {
  const team = await createTeam();
  const { id } = await createConnection(team);
  await team.owner.client.slots.replace({
    params: { id },
    body: { slots: [{ weekday: 5, time: '09:30' }] },
  });

  await openScreen(team, 'viewer', 'PostingSlots', { connectionId: id });

  expect(await screen.findByText('00:30 on your phone')).toBeOnTheScreen();
});

test('an export opens the share sheet with a CSV file', async () => {
  const team = await createTeam();
  await createScheduledVersion(team);
  await openScreen(team, 'viewer', 'CsvExport');

  await pressButton('Share CSV file');

  await waitFor(() =>
    expect(team.services.state.sharedItems).toMatchObject([
      {
        fileName: 'yonkoma-2027-04-14.csv',
        text: expect.stringContaining('"Winter Ember is back."'),
      },
    ]),
  );
});

test('typed results of a post by hand appear in Results, and a number left empty is not 0', async () => {
  const team = await createTeam();
  const version = await createScheduledVersion(team);
  team.clock.advance(11);
  await team.editor.client.jobs.complete({
    params: { id: (await getJob(team, version)).id },
    body: {},
  });
  const app = await openScreen(team, 'editor', 'VersionEditor', { versionId: version.id });

  await pressButton('Enter results');
  await fillField('Reach', '2,870');
  await pressButton('Save');
  await screen.findByLabelText('Reach, 2,870');
  await app.navigate('Tabs', { screen: 'Publish', params: { tab: 'results' } });

  await screen.findByRole('radio', { name: 'Reach, 2,870' });
  expect(screen.getByRole('radio', { name: 'Clicks, Not reported' })).toBeOnTheScreen();
});
