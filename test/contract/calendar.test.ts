import { expect, test } from 'vitest';

import { createApprovedVersion, createScheduledVersion } from '../support/fixtures';
import { describeContract } from './support/backends';
import { addDaysToNow, TIME_ZONE } from './support/planning';

async function listCalendar(team, query = {}) {
  const range = { from: addDaysToNow(team, -1), to: addDaysToNow(team, 7) };
  const page = await team.viewer.client.calendar.list({
    params: { id: team.workspaceId },
    query: { ...range, ...query },
  });
  return page.items;
}

describeContract('calendar', (backend) => {
  const createTeam = () => backend.createTeam({ timeZone: TIME_ZONE });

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
