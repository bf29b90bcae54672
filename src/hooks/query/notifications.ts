import { t } from '@lingui/core/macro';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAuthClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import type { PushToken } from '@/platform/device-services';

export const PERMISSION_QUERY_KEY = ['notifications', 'permission'];
export const PREFERENCES_QUERY_KEY = ['notifications', 'preferences'];

/** What Android calls the app's notifications in its settings. */
export function getChannelName(): string {
  return t`Notifications`;
}

/** Read again when the app returns to the foreground, as it does from the phone's settings. */
export function useNotificationPermissionQuery() {
  const { notifications } = useDeviceServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
}

export function useNotificationPreferencesQuery() {
  const client = useAuthClient();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => client.notifications.getPreferences({}),
  });
}

const DEVICE_QUERY_KEY = ['notifications', 'device'];

/**
 * Keeps the server's copy of the push token current while `isEnabled`. As a query, a registration
 * that failed runs again when the app returns to the foreground or comes back online.
 */
export function useDeviceRegistration(isEnabled: boolean): void {
  const client = useAuthClient();
  const queryClient = useQueryClient();
  const { notifications } = useDeviceServices();
  useQuery({
    queryKey: DEVICE_QUERY_KEY,
    async queryFn() {
      const pushToken = await notifications.getPushToken(getChannelName());
      if (pushToken) await client.notifications.registerDevice({ body: pushToken });
      return pushToken;
    },
    enabled: isEnabled,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  useEffect(
    () =>
      notifications.subscribeToPushToken(({ token }) => {
        // Reading the token also reports it here, so only a different one causes a new read.
        const registered = queryClient.getQueryData<PushToken | null>(DEVICE_QUERY_KEY);
        if (registered && registered.token !== token) {
          void queryClient.invalidateQueries(
            { queryKey: DEVICE_QUERY_KEY },
            { cancelRefetch: false },
          );
        }
      }),
    [notifications, queryClient],
  );
}
