import { hash } from 'node:crypto';

import type { Device } from '@yonkoma/domain/notifications/schemas';

import type { Dependencies } from '../dependencies';
import { hashToken } from '../security/tokens';
import { type ApnsSettings, createApnsTransport } from './apns-transport';
import { createFcmTransport, type FcmSettings } from './fcm-transport';
import { PushDeliveryError, type PushSender, type PushTransport } from './push-sender';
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
    async send(userId, title, body, link, deviceIds) {
      // A retry after a lost reply repeats the push, which this id makes replace the first.
      const collapseId = hash('sha256', `${title}\n${body}\n${link}`);
      const devices = (await findDevices(database, userId, clock.now()))
        .map((device) => ({ ...device, id: hashToken(device.token) }))
        .filter(({ id }) => deviceIds?.includes(id) ?? true);
      const results = await Promise.allSettled(
        devices.map(async ({ platform, token }) => {
          const message = { title, body, link, collapseId };
          const outcome = await transports[platform]?.deliver(token, message);
          if (outcome === 'dead_token') await deleteDevice(database, token);
        }),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (!failure) return;
      const failedDevices = devices.filter(
        (_device, index) => results[index]?.status === 'rejected',
      );
      throw new PushDeliveryError(
        failedDevices.map(({ id }) => id),
        failure.reason,
      );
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
