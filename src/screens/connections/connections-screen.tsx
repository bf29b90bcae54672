import { useLingui } from '@lingui/react/macro';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import { CATEGORIES } from '@/components/connections/categories';
import { ConnectionRow } from '@/components/connections/connection-row';
import { ConnectionsHelpSheet } from '@/components/connections/connections-help-sheet';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  IconButton,
  QueryBoundary,
  Screen,
  ScrollArea,
  Section,
  useSheet,
} from '@/components/ui';
import { useIsDemo } from '@/contexts/session';
import { usePermission } from '@/contexts/workspace';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { ScreenProps } from '@/navigation/param-lists';

function ConnectionSections({ connections }: { connections: Connection[] }) {
  const { t } = useLingui();
  const isDemo = useIsDemo();
  const sections = [
    ...CATEGORIES.map(({ category, title, detail }) => ({
      title: t(title),
      detail: isDemo && category !== 'manual' ? undefined : t(detail),
      members: connections.filter(
        (connection) => connection.category === category && connection.status !== 'revoked',
      ),
    })),
    {
      title: t`Disconnected`,
      detail: undefined,
      members: connections.filter(({ status }) => status === 'revoked'),
    },
  ];
  return sections
    .filter(({ members }) => members.length > 0)
    .map(({ title, detail, members }) => (
      <Section key={title} title={title} detail={detail}>
        {members.map((connection) => (
          <ConnectionRow key={connection.id} connection={connection} />
        ))}
      </Section>
    ));
}

export function ConnectionsScreen({ navigation }: ScreenProps<'Connections'>) {
  const { t } = useLingui();
  const query = useConnectionsQuery();
  const canManage = usePermission('manage');
  const offlineReason = useOfflineReason();
  const helpSheet = useSheet();
  return (
    <Screen>
      <Header
        title={t`Connections`}
        end={
          <IconButton
            icon="help-circle-outline"
            accessibilityLabel={t`About connections`}
            onPress={helpSheet.open}
          />
        }
      />
      <ScrollArea onRefresh={query.refetch}>
        <QueryBoundary query={query}>
          {(connections) =>
            connections.length > 0 ? (
              <ConnectionSections connections={connections} />
            ) : (
              <EmptyState
                icon="link-outline"
                title={t`No connections yet`}
                message={
                  canManage
                    ? t`Add the accounts and channels that your team posts to.`
                    : t`Ask the workspace owner to add a connection.`
                }
              />
            )
          }
        </QueryBoundary>
      </ScrollArea>
      {canManage && (
        <Footer note={offlineReason}>
          <Button
            label={t`Add connection`}
            icon="add"
            isDisabled={offlineReason !== undefined}
            onPress={() => navigation.navigate('AddConnection')}
          />
        </Footer>
      )}
      <ConnectionsHelpSheet {...helpSheet.sheetProps} />
    </Screen>
  );
}
