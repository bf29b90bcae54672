import { useLingui } from '@lingui/react/macro';

import { PermissionBanner } from '@/components/notifications/permission-banner';
import { PreferenceSections } from '@/components/notifications/preference-sections';
import { EmptyState, Header, Screen, ScrollArea } from '@/components/ui';
import { useIsDemo } from '@/contexts/session';

export function NotificationSettingsScreen() {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  return (
    <Screen>
      <Header title={t`Notifications`} />
      <ScrollArea>
        <PermissionBanner />
        {isDemo ? (
          <EmptyState
            icon="notifications-outline"
            title={t`Reminders only`}
            message={t`The demo reminds you to post by hand. Sign in for notifications about failures, reviews and comments.`}
          />
        ) : (
          <PreferenceSections />
        )}
      </ScrollArea>
    </Screen>
  );
}
