import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';

import { Button, DestinationIcon, IconLabel, Row } from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { usePermission } from '@/contexts/workspace';
import { useIsOnline } from '@/hooks/use-is-online';
import { joinFacts } from '@/i18n/join-facts';
import { getDestinationName } from '@/i18n/labels';

import { getStatusStyle } from './connection-status';

export function ConnectionRow({ connection }: { connection: Connection }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canManage = usePermission('manage');
  const isOnline = useIsOnline();
  const { label, ...statusStyle } = getStatusStyle(connection, useIsDemo());
  const destination = getDestination(connection);
  const title = getDestinationName(destination);
  const rowProps = {
    title,
    leading: <DestinationIcon destination={destination} />,
    accessibilityLabel: [title, connection.displayName, t(label)].join(', '),
    onPress: () => navigation.navigate('ConnectionDetail', { connectionId: connection.id }),
  };

  if (connection.status === 'expired' && canManage) {
    return (
      <Row
        {...rowProps}
        subtitle={
          <IconLabel
            {...statusStyle}
            label={joinFacts([t(label), connection.displayName])}
            numberOfLines={2}
          />
        }
        action={
          <Button
            label={t`Reconnect`}
            variant="outline"
            size="small"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('AddConnection', { connectionId: connection.id })}
          />
        }
      />
    );
  }
  return (
    <Row
      {...rowProps}
      subtitle={connection.displayName}
      trailing={<IconLabel {...statusStyle} label={t(label)} />}
      hasChevron
    />
  );
}
