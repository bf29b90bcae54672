import { afterAll, beforeAll, describe, expect, vi } from 'vitest';

/** Each zone's `getTimezoneOffset` in January. */
const OFFSET_BY_TIME_ZONE = { UTC: 0, 'America/Los_Angeles': 480, 'Pacific/Kiritimati': -840 };

/** Defines the tests once for each of three time zones of the process itself. */
export function describeInTimeZones(name, defineTests) {
  describe.each(Object.entries(OFFSET_BY_TIME_ZONE))(
    `${name}, with the process in %s`,
    (timeZone, offset) => {
      beforeAll(() => {
        vi.stubEnv('TZ', timeZone);
        expect(new Date('2027-01-15T00:00:00Z').getTimezoneOffset()).toBe(offset);
      });
      afterAll(() => vi.unstubAllEnvs());
      defineTests();
    },
  );
}
