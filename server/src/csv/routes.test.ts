import { setTimeout } from 'node:timers/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createConnection, createTeam } from '../../../test/support/fixtures';
import { lockPlanning } from '../calendar/workspace';

const IMPORT_COUNT = 20;
const ARRIVAL_DELAY_MS = 1_000;

let server;

beforeAll(async () => {
  server = await startTemporaryServer();
});
afterAll(() => server.close());

test('imports that wait their turn leave database connections for other requests', async () => {
  const team = await createTeam(server);
  const { client } = team.editor;
  const params = { id: team.workspaceId };
  const connectionIds = [(await createConnection(team)).id];
  const body = { csv: 'Text\nHello', connectionIds, campaignName: 'Spring' };
  const lockHolder = await server.database.startTransaction().execute();
  await lockPlanning(lockHolder, team.workspaceId);
  const imports = Array.from({ length: IMPORT_COUNT }, () =>
    client.csv.importPosts({ params, body }),
  );
  await setTimeout(ARRIVAL_DELAY_MS);

  try {
    expect(await client.workspaces.get({ params })).toMatchObject(params);
  } finally {
    await lockHolder.rollback().execute();
    await Promise.all(imports);
  }
});
