import { expect, test } from 'vitest';

import { parseLink } from '@/navigation/parse-link';

const id = '8b453535-dc27-47d2-8451-eab7080a8300';

test.each([
  [`yonkoma://activity/${id}`, { kind: 'activity', id }],
  [`yonkoma://version/${id.toUpperCase()}/?utm_source=mail#top`, { kind: 'version', id }],
  [`https://api.example.com/open/version/${id}`, { kind: 'version', id }],
  ['yonkoma://invite/aB3_-x', { kind: 'invite', token: 'aB3_-x' }],
  ['yonkoma://magic-link/abc', { kind: 'magic-link', token: 'abc' }],
  ['yonkoma://reset-password/abc', { kind: 'reset-password', token: 'abc' }],
])('%s names its target', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

test.each([
  'yonkoma://activity',
  'yonkoma://activity/42',
  `yonkoma://version/${id}/extra`,
  'yonkoma://invite/',
  'yonkoma://invite/%E0%A4%A',
  'yonkoma://settings/account',
])('%s is malformed', (url) => {
  expect(parseLink(url)).toEqual({ kind: 'malformed' });
});

test.each(['yonkoma://', 'exp://192.168.1.2:8081', ''])('"%s" only launches the app', (url) => {
  expect(parseLink(url)).toBeNull();
});
