import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getErrorCode } from '../support/accounts';
import { createConnection, createScheduledVersion } from '../support/fixtures';
import { describeContract } from './support/backends';

const INSTAGRAM = { network: 'manual', preset: 'instagram', displayName: '@emberlark' };

async function listConnections({ viewer, workspaceId }) {
  return (await viewer.client.connections.list({ params: { id: workspaceId } })).items;
}

describeContract('connections', (backend) => {
  test("a preset has its network's limit, whatever the request says", async () => {
    const team = await backend.createTeam();
    await createConnection(team, { ...INSTAGRAM, charLimit: 9 });
    expect(await listConnections(team)).toMatchObject([
      { ...INSTAGRAM, category: 'manual', status: 'active', charLimit: 2200 },
    ]);
  });

  test('a custom destination needs a limit', async () => {
    const request = createConnection(await backend.createTeam(), {
      ...INSTAGRAM,
      preset: 'custom',
    });
    expect(await getErrorCode(request)).toBe('invalid_request');
  });

  test('a repeated create adds one connection', async () => {
    const team = await backend.createTeam();
    const body = { ...INSTAGRAM, id: randomUUID() };
    await Promise.all([createConnection(team, body), createConnection(team, body)]);
    expect(await listConnections(team)).toHaveLength(1);
  });

  test('only the demo accepts a network without a credential', async () => {
    const { owner, workspaceId } = await backend.createTeam();
    const request = owner.client.connections.createSimulated({
      params: { id: workspaceId },
      body: { network: 'line', displayName: 'Shop' },
    });
    expect(await getErrorCode(request)).toBe(backend.isDemo ? null : 'credentials_required');
  });

  test("the owner changes a custom destination's name and limit", async () => {
    const team = await backend.createTeam();
    const { id } = await createConnection(team);
    const body = { displayName: 'Blog', charLimit: 900 };
    expect(await team.owner.client.connections.update({ params: { id }, body })).toMatchObject(
      body,
    );
  });

  test("a preset's limit cannot be changed", async () => {
    const team = await backend.createTeam();
    const { id } = await createConnection(team, INSTAGRAM);
    const request = team.owner.client.connections.update({
      params: { id },
      body: { charLimit: 9000 },
    });
    expect(await getErrorCode(request)).toBe('invalid_request');
  });

  test('the versions that disconnecting affects are listed', async () => {
    const team = await backend.createTeam();
    const { id, connectionId } = await createScheduledVersion(team);
    const affected = await team.owner.client.connections.listScheduledVersions({
      params: { id: connectionId },
    });
    expect(affected).toMatchObject({ items: [{ id }], totalCount: 1 });
  });

  test('a manual connection is disconnected and reconnected', async () => {
    const team = await backend.createTeam();
    const params = { id: (await createConnection(team)).id };
    expect(await team.owner.client.connections.disconnect({ params })).toMatchObject({
      status: 'revoked',
    });
    expect(await team.owner.client.connections.reconnect({ params, body: {} })).toMatchObject({
      status: 'active',
    });
  });
});
