import { expect, test } from 'vitest';

import { getNextReadAt } from './read-schedule';
import { getRelativeChange, listCampaignDates, mergeMetrics } from './summarize';
import { metricsFormSchema } from './typed-metrics';

const PUBLISHED_AT = '2027-01-01T00:00:00.000Z';

const parseReach = (reach) => metricsFormSchema.safeParse({ reach, reactions: '', clicks: '' });

test('reads decay from 15 minutes to 30 days after publishing, then stop', () => {
  const agesInHours = [];
  for (
    let readAt = getNextReadAt(PUBLISHED_AT, PUBLISHED_AT);
    readAt;
    readAt = getNextReadAt(PUBLISHED_AT, readAt)
  ) {
    agesInHours.push((Date.parse(readAt) - Date.parse(PUBLISHED_AT)) / 3_600_000);
  }

  expect(agesInHours).toEqual([0.25, 1, 3, 6, 12, 24, 48, 96, 168, 336, 720]);
});

test.each([
  ['2027-01-01T00:00:00.000Z', '2026-12-26', '2027-01-01'],
  ['2027-01-20T15:00:00.000Z', '2027-01-01', '2027-01-21'],
  ['2027-12-31T00:00:00.000Z', '2027-10-03', '2027-12-31'],
])('a campaign from 1 January to %s is charted from %s to %s', (lastPublishedAt, ...expected) => {
  const dates = listCampaignDates(PUBLISHED_AT, lastPublishedAt, 'Asia/Tokyo');

  expect([dates[0], dates.at(-1)]).toEqual(expected);
});

test('a number that the network stops reporting is kept', () => {
  expect(
    mergeMetrics(
      { reach: 120, reactions: 4, clicks: null },
      { reach: null, reactions: 0, clicks: null },
    ),
  ).toEqual({ reach: 120, reactions: 0, clicks: null });
});

test.each([
  [124, 100, 0.24],
  [5, 0, null],
  [5, null, null],
  [null, 5, null],
])('the change to %s from %s is %s', (value, previousValue, expected) => {
  expect(getRelativeChange(value, previousValue)).toBe(expected);
});

test.each([
  ['', null],
  ['0', 0],
  ['12,480', 12_480],
  ['12 480', 12_480],
  ['١٢٣', 123],
])('the typed metric "%s" is %s', (text, expected) => {
  expect(parseReach(text).data.reach).toBe(expected);
});

test.each(['1.5', '-3', '12k', '99999999999999999999'])(
  'the typed metric "%s" is refused',
  (text) => {
    expect(parseReach(text).success).toBe(false);
  },
);
