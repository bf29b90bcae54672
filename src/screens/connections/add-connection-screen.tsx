import { useLingui } from '@lingui/react/macro';
import { type Destination, getDestination } from '@yonkoma/domain/connections/schemas';

import { DestinationForm } from '@/components/connections/destination-form';
import { DestinationPicker } from '@/components/connections/destination-picker';
import { ReconnectForm } from '@/components/connections/reconnect-form';
import {
  DestinationIcon,
  ForbiddenState,
  Header,
  QueryBoundary,
  Screen,
  showToast,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useConnectionQuery } from '@/hooks/query/connections';
import { getDestinationName } from '@/i18n/labels';
import type { ScreenProps } from '@/navigation/param-lists';
import { playHaptic } from '@/theme/haptics';

/** The form and the picker that opened it. */
const FLOW_SCREEN_COUNT = 2;

function DestinationHeader({
  destination,
  subtitle,
}: {
  destination: Destination;
  subtitle: string;
}) {
  return (
    <Header
      title={getDestinationName(destination)}
      titleIcon={<DestinationIcon destination={destination} size={20} />}
      subtitle={subtitle}
    />
  );
}

function Reconnection({ connectionId }: { connectionId: string }) {
  const { t } = useLingui();
  const query = useConnectionQuery(connectionId);
  const name = query.data?.displayName ?? '';
  return (
    <>
      {query.data ? (
        <DestinationHeader
          destination={getDestination(query.data)}
          subtitle={t`Reconnect ${name}`}
        />
      ) : (
        <Header title={t`Reconnect`} />
      )}
      <QueryBoundary query={query}>
        {(connection) => <ReconnectForm connection={connection} />}
      </QueryBoundary>
    </>
  );
}

/** Reconnects `connectionId` when it is given; otherwise asks which network to add. */
export function AddConnectionScreen({ navigation, route }: ScreenProps<'AddConnection'>) {
  const { t } = useLingui();
  const canManage = usePermission('manage');
  if (canManage && route.params) {
    return (
      <Screen>
        <Reconnection connectionId={route.params.connectionId} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t`Add connection`} />
      {canManage ? (
        <DestinationPicker
          onSelect={(destination) => navigation.navigate('ConnectDestination', { destination })}
        />
      ) : (
        <ForbiddenState />
      )}
    </Screen>
  );
}

export function ConnectDestinationScreen({ navigation, route }: ScreenProps<'ConnectDestination'>) {
  const { t } = useLingui();
  const canManage = usePermission('manage');
  const { destination } = route.params;
  return (
    <Screen>
      <DestinationHeader destination={destination} subtitle={t`Add connection`} />
      {canManage ? (
        <DestinationForm
          destination={destination}
          onConnected={async ({ displayName: name }) => {
            playHaptic('success');
            showToast(
              t({
                message: `Connected ${name}`,
                comment: 'Confirms that an account is now connected.',
              }),
            );
            navigation.pop(FLOW_SCREEN_COUNT);
          }}
        />
      ) : (
        <ForbiddenState />
      )}
    </Screen>
  );
}
