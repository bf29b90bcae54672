import { accountEndpoints } from '@yonkoma/domain/accounts/endpoints';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { addRoute } from '../http/add-route';
import { RATE_LIMITED } from '../http/rate-limit';
import { previewInvite } from '../team/accept-invite';
import { requestAccountLink } from './account-links';
import { deleteAccount } from './deletion';
import { registerDeletionPages } from './deletion-routes';
import { redeemMagicLink, resetPassword } from './link-sign-in';
import { deleteSession, getUser, renewSession, updateUser } from './repository';
import { changePassword, logIn, logOutEverywhere, registerAccount, toAccount } from './service';

/** The routes that take a password or a link's token, or that send mail. */
function registerRateLimitedRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const addLimitedRoute: typeof addRoute = (scope, endpoint, handler) =>
    addRoute(scope, endpoint, handler, RATE_LIMITED);

  addLimitedRoute(app, accountEndpoints.register, ({ body }) =>
    registerAccount(dependencies, body),
  );
  addLimitedRoute(app, accountEndpoints.login, ({ body }) => logIn(dependencies, body));
  addLimitedRoute(app, accountEndpoints.requestMagicLink, ({ body }) =>
    requestAccountLink(dependencies, { email: body.email, purpose: 'magic-link' }),
  );
  addLimitedRoute(app, accountEndpoints.redeemMagicLink, ({ body }) =>
    redeemMagicLink(dependencies, body.token),
  );
  addLimitedRoute(app, accountEndpoints.requestPasswordReset, ({ body }) =>
    requestAccountLink(dependencies, { email: body.email, purpose: 'reset-password' }),
  );
  addLimitedRoute(app, accountEndpoints.resetPassword, ({ body }) =>
    resetPassword(dependencies, body),
  );
  addLimitedRoute(app, accountEndpoints.previewInvite, ({ body }) =>
    previewInvite(dependencies, body.token),
  );
  addLimitedRoute(app, accountEndpoints.changePassword, ({ body }, { session }) =>
    changePassword(dependencies, session, body),
  );
  addLimitedRoute(app, accountEndpoints.delete, ({ body }, { session }) =>
    deleteAccount(dependencies, session, body.currentPassword),
  );
}

export async function registerAccountRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock } = dependencies;
  registerRateLimitedRoutes(app, dependencies);
  addRoute(app, accountEndpoints.logout, (_input, { session }) =>
    deleteSession(database, session.tokenHash),
  );
  addRoute(app, accountEndpoints.logoutEverywhere, ({ userId }) =>
    logOutEverywhere(dependencies, userId),
  );
  addRoute(app, accountEndpoints.get, async ({ userId }, { session }) => {
    await renewSession(database, session.tokenHash, clock.now());
    return toAccount(await getUser(database, userId));
  });
  addRoute(app, accountEndpoints.update, async ({ userId, body }) =>
    toAccount(await updateUser(database, userId, body)),
  );
  // Only the pages accept form bodies, so they get a scope of their own.
  await app.register((scope) => registerDeletionPages(scope, dependencies));
}
