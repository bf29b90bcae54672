import { useIsDemo } from '@/contexts/session';
import { useDeviceRegistration, useNotificationPermissionQuery } from '@/hooks/query/notifications';
import { useJobChangeRefresh } from '@/hooks/use-job-change-refresh';

import { useDemoReminders } from './use-demo-reminders';

/** Keeps the user informed for as long as a workspace is open. Mount it once. */
export function NotificationEffects() {
  const isDemo = useIsDemo();
  const isPermitted = useNotificationPermissionQuery().data === 'granted';
  useDeviceRegistration(isPermitted && !isDemo);
  useDemoReminders(isPermitted && isDemo);
  useJobChangeRefresh();
  return null;
}
