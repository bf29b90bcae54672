import type { Clock } from '@yonkoma/domain/common/instants';

import type { PermissionStatus, PushToken } from '@/platform/device-services';

import { createFakeMediaFiles } from './fake-media-files';
import { FakeStorage } from './fake-storage';

/** Runs with the system's time, plus what `advance` has added. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    advance(minutes: number) {
      offsetMs += minutes * 60_000;
    },
  };
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/**
 * A phone in memory, free of React Native. `state` holds what the app did and what the phone will
 * answer; a test may read and set it, or replace any service.
 */
export function createFakeDeviceServices({ clock = createFakeClock() }: { clock?: Clock } = {}) {
  const networkEvents = createEmitter<boolean>();
  const linkEvents = createEmitter<string>();
  const state = {
    token: null as string | null,
    isConnected: true,
    launchLink: null as string | null,
    clipboard: '',
    permission: 'undetermined' as PermissionStatus,
    permissionAnswer: 'granted' as PermissionStatus,
    pushToken: { platform: 'ios', token: 'a1b2c3d4'.repeat(8) } as PushToken,
    reminders: [] as unknown[],
    /** The content of each saved file, by file name. */
    mediaFiles: new Map<string, Uint8Array>(),
    /** The content of picked files, by URI. Any other URI holds a JPEG. */
    pickedFiles: new Map<string, Uint8Array>(),
    mediaPickResult: { status: 'picked', files: [] },
    pickedTextFile: null,
    sharedItems: [] as unknown[],
    openedUrls: [] as string[],
    settingsOpenCount: 0,
  };
  const share = async (item: unknown) => void state.sharedItems.push(item);

  return {
    state,
    setConnected(isConnected: boolean) {
      state.isConnected = isConnected;
      networkEvents.emit(isConnected);
    },
    /** Delivers a link to the running app. */
    openLink: linkEvents.emit,

    clock,
    storage: new FakeStorage(),
    getTimeZone: () => 'UTC',
    getFirstWeekday: () => 1,
    tokenStore: {
      read: async () => state.token,
      write: async (token: string) => void (state.token = token),
      clear: async () => void (state.token = null),
    },
    network: {
      subscribe(listener: (isConnected: boolean) => void) {
        listener(state.isConnected);
        return networkEvents.subscribe(listener);
      },
    },
    links: {
      subscribe(listener: (link: string) => void) {
        if (state.launchLink) listener(state.launchLink);
        state.launchLink = null;
        return linkEvents.subscribe(listener);
      },
    },
    notifications: {
      getPermission: async () => state.permission,
      requestPermission: async () => (state.permission = state.permissionAnswer),
      getPushToken: async () => state.pushToken,
      subscribeToPushToken: createEmitter<PushToken>().subscribe,
      replaceReminders: async (reminders: unknown[]) => void (state.reminders = reminders),
    },
    mediaFiles: createFakeMediaFiles(state.pickedFiles, state.mediaFiles),
    pickMedia: async () => state.mediaPickResult,
    uploadFile: () => Promise.reject(new Error('uploadFile must be replaced by the test')),
    createVideoThumbnail: async () => null,
    readBase64: () => Promise.reject(new Error('readBase64 must be replaced by the test')),
    pickTextFile: async () => state.pickedTextFile,
    shareText: share,
    shareFile: share,
    shareTextFile: share,
    copyText: async (text: string) => void (state.clipboard = text),
    pasteText: async () => state.clipboard,
    openAuthSession: async () => null,
    openUrl: async (url: string) => void state.openedUrls.push(url),
    openSettings: async () => void (state.settingsOpenCount += 1),
    clearImageCache: async () => undefined,
    hideSplashScreen: () => undefined,
  };
}

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;
