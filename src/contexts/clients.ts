import { createContext } from 'react';

import type { AuthClient, WorkspaceClient } from '@/lib/api/workspace-client';
import type { OfflineState } from '@/lib/offline/offline-state';

import { useRequiredContext } from './required-context';

/** What the app uses to reach the data of one identity: nobody, the demo or an account. */
export interface Clients {
  workspaceClient: WorkspaceClient;
  authClient: AuthClient;
  offline: OfflineState;
}

export const ClientsContext = createContext<Clients | null>(null);

export function useClients(): Clients {
  return useRequiredContext(ClientsContext, 'ClientsContext');
}

export function useWorkspaceClient(): WorkspaceClient {
  return useClients().workspaceClient;
}

export function useAuthClient(): AuthClient {
  return useClients().authClient;
}
