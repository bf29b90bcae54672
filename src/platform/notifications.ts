import { ANDROID_CHANNEL_ID } from '@yonkoma/domain/notifications/schemas';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serial-queue';

import type { NotificationService, PermissionStatus, PushToken } from './device-services';

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later show no permission prompt until the app has a channel. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports "denied" before the first prompt, so `canAskAgain` decides. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}

const enqueueReminderChange = createSerialQueue();

// Expo Go cannot receive this app's pushes, and on Android its token functions throw.
export const notifications: NotificationService = {
  getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  async requestPermission(channelName) {
    await createChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async getPushToken(channelName) {
    await createChannel(channelName);
    return isRunningInExpoGo() ? null : toPushToken(await Notifications.getDevicePushTokenAsync());
  },
  subscribeToPushToken(listener) {
    if (isRunningInExpoGo()) return () => undefined;
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(toPushToken(token)),
    );
    return () => subscription.remove();
  },
  replaceReminders: (reminders) =>
    enqueueReminderChange(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { id, title, body, link, at } of reminders) {
        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data: { link } },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: new Date(at),
            channelId: ANDROID_CHANNEL_ID,
          },
        });
      }
    }),
};
