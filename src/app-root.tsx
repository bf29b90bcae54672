import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/shell/crash-boundary';
import { ClientsProvider, type ServerProps } from '@/contexts/clients-provider';
import { DeviceServicesContext } from '@/contexts/device-services';
import { PendingLinksProvider } from '@/contexts/pending-links';
import { QueryProvider } from '@/contexts/query-provider';
import { useSession } from '@/contexts/session';
import { SessionProvider } from '@/contexts/session-provider';
import { WorkspaceProvider } from '@/contexts/workspace-provider';
import { RootNavigator } from '@/navigation/root-navigator';
import type { DeviceServices } from '@/platform/device-services';
import { ThemeRoot } from '@/theme/theme-root';

/** Each sign-in and each workspace starts with an empty query cache and navigation stack. */
function WorkspaceScope() {
  const workspaceId = useSession((session) => session.workspaceId);
  const token = useSession((session) => session.token);
  return (
    <QueryProvider key={`${token}/${workspaceId}`}>
      {workspaceId ? (
        <WorkspaceProvider workspaceId={workspaceId}>
          <RootNavigator />
        </WorkspaceProvider>
      ) : (
        <RootNavigator />
      )}
    </QueryProvider>
  );
}

export function AppRoot({ services, ...serverProps }: ServerProps & { services: DeviceServices }) {
  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeRoot>
              <PendingLinksProvider>
                <CrashBoundary>
                  <SessionProvider>
                    <ClientsProvider {...serverProps}>
                      <WorkspaceScope />
                    </ClientsProvider>
                  </SessionProvider>
                </CrashBoundary>
              </PendingLinksProvider>
            </ThemeRoot>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
}
