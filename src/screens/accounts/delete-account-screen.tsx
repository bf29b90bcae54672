import { useLingui } from '@lingui/react/macro';

import { DeleteAccountForm } from '@/components/accounts/delete-account-form';
import { Banner, Header, QueryBoundary, Screen, ScrollArea, Section } from '@/components/ui';
import { WorkspaceRow } from '@/components/workspace/workspace-row';
import { useSession } from '@/contexts/session';
import { useAccountQuery } from '@/hooks/query/accounts';
import { useWorkspacesQuery } from '@/hooks/query/workspaces';
import type { ScreenProps } from '@/navigation/param-lists';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useLingui();
  const accountQuery = useAccountQuery();
  const workspacesQuery = useWorkspacesQuery();
  const currentWorkspaceId = useSession((state) => state.workspaceId);
  const selectWorkspace = useSession((state) => state.selectWorkspace);

  function openWorkspace(id: string) {
    if (id === currentWorkspaceId) navigation.navigate('WorkspaceSettings');
    else void selectWorkspace(id);
  }

  return (
    <Screen>
      <Header title={t`Delete account`} />
      <QueryBoundary query={workspacesQuery}>
        {(workspaces) => {
          const ownedWorkspaces = workspaces.filter(({ role }) => role === 'owner');
          if (ownedWorkspaces.length === 0) {
            return (
              <QueryBoundary query={accountQuery}>
                {(account) => <DeleteAccountForm account={account} />}
              </QueryBoundary>
            );
          }
          return (
            <ScrollArea onRefresh={workspacesQuery.refetch}>
              <Banner
                tone="warning"
                icon="warning-outline"
                message={t`First transfer or delete each workspace that you own.`}
              />
              <Section title={t`Workspaces`} detail={ownedWorkspaces.length}>
                {ownedWorkspaces.map((workspace) => (
                  <WorkspaceRow
                    key={workspace.id}
                    workspace={workspace}
                    onPress={() => openWorkspace(workspace.id)}
                  />
                ))}
              </Section>
            </ScrollArea>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
