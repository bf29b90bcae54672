import { randomUUID } from 'node:crypto';

import type { NewActivityEvent } from '@yonkoma/domain/activity/schemas';

import type { Transaction } from '../database/database';

// SKELETON: add the target's name for versions, isFailure, and the notifications that the event causes.
export async function recordEvent(
  transaction: Transaction,
  event: NewActivityEvent,
): Promise<void> {
  await transaction
    .insertInto('activity_events')
    .values({
      ...event,
      id: randomUUID(),
      isFailure: false,
      handled: false,
      flaggedAt: null,
      deleteAfter: null,
    })
    .execute();
}
