import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { DateTimePicker } from './date-time-picker';
import { getFirstWeekday } from './locale';
import { network } from './network';
import { tokenStore } from './token-store';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));
jest.mock('expo-network', () => ({
  NetworkStateType: { UNKNOWN: 'UNKNOWN' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

/** Renders the picker and returns what the platform's native picker was given. */
function openPicker(props) {
  i18n.loadAndActivate({ locale: 'en', messages: {} });
  render(
    <I18nProvider i18n={i18n}>
      <DateTimePicker accessibilityLabel="When" displayText="Shown" {...props} />
    </I18nProvider>,
  );
  if (Platform.OS === 'ios') return NativePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: 'When, Shown' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test.each([
  ['date', '2027-03-28', '2027-03-29'],
  ['time', '02:30', '02:30'],
])(
  "the %s picker reads and writes wall-clock text, whatever the phone's zone",
  (mode, value, expected) => {
    const onChange = jest.fn();
    const nativeProps = openPicker({ mode, value, onChange });
    expect(nativeProps.timeZoneName).toBe('UTC');
    nativeProps.onValueChange({}, new Date(nativeProps.value.getTime() + 24 * 60 * 60 * 1000));
    expect(onChange).toHaveBeenCalledWith(expected);
  },
);

test('the network monitor reports the current state and then each change', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();
  network.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  addNetworkStateListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a transport of unknown type counts as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false, type: 'UNKNOWN' });
  const listener = jest.fn();
  network.subscribe(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
});

test('a token that the keystore cannot decrypt reads as absent', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));
  expect(await tokenStore.read()).toBeNull();
});

test('a week that starts on Sunday has first weekday 0', () => {
  getCalendars.mockReturnValue([{ firstWeekday: 1 }]);
  expect(getFirstWeekday()).toBe(0);
});

test('the session token is stored for this device only', async () => {
  await tokenStore.write('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'this-device-only',
  });
});
