import { msg } from '@lingui/core/macro';
import { workspaceApi } from '@yonkoma/domain/api';
import type { Role } from '@yonkoma/domain/common/permissions';
import { type PropsWithChildren, useEffect, useMemo } from 'react';

import { useAsyncValue } from '@/hooks/use-async-value';
import { i18n } from '@/i18n/i18n';
import { ROLE_LABELS } from '@/i18n/labels';
import { type ApiOptions, createApiClient } from '@/lib/api/create-api-client';
import { createHttpMediaClient } from '@/lib/api/media-client';
import type { AuthClient } from '@/lib/api/workspace-client';
import { createId } from '@/lib/create-id';
import { createDemoClient } from '@/lib/demo/create-demo-client';
import { openDemoStore } from '@/lib/demo/database';
import { openAccountRuntime } from '@/lib/offline/account-runtime';
import { createLocalOfflineState } from '@/lib/offline/offline-state';
import { useSettingsStore } from '@/store/settings';

import { ClientsContext } from './clients';
import { useDeviceServices } from './device-services';
import { useSession, useSessionStore } from './session';

export interface ServerProps {
  apiUrl: string;
  createAuthClient: (options: ApiOptions) => AuthClient;
}

type ProviderProps = PropsWithChildren<ServerProps>;

function SignedOutClientsProvider({ apiUrl, createAuthClient, children }: ProviderProps) {
  const services = useDeviceServices();
  const clients = useMemo(() => {
    const options = { baseUrl: apiUrl };
    return {
      workspaceClient: {
        ...createApiClient(workspaceApi, options),
        media: createHttpMediaClient(options, services.uploadFile),
      },
      authClient: createAuthClient(options),
      offline: createLocalOfflineState(0),
    };
  }, [apiUrl, createAuthClient, services]);
  return <ClientsContext value={clients}>{children}</ClientsContext>;
}

function DemoClientsProvider({
  role,
  apiUrl,
  createAuthClient,
  children,
}: ProviderProps & { role: Role }) {
  const services = useDeviceServices();
  const store = useAsyncValue(() => openDemoStore(services.storage));
  const clients = useMemo(
    () =>
      store && {
        workspaceClient: createDemoClient({
          store,
          role,
          createId,
          clock: services.clock,
          mediaFiles: services.mediaFiles,
          getMemberName: (memberRole) => i18n._(ROLE_LABELS[memberRole]),
          initialWorkspace: {
            name: i18n._(msg`Demo workspace`),
            defaultLocale: useSettingsStore.getState().locale,
            timeZone: services.getTimeZone(),
          },
        }),
        // For signing in from the demo.
        authClient: createAuthClient({ baseUrl: apiUrl }),
        offline: createLocalOfflineState(store.unreadableRecordCount),
      },
    [store, role, services, apiUrl, createAuthClient],
  );
  return clients && <ClientsContext value={clients}>{children}</ClientsContext>;
}

function AccountClientsProvider({
  userId,
  apiUrl,
  createAuthClient,
  children,
}: ProviderProps & { userId: string }) {
  const services = useDeviceServices();
  const sessionStore = useSessionStore();
  const account = useAsyncValue(async () => {
    const api = {
      baseUrl: apiUrl,
      // A request that outlives the account must not carry the next account's token.
      getToken: () => {
        const { user, token } = sessionStore.getState();
        return user?.id === userId ? token : null;
      },
      onUnauthenticated: (token: string) => void sessionStore.getState().expireSession(token),
    };
    const runtime = await openAccountRuntime({ userId, api, services, createId });
    return { ...runtime, authClient: createAuthClient(runtime.apiOptions) };
  });

  useEffect(() => {
    if (!account) return;
    // Reading the account renews its session. If it fails, the stored user stands.
    account.authClient.accounts.get({}).then(sessionStore.getState().setUser, () => undefined);
    return account.start();
  }, [account, sessionStore]);

  return account && <ClientsContext value={account}>{children}</ClientsContext>;
}

/** Remounts its children whenever the identity changes, so that no data crosses to the next one. */
export function ClientsProvider(props: ProviderProps) {
  const userId = useSession(({ user }) => user?.id);
  const demoRole = useSession((session) => session.demoRole);
  if (userId) return <AccountClientsProvider key={userId} userId={userId} {...props} />;
  if (demoRole) return <DemoClientsProvider role={demoRole} {...props} />;
  return <SignedOutClientsProvider {...props} />;
}
