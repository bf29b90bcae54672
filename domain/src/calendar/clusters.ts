import { toMinuteOfDay } from '../time/local-date';
import type { LocalEntry } from './entries';

/** Entries that the week view draws as one tile, at the time of the first. */
export interface EntryCluster {
  minuteOfDay: number;
  entries: [LocalEntry, ...LocalEntry[]];
}

/** Groups one day's sorted entries so that no two tiles of `tileMinutes` overlap. */
export function clusterEntries(dayEntries: LocalEntry[], tileMinutes: number): EntryCluster[] {
  const clusters: EntryCluster[] = [];
  for (const entry of dayEntries) {
    const minuteOfDay = toMinuteOfDay(entry.time);
    const lastCluster = clusters.at(-1);
    if (lastCluster && minuteOfDay < lastCluster.minuteOfDay + tileMinutes)
      lastCluster.entries.push(entry);
    else clusters.push({ minuteOfDay, entries: [entry] });
  }
  return clusters;
}
