import { createContext } from 'react';

import type { DeviceServices } from '@/platform/device-services';

import { useRequiredContext } from './required-context';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext, 'DeviceServicesContext');
}
