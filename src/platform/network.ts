import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './device-services';

// `isInternetReachable` is ignored, because the server may be on the local network.
export const network: NetworkMonitor = {
  subscribe(listener) {
    let isSubscribed = true;
    function report({ isConnected = true, type }: NetworkState): void {
      // Android reports a transport that expo-network does not know as not connected.
      if (isSubscribed) listener(isConnected || type === NetworkStateType.UNKNOWN);
    }
    // If the state cannot be read, requests decide whether the app is online.
    const readState = () => void getNetworkStateAsync().then(report, () => report({}));
    const subscriptions = [
      addNetworkStateListener(report),
      // A suspended app can miss a change.
      AppState.addEventListener('change', (status) => status === 'active' && readState()),
    ];
    readState();
    return () => {
      isSubscribed = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
