import { expect, test } from 'vitest';

import { formatDuration } from '@/lib/format-duration';

test.each([
  [-5, '0:00'],
  [84, '1:24'],
  [3_599.6, '1:00:00'],
  [3_684, '1:01:24'],
])('%d seconds is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
