import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/lib/query-client';

import { useClients } from './clients';

/** A query cache that lives as long as this component, and follows the client's own updates. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { offline, workspaceClient } = useClients();
  const [queryClient] = useState(createQueryClient);
  const lastClient = useRef(workspaceClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  // The demo has a client for each role, and replies depend on the role.
  useEffect(() => {
    if (lastClient.current !== workspaceClient) void queryClient.invalidateQueries();
    lastClient.current = workspaceClient;
  }, [queryClient, workspaceClient]);

  useEffect(
    () =>
      offline.subscribeToStale((resource) => {
        void queryClient.invalidateQueries({ queryKey: resource ? [resource] : [] });
      }),
    [offline, queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
