import { useLingui } from '@lingui/react/macro';
import { isSameContent } from '@yonkoma/domain/versions/content';
import type { Snapshot, Version } from '@yonkoma/domain/versions/schemas';
import { useState } from 'react';

import { useVersionActions } from '@/components/editor/use-version-actions';
import { SnapshotRow } from '@/components/review/snapshot-row';
import { SnapshotSheet } from '@/components/review/snapshot-sheet';
import { EmptyState, Header, List, QueryBoundary, Screen, useSheet } from '@/components/ui';
import { useVersionHistoryQuery, useVersionQuery } from '@/hooks/query/versions';
import type { ScreenProps } from '@/navigation/param-lists';

function SnapshotList({ version }: { version: Version }) {
  const { t } = useLingui();
  const historyQuery = useVersionHistoryQuery(version.id);
  const { canEdit } = useVersionActions(version);
  const sheet = useSheet();
  const [selectedSnapshot, setSelectedSnapshot] = useState<Snapshot | null>(null);
  const { snapshots = [], approvals = [] } = historyQuery.data ?? {};
  return (
    <>
      <List
        query={historyQuery}
        items={snapshots}
        getKey={(snapshot) => snapshot.id}
        renderItem={(snapshot) => (
          <SnapshotRow
            snapshot={snapshot}
            approvals={approvals.filter(({ revision }) => revision === snapshot.revision)}
            isCurrent={isSameContent(snapshot, version)}
            onPress={() => {
              setSelectedSnapshot(snapshot);
              sheet.open();
            }}
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title={t`No history yet`}
            message={t`A copy is kept at each submission, and when two edits collide.`}
          />
        }
      />
      {selectedSnapshot && (
        <SnapshotSheet
          snapshot={selectedSnapshot}
          version={version}
          canEdit={canEdit}
          {...sheet.sheetProps}
        />
      )}
    </>
  );
}

export function VersionHistoryScreen({ route }: ScreenProps<'VersionHistory'>) {
  const { t } = useLingui();
  const versionQuery = useVersionQuery(route.params.versionId);
  return (
    <Screen>
      <Header title={t`History`} />
      <QueryBoundary query={versionQuery}>
        {(version) => <SnapshotList version={version} />}
      </QueryBoundary>
    </Screen>
  );
}
