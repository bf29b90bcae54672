import { addDays, getWeekday } from '@yonkoma/domain/time/local-date';
import { toInstant, toWallClock } from '@yonkoma/domain/time/time-zone';
import { expect, test } from 'vitest';

import {
  createApprovedVersion,
  createConnection,
  createScheduledVersion,
} from '../support/fixtures';
import { getVersion } from '../support/publishing';
import { describeContract } from './support/backends';
import { addDaysToNow, TIME_ZONE } from './support/planning';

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

describeContract('posting slots', (backend) => {
  const createTeam = () => backend.createTeam({ timeZone: TIME_ZONE });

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
