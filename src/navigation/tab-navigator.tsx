import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { CrashBoundary } from '@/components/shell/crash-boundary';

import type { TabParamList } from './param-lists';
import type { RouteTable } from './route-table';
import { workspaceTab } from './routes/accounts';
import { campaignsTab } from './routes/campaigns';
import { calendarTab } from './routes/planning';
import { publishTab } from './routes/publishing';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ROUTES: RouteTable<TabParamList> = {
  Campaigns: campaignsTab,
  Calendar: calendarTab,
  Publish: publishTab,
  Workspace: workspaceTab,
};

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      {Object.entries(TAB_ROUTES).map(([name, { component }]) => (
        <Tabs.Screen
          key={name}
          name={name as keyof TabParamList}
          component={component as ComponentType}
        />
      ))}
    </Tabs.Navigator>
  );
}
