import type { Asset } from '../assets/schemas';
import type { Instant } from '../common/instants';
import { mapInSlices } from '../common/time-slices';
import type { Connection } from '../connections/schemas';
import { validateVersion } from '../validation/validate-version';
import { getExcerpt } from '../versions/content';
import type { Version } from '../versions/schemas';
import { findFreeSlots, getUsableTime, type SlotSchedule } from './free-slots';
import type { Assignment } from './schemas';

interface AssignmentContext {
  schedules: (SlotSchedule & { connection: Connection })[];
  assets: Asset[];
  timeZone: string;
  now: Instant;
}

/**
 * Gives each approved version its planned time or, if that is absent or past, its connection's
 * next free slot. A version that would not pass validation at that time gets none.
 */
export async function assignTimes(
  versions: Version[],
  { schedules, assets, timeZone, now }: AssignmentContext,
): Promise<Assignment[]> {
  const assignments: Assignment[] = [];
  for (const { connection, slots, occupiedInstants } of schedules) {
    const ownVersions = versions.filter((version) => version.connectionId === connection.id);
    const plannedTimes = ownVersions.flatMap(
      (version) => getUsableTime(version.scheduledAt, now) ?? [],
    );
    const schedule = { slots, occupiedInstants: [...occupiedInstants, ...plannedTimes] };
    const freeSlots = findFreeSlots(schedule, ownVersions.length, timeZone, now);

    const ownAssignments = await mapInSlices(ownVersions, (version): Assignment => {
      const row = {
        id: version.id,
        connectionId: connection.id,
        excerpt: getExcerpt(version.text),
        coverAssetId: version.assetIds[0] ?? null,
      };
      const plannedTime = getUsableTime(version.scheduledAt, now);
      const publishAt = plannedTime ?? freeSlots[0];
      if (!publishAt) return { ...row, outcome: 'no_slot', scheduledAt: null };

      const attachedAssets = assets.filter((asset) => version.assetIds.includes(asset.id));
      const findings = validateVersion({
        content: version,
        connection,
        assets: attachedAssets,
        publishAt,
      });
      if (findings.some((finding) => finding.severity === 'error'))
        return { ...row, outcome: 'invalid', scheduledAt: null };

      if (!plannedTime) freeSlots.shift();
      return { ...row, outcome: plannedTime ? 'planned_time' : 'slot', scheduledAt: publishAt };
    });
    assignments.push(...ownAssignments);
  }
  return assignments;
}
