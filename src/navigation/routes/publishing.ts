import { ActivityEventScreen } from '@/screens/publishing/activity-event-screen';
import { ActivityScreen } from '@/screens/publishing/activity-screen';
import { NotificationSettingsScreen } from '@/screens/publishing/notification-settings-screen';
import { PublishScreen } from '@/screens/publishing/publish-screen';

import type { RouteDefinition, RouteTable } from '../route-table';

export type PublishingParamList = {
  Activity: undefined;
  ActivityEvent: { eventId: string };
  NotificationSettings: undefined;
};

export const publishingRoutes: RouteTable<PublishingParamList> = {
  Activity: { component: ActivityScreen },
  ActivityEvent: { component: ActivityEventScreen },
  NotificationSettings: { component: NotificationSettingsScreen },
};

export const publishTab: RouteDefinition = { component: PublishScreen };
