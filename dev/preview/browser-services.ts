import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Clock } from '@yonkoma/domain/common/instants';

import type { DeviceServices, PermissionStatus } from '@/platform/device-services';
import { getFirstWeekday, getTimeZone } from '@/platform/locale';

import * as files from './browser-files';
import { DateTimePicker } from './date-time-picker';
import { pageOptions } from './page-options';

const TOKEN_KEY = 'preview-token';
const linkListeners = new Set<(link: string) => void>();

/** Delivers an app link as a phone does while the app is running. */
export function openLink(link: string): void {
  linkListeners.forEach((listener) => listener(link));
}

function subscribeToLinks(listener: (link: string) => void) {
  linkListeners.add(listener);
  if (pageOptions.link) {
    listener(pageOptions.link);
    // A reload stands for a restart, which the link does not launch again.
    const url = new URL(location.href);
    url.searchParams.delete('link');
    history.replaceState(null, '', url);
  }
  return () => linkListeners.delete(listener);
}

function subscribeToNetwork(listener: (isConnected: boolean) => void) {
  const controller = new AbortController();
  const report = () => listener(navigator.onLine);
  addEventListener('online', report, controller);
  addEventListener('offline', report, controller);
  report();
  return () => controller.abort();
}

/** A browser cannot follow a redirect to the app's scheme, so the developer pastes its address. */
async function openAuthSession(url: string, redirectUrl: string): Promise<string | null> {
  open(url, '_blank', 'noopener');
  return prompt(`Authorize in the new tab, then paste the ${redirectUrl} address.`);
}

export async function createBrowserServices(clock: Clock): Promise<DeviceServices> {
  let permission: PermissionStatus = 'undetermined';
  const copyText = (text: string) => navigator.clipboard.writeText(text);
  return {
    clock,
    storage: AsyncStorage,
    getTimeZone,
    getFirstWeekday,
    tokenStore: {
      read: () => AsyncStorage.getItem(TOKEN_KEY),
      write: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      clear: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
    network: { subscribe: subscribeToNetwork },
    links: { subscribe: subscribeToLinks },
    // The dev console shows pushes; the preview receives none.
    notifications: {
      getPermission: async () => permission,
      requestPermission: async () => (permission = 'granted'),
      getPushToken: async () => null,
      subscribeToPushToken: () => () => undefined,
      replaceReminders: async () => undefined,
    },
    mediaFiles: await files.openMediaFiles(),
    pickMedia: files.pickMedia,
    uploadFile: files.uploadFile,
    createVideoThumbnail: files.createVideoThumbnail,
    readBase64: files.readBase64,
    pickTextFile: files.pickTextFile,
    shareFile: files.shareFile,
    shareTextFile: async ({ text, fileName, mimeType }) =>
      files.downloadBlob(new Blob([text], { type: mimeType }), fileName),
    shareText: copyText,
    copyText,
    pasteText: () => navigator.clipboard.readText(),
    openAuthSession,
    openUrl: async (url) => void open(url, '_blank', 'noopener'),
    openSettings: async () => alert('A phone opens its Settings app here.'),
    clearImageCache: async () => undefined,
    hideSplashScreen: () => undefined,
    DateTimePicker,
  };
}
