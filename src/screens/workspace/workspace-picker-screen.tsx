import { useLingui } from '@lingui/react/macro';

import { Button, EmptyState, Footer, Header, IconButton, List, Screen } from '@/components/ui';
import { WorkspaceRow } from '@/components/workspace/workspace-row';
import { useSession } from '@/contexts/session';
import { useWorkspacesQuery } from '@/hooks/query/workspaces';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { ScreenProps } from '@/navigation/param-lists';

export function WorkspacePickerScreen({ navigation }: ScreenProps<'WorkspacePicker'>) {
  const { t } = useLingui();
  const query = useWorkspacesQuery();
  const offlineReason = useOfflineReason();
  const email = useSession((state) => state.user?.email);
  const currentWorkspaceId = useSession((state) => state.workspaceId);
  const selectWorkspace = useSession((state) => state.selectWorkspace);

  function openWorkspace(id: string) {
    if (id === currentWorkspaceId) navigation.goBack();
    else void selectWorkspace(id);
  }

  return (
    <Screen>
      <Header
        title={t`Workspaces`}
        subtitle={email}
        end={
          <IconButton
            icon="settings-outline"
            accessibilityLabel={t`Settings`}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <List
        query={query}
        getKey={({ id }) => id}
        renderItem={(workspace) => (
          <WorkspaceRow
            workspace={workspace}
            isCurrent={workspace.id === currentWorkspaceId}
            onPress={() => openWorkspace(workspace.id)}
          />
        )}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t`Create your first workspace`}
            message={t`It’s the home for your team’s campaigns. To join a team, open the invite in your e-mail.`}
          />
        }
      />
      <Footer note={offlineReason}>
        <Button
          label={t`New workspace`}
          icon="add"
          variant={query.data?.length === 0 ? 'primary' : 'secondary'}
          isDisabled={offlineReason !== undefined}
          onPress={() => navigation.navigate('NewWorkspace')}
        />
      </Footer>
    </Screen>
  );
}
