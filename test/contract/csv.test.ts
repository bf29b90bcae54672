import { readFileSync } from 'node:fs';

import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { expect, test } from 'vitest';

import { createConnection, createScheduledVersion } from '../support/fixtures';
import { describeContract } from './support/backends';
import { TIME_ZONE } from './support/planning';

const BUFFER_CSV = readFileSync(new URL('../data/csv/buffer.csv', import.meta.url), 'utf8');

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

describeContract('CSV', (backend) => {
  const createTeam = () => backend.createTeam({ timeZone: TIME_ZONE });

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

  test('a text that exists at another time or on another connection is imported', async () => {
    const team = await createTeam();
    const connections = [await createConnection(team), await createConnection(team)];
    const csv = 'Text,Date\nCafé ☕,2040-03-15 09:30';
    await importCsv(team, connections.slice(0, 1), csv);

    const report = await importCsv(team, connections, `${csv}\nCafé ☕,2040-03-16 09:30`);

    expect(report.rows).toMatchObject([{ draftCount: 1 }, { draftCount: 2 }]);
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
    expect((firstPage.csv + lastPage.csv).match(/"Text"|Post \d+/g)).toEqual(['"Text"', ...texts]);
  });

  test.skipIf(backend.isDemo)('an export page ends at 1 MB of text', async () => {
    const team = await createTeam();
    const connections = await Promise.all([1, 2, 3, 4, 5].map(() => createConnection(team)));
    await importCsv(team, connections, `Text\n${'新'.repeat(100_000)}`);

    const firstPage = await exportCsv(team);
    const lastPage = await exportCsv(team, { cursor: firstPage.nextCursor });

    expect([firstPage.rowCount, lastPage.rowCount, lastPage.nextCursor]).toEqual([4, 1, null]);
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
