import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';
import { View } from 'react-native';

import { VersionEditor } from '@/components/editor/version-editor';
import { ErrorState, Header, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { isBlockedByError } from '@/components/ui/query-boundary';
import { useConnection, useConnectionsQuery } from '@/hooks/query/connections';
import { useVersionQuery } from '@/hooks/query/versions';
import type { ScreenProps } from '@/navigation/param-lists';

function EditorSkeleton() {
  return (
    <SkeletonGroup>
      <View className="gap-6 p-4">
        <Skeleton className="h-1.5" />
        <Skeleton className="h-8" />
        <View className="flex-row gap-3">
          <Skeleton className="size-9 rounded-full" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5" />
            <Skeleton className="h-3.5" />
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="mt-2 size-28 rounded-lg" />
          </View>
        </View>
      </View>
    </SkeletonGroup>
  );
}

export function VersionEditorScreen({ route, navigation }: ScreenProps<'VersionEditor'>) {
  const { t } = useLingui();
  const { versionId, tab = 'write' } = route.params;
  const versionQuery = useVersionQuery(versionId);
  const connectionsQuery = useConnectionsQuery();
  const version = versionQuery.data;
  const connection = useConnection(version?.connectionId);
  const failedQuery = [versionQuery, connectionsQuery].find(isBlockedByError);

  // A teammate may have added the connection since the list was fetched.
  const isConnectionUnknown = Boolean(version && connectionsQuery.data && !connection);
  const { refetch: refetchConnections } = connectionsQuery;
  useEffect(() => {
    if (isConnectionUnknown) void refetchConnections();
  }, [isConnectionUnknown, refetchConnections]);

  if (failedQuery || !version || !connection) {
    return (
      <Screen>
        <Header title={t`Version`} />
        {failedQuery ? (
          <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
        ) : (
          <EditorSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <VersionEditor
        key={version.id}
        version={version}
        connection={connection}
        tab={tab}
        onTabChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
    </Screen>
  );
}
