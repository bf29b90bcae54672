import type { EndpointGroup } from '../common/endpoint';
import { deviceInputSchema, preferenceChangesSchema, preferencesSchema } from './schemas';

export const notificationEndpoints = {
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: 'Send pushes to this device for as long as the calling session lasts',
    access: 'account',
    body: deviceInputSchema,
  },
  unregisterDevice: {
    method: 'POST',
    path: '/devices/unregister',
    summary: 'Stop pushes to a device that signed out offline and no longer holds its session',
    access: 'public',
    body: deviceInputSchema,
  },
  getPreferences: {
    method: 'GET',
    path: '/notification-preferences',
    summary: "Read the caller's notification preferences",
    access: 'account',
    response: preferencesSchema,
  },
  updatePreferences: {
    method: 'PATCH',
    path: '/notification-preferences',
    summary: 'Set the channels of the given topics',
    access: 'account',
    body: preferenceChangesSchema,
    response: preferencesSchema,
  },
} as const satisfies EndpointGroup;
