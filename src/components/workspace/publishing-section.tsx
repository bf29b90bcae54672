import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';

import { Badge, Row, type RowProps, Section } from '@/components/ui';
import { useUnhandledFailureCountQuery } from '@/hooks/query/activity';
import { useConnectionsQuery } from '@/hooks/query/connections';

interface AlertRowProps extends Pick<RowProps, 'title' | 'icon' | 'onPress'> {
  alert: Parameters<typeof Badge>[0] | null;
}

function AlertRow({ alert, ...rowProps }: AlertRowProps) {
  return (
    <Row
      trailing={alert && <Badge {...alert} />}
      accessibilityLabel={alert ? `${rowProps.title}, ${alert.label}` : undefined}
      hasChevron
      {...rowProps}
    />
  );
}

export function PublishingSection() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { data: connections = [] } = useConnectionsQuery();
  const { data: failureCount = 0 } = useUnhandledFailureCountQuery();
  const expiredCount = connections.filter(({ status }) => status === 'expired').length;
  const expiredLabel = t({
    message: plural(expiredCount, { one: '# expired', other: '# expired' }),
    comment: 'The number of expired connections.',
  });
  const failureLabel = plural(failureCount, { one: '# failure', other: '# failures' });
  return (
    <Section title={t({ message: 'Publishing', context: 'section title' })}>
      <AlertRow
        title={t`Connections`}
        icon="link-outline"
        alert={
          expiredCount > 0
            ? { tone: 'warning', icon: 'warning-outline', label: expiredLabel }
            : null
        }
        onPress={() => navigation.navigate('Connections')}
      />
      <AlertRow
        title={t`Activity`}
        icon="pulse-outline"
        alert={
          failureCount > 0
            ? { tone: 'danger', icon: 'alert-circle-outline', label: failureLabel }
            : null
        }
        onPress={() => navigation.navigate('Activity')}
      />
    </Section>
  );
}
