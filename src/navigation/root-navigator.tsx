import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { type ComponentType, useState } from 'react';

import { NotificationEffects } from '@/components/notifications/notification-effects';
import { ConnectionBanners } from '@/components/offline/connection-banners';
import { PauseBanner } from '@/components/queue/pause-banner';
import { CrashBoundary } from '@/components/shell/crash-boundary';
import { HeaderBannersContext, SheetHost } from '@/components/ui';
import { useSessionStage } from '@/contexts/session';
import { useOptionalWorkspace } from '@/contexts/workspace';
import { refetchAfterNavigation } from '@/lib/query-client';
import { NotFoundScreen } from '@/screens/shell/not-found-screen';
import { UnsentEditsScreen } from '@/screens/shell/unsent-edits-screen';
import { useDirection } from '@/theme/direction';
import { useNavigationTheme } from '@/theme/library-themes';

import { navigationRef } from './navigation-ref';
import type { RootParamList } from './param-lists';
import type { RouteTable, SessionStage } from './route-table';
import { accountRoutes } from './routes/accounts';
import { campaignRoutes } from './routes/campaigns';
import { connectionRoutes } from './routes/connections';
import { editorRoutes } from './routes/editor';
import { mediaRoutes } from './routes/media';
import { planningRoutes } from './routes/planning';
import { publishingRoutes } from './routes/publishing';
import { SessionEffects } from './session-effects';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootParamList>();

const ROUTES: RouteTable<RootParamList> = {
  Tabs: { component: TabNavigator },
  UnsentEdits: { component: UnsentEditsScreen, stages: ['account', 'workspace'] },
  NotFound: { component: NotFoundScreen, stages: ['signed_out', 'account', 'workspace'] },
  ...accountRoutes,
  ...campaignRoutes,
  ...connectionRoutes,
  ...editorRoutes,
  ...mediaRoutes,
  ...planningRoutes,
  ...publishingRoutes,
};

const INITIAL_ROUTE_NAMES: Record<SessionStage, keyof RootParamList> = {
  signed_out: 'Welcome',
  account: 'WorkspacePicker',
  workspace: 'Tabs',
};

function HeaderBanners() {
  const hasWorkspace = useOptionalWorkspace() !== null;
  return (
    <>
      <ConnectionBanners />
      {hasWorkspace && <PauseBanner />}
    </>
  );
}

const HEADER_BANNERS = <HeaderBanners />;

function StackNavigator() {
  const stage = useSessionStage();
  const routes = Object.entries(ROUTES).filter(([, { stages = ['workspace'] }]) =>
    stages.includes(stage),
  );
  return (
    <Stack.Navigator
      initialRouteName={INITIAL_ROUTE_NAMES[stage]}
      screenOptions={{ headerShown: false }}
      // A sheet renders in its screen's host, where it has the screen's contexts.
      screenLayout={({ navigation, children }) => (
        <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
          <SheetHost>{children}</SheetHost>
        </CrashBoundary>
      )}
    >
      {routes.map(([name, { component, presentation }]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootParamList}
          component={component as ComponentType}
          // On iOS a native modal would cover the toasts and dialogs, so a modal is a rising card.
          options={presentation && { animation: 'slide_from_bottom' }}
        />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const queryClient = useQueryClient();
  const hasWorkspace = useOptionalWorkspace() !== null;
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      direction={useDirection()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={() => void refetchAfterNavigation(queryClient)}
    >
      <HeaderBannersContext value={HEADER_BANNERS}>
        <StackNavigator />
      </HeaderBannersContext>
      {isReady && <SessionEffects />}
      {isReady && hasWorkspace && <NotificationEffects />}
    </NavigationContainer>
  );
}
