import { accountEndpoints } from './accounts/endpoints';
import { activityEndpoints } from './activity/endpoints';
import { assetEndpoints } from './assets/endpoints';
import { brandEndpoints } from './brands/endpoints';
import { calendarEndpoints } from './calendar/endpoints';
import { campaignEndpoints } from './campaigns/endpoints';
import { commentEndpoints } from './comments/endpoints';
import type { EndpointGroup, ResourceClient } from './common/endpoint';
import { connectionEndpoints } from './connections/endpoints';
import { csvEndpoints } from './csv/endpoints';
import { guestReviewEndpoints } from './guest-reviews/endpoints';
import { jobEndpoints } from './jobs/endpoints';
import { notificationEndpoints } from './notifications/endpoints';
import { resultEndpoints } from './results/endpoints';
import { slotEndpoints } from './slots/endpoints';
import { teamEndpoints } from './team/endpoints';
import { versionEndpoints } from './versions/endpoints';
import { workspaceEndpoints } from './workspaces/endpoints';

/** The resources that both the server and the demo implement. */
export const workspaceApi = {
  workspaces: workspaceEndpoints,
  team: teamEndpoints,
  campaigns: campaignEndpoints,
  versions: versionEndpoints,
  comments: commentEndpoints,
  connections: connectionEndpoints,
  jobs: jobEndpoints,
  activity: activityEndpoints,
  assets: assetEndpoints,
  brands: brandEndpoints,
  calendar: calendarEndpoints,
  slots: slotEndpoints,
  results: resultEndpoints,
  csv: csvEndpoints,
  guestReviews: guestReviewEndpoints,
};

/** The resources of a cloud account, which the demo does not have. */
export const accountApi = { accounts: accountEndpoints, notifications: notificationEndpoints };

export type ApiClient<Api extends Record<string, EndpointGroup>> = {
  [Resource in keyof Api]: ResourceClient<Api[Resource]>;
};
