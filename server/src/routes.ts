import type { FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './accounts/routes';
import { registerActivityRoutes } from './activity/routes';
import { registerAssetRoutes } from './assets/routes';
import { registerBrandRoutes } from './brands/routes';
import { registerCalendarRoutes } from './calendar/routes';
import { registerCampaignRoutes } from './campaigns/routes';
import { registerCommentRoutes } from './comments/routes';
import { registerConnectionRoutes } from './connections/routes';
import { registerCsvRoutes } from './csv/routes';
import type { Dependencies } from './dependencies';
import { registerGuestReviewRoutes } from './guest-reviews/routes';
import { registerJobRoutes } from './jobs/routes';
import { registerLinkRoutes } from './links/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerResultRoutes } from './results/routes';
import { registerSlotRoutes } from './slots/routes';
import { registerTeamRoutes } from './team/routes';
import { registerVersionRoutes } from './versions/routes';
import { registerWorkspaceRoutes } from './workspaces/routes';

type RouteRegistrar = (app: FastifyInstance, dependencies: Dependencies) => void | Promise<void>;

const routeRegistrars: RouteRegistrar[] = [
  registerAccountRoutes,
  registerActivityRoutes,
  registerAssetRoutes,
  registerBrandRoutes,
  registerCalendarRoutes,
  registerCampaignRoutes,
  registerCommentRoutes,
  registerConnectionRoutes,
  registerCsvRoutes,
  registerGuestReviewRoutes,
  registerJobRoutes,
  registerLinkRoutes,
  registerNotificationRoutes,
  registerResultRoutes,
  registerSlotRoutes,
  registerTeamRoutes,
  registerVersionRoutes,
  registerWorkspaceRoutes,
];

/** Each resource is a plugin of its own, so a body parser that it adds applies to it alone. */
export async function registerRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): Promise<void> {
  for (const registerResourceRoutes of routeRegistrars) {
    await app.register(async (scope) => registerResourceRoutes(scope, dependencies));
  }
}
