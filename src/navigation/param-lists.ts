import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/accounts';
import type { CampaignParamList } from './routes/campaigns';
import type { ConnectionParamList } from './routes/connections';
import type { EditorParamList } from './routes/editor';
import type { MediaParamList } from './routes/media';
import type { PlanningParamList } from './routes/planning';
import type { PublishingParamList } from './routes/publishing';

export type TabParamList = {
  Campaigns: undefined;
  Calendar: undefined;
  Publish: { tab?: 'review' | 'queue' | 'results' } | undefined;
  Workspace: undefined;
};

export type ShellParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UnsentEdits: undefined;
  NotFound: undefined;
};

export type RootParamList = ShellParamList &
  AccountParamList &
  CampaignParamList &
  ConnectionParamList &
  EditorParamList &
  MediaParamList &
  PlanningParamList &
  PublishingParamList;

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface.
    interface RootParamList extends AppParamList {}
  }
}
