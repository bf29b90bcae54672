import type { JobGroup, JobSummary } from '@yonkoma/domain/jobs/schemas';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import { toWallClock } from '@yonkoma/domain/time/time-zone';

export interface QueueSection {
  /** Null for the jobs that need a user, whatever their date. */
  date: LocalDate | null;
  jobs: JobSummary[];
}

/** Sorted jobs in one section per day. Days before `firstDate` are counted as that day. */
function groupByDay(jobs: JobSummary[], timeZone: string, firstDate = ''): QueueSection[] {
  const jobsByDate = new Map<LocalDate, JobSummary[]>();
  for (const job of jobs) {
    const { date } = toWallClock(job.runAt, timeZone);
    const sectionDate = date < firstDate ? firstDate : date;
    jobsByDate.set(sectionDate, [...(jobsByDate.get(sectionDate) ?? []), job]);
  }
  return [...jobsByDate].map(([date, dayJobs]) => ({ date, jobs: dayJobs }));
}

export function createDoneSections(doneJobs: JobSummary[], timeZone: string): QueueSection[] {
  return groupByDay(doneJobs, timeZone);
}

/** What needs a user, then today with what is already done, then the days ahead. */
export function createCurrentSections(
  jobs: Record<JobGroup, JobSummary[]>,
  today: LocalDate,
  timeZone: string,
): QueueSection[] {
  // The groups are fetched apart, so a job that has just moved on can be in two of them.
  const doneIds = new Set(jobs.done.map(({ id }) => id));
  const needingUser = jobs.needs_user.filter(({ id }) => !doneIds.has(id));
  const shownIds = new Set([...doneIds, ...needingUser.map(({ id }) => id)]);
  const upcoming = jobs.upcoming.filter(({ id }) => !shownIds.has(id));
  const days = groupByDay(upcoming, timeZone, today);
  const findToday = (sections: QueueSection[]) =>
    sections.find(({ date }) => date === today)?.jobs ?? [];
  return [
    { date: null, jobs: needingUser },
    { date: today, jobs: [...findToday(days), ...findToday(groupByDay(jobs.done, timeZone))] },
    ...days.filter(({ date }) => date !== today),
  ].filter((section) => section.jobs.length > 0);
}
