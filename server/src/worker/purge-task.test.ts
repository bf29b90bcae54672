import { createCampaignInputSchema } from '@yonkoma/domain/campaigns/schemas';
import { errorStatuses } from '@yonkoma/domain/common/errors';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTemporaryServer } from '../../../dev/temporary-server';
import { createEmail, getErrorCode } from '../../../test/support/accounts';
import {
  createDraftVersion,
  createScheduledVersion,
  createTeam,
  createUser,
} from '../../../test/support/fixtures';
import { listMail, readMailedToken } from '../../../test/support/mail';
import { uploadPhoto } from '../../../test/support/media';
import { connectAccount } from '../../../test/support/publishing';
import { createResources } from '../../../test/support/route-resources';
import { findTablesContaining } from '../../../test/support/stored-rows';
import { getAsset } from '../assets/repository';
import { purgeBrandTask } from '../brands/deletion';
import { createCampaign } from '../campaigns/service';
import { clearReferences } from '../database/references';
import { findNextDueJob } from '../jobs/claims';
import { lockVersion } from '../versions/repository';
import { purgeWorkspaceTask } from '../workspaces/deletion';
import { PURGE_BATCH_SIZE } from './purge-task';
import { startWorker } from './start-worker';

let server;
beforeAll(async () => {
  server = await startTemporaryServer({ role: 'api' });
});
afterAll(() => server.close());

/** Copies a row until it and its copies fill more than one batch. */
async function copyRow(table, id) {
  await sql`
    insert into ${sql.table(table)}
    select copy.* from ${sql.table(table)} as original,
      (select gen_random_uuid() as id from generate_series(1, ${PURGE_BATCH_SIZE}::integer)) as changes,
      jsonb_populate_record(original, to_jsonb(changes)) as copy
    where original.id = ${id}`.execute(server.database);
}

async function runWorker(waitUntilDone = server.waitUntilIdle) {
  const worker = await startWorker(server.dependencies);
  await waitUntilDone();
  await worker.stop();
}

describe('a deleted workspace', () => {
  let team;
  let params;
  beforeEach(async () => {
    team = await createTeam(server);
    params = { id: team.workspaceId };
  });

  const deleteWorkspace = () => team.owner.client.workspaces.delete({ params });

  async function getStatusesAroundDeletion(url) {
    const { status } = await fetch(url, { method: 'HEAD' });
    await deleteWorkspace();
    return [status, (await fetch(url, { method: 'HEAD' })).status];
  }

  test('refuses its members before the purge', async () => {
    const { id } = await createDraftVersion(team);
    await deleteWorkspace();
    expect(await getErrorCode(team.editor.client.versions.get({ params: { id } }))).toBe(
      'not_found',
    );
  });

  test('has no due post before the purge', async () => {
    const { connectionId, scheduledAt } = await createScheduledVersion(team);
    await deleteWorkspace();
    expect(await findNextDueJob(server.database, connectionId, scheduledAt)).toBeNull();
  });

  test('stores no credential before the purge', async () => {
    const { id } = await connectAccount(server, team);
    await deleteWorkspace();
    expect(await findTablesContaining(server, id)).not.toContain('connection_credentials');
  });

  test('serves no calendar feed before the purge', async () => {
    const { url } = await team.viewer.client.calendar.createFeed({ params });
    expect(await getStatusesAroundDeletion(url)).toEqual([200, 404]);
  });

  test('serves no public media before the purge', async () => {
    const { id } = await uploadPhoto(server, team);
    const { publicToken } = await getAsset(server.database, team.workspaceId, id);
    const url = `${server.url}/media/${publicToken}/preview.jpeg`;
    expect(await getStatusesAroundDeletion(url)).toEqual([200, 404]);
  });

  test('serves no guest page before the purge', async () => {
    const { campaignId } = await createDraftVersion(team);
    const body = { email: createEmail(), guestName: 'Clara' };
    await team.owner.client.guestReviews.create({ params: { id: campaignId }, body });
    await runWorker();
    const [{ text }] = await listMail(server, body.email);
    expect(await getStatusesAroundDeletion(/http\S+/.exec(text)[0])).toEqual([
      200,
      errorStatuses.link_revoked,
    ]);
  });

  test('has no usable invite before the purge', async () => {
    const { email, client } = await createUser(server);
    await team.owner.client.team.createInvite({ params, body: { email, role: 'editor' } });
    await runWorker();
    const body = { token: await readMailedToken(server, email, 'invite') };
    await deleteWorkspace();
    expect(await getErrorCode(client.team.acceptInvite({ body }))).toBe('link_invalid');
  });

  test('lets its owner delete their account before the purge', async () => {
    await deleteWorkspace();
    expect(await getErrorCode(team.owner.client.accounts.delete({ body: {} }))).toBeNull();
  });

  test('has no row after a purge of several batches', async () => {
    await copyRow('versions', (await createDraftVersion(team)).id);
    await deleteWorkspace();
    await runWorker();
    expect(await findTablesContaining(server, team.workspaceId)).toEqual([]);
  });

  test("leaves another workspace's rows after the purge", async () => {
    const otherTeam = await createTeam(server);
    await createScheduledVersion(otherTeam);
    const expectedTables = await findTablesContaining(server, otherTeam.workspaceId);
    await deleteWorkspace();
    await runWorker();
    expect(await findTablesContaining(server, otherTeam.workspaceId)).toEqual(expectedTables);
  });

  test('leaves a new workspace with its id when the purge is repeated', async () => {
    await deleteWorkspace();
    await runWorker();
    const body = { ...params, name: 'Second', defaultLocale: 'en', timeZone: 'UTC' };
    await team.owner.client.workspaces.create({ body });
    await purgeWorkspaceTask.run(server.dependencies, { ...params, referenceIndex: 0 });
    expect((await team.owner.client.workspaces.list({})).items).toMatchObject([body]);
  });
});

describe('a deleted account', () => {
  test('is not named by its work before the purge', async () => {
    const team = await createTeam(server);
    const params = { id: (await createDraftVersion(team)).id };
    await team.editor.client.comments.create({ params, body: { body: 'Good.' } });
    await team.editor.client.accounts.delete({ body: {} });
    const { items } = await team.owner.client.comments.list({ params, query: {} });
    expect(items).toMatchObject([{ body: 'Good.', authorName: null }]);
  });

  test('has its id in no row after a purge of several batches', async () => {
    const team = await createTeam(server);
    const { owner } = team;
    const ids = await createResources(server, { ...team, editor: owner, approver: owner });
    await copyRow('versions', ids.versions);
    await server.database
      .updateTable('activity_events')
      .set({ handlerId: owner.id })
      .where('id', '=', ids.activity)
      .execute();
    await owner.client.workspaces.transfer({
      params: { id: team.workspaceId },
      body: { userId: team.editor.id },
    });
    await owner.client.accounts.delete({ body: {} });
    await runWorker();
    expect(await findTablesContaining(server, owner.id)).toEqual([]);
  });

  test('has its id in no row a day after a request that outlasted the purge', async () => {
    const { workspaceId, editor } = await createTeam(server);
    const actor = { workspaceId, userId: editor.id, role: 'editor' } as const;
    const input = createCampaignInputSchema.parse({ name: 'Launch' });
    await editor.client.accounts.delete({ body: {} });
    await runWorker();
    await server.database
      .transaction()
      .execute((transaction) => createCampaign(transaction, input, actor, server.clock.now()));
    await runWorker(() => server.advanceClock(24 * 60));
    expect(await findTablesContaining(server, editor.id)).toEqual([]);
  });
});

describe('a deleted brand of many campaigns', () => {
  let client;
  let params;
  let brandId;
  beforeEach(async () => {
    const team = await createTeam(server);
    client = team.owner.client;
    params = { id: team.workspaceId };
    brandId = (await client.brands.create({ params, body: { name: 'Emberlark' } })).id;
    const campaign = await client.campaigns.create({ params, body: { name: 'Launch', brandId } });
    await copyRow('campaigns', campaign.id);
    await uploadPhoto(server, team, { brandId });
    await client.brands.delete({ params: { id: brandId } });
  });

  function getLinkedRow(table) {
    return server.database
      .selectFrom(table)
      .select('id')
      .where('brandId', '=', brandId)
      .limit(1)
      .executeTakeFirstOrThrow();
  }

  test('is not listed before the purge', async () => {
    expect((await client.brands.list({ params })).items).toEqual([]);
  });

  test('takes no new campaign before the purge', async () => {
    const body = { name: 'Sale', brandId };
    expect(await getErrorCode(client.campaigns.create({ params, body }))).toBe('not_found');
  });

  test.each(['campaigns', 'assets'])('leaves its %s editable before the purge', async (table) => {
    const request = { params: await getLinkedRow(table), body: { name: 'Renamed', brandId } };
    expect(await client[table].update(request)).toMatchObject({ name: 'Renamed' });
  });

  test('keeps its campaigns, with no brand, after the purge', async () => {
    await runWorker();
    const campaigns = await server.database
      .selectFrom('campaigns')
      .select('brandId')
      .where('workspaceId', '=', params.id)
      .execute();
    expect(campaigns).toEqual(Array(PURGE_BATCH_SIZE + 1).fill({ brandId: null }));
  });

  test('has no row after the purge', async () => {
    await runWorker();
    expect(await findTablesContaining(server, brandId)).not.toContain('brands');
  });

  test('leaves a new brand with its id when the purge is repeated', async () => {
    await runWorker();
    const body = { id: brandId, name: 'Second' };
    await client.brands.create({ params, body });
    await purgeBrandTask.run(server.dependencies, { id: brandId, referenceIndex: 0 });
    expect((await client.brands.list({ params })).items).toMatchObject([body]);
  });
});

test('a batch reports that only locked rows are left', async () => {
  const team = await createTeam(server);
  const { id } = await createDraftVersion(team);
  const reference = { table: 'versions', column: 'authorId', action: 'set_null' } as const;
  const result = await server.database.transaction().execute(async (transaction) => {
    await lockVersion(transaction, id);
    return clearReferences(server.database, reference, team.editor.id, PURGE_BATCH_SIZE);
  });
  expect(result).toBe('blocked');
});
