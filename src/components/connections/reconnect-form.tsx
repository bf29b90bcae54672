import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';

import { Button, EmptyState, showToast } from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { useReactivateConnectionMutation } from '@/hooks/mutation/connections';
import { useIsOnline } from '@/hooks/use-is-online';

import { DestinationForm } from './destination-form';
import { useRetryOffer } from './use-retry-offer';

export function ReconnectForm({ connection }: { connection: Connection }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const isDemo = useIsDemo();
  const isOnline = useIsOnline();
  const reactivation = useReactivateConnectionMutation();
  const offerRetry = useRetryOffer(connection.id);

  async function finish(): Promise<void> {
    showToast(t`Reconnected`);
    await offerRetry();
    navigation.goBack();
  }

  if (!isDemo && connection.network !== 'manual') {
    return (
      <DestinationForm
        destination={getDestination(connection)}
        connection={connection}
        onConnected={finish}
      />
    );
  }
  return (
    <EmptyState
      icon="link-outline"
      title={connection.displayName}
      message={t`This connection needs no sign-in.`}
    >
      <Button
        label={t`Reconnect`}
        className="px-6"
        isLoading={reactivation.isPending}
        isDisabled={!isOnline}
        onPress={() => reactivation.mutate(connection.id, { onSuccess: () => void finish() })}
      />
    </EmptyState>
  );
}
