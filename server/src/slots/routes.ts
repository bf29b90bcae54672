import { slotEndpoints } from '@yonkoma/domain/slots/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { listSlots } from './repository';
import { listFreeSlots, previewScheduleAll, saveSlots, scheduleAll } from './service';

export function registerSlotRoutes(app: FastifyInstance, { database, clock }: Dependencies): void {
  addRoute(app, slotEndpoints.list, async ({ params }) => ({
    slots: await listSlots(database, params.id),
  }));
  addRoute(app, slotEndpoints.replace, ({ params, body, actor }) =>
    database.transaction().execute(async (transaction) => ({
      slots: await saveSlots(transaction, params.id, body.slots, actor, clock.now()),
    })),
  );
  addRoute(app, slotEndpoints.listFree, async ({ params, actor }) => ({
    instants: await listFreeSlots(database, params.id, actor, clock.now()),
  }));
  addRoute(app, slotEndpoints.previewScheduleAll, async ({ params, actor }) => ({
    assignments: await previewScheduleAll(database, params.id, actor, clock.now()),
  }));
  addRoute(app, slotEndpoints.scheduleAll, ({ params, body, actor }) =>
    database.transaction().execute(async (transaction) => ({
      assignments: await scheduleAll(transaction, params.id, body.versionIds, actor, clock.now()),
    })),
  );
}
