import type { RandomAccessFile } from '@yonkoma/domain/assets/formats/bytes';
import type { Clock, Instant } from '@yonkoma/domain/common/instants';
import type { ComponentType } from 'react';

import type { KeyValueStorage } from '@/lib/storage/record-store';

export type Unsubscribe = () => void;

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LinkSource {
  /** Reports the link that launched the app, then each later one: URLs and notification taps. */
  subscribe(listener: (link: string) => void): Unsubscribe;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  platform: 'ios' | 'android';
  /** The APNs or FCM device token. */
  token: string;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  link: string;
  at: Instant;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  /** `channelName` is the translated name that Android shows in the app's settings. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Null where there is no push service. Rejects when the phone cannot reach it. */
  getPushToken(channelName: string): Promise<PushToken | null>;
  subscribeToPushToken(listener: (pushToken: PushToken) => void): Unsubscribe;
  /** Makes `reminders` the only scheduled local notifications. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface PickedMedia extends LocalFile {
  kind: 'image' | 'video';
  fileName: string;
  sizeBytes: number;
  width: number;
  height: number;
  durationSeconds: number | null;
}

/** `files` is empty when the user cancels. */
export type MediaPickResult = { status: 'denied' } | { status: 'picked'; files: PickedMedia[] };

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** Posted as the multipart field `file`, after `fields`. */
  file: LocalFile;
  fields?: Record<string, string>;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface ImageEncoding {
  mimeType: 'image/jpeg' | 'image/png' | 'image/webp';
  maxWidth?: number;
}

/** The demo's media. Records store the file name, because the directory moves on an app update. */
export interface MediaFileStore {
  /** Reads at most `length` bytes from the start of a picked file. */
  readStart(sourceUri: string, length: number): Promise<Uint8Array>;
  save(sourceUri: string, fileName: string): Promise<void>;
  /** Saves only the pixels, upright. The picker's copy keeps its metadata, location included. */
  saveImage(
    sourceUri: string,
    fileName: string,
    encoding: ImageEncoding,
  ): Promise<Pick<PickedMedia, 'width' | 'height' | 'sizeBytes'>>;
  /** Opens a saved file for as long as `editFile` runs. */
  edit(fileName: string, editFile: (file: RandomAccessFile) => Promise<void>): Promise<void>;
  getUri(fileName: string): string;
  remove(fileName: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface SharedFile {
  /** A local URI, or an HTTP URL that is downloaded first. */
  uri: string;
  headers?: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface SharedTextFile {
  text: string;
  fileName: string;
  mimeType: string;
}

export interface PickedTextFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Values are wall-clock readings with no time zone: `YYYY-MM-DD` or `HH:mm`, by `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  /** `value` in the app's language, for platforms whose picker is a dialog behind a button. */
  displayText: string;
  minimumDate?: string;
}

/** What only a phone has. The entry point passes an implementation to `AppRoot`. */
export interface DeviceServices {
  clock: Clock;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
  /** The first day of the phone's week, from 0 for Sunday. */
  getFirstWeekday(): number;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  links: LinkSource;
  notifications: NotificationService;
  mediaFiles: MediaFileStore;
  pickMedia(options: {
    kinds: PickedMedia['kind'][];
    selectionLimit: number;
  }): Promise<MediaPickResult>;
  /** Streams the file. Resolves for every HTTP status; rejects with no reply and on abort. */
  uploadFile: (upload: FileUpload) => Promise<{ status: number; body: string }>;
  /** Null when no frame can be decoded. */
  createVideoThumbnail(videoUri: string): Promise<LocalFile | null>;
  /** For small files only: the whole file is held in memory. */
  readBase64(uri: string): Promise<string>;
  /** Null when the user cancels. */
  pickTextFile(): Promise<PickedTextFile | null>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  shareTextFile(file: SharedTextFile): Promise<void>;
  copyText(text: string): Promise<void>;
  pasteText(): Promise<string>;
  /** Resolves with the redirect's full URL, or null when the user closes the browser. */
  openAuthSession(url: string, redirectUrl: string): Promise<string | null>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Removes the downloaded images and shared files of an account that signs out. */
  clearImageCache(): Promise<void>;
  hideSplashScreen(): void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
