import { DomainError } from '../common/errors';
import { addMilliseconds, DAY_MS, type Instant } from '../common/instants';
import type { ActivityEvent, NewActivityEvent } from './schemas';

const FLAG_AFTER_MS = 14 * DAY_MS;
const FLAGGED_LIFETIME_MS = 7 * DAY_MS;
const EVENT_LIFETIME_MS = 365 * DAY_MS;

export function createEvent(id: string, event: NewActivityEvent): ActivityEvent {
  return {
    ...event,
    id,
    isFailure: event.type === 'publish_failed',
    failedAttempts: event.failedAttempts ?? [],
    handled: false,
    handlerId: null,
    flaggedAt: null,
    deleteAfter: null,
  };
}

export function isUnhandledFailure(event: Pick<ActivityEvent, 'isFailure' | 'handled'>): boolean {
  return event.isFailure && !event.handled;
}

export function getHandledFields(handlerId: string | null) {
  return { handled: true, handlerId, flaggedAt: null, deleteAfter: null };
}

export function requireFailure({ id, isFailure }: Pick<ActivityEvent, 'id' | 'isFailure'>): void {
  if (!isFailure) {
    throw new DomainError('invalid_status', `only a failure can be handled (eventId=${id})`);
  }
}

/** The flagged days count from `now`, so a flag that is set late still lasts its full length. */
export function getFlagFields(now: Instant) {
  return { flaggedAt: now, deleteAfter: addMilliseconds(now, FLAGGED_LIFETIME_MS) };
}

/** The latest `createdAt` at which an unhandled failure is flagged and any other event deleted. */
export function getRetentionCutoffs(now: Instant) {
  return {
    flagCutoff: addMilliseconds(now, -FLAG_AFTER_MS),
    deleteCutoff: addMilliseconds(now, -EVENT_LIFETIME_MS),
  };
}

/** Returns the event as it stands at `now`, or null when it is to be deleted. */
export function applyRetention(event: ActivityEvent, now: Instant): ActivityEvent | null {
  const { flagCutoff, deleteCutoff } = getRetentionCutoffs(now);
  if (!isUnhandledFailure(event)) return event.createdAt <= deleteCutoff ? null : event;
  if (event.deleteAfter !== null) return event.deleteAfter <= now ? null : event;
  return event.createdAt <= flagCutoff ? { ...event, ...getFlagFields(now) } : event;
}
