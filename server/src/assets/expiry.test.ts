import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createDraftVersion, createTeam } from '../../../test/support/fixtures';
import { uploadPhoto } from '../../../test/support/media';
import { downloadAsset, listAssets, listStoredKeys } from '../../../test/support/uploads';
import { announceExpiringUploads, expireAllUploads, EXPIRY_BATCH_SIZE } from './expiry';
import { removeOrphanedFiles } from './orphans';

let server, team;

beforeAll(async () => void (server = await startTemporaryServer({ logLevel: 'silent' })));
afterAll(() => server.close());
beforeEach(async () => {
  team = await createTeam(server);
});
afterEach(() => vi.restoreAllMocks());

const download = (asset, variant) => downloadAsset(server, team, asset, variant);

async function setExpiry({ id }, dayOffset) {
  const expiresAt = addMilliseconds(server.clock.now(), dayOffset * DAY_MS);
  await server.database.updateTable('assets').set({ expiresAt }).where('id', '=', id).execute();
}

function findEvents(type) {
  return server.database
    .selectFrom('activity_events')
    .select('targetId')
    .where('workspaceId', '=', team.workspaceId)
    .where('type', '=', type)
    .execute();
}

describe('expiry', () => {
  test('an expired upload is 410 before any job has run', async () => {
    const asset = await uploadPhoto(server, team);
    await setExpiry(asset, 0);
    expect([(await download(asset)).status, (await download(asset, 'thumbnail')).status]).toEqual([
      410, 410,
    ]);
  });

  test('reading the Library removes the files and keeps the asset', async () => {
    const asset = await uploadPhoto(server, team);
    await setExpiry(asset, -1);
    expect(await listAssets(team)).toMatchObject([{ id: asset.id }]);
    expect(await listStoredKeys(server, team)).toEqual([]);
  });

  test('the daily job removes expired files and keeps the others', async () => {
    const kept = await uploadPhoto(server, team);
    const keptKeys = await listStoredKeys(server, team);
    const expired = await uploadPhoto(server, team);
    await setExpiry(kept, 2);
    await setExpiry(expired, 1);
    await server.advanceClock(25 * 60);
    expect(await listStoredKeys(server, team)).toEqual(keptKeys);
    expect(await findEvents('asset_expired')).toEqual([{ targetId: expired.id }]);
  });

  test('the job goes past a batch, and past a file that cannot be removed', async () => {
    const asset = { ...(await uploadPhoto(server, team)), expiresAt: server.clock.now() };
    const rows = Array.from({ length: EXPIRY_BATCH_SIZE + 2 }, () => ({
      ...asset,
      id: randomUUID(),
      storageKey: `${team.workspaceId}/${randomUUID()}`,
    }));
    await server.database.insertInto('assets').values(rows).execute();
    vi.spyOn(server.dependencies.mediaStorage, 'deletePrefix').mockImplementation(
      async (storageKey) => {
        if (storageKey === rows[0].storageKey) throw new Error('storage failed');
      },
    );
    await expireAllUploads(server.dependencies);
    expect(await findEvents('asset_expired')).toHaveLength(EXPIRY_BATCH_SIZE + 1);
  });

  test('an upload in use is announced once, 14 days ahead', async () => {
    const [used, unused, distant] = [
      await uploadPhoto(server, team),
      await uploadPhoto(server, team),
      await uploadPhoto(server, team),
    ];
    await createDraftVersion(team, { assetIds: [used.id, distant.id] });
    await Promise.all([setExpiry(used, 14), setExpiry(unused, 14), setExpiry(distant, 15)]);
    await announceExpiringUploads(server.dependencies);
    await announceExpiringUploads(server.dependencies);
    expect(await findEvents('asset_expiring')).toEqual([{ targetId: used.id }]);
  });

  test('an orphaned file is removed after a day, and no other file is', async () => {
    const { dependencies } = server;
    await uploadPhoto(server, team);
    await dependencies.mediaStorage.write(`${team.workspaceId}/notes.txt`, Buffer.from('x'));
    const keptKeys = await listStoredKeys(server, team);
    await dependencies.mediaStorage.write(
      `${team.workspaceId}/${randomUUID()}/original`,
      Buffer.from('x'),
    );
    // File times follow the machine's clock, which the server's may be ahead of.
    const runAfterDays = (dayCount) => {
      const now = new Date(
        performance.timeOrigin + performance.now() + dayCount * DAY_MS,
      ).toISOString();
      return removeOrphanedFiles({ ...dependencies, clock: { now: () => now } });
    };
    await runAfterDays(0.5);
    expect(await listStoredKeys(server, team)).toHaveLength(keptKeys.length + 1);
    await runAfterDays(1.5);
    expect(await listStoredKeys(server, team)).toEqual(keptKeys);
  });
});
