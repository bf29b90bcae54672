import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Screen, ScrollArea, Spinner } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useSession } from '@/contexts/session';
import { getErrorMessage } from '@/i18n/errors';

interface WorkspaceFallbackProps {
  /** Null while the workspace loads. */
  error: Error | null;
  onRetry: () => void;
}

export function WorkspaceFallback({ error, onRetry }: WorkspaceFallbackProps) {
  const { t } = useLingui();
  const services = useDeviceServices();
  const { demoRole, leaveDemo, selectWorkspace } = useSession((session) => session);
  useEffect(() => {
    if (error) services.hideSplashScreen();
  }, [error, services]);

  if (!error) {
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner />
      </View>
    );
  }
  return (
    <Screen>
      <ScrollArea>
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t`Couldn’t open the workspace`}
          message={getErrorMessage(error)}
          action={{ label: t`Try again`, onPress: onRetry }}
        >
          <Button
            label={t`Go back`}
            variant="link"
            onPress={() =>
              void (demoRole ? leaveDemo({ discardData: false }) : selectWorkspace(null))
            }
          />
        </EmptyState>
      </ScrollArea>
    </Screen>
  );
}
