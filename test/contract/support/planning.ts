import { addMilliseconds, DAY_MS } from '@yonkoma/domain/common/instants';

/** Far from UTC, so that a date computed in the wrong zone fails a test. */
export const TIME_ZONE = 'Asia/Tokyo';

export function addDaysToNow(team, dayCount) {
  return addMilliseconds(team.clock.now(), dayCount * DAY_MS);
}
