import { expect, test } from 'vitest';

import { getErrorCode } from '../support/accounts';
import { describeContract } from './support/backends';

describeContract('workspaces', (backend) => {
  test("reports the caller's role", async () => {
    const { approver, owner, workspaceId } = await backend.createTeam();
    const { items } = await approver.client.workspaces.list({});
    expect(items).toMatchObject([{ id: workspaceId, ownerId: owner.id, role: 'approver' }]);
  });

  test('changes the given settings and keeps the others', async () => {
    const { owner, viewer, workspaceId } = await backend.createTeam();
    const params = { id: workspaceId };
    await owner.client.workspaces.update({
      params,
      body: { name: ' Kitefoot ', timeZone: 'Asia/Kolkata' },
    });
    expect(await viewer.client.workspaces.get({ params })).toMatchObject({
      name: 'Kitefoot',
      timeZone: 'Asia/Kolkata',
      defaultLocale: 'en',
    });
  });

  test.each([{ name: ' ' }, { timeZone: 'Mars/Olympus' }, { defaultLocale: 'xx' }])(
    'refuses %j',
    async (body) => {
      const { owner, workspaceId } = await backend.createTeam();
      const request = owner.client.workspaces.update({ params: { id: workspaceId }, body });
      expect(await getErrorCode(request)).toBe('invalid_request');
    },
  );

  test('lists the members, founder first', async () => {
    const { viewer, workspaceId } = await backend.createTeam();
    const { items } = await viewer.client.team.listMembers({ params: { id: workspaceId } });
    expect(items.map(({ role }) => role).toSorted()).toEqual([
      'approver',
      'editor',
      'owner',
      'viewer',
    ]);
    expect(items[0].role).toBe('owner');
  });
});
