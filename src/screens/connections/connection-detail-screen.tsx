import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { getLinkHost } from '@yonkoma/domain/assets/link-url';
import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';
import { View } from 'react-native';

import { ConnectionLimits } from '@/components/connections/connection-limits';
import { getStatusStyle } from '@/components/connections/connection-status';
import { DisconnectSheet } from '@/components/connections/disconnect-sheet';
import { EditConnectionSheet } from '@/components/connections/edit-connection-sheet';
import {
  Banner,
  Button,
  DestinationIcon,
  Footer,
  Header,
  IconButton,
  IconLabel,
  QueryBoundary,
  Row,
  Screen,
  ScrollArea,
  Section,
  Text,
  useSheet,
} from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { usePermission } from '@/contexts/workspace';
import { useConnectionQuery } from '@/hooks/query/connections';
import { useSlotsQuery } from '@/hooks/query/slots';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { joinFacts } from '@/i18n/join-facts';
import { getDestinationName } from '@/i18n/labels';
import { useNumberFormat } from '@/i18n/use-number-format';
import type { ScreenProps } from '@/navigation/param-lists';

function ConnectionOverview({ connection }: { connection: Connection }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { formatNumber } = useNumberFormat();
  const slots = useSlotsQuery(connection.id).data?.slots;
  const isDemo = useIsDemo();
  const canManage = usePermission('manage');
  const isOffline = useOfflineReason() !== undefined;
  const hasActiveCredential =
    !isDemo && connection.network !== 'manual' && connection.status === 'active';
  const { label, ...statusStyle } = getStatusStyle(connection, isDemo);
  const destination = getDestination(connection);
  const { serverUrl } = connection;
  return (
    <>
      {connection.status !== 'active' && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t`Posts fail until the owner reconnects.`}
        />
      )}
      <Section isPadded>
        <View className="flex-row items-center gap-4">
          <DestinationIcon destination={destination} size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="title">{connection.displayName}</Text>
            <Text variant="meta" color="textTertiary">
              {joinFacts([getDestinationName(destination), serverUrl && getLinkHost(serverUrl)])}
            </Text>
            <IconLabel {...statusStyle} label={t(label)} />
          </View>
        </View>
      </Section>
      <Section title={t({ message: 'Publishing', context: 'section title' })}>
        <Row
          icon="time-outline"
          title={t`Posting slots`}
          value={slots && formatNumber(slots.length)}
          onPress={() => navigation.navigate('PostingSlots', { connectionId: connection.id })}
        />
        {canManage && hasActiveCredential && (
          <Row
            icon="key-outline"
            title={t`Sign in again`}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('AddConnection', { connectionId: connection.id })}
          />
        )}
      </Section>
      <ConnectionLimits connection={connection} />
    </>
  );
}

export function ConnectionDetailScreen({ navigation, route }: ScreenProps<'ConnectionDetail'>) {
  const { t } = useLingui();
  const { connectionId } = route.params;
  const query = useConnectionQuery(connectionId);
  const offlineReason = useOfflineReason();
  const isOffline = offlineReason !== undefined;
  const editSheet = useSheet();
  const disconnectSheet = useSheet();
  const managedConnection = usePermission('manage') ? query.data : undefined;
  return (
    <Screen>
      <Header
        title={t`Connection`}
        end={
          managedConnection && (
            <IconButton
              icon="create-outline"
              accessibilityLabel={t`Edit connection`}
              onPress={editSheet.open}
            />
          )
        }
      />
      <ScrollArea onRefresh={query.refetch}>
        <QueryBoundary query={query}>
          {(connection) => <ConnectionOverview connection={connection} />}
        </QueryBoundary>
      </ScrollArea>
      {managedConnection && (
        <>
          <Footer note={offlineReason}>
            {managedConnection.status !== 'revoked' && (
              <Button
                label={t`Disconnect`}
                variant="secondary"
                icon="unlink-outline"
                isDisabled={isOffline}
                onPress={disconnectSheet.open}
              />
            )}
            {managedConnection.status !== 'active' && (
              <Button
                label={t`Reconnect`}
                icon="link-outline"
                isDisabled={isOffline}
                onPress={() => navigation.navigate('AddConnection', { connectionId })}
              />
            )}
          </Footer>
          <EditConnectionSheet connection={managedConnection} {...editSheet.sheetProps} />
          <DisconnectSheet connection={managedConnection} {...disconnectSheet.sheetProps} />
        </>
      )}
    </Screen>
  );
}
