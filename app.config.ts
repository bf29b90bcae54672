// Lets this file import TypeScript.
import 'tsx/cjs';

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatter } from '@lingui/format-po';
import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { PHOTOS_PERMISSION_TEXT } from './src/platform/permission-texts';
import { palettes } from './src/theme/tokens';

const appId = process.env.APP_ID ?? 'app.yonkoma';
const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
const isHttpAllowed = process.env.APP_ALLOW_HTTP === '1';

const LOCALE_DIRECTORY = join(__dirname, 'locale');

function readApiUrl(): URL {
  const url = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
  if (!url) throw new Error('EXPO_PUBLIC_API_URL must be the URL of the Yonkoma server');
  if (url.protocol !== 'https:' && process.env.NODE_ENV === 'production' && !isHttpAllowed) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS unless APP_ALLOW_HTTP=1 (url=${url.href})`);
  }
  return url;
}

function translatePhotosPermission(locale: string): string {
  const { id } = PHOTOS_PERMISSION_TEXT;
  const filename = join(LOCALE_DIRECTORY, locale, 'messages.po');
  const catalog = formatter().parse(readFileSync(filename, 'utf8'), {
    filename,
    locale,
    sourceLocale: 'en',
  });
  return (catalog as Awaited<typeof catalog>)[id]?.translation || id;
}

/** Android's default of 6 MB is too small for the demo, the cache and the outbox together. */
const withLargerStorage: ConfigPlugin = (expoConfig) =>
  withGradleProperties(expoConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '100' },
    ];
    return gradleConfig;
  });

const apiUrl = readApiUrl();
/** A phone verifies app links only over HTTPS. */
const linkHosts = apiUrl.protocol === 'https:' ? [apiUrl.hostname] : [];

const config: ExpoConfig = {
  name: 'Yonkoma',
  slug: 'yonkoma',
  version: '0.1.0',
  scheme: 'yonkoma',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  locales: Object.fromEntries(
    readdirSync(LOCALE_DIRECTORY).map((locale) => [
      locale,
      { ios: { NSPhotoLibraryUsageDescription: translatePhotosPermission(locale) } },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: isHttpAllowed,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: palettes.light.accentFill,
    },
    // The cache and the demo are not to leave the phone in a cloud backup.
    allowBackup: false,
    // The system's photo and file pickers need none of the storage permissions.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/open/' }],
    })),
  },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: isHttpAllowed } },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION_TEXT.id,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // The app mirrors itself from its own settings, which `I18nManager` would reverse.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: palettes.light.accentFill,
        defaultChannel: 'default',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 120,
        backgroundColor: palettes.light.background,
        dark: {
          image: './assets/icons/splash-dark.png',
          backgroundColor: palettes.dark.background,
        },
      },
    ],
  ],
};

export default withLargerStorage(config);
