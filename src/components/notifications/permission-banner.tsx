import { useLingui } from '@lingui/react/macro';

import { Banner } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useNotificationPermissionQuery } from '@/hooks/query/notifications';

import { PushPrompt } from './push-prompt';

/** Asks for the phone's permission or, after a refusal, leads to the phone's settings. */
export function PermissionBanner() {
  const { t } = useLingui();
  const services = useDeviceServices();
  if (useNotificationPermissionQuery().data !== 'denied') return <PushPrompt />;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t`Notifications are off on this phone.`}
      action={{ label: t`Open settings`, onPress: () => void services.openSettings() }}
    />
  );
}
