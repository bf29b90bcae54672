import { createHash } from 'node:crypto';

import type { Device } from '@yonkoma/domain/notifications/schemas';

import type { Dependencies } from '../dependencies';
import { type ApnsSettings, createApnsTransport } from './apns-transport';
import { createFcmTransport, type FcmSettings } from './fcm-transport';
import type { PushSender, PushTransport } from './push-sender';
import { deleteDevice, findDevices } from './repository';

type PushDependencies = Pick<Dependencies, 'database' | 'clock'>;

export interface PushSettings {
  apns?: ApnsSettings;
  fcm?: FcmSettings;
}

/** Devices of a platform without a transport are skipped. */
export function createDevicePushSender(
  { database, clock }: PushDependencies,
  transports: Partial<Record<Device['platform'], PushTransport>>,
): PushSender {
  return {
    async send(userId, title, body, link) {
      // A retry for one device repeats the push on the others, where this id replaces the first.
      const collapseId = createHash('sha256').update(`${title}\n${body}\n${link}`).digest('hex');
      const devices = await findDevices(database, userId, clock.now());
      const results = await Promise.allSettled(
        devices.map(async ({ platform, token }) => {
          const message = { title, body, link, collapseId };
          const outcome = await transports[platform]?.deliver(token, message);
          if (outcome === 'dead_token') await deleteDevice(database, token);
        }),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}

export function createPushSender(
  dependencies: PushDependencies,
  { apns, fcm }: PushSettings,
): PushSender {
  return createDevicePushSender(dependencies, {
    ios: apns && createApnsTransport(apns),
    android: fcm && createFcmTransport(fcm),
  });
}
