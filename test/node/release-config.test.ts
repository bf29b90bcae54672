import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { promisify } from 'node:util';

import { beforeAll, expect, test } from 'vitest';

async function introspectConfig(variables) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        NODE_ENV: 'production',
        ...variables,
      },
    },
  );
  return JSON.parse(stdout);
}

let config;
let infoPlist;
let entitlements;
let manifest;

beforeAll(async () => {
  config = await introspectConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.com' });
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

test('the app has its own name and identifiers', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Yonkoma');
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.yonkoma',
    'app.yonkoma',
  ]);
});

test('the app, adaptive, notification and splash images exist', () => {
  const paths = new Set(JSON.stringify(config).match(/\.\/assets\/icons\/[\w-]+\.png/g));
  expect(paths.size).toBe(6);
  expect([...paths].filter((path) => !existsSync(path))).toEqual([]);
});

test('iOS asks only for photos, with a text of the app in each language', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSPhotoLibraryUsageDescription']);
  for (const locale of readdirSync('locale')) {
    expect(config.locales[locale].ios.NSPhotoLibraryUsageDescription).toContain('Yonkoma');
  }
});

test('Android asks for no camera, microphone, storage or overlay permission', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual(['INTERNET', 'VIBRATE']);
  expect(listAndroidPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO']),
  );
});

test("the scheme and the server's landing pages open the app", () => {
  const linkData = manifest.application[0].activity[0]['intent-filter'].flatMap(
    ({ data = [] }) => data,
  );
  expect(linkData.map(({ $ }) => Object.values($).join(' '))).toEqual([
    'yonkoma',
    'https api.example.com /open/',
  ]);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('yonkoma');
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:api.example.com',
  ]);
});

test('cleartext traffic is off', () => {
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("the phone's language does not mirror the native layout", () => {
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test.each([
  [{}, 'must be the URL'],
  [{ EXPO_PUBLIC_API_URL: 'http://api.example.com' }, 'must use HTTPS'],
])('a release with %o is refused', async (variables, expectedMessage) => {
  await expect(introspectConfig(variables)).rejects.toThrow(expectedMessage);
});
