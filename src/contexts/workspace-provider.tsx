import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { WorkspaceFallback } from '@/components/shell/workspace-fallback';
import { showToast } from '@/components/ui';
import { getDemoActor } from '@/lib/demo/members';

import { useWorkspaceClient } from './clients';
import { useSession } from './session';
import { WorkspaceContext } from './workspace';

/** Renders its children once the workspace is known, from the server or from the cache. */
export function WorkspaceProvider({
  workspaceId,
  children,
}: PropsWithChildren<{ workspaceId: string }>) {
  const { t } = useLingui();
  const client = useWorkspaceClient();
  const userId = useSession(({ user }) => user?.id);
  const demoRole = useSession((session) => session.demoRole);
  const selectWorkspace = useSession((session) => session.selectWorkspace);
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ['workspaces', 'current'],
    queryFn: () => client.workspaces.get({ params: { id: workspaceId } }),
  });

  const hasLostAccess = hasErrorCode(error, 'not_found');
  useEffect(() => {
    if (!hasLostAccess) return;
    showToast(t`That workspace is no longer available.`);
    void selectWorkspace(null);
  }, [hasLostAccess, selectWorkspace, t]);

  // Adding a version offline needs the connections, even if no screen has shown them yet.
  useEffect(() => {
    client.connections.list({ params: { id: workspaceId } }).catch(() => undefined);
  }, [client, workspaceId]);

  const value = useMemo(() => {
    if (!data) return null;
    const actor = userId
      ? { userId, workspaceId, role: data.role }
      : getDemoActor(demoRole ?? data.role);
    return { actor, workspace: { ...data, role: actor.role } };
  }, [data, userId, demoRole, workspaceId]);

  if (value) return <WorkspaceContext value={value}>{children}</WorkspaceContext>;
  return (
    <WorkspaceFallback
      error={isFetching || hasLostAccess ? null : error}
      onRetry={() => void refetch()}
    />
  );
}
