import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMilliseconds, DAY_MS } from '../common/instants';
import { getDaysLeft, getExpiresAt, isAssetExpired, isAssetExpiringSoon } from './expiry';

const UPLOADED_AT = '2027-01-10T09:00:00.000Z';
const upload = { expiresAt: getExpiresAt(UPLOADED_AT) };
const getInstantAfter = (dayCount, milliseconds = 0) =>
  addMilliseconds(UPLOADED_AT, dayCount * DAY_MS + milliseconds);

test('an upload is expired from exactly 180 days on', () => {
  expect(isAssetExpired(upload, getInstantAfter(180, -1))).toBe(false);
  expect(isAssetExpired(upload, getInstantAfter(180))).toBe(true);
});

test('the warning runs from 14 days ahead until the expiry', () => {
  const instants = [
    getInstantAfter(166, -1),
    getInstantAfter(166),
    getInstantAfter(180, -1),
    getInstantAfter(180),
  ];
  expect(instants.map((now) => isAssetExpiringSoon(upload, now))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a link never expires', () => {
  const link = { expiresAt: null };
  expect([isAssetExpired(link, getInstantAfter(9_999)), getDaysLeft(link, UPLOADED_AT)]).toEqual([
    false,
    null,
  ]);
});

test('days left stay within 0 to 180, and are 0 only once expired', () => {
  fc.assert(
    fc.property(fc.integer({ min: -DAY_MS, max: 200 * DAY_MS }), (elapsedMs) => {
      const now = getInstantAfter(0, elapsedMs);
      const daysLeft = getDaysLeft(upload, now);
      expect(daysLeft).toBeGreaterThanOrEqual(0);
      expect(daysLeft).toBeLessThanOrEqual(180);
      expect(daysLeft === 0).toBe(isAssetExpired(upload, now));
    }),
    { seed: 3 },
  );
});
