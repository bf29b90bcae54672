import { notificationEndpoints } from '@yonkoma/domain/notifications/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { RATE_LIMITED } from '../http/rate-limit';
import { deleteDevice, getPreferences, saveDevice, updatePreferences } from './repository';

export function registerNotificationRoutes(app: FastifyInstance, { database }: Dependencies): void {
  addRoute(app, notificationEndpoints.registerDevice, ({ body }, request) =>
    saveDevice(database, request.session.tokenHash, body),
  );
  addRoute(
    app,
    notificationEndpoints.unregisterDevice,
    ({ body }) => deleteDevice(database, body.token),
    RATE_LIMITED,
  );
  addRoute(app, notificationEndpoints.getPreferences, ({ userId }) =>
    getPreferences(database, userId),
  );
  addRoute(app, notificationEndpoints.updatePreferences, ({ userId, body }) =>
    updatePreferences(database, userId, body),
  );
}
