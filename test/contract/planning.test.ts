import { readFileSync } from 'node:fs';

import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';
import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { addDays, getWeekday } from '@yonkoma/domain/time/local-date';
import { toInstant, toWallClock } from '@yonkoma/domain/time/time-zone';
import { describe, expect, test } from 'vitest';

import {
  createApprovedVersion,
  createConnection,
  createDraftVersion,
  createScheduledVersion,
} from '../support/fixtures';
import { getJob, getVersion } from '../support/publishing';
import { describeContract } from './support/backends';

const BUFFER_CSV = readFileSync(new URL('../data/csv/buffer.csv', import.meta.url), 'utf8');
const TIME_ZONE = 'Asia/Tokyo';

const addDaysToNow = (team, dayCount) => addMilliseconds(team.clock.now(), dayCount * DAY_MS);

async function listCalendar(team, query = {}) {
  const range = { from: addDaysToNow(team, -1), to: addDaysToNow(team, 7) };
  const page = await team.viewer.client.calendar.list({
    params: { id: team.workspaceId },
    query: { ...range, ...query },
  });
  return page.items;
}

/** One weekly slot, three days ahead. Returns its next occurrences. */
async function addWeeklySlot(team, connectionId) {
  const date = addDays(toWallClock(team.clock.now(), TIME_ZONE).date, 3);
  await team.owner.client.slots.replace({
    params: { id: connectionId },
    body: { slots: [{ weekday: getWeekday(date), time: '09:30' }] },
  });
  return [0, 7, 14, 21].map((dayCount) =>
    toInstant({ date: addDays(date, dayCount), time: '09:30' }, TIME_ZONE),
  );
}

async function approveSibling(team, { campaignId, connectionId }) {
  const { id } = await team.editor.client.versions.create({
    params: { id: campaignId },
    body: { connectionId },
  });
  const { revision } = await team.editor.client.versions.submit({ params: { id } });
  return team.approver.client.versions.decide({
    params: { id },
    body: { decision: 'approved', revision },
  });
}

function scheduleAll(team, versions) {
  return team.editor.client.slots.scheduleAll({
    params: { id: versions[0].campaignId },
    body: { versionIds: versions.map(({ id }) => id) },
  });
}

async function publishByHand(team, metrics, options = {}) {
  const version = await createScheduledVersion(team, options);
  await team.advanceClock(11);
  await team.editor.client.jobs.complete({
    params: { id: (await getJob(team, version)).id },
    body: {},
  });
  if (metrics)
    await team.editor.client.results.setMetrics({
      params: { id: version.id },
      body: { reach: null, reactions: null, clicks: null, ...metrics },
    });
  return version;
}

function importCsv(team, connections, csv, options = {}) {
  const body = {
    csv,
    connectionIds: connections.map(({ id }) => id),
    campaignName: 'Spring',
    ...options,
  };
  return team.editor.client.csv.importPosts({ params: { id: team.workspaceId }, body });
}

async function listImported(team, { campaignIds }) {
  return (
    await team.viewer.client.versions.listByCampaign({ params: { id: campaignIds[0] }, query: {} })
  ).items;
}

function exportCsv(team, query = {}) {
  return team.viewer.client.csv.exportPosts({ params: { id: team.workspaceId }, query });
}

describeContract('planning', (backend) => {
  const createTeam = () => backend.createTeam({ timeZone: TIME_ZONE });

  describe('calendar', () => {
    test('lists the scheduled versions in the range, earliest first', async () => {
      const team = await createTeam();
      const later = await createScheduledVersion(team, { scheduledAt: addDaysToNow(team, 2) });
      const earlier = await createScheduledVersion(team, { scheduledAt: addDaysToNow(team, 1) });
      await createScheduledVersion(team, { scheduledAt: addDaysToNow(team, 8) });
      await createApprovedVersion(team);

      expect(await listCalendar(team)).toMatchObject([
        { id: earlier.id, startsAt: earlier.scheduledAt, campaignName: 'Winter Ember launch' },
        { id: later.id },
      ]);
    });

    test('filters by connection and by brand', async () => {
      const team = await createTeam();
      const [first, second] = [
        await createScheduledVersion(team),
        await createScheduledVersion(team),
      ];
      const brand = await team.owner.client.brands.create({
        params: { id: team.workspaceId },
        body: { name: 'Emberlark' },
      });
      await team.owner.client.campaigns.update({
        params: { id: second.campaignId },
        body: { brandId: brand.id },
      });

      expect(await listCalendar(team, { connectionId: first.connectionId })).toMatchObject([
        { id: first.id },
      ]);
      expect(await listCalendar(team, { brandId: brand.id })).toMatchObject([{ id: second.id }]);
    });

    test('refuses a range over 62 days and names the limit', async () => {
      const team = await createTeam();

      await expect(listCalendar(team, { to: addDaysToNow(team, 62) })).rejects.toMatchObject({
        code: 'calendar_range_too_long',
        details: { limit: 62 },
      });
    });
  });

  describe('posting slots', () => {
    test('are stored in order and without repeats', async () => {
      const team = await createTeam();
      const params = { id: (await createConnection(team)).id };
      const [monday, friday] = [
        { weekday: 1, time: '15:00' },
        { weekday: 5, time: '09:30' },
      ];

      await team.owner.client.slots.replace({ params, body: { slots: [friday, monday, friday] } });

      expect(await team.viewer.client.slots.list({ params })).toEqual({ slots: [monday, friday] });
    });

    test('a slot that holds a scheduled version is not offered', async () => {
      const team = await createTeam();
      const { id } = await createConnection(team);
      const [firstSlot, ...laterSlots] = await addWeeklySlot(team, id);
      await createScheduledVersion(team, { connectionId: id, scheduledAt: firstSlot });

      expect(await team.editor.client.slots.listFree({ params: { id } })).toEqual({
        instants: laterSlots,
      });
    });

    test('scheduling all gives each approved version a slot of its own, once', async () => {
      const team = await createTeam();
      const first = await createApprovedVersion(team);
      const versions = [first, await approveSibling(team, first)];
      const slots = await addWeeklySlot(team, first.connectionId);

      await Promise.all([scheduleAll(team, versions), scheduleAll(team, versions)]);

      const scheduledVersions = await Promise.all(
        versions.map((version) => getVersion(team, version)),
      );
      expect(scheduledVersions.map(({ status }) => status)).toEqual(['scheduled', 'scheduled']);
      expect(scheduledVersions.map(({ scheduledAt }) => scheduledAt).sort()).toEqual(
        slots.slice(0, 2),
      );
    });

    test('scheduling all keeps a planned time and leaves a version with no slot approved', async () => {
      const team = await createTeam();
      const planned = await createApprovedVersion(team);
      const unplanned = await approveSibling(team, planned);
      const scheduledAt = addDaysToNow(team, 2);
      await team.editor.client.versions.update({
        params: { id: planned.id },
        body: { scheduledAt, baseRevision: planned.revision, updatedAt: team.clock.now() },
      });

      const { assignments } = await scheduleAll(team, [planned, unplanned]);

      expect(assignments.map(({ outcome }) => outcome).sort()).toEqual(['no_slot', 'planned_time']);
      expect(await getVersion(team, planned)).toMatchObject({ status: 'scheduled', scheduledAt });
      expect(await getVersion(team, unplanned)).toMatchObject({ status: 'approved' });
    });
  });

  describe('results', () => {
    test('sum typed metrics against the previous period, and an unreported one stays null', async () => {
      const team = await createTeam();
      await publishByHand(team, { reach: 100 });
      await team.advanceClock(9 * 24 * 60);
      await publishByHand(team, { reach: 120, reactions: 0 });
      await publishByHand(team, { reach: 30 });

      const results = await team.viewer.client.results.getForWorkspace({
        params: { id: team.workspaceId },
        query: { dayCount: 7 },
      });

      expect(results).toMatchObject({
        postCount: 2,
        totals: { reach: 150, reactions: 0, clicks: null },
        previousTotals: { reach: 100, reactions: null },
      });
    });

    test("count a post on its day in the workspace's time zone", async () => {
      const team = await createTeam();
      const { publishedAt } = await getVersion(team, await publishByHand(team, { clicks: 9 }));

      const { days } = await team.viewer.client.results.getForWorkspace({
        params: { id: team.workspaceId },
        query: {},
      });

      expect(days).toHaveLength(14);
      expect(days.filter(({ postCount }) => postCount > 0)).toMatchObject([
        { date: toWallClock(publishedAt, TIME_ZONE).date, totals: { clicks: 9 } },
      ]);
    });

    test('rank posts by the chosen metric, with unreported ones last', async () => {
      const team = await createTeam();
      const low = await publishByHand(team, { reach: 900, reactions: 9 });
      const high = await publishByHand(team, { reach: 1, reactions: 10 });
      const unreported = await publishByHand(team);

      const { items } = await team.viewer.client.results.listTopPosts({
        params: { id: team.workspaceId },
        query: { metric: 'reactions' },
      });

      expect(items.map(({ id }) => id)).toEqual([high.id, low.id, unreported.id]);
    });

    test('of a campaign hold only its own posts', async () => {
      const team = await createTeam();
      const { campaignId, connectionId } = await publishByHand(team, { reach: 7 });
      await publishByHand(team, { reach: 500 });

      expect(
        await team.viewer.client.results.getForCampaign({ params: { id: campaignId } }),
      ).toMatchObject({ totals: { reach: 7 }, connections: [{ connectionId }] });
    });

    test('of a campaign are charted up to the day of its last post', async () => {
      const team = await createTeam();
      const version = await publishByHand(team, { reach: 7 });
      const { publishedAt } = await getVersion(team, version);
      await team.advanceClock(3 * 24 * 60);

      const { days } = await team.viewer.client.results.getForCampaign({
        params: { id: version.campaignId },
      });

      expect(days.map(({ totals }) => totals.reach)).toEqual([...Array(6).fill(null), 7]);
      expect(days.at(-1).date).toBe(toWallClock(publishedAt, TIME_ZONE).date);
    });

    test('of a campaign with no published post are empty', async () => {
      const team = await createTeam();
      const { campaignId } = await createDraftVersion(team);

      expect(
        await team.viewer.client.results.getForCampaign({ params: { id: campaignId } }),
      ).toMatchObject({ postCount: 0, days: [] });
    });

    test('cannot be typed for a version that is not published', async () => {
      const team = await createTeam();
      const { id } = await createDraftVersion(team);

      await expect(
        team.editor.client.results.setMetrics({
          params: { id },
          body: { reach: 1, reactions: 1, clicks: 1 },
        }),
      ).rejects.toMatchObject({ code: 'metrics_not_editable' });
    });
  });

  describe('CSV', () => {
    test("an import creates drafts with planned times and linked media, in the file's order", async () => {
      const team = await createTeam();

      const report = await importCsv(team, [await createConnection(team)], BUFFER_CSV);

      expect(await listImported(team, report)).toMatchObject([
        {
          status: 'draft',
          campaignName: 'Spring',
          excerpt: 'Try "Nova", today',
          scheduledAt: '2027-03-15T00:30:00.000Z',
        },
        { status: 'draft', coverAssetId: expect.any(String) },
        { status: 'draft', excerpt: '新作ブレンド、本日発売 ☕' },
      ]);
    });

    test('a preview reports every row and stores nothing', async () => {
      const team = await createTeam();
      const csv = `Text,Date\nHello,\nHello,\nBroken,soon\n${'x'.repeat(501)},`;

      const report = await importCsv(team, [await createConnection(team)], csv, {
        isPreview: true,
      });

      expect(report.rows).toMatchObject([
        { draftCount: 1, problem: null },
        { draftCount: 0, problem: null },
        { draftCount: 0, problem: { code: 'invalid_date', value: 'soon' } },
        { draftCount: 1, warnings: ['over_char_limit'] },
      ]);
      expect(await exportCsv(team)).toMatchObject({ rowCount: 0 });
    });

    test('importing a file again adds nothing, also after a draft was edited', async () => {
      const team = await createTeam();
      const connections = [await createConnection(team)];
      const [{ id }] = await listImported(team, await importCsv(team, connections, BUFFER_CSV));
      await team.editor.client.versions.update({
        params: { id },
        body: { text: 'Edited', baseRevision: 1, updatedAt: team.clock.now() },
      });

      expect(await importCsv(team, connections, BUFFER_CSV)).toMatchObject({
        draftCount: 0,
        campaignIds: [],
      });
    });

    test('two simultaneous imports of a file add its rows once', async () => {
      const team = await createTeam();
      const connections = [await createConnection(team)];

      await Promise.all([
        importCsv(team, connections, BUFFER_CSV),
        importCsv(team, connections, BUFFER_CSV),
      ]);

      expect(await exportCsv(team)).toMatchObject({ rowCount: 3 });
    });

    test("importing a workspace's own export adds nothing", async () => {
      const team = await createTeam();
      const { connectionId } = await createScheduledVersion(team, { text: '=1+1 \nis two ' });

      expect(
        await importCsv(team, [{ id: connectionId }], (await exportCsv(team)).csv),
      ).toMatchObject({ draftCount: 0, rows: [{ problem: null }] });
    });

    test('an export moves to another workspace with its campaigns, connections and instants', async () => {
      const createConnections = (team) =>
        Promise.all(
          ['x', 'threads'].map((preset) =>
            createConnection(team, { network: 'manual', preset, displayName: preset }),
          ),
        );
      const source = await createTeam();
      await importCsv(source, (await createConnections(source)).slice(1), BUFFER_CSV);
      const target = await backend.createTeam({ timeZone: 'Europe/Berlin' });
      const connections = await createConnections(target);

      const report = await importCsv(target, connections, (await exportCsv(source)).csv, {
        campaignName: 'Unused',
      });

      expect(await listImported(target, report)).toMatchObject([
        {
          campaignName: 'Spring',
          connectionId: connections[1].id,
          scheduledAt: '2027-03-15T00:30:00.000Z',
        },
        { coverAssetId: expect.any(String) },
        { connectionId: connections[1].id },
      ]);
    });

    test('an export in pages holds every row once, under one header', async () => {
      const team = await createTeam();
      const texts = Array.from({ length: 1_001 }, (_, index) => `Post ${index}`);
      await importCsv(team, [await createConnection(team)], ['Text', ...texts].join('\n'));

      const firstPage = await exportCsv(team);
      const lastPage = await exportCsv(team, { cursor: firstPage.nextCursor });

      expect(lastPage.nextCursor).toBeNull();
      expect((firstPage.csv + lastPage.csv).match(/"Text"|Post \d+/g)).toEqual([
        '"Text"',
        ...texts,
      ]);
    });

    test('a file of 5 MB is accepted, and one byte more is refused with the limit', async () => {
      const team = await createTeam();
      const connections = [await createConnection(team)];
      const csv = 'Text,Notes\nHello,'.padEnd(5 * MEGABYTE, 'x');

      expect(await importCsv(team, connections, csv)).toMatchObject({ draftCount: 1 });
      await expect(importCsv(team, connections, `${csv}x`)).rejects.toMatchObject({
        code: 'csv_too_large',
        details: { limit: 5 },
      });
    });

    test("another workspace's connection is not found", async () => {
      const foreignConnection = await createConnection(await createTeam());

      await expect(
        importCsv(await createTeam(), [foreignConnection], BUFFER_CSV),
      ).rejects.toMatchObject({ code: 'not_found' });
    });
  });
});
