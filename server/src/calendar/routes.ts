import { calendarEndpoints } from '@yonkoma/domain/calendar/endpoints';
import { requireCalendarRange } from '@yonkoma/domain/calendar/range';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { deleteFeed, findFeedCreatedAt, replaceFeed } from './feeds';
import { renderFeed } from './render-feed';
import { listCalendarEntries } from './repository';

export function registerCalendarRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { database, clock, config } = dependencies;

  addRoute(app, calendarEndpoints.list, async ({ query, actor }) => {
    requireCalendarRange(query);
    return {
      items: await listCalendarEntries(database, { ...query, workspaceId: actor.workspaceId }),
      nextCursor: null,
    };
  });
  addRoute(app, calendarEndpoints.getFeed, async ({ actor }) => ({
    createdAt: await findFeedCreatedAt(database, actor),
  }));
  addRoute(app, calendarEndpoints.createFeed, async ({ actor }) => {
    const token = await replaceFeed(database, actor, clock.now());
    return { url: `${config.publicUrl}/calendar-feeds/${token}/schedule.ics` };
  });
  addRoute(app, calendarEndpoints.revokeFeed, ({ actor }) => deleteFeed(database, actor));

  // Calendar apps send no credentials, so the token in the URL is the credential.
  app.get<{ Params: { token: string } }>(
    '/calendar-feeds/:token/schedule.ics',
    { config: { access: 'public' } },
    async (request, reply) => {
      const feed = await renderFeed(dependencies, request.params.token);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(feed);
    },
  );
}
