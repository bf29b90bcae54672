import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@yonkoma/domain/common/instants';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { openSettings, openURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { DateTimePicker } from './date-time-picker';
import type { DeviceServices } from './device-services';
import { mediaFiles, pickTextFile, readBase64, uploadFile } from './files';
import { links, openAuthSession } from './links';
import { getFirstWeekday, getTimeZone } from './locale';
import { createVideoThumbnail, pickMedia } from './media-picker';
import { network } from './network';
import { notifications } from './notifications';
import { deleteSharedFiles, shareFile, shareText, shareTextFile } from './sharing';
import { tokenStore } from './token-store';

export const expoServices: DeviceServices = {
  clock: systemClock,
  storage: AsyncStorage,
  getTimeZone,
  getFirstWeekday,
  tokenStore,
  network,
  links,
  notifications,
  mediaFiles,
  pickMedia,
  uploadFile,
  createVideoThumbnail,
  readBase64,
  pickTextFile,
  shareText,
  shareFile,
  shareTextFile,
  openAuthSession,
  openSettings,
  hideSplashScreen,
  DateTimePicker,
  async copyText(text) {
    await setStringAsync(text);
  },
  pasteText: () => getStringAsync(),
  async openUrl(url) {
    await openURL(url);
  },
  async clearImageCache() {
    deleteSharedFiles();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
