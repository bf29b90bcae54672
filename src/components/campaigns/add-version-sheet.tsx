import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type Connection, getDestination } from '@yonkoma/domain/connections/schemas';

import {
  Button,
  CheckRow,
  DestinationIcon,
  EmptyState,
  Footer,
  QueryBoundary,
  Row,
  Sheet,
  SkeletonRows,
} from '@/components/ui';
import { usePermission } from '@/contexts/workspace';
import { useCreateVersionsMutation } from '@/hooks/mutation/versions';
import { useConnectionsQuery } from '@/hooks/query/connections';
import { joinFacts } from '@/i18n/join-facts';
import { getDestinationName } from '@/i18n/labels';

import { useConnectionSelection } from './use-connection-selection';

interface AddVersionSheetProps {
  campaignId: string;
  /** The connections that already have a version in this campaign. */
  usedConnectionIds: string[];
  isOpen: boolean;
  onClose: () => void;
}

export function AddVersionSheet({
  campaignId,
  usedConnectionIds,
  isOpen,
  onClose,
}: AddVersionSheetProps) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const canManage = usePermission('manage');
  const connectionsQuery = useConnectionsQuery();
  const createVersions = useCreateVersionsMutation();
  const connections =
    connectionsQuery.data?.filter((connection) => connection.status !== 'revoked') ?? [];
  const { selectedIds, createInputs, setSelected, clear, selectNextAdded } = useConnectionSelection(
    connections.map(({ id }) => id),
    usedConnectionIds,
  );
  const count = selectedIds.length;

  function addVersions() {
    createVersions.mutate(
      { campaignId, inputs: createInputs() },
      {
        onSuccess: ([version, ...otherVersions]) => {
          onClose();
          clear();
          if (version && otherVersions.length === 0)
            navigation.navigate('VersionEditor', { versionId: version.id });
        },
      },
    );
  }

  function renderConnection(connection: Connection) {
    const destination = getDestination(connection);
    const notes = [
      connection.displayName,
      usedConnectionIds.includes(connection.id) && t`Has a version`,
      connection.status === 'expired' && t`Reconnect required`,
    ];
    return (
      <CheckRow
        key={connection.id}
        title={getDestinationName(destination)}
        subtitle={joinFacts(notes)}
        leading={<DestinationIcon destination={destination} />}
        value={selectedIds.includes(connection.id)}
        onValueChange={(isSelected) => setSelected(connection.id, isSelected)}
      />
    );
  }

  // The sheet stays open behind that screen, and lists the new connection on return.
  const addConnection = {
    label: t`Add connection`,
    icon: 'add',
    onPress: () => {
      selectNextAdded();
      navigation.navigate('AddConnection');
    },
  } as const;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t`Choose connections`}
      footer={
        connections.length > 0 && (
          <Footer>
            <Button
              label={plural(
                { count: Math.max(count, 1) },
                { one: 'Add # version', other: 'Add # versions' },
              )}
              isDisabled={count === 0}
              isLoading={createVersions.isPending}
              onPress={addVersions}
            />
          </Footer>
        )
      }
    >
      <QueryBoundary query={connectionsQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {() =>
          connections.length === 0 ? (
            <EmptyState
              icon="link-outline"
              title={t`No connections yet`}
              message={
                canManage
                  ? t`Each version is written for one connection.`
                  : t`Ask the workspace owner to add one.`
              }
              action={canManage && addConnection}
            />
          ) : (
            <>
              {connections.map(renderConnection)}
              {canManage && (
                <Row
                  title={addConnection.label}
                  icon="add"
                  titleColor="accentText"
                  onPress={addConnection.onPress}
                />
              )}
            </>
          )
        }
      </QueryBoundary>
    </Sheet>
  );
}
