import { guestReviewEndpoints } from '@yonkoma/domain/guest-reviews/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { RATE_LIMITED } from '../http/rate-limit';
import { registerGuestPages } from './guest-routes';
import { inviteGuest, listGuestReviews, revokeGuestReview } from './service';

export async function registerGuestReviewRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  addRoute(app, guestReviewEndpoints.list, ({ params, query }) =>
    listGuestReviews(dependencies, params.id, query),
  );
  addRoute(
    app,
    guestReviewEndpoints.create,
    ({ params, body, actor }) => inviteGuest(dependencies, params.id, body, actor),
    RATE_LIMITED,
  );
  addRoute(app, guestReviewEndpoints.revoke, ({ params, actor }) =>
    revokeGuestReview(dependencies, params.id, actor),
  );
  // A scope of their own keeps the form parser and the HTML error pages away from the API.
  await app.register((scope) => registerGuestPages(scope, dependencies));
}
