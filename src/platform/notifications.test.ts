import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { links, openAuthSession } from './links';
import { notifications } from './notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const createTap = (data) => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

describe('notifications', () => {
  test('are shown while the app is open', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('on Android, the channel exists before the permission prompt', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted:
        Platform.OS === 'ios' || Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));
    expect(await notifications.requestPermission('Alerts')).toBe('granted');
  });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('the permission %j is %s', async (permission, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);
    expect(await notifications.getPermission()).toBe(expected);
  });

  test('the push token names its platform', async () => {
    expect(await notifications.getPushToken('Alerts')).toEqual({
      platform: Platform.OS,
      token: 'device-token',
    });
  });

  test('of two overlapping sets of reminders, only the later stays scheduled', async () => {
    let scheduledIds = [];
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
      async () => (scheduledIds = []),
    );
    Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
      scheduledIds.push(identifier),
    );
    const replaceWith = (id) =>
      notifications.replaceReminders([{ id, at: '2027-01-22T08:00:00.000Z' }]);
    await Promise.all([replaceWith('earlier'), replaceWith('later')]);
    expect(scheduledIds).toEqual(['later']);
  });
});

describe('links', () => {
  const listener = jest.fn();

  test('the tap that launched the app is reported, then cleared', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      createTap({ link: 'yonkoma://version/1' }),
    );
    links.subscribe(listener);
    expect(listener.mock.calls).toEqual([['yonkoma://version/1']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('the URL that launched the app is reported', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('yonkoma://activity/1');
    await expect(new Promise((resolve) => links.subscribe(resolve))).resolves.toBe(
      'yonkoma://activity/1',
    );
  });

  test('a tap on a notification with no link opens nothing', () => {
    links.subscribe(listener);
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createTap(undefined));
    expect(listener).not.toHaveBeenCalled();
  });

  test("an authorization's redirect goes to its caller and opens no screen", async () => {
    const url = 'yonkoma://authorization?code=1';
    links.subscribe(listener);
    openAuthSessionAsync.mockImplementation(async () => {
      Linking.addEventListener.mock.calls[0][1]({ url });
      return { type: 'success', url };
    });
    expect(await openAuthSession('https://example.com', 'yonkoma://authorization')).toBe(url);
    expect(listener).not.toHaveBeenCalled();
  });
});
