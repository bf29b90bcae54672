import { useEffect } from 'react';

import { useAuthClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { useSession } from '@/contexts/session';
import type { AuthClient } from '@/lib/api/workspace-client';
import { createRecordStore, ignoreStorageWriteError } from '@/lib/storage/record-store';
import type { DeviceServices } from '@/platform/device-services';

import { getChannelName } from './query/notifications';

const PENDING_KEY = 'isUnregistrationPending';

function createDeviceStore({ storage }: DeviceServices) {
  return createRecordStore<true>(storage, 'device/');
}

/** For a sign-out that did not reach the server, which therefore still pushes to this device. */
export function deferDeviceUnregistration(services: DeviceServices): Promise<void> {
  return createDeviceStore(services)
    .write([[PENDING_KEY, true]])
    .catch(ignoreStorageWriteError);
}

async function sendPendingUnregistration(
  services: DeviceServices,
  client: AuthClient,
): Promise<void> {
  const store = createDeviceStore(services);
  if (!(await store.load()).records.has(PENDING_KEY)) return;
  // A device is registered only with the permission.
  const isPermitted = (await services.notifications.getPermission()) === 'granted';
  const pushToken = isPermitted && (await services.notifications.getPushToken(getChannelName()));
  if (pushToken) await client.notifications.unregisterDevice({ body: pushToken });
  await store.remove([PENDING_KEY]);
}

/** Sends a deferred unregistration while nobody is signed in. A failure waits for the next connection. */
export function useDeviceUnregistration(): void {
  const services = useDeviceServices();
  const client = useAuthClient();
  const isSignedOut = useSession(({ user, demoRole }) => !user && !demoRole);
  useEffect(() => {
    if (!isSignedOut) return;
    return services.network.subscribe((isConnected) => {
      if (isConnected) sendPendingUnregistration(services, client).catch(() => undefined);
    });
  }, [isSignedOut, services, client]);
}
